import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

const CHECKS = sql<{ problem: string }>`
  select 'Seller ' || seller_id || ' owes ' || coalesce(owed, 0) || ' but their debts add up to ' || coalesce(sum, 0) as problem
  from seller_balances full join (select seller_id, sum(amount) from debts group by 1) history using (seller_id)
  where coalesce(owed, 0) <> coalesce(sum, 0)
  union all
  select 'Payout ' || payouts.id || ' is ' || payouts.status || ' but its transfer is ' || coalesce(transfers.status, 'missing')
  from payouts left join transfers on payout_id = payouts.id and transfers.status <> 'failed'
  where case when payouts.status in ('sent', 'paid') and payouts.amount > 0
    then (transfers.status, transfers.amount) is distinct from (payouts.status, payouts.amount)
    else transfers.id is not null end
  union all
  select 'Batch ' || number || ' states a count or total that its transfers do not add up to'
  from payout_batches batch, lateral (select count(*), sum(amount) from transfers where batch_id = batch.id) summed
  where (batch.count, batch.total) is distinct from (summed.count, summed.sum)`;

export const auditPayouts = async (ctx: Context): Promise<string[]> =>
  (await CHECKS.execute(ctx.db)).rows.map(({ problem }) => problem);
