import { v7 as newId } from 'uuid';
import { attachPhotos } from '../media/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { refuseBlockedWords } from '../word-filter/index.ts';
import { indexHashtags } from './hashtags.ts';
import { readPost } from './read-posts.ts';
import { admit } from './standing.ts';
import { tagProducts, type Tagging } from './tag-products.ts';

interface NewPost extends Tagging {
  photoUrls: string[];
  caption: string;
  termsAccepted: boolean;
}

export function publishPost(ctx: Context, authorId: string, draft: NewPost) {
  return inTransaction(ctx, async (ctx) => {
    await admit(ctx, authorId, 'post', draft.termsAccepted);
    await refuseBlockedWords(ctx, draft.caption);
    const photos = await attachPhotos(ctx, authorId, draft.photoUrls, 'public');
    const post = await ctx.db
      .insertInto('posts')
      .values({
        id: newId(),
        authorId,
        photos: asJson(photos),
        caption: draft.caption,
        createdAt: ctx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await tagProducts(ctx, post, draft);
    await indexHashtags(ctx, [post]);
    return readPost(ctx, authorId, post.id);
  });
}
