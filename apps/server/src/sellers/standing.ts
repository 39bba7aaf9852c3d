import { standingAt } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';

/** As of now, whether or not the sweep has ended a served ban. */
export async function readSeller(ctx: Context, userId: string) {
  const seller = await ctx.db
    .selectFrom('sellers')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    ...standingAt(seller ?? { penaltyPoints: 0, bannedUntil: null }, ctx.clock.now()),
    isStorageSeller: seller?.isStorageSeller ?? false,
  };
}

export async function assertMaySell(ctx: Context, userId: string): Promise<void> {
  const { bannedUntil } = await readSeller(ctx, userId);
  if (bannedUntil) throw new Refusal('selling_banned', { until: bannedUntil.toISOString() });
}

export async function markStorageSeller(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .insertInto('sellers')
    .values({ userId, isStorageSeller: true })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ isStorageSeller: true }))
    .execute();
}
