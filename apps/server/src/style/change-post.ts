import { setPhotoVisibility } from '../media/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { refuseBlockedWords } from '../word-filter/index.ts';
import { indexHashtags } from './hashtags.ts';
import { readPost } from './read-posts.ts';
import { admit } from './standing.ts';
import { tagProducts, type Tagging } from './tag-products.ts';
import { lockPost } from './visibility.ts';

async function lockOwnPost(ctx: Context, authorId: string, postId: string) {
  const post = await lockPost(ctx, authorId, postId);
  if (post.authorId !== authorId) throw new Refusal('forbidden');
  return post;
}

export function editPost(
  ctx: Context,
  authorId: string,
  postId: string,
  { caption, ...tagging }: Tagging & { caption: string },
) {
  return inTransaction(ctx, async (ctx) => {
    await admit(ctx, authorId, 'edit');
    const post = await lockOwnPost(ctx, authorId, postId);
    await refuseBlockedWords(ctx, caption);
    await ctx.db.updateTable('posts').set({ caption, edited: true }).where('seq', '=', post.seq).execute();
    await tagProducts(ctx, post, tagging);
    await indexHashtags(ctx, [{ seq: post.seq, caption, hidden: false }]);
    return readPost(ctx, authorId, postId);
  });
}

export function deletePost(ctx: Context, authorId: string, postId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { seq, photos } = await lockOwnPost(ctx, authorId, postId);
    await indexHashtags(ctx, [{ seq, caption: '', hidden: true }]);
    await setPhotoVisibility(
      ctx,
      photos.map(({ url }) => url),
      'discarded',
    );
    await ctx.db.deleteFrom('posts').where('seq', '=', seq).execute();
  });
}
