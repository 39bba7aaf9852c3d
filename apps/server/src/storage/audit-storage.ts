import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

/** A unit is in exactly one place: listed by one ask, sold by one trade, or neither. */
export async function auditStorage(ctx: Context): Promise<string[]> {
  const { rows } = await sql<{ id: string; status: string; asks: number; sales: number }>`
    select id, status, coalesce(asks, 0) as asks, coalesce(sales, 0) as sales
    from storage_units
    left join (select storage_unit_id as id, count(*) as asks from asks where status = 'active' group by 1) listed using (id)
    left join (
      select storage_unit_id as id, count(*) as sales from trades
      where status <> 'cancelled' or outbound_tracking is not null group by 1
    ) sold using (id)
    where coalesce(asks, 0) <> (status = 'listed')::int or coalesce(sales, 0) > (status = 'sold')::int
      or (status = 'sold' and not exists (select from trades where storage_unit_id = storage_units.id))`.execute(
    ctx.db,
  );
  return rows.map(
    ({ id, status, asks, sales }) => `Unit ${id} is ${status}, with ${asks} active asks and ${sales} sales`,
  );
}
