import { buyerTotal } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { holdAccount } from '../accounts/index.ts';
import { recordPayment, voidHolds } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import type { KeyedRequest } from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { completeCheckout, recordCheckout, refusalFrom, underKeyAndBook, type Finish } from './checkout.ts';
import { refuseCrossing } from './open-orders.ts';
import type { ShownOrder } from './read-orders.ts';
import { readBuyerTerms, refuseClosed, type Terms } from './read-terms.ts';
import { addOrder, holdFields } from './write-orders.ts';

export const finishBid: Finish<'bid', ShownOrder> = async (ctx, checkout, outcome) => {
  if (outcome.state === 'declined')
    return { answer: new Refusal('payment_declined', { reason: outcome.reason }) };
  const { orderId: id, bookId, userId, paymentId, intent } = checkout;
  const { address, price, expiresInDays } = intent;
  const proposal = { side: 'bid', userId, bookId, price } as const;
  const refusal = await refusalFrom(async () => {
    await holdAccount(ctx, userId);
    await refuseClosed(ctx, bookId);
    await refuseCrossing(ctx, proposal);
  });
  if (refusal) {
    await voidHolds(ctx, [paymentId]);
    return { answer: refusal };
  }
  const hold = holdFields(ctx, paymentId, outcome.lapsesAt);
  return { answer: await addOrder(ctx, { ...proposal, ...hold, id, address, expiresInDays }) };
};

export async function placeBid(
  ctx: Context,
  request: KeyedRequest,
  terms: Terms & { expiresInDays: number },
) {
  const { userId, key } = request;
  const { price, expiresInDays } = terms;
  const { bookId, address, card } = await readBuyerTerms(ctx, userId, terms);
  const started = await underKeyAndBook(ctx, request, bookId, async (ctx) => {
    await refuseCrossing(ctx, { side: 'bid', userId, bookId, price });
    const amount = buyerTotal(price);
    const attempt = await recordPayment(ctx, { userId, card, amount, purpose: 'bid', status: 'holding' });
    return recordCheckout<'bid'>(ctx, attempt, {
      bookId,
      orderId: newId(),
      userId,
      requestKey: key,
      intent: { kind: 'bid', address, price, expiresInDays },
    });
  });
  return completeCheckout(ctx, request, started, finishBid);
}
