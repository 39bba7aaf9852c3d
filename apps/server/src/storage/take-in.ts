import type { Verdict } from '@hanjeong/contract';
import {
  after,
  FREE_STORAGE_NOTICE,
  freeUntil,
  RETURN_SHIPPING_FEE,
  unitAllows,
  type UnitMove,
} from '@hanjeong/rules';
import { holdAccount } from '../accounts/index.ts';
import { recordVerdict } from '../inspection/index.ts';
import { notice, notify } from '../notifications/index.ts';
import { addDebt } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { markStorageSeller } from '../sellers/index.ts';
import { lockRequest } from './change-request.ts';
import { moveUnits } from './move-units.ts';
import { unitMissing, unitRejected, unitStored } from './notices.ts';

/** Every intake step locks the request, so that its last unit closes it. */
async function lockForStaff(ctx: Context, staffId: string, requestId: string) {
  const { sellerId } = found(
    await ctx.db
      .selectFrom('storageRequests')
      .select('sellerId')
      .where('id', '=', requestId)
      .executeTakeFirst(),
  );
  if (sellerId === staffId) throw new Refusal('own_case');
  await holdAccount(ctx, sellerId);
  return lockRequest(ctx, requestId).executeTakeFirstOrThrow();
}

async function lockUnit(ctx: Context, staffId: string, unitId: string, move: UnitMove) {
  const query = ctx.db
    .selectFrom('storageUnits')
    .innerJoin('products', 'products.id', 'productId')
    .select(['requestId', 'status', 'category'])
    .where('storageUnits.id', '=', unitId);
  const request = await lockForStaff(ctx, staffId, found(await query.executeTakeFirst()).requestId);
  const { status, category } = await query.executeTakeFirstOrThrow();
  if (!unitAllows(status, move)) throw new Refusal('wrong_state', { status });
  return {
    request,
    category,
    to: { userId: request.sellerId, refId: unitId, data: { label: request.label } },
  };
}

async function closeIfDone(ctx: Context, requestId: string) {
  const waiting = ctx.db
    .selectFrom('storageUnits')
    .select('id')
    .where('requestId', '=', requestId)
    .where('status', '=', 'inspecting');
  await ctx.db
    .updateTable('storageRequests')
    .set({ status: 'done' })
    .where('id', '=', requestId)
    .where((eb) => eb.not(eb.exists(waiting)))
    .execute();
}

export function receiveRequest(ctx: Context, staffId: string, requestId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { status } = await lockForStaff(ctx, staffId, requestId);
    if ((await moveUnits(ctx, 'receive').where('requestId', '=', requestId).execute()).length === 0)
      throw new Refusal('wrong_state', { status });
    await ctx.db
      .updateTable('storageRequests')
      .set({ status: 'received' })
      .where('id', '=', requestId)
      .execute();
  });
}

export function inspectUnit(
  ctx: Context,
  inspectorId: string,
  unitId: string,
  { location, ...verdict }: Verdict & { location?: string },
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const passed = verdict.result === 'pass';
    const { request, category, to } = await lockUnit(ctx, inspectorId, unitId, passed ? 'shelve' : 'reject');
    await recordVerdict(ctx, { storageUnitId: unitId }, { inspectorId, category, verdict });
    if (passed) {
      const storedAt = ctx.clock.now();
      await moveUnits(ctx, 'shelve', {
        location,
        storedAt,
        noticeDueAt: after(freeUntil(storedAt), -FREE_STORAGE_NOTICE),
      })
        .where('id', '=', unitId)
        .execute();
      await markStorageSeller(ctx, request.sellerId);
      await notify(ctx, [notice(unitStored, { ...to, mergeKey: `stored:${request.id}` })]);
    } else {
      await moveUnits(ctx, 'reject', { returnAddress: asJson(request.returnAddress) })
        .where('id', '=', unitId)
        .execute();
      await addDebt(ctx, {
        sellerId: request.sellerId,
        amount: RETURN_SHIPPING_FEE,
        reason: 'return_shipping',
        refId: unitId,
      });
      await notify(ctx, [notice(unitRejected, to)]);
    }
    await closeIfDone(ctx, request.id);
  });
}

export function markUnitMissing(ctx: Context, staffId: string, unitId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { request, to } = await lockUnit(ctx, staffId, unitId, 'markMissing');
    await moveUnits(ctx, 'markMissing').where('id', '=', unitId).execute();
    await notify(ctx, [notice(unitMissing, { ...to, mergeKey: `missing:${request.id}` })]);
    await closeIfDone(ctx, request.id);
  });
}
