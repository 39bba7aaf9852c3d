import { v7 as newId } from 'uuid';
import { findAddress, holdAccount } from '../accounts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { assertMaySell } from '../sellers/index.ts';
import { readOwnRequest } from './read-requests.ts';

interface Line {
  productId: string;
  size: string;
  quantity: number;
}

async function checkLines(ctx: Context, lines: Line[]) {
  // The share lock keeps a size from being edited away before the units are written.
  const products = await ctx.db
    .selectFrom('products')
    .select(['id', 'sizes', 'archivedAt'])
    .where(
      'id',
      'in',
      lines.map(({ productId }) => productId),
    )
    .orderBy('id')
    .forShare()
    .execute();
  for (const { productId, size } of lines) {
    const product = found(products.find(({ id }) => id === productId.toLowerCase()));
    if (product.archivedAt) throw new Refusal('trading_closed');
    if (!product.sizes.includes(size)) throw new Refusal('size_not_offered');
  }
}

export function requestStorage(ctx: Context, sellerId: string, lines: Line[]) {
  return inTransaction(ctx, async (ctx) => {
    await holdAccount(ctx, sellerId);
    await assertMaySell(ctx, sellerId);
    await checkLines(ctx, lines);
    // A rejected unit goes back to this address.
    const address = await findAddress(ctx, sellerId);
    if (!address) throw new Refusal('address_needed');
    const requestId = newId();
    const status = 'requested' as const;
    await ctx.db
      .insertInto('storageRequests')
      .values({ id: requestId, sellerId, status, returnAddress: asJson(address), createdAt: ctx.clock.now() })
      .execute();
    const units = lines.flatMap(({ quantity, ...item }) =>
      Array.from({ length: quantity }, () => ({ ...item, id: newId(), requestId, sellerId, status })),
    );
    await ctx.db.insertInto('storageUnits').values(units).execute();
    return readOwnRequest(ctx, sellerId, requestId);
  });
}
