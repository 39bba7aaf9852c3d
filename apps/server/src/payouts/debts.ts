import type { DebtReason } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { accountHold } from '../accounts/index.ts';
import { postEntries } from '../ledger/index.ts';
import type { Context } from '../platform/context.ts';

/** What the seller owes, locked until the transaction ends. */
export async function lockOwed(ctx: Context, sellerId: string): Promise<number> {
  const { owed } = await ctx.db
    .insertInto('sellerBalances')
    .values({ sellerId, owed: 0 })
    .onConflict((conflict) => conflict.column('sellerId').doUpdateSet({ sellerId }))
    .returning('owed')
    .executeTakeFirstOrThrow();
  return owed;
}

/** The caller holds `lockOwed`, and posts the same amount to `seller_debt`. */
export async function changeOwed(
  ctx: Context,
  change: { sellerId: string; amount: number; reason: DebtReason; refId: string },
): Promise<void> {
  if (change.amount === 0) return;
  await ctx.db
    .with('recorded', (db) =>
      db.insertInto('debts').values({ ...change, id: newId(), createdAt: ctx.clock.now() }),
    )
    .updateTable('sellerBalances')
    .set((eb) => ({ owed: eb('owed', '+', change.amount) }))
    .where('sellerId', '=', change.sellerId)
    .execute();
}

const EARNED_BY = { return_shipping: 'shipping', storage_fee: 'fees' } as const;

/** Adds to what comes off the seller's next payout. Once per `refId`, in the caller's transaction. */
export async function addDebt(
  ctx: Context,
  debt: { sellerId: string; amount: number; reason: keyof typeof EARNED_BY; refId: string },
): Promise<void> {
  const { sellerId, amount, reason, refId } = debt;
  // A parcel can arrive after its seller has left, and then nobody is there to pay.
  if (!(await accountHold(ctx, sellerId).executeTakeFirst())) return;
  await lockOwed(ctx, sellerId);
  await changeOwed(ctx, debt);
  await postEntries(ctx, {
    key: `${reason}:${refId}`,
    refId,
    lines: { seller_debt: amount, [EARNED_BY[reason]]: -amount },
  });
}
