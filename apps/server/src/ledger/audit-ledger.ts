import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

/** A charge reaches the ledger when its owner settles it, a moment after the gateway answered. */
const SETTLED_CHARGES = sql`
  select id, amount from payments where status = 'charged'
    and id not in (select payment_id from checkouts)
    and id not in (select payment_id from debt_payments)
    and id not in (select payment_id from pending_returns)`;

const CHECKS = sql<{ problem: string }>`
  select 'Posting ' || key || ' is off by ' || sum(amount) as problem from ledger_entries group by key having sum(amount) <> 0
  union all
  select 'The ledger has ' || coalesce(balance, 0) || ' in ' || account || ' where the records give ' || coalesce(expected, 0)
  from (values
    ('gateway', (
      select sum(amount - coalesce((select sum(amount) from refunds where payment_id = charge.id), 0))
      from (${SETTLED_CHARGES}) charge)),
    ('bank', (select -sum(amount) from transfers where status = 'paid')),
    ('payouts_due', (select -sum(amount) from payouts where status in ('due', 'sent', 'failed'))),
    ('seller_debt', (select sum(owed) from seller_balances))
  ) as records(account, expected)
  left join (select account, sum(amount) as balance from ledger_entries group by 1) balances using (account)
  where coalesce(balance, 0) <> coalesce(expected, 0)`;

export const auditLedger = async (ctx: Context): Promise<string[]> =>
  (await CHECKS.execute(ctx.db)).rows.map(({ problem }) => problem);
