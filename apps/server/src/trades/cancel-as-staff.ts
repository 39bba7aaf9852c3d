import { addDebt, earnPayout, hasPayout, reversePayout } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { penalize } from '../sellers/index.ts';
import { creditUnit, restoreUnit } from '../storage/index.ts';
import { assertMove, lockTradeAsStaff, type LockedTrade } from './move-trade.ts';
import { announce } from './notices.ts';
import { sendBack, undoSale } from './undo-sale.ts';

interface Decision {
  reason: string;
  penalize: boolean;
  /** We lost or damaged the item, so the seller is paid and nothing goes back. */
  ourFault: boolean;
}

/** Each stored day is charged once: later, if the unit is back on the shelf, and now if it has left. */
async function takePayoutBack(ctx: Context, trade: LockedTrade): Promise<void> {
  const { id: refId, sellerId, storageUnitId, storageFee, shippedAt } = trade;
  const { storageFeePaid } = await reversePayout(ctx, trade);
  if (!storageUnitId) return;
  await (shippedAt
    ? addDebt(ctx, { sellerId, refId, reason: 'storage_fee', amount: storageFee - storageFeePaid })
    : creditUnit(ctx, storageUnitId, storageFeePaid));
}

export function cancelAsStaff(
  ctx: Context,
  staffId: string,
  tradeId: string,
  decision: Decision,
): Promise<void> {
  const { reason, ourFault } = decision;
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTradeAsStaff(ctx, tradeId, staffId);
    assertMove(trade, 'staffCancel');
    if (ourFault && trade.status === 'awaiting_shipment') throw new Refusal('not_shipped');
    const wasPaidOut = await hasPayout(ctx, tradeId);
    // Locks go unit, then seller, as they do when a trade opens.
    if (!ourFault && trade.storageUnitId && !trade.shippedAt) await restoreUnit(ctx, trade.storageUnitId);
    let cancelled = await undoSale(ctx, trade, 'staffCancel', {
      cancelCause: 'staff',
      cancelReason: reason,
      penalized: decision.penalize,
      paidFrom: ourFault ? 'losses' : 'escrow',
    });
    if (decision.penalize) await penalize(ctx, trade.sellerId);
    if (ourFault) {
      if (!wasPaidOut) await earnPayout(ctx, trade);
    } else {
      if (wasPaidOut) await takePayoutBack(ctx, trade);
      if (trade.receivedAt ?? trade.shippedAt) cancelled = await sendBack(ctx, cancelled);
    }
    await announce(ctx, cancelled, { buyer: 'refunded', seller: 'staffCancelled' });
  });
}
