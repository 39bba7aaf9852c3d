// The auditor imports nothing from the server or the rules. It restates the published terms in SQL.
import type pg from 'pg';

const REFUNDED = `(select coalesce(sum(value::int), 0) from jsonb_each_text(gateway.refunds))`;
const LIVE_HOLD = `gateway.state = 'held' and gateway.lands_at > $1::timestamptz - interval '168 hours'`;
const balanceOf = (account: string) =>
  `(select coalesce(sum(amount), 0) from ledger_entries where account = '${account}')`;
const bookedFor = (account: string) =>
  `left join (select ref_id as id, sum(amount) as ${account} from ledger_entries where account = '${account}' group by 1) booked_${account} using (id)`;

/** Each query returns the rows that break its promise. They hold once all card calls have been followed up. */
const PROMISES = {
  'entries sum to zero': `select key from ledger_entries group by key having sum(amount) <> 0`,
  'the ledger agrees with the gateway': `
    select booked, taken from ${balanceOf('gateway')} ledger (booked),
      (select coalesce(sum(amount - ${REFUNDED}), 0) from sandbox_payments gateway where state = 'charged') acquirer (taken)
    where booked <> taken`,
  'the ledger agrees with the bank transfers': `
    select booked, paid from ${balanceOf('bank')} ledger (booked),
      (select coalesce(sum(amount), 0) from transfers where status = 'paid') bank (paid)
    where booked <> -paid`,
  'the ledger agrees with what sellers are owed and owe': `
    select where ${balanceOf('payouts_due')} <> -(select coalesce(sum(amount), 0) from payouts where status in ('due', 'sent', 'failed'))
      or ${balanceOf('seller_debt')} <> (select coalesce(sum(owed), 0) from seller_balances)
      or ${balanceOf('refunds_due')} <> 0`,
  'every charge has a trade or a refund': `
    select gateway.key from sandbox_payments gateway
    left join payments on payments.id::text = gateway.key
    left join trades on trades.payment_id = payments.id
    where gateway.state = 'charged' and trades.id is null and ${REFUNDED} <> gateway.amount
      and (payments.purpose in ('debt', 'storage_return') and payments.status = 'charged') is not true`,
  'an order sells at most once': `
    select orders.id from orders
    left join (select unnest(array[ask_id, bid_id]) as id, count(*) as sales from trades group by 1) sold using (id)
    where coalesce(sales, 0) <> (status = 'matched')::int`,
  'a unit sells at most once': `
    select storage_unit_id from trades where storage_unit_id is not null and (status <> 'cancelled' or shipped_at is not null)
    group by 1 having count(*) > 1
    union all
    select unit.id from storage_units unit
    left join (select storage_unit_id as id, count(*) as asks from orders where status = 'active' group by 1) listed using (id)
    where coalesce(asks, 0) <> (unit.status = 'listed')::int or unit.claimed`,
  'no book is crossed': `
    select product_id, size from orders where status = 'active' and expires_at > $1 group by 1, 2
    having max(price) filter (where side = 'bid') >= min(price) filter (where side = 'ask')`,
  'quotes equal the book': `
    select books.id from books
    left join (
      select book_id as id, min(price) filter (where side = 'ask') as ask, max(price) filter (where side = 'bid') as bid,
        min(price) filter (where storage_unit_id is not null) as fast
      from orders where status = 'active' and expires_at > $1 group by 1) open using (id)
    left join (
      select distinct on (product_id, size) product_id, size, trades.price from trades
      join (select trade_id, id as turn from price_ticks) tick on trade_id = trades.id
      where status not in ('cancelled', 'failed') order by product_id, size, turn desc) latest using (product_id, size)
    where (lowest_ask, highest_bid, fast_ask, last_sale) is distinct from (ask, bid, fast, latest.price)`,
  'a trade is charged its price and shipping, and refunded as the terms say': `
    select trades.id from trades left join sandbox_payments gateway on gateway.key = trades.payment_id::text
    where (gateway.state, gateway.amount) is distinct from ('charged', price + 3000)
      or ${REFUNDED} <> case
        when cancel_cause = 'buyer' then price + 3000 - price / 2000 * 100
        when status in ('cancelled', 'failed') then price + 3000 else 0 end`,
  'a trade’s fees follow the terms': `
    with cancelled_fees as materialized (
      select trades.id, storage_unit_id, sum(amount) as amount from trades join ledger_entries on ref_id = trades.id
      where account = 'fees' and status = 'cancelled' and storage_unit_id is not null group by 1 having sum(amount) <> 0)
    select trades.id from trades
    left join (select seller_id, min(stored_at) as storing_since from storage_units group by 1) storing using (seller_id)
    left join storage_units unit on unit.id = trades.storage_unit_id
    where seller_fee <> greatest(5000, price::bigint * case when storing_since <= created_at then 35 else 50 end / 100000 * 100)
      or storage_fee <> coalesce(100 * greatest(0, floor(extract(epoch from created_at - unit.stored_at) / 86400) - 30), 0)
        -- Days that were paid for in a sale that staff then cancelled are not charged again.
        + (select coalesce(sum(amount), 0) from cancelled_fees earlier
          where earlier.storage_unit_id = trades.storage_unit_id and earlier.id < trades.id)`,
  'a trade’s payout, escrow and loss add up': `
    select id from (select *, coalesce(cancel_reason = 'lost by us', false) as lost from trades) trades
    left join (select trade_id as id, amount + owed_deducted as earned, status as payout from payouts) earnings using (id)
    ${bookedFor('escrow')} ${bookedFor('losses')}
    where earned <> price - seller_fee - storage_fee
      or ((status in ('passed', 'shipping_to_buyer', 'delivered') or lost) and coalesce(payout, 'reversed') = 'reversed')
      or (status in ('awaiting_shipment', 'to_center', 'inspecting', 'failed') and payout is not null)
      or (status = 'cancelled' and not lost and payout in ('due', 'failed')
        and not exists (select from debts where ref_id = trades.id and reason = 'reversed_payout'))
      or coalesce(escrow, 0) <> case when status in ('awaiting_shipment', 'to_center', 'inspecting') then -(price + 3000) else 0 end
      or coalesce(losses, 0) <> case when lost then price + 3000 else 0 end`,
  'no hold outlives its bid': `
    select gateway.key from sandbox_payments gateway
    left join (select payment_id::text as key, price from orders where status = 'active' and side = 'bid') bid using (key)
    where ${LIVE_HOLD} and coalesce(gateway.amount < bid.price + 3000, true)`,
  'a deleted member has nothing open': `
    select id from users where deleted_at is not null and (
      id in (select user_id from orders where status = 'active')
      or id in (select unnest(array[buyer_id, seller_id]) from trades where ended_at is null))`,
  'an archived product has no open order': `
    select orders.id from orders join products on products.id = product_id where status = 'active' and archived_at is not null`,
  'a post counts its likes and visible comments': `
    select id from posts
    left join (select post_seq as seq, count(*) as likes from post_likes group by 1) liked using (seq)
    left join (
      select post_seq as seq, count(*) as shown from comments
      where not hidden and (parent_id is null or parent_id in (select id from comments where not hidden)) group by 1) commented using (seq)
    where (like_count, comment_count) <> (coalesce(likes, 0), coalesce(shown, 0))`,
  'nobody follows across a block': `
    select follower_id from follows join blocks
      on (least(follower_id, followee_id), greatest(follower_id, followee_id)) = (least(blocker_id, blocked_id), greatest(blocker_id, blocked_id))`,
  'a release counts its alerts': `
    select id from release_events
    left join (select release_event_id as id, count(*) as alerts from release_alerts group by 1) watched using (id)
    where alert_count <> coalesce(alerts, 0)`,
};

