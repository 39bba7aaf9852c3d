import type { Fit } from '@hanjeong/rules';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { pageOfTrades } from '../trades/index.ts';

export const receivedBy = ({ db }: Context, buyerId: string) =>
  db.selectFrom('trades').where('buyerId', '=', buyerId).where('status', '=', 'delivered');

export function listPurchases(
  ctx: Context,
  buyerId: string,
  { productId, ...paging }: { productId?: string; limit: number; cursor?: string },
) {
  const purchases = receivedBy(ctx, buyerId).select([
    'id',
    'createdAt',
    'size',
    productBrief('trades.productId').as('product'),
  ]);
  return pageOfTrades(productId ? purchases.where('productId', '=', productId) : purchases, 'desc', paging);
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
