import { after, DAY, MINUTE, SECOND } from '@hanjeong/rules';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import { callGateway, logGatewayFailure } from './choose-gateway.ts';
import { eagerSweep } from './eager-sweep.ts';
import { isPending, paymentSettlement, standingAfter } from './outcomes.ts';
import type { PendingStatus } from './tables.ts';

const ABANDON_AFTER = 3 * MINUTE;
const WATCH_ABANDONED_FOR = 7 * DAY;
const BATCH = 20;
const ABANDONED = { status: 'voiding', declineReason: 'no_answer', lapsesAt: null } as const;

type Payment = Selectable<Tables['payments']>;

async function resolvePending(ctx: Context, { id, attemptedAt }: Payment, status: PendingStatus) {
  const answer = await callGateway(ctx, (gateway) => gateway.lookUp(id)).catch((error: unknown) =>
    logGatewayFailure(ctx, error, id),
  );
  const isAbandoned = ctx.clock.now() >= after(attemptedAt, ABANDON_AFTER);
  const standing = (answer && standingAfter(status, answer)) ?? (isAbandoned ? ABANDONED : null);
  if (standing) await paymentSettlement(ctx, { id, status }, standing).execute(ctx.db);
}

async function giveBack(ctx: Context, { id: key, attemptedAt, givingBackSince }: Payment) {
  const lookUp = () => callGateway(ctx, (gateway) => gateway.lookUp(key));
  const update = (changes: Updateable<Tables['payments']>) =>
    ctx.db.updateTable('payments').set(changes).where('id', '=', key).execute();
  let answer = await lookUp();
  const isKnown = answer.state !== 'unknown';
  if (isKnown !== (givingBackSince !== null))
    await update({ givingBackSince: isKnown ? ctx.clock.now() : null });
  if (answer.state === 'held') {
    await callGateway(ctx, (gateway) => gateway.void(key));
    // A capture that was given up may have got there first.
    answer = await lookUp();
  }
  if (answer.state === 'held') return;
  if (answer.state === 'unknown' && ctx.clock.now() < after(attemptedAt, WATCH_ABANDONED_FOR)) return;
  if (answer.state === 'charged') {
    const { amount } = answer;
    await callGateway(ctx, (gateway) => gateway.refund({ key, refundKey: `reversal:${key}`, amount }));
  }
  await update({ status: answer.state === 'charged' ? 'reversed' : 'voided', checkAt: null });
}

/** Takes due payments by moving their next check on: by a tenth of their age, from two seconds to ten minutes. */
async function takeDue(ctx: Context): Promise<Payment[]> {
  const now = ctx.clock.now();
  const { rows } = await sql<Payment>`
    with due as materialized (
      select id from payments where check_at <= ${now} order by check_at limit ${sql.lit(BATCH)} for update skip locked)
    update payments set check_at = ${now}::timestamptz
      + least(greatest((${now} - attempted_at) / 10, interval '2 seconds'), interval '10 minutes')
    where id = any(array(select id from due)) returning *`.execute(ctx.db);
  return rows;
}

/** Asks the gateway about calls that got no answer, and gives back holds and late charges. */
export const followUpPayments = eagerSweep({
  name: 'follow up payments',
  everyMs: SECOND,
  async run(ctx) {
    for (let due = await takeDue(ctx); due.length > 0; due = await takeDue(ctx)) {
      await Promise.all(
        due.map((payment) =>
          isPending(payment.status)
            ? resolvePending(ctx, payment, payment.status)
            : giveBack(ctx, payment).catch((error: unknown) => logGatewayFailure(ctx, error, payment.id)),
        ),
      );
    }
  },
});

/** Makes the voiding of holds due, in the caller's transaction. */
export async function voidHolds(ctx: Context, holdIds: string[]): Promise<void> {
  if (holdIds.length === 0) return;
  await ctx.db
    .updateTable('payments')
    .set({ status: 'voiding', checkAt: ctx.clock.now(), givingBackSince: ctx.clock.now() })
    .where(sql<boolean>`id = any(${holdIds}::uuid[])`)
    .where('status', '=', 'held')
    .execute();
  followUpPayments.kick(ctx);
}
