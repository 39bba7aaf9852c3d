import type { Context } from '../platform/context.ts';

export async function removeWish(ctx: Context, userId: string, wishId: string): Promise<void> {
  await ctx.db.deleteFrom('wishes').where('userId', '=', userId).where('id', '=', wishId).execute();
}

export async function eraseWishesData(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('wishes').where('userId', '=', userId).execute();
}
