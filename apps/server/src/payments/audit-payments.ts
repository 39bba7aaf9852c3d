import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

const OWN_RECORDS = sql<{ problem: string }>`
  select 'Payment ' || id || ' has refunds of ' || sum(refunds.amount) || ' but is ' || status || ' for ' || payments.amount as problem
  from payments join refunds on refunds.payment_id = payments.id
  group by payments.id having status <> 'charged' or sum(refunds.amount) > payments.amount
  union all
  select 'Payment ' || id || ' is ' || status || ' and nothing will follow it up' from payments
  where status in ('charging', 'holding', 'capturing', 'voiding') and check_at is null`;

/** A refund that is due may or may not have reached the gateway yet. */
const AGAINST_SANDBOX = sql<{ problem: string }>`
  select 'Payment ' || coalesce(ours.id::text, theirs.key) || ' is ' || coalesce(ours.status, 'missing')
    || ' here but ' || coalesce(theirs.state || ' for ' || theirs.amount || ', ' || back.amount || ' refunded,', 'missing')
    || ' at the gateway' as problem
  from payments ours
  full join sandbox_payments theirs on theirs.key = ours.id::text
  cross join lateral (select coalesce(sum(value::int), 0) as amount from jsonb_each_text(theirs.refunds)) back
  cross join lateral (
    select coalesce(sum(amount) filter (where refunded_at is not null), 0) as sent, coalesce(sum(amount), 0) as due
    from refunds where payment_id = ours.id) owed
  where case coalesce(ours.status, 'missing')
    when 'missing' then true
    when 'charged' then (theirs.state, theirs.amount) is distinct from ('charged', ours.amount)
      or back.amount not between owed.sent and owed.due
    when 'held' then theirs.state is distinct from 'held'
    when 'reversed' then back.amount is distinct from theirs.amount
    when 'declined' then theirs.state <> 'declined'
    when 'voided' then theirs.state = 'charged'
    else false end`;

export async function auditPayments(ctx: Context): Promise<string[]> {
  const usesSandbox = ctx.mode !== 'live' && !ctx.settings.CARD_ADAPTER;
  const problems: string[] = [];
  for (const check of usesSandbox ? [OWN_RECORDS, AGAINST_SANDBOX] : [OWN_RECORDS])
    problems.push(...(await check.execute(ctx.db)).rows.map(({ problem }) => problem));
  return problems;
}
