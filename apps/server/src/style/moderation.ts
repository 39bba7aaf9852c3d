import { Id, type ModerationCase, type ReportSubject } from '@hanjeong/contract';
import type { ReportReason } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { signedPhotoUrl } from '../media/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { announceHiding } from './announce.ts';
import { setAuthorHidden, setCommentHidden, setPostHidden } from './hide-content.ts';
import { limitActivity } from './standing.ts';
import { authorBrief } from './visibility.ts';

type Status = ModerationCase['status'];

const REPORTS_SHOWN = 5;
const HIDERS = { post: setPostHidden, comment: setCommentHidden, user: setAuthorHidden };

/** The case of a subject whose author still has an account, ready to insert. */
async function caseOf({ db, clock }: Context, subject: ReportSubject, id: string, status: Status) {
  const authorOf =
    subject === 'user' ? id : db.selectFrom(`${subject}s`).select('authorId').where('id', '=', id);
  const author = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', authorOf)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return {
    id,
    subject,
    status,
    authorId: found(author).id,
    postId: subject === 'post' ? id : null,
    commentId: subject === 'comment' ? id : null,
    updatedAt: clock.now(),
  };
}

export function report(
  ctx: Context,
  reporterId: string,
  {
    subject,
    subjectId,
    reason,
    note,
  }: { subject: ReportSubject; subjectId: string; reason: ReportReason; note: string },
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { db } = ctx;
    await limitActivity(ctx, reporterId, 'report');
    const opened = await caseOf(ctx, subject, subjectId, 'open');
    const { authorId, updatedAt } = opened;
    if (authorId === reporterId) throw new Refusal('not_for_oneself');
    await db
      .insertInto('moderationCases')
      .values(opened)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { numInsertedOrUpdatedRows: isNew } = await db
      .insertInto('reports')
      .values({ caseId: subjectId, reporterId, reason, note, createdAt: updatedAt })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!isNew) return;
    await db
      .updateTable('moderationCases')
      .set({ status: 'open', updatedAt })
      .where('id', '=', subjectId)
      .where('status', '=', 'kept')
      .execute();
  });
}

export function decideCase(
  ctx: Context,
  id: string,
  { subject, hidden }: { subject: ReportSubject; hidden: boolean },
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const decided = await caseOf(ctx, subject, id, hidden ? 'hidden' : 'kept');
    const { status, updatedAt, authorId } = decided;
    await HIDERS[subject](ctx, id, hidden);
    const { numInsertedOrUpdatedRows: changed } = await ctx.db
      .insertInto('moderationCases')
      .values(decided)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ status, updatedAt })
          .where('moderationCases.status', '!=', status),
      )
      .executeTakeFirstOrThrow();
    if (hidden && changed) await announceHiding(ctx, authorId, subject, id);
  });
}

export async function listCases(
  ctx: Context,
  { status, limit, cursor }: { status: Status; limit: number; cursor?: string },
) {
  const passed = decodeCursor(cursor, z.tuple([z.iso.datetime().regex(/^2/), Id]));
  const [direction, beyond] = status === 'open' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  let cases = ctx.db
    .selectFrom('moderationCases as reported')
    .innerJoin('users', 'users.id', 'reported.authorId')
    .leftJoin('posts', 'posts.id', 'reported.postId')
    .leftJoin('comments', 'comments.id', 'reported.commentId')
    .select(['reported.id', 'subject', 'status', 'reported.updatedAt', 'posts.photos'])
    .select([
      authorBrief('reported.authorId').as('author'),
      sql<string>`coalesce(posts.caption, comments.text, users.bio)`.as('text'),
      sql<number>`(select count(*) from reports where case_id = reported.id)`.as('reportCount'),
      sql<ModerationCase['latestReports']>`(select coalesce(json_agg(latest), '[]') from (
        select reason, note from reports where case_id = reported.id order by created_at desc limit ${REPORTS_SHOWN}) latest)`.as(
        'latestReports',
      ),
    ])
    .where('status', '=', status);
  if (passed)
    cases = cases.where(
      sql`(reported.updated_at, reported.id)`,
      beyond,
      sql`(${passed[0]}::timestamptz, ${passed[1]}::uuid)`,
    );
  const rows = await cases
    .orderBy('reported.updatedAt', direction)
    .orderBy('reported.id', direction)
    .limit(limit + 1)
    .execute();
  const withLinks = rows.map((row) => ({
    ...row,
    photoUrls: (row.photos ?? []).map(({ url }) => signedPhotoUrl(ctx, url)),
  }));
  return toPage(withLinks, limit, ({ updatedAt, id }) => [updatedAt, id]);
}
