import type { DayOfMoney } from '@hanjeong/contract';
import { addDays, after, DAY, kstDay, MINUTE, startOfKstDay, type KstDay } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { IS_PAYABLE } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';

const GATEWAY_PATIENCE = 10 * MINUTE;
const BANK_PATIENCE = 3 * DAY;

const oneRow = async <Row>(ctx: Context, query: RawBuilder<Row>) =>
  (await query.execute(ctx.db)).rows[0] as Row;

const movedOn = (day: KstDay) => sql<DayOfMoney['moved']>`
  select
    coalesce(sum(amount) filter (where account = 'gateway' and amount > 0), 0) as charged,
    coalesce(-sum(amount) filter (where account = 'gateway' and amount < 0), 0) as refunded,
    coalesce(-sum(amount) filter (where account = 'fees'), 0) as fees,
    coalesce(-sum(amount) filter (where account = 'shipping'), 0) as shipping,
    coalesce(-sum(amount) filter (where account = 'bank'), 0) as paid_out,
    coalesce(sum(amount) filter (where account = 'losses'), 0) as losses
  from ledger_entries where posted_at >= ${startOfKstDay(day)} and posted_at < ${startOfKstDay(addDays(day, 1))}`;

/** From the open records rather than the whole ledger. The audit checks that the two agree. */
const STANDING = sql<DayOfMoney['standing']>`
  select
    (select coalesce(sum(price + buyer_fee + shipping_fee), 0) from trades
      where ended_at is null and status in ('awaiting_shipment', 'to_center', 'inspecting')) as held,
    (select coalesce(sum(amount), 0) from payments where status = 'held') as card_holds,
    (select coalesce(sum(amount), 0) from refunds where due_at is not null) as refunds_due,
    (select coalesce(sum(amount), 0) from payouts where status in ('due', 'sent', 'failed')) as payouts_due,
    (select coalesce(sum(owed), 0) from seller_balances where owed > 0) as owed_by_sellers`;

function stuckAt(now: Date) {
  const late = after(now, -GATEWAY_PATIENCE);
  return sql<DayOfMoney['stuck'][number]>`
    select kind, count(*), sum(amount) as amount from (
      select case status when 'voiding' then 'late_voids' else 'unsettled_charges' end as kind, amount
        from payments where check_at is not null
          and case status when 'voiding' then giving_back_since else attempted_at end < ${late}
      union all select 'late_refunds', amount from refunds where due_at is not null and created_at < ${late}
      union all select 'failed_payouts', amount from payouts where status = 'failed'
      union all select 'unverified_payouts', amount from payouts
        where status = 'due' and not ${IS_PAYABLE}
      union all select 'unsettled_transfers', amount from transfers join payout_batches batch on batch.id = batch_id
        where status = 'sent' and batch.created_at < ${after(now, -BANK_PATIENCE)}
    ) stuck group by kind order by kind`;
}

export async function readDayOfMoney(ctx: Context, day = kstDay(ctx.clock.now())): Promise<DayOfMoney> {
  return {
    day,
    moved: await oneRow(ctx, movedOn(day)),
    standing: await oneRow(ctx, STANDING),
    stuck: (await stuckAt(ctx.clock.now()).execute(ctx.db)).rows,
  };
}
