import { addPoints, BAN_DAYS, BAN_POINTS, dayIn, kstDay, standingAt, type Standing } from '@hanjeong/rules';
import { notice, notificationKind, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { eachAlone } from '../platform/each-alone.ts';

const banned = notificationKind<{ until: string }>({
  kind: 'selling_banned',
  type: 'trade',
  link: () => '/trades?side=sell',
  word: {
    ko: ({ until }) => [
      `판매가 ${BAN_DAYS}일간 제한돼요`,
      `페널티가 ${BAN_POINTS}점이 되어 판매 입찰이 취소되고 ${dayIn('ko', until)}까지 판매할 수 없어요. 진행 중인 거래와 구매는 그대로예요.`,
    ],
    en: ({ until }) => [
      `Selling is paused for ${BAN_DAYS} days`,
      `At ${BAN_POINTS} penalty points your asks are cancelled and you cannot sell until ${dayIn('en', until)}. Open trades and buying go on.`,
    ],
  },
});

const banEnded = notificationKind<object>({
  kind: 'selling_ban_ended',
  type: 'trade',
  link: () => '/trades?side=sell',
  word: {
    ko: () => ['다시 판매할 수 있어요', '판매 제한이 풀렸어요.'],
    en: () => ['You can sell again', 'The pause on your selling has ended.'],
  },
});

async function changeStanding(ctx: Context, userId: string, change: (standing: Standing) => Standing) {
  // The upsert takes the row's lock whether or not it existed.
  const before = await ctx.db
    .insertInto('sellers')
    .values({ userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning(['penaltyPoints', 'bannedUntil'])
    .executeTakeFirstOrThrow();
  const standing = change(before);
  await ctx.db.updateTable('sellers').set(standing).where('userId', '=', userId).execute();
  const { bannedUntil } = standing;
  if (bannedUntil?.getTime() === before.bannedUntil?.getTime()) return;
  const to = { userId, refId: userId };
  await notify(ctx, [
    bannedUntil
      ? notice(banned, { ...to, data: { until: kstDay(bannedUntil) } })
      : notice(banEnded, { ...to, data: {} }),
  ]);
}

/** The third point starts a ban, and the market's sweep then cancels the seller's asks. */
export const penalize = (ctx: Context, userId: string): Promise<void> =>
  changeStanding(ctx, userId, (standing) => addPoints(standing, 1, ctx.clock.now()));

export const waivePoint = (ctx: Context, userId: string): Promise<void> =>
  changeStanding(ctx, userId, (standing) => addPoints(standing, -1, ctx.clock.now()));

export async function endServedBans(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const served = await ctx.db
    .selectFrom('sellers')
    .select('userId')
    .where('bannedUntil', '<=', now)
    .execute();
  await eachAlone(ctx, served, 'ban could not be ended', ({ userId }) =>
    inTransaction(ctx, (ctx) => changeStanding(ctx, userId, (standing) => standingAt(standing, now))),
  );
}
