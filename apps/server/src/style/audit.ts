import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { commentCounts, likeCounts } from './recount.ts';

/** Checks that stored counts equal the rows that they count. */
export async function auditStyle({ db }: Context): Promise<string[]> {
  const { rows } = await sql<{ problem: string }>`
    select 'Post ' || id || ' miscounts its likes' as problem from posts
      where (like_count, likes_by_others) <> (${likeCounts})
    union all select 'Post ' || id || ' miscounts its comments' from posts
      where (comment_count, other_commenters) <> (${commentCounts})
    union all select 'Hashtag ' || hashtag || ' miscounts its posts' from hashtags
      where post_count <> (select count(*) from post_hashtags join posts on seq = post_seq
        where post_hashtags.hashtag = hashtags.hashtag and not hidden)
    limit 100`.execute(db);
  return rows.map(({ problem }) => problem);
}
