import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { ALL_SIZES, pricedOnShelves } from './price-counts.ts';
import { dependsOnPrices, pricedMatches, runOn, unpricedMemo, type Search } from './selection.ts';

/** A word with fewer matches is cheap enough to look up each time. */
const MATCHES_WORTH_REMEMBERING = 5000;

/** How many products of each shelf match the query and pass the price filter. */
export interface Tally {
  shelfIds: number[];
  counts: number[];
}

/** Makes one Tally of rows that have `shelf_id` and `count`. */
export const selectTally = (rows: RawBuilder<unknown>) => sql<Tally>`
  select to_json(coalesce(array_agg(shelf_id), '{}')) shelf_ids, to_json(coalesce(array_agg(count), '{}')) counts
  from (${rows}) counted where count > 0`;

export const isEmpty = ({ counts }: Tally): boolean => counts.length === 0;

export const isCostly = ({ counts }: Tally): boolean =>
  counts.reduce((sum, count) => sum + count, 0) >= MATCHES_WORTH_REMEMBERING;

const remembered = unpricedMemo<Tally>(isCostly);

export async function tallyShelves(ctx: Context, search: Search): Promise<Tally> {
  const { filters, reading, shelves } = search;
  if (!reading && !dependsOnPrices(filters))
    return {
      shelfIds: [...shelves.keys()],
      counts: Array.from(shelves.values(), ({ products }) => products),
    };
  const unshelved = { ...search, filters: { ...filters, category: undefined, brandId: undefined } };
  return remembered(ctx, unshelved, '', async () => {
    const rows = await runOn(ctx, unshelved, 'tally', (slot) =>
      selectTally(
        reading
          ? sql`select search.shelf_id, count(*) from ${pricedMatches(filters, slot)} group by 1`
          : sql`${pricedOnShelves(filters)} and size = ${filters.size ?? ALL_SIZES}`,
      ),
    );
    return rows[0] as Tally;
  });
}
