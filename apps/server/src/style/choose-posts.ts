import { hashtagKey } from '@hanjeong/rules';
import { sql, type Expression } from 'kysely';
import { perServer, type Context } from '../platform/context.ts';
import { compileOnce, type Slots } from '../platform/database/compile-once.ts';
import { fetchSize } from '../platform/paging.ts';
import { postColumns, type PostRow } from './read-posts.ts';
import { visiblePosts, type ViewerId } from './visibility.ts';

export interface Scope {
  viewerId: ViewerId;
  productId?: string;
  authorId?: string;
  hashtag?: string;
}

interface Bounds {
  count: number;
  /** Only positions below this one. */
  before?: number;
  /** A stretch of the popular ranking. */
  ranking?: number[];
}

/** All that a statement's text may depend on. Every value comes through `slot`. */
interface Shape {
  slot: Slots<Scope & Bounds>;
  byProduct: boolean;
  byAuthor: boolean;
  byHashtag: boolean;
  fetched: number;
}

/** Selects each post's `seq` and its `position`, which falls along the feed. */
type Choice = (ctx: Context, shape: Shape) => Expression<unknown>;

/** The posts in scope, each checked by a lookup. A choice adds the index that it walks. */
const postsInScope = (ctx: Context, { slot, byAuthor, byProduct, byHashtag }: Shape) =>
  visiblePosts(ctx, slot('viewerId'))
    .$if(byAuthor, (posts) => posts.where(sql<boolean>`posts.author_id = ${slot('authorId')}`))
    .$if(byProduct, (posts) =>
      posts.where(
        sql<boolean>`(select true from post_tags where post_seq = posts.seq and product_id = ${slot('productId')})`,
      ),
    )
    .$if(byHashtag, (posts) =>
      posts.where(
        sql<boolean>`(select true from post_hashtags where post_seq = posts.seq and hashtag = ${slot('hashtag')})`,
      ),
    )
    .select('posts.seq');

const descending = (posts: ReturnType<typeof postsInScope>, column: string, { slot, fetched }: Shape) =>
  posts
    .select(sql.ref(column).as('position'))
    .where(sql.ref(column), '<', slot('before'))
    .orderBy(sql.ref(column), 'desc')
    .limit(sql.lit(fetched));

/** The bound goes on the table whose index drives the walk: PostgreSQL does not carry it across a join. */
function newest(ctx: Context, shape: Shape) {
  const { slot, byProduct, byHashtag } = shape;
  if (!byProduct && !byHashtag) return descending(postsInScope(ctx, shape), 'posts.seq', shape);
  const posts = byProduct
    ? postsInScope(ctx, { ...shape, byProduct: false })
        .innerJoin('postTags as walked', 'walked.postSeq', 'posts.seq')
        .where(sql<boolean>`walked.product_id = ${slot('productId')}`)
    : postsInScope(ctx, { ...shape, byHashtag: false })
        .innerJoin('postHashtags as walked', 'walked.postSeq', 'posts.seq')
        .where(sql<boolean>`walked.hashtag = ${slot('hashtag')}`);
  return descending(posts, 'walked.postSeq', shape);
}

const following: Choice = (_, { slot, fetched }) => {
  // Ordering by the whole index key keeps the planner from walking all posts in search of a quiet author.
  const latestOf = (author: string, count: number) => sql`(
    select seq from posts where author_id = any(array[${sql.ref(author)}]) and seq < ${slot('before')} and not hidden
    order by author_id desc, seq desc limit ${sql.lit(count)})`;
  // A page of n posts comes from the n authors who posted last. A block ends follows, so none is checked here.
  return sql`(
    select post.seq, post.seq as position from (
      select followee_id from follows, lateral ${latestOf('follows.followeeId', 1)} latest
      where follower_id = ${slot('viewerId')} order by latest.seq desc limit ${sql.lit(fetched)}
    ) recent, lateral ${latestOf('recent.followeeId', fetched)} post)`;
};

const saved: Choice = (ctx, shape) => {
  const posts = postsInScope(ctx, shape)
    .innerJoin('postSaves', 'postSaves.postSeq', 'posts.seq')
    .where(sql<boolean>`post_saves.user_id = ${shape.slot('viewerId')}`);
  return descending(posts, 'postSaves.seq', shape);
};

/** The first post of the stretch has position -1. */
const ranked: Choice = (ctx, shape) =>
  postsInScope(ctx, shape)
    .select(sql`-array_position(${shape.slot('ranking')}::bigint[], posts.seq)`.as('position'))
    .where(sql<boolean>`posts.seq = any(${shape.slot('ranking')}::bigint[])`);

const unranked: Choice = (ctx, shape) =>
  newest(ctx, shape).where(sql<boolean>`posts.seq <> all(${shape.slot('ranking')}::bigint[])`);

const CHOICES = { newest, following, saved, ranked, unranked };

type ChosenPost = PostRow & { position: number };
const statementsOf = perServer(
  () => new Map<string, ReturnType<typeof compileOnce<Scope & Bounds, ChosenPost>>>(),
);

/** Chooses and reads up to `count` posts that the viewer may see, in one statement. */
export function choosePosts(ctx: Context, choice: keyof typeof CHOICES, scope: Scope, bounds: Bounds) {
  const { viewerId, productId, authorId, hashtag } = scope;
  const shape = {
    byProduct: productId !== undefined,
    byAuthor: authorId !== undefined,
    byHashtag: hashtag !== undefined,
    fetched: fetchSize(bounds.count - 1),
  };
  const statements = statementsOf(ctx);
  const key = JSON.stringify([choice, shape]);
  const statement =
    statements.get(key) ??
    compileOnce<Scope & Bounds, ChosenPost>(
      (slot) => sql`
        select chosen.position, ${postColumns(slot('viewerId'))}
        from (select * from ${CHOICES[choice](ctx.root, { ...shape, slot })} fetched
          order by position desc limit ${slot('count')}) chosen
        join posts on posts.seq = chosen.seq order by chosen.position desc`,
    );
  statements.set(key, statement);
  return statement(ctx, {
    viewerId,
    productId,
    authorId,
    hashtag: hashtag && hashtagKey(hashtag),
    ...bounds,
  });
}
