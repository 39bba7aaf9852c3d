import { StylePost } from '@hanjeong/contract';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { pageEncoder } from '../platform/http/encoded-page.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { invalidInput, Refusal } from '../platform/refusal.ts';
import { choosePosts, type Scope } from './choose-posts.ts';
import { findEdition } from './rank-popular.ts';
import { showPosts, type PostRow } from './read-posts.ts';
import { Seq, seqBefore, type ViewerId } from './visibility.ts';

interface FeedQuery extends Omit<Scope, 'viewerId'> {
  feed: 'newest' | 'popular' | 'following' | 'saved';
  limit: number;
  cursor?: string;
}

/** A post in a feed, and the cursor that goes on after it. */
type Entry = { post: PostRow; position: unknown };

const PopularCursor = z.object({ edition: Seq, passed: Seq, before: Seq.optional() });

/** One frozen ranking, then every post outside it, newest first. So no change of score repeats or skips a post. */
async function popular(ctx: Context, scope: Scope, { limit, cursor }: FeedQuery): Promise<Entry[]> {
  const last = decodeCursor(cursor, PopularCursor);
  const { id: edition, postSeqs } = await findEdition(ctx, last?.edition);
  const entries: Entry[] = [];
  const lacking = () => limit + 1 - entries.length;
  let passed = last?.passed ?? 0;
  // Nearly always the next few are all visible. If not, the rest of the ranking is checked at once.
  for (const reach of [limit * 2, postSeqs.length]) {
    const ranking = postSeqs.slice(passed, passed + reach);
    if (ranking.length === 0) break;
    for (const post of await choosePosts(ctx, 'ranked', scope, { ranking, count: lacking() }))
      entries.push({ post, position: { edition, passed: passed - post.position } });
    if (lacking() === 0) return entries;
    passed += ranking.length;
  }
  const before = last?.before ?? Number.MAX_SAFE_INTEGER;
  const rest = await choosePosts(ctx, 'unranked', scope, { ranking: postSeqs, before, count: lacking() });
  return [
    ...entries,
    ...rest.map((post) => ({ post, position: { edition, passed, before: post.position } })),
  ];
}

async function entriesOf(ctx: Context, scope: Scope, query: FeedQuery): Promise<Entry[]> {
  const { feed, limit, cursor } = query;
  if (feed === 'popular') return popular(ctx, scope, query);
  const posts = await choosePosts(ctx, feed, scope, { before: seqBefore(cursor), count: limit + 1 });
  return posts.map((post) => ({ post, position: post.position }));
}

/** No index holds the posts that two of these share, so finding a page of them could read most of either. */
function refuseTwoScopes({ feed, productId, authorId, hashtag }: FeedQuery) {
  const scopes = { 'the following feed': feed === 'following', productId, authorId, hashtag };
  const [first, second] = Object.entries(scopes).flatMap(([name, given]) => (given ? [name] : []));
  if (second) throw invalidInput(second, `does not go with ${first}`);
}

const encodePage = pageEncoder(StylePost, ({ stored }: PostRow) => stored, showPosts);

export async function listPosts(ctx: Context, viewerId: ViewerId, query: FeedQuery) {
  if (!viewerId && (query.feed === 'following' || query.feed === 'saved'))
    throw new Refusal('unauthenticated');
  refuseTwoScopes(query);
  const entries = await entriesOf(ctx, { ...query, viewerId }, query);
  const { items, nextCursor } = toPage(entries, query.limit, ({ position }) => position);
  return encodePage(ctx, { items: items.map(({ post }) => post), nextCursor });
}
