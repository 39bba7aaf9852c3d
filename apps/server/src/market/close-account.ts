import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { lockBooks } from './books.ts';
import { endOrders } from './end-orders.ts';

/** Locks the books where the user has an order or a checkout, and returns their ids. */
export async function lockBooksOf(ctx: Context, userId: string): Promise<number[]> {
  const { rows } = await sql<{ bookId: number }>`
    select book_id from orders where user_id = ${userId} and status = 'active'
    union select book_id from checkouts where user_id = ${userId}`.execute(ctx.db);
  const bookIds = rows.map(({ bookId }) => bookId);
  await lockBooks(ctx, bookIds);
  return bookIds;
}

/** A checkout turns into a trade in one step, so ask this before asking for open trades. */
export async function marketDeletionBlockers(ctx: Context, userId: string) {
  const { count } = await ctx.db
    .selectFrom('checkouts')
    .leftJoin('orders', 'orders.id', 'checkouts.orderId')
    .select(sql<number>`count(*)`.as('count'))
    .where(sql<boolean>`${userId} in (checkouts.user_id, orders.user_id)`)
    .executeTakeFirstOrThrow();
  return count > 0 ? [{ code: 'unsettled_payments' as const, count }] : [];
}

/** Cancels a leaving user's orders, which voids their holds and drops their copies of addresses. */
export async function cancelOrdersOf(ctx: Context, userId: string): Promise<void> {
  const bookIds = await lockBooksOf(ctx, userId);
  if ((await marketDeletionBlockers(ctx, userId)).length > 0) throw new Refusal('book_busy');
  await endOrders(ctx, bookIds, sql`orders.user_id = ${userId}`, 'account_deleted');
}
