import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { ALL_SIZES, pricedOnShelves } from './price-counts.ts';
import { dependsOnPrices, pricedMatches, runOn, unpricedMemo, type Search, type Start } from './selection.ts';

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

const totalOf = ({ counts }: Tally) => counts.reduce((sum, count) => sum + count, 0);

export const isCostly = (tally: Tally): boolean => totalOf(tally) >= MATCHES_WORTH_REMEMBERING;

const remembered = unpricedMemo<Tally>(isCostly);

export async function tallyShelves(ctx: Context, search: Search): Promise<Tally> {
  const { filters, reading, shelves } = search;
  if (!reading && !dependsOnPrices(filters))
    return {
      shelfIds: [...shelves.keys()],
      counts: Array.from(shelves.values(), ({ products }) => products),
    };
  const { minPrice, maxPrice, fast, belowRelease } = filters;
  const size = dependsOnPrices(filters) ? filters.size : undefined;
  const unshelved = { ...search, filters: { size, minPrice, maxPrice, fast, belowRelease } };
  return remembered(ctx, unshelved, '', async () => {
    const start = await startOf(ctx, search);
    const rows = await runOn(ctx, unshelved, ['tally', start], (slot) =>
      selectTally(
        reading
          ? sql`select search.shelf_id, count(*) from ${pricedMatches(filters, slot, start)} group by 1`
          : sql`${pricedOnShelves(filters)} and size = ${size ?? ALL_SIZES}`,
      ),
    );
    return rows[0] as Tally;
  });
}

const rememberedMatchCounts = unpricedMemo<number>();

/** Starts a search with a price filter from the smaller of its two sets. */
export async function startOf(ctx: Context, search: Search): Promise<Start> {
  if (!search.reading || !dependsOnPrices(search.filters)) return 'matches';
  const countOf = async (set: Search) => totalOf(await tallyShelves(ctx, set));
  const unpriced = { ...search, filters: {} };
  const matches = await rememberedMatchCounts(ctx, unpriced, '', () => countOf(unpriced));
  if (matches < MATCHES_WORTH_REMEMBERING) return 'matches';
  return (await countOf({ ...search, reading: undefined })) < matches ? 'prices' : 'matches';
}
