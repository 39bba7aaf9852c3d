import type { StylePost } from '@hanjeong/contract';
import { SECOND } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../../../components/kit';
import { SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { useStyleText } from '../../../locales/style';
import { api } from '../../../services/api';
import { useUserId } from '../../../stores/session';
import { PeopleToFollow } from './people-to-follow';
import { PostList } from './post-list';
import { usePostPages } from './use-post-pages';
import { WornReleases } from './worn-releases';

export type FeedName = 'popular' | 'newest' | 'following';

const LOOK_EVERY = 20 * SECOND;

/** Whether a post newer than the top of the list exists. It looks on every return to the feed, and then now and then. */
function useHasNewer(feed: FeedName, top: StylePost | undefined, watching: boolean): boolean {
  const { data: latest } = useQuery({
    queryKey: ['latest post', feed, top?.id],
    queryFn: async () => (await api.call('GET /posts', { query: { feed, limit: 1 } })).items[0] ?? null,
    enabled: watching && top !== undefined,
    refetchInterval: LOOK_EVERY,
    staleTime: 0,
  });
  return Boolean(latest && top && latest.id !== top.id && latest.createdAt >= top.createdAt);
}

interface FeedTabProps {
  feed: FeedName;
  layout: 'cards' | 'grid';
  shown: boolean;
  /** Each change sends the list back to its top. */
  rewinds: number;
}

export function FeedTab({ feed, layout, shown, rewinds }: FeedTabProps) {
  const t = useStyleText();
  const list = useRef<FlashListRef<StylePost>>(null);
  const canRead = useUserId() !== null || feed !== 'following';
  const isInView = useIsFocused() && shown && canRead;
  const pages = usePostPages({ feed }, isInView);
  const hasNewer = useHasNewer(feed, pages.items[0], feed !== 'popular' && isInView);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [rewinds]);
  const people = <PeopleToFollow onDone={() => void pages.refetch()} />;

  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.away]}>
      {canRead ? (
        <PostList
          ref={list}
          pages={pages}
          layout={layout}
          header={feed === 'popular' ? <WornReleases /> : undefined}
          empty={
            feed === 'following'
              ? people
              : { icon: 'images-outline', title: t('noPosts'), hint: t('noPostsHint') }
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.clearOfButton}>{people}</ScrollView>
      )}
      {hasNewer && (
        <Button
          label={t('newPosts')}
          icon="arrow-up"
          compact
          onPress={() => {
            toTop();
            void pages.refetch();
          }}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Hidden without `display: none`, which would lose the list's place.
  away: {
    opacity: 0,
    zIndex: -1,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } as ViewStyle }),
  },
  clearOfButton: { paddingBottom: 72 },
  pill: {
    position: 'absolute',
    top: SPACE.m,
    alignSelf: 'center',
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: SPACE.l,
  },
});
