import type { ProductSort } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { quoted, type Quoted } from './page-of-cards.ts';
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

const listings = ({ reading }: Search, slot: SearchSlots) =>
  reading
    ? sql`product_listings listing
        join (select product_id from product_search where tokens @@ ${slot('query')}::tsquery) hit using (product_id) /* replan */`
    : sql`product_listings listing`;

/** Only equality lets an index that starts with the category give the order too. */
function isChosen(filters: Filters, slot: SearchSlots) {
  const { category = [] } = filters;
  return category.length === 1
    ? sql`listing.category = ${category[0]} and ${onShelves({ ...filters, category: [] }, slot, 'listing.shelf_id')}`
    : onShelves(filters, slot, 'listing.shelf_id');
}

const METHODS = {
  /** Leaves the way to the planner. */
  planned(search, paging, sort, slot) {
    const { filters } = search;
    const { columns, pageOf, placesOf } = ordering([sortKey(filters, sort)], paging);
    const sized = filters.size && dependsOnPrices(filters) ? joinSize(filters.size) : sql``;
    return placesOf(
      pageOf(sql`select ${columns} from ${listings(search, slot)} ${sized}
        where ${isChosen(filters, slot)} and ${pricesOf(filters, filters.size ? 'sized' : 'listing').isPriced}`),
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
    const { size = '' } = filters;
    const key = sortKey(filters, sort);
    const { columns, pageOf, placesOf, lastKeys, lastId } = ordering([key], paging);
    const noPrice = KEY_WITHOUT_PRICE[sort];
    const hasPrice = sql`${key[0]} > ${sql.lit(noPrice)}`;
    const from = listings(search, slot);
    return placesOf(
      pageOf(
        sql`select ${columns} from ${from} ${joinSize(size)} where ${isChosen(filters, slot)} and ${hasPrice}`,
      ),
      pageOf(sql`
        select product_id, ${sql.lit(noPrice)} key0 from ${from}
        where ${isChosen(filters, slot)} and ${lastKeys?.[0] === noPrice ? sql`product_id < ${lastId}` : sql`true`}
          and (select ${hasPrice} from size_listings sized where product_id = listing.product_id and size = ${size}) is not true`),
    );
  },
} satisfies Record<string, Method>;

function methodFor(search: Search, sort: ProductSort): keyof typeof METHODS {
  const { filters, reading } = search;
  if (dependsOnPrices(filters)) return 'planned';
  if (filters.size && sort in KEY_WITHOUT_PRICE) return 'bySizePrice';
  const hasOwnIndex = SORTS_INDEXED_BY_CATEGORY.includes(sort) && filters.category?.length === 1;
  if (reading || !choosesShelves(hasOwnIndex ? { ...filters, category: [] } : filters)) return 'planned';
  return chosenShelfIds(search).length <= MOST_SHELVES_MERGED ? 'byShelf' : 'planned';
}

/** A page in one of the sorts, with its prices. */
export async function quoteSorted(ctx: Context, search: Search, paging: Paging): Promise<Quoted> {
  const { sort = 'popular' } = paging;
  const method = methodFor(search, sort);
  const rows = await runOn(ctx, search, [method, paging], (slot) =>
    quoted(METHODS[method](search, paging, sort, slot), search.filters.size),
  );
  return rows[0] as Quoted;
}
