import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { asJson } from '../platform/database/tables.ts';
import { emitTo, userRoom } from '../platform/live/sockets.ts';
import type { NotificationKind } from './kinds.ts';

export interface Notice {
  id: string;
  user_id: string;
  type: string;
  kind: string;
  ref_id: string;
  data: unknown;
  merge_key: string | null;
  urgent: boolean;
}

/**
 * An unread notification with the same `mergeKey` is brought up to date and counted, in place of a new one.
 * Data that names another member carries their id as `actorId`, so that it goes when their account does.
 */
export function notice<Data>(
  { kind, type, urgent }: NotificationKind<Data>,
  to: { userId: string; refId: string; data: Data; mergeKey?: string },
): Notice {
  return {
    id: newId(),
    user_id: to.userId,
    type,
    kind,
    ref_id: to.refId,
    data: to.data,
    merge_key: to.mergeKey ?? null,
    urgent: urgent ?? false,
  };
}

const insertNotices = compileOnce<{ notices: string; now: Date }, { id: string; userId: string }>(
  (slot) => sql`
    insert into notifications (id, user_id, type, kind, ref_id, data, merge_key, send_due_at, created_at)
    select id, user_id, type, kind, ref_id, coalesce(data, 'null'), merge_key, case when urgent then ${slot('now')}::timestamptz end, ${slot('now')}
    from json_to_recordset(${slot('notices')})
      as notice(id uuid, user_id uuid, type text, kind text, ref_id text, data jsonb, merge_key text, urgent boolean)
    where (urgent or not exists (select from muted_notifications muted where (muted.user_id, muted.type) = (notice.user_id, notice.type)))
      and (select deleted_at from users where users.id = notice.user_id) is null
    on conflict (user_id, merge_key) where merge_key is not null and not read do update
      set count = notifications.count + 1, ref_id = excluded.ref_id, data = excluded.data, created_at = excluded.created_at,
        send_due_at = excluded.send_due_at, send_attempts = 0
    returning id, user_id`,
);

/** Puts notices in their inboxes with one statement. One call must not repeat a user's merge key. */
export async function notify(ctx: Context, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = await insertNotices(ctx, { notices: asJson(notices), now: ctx.clock.now() });
  for (const { id, userId } of rows) emitTo(ctx, userRoom(userId), 'inbox', { notificationId: id });
}
