import type { ProductSort } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { SortKey } from './places.ts';
import { NO_ASK, pricesOf, type Filters } from './selection.ts';

export const KEY_WITHOUT_PRICE: Partial<Record<ProductSort, number>> = {
  lowest_ask: -NO_ASK,
  highest_bid: 0,
};

/** What has no price or date comes last. The expressions are those of the indexes. */
export function sortKey(filters: Filters, sort: ProductSort): SortKey {
  const { askKey, bidKey } = pricesOf(filters, filters.size ? 'sized' : 'listing');
  const keys: Record<ProductSort, SortKey> = {
    popular: [sql`listing.popularity`, 'float8'],
    lowest_ask: [askKey, 'int'],
    highest_bid: [bidKey, 'int'],
    newest: [sql`coalesce(listing.release_date - date '1900-01-01', -1)`, 'int'],
  };
  return keys[sort];
}

export const sortsBySizePrice = ({ size }: Filters, sort: ProductSort) => !!size && sort in KEY_WITHOUT_PRICE;

/** Those of the filters that an index in the sort's order can apply without reading past what they drop. */
export function indexedFilters(filters: Filters, sort: ProductSort): Filters {
  const { size, fast, belowRelease, minPrice, maxPrice } = filters;
  const category = filters.category?.length === 1 ? filters.category : undefined;
  if (sort === 'lowest_ask')
    return { size, fast, minPrice, maxPrice, category: size || fast ? undefined : category };
  if (sort === 'highest_bid') return { size };
  if (sort === 'newest') return {};
  if (size) return { category };
  return fast ? { fast } : belowRelease ? { belowRelease } : { category };
}

const NARROWING = ['category', 'brandId', 'size', 'minPrice', 'maxPrice', 'fast', 'belowRelease'] as const;

/** Whether one index holds both the order and every filter but the query. */
export function hasOwnIndex(filters: Filters, sort: ProductSort): boolean {
  const indexed = indexedFilters(filters, sort);
  return NARROWING.every((name) => filters[name] === indexed[name] || filters[name] === false);
}
