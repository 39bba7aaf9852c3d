import { v7 as newId } from 'uuid';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { refuseBlockedWords } from '../word-filter/index.ts';
import { announce } from './announce.ts';
import { findComment } from './list-comments.ts';
import { recountComments } from './recount.ts';
import { admit } from './standing.ts';
import { lockPost } from './visibility.ts';

export function addComment(
  ctx: Context,
  authorId: string,
  postId: string,
  { text, replyTo }: { text: string; replyTo?: string },
) {
  return inTransaction(ctx, async (ctx) => {
    await admit(ctx, authorId, 'comment');
    await refuseBlockedWords(ctx, text);
    const post = await lockPost(ctx, authorId, postId);
    const answered = replyTo ? await findComment(ctx, authorId, replyTo) : undefined;
    if (answered && answered.postId !== post.id) throw new Refusal('not_found');
    const thread = answered?.parentId ? await findComment(ctx, authorId, answered.parentId) : answered;
    const id = newId();
    await ctx.db
      .insertInto('comments')
      .values({ id, postSeq: post.seq, parentId: thread?.id, authorId, text, createdAt: ctx.clock.now() })
      .execute();
    await recountComments(ctx, [post.seq]);
    const about = { actorId: authorId, subjectId: post.id };
    if (answered) await announce(ctx, 'replied', { ...about, userId: answered.authorId });
    if (answered?.authorId !== post.authorId)
      await announce(ctx, 'commented', { ...about, userId: post.authorId });
    const { seq: _, ...comment } = await findComment(ctx, authorId, id);
    return comment;
  });
}

/** A block does not stand in the way of taking one's own words back. */
export function deleteComment(ctx: Context, userId: string, commentId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { postSeq, authorId, postAuthorId } = found(
      await ctx.db
        .selectFrom('comments')
        .innerJoin('posts', 'posts.seq', 'comments.postSeq')
        .select(['postSeq', 'comments.authorId', 'posts.authorId as postAuthorId'])
        .where('comments.id', '=', commentId)
        .forNoKeyUpdate('posts')
        .executeTakeFirst(),
    );
    if (userId !== authorId && userId !== postAuthorId) throw new Refusal('forbidden');
    await ctx.db.deleteFrom('comments').where('id', '=', commentId).execute();
    await recountComments(ctx, [postSeq]);
  });
}
