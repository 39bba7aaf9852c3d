import type { ProfileChanges } from '@hanjeong/contract';
import { attachPhotos, setPhotoVisibility } from '../media/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { violates } from '../platform/database/engine.ts';
import { Refusal } from '../platform/refusal.ts';
import { refuseBlockedWords } from '../word-filter/index.ts';
import { nicknameKey } from './create-user.ts';
import { lockAccount } from './hold-account.ts';
import { readUser } from './read-user.ts';

export function changeProfile(ctx: Context, userId: string, changes: ProfileChanges) {
  return inTransaction(ctx, async (ctx) => {
    await lockAccount(ctx, userId);
    const before = await readUser(ctx, userId);
    // A word listed since must not keep a member from saving the rest of the form.
    for (const field of ['nickname', 'bio'] as const)
      if (changes[field] && changes[field] !== before[field]) await refuseBlockedWords(ctx, changes[field]);
    const { nickname, photoUrl = before.photoUrl } = changes;
    if (photoUrl !== before.photoUrl) {
      if (photoUrl !== null) await attachPhotos(ctx, userId, [photoUrl], 'public');
      if (before.photoUrl) await setPhotoVisibility(ctx, [before.photoUrl], 'discarded');
    }
    await ctx.db
      .updateTable('users')
      .set({ ...changes, photoUrl, nicknameKey: nickname && nicknameKey(nickname) })
      .where('id', '=', userId)
      .execute()
      .catch((error: unknown) => {
        throw violates(error, 'nickname_unique') ? new Refusal('nickname_taken') : error;
      });
    return { ...before, ...changes };
  });
}
