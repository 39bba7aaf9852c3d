import { Id, MomentInput } from '@hanjeong/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { route } from '../platform/http/route.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { wordNotification } from './kinds.ts';

export const routes = [
  route('GET /notifications', async ({ ctx, user, language, query: { limit, cursor, type } }) => {
    const before = decodeCursor(cursor, z.tuple([MomentInput, Id]));
    let inbox = ctx.db.selectFrom('notifications').selectAll().where('userId', '=', user.id);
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
  }),
];
