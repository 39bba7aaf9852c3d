import { Id } from '@hanjeong/contract';
import { ORDER_STATUSES, type OrderSide, type OrderStatus } from '@hanjeong/rules';
import { sql } from 'kysely';
import { MAX as LAST_ID } from 'uuid';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, mergedPage, toPage } from '../platform/paging.ts';
import { found, Refusal } from '../platform/refusal.ts';
import type { OrderRow } from './tables.ts';

export interface OwnOrder {
  userId: string;
  side: OrderSide;
  id: string;
}

const shownOrders = (ctx: Context) =>
  ctx.db
    .selectFrom('orders')
    .innerJoin('books', 'books.id', 'orders.bookId')
    .select([
      'orders.id',
      'side',
      'orders.productId',
      productBrief('orders.productId').as('product'),
      'orders.size',
      'price',
      'status',
      'cancelReason',
      'claimed as inCheckout',
      'tradeId',
      'lowestAsk',
      'highestBid',
      'expiresInDays',
      'expiresAt',
      'createdAt',
      'storageUnitId',
      'paymentId as paymentAuthId',
      sql<string | null>`case side when 'ask' then user_id end`.as('sellerId'),
      sql<string | null>`case side when 'bid' then user_id end`.as('buyerId'),
      sql<'direct' | 'storage' | null>`
        case when storage_unit_id is not null then 'storage' when side = 'ask' then 'direct' end`.as(
        'source',
      ),
      sql<{ brand: string; last4: string } | null>`
        (select json_build_object('brand', card_brand, 'last4', card_last4) from payments where id = orders.payment_id)`.as(
        'card',
      ),
    ]);

export async function showOrder(ctx: Context, { id, userId, side }: OwnOrder) {
  return found(
    await shownOrders(ctx)
      .where('orders.id', '=', id)
      .where('userId', '=', userId)
      .where('side', '=', side)
      .executeTakeFirst(),
  );
}

export type ShownOrder = Awaited<ReturnType<typeof showOrder>>;

export async function findOrder(ctx: Context, { id, userId, side }: OwnOrder): Promise<OrderRow> {
  return found(
    await ctx.db
      .selectFrom('orders')
      .selectAll()
      .where((eb) => eb.and({ id, userId, side }))
      .executeTakeFirst(),
  );
}

/** The order, if its owner may still change it. Call it under the book's lock. */
export async function findChangeable(ctx: Context, own: OwnOrder): Promise<OrderRow> {
  const order = await findOrder(ctx, own);
  if (order.status !== 'active') throw new Refusal('wrong_state', { status: order.status });
  if (order.claimed) throw new Refusal('book_busy');
  if (order.expiresAt <= ctx.clock.now()) throw new Refusal('wrong_state', { status: 'expired' });
  return order;
}

export async function listOrders(
  ctx: Context,
  { userId, side }: Omit<OwnOrder, 'id'>,
  { status, limit, cursor }: { status?: OrderStatus; limit: number; cursor?: string },
) {
  const where = sql`user_id = ${userId} and side = ${side} and id < ${decodeCursor(cursor, Id) ?? LAST_ID}`;
  const ids = mergedPage(
    { table: 'orders', where, among: ['status', status ? [status] : ORDER_STATUSES], order: ['id'] },
    limit,
  );
  const rows = await shownOrders(ctx)
    .where(sql<boolean>`orders.id = any(${ids})`)
    .orderBy('orders.id', 'desc')
    .limit(limit + 1)
    .execute();
  const totals = await ctx.db
    .selectFrom('orders')
    .select(['status', sql<number>`count(*)`.as('count')])
    .where((eb) => eb.and({ userId, side }))
    .groupBy('status')
    .execute();
  const counts = { active: 0, matched: 0, expired: 0, cancelled: 0 };
  for (const total of totals) counts[total.status] = total.count;
  return { ...toPage(rows, limit, ({ id }) => id), counts };
}
