import { buyerTotal } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { trueQuotes } from './books.ts';
import { TRUE_SALES } from './last-sales.ts';
import { sellerIsBanned } from './open-orders.ts';

/** Each check is one statement, so it holds on a running server too. */
function checks(now: Date) {
  const inForce = sql`status = 'active' and expires_at > ${now}`;
  return [
    sql`
      select 'Book ' || book_id || ' is crossed' from orders where ${inForce} group by book_id
      having max(price) filter (where side = 'bid') >= min(price) filter (where side = 'ask')`,
    sql`
      select 'Book ' || books.id || ' shows quotes that its orders do not give'
      from books, lateral (${trueQuotes(now)}) truth
      where (books.lowest_ask, books.fast_ask, books.highest_bid)
          is distinct from (truth.lowest_ask, truth.fast_ask, truth.highest_bid)
        and (books.quotes_expire_at <= ${now}) is not true
        and not exists (select from orders where book_id = books.id and status = 'active' and ${sellerIsBanned(now)})`,
    sql`
      select 'Book ' || books.id || ' shows a last sale that its sales do not give'
      from books, lateral (${TRUE_SALES}) truth
      where (books.last_sale, books.previous_sale) is distinct from (truth.last_sale, truth.previous_sale)
        and (product_id, size) not in (select product_id, size from unquoted_sales)`,
    sql`
      select 'Order ' || id || ' is claimed by no checkout' from orders
      where claimed and not exists (
        select from checkouts where order_id = orders.id or intent ->> 'askId' = orders.id::text)`,
    sql`
      select 'Order ' || id || ' is ' || status || ', which its trade does not bear out' from orders
      where (status = 'matched') <> exists (select from trades where id = trade_id and orders.id in (ask_id, bid_id))`,
    sql`
      select 'Bid ' || orders.id || ' has no hold that covers it' from orders join payments on payments.id = payment_id
      where orders.status = 'active' and not claimed and decline_reason is distinct from 'no_answer'
        and (payments.status <> 'held' or amount < price + ${buyerTotal(0)})`,
    sql`
      select 'Hold ' || id || ' belongs to no bid' from payments
      where status = 'held' and not exists (select from orders where payment_id = payments.id and status = 'active')
        and not exists (select from checkouts where payment_id = payments.id)`,
    sql`
      select 'Charge ' || id || ' paid for no trade' from payments
      where status = 'charged' and purpose in ('purchase', 'bid')
        and not exists (select from trades where payment_id = payments.id)
        and not exists (select from checkouts where payment_id = payments.id)`,
    sql`
      select 'Unit ' || unit.id || ' is ' || unit.status || ', which its asks do not bear out'
      from storage_units unit left join orders on storage_unit_id = unit.id and orders.status = 'active'
      where (unit.status = 'listed') <> (orders.id is not null)`,
  ];
}

export async function auditMarket(ctx: Context): Promise<string[]> {
  const problems: string[] = [];
  for (const check of checks(ctx.clock.now())) {
    const { rows } = await sql<{ problem: string }>`select * from (${check}) as found(problem)`.execute(
      ctx.db,
    );
    problems.push(...rows.map(({ problem }) => problem));
  }
  return problems;
}
