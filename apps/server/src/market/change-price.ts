import { buyerTotal, type OrderSide } from '@hanjeong/rules';
import { holdAccount } from '../accounts/index.ts';
import { recordRepeat, voidHolds } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import { answerRequest, type KeyedRequest } from '../platform/idempotency.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { assertMaySell } from '../sellers/index.ts';
import { completeCheckout, recordCheckout, refusalFrom, underKeyAndBook, type Finish } from './checkout.ts';
import { refuseCrossing } from './open-orders.ts';
import { findChangeable, findOrder, type OwnOrder, type ShownOrder } from './read-orders.ts';
import { refuseClosed } from './read-terms.ts';
import { holdFields, moveOrder, type NewPrice } from './write-orders.ts';

async function checkMove(ctx: Context, own: OwnOrder, price: number) {
  if (own.side === 'ask') await assertMaySell(ctx, own.userId);
  const order = await findChangeable(ctx, own);
  await refuseClosed(ctx, order.bookId);
  await refuseCrossing(ctx, { ...order, price });
  return order;
}

export const finishRaise: Finish<'raise', ShownOrder> = async (ctx, checkout, outcome) => {
  if (outcome.state === 'declined')
    return { answer: new Refusal('payment_declined', { reason: outcome.reason }) };
  const { orderId: id, userId, paymentId, intent } = checkout;
  const own = { id, userId, side: 'bid' } as const;
  const refusal = await refusalFrom(async () => {
    await holdAccount(ctx, userId);
    await checkMove(ctx, own, intent.price);
  });
  if (refusal) {
    await voidHolds(ctx, [paymentId]);
    return { answer: refusal };
  }
  const bid = await findOrder(ctx, own);
  await voidHolds(ctx, [found(bid.paymentId)]);
  return { answer: await moveOrder(ctx, bid, intent, holdFields(ctx, paymentId, outcome.lapsesAt)) };
};

export async function changePrice(
  ctx: Context,
  request: KeyedRequest,
  { side, id }: { side: OrderSide; id: string },
  change: NewPrice,
): Promise<ShownOrder> {
  const { userId, key } = request;
  const own = { id, side, userId };
  const { bookId } = await findOrder(ctx, own);
  const step = await underKeyAndBook(ctx, request, bookId, async (ctx) => {
    const order = await checkMove(ctx, own, change.price);
    if (order.paymentId && change.price > order.price) {
      const hold = { amount: buyerTotal(change.price), status: 'holding' } as const;
      return recordCheckout<'raise'>(ctx, await recordRepeat(ctx, order.paymentId, hold), {
        bookId,
        orderId: order.id,
        userId,
        requestKey: key,
        intent: { kind: 'raise', ...change },
      });
    }
    const moved = await moveOrder(ctx, order, change);
    await answerRequest(ctx, request, moved);
    return moved;
  });
  return 'checkout' in step ? completeCheckout(ctx, request, step, finishRaise) : step;
}
