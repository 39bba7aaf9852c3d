import { after, DAY, HOUR } from '@hanjeong/rules';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { AddressFields } from '../accounts/index.ts';
import type { Context } from '../platform/context.ts';
import { asJson, type Tables } from '../platform/database/tables.ts';
import { requote } from './books.ts';
import { tellOvertaken } from './notices.ts';
import { showOrder, type OwnOrder, type ShownOrder } from './read-orders.ts';
import type { OrderRow } from './tables.ts';

export const NEXT_TURN = sql<number>`nextval('order_turns')`;

export interface NewPrice {
  price: number;
  expiresInDays?: number;
}

export const expiryIn = (ctx: Context, expiresInDays: number) => ({
  expiresInDays,
  expiresAt: after(ctx.clock.now(), expiresInDays * DAY),
});

/** A bid's hold, to be renewed a day before it lapses. */
export function holdFields(ctx: Context, paymentId: string, lapsesAt: Date | null) {
  const soonest = after(ctx.clock.now(), HOUR);
  const dayBefore = lapsesAt ? after(lapsesAt, -DAY) : soonest;
  return { paymentId, renewAt: dayBefore > soonest ? dayBefore : soonest };
}

async function publish(ctx: Context, order: OwnOrder & { bookId: number }): Promise<ShownOrder> {
  await tellOvertaken(ctx, order.side, [order.bookId]);
  await requote(ctx, [order.bookId]);
  return showOrder(ctx, order);
}

type NewOrder = OwnOrder &
  Pick<
    Insertable<Tables['orders']>,
    'bookId' | 'price' | 'expiresInDays' | 'storageUnitId' | 'paymentId' | 'renewAt'
  > & {
    address: AddressFields;
  };

/** Puts an order in its book, which the caller has locked and checked for crossing. */
export async function addOrder(ctx: Context, order: NewOrder): Promise<ShownOrder> {
  const book = ctx.db.selectFrom('books').where('id', '=', order.bookId);
  await ctx.db
    .insertInto('orders')
    .values({
      ...order,
      ...expiryIn(ctx, order.expiresInDays),
      productId: book.select('productId'),
      size: book.select('size'),
      address: asJson(order.address),
      createdAt: ctx.clock.now(),
    })
    .execute();
  return publish(ctx, order);
}

/** Moves an order within its book, which the caller has locked and checked for crossing. */
export async function moveOrder(
  ctx: Context,
  order: OrderRow,
  { price, expiresInDays }: NewPrice,
  hold: Updateable<Tables['orders']> = {},
): Promise<ShownOrder> {
  await ctx.db
    .updateTable('orders')
    .set({
      ...hold,
      price,
      ...(price !== order.price && { turn: NEXT_TURN }),
      ...(expiresInDays && expiryIn(ctx, expiresInDays)),
    })
    .where('id', '=', order.id)
    .execute();
  return publish(ctx, order);
}
