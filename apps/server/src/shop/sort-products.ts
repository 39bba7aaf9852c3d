import type { ProductSort } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { quoted, quotePlaces, type Quoted } from './page-of-cards.ts';
import { ordering, type Paging, type Place, type SortKey } from './places.ts';
import {
  choosesShelves,
  chosenShelfIds,
  dependsOnPrices,
  joinSize,
  NO_ASK,
  onShelves,
  pricesOf,
  runOn,
  type Filters,
  type Search,
  type SearchSlots,
} from './selection.ts';

const MOST_SHELVES_MERGED = 200;
const LISTINGS_SKIMMED = 2000;
/** Fewer matches than this are quicker to read than to skim for. */
const MATCHES_WORTH_SKIMMING = 1000;
const SORTS_INDEXED_BY_CATEGORY: ProductSort[] = ['popular', 'lowest_ask'];
const KEY_WITHOUT_PRICE: Partial<Record<ProductSort, number>> = { lowest_ask: -NO_ASK, highest_bid: 0 };

/** What has no price or date comes last. The expressions are those of the indexes. */
function sortKey(filters: Filters, sort: ProductSort): SortKey {
  const { askKey, bidKey } = pricesOf(filters, filters.size ? 'sized' : 'listing');
  const keys: Record<ProductSort, SortKey> = {
    popular: [sql`listing.popularity`, 'float8'],
    lowest_ask: [askKey, 'int'],
    highest_bid: [bidKey, 'int'],
    newest: [sql`coalesce(listing.release_date - date '1900-01-01', -1)`, 'int'],
  };
  return keys[sort];
}

type Method = (search: Search, paging: Paging, sort: ProductSort, slot: SearchSlots) => RawBuilder<Place[]>;

/** Starts from the matches, whatever the planner expects of the query. */
const listings = ({ reading }: Search, slot: SearchSlots) =>
  reading
    ? sql`(select * from product_listings where product_id = any(array(
        select product_id from product_search where tokens @@ (select ${slot('query')}::tsquery))) offset 0) listing`
    : sql`product_listings listing`;

const sortsBySizePrice = ({ size }: Filters, sort: ProductSort) => !!size && sort in KEY_WITHOUT_PRICE;

const hasPrice = (filters: Filters, sort: ProductSort) =>
  sql`${sortKey(filters, sort)[0]} > ${sql.lit(KEY_WITHOUT_PRICE[sort])}`;

/** Only equality lets an index that starts with the category give the order too. */
function isChosen(filters: Filters, slot: SearchSlots) {
  const { category = [] } = filters;
  return category.length === 1
    ? sql`listing.category = ${category[0]} and ${onShelves({ ...filters, category: [] }, slot, 'listing.shelf_id')}`
    : onShelves(filters, slot, 'listing.shelf_id');
}

/** The listings that pass every filter but the query. Sorted by a size's price, only those that have one. */
function passing(filters: Filters, sort: ProductSort, from: RawBuilder<unknown>, slot: SearchSlots) {
  const { size } = filters;
  const isFiltered = dependsOnPrices(filters);
  const needsPrice = !isFiltered && sortsBySizePrice(filters, sort);
  return sql`${from} ${size && (isFiltered || needsPrice) ? joinSize(size) : sql``}
    where ${isChosen(filters, slot)}
      and ${needsPrice ? hasPrice(filters, sort) : pricesOf(filters, size ? 'sized' : 'listing').isPriced}`;
}

const METHODS = {
  /** Leaves the way to the planner. */
  planned(search, paging, sort, slot) {
    const { columns, pageOf, placesOf } = ordering([sortKey(search.filters, sort)], paging);
    return placesOf(
      pageOf(sql`select ${columns} from ${passing(search.filters, sort, listings(search, slot), slot)}`),
    );
  },

  /** Looks for matches only among the listings that come next in the order, so it may not fill the page. */
  skimmed({ filters }, paging, sort, slot) {
    const { columns, pageOf, placesOf } = ordering([sortKey(filters, sort)], paging);
    const rows = sql`select ${columns} from ${passing(filters, sort, sql`product_listings listing`, slot)}`;
    return placesOf(
      pageOf(sql`select * from ${pageOf(rows, sql.lit(LISTINGS_SKIMMED))} skimmed
        where (select tokens @@ ${slot('query')}::tsquery from product_search where product_id = skimmed.product_id)`),
    );
  },

  /** Merges a page of each shelf. In the order of all products, a brand with no prices yet would come after every other. */
  byShelf({ filters }, paging, sort, slot) {
    const { columns, pageOf, placesOf } = ordering([sortKey(filters, sort)], paging);
    const ofShelf = pageOf(sql`select ${columns} from product_listings listing where shelf_id = shelf.id`);
    return placesOf(
      pageOf(sql`select page.* from unnest(${slot('shelfIds')}::int[]) shelf (id), lateral ${ofShelf} page`),
    );
  },

  /** A size that was never traded has no listing of its own, so the products without its price are found apart. */
  bySizePrice(search, paging, sort, slot) {
    const { filters } = search;
    const { columns, pageOf, placesOf, lastKeys, lastId } = ordering([sortKey(filters, sort)], paging);
    const noPrice = KEY_WITHOUT_PRICE[sort];
    const from = listings(search, slot);
    return placesOf(
      pageOf(sql`select ${columns} from ${passing(filters, sort, from, slot)}`),
      pageOf(sql`
        select product_id, ${sql.lit(noPrice)} key0 from ${from}
        where ${isChosen(filters, slot)} and ${lastKeys?.[0] === noPrice ? sql`product_id < ${lastId}` : sql`true`}
          and (select ${hasPrice(filters, sort)} from size_listings sized
            where product_id = listing.product_id and size = ${filters.size}) is not true`),
    );
  },
} satisfies Record<string, Method>;

function methodFor(search: Search, sort: ProductSort): keyof typeof METHODS {
  const { filters, reading } = search;
  if (dependsOnPrices(filters)) return 'planned';
  if (sortsBySizePrice(filters, sort)) return 'bySizePrice';
  const hasOwnIndex = SORTS_INDEXED_BY_CATEGORY.includes(sort) && filters.category?.length === 1;
  if (reading || !choosesShelves(hasOwnIndex ? { ...filters, category: [] } : filters)) return 'planned';
  return chosenShelfIds(search).length <= MOST_SHELVES_MERGED ? 'byShelf' : 'planned';
}

/** A page in one of the sorts, with its prices. `total` is the length of the whole list. */
export async function quoteSorted(
  ctx: Context,
  search: Search,
  paging: Paging,
  total: number,
): Promise<Quoted> {
  if (total === 0) return quotePlaces(ctx, []);
  const { sort = 'popular' } = paging;
  const by = async (method: keyof typeof METHODS) => {
    const rows = await runOn(ctx, search, [method, paging], (slot) =>
      quoted(METHODS[method](search, paging, sort, slot), search.filters.size),
    );
    return rows[0] as Quoted;
  };
  if (search.reading && total > MATCHES_WORTH_SKIMMING) {
    const skimmed = await by('skimmed');
    if (skimmed.rows.length > paging.limit) return skimmed;
  }
  return by(methodFor(search, sort));
}
