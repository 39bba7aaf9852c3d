import { Id } from '@hanjeong/contract';
import type { Fit } from '@hanjeong/rules';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';

export const receivedBy = ({ db }: Context, buyerId: string) =>
  db.selectFrom('trades').where('buyerId', '=', buyerId).where('status', '=', 'delivered');

export async function listPurchases(
  ctx: Context,
  buyerId: string,
  { productId, limit, cursor }: { productId?: string; limit: number; cursor?: string },
) {
  const before = decodeCursor(cursor, Id);
  let purchases = receivedBy(ctx, buyerId).select([
    'id',
    'size',
    productBrief('trades.productId').as('product'),
  ]);
  if (productId) purchases = purchases.where('productId', '=', productId);
  if (before) purchases = purchases.where('id', '<', before);
  return toPage(
    await purchases
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
}

/** Each buyer's latest word on a product counts once. */
export async function summariseFit({ db }: Context, productId: string): Promise<Record<Fit, number>> {
  const { rows } = await sql<{ fit: Fit; buyers: number }>`
    select fit, count(*) as buyers from (
      select distinct on (author_id) fit from post_tags join posts on posts.seq = post_seq
      where product_id = ${productId} and fit is not null and not hidden
      order by author_id, posts.seq desc
    ) latest group by fit`.execute(db);
  return { small: 0, true: 0, large: 0, ...Object.fromEntries(rows.map(({ fit, buyers }) => [fit, buyers])) };
}
