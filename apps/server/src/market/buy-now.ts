import { buyerTotal } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { paymentInsert } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import type { KeyedRequest } from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { openTrade, type PresentedTrade } from '../trades/index.ts';
import { requote, tellWatchers } from './books.ts';
import { completeCheckout, underKeyAndBook, type Finish } from './checkout.ts';
import { claimBest, matchOrder, releaseClaim, sellFromStorage } from './matching.ts';
import { readBuyerTerms, type Terms } from './read-terms.ts';

export const finishPurchase: Finish<'buy', PresentedTrade> = async (ctx, checkout, outcome) => {
  const { orderId, bookId, userId, paymentId, intent } = checkout;
  if (outcome.state === 'declined') {
    await releaseClaim(ctx, orderId);
    await requote(ctx, [bookId]);
    return { answer: new Refusal('payment_declined', { reason: outcome.reason }) };
  }
  const id = newId();
  const ask = await matchOrder(ctx, orderId, id);
  const trade = await openTrade(
    ctx,
    {
      id,
      productId: ask.productId,
      size: ask.size,
      price: ask.price,
      buyerId: userId,
      sellerId: ask.userId,
      askId: orderId,
      paymentId,
      address: intent.address,
      returnAddress: ask.address,
      storage: ask.storageUnitId ? await sellFromStorage(ctx, ask.storageUnitId) : undefined,
    },
    'buyer',
  );
  tellWatchers(ctx, [trade]);
  return { answer: trade };
};

export async function buyNow(ctx: Context, request: KeyedRequest, terms: Terms & { fast?: boolean }) {
  const { userId, key } = request;
  const { bookId, address, card } = await readBuyerTerms(ctx, userId, terms);
  const paymentId = newId();
  const intent = { kind: 'buy', address } as const;
  const payment = { id: paymentId, userId, card, purpose: 'purchase', status: 'charging' } as const;
  // The charge and the checkout are recorded by the statement that claims, to keep the book's lock short.
  const records = sql`,
    payment as (${paymentInsert(ctx, payment, sql`select price + ${buyerTotal(0)} from claim`)}),
    checkout as (
      insert into checkouts (payment_id, book_id, order_id, user_id, request_key, intent)
      select ${paymentId}, ${bookId}, id, ${userId}, ${key}, ${asJson(intent)} from claim)`;
  const taker = { userId, bookId, side: 'ask', price: terms.price, fast: terms.fast } as const;
  const ask = await underKeyAndBook(ctx, request, bookId, (ctx) => claimBest(ctx, taker, records));
  return completeCheckout(
    ctx,
    request,
    {
      checkout: { paymentId, bookId, orderId: ask.id, userId, requestKey: key, intent },
      attempt: {
        id: paymentId,
        status: payment.status,
        amount: buyerTotal(ask.price),
        cardToken: card.token,
      },
    },
    finishPurchase,
  );
}
