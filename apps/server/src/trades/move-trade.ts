import { canMove, TRADE_MOVES, type TradeMove } from '@hanjeong/rules';
import type { Updateable } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import { found, Refusal } from '../platform/refusal.ts';

export const lockTrades = (ctx: Context) =>
  ctx.db
    .selectFrom('trades')
    .selectAll()
    .select(productBrief('trades.productId').as('product'))
    .forNoKeyUpdate();

export const lockTrade = async (ctx: Context, tradeId: string) =>
  found(await lockTrades(ctx).where('id', '=', tradeId).executeTakeFirst());

export type LockedTrade = Awaited<ReturnType<typeof lockTrade>>;

/** A stranger's trade is not found, and the other side's action is forbidden. */
export async function lockOwnTrade(
  ctx: Context,
  tradeId: string,
  side: 'buyerId' | 'sellerId',
  userId: string,
) {
  const trade = await lockTrade(ctx, tradeId);
  if (trade[side] === userId) return trade;
  throw new Refusal([trade.buyerId, trade.sellerId].includes(userId) ? 'forbidden' : 'not_found');
}

/** Staff never handle a trade that they are a party to. */
export async function lockTradeAsStaff(ctx: Context, tradeId: string, staffId: string) {
  const trade = await lockTrade(ctx, tradeId);
  if ([trade.buyerId, trade.sellerId].includes(staffId)) throw new Refusal('own_case');
  return trade;
}

export type TradeChanges = Updateable<Tables['trades']>;

export async function updateTrade(
  ctx: Context,
  trade: LockedTrade,
  changes: TradeChanges,
): Promise<LockedTrade> {
  const updated = await ctx.db
    .updateTable('trades')
    .set({ ...changes, updatedAt: ctx.clock.now() })
    .where('id', '=', trade.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...updated, product: trade.product };
}

export function assertMove({ status }: LockedTrade, move: TradeMove): void {
  if (!canMove(status, move)) throw new Refusal('wrong_state', { status });
}

/** Every move leaves `awaiting_shipment` behind, so each also ends the reminders. */
export function moveTrade(ctx: Context, trade: LockedTrade, move: TradeMove, changes: TradeChanges = {}) {
  assertMove(trade, move);
  return updateTrade(ctx, trade, { ...changes, status: TRADE_MOVES[move].to, nextCheckAt: null });
}

export const isPastDeadline = (ctx: Context, { status, sellerShipDeadline }: LockedTrade): boolean =>
  status === 'awaiting_shipment' && sellerShipDeadline !== null && ctx.clock.now() >= sellerShipDeadline;
