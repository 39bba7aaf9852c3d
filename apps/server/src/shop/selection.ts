import type { ProductFilters } from '@hanjeong/contract';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { catalogMemo, QUERIES_KEPT, readQuery, type QueryReading } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import type { Versions } from './versions.ts';

export type Filters = z.output<typeof ProductFilters>;

export interface Search extends Versions {
  filters: Filters;
  reading?: QueryReading;
}

export async function startSearch(ctx: Context, versions: Versions, filters: Filters): Promise<Search> {
  const reading = filters.q ? await readQuery(ctx, versions.version, filters.q, filters.verbatim) : undefined;
  return { ...versions, filters, reading };
}

export const dependsOnPrices = ({ minPrice, maxPrice, fast, belowRelease }: Filters): boolean =>
  !!(fast || belowRelease) || minPrice !== undefined || maxPrice !== undefined;

// A query has its counts and its order.
const remembered = catalogMemo<unknown>(2 * QUERIES_KEPT);

/** Work that no price affects holds until the catalog changes. `name` tells apart the kinds of work on one search. */
export function unlessPriced<T>(
  ctx: Context,
  { version, filters }: Search,
  name: string,
  work: () => Promise<T>,
): Promise<T> {
  if (dependsOnPrices(filters)) return work();
  const { q, verbatim, category, brandId, size } = filters;
  return remembered(
    ctx,
    version,
    JSON.stringify([name, q, verbatim, category, brandId, size]),
    work,
  ) as Promise<T>;
}

/** The tables and conditions of a search, over `product_listings listing`. */
export function selection({ filters, reading }: Search) {
  const { category = [], brandId = [], size, minPrice, maxPrice, fast, belowRelease } = filters;
  const quote = sql.raw(size ? 'book' : 'listing');
  const ask = sql`${quote}.${sql.raw(fast ? 'fast_ask' : 'lowest_ask')}`;
  const when = (applies: unknown, condition: RawBuilder<unknown>) => (applies ? condition : sql`true`);
  const from = sql`product_listings listing
    ${reading ? sql`join product_search search on search.product_id = listing.product_id and ${reading.matches()}` : sql``}
    ${
      size
        ? sql`join products sized on sized.id = listing.product_id and sized.sizes @> array[${size}::text]
            left join books book on book.product_id = listing.product_id and book.size = ${size}`
        : sql``
    }
    ${reading || size || brandId.length > 0 || dependsOnPrices(filters) ? sql`/* replan */` : sql``}`;
  return {
    from,
    ask,
    bid: sql`${quote}.highest_bid`,
    // Only equality lets an index that starts with the category give the order too.
    inCategory: when(
      category.length,
      category.length > 1 ? sql`listing.category = any(${category})` : sql`listing.category = ${category[0]}`,
    ),
    ofBrand: when(brandId.length, sql`listing.brand_ids && ${brandId}::uuid[]`),
    isPriced: sql.join(
      [
        when(fast, sql`${ask} is not null`),
        when(belowRelease, sql`${ask} < listing.release_price`),
        when(minPrice !== undefined, sql`${ask} >= ${minPrice}`),
        when(maxPrice !== undefined, sql`${ask} <= ${maxPrice}`),
      ],
      sql` and `,
    ),
  };
}
