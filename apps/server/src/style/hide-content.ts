import type { Photo } from '@hanjeong/contract';
import { sql } from 'kysely';
import { setPhotoVisibility } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { indexHashtags } from './hashtags.ts';
import { recountComments } from './recount.ts';

/** A hidden post's photos become private: staff still see them, and restoring brings them back. */
async function followHiding(
  ctx: Context,
  posts: { seq: number; caption: string; hidden: boolean; photos: Photo[] }[],
) {
  const urlsOf = (hidden: boolean) =>
    posts.filter((post) => post.hidden === hidden).flatMap(({ photos }) => photos.map(({ url }) => url));
  await setPhotoVisibility(ctx, urlsOf(true), 'private');
  await setPhotoVisibility(ctx, urlsOf(false), 'public');
  await indexHashtags(ctx, posts);
}

export async function setPostHidden(ctx: Context, postId: string, moderated: boolean): Promise<void> {
  await followHiding(
    ctx,
    await ctx.db.updateTable('posts').set({ moderated }).where('id', '=', postId).returningAll().execute(),
  );
}

export async function setCommentHidden(ctx: Context, commentId: string, moderated: boolean): Promise<void> {
  const { rows } = await sql<{ seq: number }>`
    select seq from posts where seq = (select post_seq from comments where id = ${commentId}) for no key update`.execute(
    ctx.db,
  );
  await ctx.db.updateTable('comments').set({ moderated }).where('id', '=', commentId).execute();
  await recountComments(
    ctx,
    rows.map(({ seq }) => seq),
  );
}

/** Locks, in one order, every post that a member wrote, liked or commented on. */
async function lockPostsTouchedBy({ db }: Context, userId: string) {
  await sql`
    select seq from posts where seq = any(array(
      select seq from posts where author_id = ${userId}
      union select post_seq from comments where author_id = ${userId}
      union select post_seq from post_likes where user_id = ${userId}))
    order by seq for no key update`.execute(db);
}

/** Hides or restores all of a member's posts and comments, and stops or allows new ones. */
export async function setAuthorHidden(ctx: Context, userId: string, authorHidden: boolean): Promise<void> {
  const { db } = ctx;
  await db
    .insertInto('styleMembers')
    .values({ userId, suspended: authorHidden })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ suspended: authorHidden }))
    .execute();
  await lockPostsTouchedBy(ctx, userId);
  await followHiding(
    ctx,
    await db
      .updateTable('posts')
      .set({ authorHidden })
      .where('authorId', '=', userId)
      .returningAll()
      .execute(),
  );
  const comments = await db
    .updateTable('comments')
    .set({ authorHidden })
    .where('authorId', '=', userId)
    .returning('postSeq')
    .execute();
  await recountComments(
    ctx,
    comments.map(({ postSeq }) => postSeq),
  );
}
