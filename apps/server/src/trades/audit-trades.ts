import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

const CHECKS = sql<{ problem: string }>`
  with trade as (
    select trades.*, price + buyer_fee + shipping_fee as total,
      payouts.status as payout_status, payouts.amount as payout, payouts.owed_deducted
    from trades left join payouts on payouts.trade_id = trades.id)
  select 'Trade ' || number || ' was not charged its total' as problem
  from trade left join payments on payments.id = payment_id
  where (payments.status, payments.amount, payments.user_id) is distinct from ('charged', total, buyer_id)
  union all
  select 'Trade ' || number || ' is ' || status || ' with a refund of ' || coalesce(refund, 0) || ', and its payment has '
    || coalesce(refunded, 0)
  from trade left join (select payment_id, sum(amount) as refunded from refunds group by 1) back using (payment_id)
  where refund is distinct from refunded or (status in ('failed', 'cancelled')) <> (refund is not null)
    or (refund <> total and cancel_cause is distinct from 'buyer')
  union all
  select 'Trade ' || number || ' is ' || status || ' and its payout is ' || coalesce(payout_status, 'missing') from trade
  where cancel_cause is distinct from 'staff'
    and (status in ('passed', 'shipping_to_buyer', 'delivered')) <> coalesce(payout_status <> 'reversed', false)
  union all
  select 'Trade ' || number || ' has a payout that is not its price less its deductions' from trade
  where payout + owed_deducted <> price - seller_fee - storage_fee
  union all
  select 'Trade ' || number || ' is ' || status || ' and leaves ' || coalesce(held, 0) || ' in escrow'
  from trade left join (select ref_id, -sum(amount) as held from ledger_entries where account = 'escrow' group by 1) escrow
    on ref_id = id
  where coalesce(held, 0) <> case when status in ('awaiting_shipment', 'to_center', 'inspecting') then total else 0 end
  union all
  select 'Trade ' || number || ' is ' || status || ' without the inspection for it' from trade
  left join inspections on inspections.trade_id = trade.id
  where trade.storage_unit_id is null and status in ('passed', 'shipping_to_buyer', 'delivered', 'failed')
    and result is distinct from case status when 'failed' then 'fail' else 'pass' end
  union all
  select 'Trade ' || number || ' has a missing or wrong price tick' from trade
  left join price_ticks tick on tick.trade_id = trade.id
  where (tick.price, tick.voided) is distinct from (trade.price, refund is not null)
  union all
  select 'Payment ' || payment_id || ' pays for several trades' from trades group by payment_id having count(*) > 1
  union all
  select 'Order ' || order_id || ' was traded several times'
  from trades, unnest(array[ask_id, bid_id]) order_id where order_id is not null group by order_id having count(*) > 1
  union all
  select 'The chart of product ' || product_id || ' differs from its sales on ' || day
  from price_days full join (
    select product_id, (traded_at at time zone interval '9 hours')::date as day, size, count(*), sum(price)
    from price_ticks where not voided group by 1, 2, 3) ticks using (product_id, day, size)
  where (coalesce(sales, 0), coalesce(turnover, 0)) <> (coalesce(count, 0), coalesce(sum, 0))`;

export const auditTrades = async (ctx: Context): Promise<string[]> =>
  (await CHECKS.execute(ctx.db)).rows.map(({ problem }) => problem);
