import type { ListingCard } from '@hanjeong/contract';
import { sql, type Expression } from 'kysely';
import { FACT_FIELDS } from '../catalog/index.ts';

type Size = string | Expression<string | null>;

/** Joins `quote`, the best prices of the product whose id is in `column`. */
export const joinQuote = (column: string, size?: Size) =>
  size === undefined
    ? sql`left join product_listings quote on quote.product_id = ${sql.ref(column)}`
    : sql`left join lateral (
        select min(lowest_ask) lowest_ask, min(fast_ask) fast_ask, max(highest_bid) highest_bid from books sized
        where sized.product_id = ${sql.ref(column)} and sized.size = coalesce(${size}, sized.size)) quote on true`;

/**
 * Selects the ListingCard of the product whose id is in `column`. With `size`, a label or an expression such as
 * `sql.ref('wishes.size')`, the prices are that size's, and a null size gives the best over all sizes.
 */
export const listingCard = (column: string, size?: Size) => sql<ListingCard>`(
  select json_build_object(${FACT_FIELDS},
    'lowestAsk', quote.lowest_ask, 'fastAsk', quote.fast_ask, 'highestBid', quote.highest_bid)
  from products brief join brands maker on maker.id = brief.brand_id ${joinQuote('brief.id', size)}
  where brief.id = ${sql.ref(column)})`;
