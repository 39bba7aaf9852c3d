import type { ProductSort } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { quoted, quotePlaces, type Quoted } from './page-of-cards.ts';
import { ordering, type Paging, type Place } from './places.ts';
import {
  chosenShelfIds,
  dependsOnPrices,
  onShelves,
  pricedMatches,
  pricesOf,
  rowsOfProduct,
  runOn,
  type Filters,
  type Search,
  type SearchSlots,
  type Start,
} from './selection.ts';
import { hasOwnIndex, indexedFilters, KEY_WITHOUT_PRICE, sortKey, sortsBySizePrice } from './sort-keys.ts';
import { startOf } from './tally.ts';

const MOST_SHELVES_MERGED = 200;
const LISTINGS_SKIMMED = 5000;
/** A shorter list is quicker to read whole than to skim for. */
const LENGTH_WORTH_SKIMMING = 1000;

interface Listing {
  search: Search;
  filters: Filters;
  sort: ProductSort;
  start: Start;
  order: ReturnType<typeof ordering>;
  slot: SearchSlots;
}

const hasPrice = (filters: Filters, sort: ProductSort) =>
  sql`${sortKey(filters, sort)[0]} > ${sql.lit(KEY_WITHOUT_PRICE[sort])}`;

/** Whether `sized`, the size's own prices, decides what is listed. Products without them are then found apart. */
const needsSized = (filters: Filters, sort: ProductSort) =>
  !!filters.size && (dependsOnPrices(filters) || sortsBySizePrice(filters, sort));

function isPriced(filters: Filters, sort: ProductSort) {
  if (!needsSized(filters, sort)) return pricesOf(filters, 'listing').isPriced;
  return sql`sized.size = ${filters.size}
    and ${dependsOnPrices(filters) ? pricesOf(filters, 'sized').isPriced : hasPrice(filters, sort)}`;
}

/** Only equality lets an index that starts with the category give the order too. */
function isChosen(filters: Filters, slot: SearchSlots) {
  const { category = [] } = filters;
  return category.length === 1
    ? sql`listing.category = ${category[0]} and ${onShelves({ ...filters, category: [] }, slot, 'listing.shelf_id')}`
    : onShelves(filters, slot, 'listing.shelf_id');
}

/** Those of some listings that pass every filter but the query. */
const passingAmong = (listings: RawBuilder<unknown>, { filters, sort, slot }: Listing) => sql`
  ${listings} listing
    ${needsSized(filters, sort) ? sql`join ${rowsOfProduct('size_listings', 'listing')} sized using (product_id)` : sql``}
  where ${isChosen(filters, slot)} and ${isPriced(filters, sort)}`;

const pricedInSize = ({ filters, sort }: Listing) => sql`
  size_listings sized join ${rowsOfProduct('product_listings', 'sized')} listing using (product_id)
  where ${isPriced(filters, sort)}`;

/** All that pass every filter but the query. A size's copy of the shelf has the index, but may be a sweep old. */
function passing(listing: Listing) {
  const { filters, sort, slot } = listing;
  return needsSized(filters, sort)
    ? sql`${pricedInSize(listing)} and ${onShelves(filters, slot, 'sized.shelf_id')} and ${isChosen(filters, slot)}`
    : passingAmong(sql`product_listings`, listing);
}

const matchingListings = ({ filters, slot, start }: Listing) => sql`(
  select * from product_listings where product_id = any(array(
    select product_id from ${pricedMatches(filters, slot, start)} and ${onShelves(filters, slot, 'search.shelf_id')})) offset 0)`;

/** A size that was never traded has no listing of its own, so the products without its price come after these. */
function unpricedInSize(listing: Listing) {
  const { search, filters, sort, order, slot } = listing;
  if (!sortsBySizePrice(filters, sort) || dependsOnPrices(filters)) return [];
  const noPrice = KEY_WITHOUT_PRICE[sort];
  return [
    order.pageOf(sql`
      select product_id, ${sql.lit(noPrice)} key0 from ${search.reading ? matchingListings(listing) : sql`product_listings`} listing
      where ${isChosen(filters, slot)} and ${order.lastKeys?.[0] === noPrice ? sql`product_id < ${order.lastId}` : sql`true`}
        and (select ${hasPrice(filters, sort)} from size_listings sized
          where product_id = listing.product_id and size = ${filters.size}) is not true`),
  ];
}

