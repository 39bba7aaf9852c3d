import type { Brand } from '@hanjeong/contract';
import { compareSizes, type Category } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { ALL_SIZES, pricedOnShelves } from './price-counts.ts';
import {
  dependsOnPrices,
  matchesQuery,
  onShelves,
  pricesOf,
  rowsOfProduct,
  runOn,
  searchWith,
  withFilters,
  type Filters,
  type Search,
} from './selection.ts';
import { shelfFilters, type Shelf } from './shelves.ts';
import { isEmpty, tallyShelves, type Tally } from './tally.ts';
import { readVersions } from './versions.ts';

const BRANDS_IN_SHEET = 300;
const SIZES_IN_SHEET = 200;

const add = <Key>(counts: Map<Key, number>, key: Key, count: number) =>
  counts.set(key, (counts.get(key) ?? 0) + count);

const byText = (one: string, other: string) => (one < other ? -1 : 1);

function forEachShelf({ shelves }: Search, tally: Tally, visit: (shelf: Shelf, count: number) => void) {
  tally.shelfIds.forEach((id, index) => {
    // A shelf is unknown only if the catalog changed during this request.
    const shelf = shelves.get(id);
    if (shelf) visit(shelf, tally.counts[index] ?? 0);
  });
}

/** Each facet leaves out its own filter. A chosen brand is always listed. */
export function countProducts(search: Search, tally: Tally, brandLimit: number) {
  const { isChosen, inCategory, ofBrand, hasSize } = shelfFilters(search.filters);
  const [categories, brands] = [new Map<Category, number>(), new Map<Brand, number>()];
  let total = 0;
  forEachShelf(search, tally, (shelf, count) => {
    if (!hasSize(shelf)) return;
    if (ofBrand(shelf)) add(categories, shelf.category, count);
    if (!inCategory(shelf)) return;
    for (const brand of shelf.brands) add(brands, brand, count);
    if (ofBrand(shelf)) total += count;
  });
  const largest = Array.from(brands, ([brand, count]) => ({ brand, count })).sort(
    (one, other) => other.count - one.count || byText(one.brand.id, other.brand.id),
  );
  let room = brandLimit - largest.filter(({ brand }) => isChosen(brand)).length;
  return {
    total,
    categories: Array.from(categories, ([category, count]) => ({ category, count })).sort(
      (one, other) => other.count - one.count || byText(one.category, other.category),
    ),
    brands: largest
      .filter(({ brand }) => isChosen(brand) || room-- > 0)
      .map(({ brand, count }) => ({ count, ...brand })),
  };
}

interface SizeCount {
  size: string;
  count: number;
}

/** Under a price filter a size counts by its own prices. */
const countPricedSizes = (ctx: Context, search: Search) =>
  runOn(ctx, search, 'sizes', (slot) => {
    const { filters, reading } = search;
    return reading
      ? sql<SizeCount>`
          select size, count(*) from product_search search, ${rowsOfProduct('size_listings', 'search')} sized
          where ${matchesQuery(slot)} and ${onShelves(filters, slot, 'search.shelf_id')}
            and ${pricesOf(filters, 'sized').isPriced} group by 1`
      : sql<SizeCount>`
          select size, sum(count) count from (${pricedOnShelves(filters)}) counted
          where size <> ${ALL_SIZES} and ${onShelves(filters, slot, 'shelf_id')} group by 1`;
  });

function countListedSizes(search: Search, tally: Tally): SizeCount[] {
  const { passes } = shelfFilters(search.filters);
  const sizes = new Map<string, number>();
  forEachShelf(search, tally, (shelf, count) => {
    if (passes(shelf)) for (const size of shelf.sizes) add(sizes, size, count);
  });
  return Array.from(sizes, ([size, count]) => ({ size, count }));
}

export async function countFacets(ctx: Context, filters: Filters) {
  const versions = await readVersions(ctx);
  const { search, found: tally } = await searchWith(
    ctx,
    versions,
    filters,
    (search) => tallyShelves(ctx, search),
    isEmpty,
  );
  const totalWith = async (added: Filters) => {
    const narrowed = withFilters(search, added);
    return countProducts(narrowed, await tallyShelves(ctx, narrowed), 0).total;
  };
  const anySize = withFilters(search, { size: undefined });
  const counts = countProducts(search, tally, BRANDS_IN_SHEET);
  const [sizes, fast, belowRelease] = await Promise.all([
    dependsOnPrices(filters) ? countPricedSizes(ctx, anySize) : countListedSizes(anySize, tally),
    filters.fast ? counts.total : totalWith({ fast: true }),
    filters.belowRelease ? counts.total : totalWith({ belowRelease: true }),
  ]);
  return {
    ...counts,
    sizes: sizes
      .filter(({ count }) => count > 0)
      .sort((one, other) => other.count - one.count || byText(one.size, other.size))
      .slice(0, SIZES_IN_SHEET)
      .sort((one, other) => compareSizes(one.size, other.size)),
    fast,
    belowRelease,
  };
}
