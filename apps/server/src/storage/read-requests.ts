import type { ProductBrief } from '@hanjeong/contract';
import { REQUEST_LAPSES_AFTER } from '@hanjeong/rules';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';

const items = sql<{ product: ProductBrief; size: string; quantity: number }[]>`(
  select json_agg(json_build_object('product', ${productBrief('line.productId')}, 'size', size, 'quantity', quantity) order by first)
  from (
    select product_id, size, count(*) as quantity, min(id::text) as first
    from storage_units where request_id = storage_requests.id group by product_id, size
  ) line)`;

export const selectRequests = (ctx: Context) =>
  ctx.db
    .selectFrom('storageRequests')
    .innerJoin('users', 'users.id', 'sellerId')
    .selectAll('storageRequests')
    .select([
      'users.nickname as sellerNickname',
      items.as('items'),
      sql<Date>`storage_requests.created_at + ${REQUEST_LAPSES_AFTER} * interval '1 millisecond'`.as(
        'lapsesAt',
      ),
    ]);

export const readOwnRequest = async (ctx: Context, sellerId: string, id: string) =>
  found(
    await selectRequests(ctx)
      .where('storageRequests.id', '=', id)
      .where('sellerId', '=', sellerId)
      .executeTakeFirst(),
  );
