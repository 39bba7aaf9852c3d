import type { Context } from '../platform/context.ts';
import { callGateway, logGatewayFailure } from './choose-gateway.ts';
import {
  finalOutcomeOf,
  isPending,
  paymentSettlement,
  readOutcomes,
  standingAfter,
  type Outcome,
} from './outcomes.ts';
import type { Attempt } from './record-payment.ts';

/**
 * Makes a recorded call, which can take a minute, so hold no lock or transaction. Gives null if there is no answer yet.
 * The outcome counts only if its `store` statement returns a row. If that is never run, a lookup finds the outcome again.
 */
export async function askGateway(ctx: Context, attempt: Attempt) {
  const { id: key, status, amount, cardToken: token } = attempt;
  const answer = await callGateway(ctx, (gateway) =>
    status === 'capturing'
      ? gateway.capture({ key, amount })
      : gateway.authorize({ key, token, amount, capture: status === 'charging' }),
  ).catch((error: unknown) => logGatewayFailure(ctx, error, key));
  const standing = answer && standingAfter(status, answer);
  if (standing) return { ...finalOutcomeOf(standing), store: paymentSettlement(ctx, attempt, standing) };
  await ctx.db
    .updateTable('payments')
    .set({ checkAt: ctx.clock.now() })
    .where('id', '=', key)
    .where('status', '=', status)
    .execute();
  return null;
}

/** Makes a charge that `recordCharge` recorded. After `pending` or a crash, `readOutcomes` tells what became of it. */
export async function attemptCharge(ctx: Context, id: string): Promise<Outcome> {
  const { status, ...charge } = await ctx.db
    .selectFrom('payments')
    .select(['id', 'status', 'amount', 'cardToken'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (isPending(status)) await (await askGateway(ctx, { ...charge, status }))?.store.execute(ctx.db);
  return (await readOutcomes(ctx, [id])).get(id) ?? { state: 'pending' };
}
