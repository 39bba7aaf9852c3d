import { Day, Id, MomentInput, ReleaseEvent } from '@hanjeong/contract';
import { addDays, kstDay, weekStartOf, type KstDay, type ReleaseStatus } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { pageEncoder } from '../platform/http/encoded-page.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { invalidInput } from '../platform/refusal.ts';
import {
  readFigures,
  selectReleases,
  showReleases,
  type ReleaseFigures,
  type ReleaseQuery,
} from './show-releases.ts';

interface Range {
  from: KstDay;
  productId?: string;
  limit: number;
  cursor?: string;
}

/** By day and start. A release with no time yet comes last in its day. */
async function pageOf(ctx: Context, chosen: ReleaseQuery, { from, productId, limit, cursor }: Range) {
  const last = decodeCursor(cursor, z.tuple([Day, MomentInput.nullable(), Id]));
  let releases = chosen.where('day', '>=', last?.[0] ?? from);
  if (productId) releases = releases.where('releaseEvents.productId', '=', productId);
  if (last) {
    releases = releases.where(
      sql<boolean>`(day, coalesce(starts_at, 'infinity'), id)
        > (${last[0]}::date, coalesce(${last[1]}::timestamptz, 'infinity'), ${last[2]}::uuid)`,
    );
  }
  const rows = await releases
    .orderBy('day')
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => readFigures(row)[0]);
}

const encodePage = pageEncoder(ReleaseEvent, ({ figures }: ReleaseFigures) => figures, showReleases);

export async function listReleases(
  ctx: Context,
  userId: string | null,
  query: Omit<Range, 'from'> & { from?: KstDay; to?: KstDay },
) {
  const from = query.from ?? weekStartOf(query.to ?? kstDay(ctx.clock.now()));
  const to = query.to ?? addDays(from, 6);
  if (to < from) throw invalidInput('to', 'must not be before from');
  const shown = selectReleases(ctx, userId).where('status', '<>', 'draft').where('day', '<=', to);
  return encodePage(ctx, await pageOf(ctx, shown, { ...query, from }));
}

export async function listForStaff(ctx: Context, { status, ...range }: Range & { status?: ReleaseStatus }) {
  const all = selectReleases(ctx, null);
  const { items, nextCursor } = await pageOf(
    ctx,
    status ? all.where('status', '=', sql.lit(status)) : all,
    range,
  );
  return { items: await showReleases(ctx, items), nextCursor };
}
