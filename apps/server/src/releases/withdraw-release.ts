import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { lockRelease } from './lock-release.ts';
import { saveReleases } from './save-releases.ts';
import { showRelease } from './show-releases.ts';

export const cancelRelease = (outer: Context, id: string) =>
  inTransaction(outer, async (ctx) => {
    const before = found(await lockRelease(ctx, id));
    if (before.status !== 'published') throw new Refusal('wrong_state', { status: before.status });
    await saveReleases(ctx, [{ before, terms: { ...before, status: 'cancelled' } }]);
    return showRelease(ctx, id, null);
  });

export const deleteDraft = (outer: Context, id: string) =>
  inTransaction(outer, async (ctx) => {
    const { status } = found(await lockRelease(ctx, id));
    if (status !== 'draft') throw new Refusal('wrong_state', { status });
    await ctx.db.deleteFrom('releaseEvents').where('id', '=', id).execute();
  });
