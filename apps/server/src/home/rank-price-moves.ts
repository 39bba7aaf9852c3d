import { addDays, kstDay } from '@hanjeong/rules';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';

const WEEK_DAYS = 7;
const BASELINE_DAYS = 28;
/** One or two odd sales are not a move. */
const MIN_SALES = 3;
/** More than Home shows, since some may be archived before the next run. */
const KEPT_EACH_WAY = 20;

/** Compares size with size, so that a week of dearer sizes is not taken for a rise. */
export function rankPriceMoves(ctx: Context): Promise<void> {
  const weekStart = addDays(kstDay(ctx.clock.now()), 1 - WEEK_DAYS);
  return inTransaction(ctx, async ({ db }) => {
    await sql`select pg_advisory_xact_lock(hashtext('rank price moves'))`.execute(db);
    await db.deleteFrom('priceMoves').execute();
    await sql`
      with sized as (
        select product_id,
          sum(sales) filter (where day >= ${weekStart}) sales,
          sum(turnover) filter (where day >= ${weekStart}) turnover,
          sum(turnover) filter (where day < ${weekStart}) / sum(sales) filter (where day < ${weekStart}) earlier_price
        from price_days join product_listings using (product_id)
        where day >= ${addDays(weekStart, -BASELINE_DAYS)} and sales > 0
        group by product_id, size),
      moves as (
        select product_id, round(100 * (sum(turnover) / sum(sales * earlier_price) - 1), 1) change, sum(sales) sales
        from sized where earlier_price is not null
        group by product_id having sum(sales) >= ${MIN_SALES})
      insert into price_moves (product_id, change_percent, sales)
        (select * from moves where change > 0 order by change desc limit ${KEPT_EACH_WAY})
        union all
        (select * from moves where change < 0 order by change limit ${KEPT_EACH_WAY})`.execute(db);
  });
}
