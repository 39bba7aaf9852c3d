import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

/** A reply is shown only while the comment above it is. */
export const commentCounts = sql`
  select count(*) as comments, count(distinct comment.author_id) filter (where comment.author_id <> posts.author_id) as commenters
  from comments comment left join comments parent on parent.id = comment.parent_id
  where comment.post_seq = posts.seq and not comment.hidden and parent.hidden is not true`;

export const likeCounts = sql`
  select count(*) as likes, count(*) filter (where user_id <> posts.author_id) as by_others
  from post_likes where post_seq = posts.seq`;

/** Counts the comments of posts anew. The caller holds their locks. */
export async function recountComments({ db }: Context, postSeqs: number[]): Promise<void> {
  await sql`update posts set (comment_count, other_commenters) = (${commentCounts})
    where seq = any(${postSeqs}::bigint[])`.execute(db);
}

export async function recountLikes({ db }: Context, postSeqs: number[]): Promise<void> {
  await sql`update posts set (like_count, likes_by_others) = (${likeCounts})
    where seq = any(${postSeqs}::bigint[])`.execute(db);
}
