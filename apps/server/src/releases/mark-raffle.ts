import { canMarkRaffle, isOver, type RaffleOutcome } from '@hanjeong/rules';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { beginChoice, recordAlert } from './set-alert.ts';
import { showRelease } from './show-releases.ts';

export const markRaffle = (outer: Context, userId: string, id: string, outcome: RaffleOutcome | null) =>
  inTransaction(outer, async (ctx) => {
    const release = await beginChoice(ctx, userId, id);
    const now = ctx.clock.now();
    const entry = { userId, releaseEventId: id };
    if (outcome === null) {
      await ctx.db
        .deleteFrom('raffleEntries')
        .where((eb) => eb.and(entry))
        .execute();
    } else {
      if (!canMarkRaffle(release, now)) throw new Refusal('raffle_not_open');
      await ctx.db
        .insertInto('raffleEntries')
        .values({ ...entry, outcome })
        .onConflict((conflict) => conflict.columns(['userId', 'releaseEventId']).doUpdateSet({ outcome }))
        .execute();
      // Whoever enters wants to hear of the results.
      if (outcome === 'entered' && !isOver(release, now)) await recordAlert(ctx, userId, id);
    }
    return showRelease(ctx, id, userId);
  });
