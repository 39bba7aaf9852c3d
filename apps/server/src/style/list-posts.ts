import { hashtagKey } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { decodeCursor, fetchSize, toPage } from '../platform/paging.ts';
import { Refusal } from '../platform/refusal.ts';
import { findEdition } from './rank-popular.ts';
import { readPosts } from './read-posts.ts';
import { followedBy, Seq, seqBefore, visiblePosts, type ViewerId } from './visibility.ts';

interface FeedQuery {
  feed: 'newest' | 'popular' | 'following' | 'saved';
  productId?: string;
  authorId?: string;
  hashtag?: string;
  limit: number;
  cursor?: string;
}

/** A post in a feed, and the cursor that goes on after it. */
type Entry = { seq: number; position: unknown };
type Feed = (ctx: Context, viewerId: ViewerId, query: FeedQuery) => Promise<Entry[]>;

const isNarrowed = ({ productId, hashtag, authorId }: FeedQuery) => Boolean(productId ?? hashtag ?? authorId);

function postsInScope(ctx: Context, viewerId: ViewerId, { productId, hashtag, authorId }: FeedQuery) {
  return visiblePosts(ctx, viewerId)
    .$if(authorId !== undefined, (posts) => posts.where('posts.authorId', '=', authorId ?? null))
    .$if(productId !== undefined, (posts) =>
      posts
        .innerJoin('postTags', 'postTags.postSeq', 'posts.seq')
        .where('postTags.productId', '=', productId ?? null),
    )
    .$if(hashtag !== undefined, (posts) =>
      posts
        .innerJoin('postHashtags', 'postHashtags.postSeq', 'posts.seq')
        .where('postHashtags.hashtag', '=', hashtagKey(hashtag ?? '')),
    )
    .select('posts.seq');
}

function newestBefore(ctx: Context, viewerId: ViewerId, query: FeedQuery, before: number) {
  // The bound goes on the table whose index drives the walk: PostgreSQL does not carry it across a join.
  const seq = sql.ref(
    query.productId ? 'postTags.postSeq' : query.hashtag ? 'postHashtags.postSeq' : 'posts.seq',
  );
  return postsInScope(ctx, viewerId, query)
    .where(seq, '<', before)
    .orderBy(seq, 'desc')
    .limit(sql.lit(fetchSize(query.limit)));
}

const bySeq = (rows: { seq: number }[]) => rows.map(({ seq }) => ({ seq, position: seq }));

const newest: Feed = async (ctx, viewerId, query) =>
  bySeq(await newestBefore(ctx, viewerId, query, seqBefore(query.cursor)).execute());

const latestOfFollowed = compileOnce<{ viewerId: ViewerId; before: number; count: number }, { seq: number }>(
  (slot) => {
    // Ordering by the whole index key keeps the planner from walking all posts in search of a quiet author.
    const latestOf = (author: string, count: unknown) => sql`(
    select seq from posts where author_id = any(array[${sql.ref(author)}]) and seq < ${slot('before')} and not hidden
    order by author_id desc, seq desc limit ${count})`;
    // A page of n posts comes from the n authors who posted last. A block ends follows, so none is checked here.
    return sql`
    select post.seq from (
      select followee_id from follows, lateral ${latestOf('follows.followeeId', sql.lit(1))} latest
      where follower_id = ${slot('viewerId')} order by latest.seq desc limit ${slot('count')}
    ) recent, lateral ${latestOf('recent.followeeId', slot('count'))} post
    order by post.seq desc limit ${slot('count')}`;
  },
);

const following: Feed = async (ctx, viewerId, query) => {
  const before = seqBefore(query.cursor);
  if (isNarrowed(query))
    return bySeq(
      await newestBefore(ctx, viewerId, query, before)
        .where(followedBy(viewerId, 'posts.authorId'))
        .execute(),
    );
  return bySeq(await latestOfFollowed(ctx, { viewerId, before, count: query.limit + 1 }));
};

const saved: Feed = (ctx, viewerId, query) =>
  postsInScope(ctx, viewerId, query)
    .innerJoin('postSaves', 'postSaves.postSeq', 'posts.seq')
    .select('postSaves.seq as position')
    .where('postSaves.userId', '=', viewerId)
    .where('postSaves.seq', '<', seqBefore(query.cursor))
    .orderBy('postSaves.seq', 'desc')
    .limit(query.limit + 1)
    .execute();

const PopularCursor = z.object({ edition: Seq, passed: Seq, before: Seq.optional() });

/** One frozen ranking, then every post outside it, newest first. So no change of score repeats or skips a post. */
const popular: Feed = async (ctx, viewerId, query) => {
  const cursor = decodeCursor(query.cursor, PopularCursor);
  const { id: edition, postSeqs } = await findEdition(ctx, cursor?.edition);
  const ranked: Entry[] = [];
  let passed = cursor?.passed ?? 0;
  // Nearly always the next few are all visible. If not, the rest of the ranking is checked at once.
  for (const reach of [query.limit * 2, postSeqs.length]) {
    const candidates = postSeqs.slice(passed, passed + reach);
    if (ranked.length > query.limit || candidates.length === 0) break;
    const visible = await postsInScope(ctx, viewerId, query)
      .where(sql<boolean>`posts.seq = any(${candidates}::bigint[])`)
      .execute();
    for (const seq of candidates) {
      passed += 1;
      if (visible.some((post) => post.seq === seq)) ranked.push({ seq, position: { edition, passed } });
    }
  }
  if (ranked.length > query.limit) return ranked;
  const rest = await newestBefore(ctx, viewerId, query, cursor?.before ?? Number.MAX_SAFE_INTEGER)
    .where(sql<boolean>`posts.seq <> all(${postSeqs}::bigint[])`)
    .execute();
  return [...ranked, ...rest.map(({ seq }) => ({ seq, position: { edition, passed, before: seq } }))];
};

const FEEDS = { newest, popular, following, saved };

export async function listPosts(ctx: Context, viewerId: ViewerId, query: FeedQuery) {
  if (!viewerId && (query.feed === 'following' || query.feed === 'saved'))
    throw new Refusal('unauthenticated');
  const { items, nextCursor } = toPage(
    await FEEDS[query.feed](ctx, viewerId, query),
    query.limit,
    ({ position }) => position,
  );
  return {
    items: await readPosts(
      ctx,
      viewerId,
      items.map(({ seq }) => seq),
    ),
    nextCursor,
  };
}
