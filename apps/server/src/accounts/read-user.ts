import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';

export const selectUsers = ({ db }: Context) =>
  db
    .selectFrom('users')
    .leftJoin('sellers', 'sellers.userId', 'users.id')
    .select(['id', 'nickname', 'email', 'phone', 'photoUrl', 'bio', 'language', 'roles'])
    .select([
      'users.createdAt',
      'deletedAt',
      'bannedUntil',
      sql<boolean>`password_hash is not null`.as('hasPassword'),
      sql<number>`coalesce(penalty_points, 0)`.as('penaltyPoints'),
      sql<boolean>`coalesce(is_storage_seller, false)`.as('isStorageSeller'),
    ]);

export const readUser = async (ctx: Context, userId: string) =>
  found(await selectUsers(ctx).where('id', '=', userId).executeTakeFirst());

export async function findUserId(
  ctx: Context,
  by: 'email' | 'phone' | 'nicknameKey',
  value: string,
): Promise<string | undefined> {
  return (await ctx.db.selectFrom('users').select('id').where(by, '=', value).executeTakeFirst())?.id;
}
