import { MAX_WISHES } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { holdAccount } from '../accounts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, invalidInput, Refusal } from '../platform/refusal.ts';
import { wishesOf } from './list-wishes.ts';

export function saveWish(
  ctx: Context,
  userId: string,
  wish: { productId: string; size: string | null; targetPrice: number | null },
) {
  return inTransaction(ctx, async (ctx) => {
    await holdAccount(ctx, userId);
    const { sizes } = found(
      await ctx.db
        .selectFrom('products')
        .select('sizes')
        .where('id', '=', wish.productId)
        .where('archivedAt', 'is', null)
        .executeTakeFirst(),
    );
    if (wish.size !== null && !sizes.includes(wish.size))
      throw invalidInput('size', 'is not a size of this product');

    const offeredId = newId();
    const { id } = await ctx.db
      .insertInto('wishes')
      .values({ ...wish, id: offeredId, userId, createdAt: ctx.clock.now() })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'productId', 'size']).doUpdateSet({
          targetPrice: wish.targetPrice,
          // A new target may speak again; saving the same one twice does not.
          targetReachedAt: sql`case when wishes.target_price = excluded.target_price then wishes.target_reached_at end`,
        }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    const isOverLimit = () =>
      ctx.db
        .selectFrom('wishes')
        .select('id')
        .where('userId', '=', userId)
        .offset(MAX_WISHES)
        .limit(1)
        .executeTakeFirst();
    if (id === offeredId && (await isOverLimit())) throw new Refusal('wishlist_full', { limit: MAX_WISHES });
    return wishesOf(ctx, userId).where('wishes.id', '=', id).executeTakeFirstOrThrow();
  });
}
