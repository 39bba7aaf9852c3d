import { buyerTotal } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { recordCapture, voidHolds } from '../payments/index.ts';
import { assertPayoutAccount } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import type { KeyedRequest } from '../platform/idempotency.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { assertMaySell } from '../sellers/index.ts';
import { claimUnit, releaseUnit } from '../storage/index.ts';
import { openTrade, type PresentedTrade } from '../trades/index.ts';
import { requote, tellWatchers } from './books.ts';
import { completeCheckout, recordCheckout, underKeyAndBook, type Finish, type Started } from './checkout.ts';
import { endOrders } from './end-orders.ts';
import { claimBest, matchOrder, releaseClaim, sellFromStorage } from './matching.ts';
import { findChangeable } from './read-orders.ts';
import { readTerms, type Terms } from './read-terms.ts';
import type { Checkout } from './tables.ts';

type Sale = Omit<Checkout<'sell'>, 'paymentId' | 'orderId'>;

/** Claims the best bid and records the capture of its hold. It has written nothing if it refuses. */
async function startSale(ctx: Context, sale: Sale): Promise<Started<'sell'>> {
  const { userId, bookId, intent } = sale;
  await assertMaySell(ctx, userId);
  const bid = await claimBest(ctx, { userId, bookId, side: 'bid', price: intent.price });
  const attempt = await recordCapture(ctx, found(bid.paymentId), buyerTotal(bid.price));
  return recordCheckout(ctx, attempt, { ...sale, orderId: bid.id });
}

interface SaleTerms extends Terms {
  storageUnitId?: string;
  askId?: string;
}

/** A listed item is held by claiming its ask, so that the listing survives a sale that falls through. */
async function holdItem(ctx: Context, sellerId: string, bookId: number, terms: SaleTerms) {
  const { askId, storageUnitId: unitId, productId, size } = terms;
  if (!askId && !unitId) return {};
  if (askId) await findChangeable(ctx, { id: askId, userId: sellerId, side: 'ask' });
  const ask = await ctx.db
    .updateTable('orders')
    .set({ claimed: true })
    .where((eb) => eb.and({ id: askId, storageUnitId: unitId, userId: sellerId, bookId }))
    .where(sql<boolean>`status = 'active' and not claimed`)
    .returning(['id', 'storageUnitId', 'address'])
    .executeTakeFirst();
  if (ask) {
    const address = terms.addressId ? null : ask.address;
    return { askId: ask.id, unitId: ask.storageUnitId ?? undefined, ...(address && { address }) };
  }
  if (askId || !unitId) throw new Refusal('not_found');
  await claimUnit(ctx, { unitId, sellerId, productId, size });
  return { unitId };
}

async function giveUp(ctx: Context, { bookId, intent: { askId, unitId } }: Sale, answer: Refusal) {
  if (askId) await releaseClaim(ctx, askId);
  else if (unitId) await releaseUnit(ctx, unitId);
  await requote(ctx, [bookId]);
  return { answer };
}

async function openSale(ctx: Context, { orderId, userId, paymentId, intent }: Checkout<'sell'>) {
  const id = newId();
  const bid = await matchOrder(ctx, orderId, id);
  if (bid.paymentId && bid.paymentId !== paymentId) await voidHolds(ctx, [bid.paymentId]);
  if (intent.askId) await matchOrder(ctx, intent.askId, id, bid.price);
  const trade = await openTrade(
    ctx,
    {
      id,
      productId: bid.productId,
      size: bid.size,
      price: bid.price,
      buyerId: bid.userId,
      sellerId: userId,
      askId: intent.askId,
      bidId: orderId,
      paymentId,
      address: bid.address,
      returnAddress: intent.address,
      storage: intent.unitId ? await sellFromStorage(ctx, intent.unitId) : undefined,
    },
    'seller',
  );
  tellWatchers(ctx, [trade]);
  return trade;
}

export const finishSale: Finish<'sell', PresentedTrade> = async (ctx, checkout, outcome) => {
  if (outcome.state === 'approved') return { answer: await openSale(ctx, checkout) };
  const { orderId, bookId } = checkout;
  await releaseClaim(ctx, orderId);
  if (outcome.reason === 'no_answer') {
    // Silence is not the bidder's fault. Their hold is being given back, so the bid needs a new one.
    await ctx.db.updateTable('orders').set({ renewAt: ctx.clock.now() }).where('id', '=', orderId).execute();
    return giveUp(ctx, checkout, new Refusal('payment_declined', { reason: outcome.reason }));
  }
  await endOrders(ctx, [bookId], sql`orders.id = ${orderId}`, 'card_declined');
  try {
    return { next: await startSale(ctx, checkout) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return giveUp(ctx, checkout, error as Refusal);
  }
};

export async function sellNow(ctx: Context, request: KeyedRequest, terms: SaleTerms) {
  const { userId, key } = request;
  const { bookId, address } = await readTerms(ctx, userId, terms);
  await assertPayoutAccount(ctx, userId);
  const started = await underKeyAndBook(ctx, request, bookId, async (ctx) => {
    const item = await holdItem(ctx, userId, bookId, terms);
    return startSale(ctx, {
      userId,
      bookId,
      requestKey: key,
      intent: { kind: 'sell', address, price: terms.price, ...item },
    });
  });
  return completeCheckout(ctx, request, started, finishSale);
}
