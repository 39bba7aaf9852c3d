import type { PostPin } from '@hanjeong/contract';
import type { Fit } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { invalidInput, Refusal } from '../platform/refusal.ts';
import { receivedBy } from './purchases.ts';

export interface Tagging {
  productIds: string[];
  tagDetails: {
    productId: string;
    pin?: PostPin | null;
    purchase?: { size: string; fit?: Fit | null } | null;
  }[];
}

async function checkPurchases(ctx: Context, authorId: string, details: Tagging['tagDetails']) {
  const claimed = details.filter(({ purchase }) => purchase);
  if (claimed.length === 0) return;
  const received = await receivedBy(ctx, authorId)
    .select(['productId', 'size'])
    .where(sql<boolean>`product_id = any(${claimed.map(({ productId }) => productId)}::uuid[])`)
    .execute();
  const isReceived = ({ productId, purchase }: (typeof claimed)[number]) =>
    received.some((trade) => trade.productId === productId && trade.size === purchase?.size);
  if (!claimed.every(isReceived)) throw new Refusal('purchase_unverified');
}

/** Replaces a post's tags, in the caller's transaction. */
export async function tagProducts(
  ctx: Context,
  post: { seq: number; authorId: string; photos: unknown[] },
  tagging: Tagging,
): Promise<void> {
  const productIds = [...new Set(tagging.productIds.map((id) => id.toLowerCase()))];
  const details = tagging.tagDetails.map((detail) => ({
    ...detail,
    productId: detail.productId.toLowerCase(),
  }));
  if (details.some(({ productId }) => !productIds.includes(productId)))
    throw invalidInput('tagDetails', 'names a product that is not in productIds');
  if (details.some(({ pin }) => pin && pin.photo >= post.photos.length))
    throw invalidInput('tagDetails', 'pins a tag to a photo that the post does not have');
  await checkPurchases(ctx, post.authorId, details);

  await ctx.db.deleteFrom('postTags').where('postSeq', '=', post.seq).execute();
  if (productIds.length === 0) return;
  const known = await ctx.db
    .selectFrom('products')
    .select('id')
    .where(sql<boolean>`id = any(${productIds}::uuid[])`)
    .execute();
  if (known.length < productIds.length) throw new Refusal('tag_unavailable');
  const tags = productIds.map((productId, position) => {
    const { pin, purchase } = details.find((detail) => detail.productId === productId) ?? {};
    return {
      postSeq: post.seq,
      productId,
      position,
      pin: pin ? asJson(pin) : null,
      purchasedSize: purchase?.size ?? null,
      fit: purchase?.fit ?? null,
    };
  });
  await ctx.db.insertInto('postTags').values(tags).execute();
}
