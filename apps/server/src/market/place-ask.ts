import { v7 as newId } from 'uuid';
import { assertPayoutAccount } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import { answerRequest, type KeyedRequest } from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { assertMaySell } from '../sellers/index.ts';
import { listUnits } from '../storage/index.ts';
import { underKeyAndBook } from './checkout.ts';
import { refuseCrossing } from './open-orders.ts';
import { readTerms, type Terms } from './read-terms.ts';
import { addOrder } from './write-orders.ts';

export async function placeAsk(
  ctx: Context,
  request: KeyedRequest,
  terms: Terms & { expiresInDays: number; storageUnitId?: string },
) {
  const { userId } = request;
  const { price, expiresInDays, storageUnitId } = terms;
  const { bookId, address } = await readTerms(ctx, userId, terms);
  await assertPayoutAccount(ctx, userId);
  return underKeyAndBook(ctx, request, bookId, async (ctx) => {
    await assertMaySell(ctx, userId);
    const proposal = { side: 'ask', userId, bookId, price } as const;
    await refuseCrossing(ctx, proposal);
    if (storageUnitId) {
      const [unit] = await listUnits(ctx, userId, [storageUnitId]);
      if (unit?.productId !== terms.productId.toLowerCase() || unit.size !== terms.size)
        throw new Refusal('unit_unavailable');
    }
    const ask = await addOrder(ctx, { ...proposal, id: newId(), address, expiresInDays, storageUnitId });
    await answerRequest(ctx, request, ask);
    return ask;
  });
}
