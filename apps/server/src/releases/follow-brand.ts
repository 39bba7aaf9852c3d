import { Id } from '@hanjeong/contract';
import { NIL } from 'uuid';
import { holdAccount } from '../accounts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';

export async function readBrandFollow(ctx: Context, userId: string, brandId: string) {
  const follow = await ctx.db
    .selectFrom('brandFollows')
    .select('brandId')
    .where((eb) => eb.and({ userId, brandId }))
    .executeTakeFirst();
  return { following: follow !== undefined };
}

export const followBrand = (outer: Context, userId: string, brandId: string, following: boolean) =>
  inTransaction(outer, async (ctx) => {
    await holdAccount(ctx, userId);
    found(await ctx.db.selectFrom('brands').select('id').where('id', '=', brandId).executeTakeFirst());
    const change = following
      ? ctx.db
          .insertInto('brandFollows')
          .values({ userId, brandId })
          .onConflict((conflict) => conflict.doNothing())
      : ctx.db.deleteFrom('brandFollows').where((eb) => eb.and({ userId, brandId }));
    await change.execute();
    return { following };
  });

export async function listFollowedBrands(
  ctx: Context,
  userId: string,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const brands = await ctx.db
    .selectFrom('brandFollows')
    .innerJoin('brands', 'brands.id', 'brandFollows.brandId')
    .select(['id', 'nameKo', 'nameEn'])
    .where('userId', '=', userId)
    .where('brandId', '>', decodeCursor(cursor, Id) ?? NIL)
    .orderBy('brandId')
    .limit(limit + 1)
    .execute();
  const named = brands.map((brand) => ({ ...brand, name: brand.nameKo ?? brand.nameEn ?? '' }));
  return toPage(named, limit, ({ id }) => id);
}
