import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  after,
  cardHasExpired,
  DAY,
  MINUTE,
  SECOND,
  TEST_CARDS,
  type DeclineReason,
  type TestCard,
} from '@hanjeong/rules';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import type { CardDetails, CardGateway, GatewayPayment } from './gateway.ts';

const HOLD_LASTS = 7 * DAY;
const STALL = 12 * SECOND;
const LATE_LANDING = 5 * MINUTE;

const DECLINES: Partial<Record<TestCard, DeclineReason>> = {
  declines: 'card_declined',
  lacksFunds: 'insufficient_funds',
};

const BRANDS: [RegExp, string][] = [
  [/^4/, 'Visa'],
  [/^(5[1-5]|2[2-7])/, 'Mastercard'],
  [/^3[47]/, 'Amex'],
  [/^35/, 'JCB'],
  [/^62/, 'UnionPay'],
];

const timeout = () => new Error('The sandbox card did not answer');

/** An acquirer that moves no money. A token names its test card, so no card is stored. */
export class SandboxGateway implements CardGateway {
  constructor(private readonly ctx: Pick<Context, 'db' | 'clock'>) {}

  async saveCard({ number, expiry }: CardDetails): ReturnType<CardGateway['saveCard']> {
    if (cardHasExpired(expiry, this.ctx.clock.now())) return { state: 'declined', reason: 'card_expired' };
    const behaviour = Object.entries(TEST_CARDS).find(([, card]) => card.number === number)?.[0];
    return {
      state: 'saved',
      token: `sandbox:${behaviour ?? 'approves'}:${randomUUID()}`,
      brand: BRANDS.find(([prefix]) => prefix.test(number))?.[1] ?? 'Card',
    };
  }

  async authorize({ key, token, amount, capture }: Parameters<CardGateway['authorize']>[0]) {
    const behaviour = token.split(':')[1] as TestCard;
    if (behaviour === 'timesOutBefore') throw timeout();
    if (behaviour === 'stalls') await sleep(STALL);
    const declines = DECLINES[behaviour] ?? (behaviour === 'failsCapture' && capture);
    const state = declines ? 'declined' : capture ? 'charged' : 'held';
    const landsAt = after(this.ctx.clock.now(), behaviour === 'landsLate' ? LATE_LANDING : 0);
    const { rows } = await sql<Selectable<Tables['sandboxPayments']>>`
      insert into sandbox_payments (key, behaviour, state, amount, lands_at)
      values (${key}, ${behaviour}, ${state}, ${amount}, ${landsAt})
      on conflict do nothing returning *`.execute(this.ctx.db);
    if (behaviour === 'timesOutAfter' || behaviour === 'landsLate') throw timeout();
    return rows[0] ? this.describe(rows[0]) : this.lookUp(key);
  }

  async capture({ key, amount }: Parameters<CardGateway['capture']>[0]): Promise<GatewayPayment> {
    const captured = await this.ctx.db
      .updateTable('sandboxPayments')
      .set({ state: 'charged', amount })
      .where('key', '=', key)
      .where('state', '=', 'held')
      .where('amount', '>=', amount)
      .where('landsAt', '>', after(this.ctx.clock.now(), -HOLD_LASTS))
      .where('behaviour', '<>', 'failsCapture')
      .returningAll()
      .executeTakeFirst();
    if (captured?.behaviour === 'timesOutAfter') throw timeout();
    const payment = captured ? this.describe(captured) : await this.lookUp(key);
    if (payment.state === 'charged') return payment;
    return { state: 'declined', reason: payment.state === 'voided' ? 'hold_lapsed' : 'card_declined' };
  }

  async void(key: string): Promise<void> {
    await this.ctx.db
      .updateTable('sandboxPayments')
      .set({ state: 'voided' })
      .where('key', '=', key)
      .where('state', '=', 'held')
      .execute();
  }

  async refund({ key, refundKey, amount }: Parameters<CardGateway['refund']>[0]): Promise<void> {
    const { numAffectedRows } = await sql`
      update sandbox_payments set refunds = jsonb_build_object(${refundKey}::text, ${amount}::int) || refunds
      where key = ${key} and state = 'charged' and (
        refunds ? ${refundKey}
        or ${amount} + (select coalesce(sum(value::int), 0) from jsonb_each_text(refunds)) <= amount
      )`.execute(this.ctx.db);
    if (!numAffectedRows) throw new Error(`Sandbox payment ${key} has less than ${amount} left to refund`);
  }

  async lookUp(key: string): Promise<GatewayPayment> {
    const record = await this.ctx.db
      .selectFrom('sandboxPayments')
      .selectAll()
      .where('key', '=', key)
      .where('landsAt', '<=', this.ctx.clock.now())
      .executeTakeFirst();
    return record ? this.describe(record) : { state: 'unknown' };
  }

  private describe(record: Selectable<Tables['sandboxPayments']>): GatewayPayment {
    const { state, amount, behaviour, refunds } = record;
    if (state === 'declined') return { state, reason: DECLINES[behaviour] ?? 'card_declined' };
    if (state === 'charged')
      return { state, amount, refunded: Object.values(refunds).reduce((sum, part) => sum + part, 0) };
    const lapsesAt = after(record.landsAt, HOLD_LASTS);
    return state === 'held' && lapsesAt > this.ctx.clock.now() ? { state, lapsesAt } : { state: 'voided' };
  }
}
