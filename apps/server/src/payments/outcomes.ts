import type { DeclineReason } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { GatewayPayment } from './gateway.ts';
import { PENDING_STATUSES, type PaymentStatus, type PendingStatus } from './tables.ts';

export type Outcome =
  | { state: 'pending' }
  /** `lapsesAt` is a hold's. */
  | { state: 'approved'; lapsesAt: Date | null }
  | { state: 'declined'; reason: DeclineReason };

export type FinalOutcome = Exclude<Outcome, { state: 'pending' }>;

interface Standing {
  status: PaymentStatus;
  declineReason: DeclineReason | null;
  lapsesAt: Date | null;
}

export const isPending = (status: PaymentStatus): status is PendingStatus =>
  (PENDING_STATUSES as readonly PaymentStatus[]).includes(status);

export const finalOutcomeOf = ({ status, declineReason, lapsesAt }: Standing): FinalOutcome =>
  status === 'charged' || status === 'held'
    ? { state: 'approved', lapsesAt }
    : { state: 'declined', reason: declineReason ?? 'hold_lapsed' };

const outcomeOf = (standing: Standing): Outcome =>
  isPending(standing.status) ? { state: 'pending' } : finalOutcomeOf(standing);

/** What became of each payment. One that stays pending is declined with `no_answer` after three minutes. */
export async function readOutcomes(ctx: Context, paymentIds: string[]): Promise<Map<string, Outcome>> {
  if (paymentIds.length === 0) return new Map();
  const payments = await ctx.db
    .selectFrom('payments')
    .select(['id', 'status', 'declineReason', 'lapsesAt'])
    .where(sql<boolean>`id = any(${paymentIds}::uuid[])`)
    .execute();
  return new Map(payments.map((payment) => [payment.id, outcomeOf(payment)]));
}

/** Where the gateway's word leaves a pending payment, or null if it settles nothing yet. */
export function standingAfter(pending: PendingStatus, answer: GatewayPayment): Standing | null {
  const plain = { declineReason: null, lapsesAt: null };
  switch (answer.state) {
    case 'charged':
      return { ...plain, status: 'charged' };
    case 'held':
      return pending === 'holding' ? { ...plain, status: 'held', lapsesAt: answer.lapsesAt } : null;
    case 'declined':
      // A declined capture leaves its hold on the card.
      return {
        ...plain,
        status: pending === 'capturing' ? 'voiding' : 'declined',
        declineReason: answer.reason,
      };
    case 'voided':
      return { ...plain, status: 'voided', declineReason: 'hold_lapsed' };
    case 'unknown':
      return null;
  }
}

/** The first to settle a payment decides it, and gets a row from this update. */
export function paymentSettlement(
  ctx: Context,
  payment: { id: string; status: PendingStatus },
  standing: Standing,
) {
  const voidDueAt = standing.status === 'voiding' ? ctx.clock.now() : null;
  return sql`
    update payments
    set status = ${standing.status}, decline_reason = ${standing.declineReason}, lapses_at = ${standing.lapsesAt},
      check_at = ${voidDueAt}, giving_back_since = ${voidDueAt}
    where id = ${payment.id} and status = ${payment.status} returning id`;
}
