import { lockBooksOf, requote } from '../market/index.ts';
import { readStanding } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { waivePoint } from '../sellers/index.ts';

/** A ban hides the seller's asks before a sweep cancels them. Any that outlive it come back into the quotes. */
export function waivePenalty(ctx: Context, staffId: string, sellerId: string) {
  // An id may come in capitals, which the database takes for the same member.
  if (sellerId.toLowerCase() === staffId) throw new Refusal('own_case');
  return inTransaction(ctx, async (ctx) => {
    const bookIds = await lockBooksOf(ctx, sellerId);
    if ((await readStanding(ctx, sellerId)).penaltyPoints === 0) throw new Refusal('no_points');
    await waivePoint(ctx, sellerId);
    await requote(ctx, bookIds);
    return readStanding(ctx, sellerId);
  });
}
