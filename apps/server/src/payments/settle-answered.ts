import type { Context } from '../platform/context.ts';
import { eachAlone } from '../platform/each-alone.ts';
import { readOutcomes, type FinalOutcome } from './outcomes.ts';

/** For a sweep over rows that wait for a charge: settles, each alone, those whose outcome is known by now. */
export async function settleAnswered<Row extends { paymentId: string }>(
  ctx: Context,
  waiting: Row[],
  settle: (row: Row, outcome: FinalOutcome) => Promise<void>,
): Promise<void> {
  const outcomes = await readOutcomes(
    ctx,
    waiting.map(({ paymentId }) => paymentId),
  );
  await eachAlone(ctx, waiting, 'a charge could not be settled', async (row) => {
    const outcome = outcomes.get(row.paymentId);
    if (outcome && outcome.state !== 'pending') await settle(row, outcome);
  });
}
