import type { ListingCard } from '@hanjeong/contract';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { BRIEF_FIELDS } from './product-brief.ts';

const PRODUCTS_KEPT = 10_000;

/** All that a card shows but its prices. */
type ProductFacts = Omit<ListingCard, 'lowestAsk' | 'fastAsk' | 'highestBid'>;

/** The arguments of `json_build_object` for ProductFacts, over `products brief` and `brands maker`. */
export const FACT_FIELDS = sql`${BRIEF_FIELDS},
    'brandId', brief.brand_id, 'sizes', brief.sizes,
    'releasePrice', brief.release_price, 'releaseDate', brief.release_date`;

export const selectFacts = compileOnce<{ ids: string[] }, { facts: ProductFacts }>(
  (slot) => sql`
    select (select json_build_object(${FACT_FIELDS}) from brands maker where maker.id = brief.brand_id) facts
    from products brief where brief.id = any(${slot('ids')})`,
);

const keptFacts = perServer(
  () => new LRUCache<string, { version: number; facts: ProductFacts }>({ max: PRODUCTS_KEPT }),
);

/** Gives a lookup for products that exist. Their facts are remembered for as long as `version` is the catalog's. */
export async function productFacts(ctx: Context, version: number, ids: string[]) {
  const kept = keptFacts(ctx);
  const byId = new Map<string, ProductFacts>();
  for (const id of ids) {
    const known = kept.get(id);
    if (known?.version === version) byId.set(id, known.facts);
  }
  const missing = ids.filter((id) => !byId.has(id));
  for (const { facts } of missing.length > 0 ? await selectFacts(ctx, { ids: missing }) : []) {
    byId.set(facts.id, facts);
    // What a transaction reads may yet be rolled back.
    if (!ctx.db.isTransaction) kept.set(facts.id, { version, facts });
  }
  return (id: string) => byId.get(id) as ProductFacts;
}
