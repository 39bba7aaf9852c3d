import type { ListingCard } from '@hanjeong/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Column, Inline, Text, TextButton, useColours } from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import {
  GridSkeleton,
  ProductCard,
  useGridCardWidth,
  type Featured,
} from '../../components/shop/product-card';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { usePages } from '../../services/api';
import { FilterBar } from './filter-bar';
import { useFilters, type Filters, type FixedFilter } from './filters';
import { NoResults } from './no-results';
import { SortButton } from './sort-button';

function featuredBy({ sort, fast, belowRelease }: Filters): Featured {
  if (sort === 'highest_bid') return 'bid';
  if (fast) return 'fast';
  return belowRelease ? 'saving' : 'ask';
}

function Correction({ corrected }: { corrected: string }) {
  const t = useShopText();
  const [{ q = '' }, change] = useFilters();
  return (
    <Column align="flex-start" style={{ paddingTop: SPACE.m }}>
      <Text variant="cardTitle" role="status">
        {t('corrected', { query: corrected })}
      </Text>
      <TextButton label={t('asTyped', { query: q })} onPress={() => change({ verbatim: true })} />
    </Column>
  );
}

interface ProductResultsProps {
  fixed?: FixedFilter;
  /** Scrolls away above the filters. Without it, the filters stay pinned. */
  intro?: ReactNode;
}

/** The grid of products under the current screen's filters. */
export function ProductResults({ fixed, intro }: ProductResultsProps) {
  const t = useShopText();
  const format = useFormat();
  const colours = useColours();
  const width = useGridCardWidth();
  const [filters] = useFilters();
  const pages = usePages('GET /products', { query: filters }, { keepPrevious: true });
  const { total, correctedQuery } = pages.first ?? {};

  const list = useRef<FlashListRef<ListingCard>>(null);
  const filterKey = JSON.stringify(filters);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const count = total === undefined ? '' : t('products', { count: total, number: format.number(total) });
  const header = (
    <View>
      {intro}
      {intro ? <FilterBar fixed={fixed} /> : null}
      <Column pad="sides" style={{ marginBottom: -SPACE.m }}>
        {correctedQuery ? <Correction corrected={correctedQuery} /> : null}
        <Inline>
          <Text variant="chip" colour="secondary" role="status" grow>
            {filters.size && count ? `${count} · ${t('pricesForSize', { size: filters.size })}` : count}
          </Text>
          {pages.isPlaceholderData && <ActivityIndicator color={colours.green} aria-hidden />}
          <SortButton />
        </Inline>
      </Column>
    </View>
  );

  return (
    <>
      {intro ? null : <FilterBar fixed={fixed} />}
      <PagedList
        ref={list}
        pages={pages}
        numColumns={2}
        spaced
        header={header}
        skeleton={<GridSkeleton />}
        empty={<NoResults fixed={fixed} />}
        renderItem={(product) => (
          // The last answer stays while the next loads, dimmed because its prices may be another size's.
          <View style={{ flexGrow: 1, opacity: pages.isPlaceholderData ? 0.4 : 1 }}>
            <ProductCard product={product} width={width} featured={featuredBy(filters)} />
          </View>
        )}
      />
    </>
  );
}
