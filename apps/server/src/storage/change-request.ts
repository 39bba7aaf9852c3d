import type { TrackingInput } from '@hanjeong/contract';
import { after, REQUEST_LAPSES_AFTER, type StorageRequestStatus } from '@hanjeong/rules';
import { sql } from 'kysely';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { moveUnits } from './move-units.ts';
import { requestLapsed } from './notices.ts';
import { readOwnRequest } from './read-requests.ts';

export const lockRequest = (ctx: Context, id: string) =>
  ctx.db.selectFrom('storageRequests').selectAll().where('id', '=', id).forNoKeyUpdate();

async function lockOwnRequest(ctx: Context, sellerId: string, id: string, allowed: StorageRequestStatus[]) {
  const { status } = found(await lockRequest(ctx, id).where('sellerId', '=', sellerId).executeTakeFirst());
  if (!allowed.includes(status)) throw new Refusal('wrong_state', { status });
}

export function enterRequestTracking(
  ctx: Context,
  sellerId: string,
  id: string,
  { carrier, number }: TrackingInput,
) {
  return inTransaction(ctx, async (ctx) => {
    await lockOwnRequest(ctx, sellerId, id, ['requested', 'in_transit']);
    await ctx.db
      .updateTable('storageRequests')
      .set({ status: 'in_transit', carrier, trackingNumber: number })
      .where('id', '=', id)
      .execute();
    await moveUnits(ctx, 'ship').where('requestId', '=', id).execute();
    return readOwnRequest(ctx, sellerId, id);
  });
}

export function cancelRequest(ctx: Context, sellerId: string, id: string) {
  return inTransaction(ctx, async (ctx) => {
    await lockOwnRequest(ctx, sellerId, id, ['requested', 'cancelled']);
    await ctx.db.updateTable('storageRequests').set({ status: 'cancelled' }).where('id', '=', id).execute();
    await moveUnits(ctx, 'cancel').where('requestId', '=', id).execute();
    return readOwnRequest(ctx, sellerId, id);
  });
}

export function lapseRequests(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const due = ctx.db
      .selectFrom('storageRequests')
      .select('id')
      .where('status', '=', sql.lit('requested'))
      .where('createdAt', '<=', after(ctx.clock.now(), -REQUEST_LAPSES_AFTER))
      .limit(100)
      .forNoKeyUpdate()
      .skipLocked();
    const lapsed = await ctx.db
      .updateTable('storageRequests')
      .set({ status: 'lapsed' })
      .where('id', 'in', due)
      .returningAll()
      .execute();
    if (lapsed.length === 0) return;
    await moveUnits(ctx, 'cancel')
      .where(
        'requestId',
        'in',
        lapsed.map(({ id }) => id),
      )
      .execute();
    await notify(
      ctx,
      lapsed.map(({ id, sellerId, label }) =>
        notice(requestLapsed, { userId: sellerId, refId: id, data: { label } }),
      ),
    );
  });
}
