import { Id, MomentInput, NotificationType } from '@hanjeong/contract';
import type { Language } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor, mergedPage, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import { wordNotification } from './kinds.ts';

const inboxOf = ({ db }: Context, userId: string) =>
  db.selectFrom('notifications').where('userId', '=', userId);

export async function readInbox(
  ctx: Context,
  userId: string,
  language: Language,
  { limit, cursor, type }: { limit: number; cursor?: string; type?: NotificationType },
) {
  const before = decodeCursor(cursor, z.tuple([MomentInput, Id]));
  const where = sql`user_id = ${userId} and ${before ? sql`(created_at, id) < (${before[0]}, ${before[1]})` : sql`true`}`;
  const types = type ? [type] : NotificationType.options;
  const ids = mergedPage(
    { table: 'notifications', where, among: ['type', types], order: ['createdAt', 'id'] },
    limit,
  );
  const rows = await ctx.db
    .selectFrom('notifications')
    .selectAll()
    .where(sql<boolean>`id = any(${ids})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows.map((row) => ({ ...row, ...wordNotification(row, language) })),
    limit,
    ({ createdAt, id }) => [createdAt, id],
  );
}

export async function readNotification(ctx: Context, userId: string, language: Language, id: string) {
  const row = found(await inboxOf(ctx, userId).selectAll().where('id', '=', id).executeTakeFirst());
  return { ...row, ...wordNotification(row, language) };
}

export async function countUnread(ctx: Context, userId: string) {
  const counts = await inboxOf(ctx, userId)
    .select(['type', sql<number>`count(*)::int`.as('unread')])
    .where(sql<boolean>`not read`)
    .groupBy('type')
    .execute();
  return {
    total: counts.reduce((sum, { unread }) => sum + unread, 0),
    byType: Object.fromEntries(counts.map(({ type, unread }) => [type, unread])),
  };
}
