import type { ProductFilters } from '@hanjeong/contract';
import { MAX_PRICE } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import { catalogMemo, readAsTyped, readQuery, type QueryReading, type Terms } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { compileOnce, type Slots } from '../platform/database/compile-once.ts';
import { loadShelves, shelfFilters, type Shelves } from './shelves.ts';
import type { Versions } from './versions.ts';

const STATEMENTS_KEPT = 200;
const ANSWERS_KEPT = 200;

/** The indexes sort a missing ask as this. */
export const NO_ASK = 2_000_000_000;

export type Filters = z.output<typeof ProductFilters>;

export interface Search extends Versions {
  filters: Filters;
  shelves: Shelves;
  reading?: QueryReading;
}

/**
 * Runs `attempt` on the query as typed, which nearly always finds something. Only if it does not is the query probed
 * and mended, and `attempt` run on that reading.
 */
export async function searchWith<Found>(
  ctx: Context,
  versions: Versions,
  filters: Filters,
  attempt: (search: Search) => Promise<Found>,
  isEmpty: (found: Found) => boolean,
): Promise<{ search: Search; found: Found }> {
  const { q, verbatim } = filters;
  const { version, popularityVersion } = versions;
  const shelves = await loadShelves(ctx, version);
  const attemptOn = async (reading?: QueryReading) => {
    const search = { version, popularityVersion, filters, shelves, reading };
    return { search, found: await attempt(search) };
  };
  if (!q) return attemptOn();
  const asTyped = await attemptOn(await readAsTyped(ctx, version, q));
  if (!isEmpty(asTyped.found)) return asTyped;
  const reading = await readQuery(ctx, version, q, verbatim);
  return reading.terms.query === asTyped.search.reading?.terms.query ? asTyped : attemptOn(reading);
}

export const chosenShelfIds = ({ shelves, filters }: Search): number[] =>
  [...shelves.values()].filter(shelfFilters(filters).passes).map(({ id }) => id);

export const withFilters = (search: Search, added: Filters): Search => ({
  ...search,
  filters: { ...search.filters, ...added },
});

export const dependsOnPrices = ({ minPrice, maxPrice, fast, belowRelease }: Filters): boolean =>
  !!(fast || belowRelease) || minPrice !== undefined || maxPrice !== undefined;

const choosesShelves = ({ category, brandId, size }: Filters) =>
  !!(category?.length || brandId?.length || size);

/** Remembers work that no price affects, until the catalog changes. `name` tells apart its kinds on one search. */
export function unpricedMemo<T>(isWorthKeeping?: (answer: T) => boolean) {
  const remembered = catalogMemo(ANSWERS_KEPT, isWorthKeeping);
  return (ctx: Context, { version, filters, reading }: Search, name: unknown, work: () => Promise<T>) =>
    dependsOnPrices(filters)
      ? work()
      : remembered(ctx, version, JSON.stringify([name, filters, reading?.terms.query]), work);
}

type Values = Terms & { shelfIds: number[] };
export type SearchSlots = Slots<Values>;

/** SQL by the request less its text. It holds no data, and building it costs more than running it. */
const statements = new LRUCache<string, ReturnType<typeof compileOnce<Values, unknown>>>({
  max: STATEMENTS_KEPT,
});

/** Runs a statement on a search. Its SQL may depend on `name`, the filters and whether there is a query. */
export function runOn<Row>(
  ctx: Context,
  search: Search,
  name: unknown,
  build: (slot: SearchSlots) => RawBuilder<Row>,
): Promise<Row[]> {
  const { filters, reading } = search;
  const key = JSON.stringify([name, { ...filters, q: !!reading }]);
  const statement = statements.get(key) ?? compileOnce(build);
  statements.set(key, statement);
  const values = {
    ...(reading?.terms as Terms),
    get shelfIds() {
      return chosenShelfIds(search);
    },
  };
  return statement(ctx, values) as Promise<Row[]>;
}

/** Whether the shelf in `column` passes the filters. */
export const onShelves = (filters: Filters, slot: SearchSlots, column: string) =>
  choosesShelves(filters)
    ? sql`${sql.ref(column)} = any(${slot('shelfIds')}::int[]) /* replan */`
    : sql`true`;

/** The price keys and the price filter, over the listing of a product or size. The expressions are the indexes'. */
export function pricesOf(filters: Filters, table: 'listing' | 'sized') {
  const { minPrice, maxPrice, fast, belowRelease } = filters;
  const ask = sql.ref(`${table}.${fast ? 'fast_ask' : 'lowest_ask'}`);
  const askKey = sql`-coalesce(${ask}, ${sql.lit(NO_ASK)})`;
  const conditions = [
    dependsOnPrices(filters) ? sql`${ask} is not null /* replan */` : sql`true`,
    belowRelease && sql`${ask} < ${sql.ref(`${table}.release_price`)}`,
    (minPrice ?? maxPrice) !== undefined &&
      sql`${askKey} between ${-(maxPrice ?? MAX_PRICE)} and ${-(minPrice ?? 0)}`,
  ];
  return {
    askKey,
    bidKey: sql`coalesce(${sql.ref(`${table}.highest_bid`)}, 0)`,
    isPriced: sql.join(conditions.filter(Boolean), sql` and `),
  };
}

/** Which of a search's two sets is read. Each of its products is then looked up in the other. */
export type Start = 'matches' | 'prices';

/** The fence keeps this a lookup: a join may read the whole table. */
export const rowsOfProduct = (table: string, owner: string) =>
  sql`lateral (select * from ${sql.table(table)} where product_id = ${sql.ref(`${owner}.product_id`)} offset 0)`;

/** Whether the row of `search` matches. Hiding the query in a subquery keeps one plan for every word: through the index. */
export const matchesQuery = (slot: SearchSlots) => sql`search.tokens @@ (select ${slot('query')}::tsquery)`;

/** The rows of `product_search search` that match the query and pass the price filter. */
export function pricedMatches(filters: Filters, slot: SearchSlots, start: Start = 'matches') {
  const isMatch = matchesQuery(slot);
  if (!dependsOnPrices(filters)) return sql`product_search search where ${isMatch}`;
  const { size } = filters;
  const prices = sql.table(size ? 'size_listings' : 'product_listings');
  const isPriced = sql`${pricesOf(filters, 'listing').isPriced} and ${size ? sql`size = ${size}` : sql`true`}`;
  return start === 'matches'
    ? sql`product_search search where ${isMatch}
        and exists (select from ${prices} listing where product_id = search.product_id and ${isPriced} offset 0)`
    : sql`(select search.* from ${prices} listing, ${rowsOfProduct('product_search', 'listing')} search where ${isPriced}) search
        where ${isMatch}`;
}
