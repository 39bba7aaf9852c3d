import type { NotificationType } from '@hanjeong/contract';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';

const marking = ({ db }: Context, userId: string) =>
  db.updateTable('notifications').set({ read: true }).where('userId', '=', userId);

export async function markRead(ctx: Context, userId: string, id: string): Promise<void> {
  found(await marking(ctx, userId).where('id', '=', id).returning('id').executeTakeFirst());
}

export async function markAllRead(ctx: Context, userId: string, type?: NotificationType): Promise<void> {
  const unread = marking(ctx, userId).where(sql<boolean>`not read`);
  await (type ? unread.where('type', '=', type) : unread).execute();
}
