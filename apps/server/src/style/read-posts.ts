import type { Photo, PostTag, StyleAuthor } from '@hanjeong/contract';
import { sql, type Expression } from 'kysely';
import { productFacts } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';
import { authorBrief, findPost, followedBy, type ViewerId } from './visibility.ts';

interface StoredPost {
  id: string;
  authorId: string;
  author: StyleAuthor;
  photos: Photo[];
  caption: string;
  likeCount: number;
  commentCount: number;
  edited: boolean;
  hidden: boolean;
  createdAt: string;
  tags: (Omit<PostTag, 'product'> & { productId: string })[];
  followed: boolean;
  liked: boolean;
  saved: boolean;
  /** Makes the row differ once a tagged product may have changed, so that its kept JSON is not used. */
  catalogVersion: number;
}

/** All that the database says of a post for one viewer, as the JSON of a StoredPost. */
export interface PostRow {
  stored: string;
}

const tagsOfPost = sql`(
  select coalesce(json_agg(json_build_object(
    'productId', tag.product_id,
    'lowestAsk', (select lowest_ask from product_listings where product_id = tag.product_id),
    'pin', tag.pin,
    'purchase', case when tag.purchased_size is not null then json_build_object('size', tag.purchased_size, 'fit', tag.fit) end
  ) order by tag.position), '[]')
  from post_tags tag where tag.post_seq = posts.seq)`;

// A scalar subquery stays one index probe. `exists` may be planned as a hash of all the viewer's rows.
const markedBy = (viewerId: Expression<ViewerId>, table: 'post_likes' | 'post_saves') =>
  sql<boolean>`coalesce((select true from ${sql.table(table)} where post_seq = posts.seq and user_id = ${viewerId}), false)`;

/** Selects a PostRow from `posts`. */
export const postColumns = (viewerId: Expression<ViewerId>) => sql`(
  select to_json(post)::text from (
    select id, author_id "authorId", photos, caption, like_count "likeCount", comment_count "commentCount", edited, hidden,
      created_at "createdAt", ${authorBrief('posts.authorId')} author, ${tagsOfPost} tags,
      ${followedBy(viewerId, 'posts.authorId')} followed,
      ${markedBy(viewerId, 'post_likes')} liked, ${markedBy(viewerId, 'post_saves')} saved,
      (select version from catalog_version) "catalogVersion") post) as stored`;

/** Completes the rows with their tagged products. */
export async function showPosts(ctx: Context, postRows: PostRow[]) {
  const rows = postRows.map(({ stored }) => JSON.parse(stored) as StoredPost);
  const productIdsOf = ({ tags }: StoredPost) => tags.map(({ productId }) => productId);
  const factsOf = await productFacts(ctx, rows.flatMap(productIdsOf));
  return rows.map((post) => ({
    ...post,
    createdAt: new Date(post.createdAt),
    author: { followed: post.followed, ...post.author },
    photoUrls: post.photos.map(({ url }) => url),
    productIds: productIdsOf(post),
    tags: post.tags.map((tag) => ({ product: factsOf(tag.productId), ...tag })),
  }));
}

export async function readPost(ctx: Context, viewerId: ViewerId, postId: string) {
  const { seq } = await findPost(ctx, viewerId, postId);
  const { rows } =
    await sql<PostRow>`select ${postColumns(sql.val(viewerId))} from posts where seq = ${seq}`.execute(
      ctx.db,
    );
  return found((await showPosts(ctx, rows))[0]);
}
