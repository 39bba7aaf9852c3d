import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ReleaseEvent } from '@hanjeong/contract';
import { after, DAY } from '@hanjeong/rules';
import { NIL } from 'uuid';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { lockRelease } from './lock-release.ts';
import { about, NOTIFICATION_KINDS } from './notification-kinds.ts';
import { sendReminder } from './send-reminder.ts';
import { showRelease } from './show-releases.ts';
import type { NoticeKind } from './tables.ts';

const BATCH = 2_000;
const SENT_REMINDERS_KEPT = 7 * DAY;

async function nextInAudience(ctx: Context, release: ReleaseEvent, kind: NoticeKind, reached: string) {
  const audience =
    kind === 'published'
      ? ctx.db
          .selectFrom('brandFollows')
          .select('userId')
          .where('brandId', '=', release.product.brand.id)
          .where('userId', '>', reached)
          .orderBy('userId')
          .limit(BATCH)
      : ctx.db
          .selectFrom('releaseAlerts')
          .select('userId')
          .where('releaseEventId', '=', release.id)
          .where('userId', '>', reached)
          .orderBy('userId')
          .limit(BATCH);
  return (await audience.execute()).map(({ userId }) => userId);
}

async function tell(ctx: Context, release: ReleaseEvent, kind: NoticeKind, userIds: string[]) {
  if (kind === 'starting' || kind === 'closing' || kind === 'results')
    return void (await sendReminder(ctx, release, kind, userIds));
  const to = {
    refId: release.id,
    data: about(release),
    mergeKey: kind === 'published' ? `brand-releases:${release.product.brand.id}` : undefined,
  };
  await notify(
    ctx,
    userIds.map((userId) => notice(NOTIFICATION_KINDS[kind], { ...to, userId })),
  );
}

/** Tells the next batch of one due notice's audience. Returns whether there was anything to do. */
async function deliverBatch(ctx: Context): Promise<boolean> {
  const now = ctx.clock.now();
  const firstDue = ctx.db
    .selectFrom('releaseNotices')
    .selectAll()
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1);
  const candidate = await firstDue.executeTakeFirst();
  if (!candidate) return false;
  // It waits rather than skips: the release that everyone is turning alerts on for is the one that must not be late.
  await lockRelease(ctx, candidate.releaseEventId);
  const due = await firstDue.where('releaseEventId', '=', candidate.releaseEventId).executeTakeFirst();
  if (!due) return true;
  const { releaseEventId, kind } = due;
  const release = await showRelease(ctx, releaseEventId, null);
  const userIds =
    due.expiresAt > now ? await nextInAudience(ctx, release, kind, due.reachedUserId ?? NIL) : [];
  if (userIds.length > 0) await tell(ctx, release, kind, userIds);
  const rest =
    userIds.length < BATCH
      ? ctx.db.deleteFrom('releaseNotices').where((eb) => eb.and({ releaseEventId, kind }))
      : ctx.db
          .updateTable('releaseNotices')
          .set({ reachedUserId: userIds.at(-1) })
          .where((eb) => eb.and({ releaseEventId, kind }));
  await rest.execute();
  return true;
}

export async function deliverNotices(ctx: Context): Promise<void> {
  while (await inTransaction(ctx, deliverBatch)) await nextTurn();
}

export const forgetSentReminders = (ctx: Context) =>
  ctx.db
    .deleteFrom('sentReminders')
    .where('sentAt', '<', after(ctx.clock.now(), -SENT_REMINDERS_KEPT))
    .execute();
