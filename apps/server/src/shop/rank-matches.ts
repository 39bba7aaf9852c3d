import { sql } from 'kysely';
import { closeness } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { quoted, quotePlaces, type Quoted } from './page-of-cards.ts';
import { ordering, type Paging, type Place } from './places.ts';
import { onShelves, pricedMatches, runOn, unpricedMemo, type Search, type SearchSlots } from './selection.ts';
import { isCostly, selectTally, startOf, type Tally } from './tally.ts';

/** How many matches, and then how many of the most popular products, compete to be suggested. */
const CANDIDATES = sql.lit(1000);

const byCloseness = (slot: SearchSlots, paging: Paging) =>
  ordering(
    [
      [closeness(slot), 'int'],
      [sql`search.popularity`, 'float8'],
      [sql`-coalesce(search.ko_length, search.en_length, 0)`, 'int'],
    ],
    paging,
  );

const rememberedRankings = unpricedMemo<Tally & { places: Place[] }>(isCostly);

/** No index holds the order by closeness, so one pass over the matches both ranks and counts them. */
export async function rankMatches(ctx: Context, search: Search, paging: Paging) {
  const { filters } = search;
  let quotes: Quoted | undefined;
  const { places, ...tally } = await rememberedRankings(
    ctx,
    search,
    [search.popularityVersion, paging],
    async () => {
      const start = await startOf(ctx, search);
      const rows = await runOn(ctx, search, ['matches', start, paging], (slot) => {
        const { columns, pageOf, placesOf } = byCloseness(slot, paging);
        const chosen = sql`select * from matches where ${onShelves(filters, slot, 'shelf_id')}`;
        return sql<Quoted & Tally>`
        with matches as materialized (select ${columns}, search.shelf_id from ${pricedMatches(filters, slot, start)})
        select * from (${quoted(placesOf(pageOf(chosen)), filters.size)}) quotes,
          (${selectTally(sql`select shelf_id, count(*) from matches group by 1`)}) tally`;
      });
      const found = (quotes = rows[0] as Quoted & Tally);
      return { places: found.rows.map(([place]) => place), shelfIds: found.shelfIds, counts: found.counts };
    },
  );
  // What is remembered holds no price.
  return { ...tally, quotes: quotes ?? (await quotePlaces(ctx, places, filters.size)) };
}

interface Suggested {
  places: Place[];
  isCommon: boolean;
}

const rememberedSuggestions = unpricedMemo<Suggested>(({ isCommon }) => isCommon);

/** A word's first letters can match half the catalog. Only some matches are then ranked, and the popular ones. */
export const rankSuggestions = (ctx: Context, search: Search, paging: Paging): Promise<Suggested> =>
  rememberedSuggestions(ctx, search, search.popularityVersion, async () => {
    const rows = await runOn(ctx, search, ['suggestions', paging], (slot) => {
      const { columns, pageOf, placesOf } = byCloseness(slot, paging);
      const matches = pricedMatches(search.filters, slot);
      const candidates = sql`
        select * from sample union
        select hit.*
        from (select product_id id from product_listings order by popularity desc, product_id desc limit ${CANDIDATES}) popular,
          lateral (select ${columns} from ${matches} and product_id = popular.id offset 0) hit
        where (select is_common from sampled)`;
      // Without MATERIALIZED the planner expects early hits, and scans the table for a query that has few.
      return sql<Suggested>`
        with matches as materialized (select ${columns} from ${matches}),
        sample as (select * from matches limit ${CANDIDATES}),
        sampled as (select count(*) = ${CANDIDATES} is_common from sample)
        select ${placesOf(pageOf(candidates))} places, is_common from sampled`;
    });
    return rows[0] as Suggested;
  });
