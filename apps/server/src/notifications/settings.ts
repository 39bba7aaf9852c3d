import type { NotificationType } from '@hanjeong/contract';
import type { Context } from '../platform/context.ts';

export async function readNotificationSettings({ db }: Context, userId: string) {
  const settings: Record<NotificationType, boolean> = {
    trade: true,
    match: true,
    release: true,
    style: true,
  };
  const muted = await db
    .selectFrom('mutedNotifications')
    .select('type')
    .where('userId', '=', userId)
    .execute();
  for (const { type } of muted) settings[type] = false;
  return settings;
}

export async function switchNotifications(ctx: Context, userId: string, type: NotificationType, on: boolean) {
  await (
    on
      ? ctx.db.deleteFrom('mutedNotifications').where('userId', '=', userId).where('type', '=', type)
      : ctx.db
          .insertInto('mutedNotifications')
          .values({ userId, type })
          .onConflict((conflict) => conflict.doNothing())
  ).execute();
  return readNotificationSettings(ctx, userId);
}
