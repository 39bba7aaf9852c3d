import type { ProductSort } from '@hanjeong/rules';
import { sql } from 'kysely';
import { ordering, type Paging, type SortKey } from './places.ts';
import {
  dependsOnPrices,
  joinSize,
  NO_ASK,
  onShelves,
  pricesOf,
  type Search,
  type SearchSlots,
} from './selection.ts';

const KEY_WITHOUT_PRICE: Partial<Record<ProductSort, number>> = { lowest_ask: -NO_ASK, highest_bid: 0 };

/** Selects the places of a page in an order that an index holds. What has no price or date comes last. */
export function sortedPlaces({ filters, reading }: Search, paging: Paging, slot: SearchSlots) {
  const { category = [], size } = filters;
  const { sort = 'popular' } = paging;
  const { askKey, bidKey, isPriced } = pricesOf(filters, size ? 'sized' : 'listing');
  const key = (
    {
      popular: [sql`listing.popularity`, 'float8'],
      lowest_ask: [askKey, 'int'],
      highest_bid: [bidKey, 'int'],
      newest: [sql`coalesce(listing.release_date - date '1900-01-01', -1)`, 'int'],
    } satisfies Record<ProductSort, SortKey>
  )[sort];
  const { columns, pageOf, placesOf, lastKeys, lastId } = ordering([key], paging);

  const from = reading
    ? sql`product_listings listing
        join (select product_id from product_search where tokens @@ ${slot('query')}::tsquery) hit using (product_id) /* replan */`
    : sql`product_listings listing`;
  // Only equality lets an index that starts with the category give the order too.
  const isChosen =
    category.length === 1
      ? sql`listing.category = ${category[0]} and ${onShelves({ ...filters, category: [] }, slot, 'listing.shelf_id')}`
      : onShelves(filters, slot, 'listing.shelf_id');
  const withoutPrice = KEY_WITHOUT_PRICE[sort];
  const sized = size && (dependsOnPrices(filters) || withoutPrice !== undefined) ? joinSize(size) : sql``;
  const rows = sql`select ${columns} from ${from} ${sized} where ${isChosen} and ${isPriced}`;
  if (!size || dependsOnPrices(filters) || withoutPrice === undefined) return placesOf(pageOf(rows));

  // A size that was never traded has no listing of its own, so those without a price are found apart.
  const hasPrice = sql`${key[0]} > ${sql.lit(withoutPrice)}`;
  return placesOf(
    pageOf(sql`${rows} and ${hasPrice}`),
    pageOf(sql`
      select product_id, ${sql.lit(withoutPrice)} key0 from ${from}
      where ${isChosen} and ${lastKeys?.[0] === withoutPrice ? sql`product_id < ${lastId}` : sql`true`}
        and (select ${hasPrice} from size_listings sized where product_id = listing.product_id and size = ${size}) is not true`),
  );
}