export type Promised = keyof typeof PROMISES;

/** The promises that do not hold, each with its first offending row. */
export async function audit(database: pg.ClientBase, now: Date): Promise<Partial<Record<Promised, unknown>>> {
  const broken: Partial<Record<Promised, unknown>> = {};
  for (const [promise, query] of Object.entries(PROMISES)) {
    const { rows } = await database.query(
      // Under a plain limit the planner expects an early hit, and picks a plan that is quadratic when there is none.
      `with offending as materialized (${query}) select * from offending limit 1`,
      query.includes('$1') ? [now] : [],
    );
    if (rows.length > 0) broken[promise as Promised] = rows[0];
  }
  return broken;
}

export interface Wanted {
  side: 'ask' | 'bid';
  productId: string;
  size: string;
  takerId: string;
  fastOnly: boolean;
}

/** The orders that someone may take right now, best first. */
export async function eligibleOrders(
  database: pg.ClientBase,
  { side, productId, size, takerId, fastOnly }: Wanted,
  now: Date,
) {
  const { rows } = await database.query<{ id: string; price: number }>({
    name: 'eligible',
    text: `
      select orders.id, price from books join orders on book_id = books.id left join sellers using (user_id)
      where (books.product_id, books.size) = ($1, $2) and side = $3 and status = 'active' and not claimed and expires_at > $4
        and user_id <> $5 and (not $6 or storage_unit_id is not null) and (side = 'bid' or (banned_until > $4) is not true)
      order by case side when 'ask' then price else -price end, turn limit 10`,
    values: [productId, size, side, now, takerId, fastOnly],
  });
  return rows;
}

interface BestPrices {
  size: string;
  /** More than one only while a ban has committed and the sweep that ends that seller's asks is still due. */
  lowestAsks: (number | null)[];
  highestBid: number | null;
}

/** The best prices that a product's page may show right now, by size. */
export async function bestPrices(database: pg.ClientBase, productId: string, now: Date) {
  const inForce = `book_id = books.id and status = 'active' and not claimed and expires_at > $2`;
  const { rows } = await database.query<BestPrices>({
    name: 'best prices',
    text: `
      select size, "highestBid", allowed || array(
          select price from orders where ${inForce} and side = 'ask' and price < coalesce(allowed, 1000000000)) as "lowestAsks"
      from books,
        lateral (select max(price) as "highestBid" from orders where ${inForce} and side = 'bid') bids,
        lateral (select min(price) as allowed from orders where ${inForce} and side = 'ask'
          and user_id <> all(array(select user_id from sellers where banned_until > $2))) asks
      where product_id = $1`,
    values: [productId, now],
  });
  return rows;
}
