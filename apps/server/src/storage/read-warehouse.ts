import { Id } from '@hanjeong/contract';
import { cleanTrackingNumber, kstDay, type StorageRequestStatus } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import { selectRequests } from './read-requests.ts';
import { isGoingBack } from './send-unit-back.ts';

interface Paging {
  limit: number;
  cursor?: string;
}

const selectUnits = (ctx: Context) =>
  ctx.db
    .selectFrom('storageUnits')
    .selectAll()
    .select(productBrief('storageUnits.productId').as('product'))
    .orderBy('id');

export async function findRequests(
  ctx: Context,
  { number, status, limit, cursor }: Paging & { number?: string; status: StorageRequestStatus },
) {
  const afterId = decodeCursor(cursor, Id);
  const typed = number && cleanTrackingNumber(number);
  let requests = selectRequests(ctx).where((eb) =>
    typed === undefined
      ? eb('status', '=', sql.lit(status))
      : eb('label', '=', typed).or('trackingNumber', '=', typed),
  );
  if (afterId) requests = requests.where('storageRequests.id', '>', afterId);
  return toPage(
    await requests
      .orderBy('storageRequests.id')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
}

export async function readIntake(ctx: Context, requestId: string) {
  const request = found(
    await selectRequests(ctx).where('storageRequests.id', '=', requestId).executeTakeFirst(),
  );
  return { ...request, units: await selectUnits(ctx).where('requestId', '=', requestId).execute() };
}

export async function readReturns(ctx: Context, { limit, cursor }: Paging) {
  const afterId = decodeCursor(cursor, Id);
  let units = selectUnits(ctx).where(isGoingBack);
  if (afterId) units = units.where('id', '>', afterId);
  return toPage(await units.limit(limit + 1).execute(), limit, ({ id }) => id);
}

export async function readPickList(ctx: Context, { limit, cursor }: Paging) {
  const last = decodeCursor(cursor, z.tuple([z.string().regex(/^[^\0]*$/), Id]));
  let sales = ctx.db
    .selectFrom('trades')
    .innerJoin('storageUnits as unit', 'unit.id', 'trades.storageUnitId')
    .select([
      'trades.id',
      'number',
      'trades.size',
      'location',
      'shipsOn',
      'address',
      'trades.createdAt',
      productBrief('trades.productId').as('product'),
    ])
    .where('endedAt', 'is', null)
    .where('trades.status', '=', sql.lit('shipping_to_buyer'))
    .where('outboundTracking', 'is', null)
    .where('shipsOn', '<=', kstDay(ctx.clock.now()))
    .$narrowType<{ location: string; shipsOn: string }>();
  if (last) sales = sales.where(sql<boolean>`(location, trades.id) > (${last[0]}, ${last[1]})`);
  return toPage(
    await sales
      .orderBy('location')
      .orderBy('trades.id')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ location, id }) => [location, id],
  );
}
