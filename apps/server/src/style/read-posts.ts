import type { PostTag } from '@hanjeong/contract';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';
import { authorBrief, findPost, followedBy, type ViewerId } from './visibility.ts';

const tagsOfPost = sql<PostTag[]>`(
  select coalesce(json_agg(json_build_object(
    'product', ${productBrief('tag.productId')},
    'lowestAsk', (select lowest_ask from product_listings where product_id = tag.product_id),
    'pin', tag.pin,
    'purchase', case when tag.purchased_size is not null then json_build_object('size', tag.purchased_size, 'fit', tag.fit) end
  ) order by tag.position), '[]')
  from post_tags tag where tag.post_seq = posts.seq)`;

// A scalar subquery stays one index probe. `exists` may be planned as a hash of all the viewer's rows.
const markedBy = (viewerId: ViewerId, table: 'post_likes' | 'post_saves') =>
  sql<boolean>`coalesce((select true from ${sql.table(table)} where post_seq = posts.seq and user_id = ${viewerId}), false)`;

/** Whole posts, in the order given, in one statement. The caller has checked that the viewer may see them. */
export async function readPosts(ctx: Context, viewerId: ViewerId, seqs: number[]) {
  const rows = await ctx.db
    .selectFrom('posts')
    .select([
      'seq',
      'id',
      'authorId',
      'photos',
      'caption',
      'likeCount',
      'commentCount',
      'edited',
      'hidden',
      'createdAt',
    ])
    .select([
      authorBrief('posts.authorId').as('author'),
      followedBy(viewerId, 'posts.authorId').as('followed'),
      tagsOfPost.as('tags'),
      markedBy(viewerId, 'post_likes').as('liked'),
      markedBy(viewerId, 'post_saves').as('saved'),
    ])
    .where(sql<boolean>`seq = any(${seqs}::bigint[])`)
    .execute();
  return rows
    .sort((one, other) => seqs.indexOf(one.seq) - seqs.indexOf(other.seq))
    .map(({ seq: _, followed, ...post }) => ({
      ...post,
      author: { ...post.author, followed },
      photoUrls: post.photos.map(({ url }) => url),
      productIds: post.tags.map(({ product }) => product.id),
    }));
}

export async function readPost(ctx: Context, viewerId: ViewerId, postId: string) {
  const { seq } = await findPost(ctx, viewerId, postId);
  return found((await readPosts(ctx, viewerId, [seq]))[0]);
}
