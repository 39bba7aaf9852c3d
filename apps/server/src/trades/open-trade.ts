import type { TradeRole } from '@hanjeong/contract';
import { earnPayout } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import { insertTrade, type Match } from './insert-trade.ts';
import { announce } from './notices.ts';
import { presentTrade, selectTrades, type PresentedTrade } from './read-trade.ts';

/** Call it in the transaction that settles the match. Returns the trade as `viewer` sees it. */
export async function openTrade(ctx: Context, match: Match, viewer: TradeRole): Promise<PresentedTrade> {
  let trade = await insertTrade(ctx, match);
  if (match.storage) {
    // The unit passed inspection at intake, so nothing is left for the payout to wait for.
    await earnPayout(ctx, trade);
    trade = await selectTrades(ctx).where('id', '=', trade.id).executeTakeFirstOrThrow();
  }
  await announce(ctx, trade, {
    buyer: match.bidId ? 'bidMatched' : 'bought',
    seller: match.storage ? 'soldFromStorage' : 'sold',
  });
  return presentTrade(ctx, trade, viewer);
}