const METHODS = {
  /** Follows an index that holds the order. */
  walked(listing) {
    const { columns, pageOf, placesOf } = listing.order;
    return placesOf(pageOf(sql`select ${columns} from ${passing(listing)}`), ...unpricedInSize(listing));
  },

  /** Reads all that pass, and sorts them. The fence keeps the planner from walking the whole order in hope of early hits. */
  gathered(listing) {
    const { columns, pageOf, placesOf } = listing.order;
    const rows = listing.search.reading ? passingAmong(matchingListings(listing), listing) : passing(listing);
    return placesOf(pageOf(sql`select ${columns} from ${rows} offset 0`), ...unpricedInSize(listing));
  },

  /** Looks only among the listings that come next in the order, so it may not fill the page. */
  skimmed(listing) {
    const { search, filters, sort, order, slot } = listing;
    const indexed = { ...listing, filters: indexedFilters(filters, sort) };
    const next = order.pageOf(
      sql`select ${order.columns}, category, listing.shelf_id, listing.release_price, listing.lowest_ask, listing.fast_ask
        from ${sortsBySizePrice(filters, sort) ? pricedInSize(indexed) : passing(indexed)}`,
      sql.lit(LISTINGS_SKIMMED),
    );
    const isMatch = search.reading
      ? sql`(select tokens @@ ${slot('query')}::tsquery from product_search where product_id = listing.product_id)`
      : sql`true`;
    return order.placesOf(
      order.pageOf(sql`select product_id, key0 from ${passingAmong(next, listing)} and ${isMatch}`),
    );
  },

  /** Merges a page of each shelf. In the order of all products, a brand with no prices yet would come after every other. */
  byShelf({ order: { columns, pageOf, placesOf }, slot }) {
    const ofShelf = pageOf(sql`select ${columns} from product_listings listing where shelf_id = shelf.id`);
    return placesOf(
      pageOf(sql`select page.* from unnest(${slot('shelfIds')}::int[]) shelf (id), lateral ${ofShelf} page`),
    );
  },
} satisfies Record<string, (listing: Listing) => RawBuilder<Place[]>>;

/** The method, if any, that finds the page without reading the whole list. */
function directMethod(search: Search, sort: ProductSort) {
  const { filters, reading } = search;
  if (reading) return undefined;
  if (hasOwnIndex(filters, sort)) return 'walked';
  if (dependsOnPrices(filters) || sortsBySizePrice(filters, sort)) return undefined;
  return chosenShelfIds(search).length <= MOST_SHELVES_MERGED ? 'byShelf' : undefined;
}

/** A page in one of the sorts, with its prices. `total` is the length of the whole list. */
export async function quoteSorted(
  ctx: Context,
  search: Search,
  paging: Paging,
  total: number,
): Promise<Quoted> {
  if (total === 0) return quotePlaces(ctx, []);
  const { filters } = search;
  const { sort = 'popular' } = paging;
  const by = async (method: keyof typeof METHODS, start: Start = 'matches') => {
    const rows = await runOn(ctx, search, [method, start, paging], (slot) => {
      const order = ordering([sortKey(filters, sort)], paging);
      return quoted(METHODS[method]({ search, filters, sort, start, order, slot }), filters.size);
    });
    return rows[0] as Quoted;
  };
  const direct = directMethod(search, sort);
  if (direct) return by(direct);
  if (total > LENGTH_WORTH_SKIMMING) {
    const skimmed = await by('skimmed');
    if (skimmed.rows.length > paging.limit) return skimmed;
  }
  return by('gathered', await startOf(ctx, search));
}
