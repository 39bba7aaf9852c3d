import type { ListingCard } from '@hanjeong/contract';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { BRIEF_FIELDS } from './product-brief.ts';

/** All that a card shows but its prices. */
type ProductFacts = Omit<ListingCard, 'lowestAsk' | 'fastAsk' | 'highestBid'>;

/** The arguments of `json_build_object` for ProductFacts, over `products brief` and `brands maker`. */
export const FACT_FIELDS = sql`${BRIEF_FIELDS},
    'brandId', brief.brand_id, 'sizes', brief.sizes,
    'releasePrice', brief.release_price, 'releaseDate', brief.release_date`;

const selectFacts = compileOnce<{ ids: string[] }, { facts: ProductFacts }>(
  (slot) => sql`
    select (select json_build_object(${FACT_FIELDS}) from brands maker where maker.id = brief.brand_id) facts
    from products brief where brief.id = any(${slot('ids')})`,
);

/** Gives a lookup for products that exist. */
export async function productFacts(ctx: Context, ids: string[]) {
  const byId = new Map((await selectFacts(ctx, { ids })).map(({ facts }) => [facts.id, facts]));
  return (id: string) => byId.get(id) as ProductFacts;
}
