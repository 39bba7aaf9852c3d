import type { Verdict } from '@hanjeong/contract';
import { recordVerdict } from '../inspection/index.ts';
import { earnPayout } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { assertMove, lockTradeAsStaff, moveTrade } from './move-trade.ts';
import { announce } from './notices.ts';
import { sendBack, undoSale } from './undo-sale.ts';

export function recordInspection(
  ctx: Context,
  inspectorId: string,
  tradeId: string,
  verdict: Verdict,
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTradeAsStaff(ctx, tradeId, inspectorId);
    assertMove(trade, verdict.result);
    await recordVerdict(ctx, { tradeId }, { inspectorId, category: trade.product.category, verdict });
    if (verdict.result === 'pass') {
      await earnPayout(ctx, trade);
      await announce(ctx, await moveTrade(ctx, trade, 'pass'), {
        buyer: 'passedForBuyer',
        seller: 'passedForSeller',
      });
    } else {
      const failed = await sendBack(ctx, await undoSale(ctx, trade, 'fail'));
      await announce(ctx, failed, { buyer: 'failedForBuyer', seller: 'failedForSeller' });
    }
  });
}
