import { setImmediate as nextTurn } from 'node:timers/promises';
import { after, DAY } from '@hanjeong/rules';
import { sql } from 'kysely';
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

type Release = Awaited<ReturnType<typeof showRelease>>;

/** A new release goes to those who follow its brand or a collaborator, and all else to those with an alert. */
async function nextInAudience(ctx: Context, release: Release, kind: NoticeKind, reached: string) {
  const { rows } = await (
    kind === 'published'
      ? sql<{ userId: string }>`
        select distinct user_id from unnest(${release.brandIds}::uuid[]) brand, lateral (
          select user_id from brand_follows where brand_id = brand and user_id > ${reached} order by user_id limit ${BATCH}
        ) followers order by user_id limit ${BATCH}`
      : sql<{ userId: string }>`
        select user_id from release_alerts
        where release_event_id = ${release.id} and user_id > ${reached} order by user_id limit ${BATCH}`
  ).execute(ctx.db);
  return rows.map(({ userId }) => userId);
}

async function tell(ctx: Context, release: Release, kind: NoticeKind, userIds: string[]) {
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
