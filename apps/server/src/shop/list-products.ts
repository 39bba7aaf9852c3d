import { Id, type ListingCard, type ProductQuery } from '@hanjeong/contract';
import type { ProductSort } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { countProducts } from './count-products.ts';
import { recordDemand } from './demand.ts';
import { listingCard } from './listing-card.ts';
import { selection, startSearch, unlessPriced, type Search } from './selection.ts';

const BRANDS_IN_LIST = 20;
const FETCH_SIZES = [21, 51, 101];

type SortKey = [expression: RawBuilder<unknown>, type: 'int' | 'float8'];

const KEY_SHAPES = {
  int: z.int32(),
  float8: z.number().refine((value) => value === 0 || Math.abs(value) > 1e-9),
};

/** Each sort runs descending, with what has no price or date last. The expressions are those of the indexes. */
function sortKeys(search: Search, sort?: ProductSort): SortKey[] {
  const { ask, bid } = selection(search);
  const popularity: SortKey = [sql`listing.popularity`, 'float8'];
  if (!sort && search.reading)
    return [
      [search.reading.closeness, 'int'],
      popularity,
      [sql`-coalesce(search.ko_length, search.en_length, 0)`, 'int'],
    ];
  const keys: Record<ProductSort, SortKey> = {
    popular: popularity,
    lowest_ask: [sql`-coalesce(${ask}, 2000000000)`, 'int'],
    highest_bid: [sql`coalesce(${bid}, 0)`, 'int'],
    newest: [sql`coalesce(listing.release_date - date '1900-01-01', -1)`, 'int'],
  };
  return [keys[sort ?? 'popular']];
}

export async function pageOfProducts(
  ctx: Context,
  search: Search,
  { sort, limit, cursor }: { sort?: ProductSort; limit: number; cursor?: string },
) {
  const { from, inCategory, ofBrand, isPriced } = selection(search);
  const keys = sortKeys(search, sort);
  const names = keys.map((_, index) => sql.raw(`key${index}`));
  const order = sql.join([...names, sql`product_id`].map((name) => sql`${name} desc`));
  const sortName = sort ?? 'default';
  const last = decodeCursor(
    cursor,
    z.tuple([z.literal(sortName), z.tuple(keys.map(([, type]) => KEY_SHAPES[type]) as [z.ZodNumber]), Id]),
  );
  const isAfterCursor = last
    ? sql`(${sql.join(keys.map(([key]) => key))}, listing.product_id)
        < (${sql.join(keys.map(([, type], index) => sql`${last[1][index]}::${sql.raw(type)}`))}, ${last[2]}::uuid)`
    : sql`true`;
  // A literal limit lets the prepared plan stop early in the index, and few sizes keep the statements few.
  const fetched = FETCH_SIZES.find((size) => size > limit) ?? limit + 1;
  const ranking = sql<{ places: unknown }>`
    select json_agg(json_build_object('id', product_id, 'place', json_build_array(${sql.join(names)})) order by ${order}) places
    from (
      select listing.product_id, ${sql.join(keys.map(([key], index) => sql`${key} ${names[index]}`))}
      from ${from} where ${inCategory} and ${ofBrand} and ${isPriced} and ${isAfterCursor}
      order by ${order} limit ${sql.lit(fetched)}) ranked`;
  // No index holds the order by closeness, and a big brand's name matches a third of the catalog.
  const rankOnce = () =>
    unlessPriced(ctx, search, `ranking ${search.popularityVersion} ${fetched} ${cursor}`, async () =>
      asJson((await ranking.execute(ctx.db)).rows[0]?.places ?? []),
    );
  const places = !sort && search.reading ? sql`${await rankOnce()}::json` : sql`(${ranking})`;
  const { rows } = await sql<{ card: ListingCard; place: number[] }>`
    select ${listingCard('page.id', search.filters.size)} card, place
    from rows from (json_to_recordset(${places}) as (id uuid, place json)) with ordinality page (id, place, position)
    order by position limit ${limit + 1}`.execute(ctx.db);
  const { items, nextCursor } = toPage(rows, limit, ({ card, place }) => [sortName, place, card.id]);
  return { items: items.map(({ card }) => card), nextCursor };
}

export async function listProducts(ctx: Context, query: z.output<typeof ProductQuery>) {
  const search = await startSearch(ctx, query);
  const page = await pageOfProducts(ctx, search, query);
  const { total, ...facets } = await countProducts(ctx, search, BRANDS_IN_LIST);
  if (query.q && !query.verbatim && !query.cursor && search.reading?.isMiss)
    await recordDemand(ctx, 'search', query.q);
  return { ...page, total, facets, correctedQuery: search.reading?.correctedQuery ?? null };
}
