import { fastDeliveryDates, type OrderSide } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import type { AddressFields } from '../accounts/index.ts';
import { readHolidays } from '../holidays/index.ts';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { Refusal } from '../platform/refusal.ts';
import { sellUnit } from '../storage/index.ts';
import { quotesUpdate, tellWatchers } from './books.ts';
import { bestOrder, IS_STORED, rankOf } from './open-orders.ts';
import { isTraded } from './read-terms.ts';
import type { OrderRow } from './tables.ts';

export interface Taker {
  userId: string;
  bookId: number;
  /** The side that is taken from. */
  side: OrderSide;
  /** The worst price that will do. */
  price: number;
  fast?: boolean;
}

export interface Claim {
  id: string;
  price: number;
  paymentId: string | null;
}

/**
 * Claims the first order in line that is not the taker's own and requotes the book, or refuses with that order's price.
 * Call it under the book's lock. `alongside` is further CTEs, which may read `claim`.
 */
export async function claimBest(
  ctx: Context,
  { userId, bookId, side, price, fast }: Taker,
  alongside: RawBuilder<unknown> = sql``,
): Promise<Claim> {
  const eligible = sql<boolean>`orders.user_id <> ${userId} and ${isTraded(bookId)} and ${fast ? IS_STORED : sql`true`}`;
  const ifClaimed = sql`books.id = ${bookId} and exists (select from claim)`;
  const { rows } = await sql<Claim & { productId: string | null }>`
    with best as materialized (${bestOrder(side, bookId, ctx.clock.now(), eligible)}),
    claim as (
      update orders set claimed = true where id = (select id from best where rank <= ${rankOf(side, price)})
      returning id, price),
    requoted as (${quotesUpdate(ctx, ifClaimed, sql`orders.id <> (select id from claim)`)})
    ${alongside}
    select id, price, payment_id, (select product_id from requoted) from best`.execute(ctx.db);
  const [best] = rows;
  if (!best?.productId) throw new Refusal('price_changed', { price: best?.price ?? null });
  tellWatchers(ctx, [{ productId: best.productId }]);
  return best;
}

/** An order that has expired or lost its standing meanwhile stays out of quotes, and a sweep ends it. */
export async function releaseClaim(ctx: Context, orderId: string): Promise<void> {
  await ctx.db.updateTable('orders').set({ claimed: false }).where('id', '=', orderId).execute();
}

type Matched = Pick<OrderRow, 'userId' | 'productId' | 'size' | 'price' | 'storageUnitId' | 'paymentId'> & {
  address: AddressFields;
};

const markMatched = compileOnce<{ orderId: string; tradeId: string; price: number | null }, Matched>(
  (slot) => sql`
    with claimed as materialized (select address from orders where id = ${slot('orderId')})
    update orders set status = 'matched', claimed = false, trade_id = ${slot('tradeId')},
      price = coalesce(${slot('price')}, price), address = null
    from claimed
    where id = ${slot('orderId')} and orders.claimed
    returning user_id, product_id, size, price, storage_unit_id, payment_id, claimed.address`,
);

/** Marks a claimed order as matched, at `price` if not its own, and hands over its address. */
export async function matchOrder(
  ctx: Context,
  orderId: string,
  tradeId: string,
  price?: number,
): Promise<Matched> {
  const rows = await markMatched(ctx, { orderId, tradeId, price: price ?? null });
  if (!rows[0]) throw new Error(`Order ${orderId} lost its claim during checkout`);
  return rows[0];
}

/** Takes a sold unit off the shelf, and gives what its trade needs to know. */
export async function sellFromStorage(ctx: Context, unitId: string) {
  const { storageFee } = await sellUnit(ctx, unitId);
  return { unitId, storageFee, ...fastDeliveryDates(ctx.clock.now(), await readHolidays(ctx)) };
}
