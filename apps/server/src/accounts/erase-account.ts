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
    })
    .where('id', '=', userId)
    .execute();
}
