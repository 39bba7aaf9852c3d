import type { Pages } from '@hanjeong/client/query';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { TextButton } from './button';
import { SCROLLS_BY_KEYBOARD } from './layout';
import { usePullToRefresh } from './pull-to-refresh';
import { EmptyState, ErrorState, SkeletonRows, type EmptyStateProps } from './states';
import { useColours } from './theme';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  pages: Pages<Item>;
  /** Rows are recycled, so state inside one must follow its item. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps | ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** Puts the gutter around the items and a gap between them, for cards and grids. The header stays edge to edge. */
  spaced?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const HALF_GAP = SPACE.m / 2;

/** The one list: pull to refresh, more near the end, and its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  header,
  skeleton,
  spaced,
  ...list
}: PagedListProps<Item>) {
  const t = useCommonText();
  const colours = useColours();
  const refreshControl = usePullToRefresh(pages.refetch);
  const { items, error, isPending, hasNextPage, isFetchingNextPage, loadMore } = pages;

  function whenEmpty() {
    if (error) return <ErrorState error={error} onRetry={pages.refetch} />;
    if (isPending) return skeleton ?? <SkeletonRows />;
    return 'title' in empty ? <EmptyState {...empty} /> : empty;
  }

  return (
    <FlashList
      {...SCROLLS_BY_KEYBOARD}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) =>
        spaced ? <View style={styles.cell}>{renderItem(item, index)}</View> : renderItem(item, index)
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={spaced ? styles.spaced : undefined}
      ListHeaderComponent={<View style={spaced && styles.header}>{header}</View>}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={
        <View style={styles.footer}>
          {isFetchingNextPage && <ActivityIndicator color={colours.green} aria-label={t('loading')} />}
          {!isFetchingNextPage && hasNextPage && error && (
            <TextButton label={t('retry')} onPress={loadMore} />
          )}
        </View>
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingHorizontal: GUTTER - HALF_GAP },
  header: { marginHorizontal: HALF_GAP - GUTTER, paddingBottom: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  footer: { minHeight: 72, justifyContent: 'center' },
});
