import { inTransaction, type Context } from '../platform/context.ts';
import { announce } from './announce.ts';
import { admit } from './standing.ts';
import { lockPost } from './visibility.ts';

/** Sets the state rather than toggling it, so a repeated request changes nothing. */
export function setLiked(ctx: Context, userId: string, postId: string, liked: boolean) {
  return inTransaction(ctx, async (ctx) => {
    const { db } = ctx;
    if (liked) await admit(ctx, userId, 'like');
    const { seq: postSeq, id, authorId } = await lockPost(ctx, userId, postId);
    const write = liked
      ? db
          .insertInto('postLikes')
          .values({ postSeq, userId })
          .onConflict((conflict) => conflict.doNothing())
          .returning('userId')
      : db
          .deleteFrom('postLikes')
          .where('postSeq', '=', postSeq)
          .where('userId', '=', userId)
          .returning('userId');
    const change = (await write.execute()).length * (liked ? 1 : -1);
    const { likeCount } = await db
      .updateTable('posts')
      .set((column) => ({
        likeCount: column('likeCount', '+', change),
        likesByOthers: column('likesByOthers', '+', userId === authorId ? 0 : change),
      }))
      .where('seq', '=', postSeq)
      .returning('likeCount')
      .executeTakeFirstOrThrow();
    if (change > 0) await announce(ctx, 'liked', { actorId: userId, userId: authorId, subjectId: id });
    return { liked, likeCount };
  });
}
