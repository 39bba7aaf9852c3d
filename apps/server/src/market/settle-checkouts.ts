import { readOutcomes } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import { finishPurchase } from './buy-now.ts';
import { finishRaise } from './change-price.ts';
import { settleCheckout, type Finish } from './checkout.ts';
import { finishBid } from './place-bid.ts';
import { finishRenewal } from './renew-holds.ts';
import { finishSale } from './sell-now.ts';
import type { Intent } from './tables.ts';

const FINISHERS: { [Kind in Intent['kind']]: Finish<Kind, unknown> } = {
  buy: finishPurchase,
  sell: finishSale,
  bid: finishBid,
  raise: finishRaise,
  renew: finishRenewal,
};

/** Finishes the checkouts that a silent gateway or a crash left behind, once their payments have an outcome. */
export async function settleCheckouts(ctx: Context): Promise<void> {
  const checkouts = await ctx.db.selectFrom('checkouts').selectAll().execute();
  const outcomes = await readOutcomes(
    ctx,
    checkouts.map(({ paymentId }) => paymentId),
  );
  await Promise.all(
    checkouts.map(async (checkout) => {
      const outcome = outcomes.get(checkout.paymentId);
      if (!outcome || outcome.state === 'pending') return;
      const finish = FINISHERS[checkout.intent.kind] as Finish<Intent['kind'], unknown>;
      await settleCheckout(ctx, checkout, outcome, finish).catch((err: unknown) =>
        ctx.log.error({ err, paymentId: checkout.paymentId }, 'checkout could not be settled'),
      );
    }),
  );
}
