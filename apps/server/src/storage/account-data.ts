import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { isGoingBack } from './send-unit-back.ts';

export async function storageDeletionBlockers(ctx: Context, userId: string) {
  const { rows } = await sql<{ code: 'stored_units' | 'units_in_transit'; count: number }>`
    select case when status in ('stored', 'listed') then 'stored_units' else 'units_in_transit' end as code, count(*)
    from storage_units
    where seller_id = ${userId} and (status in ('requested', 'in_transit', 'inspecting', 'stored', 'listed') or ${isGoingBack})
    group by 1`.execute(ctx.db);
  return rows;
}

export async function eraseStorageData({ db }: Context, userId: string): Promise<void> {
  await db
    .updateTable('storageRequests')
    .set({ returnAddress: asJson(null), trackingNumber: null })
    .where('sellerId', '=', userId)
    .execute();
  await db.updateTable('storageUnits').set({ returnAddress: null }).where('sellerId', '=', userId).execute();
}
