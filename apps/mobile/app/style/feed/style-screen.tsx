import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Row, Screen, themedStyles, UnderlineTabs } from '../../../components/kit';
import { reloadFeeds } from '../../../components/style/post-cache';
import { GUTTER } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useStyleText } from '../../../locales/style';
import { useAppNavigation } from '../../../services/navigation';
import { createDeviceStore } from '../../../stores/device-store';
import { useUserId } from '../../../stores/session';
import { hasContent, useDraft, usePublishing } from '../compose/draft';
import { FeedTab, type FeedName } from './feed-tab';

const FEEDS = ['popular', 'newest', 'following'] as const;
const COMPOSE_BUTTON = 56;

const useLayout = createDeviceStore<{ layout: 'cards' | 'grid' }>({
  name: 'style-layout',
  belongsTo: 'device',
  initial: { layout: 'cards' },
});

export default function StyleScreen() {
  const t = useStyleText();
  const common = useCommonText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { layout } = useLayout();
  const hasDraft = useDraft(hasContent);
  const [current, setCurrent] = useState<FeedName>('popular');
  // A feed mounts on its first visit and then stays, so that it keeps its place.
  const [rewinds, setRewinds] = useState<Partial<Record<FeedName, number>>>({ popular: 0 });
  const compose = () => navigation.navigate('Compose');

  const choose = (feed: FeedName) => {
    if (feed === current) void reloadFeeds((query) => query.feed === feed);
    setRewinds({ ...rewinds, [feed]: (rewinds[feed] ?? 0) + Number(feed === current) });
    setCurrent(feed);
  };

  useEffect(
    () =>
      usePublishing.subscribe((now, before) => {
        if (now.postsMade === before.postsMade) return;
        setRewinds((counts) => ({ ...counts, newest: (counts.newest ?? 0) + 1 }));
        setCurrent('newest');
      }),
    [],
  );

  return (
    <Screen
      tab
      title={common('style')}
      layout="fixed"
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('search')}
            onPress={() => navigation.navigate('StyleSearch')}
          />
          <IconButton
            icon={layout === 'cards' ? 'grid-outline' : 'image-outline'}
            label={t(layout === 'cards' ? 'showGrid' : 'showCards')}
            onPress={() => void useLayout.setState({ layout: layout === 'cards' ? 'grid' : 'cards' })}
          />
          <IconButton
            icon="person-circle-outline"
            size={28}
            label={t('myProfile')}
            onPress={() =>
              userId ? navigation.navigate('Profile', { userId }) : navigation.navigate('SignIn')
            }
          />
        </>
      }
    >
      <UnderlineTabs
        options={FEEDS.map((feed) => ({ value: feed, label: t(feed) }))}
        value={current}
        onChange={choose}
      />
      {hasDraft && userId && (
        <View style={styles.draft}>
          <Row icon="create-outline" label={t('draftWaiting')} onPress={compose} />
        </View>
      )}
      <View style={styles.feeds}>
        {FEEDS.map((feed) => {
          const count = rewinds[feed];
          return (
            count !== undefined && (
              <FeedTab key={feed} feed={feed} layout={layout} shown={feed === current} rewinds={count} />
            )
          );
        })}
      </View>
      <IconButton
        icon="add"
        size={30}
        colour="onAccent"
        label={t('compose')}
        onPress={compose}
        style={styles.compose}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  feeds: { flex: 1 },
  draft: { backgroundColor: colours.greenTint },
  compose: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: COMPOSE_BUTTON,
    height: COMPOSE_BUTTON,
    borderRadius: COMPOSE_BUTTON / 2,
    backgroundColor: colours.green,
    boxShadow: `0 2px 8px -2px ${colours.scrim}`,
  },
}));
