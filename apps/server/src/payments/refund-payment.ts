import { after, MINUTE, SECOND } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { callGateway, logGatewayFailure } from './choose-gateway.ts';
import { eagerSweep } from './eager-sweep.ts';

const RETRY_AFTER = MINUTE;
const BATCH = 20;

interface Refund {
  paymentId: string;
  amount: number;
  /** Names the business event, such as `trade:<id>`. A repeat refunds nothing more. */
  key: string;
}

async function takeDue(ctx: Context): Promise<Refund[]> {
  const now = ctx.clock.now();
  const { rows } = await sql<Refund>`
    with due as materialized (
      select key from refunds where due_at <= ${now} order by due_at limit ${sql.lit(BATCH)} for update skip locked)
    update refunds set due_at = ${after(now, RETRY_AFTER)}
    where key = any(array(select key from due)) returning key, payment_id, amount`.execute(ctx.db);
  return rows;
}

async function send(ctx: Context, { paymentId, amount, key }: Refund) {
  await callGateway(ctx, (gateway) => gateway.refund({ key: paymentId, refundKey: key, amount }));
  await ctx.db
    .updateTable('refunds')
    .set({ dueAt: null, refundedAt: ctx.clock.now() })
    .where('key', '=', key)
    .execute();
}

export const sendRefunds = eagerSweep({
  name: 'send refunds',
  everyMs: 5 * SECOND,
  async run(ctx) {
    for (let due = await takeDue(ctx); due.length > 0; due = await takeDue(ctx)) {
      await Promise.all(
        due.map((refund) =>
          send(ctx, refund).catch((error: unknown) => logGatewayFailure(ctx, error, refund.paymentId)),
        ),
      );
    }
  },
});

/** Makes a refund due, in the caller's transaction. It is sent after the commit, and again until it succeeds. */
export async function refundPayment(ctx: Context, { paymentId, amount, key }: Refund): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db
    .insertInto('refunds')
    .values({ key, paymentId, amount, createdAt: now, dueAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  sendRefunds.kick(ctx);
}
