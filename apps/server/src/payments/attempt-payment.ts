import type { Context } from '../platform/context.ts';
import { callGateway, logGatewayFailure } from './choose-gateway.ts';
import { isPending, readOutcomes, settlePayment, standingAfter, type Outcome } from './outcomes.ts';
import type { Attempt } from './record-payment.ts';

/** Makes a recorded call and stores its answer. A call can take a minute, so hold no lock or transaction. */
export async function attemptPayment(ctx: Context, attempt: Attempt): Promise<Outcome> {
  const { id: key, status, amount, cardToken: token } = attempt;
  const answer = await callGateway(ctx, (gateway) =>
    status === 'capturing'
      ? gateway.capture({ key, amount })
      : gateway.authorize({ key, token, amount, capture: status === 'charging' }),
  ).catch((error: unknown) => logGatewayFailure(ctx, error, key));
  const standing = answer && standingAfter(status, answer);
  if (standing) return settlePayment(ctx, attempt, standing);
  await ctx.db
    .updateTable('payments')
    .set({ checkAt: ctx.clock.now() })
    .where('id', '=', key)
    .where('status', '=', status)
    .execute();
  return { state: 'pending' };
}

/** Makes a charge that `recordCharge` recorded. After `pending` or a crash, `readOutcomes` tells what became of it. */
export async function attemptCharge(ctx: Context, id: string): Promise<Outcome> {
  const { status, ...charge } = await ctx.db
    .selectFrom('payments')
    .select(['id', 'status', 'amount', 'cardToken'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (isPending(status)) return attemptPayment(ctx, { ...charge, status });
  return (await readOutcomes(ctx, [id])).get(id) ?? { state: 'pending' };
}
