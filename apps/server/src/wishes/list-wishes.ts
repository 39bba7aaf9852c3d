import { Id } from '@hanjeong/contract';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { listingCard } from '../shop/index.ts';

export const wishesOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('wishes')
    .innerJoin('products', 'products.id', 'wishes.productId')
    .select([
      'wishes.id',
      'productId',
      'size',
      'targetPrice',
      'wishes.createdAt',
      sql<boolean>`products.archived_at is not null`.as('archived'),
      listingCard('wishes.productId', sql.ref('wishes.size')).as('product'),
    ])
    .where('userId', '=', userId);

export async function listWishes(
  ctx: Context,
  userId: string,
  { productId, cursor, limit }: { productId?: string; cursor?: string; limit: number },
) {
  const before = decodeCursor(cursor, Id);
  let wishes = wishesOf(ctx, userId);
  if (productId) wishes = wishes.where('productId', '=', productId);
  if (before) wishes = wishes.where('wishes.id', '<', before);
  return toPage(
    await wishes
      .orderBy('wishes.id', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
}
