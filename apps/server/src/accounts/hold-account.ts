import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';

const living = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('users').select('id').where('id', '=', userId).where('deletedAt', 'is', null);

/** The query of `holdAccount`, for a larger statement. It gives no row if the account is deleted. */
export const accountHold = (ctx: Context, userId: string) => living(ctx, userId).forShare();

/**
 * Keeps the account from being deleted until the transaction ends, and refuses one that already is.
 * Call it before giving the user a new obligation, after any book lock.
 */
export async function holdAccount(ctx: Context, userId: string): Promise<void> {
  if (!(await accountHold(ctx, userId).executeTakeFirst())) throw new Refusal('account_deleted');
}

/** Waits for every holder, and makes later ones wait until the transaction ends. */
export async function lockAccount(ctx: Context, userId: string): Promise<void> {
  if (!(await living(ctx, userId).forNoKeyUpdate().executeTakeFirst())) throw new Refusal('account_deleted');
}
