import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import {
  authorBrief,
  findPost,
  notBlocked,
  Seq,
  seqBefore,
  visiblePosts,
  type ViewerId,
} from './visibility.ts';

interface Paging {
  limit: number;
  cursor?: string;
}

const visibleComments = (ctx: Context, viewerId: ViewerId) =>
  visiblePosts(ctx, viewerId)
    .innerJoin('comments', 'comments.postSeq', 'posts.seq')
    .where(sql<boolean>`not comments.hidden`)
    .where(notBlocked(viewerId, 'comments.authorId'))
    .select([
      'comments.id',
      'comments.seq',
      'comments.parentId',
      'comments.authorId',
      'comments.text',
      'comments.createdAt',
      'posts.id as postId',
      authorBrief('comments.authorId').as('author'),
      sql<number>`(select count(*) from comments reply
        where reply.parent_id = comments.id and not reply.hidden and ${notBlocked(viewerId, 'reply.authorId')})`.as(
        'replyCount',
      ),
    ]);

export const findComment = async (ctx: Context, viewerId: ViewerId, commentId: string) =>
  found(await visibleComments(ctx, viewerId).where('comments.id', '=', commentId).executeTakeFirst());

export async function listComments(
  ctx: Context,
  viewerId: ViewerId,
  postId: string,
  { limit, cursor }: Paging,
) {
  const post = await findPost(ctx, viewerId, postId);
  const rows = await visibleComments(ctx, viewerId)
    .where('comments.postSeq', '=', post.seq)
    .where('comments.parentId', 'is', null)
    .where('comments.seq', '<', seqBefore(cursor))
    .orderBy('comments.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq }) => seq);
}

export async function listReplies(
  ctx: Context,
  viewerId: ViewerId,
  commentId: string,
  { limit, cursor }: Paging,
) {
  await findComment(ctx, viewerId, commentId);
  const rows = await visibleComments(ctx, viewerId)
    .where('comments.parentId', '=', commentId)
    .where('comments.seq', '>', decodeCursor(cursor, Seq) ?? 0)
    .orderBy('comments.seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq }) => seq);
}
