import { hashtagKey, hashtagsOf } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson, type Tables } from '../platform/database/tables.ts';

const SUGGESTIONS = 20;
const CANDIDATES = 1000;

/** A range, because a prepared `like $1` cannot use an index. */
export const startsWith = (column: string, prefix: string) =>
  sql<boolean>`${sql.ref(column)} collate "C" between ${prefix} and ${`${prefix}\u{10FFFF}`}`;

/** Makes the hashtag pages and their counts follow these posts' captions. A hidden post has none. */
export async function indexHashtags(
  ctx: Context,
  posts: { seq: number; caption: string; hidden: boolean }[],
) {
  const wanted = posts.flatMap(({ seq, caption, hidden }) =>
    hidden ? [] : hashtagsOf(caption).map((hashtag) => ({ hashtag, post_seq: seq })),
  );
  // Counts are changed in one order, so that two posts with the same hashtags cannot deadlock.
  await sql`
    with wanted as (select * from json_to_recordset(${asJson(wanted)}) as wanted(hashtag text, post_seq bigint)),
    removed as (
      delete from post_hashtags
      where post_seq = any(${posts.map(({ seq }) => seq)}::bigint[]) and (hashtag, post_seq) not in (table wanted)
      returning hashtag, -1 as change),
    added as (insert into post_hashtags table wanted on conflict do nothing returning hashtag, 1 as change)
    insert into hashtags
    select hashtag, sum(change) from (table removed union all table added) changes group by hashtag order by hashtag
    on conflict (hashtag) do update set post_count = hashtags.post_count + excluded.post_count`.execute(
    ctx.db,
  );
}

/** Where very many start alike, the first of them by spelling compete with the most used of all. */
export function searchHashtags({ db }: Context, typed: string) {
  const isMatch = startsWith('hashtag', hashtagKey(typed));
  const used = db
    .selectFrom('hashtags')
    .selectAll()
    .where(sql<boolean>`post_count > 0`)
    .limit(sql.lit(CANDIDATES));
  const bySpelling = used.where(isMatch).orderBy('hashtag');
  const byUse = used.orderBy('postCount', 'desc').orderBy('hashtag');
  return db
    .selectFrom(sql<Tables['hashtags']>`(${bySpelling} union ${byUse})`.as('candidate'))
    .selectAll()
    .where(isMatch)
    .orderBy('postCount', 'desc')
    .orderBy('hashtag')
    .limit(SUGGESTIONS)
    .execute();
}
