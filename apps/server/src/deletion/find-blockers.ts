import type { DeletionBlocker } from '@hanjeong/rules';
import { readUser } from '../accounts/index.ts';
import { marketDeletionBlockers } from '../market/index.ts';
import { paymentsDeletionBlockers } from '../payments/index.ts';
import { payoutsDeletionBlockers } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import { storageDeletionBlockers } from '../storage/index.ts';
import { tradesDeletionBlockers } from '../trades/index.ts';

type Check = (ctx: Context, userId: string) => Promise<DeletionBlocker[]>;

/** An admin takes the roles away first, so that the console is never left without one. */
const staffBlockers: Check = async (ctx, userId) => {
  const { roles } = await readUser(ctx, userId);
  return roles.length > 0 ? [{ code: 'staff_roles', count: roles.length }] : [];
};

/** In the order that an obligation passes from one module to the next, so that one which moves meanwhile is still seen. */
const CHECKS: Check[] = [
  marketDeletionBlockers,
  tradesDeletionBlockers,
  storageDeletionBlockers,
  payoutsDeletionBlockers,
  paymentsDeletionBlockers,
  staffBlockers,
];

export async function findBlockers(ctx: Context, userId: string): Promise<DeletionBlocker[]> {
  const counts = new Map<DeletionBlocker['code'], number>();
  for (const check of CHECKS) {
    // A checkout and its payment are one thing that two modules report.
    for (const { code, count } of await check(ctx, userId))
      counts.set(code, Math.max(count, counts.get(code) ?? 0));
  }
  return [...counts].map(([code, count]) => ({ code, count }));
}
