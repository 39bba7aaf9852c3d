import { Id } from '@hanjeong/contract';
import type { Language } from '@hanjeong/rules';
import { v4 as randomId } from 'uuid';
import { holdAccount } from '../accounts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { sameSecret, sign } from '../platform/secrets.ts';

/** Signed, so that the link can be shown again while a copy of the database alone does not give it. */
const tokenOf = (ctx: Context, id: string) => `${id}.${sign(ctx.keyFor('release calendar'), id)}`;

export async function readCalendarLink(ctx: Context, userId: string) {
  const calendar = await ctx.db
    .selectFrom('releaseCalendars')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { path: calendar ? `/calendars/${tokenOf(ctx, calendar.id)}/releases.ics` : null };
}

export const makeCalendarLink = (outer: Context, userId: string, language: Language) =>
  inTransaction(outer, async (ctx) => {
    await holdAccount(ctx, userId);
    await ctx.db
      .insertInto('releaseCalendars')
      .values({ id: randomId(), userId, language })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ language }))
      .execute();
    return readCalendarLink(ctx, userId);
  });

export const revokeCalendarLink = (ctx: Context, userId: string) =>
  ctx.db.deleteFrom('releaseCalendars').where('userId', '=', userId).execute();

export async function calendarOfToken(ctx: Context, token: string) {
  const id = Id.safeParse(token.split('.')[0]).data;
  if (!id || !sameSecret(token, tokenOf(ctx, id))) return undefined;
  return ctx.db.selectFrom('releaseCalendars').selectAll().where('id', '=', id).executeTakeFirst();
}
