import { ListingCard } from '@hanjeong/contract';
import { sql, type Expression } from 'kysely';
import { productFacts } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { asJson } from '../platform/database/tables.ts';
import { pageEncoder } from '../platform/http/encoded-page.ts';
import { toPage } from '../platform/paging.ts';
import { joinQuote } from './listing-card.ts';
import { sortName, type Paging, type Place } from './places.ts';
import { VERSION_COLUMNS, type Versions } from './versions.ts';

type Price = number | null;
type QuotedPlace = [place: Place, lowestAsk: Price, fastAsk: Price, highestBid: Price];
export type Quoted = Versions & { rows: QuotedPlace[] };

/** Adds the present prices to the places of a ranking. One JSON value is cheaper to read than a row for each. */
export const quoted = (places: Expression<unknown>, size?: string | Expression<string>) => sql<Quoted>`
  select ${VERSION_COLUMNS},
    coalesce(json_agg(json_build_array(place, lowest_ask, fast_ask, highest_bid) order by position), '[]') "rows"
  from json_array_elements((${places})::json) with ordinality page (place, position), lateral (
    select lowest_ask, fast_ask, highest_bid from cast(place ->> 0 as uuid) ranked (id) ${joinQuote('ranked.id', size)}
    limit 1) prices`;

const quoteProducts = compileOnce<{ places: string }, Quoted>((slot) => quoted(slot('places')));
const quoteSize = compileOnce<{ places: string; size: string }, Quoted>((slot) =>
  quoted(slot('places'), slot('size')),
);

export async function quotePlaces(ctx: Context, ranked: Place[], size?: string): Promise<Quoted> {
  const places = asJson(ranked);
  return (await (size ? quoteSize(ctx, { places, size }) : quoteProducts(ctx, { places })))[0] as Quoted;
}

export async function cardsOf(ctx: Context, rows: QuotedPlace[]): Promise<ListingCard[]> {
  const factsOf = await productFacts(
    ctx,
    rows.map(([[id]]) => id),
  );
  return rows.map(([[id], lowestAsk, fastAsk, highestBid]) => ({
    lowestAsk,
    fastAsk,
    highestBid,
    ...factsOf(id),
  }));
}

const encodeCards = pageEncoder(
  ListingCard,
  ({ version, row: [[id], lowestAsk, fastAsk, highestBid] }: { version: number; row: QuotedPlace }) =>
    `${id} ${version} ${lowestAsk} ${fastAsk} ${highestBid}`,
  (ctx, items) =>
    cardsOf(
      ctx,
      items.map(({ row }) => row),
    ),
);

/** `summary` is the JSON of the answer's other fields. */
export function pageOfCards(
  ctx: Context,
  { rows, version }: Quoted,
  { limit, sort }: Paging,
  summary: string,
) {
  const { items, nextCursor } = toPage(rows, limit, ([[id, keys]]) => [sortName(sort), keys, id]);
  return encodeCards(ctx, { items: items.map((row) => ({ version, row })), nextCursor }, summary);
}
