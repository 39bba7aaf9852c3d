import { isOver, remindersOf, type Language } from '@hanjeong/rules';
import { holdAccount } from '../accounts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { emitTo, userRoom } from '../platform/live/sockets.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { lockRelease, unlessDraft } from './lock-release.ts';
import { hasMutedReleases, sendReminder, wordReminder } from './send-reminder.ts';
import { showRelease } from './show-releases.ts';

/** Locks the release for a member's choice about it. Their other devices hear of it after the commit. */
export async function beginChoice(ctx: Context, userId: string, releaseId: string) {
  await holdAccount(ctx, userId);
  const release = found(unlessDraft(await lockRelease(ctx, releaseId)));
  emitTo(ctx, userRoom(userId), 'releaseChoice', { releaseId });
  return release;
}

const countAlert = (ctx: Context, id: string, change: 1 | -1) =>
  ctx.db
    .updateTable('releaseEvents')
    .set((eb) => ({ alertCount: eb('alertCount', '+', change) }))
    .where('id', '=', id)
    .execute();

export async function recordAlert(ctx: Context, userId: string, releaseEventId: string): Promise<void> {
  const added = await ctx.db
    .insertInto('releaseAlerts')
    .values({ releaseEventId, userId, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (added) await countAlert(ctx, releaseEventId, 1);
}

export const turnAlertOn = (outer: Context, userId: string, id: string, language: Language) =>
  inTransaction(outer, async (ctx) => {
    const row = await beginChoice(ctx, userId, id);
    const now = ctx.clock.now();
    if (isOver(row, now)) throw new Refusal('release_over');
    await recordAlert(ctx, userId, id);
    const release = await showRelease(ctx, id, userId);
    const late = remindersOf(row).find(
      ({ kind, at, until }) => kind === 'starting' && at <= now && now < until,
    );
    const isSent =
      late &&
      !(await hasMutedReleases(ctx, userId)) &&
      (await sendReminder(ctx, release, late.kind, [userId])) > 0;
    return { release, sentNow: isSent ? wordReminder(release, late, language) : null };
  });

export const turnAlertOff = (outer: Context, userId: string, id: string) =>
  inTransaction(outer, async (ctx) => {
    await beginChoice(ctx, userId, id);
    const removed = await ctx.db
      .deleteFrom('releaseAlerts')
      .where((eb) => eb.and({ releaseEventId: id, userId }))
      .returning('userId')
      .executeTakeFirst();
    if (removed) await countAlert(ctx, id, -1);
    return { release: await showRelease(ctx, id, userId) };
  });
