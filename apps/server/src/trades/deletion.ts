import type { Context } from '../platform/context.ts';

/** A trade is open until it has ended and its item, if any, has left the centre. */
export async function tradesDeletionBlockers(ctx: Context, userId: string) {
  const { count } = await ctx.db
    .selectFrom('trades')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) =>
      eb.or([
        eb.or({ buyerId: userId, sellerId: userId }).and('endedAt', 'is', null),
        eb.and({ sellerId: userId, returnStatus: 'due' }),
      ]),
    )
    .executeTakeFirstOrThrow();
  return count > 0 ? [{ code: 'open_trades' as const, count }] : [];
}
