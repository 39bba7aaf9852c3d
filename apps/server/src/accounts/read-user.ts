import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';

export async function readUser(ctx: Context, userId: string) {
  const user = found(
    await ctx.db
      .selectFrom('users')
      .leftJoin('sellers', 'sellers.userId', 'users.id')
      .selectAll('users')
      .select(['penaltyPoints', 'bannedUntil', 'isStorageSeller'])
      .where('id', '=', userId)
      .executeTakeFirst(),
  );
  return { ...user, penaltyPoints: user.penaltyPoints ?? 0, isStorageSeller: user.isStorageSeller ?? false };
}
