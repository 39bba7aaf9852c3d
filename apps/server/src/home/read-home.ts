import { sql, type SqlBool, type Expression } from 'kysely';
import type { Context } from '../platform/context.ts';
import { listingCard } from '../shop/index.ts';

const RAIL_LENGTH = 12;
const GRID_LENGTH = 20;
const MOVERS_SHOWN = 5;
/** How many of the most popular stored products compete for the fast rail. */
const FAST_CANDIDATES = 48;

const mostPopular = (ctx: Context, condition: Expression<SqlBool>, count: number) =>
  ctx.db
    .selectFrom('productListings')
    .selectAll()
    .where(condition)
    .orderBy('popularity', 'desc')
    .orderBy('productId', 'desc')
    .limit(count);

async function cardsOf(ctx: Context, listings: ReturnType<typeof mostPopular>) {
  const rows = await ctx.db
    .selectFrom(listings.as('listing'))
    .select(listingCard('listing.productId').as('card'))
    .execute();
  return rows.map(({ card }) => card);
}

/** Only storage sellers' stock is on this rail. Theirs that also has the best price comes first. */
const fastRail = (ctx: Context) =>
  ctx.db
    .selectFrom(mostPopular(ctx, sql`fast_ask is not null`, FAST_CANDIDATES).as('productListings'))
    .selectAll()
    .orderBy(sql`fast_ask = lowest_ask`, 'desc')
    .orderBy('popularity', 'desc')
    .orderBy('productId', 'desc')
    .limit(RAIL_LENGTH);

const movers = (ctx: Context, direction: '>' | '<') =>
  ctx.db
    .selectFrom('priceMoves')
    .innerJoin('productListings', 'productListings.productId', 'priceMoves.productId')
    .select(['changePercent', 'sales', listingCard('priceMoves.productId').as('product')])
    .where('changePercent', direction, 0)
    .orderBy(sql`abs(change_percent)`, 'desc')
    .orderBy('priceMoves.productId')
    .limit(MOVERS_SHOWN)
    .execute();

export async function readHome(ctx: Context) {
  const [fast, rising, falling, belowRelease, popular] = await Promise.all([
    cardsOf(ctx, fastRail(ctx)),
    movers(ctx, '>'),
    movers(ctx, '<'),
    cardsOf(ctx, mostPopular(ctx, sql`lowest_ask < release_price`, RAIL_LENGTH)),
    cardsOf(ctx, mostPopular(ctx, sql`true`, GRID_LENGTH)),
  ]);
  return { fast, rising, falling, belowRelease, popular };
}
