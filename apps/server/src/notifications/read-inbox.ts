import { Id, MomentInput, type NotificationType } from '@hanjeong/contract';
import type { Language } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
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
  let inbox = inboxOf(ctx, userId).selectAll();
  if (type) inbox = inbox.where('type', '=', type);
  if (before) inbox = inbox.where(sql<boolean>`(created_at, id) < (${before[0]}, ${before[1]})`);
  const rows = await inbox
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
