import type { OrderCancelReason } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { notify } from '../notifications/index.ts';
import { voidHolds } from '../payments/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { eachAlone } from '../platform/each-alone.ts';
import { unlistUnits } from '../storage/index.ts';
import { lockBooks, requote, withBook } from './books.ts';
import { endedNotice, PRODUCT_NAMES } from './notices.ts';
import { findChangeable, findOrder, showOrder, type OwnOrder } from './read-orders.ts';

const BOOKS_PER_BATCH = 50;
const CAN_END = sql<boolean>`orders.status = 'active' and not orders.claimed`;

type Ending = 'expired' | OrderCancelReason;

/** Ends the unclaimed orders that meet a condition, in books that the caller has locked. */
export async function endOrders(ctx: Context, bookIds: number[], which: RawBuilder<boolean>, why: Ending) {
  const ended = await ctx.db
    .updateTable('orders')
    .set(why === 'expired' ? { status: why } : { status: 'cancelled', cancelReason: why })
    .set({ address: null })
    .where(sql<boolean>`orders.book_id = any(${bookIds}::bigint[]) and ${CAN_END} and ${which}`)
    .returning([
      'id',
      'userId',
      'side',
      'size',
      'price',
      'paymentId',
      'storageUnitId',
      PRODUCT_NAMES.as('product'),
    ])
    .execute();
  await voidHolds(
    ctx,
    ended.flatMap((order) => order.paymentId ?? []),
  );
  await unlistUnits(
    ctx,
    ended.flatMap((order) => order.storageUnitId ?? []),
  );
  if (why !== 'by_owner' && why !== 'account_deleted')
    await notify(
      ctx,
      ended.map((order) => endedNotice(order, why)),
    );
  await requote(ctx, bookIds);
}

export async function cancelOrder(ctx: Context, own: OwnOrder) {
  const { bookId, status } = await findOrder(ctx, own);
  // Asking again after a lost reply is no mistake.
  if (status === 'cancelled') return showOrder(ctx, own);
  return withBook(ctx, bookId, async (ctx) => {
    await findChangeable(ctx, own);
    await endOrders(ctx, [bookId], sql`orders.id = ${own.id}`, 'by_owner');
    return showOrder(ctx, own);
  });
}

async function sweepOrders(ctx: Context, which: RawBuilder<boolean>, why: Ending) {
  const { rows } = await sql<{ bookId: number }>`
      /* replan */ select book_id from orders where ${CAN_END} and ${which} group by book_id`.execute(ctx.db);
  const endIn = (bookIds: number[]) =>
    inTransaction(ctx, async (ctx) => {
      await lockBooks(ctx, bookIds);
      await endOrders(ctx, bookIds, which, why);
    });
  for (let from = 0; from < rows.length; from += BOOKS_PER_BATCH) {
    const bookIds = rows.slice(from, from + BOOKS_PER_BATCH).map(({ bookId }) => bookId);
    await endIn(bookIds).catch(() =>
      eachAlone(ctx, bookIds, 'a book’s orders could not be ended', (bookId) => endIn([bookId])),
    );
  }
}

export const expireOrders = (ctx: Context): Promise<void> =>
  sweepOrders(ctx, sql`orders.expires_at <= ${ctx.clock.now()}`, 'expired');

export async function cancelBannedAsks(ctx: Context): Promise<void> {
  const banned = await ctx.db
    .selectFrom('sellers')
    .select('userId')
    .where('bannedUntil', '>', ctx.clock.now())
    .execute();
  if (banned.length === 0) return;
  const sellerIds = banned.map(({ userId }) => userId);
  await sweepOrders(
    ctx,
    sql`orders.side = 'ask' and orders.user_id = any(${sellerIds}::uuid[])`,
    'seller_banned',
  );
}

export const cancelArchivedOrders = (ctx: Context): Promise<void> =>
  sweepOrders(
    ctx,
    sql`orders.book_id = any(array(
      select id from books where product_id = any(array(select id from products where archived_at is not null))))`,
    'product_archived',
  );
