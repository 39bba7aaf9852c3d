import { storageCharge, UNIT_MOVES, type UnitMove } from '@hanjeong/rules';
import { sql, type Updateable } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import { Refusal } from '../platform/refusal.ts';

export const amongUnits = (unitIds: string[]) => sql<boolean>`id = any(${unitIds}::uuid[])`;

/** An update that touches only units whose state allows the move. The caller says which units. */
export function moveUnits(ctx: Context, move: UnitMove, changes: Updateable<Tables['storageUnits']> = {}) {
  const { from, to } = UNIT_MOVES[move];
  return ctx.db
    .updateTable('storageUnits')
    .set({ ...changes, status: to })
    .where('status', 'in', from)
    .returningAll();
}

export interface Accruing {
  storedAt: Date | null;
  feeStoppedAt: Date | null;
  feePaid: number;
}

export function feeOf({ storedAt, feeStoppedAt, feePaid }: Accruing, now: Date) {
  const charge = storageCharge(storedAt ?? now, storedAt ? (feeStoppedAt ?? now) : now);
  return { ...charge, accruedFee: Math.max(0, charge.accruedFee - feePaid) };
}

/** The seller's own units among these ids, to learn their books before locking those. */
export const findUnits = (ctx: Context, sellerId: string, unitIds: string[]) =>
  ctx.db
    .selectFrom('storageUnits')
    .select(['id', 'productId', 'size', 'status'])
    .where(amongUnits(unitIds))
    .where('sellerId', '=', sellerId)
    .execute();

/** Lists those of the seller's units that are stored and unclaimed, and returns them. */
export const listUnits = (ctx: Context, sellerId: string, unitIds: string[]) =>
  moveUnits(ctx, 'list')
    .where(amongUnits(unitIds))
    .where('sellerId', '=', sellerId)
    .where('claimed', '=', false)
    .execute();

export async function unlistUnits(ctx: Context, unitIds: string[]): Promise<void> {
  if (unitIds.length > 0) await moveUnits(ctx, 'unlist').where(amongUnits(unitIds)).execute();
}

/** Holds a stored unit during a card call. A listed one is held by claiming its ask. */
export async function claimUnit(
  ctx: Context,
  { unitId, ...expected }: { unitId: string; sellerId: string; productId?: string; size?: string },
) {
  const unit = await ctx.db
    .updateTable('storageUnits')
    .set({ claimed: true })
    .where((eb) => eb.and({ ...expected, id: unitId, status: 'stored', claimed: false }))
    .returningAll()
    .executeTakeFirst();
  if (!unit) throw new Refusal('unit_unavailable');
  return unit;
}

export async function releaseUnit(ctx: Context, unitId: string): Promise<void> {
  await ctx.db.updateTable('storageUnits').set({ claimed: false }).where('id', '=', unitId).execute();
}

/** Stops the unit's fee and returns it, to come off the payout. */
export async function sellUnit(ctx: Context, unitId: string): Promise<{ storageFee: number }> {
  const now = ctx.clock.now();
  const unit = await moveUnits(ctx, 'sell', { claimed: false, feeStoppedAt: now })
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow();
  return { storageFee: feeOf(unit, now).accruedFee };
}

/** Puts back a sold unit that never shipped. Its fee runs on from the day it was stored. */
export async function restoreUnit(ctx: Context, unitId: string): Promise<void> {
  await moveUnits(ctx, 'restore', { feeStoppedAt: null }).where('id', '=', unitId).executeTakeFirstOrThrow();
}

export async function creditUnit(ctx: Context, unitId: string, paid: number): Promise<void> {
  await ctx.db
    .updateTable('storageUnits')
    .set((eb) => ({ feePaid: eb('feePaid', '+', paid) }))
    .where('id', '=', unitId)
    .execute();
}
