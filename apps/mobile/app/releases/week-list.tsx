import type { ReleaseEvent } from '@hanjeong/contract';
import { isOver, type KstDay } from '@hanjeong/rules';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, EmptyState, Inline, Text, TextButton, type EmptyStateProps } from '../../components/kit';
import { usePullToRefresh } from '../../components/kit/pull-to-refresh';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';
import { serverNow } from '../../services/server-time';
import { ReleaseCard } from './release-card';

type CardRow = { key: string; releases: [ReleaseEvent, ...ReleaseEvent[]] };
type Row = CardRow | { key: string; day: KstDay };

/** A heading for each day, then a card for each product. The releases come in order of start. */
function toRows(releases: ReleaseEvent[]): Row[] {
  const rows = new Map<string, Row>();
  for (const release of releases) {
    const { day, productId } = release;
    const key = `${day} ${productId}`;
    rows.set(day, { key: day, day });
    const card = rows.get(key);
    rows.set(key, { key, releases: card && 'releases' in card ? [...card.releases, release] : [release] });
  }
  return [...rows.values()];
}

function DayHeading({ day, today }: { day: KstDay; today: KstDay }) {
  const t = useReleaseText();
  const format = useFormat();
  return (
    <Inline pad="sides" style={styles.heading}>
      <Text variant="button" role="heading">
        {format.day(day)}
      </Text>
      {day === today && <Badge label={t('today')} tone="green" />}
    </Inline>
  );
}

interface WeekListProps {
  releases: ReleaseEvent[];
  today: KstDay;
  /** Puts earlier days' finished releases behind a button, so that the week opens on what is ahead. */
  foldsPast: boolean;
  empty: EmptyStateProps;
  onRefresh: () => Promise<unknown>;
}

export function WeekList({ releases, today, foldsPast, empty, onRefresh }: WeekListProps) {
  const t = useReleaseText();
  const refreshControl = usePullToRefresh(onRefresh);
  const [unfolded, setUnfolded] = useState(false);
  // Fixed, so that a card never vanishes under the reader as it ends.
  const [openedAt] = useState(serverNow);
  const current = releases.filter((release) => release.day >= today || !isOver(release, openedAt));
  const shown = foldsPast && !unfolded && current.length > 0 ? current : releases;
  const folded = releases.length - shown.length;
  return (
    // It holds the card in view still when another is added above, so unfolding starts a new list.
    <FlashList
      key={String(unfolded)}
      data={toRows(shown)}
      keyExtractor={({ key }) => key}
      getItemType={(row) => ('day' in row ? 'heading' : 'card')}
      renderItem={({ item }) =>
        'day' in item ? <DayHeading day={item.day} today={today} /> : <ReleaseCard releases={item.releases} />
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        folded > 0 ? (
          <TextButton
            label={t('showEarlier', { count: folded })}
            colour="secondary"
            style={styles.unfold}
            onPress={() => setUnfolded(true)}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyState {...empty} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  heading: { paddingTop: SPACE.m, paddingBottom: SPACE.s },
  unfold: { marginBottom: -SPACE.s },
});
