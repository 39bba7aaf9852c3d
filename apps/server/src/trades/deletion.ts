import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';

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

export async function blankTradeAddresses({ db }: Context, userIds: string[]): Promise<void> {
  const blank = asJson({ recipient: '', phone: '', postcode: '', line1: '', line2: '' });
  await sql`update trades set address = ${blank} where buyer_id = any(${userIds}::uuid[])`.execute(db);
  await sql`update trades set return_address = ${blank} where seller_id = any(${userIds}::uuid[])`.execute(
    db,
  );
}
