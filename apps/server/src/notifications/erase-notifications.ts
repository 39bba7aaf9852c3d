import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

/** The user's own inbox and settings, and what names them in other people's inboxes. */
export async function eraseNotificationData({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  await db
    .deleteFrom('notifications')
    .where(sql<boolean>`data ->> 'actorId' = ${userId}`)
    .execute();
  await db.deleteFrom('mutedNotifications').where('userId', '=', userId).execute();
}
