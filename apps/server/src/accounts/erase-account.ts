import { sql } from 'kysely';
import { setPhotoVisibility } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { readUser } from './read-user.ts';
import { endSessionsOf } from './sessions.ts';

/** Leaves a row that holds only its id and dates, for the retained trade records to point at. */
export async function eraseAccountData(ctx: Context, userId: string): Promise<void> {
  const { photoUrl } = await readUser(ctx, userId);
  if (photoUrl) await setPhotoVisibility(ctx, [photoUrl], 'discarded');
  await endSessionsOf(ctx, userId);
  await ctx.db.deleteFrom('addresses').where('userId', '=', userId).execute();
  await ctx.db
    .updateTable('users')
    .set({
      nickname: '',
      // Unique, and longer than any nickname.
      nicknameKey: userId,
      email: null,
      phone: null,
      passwordHash: null,
      photoUrl: null,
      bio: '',
      deletedAt: ctx.clock.now(),
      // Korean e-commerce law asks for this long.
      recordsKeptUntil: sql`${ctx.clock.now()}::timestamptz + interval '5 years'`,
    })
    .where('id', '=', userId)
    .execute();
}

/** Takes deleted members whose records need be kept no longer. The caller blanks those in the same transaction. */
export async function takeLapsedMembers({ db, clock }: Context, limit: number): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    update users set records_kept_until = null where id = any(array(
      select id from users where records_kept_until <= ${clock.now()} limit ${limit} for no key update skip locked))
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}
