import type { ListingCard, ProductQuery } from '@hanjeong/contract';
import { sql, type CompiledQuery, type Expression } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import { productFacts } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { fetchSize, toPage } from '../platform/paging.ts';
import { countProducts } from './count-products.ts';
import { recordDemand } from './demand.ts';
import { joinQuote } from './listing-card.ts';
import { ranking, sortName, type Paging } from './rank-products.ts';
import { startSearch, unlessPriced, type Filters, type Search } from './selection.ts';
import { onCurrentVersions, VERSION_COLUMNS, type Versions } from './versions.ts';

const BRANDS_IN_LIST = 20;
const STATEMENTS_KEPT = 200;

type Price = number | null;
type Quoted = Versions & {
  rows: [place: [id: string, keys: number[]], lowestAsk: Price, fastAsk: Price, highestBid: Price][];
};

/** Adds the present prices to the places of a ranking. One JSON value is cheaper to read than a row for each. */
const quoted = (places: Expression<unknown>, size?: string | Expression<string>) => sql<Quoted>`
  select ${VERSION_COLUMNS},
    coalesce(json_agg(json_build_array(place, lowest_ask, fast_ask, highest_bid) order by position), '[]') "rows"
  from json_array_elements((${places})::json) with ordinality page (place, position), lateral (
    select lowest_ask, fast_ask, highest_bid from cast(place ->> 0 as uuid) ranked (id) ${joinQuote('ranked.id', size)}
    limit 1) prices`;

const quotePlaces = compileOnce<{ places: string }, Quoted>((slot) => quoted(slot('places')));

/** The SQL of the lists that are opened most. It depends on the request alone, and holds no data. */
const statements = new LRUCache<string, CompiledQuery<Quoted>>({ max: STATEMENTS_KEPT });

async function quotedRows(ctx: Context, search: Search, paging: Paging): Promise<Quoted[]> {
  const { filters, reading, popularityVersion } = search;
  if (reading && !paging.sort) {
    // No index holds the order by closeness, and a big brand's name matches a third of the catalog.
    const name = `ranking ${popularityVersion} ${fetchSize(paging.limit)} ${paging.cursor}`;
    const places = await unlessPriced(ctx, search, name, async () => {
      const { rows } = await ranking(search, paging).execute(ctx.db);
      return rows[0]?.places ?? '[]';
    });
    if (!filters.size) return quotePlaces(ctx, { places });
    return (await quoted(sql.val(places), filters.size).execute(ctx.db)).rows;
  }
  const key = JSON.stringify([filters, paging]);
  const statement = statements.get(key) ?? quoted(ranking(search, paging), filters.size).compile(ctx.db);
  if (!reading) statements.set(key, statement);
  return (await ctx.db.executeQuery(statement)).rows;
}

/** A page of cards, and the search that it came from, for counting or suggesting on the same terms. */
export async function pageOfProducts(ctx: Context, filters: Filters, paging: Paging) {
  const { search, versions, rows } = await onCurrentVersions(ctx, async (assumed) => {
    const search = await startSearch(ctx, assumed, filters);
    const { rows, ...versions } = (await quotedRows(ctx, search, paging))[0] as Quoted;
    return { search, versions, rows };
  });
  const page = toPage(rows, paging.limit, ([[id, keys]]) => [sortName(paging.sort), keys, id]);
  const factsOf = await productFacts(
    ctx,
    versions.version,
    page.items.map(([[id]]) => id),
  );
  const items = page.items.map(([[id], lowestAsk, fastAsk, highestBid]): ListingCard => ({
    lowestAsk,
    fastAsk,
    highestBid,
    ...factsOf(id),
  }));
  return { search, items, nextCursor: page.nextCursor };
}

export async function listProducts(
  ctx: Context,
  { sort, limit, cursor, ...filters }: z.output<typeof ProductQuery>,
) {
  const { search, items, nextCursor } = await pageOfProducts(ctx, filters, { sort, limit, cursor });
  const { total, ...facets } = await countProducts(ctx, search, BRANDS_IN_LIST);
  if (filters.q && !filters.verbatim && !cursor && search.reading?.isMiss)
    await recordDemand(ctx, 'search', filters.q);
  return { items, nextCursor, total, facets, correctedQuery: search.reading?.correctedQuery ?? null };
}
