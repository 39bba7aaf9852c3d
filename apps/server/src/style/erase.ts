import { sql } from 'kysely';
import { setPhotoVisibility } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { setAuthorHidden } from './hide-content.ts';
import { recountLikes } from './recount.ts';

/** Hides a deleted member's posts and comments, and empties them. Runs in the deletion's transaction. */
export async function eraseStyleData(ctx: Context, userId: string): Promise<void> {
  const { db } = ctx;
  await setAuthorHidden(ctx, userId, true);
  const posts = await db.selectFrom('posts').select('photos').where('authorId', '=', userId).execute();
  await setPhotoVisibility(
    ctx,
    posts.flatMap(({ photos }) => photos.map(({ url }) => url)),
    'discarded',
  );
  const likes = await db.deleteFrom('postLikes').where('userId', '=', userId).returning('postSeq').execute();
  await recountLikes(
    ctx,
    likes.map(({ postSeq }) => postSeq),
  );
  for (const statement of [
    sql`update posts set caption = '', photos = '[]' where author_id = ${userId}`,
    sql`update comments set text = '' where author_id = ${userId}`,
    sql`update reports set note = '' where reporter_id = ${userId}`,
    sql`delete from post_tags using posts where post_seq = posts.seq and author_id = ${userId}`,
    sql`delete from post_saves where user_id = ${userId}`,
    sql`delete from follows where follower_id = ${userId} or followee_id = ${userId}`,
    sql`delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}`,
    sql`delete from announced_reactions where actor_id = ${userId}`,
    sql`delete from moderation_cases where author_id = ${userId}`,
    sql`delete from style_members where user_id = ${userId}`,
  ])
    await statement.execute(db);
}
