import { Id } from '@hanjeong/contract';
import { freeUntil, UNIT_STATUSES, type UnitStatus } from '@hanjeong/rules';
import { sql } from 'kysely';
import { MAX as LAST_ID } from 'uuid';
import { productBrief } from '../catalog/index.ts';
import { inspectionOf, presentInspection } from '../inspection/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, mergedPage, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import { feeOf, type Accruing } from './move-units.ts';

const activeAsk = sql<{ id: string; price: number } | null>`(
  select json_build_object('id', id, 'price', price) from asks where storage_unit_id = unit.id and status = 'active')`;

const selectUnits = (ctx: Context, sellerId: string) =>
  ctx.db
    .selectFrom('storageUnits as unit')
    .leftJoin('books', (join) =>
      join.onRef('books.productId', '=', 'unit.productId').onRef('books.size', '=', 'unit.size'),
    )
    .selectAll('unit')
    .select([
      'lowestAsk',
      'highestBid',
      'lastSale',
      productBrief('unit.productId').as('product'),
      activeAsk.as('ask'),
    ])
    .where('unit.sellerId', '=', sellerId);

const withFee = <Unit extends Accruing>(unit: Unit, now: Date) => ({
  ...unit,
  ...feeOf(unit, now),
  freeUntil: unit.storedAt && freeUntil(unit.storedAt),
});

async function readTotals(ctx: Context, sellerId: string) {
  const now = ctx.clock.now();
  // Units of one age owe the same fee, so a large inventory comes back as few rows.
  const groups = await ctx.db
    .selectFrom('storageUnits')
    .select((eb) => [
      'status',
      'feePaid',
      eb.fn.countAll<number>().as('count'),
      eb.fn.min('storedAt').as('storedAt'),
    ])
    .where('sellerId', '=', sellerId)
    .groupBy([
      'status',
      'feePaid',
      sql`case when fee_stopped_at is null then date_part('day', ${now} - stored_at) end`,
    ])
    .execute();
  const counts: Partial<Record<UnitStatus, number>> = {};
  let accruedFee = 0;
  for (const { status, count, ...unit } of groups) {
    counts[status] = (counts[status] ?? 0) + count;
    if (status === 'stored' || status === 'listed')
      accruedFee += count * feeOf({ ...unit, feeStoppedAt: null }, now).accruedFee;
  }
  return { counts, accruedFee };
}

export async function readInventory(
  ctx: Context,
  sellerId: string,
  query: { limit: number; cursor?: string; status?: UnitStatus[]; productId?: string; size?: string },
) {
  const { limit, status, productId, size } = query;
  const where = sql`seller_id = ${sellerId} and id < ${decodeCursor(query.cursor, Id) ?? LAST_ID}
    and ${productId ? sql`product_id = ${productId}` : sql`true`} and ${size ? sql`size = ${size}` : sql`true`}`;
  const ids = mergedPage(
    { table: 'storageUnits', where, among: ['status', status ?? UNIT_STATUSES], order: ['id'] },
    limit,
  );
  const rows = await selectUnits(ctx, sellerId)
    .where(sql<boolean>`unit.id = any(${ids})`)
    .orderBy('unit.id', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    ...toPage(
      rows.map((unit) => withFee(unit, ctx.clock.now())),
      limit,
      ({ id }) => id,
    ),
    ...(await readTotals(ctx, sellerId)),
  };
}

export async function readUnit(ctx: Context, sellerId: string, unitId: string) {
  const unit = found(
    await selectUnits(ctx, sellerId)
      .select(inspectionOf('storageUnitId', 'unit.id').as('inspection'))
      .where('unit.id', '=', unitId)
      .executeTakeFirst(),
  );
  return { ...withFee(unit, ctx.clock.now()), inspection: presentInspection(ctx, unit.inspection) };
}
