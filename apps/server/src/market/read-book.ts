import type { OwnQuote, PriceLevel } from '@hanjeong/contract';
import { after, DAY, RECENT_SALES_DAYS, type OrderSide } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { bestOrder, IS_STORED, isOpen, onSide, rankOf } from './open-orders.ts';

/** Rank, the size's place among the product's sizes, and whether the level is slow. */
const LevelPosition = z.tuple([z.int32(), z.int32(), z.boolean()]);
const BEFORE_FIRST_LEVEL = [-(2 ** 31), 0, false] as const;

const findProduct = async (ctx: Context, id: string) =>
  found(
    await ctx.db
      .selectFrom('products')
      .select(['sizes', 'archivedAt'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export async function readPriceLevels(
  ctx: Context,
  productId: string,
  side: OrderSide,
  { size, limit, cursor }: { size?: string; limit: number; cursor?: string },
) {
  const [rank, place, slow] = decodeCursor(cursor, LevelPosition) ?? BEFORE_FIRST_LEVEL;
  const { sizes, archivedAt } = await findProduct(ctx, productId);
  const shown = archivedAt ? [] : sizes.filter((offered) => (size ?? offered) === offered);
  const { rows } = await sql<PriceLevel & { rank: number; place: number }>`
    select shown.size, place, rank, abs(rank) as price, not slow as fast, quantity
    from unnest(${shown}::text[]) with ordinality as shown(size, place)
    join books on books.product_id = ${productId} and books.size = shown.size
    cross join lateral (
      select rank, storage_unit_id is null as slow, count(*) as quantity from orders
      where orders.book_id = books.id and ${onSide(side)} and ${isOpen(ctx.clock.now())} and rank >= ${rank}
        and (rank, place, storage_unit_id is null) > (${rank}, ${place}, ${slow})
      group by 1, 2 order by 1, 2 limit ${limit + 1}) levels
    order by rank, place, slow limit ${limit + 1}`.execute(ctx.db);
  return toPage(rows, limit, (level) => [level.rank, level.place, !level.fast]);
}

export async function readOwnQuotes(ctx: Context, productId: string, userId: string) {
  const now = ctx.clock.now();
  const others = sql<boolean>`orders.user_id <> ${userId}`;
  const best = (side: OrderSide, condition = others) =>
    sql`(select price from (${bestOrder(side, sql`own.book_id`, now, condition)}) best)`;
  const { rows } = await sql<OwnQuote>`
    select size, own_lowest_ask, own_highest_bid, ${best('ask')} as lowest_ask, ${best('bid')} as highest_bid,
      ${best('ask', sql`${others} and ${IS_STORED}`)} as fast_ask
    from (
      select book_id, size, min(price) filter (where side = 'ask') as own_lowest_ask,
        max(price) filter (where side = 'bid') as own_highest_bid
      from orders
      where user_id = ${userId} and ${isOpen(now)}
        and book_id = any(array(select id from books where product_id = ${productId}))
      group by book_id, size) own`.execute(ctx.db);
  return { quotes: rows };
}

/** A sale would have met a bid if it went for that price or less, and an ask if for that price or more. */
export async function readOutlook(
  ctx: Context,
  productId: string,
  { side, size, price, orderId }: { side: OrderSide; size: string; price: number; orderId?: string },
) {
  const { sizes, archivedAt } = await findProduct(ctx, productId);
  if (archivedAt) throw new Refusal('trading_closed');
  if (!sizes.includes(size)) throw new Refusal('size_not_offered');
  const now = ctx.clock.now();
  const rank = rankOf(side, price);
  const ownTurn = sql`coalesce((select turn from orders where id = ${orderId ?? null} and price = ${price}), 'infinity'::float8)`;
  const { rows } = await sql<{ placeInLine: number; recentSales: number; salesThatMeet: number }>`
    select count(*) as recent_sales,
      count(*) filter (where ${side === 'bid' ? sql`price <= ${price}` : sql`price >= ${price}`}) as sales_that_meet,
      (select count(*) + 1 from orders
        where book_id = (select id from books where product_id = ${productId} and size = ${size})
          and ${onSide(side)} and ${isOpen(now)} and id is distinct from ${orderId ?? null}
          and rank <= ${rank} and (rank < ${rank} or turn < ${ownTurn})) as place_in_line
    from price_ticks
    where product_id = ${productId} and size = ${size} and not voided
      and traded_at >= ${after(now, -RECENT_SALES_DAYS * DAY)}`.execute(ctx.db);
  return found(rows[0]);
}
