import type { ListingCard } from '@hanjeong/contract';
import { sql, type Expression } from 'kysely';
import { BRIEF_FIELDS } from '../catalog/index.ts';

/**
 * Selects the ListingCard of the product whose id is in `column`. With `size`, a label or an expression such as
 * `sql.ref('wishes.size')`, the prices are that size's, and a null size gives the best over all sizes.
 */
export function listingCard(column: string, size?: string | Expression<string | null>) {
  const prices =
    size === undefined
      ? sql`product_listings quote on quote.product_id = brief.id`
      : sql`lateral (
          select min(lowest_ask) lowest_ask, min(fast_ask) fast_ask, max(highest_bid) highest_bid from books sized
          where sized.product_id = brief.id and sized.size = coalesce(${size}, sized.size)) quote on true`;
  return sql<ListingCard>`(
    select json_build_object(${BRIEF_FIELDS},
      'brandId', brief.brand_id, 'sizes', brief.sizes,
      'releasePrice', brief.release_price, 'releaseDate', brief.release_date,
      'lowestAsk', quote.lowest_ask, 'fastAsk', quote.fast_ask, 'highestBid', quote.highest_bid)
    from products brief join brands maker on maker.id = brief.brand_id left join ${prices}
    where brief.id = ${sql.ref(column)})`;
}
