import type { ReleaseInput } from '@hanjeong/contract';
import { kstDay } from '@hanjeong/rules';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, invalidInput, Refusal } from '../platform/refusal.ts';
import { lockRelease } from './lock-release.ts';
import { sameTerms, saveReleases, type ReleaseTerms } from './save-releases.ts';
import { showRelease } from './show-releases.ts';

function termsOf(ctx: Context, { draft, ...input }: ReleaseInput): ReleaseTerms {
  const day = input.day ?? (input.startsAt && kstDay(input.startsAt));
  if (!day) throw invalidInput('day', 'is needed when there is no start time');
  const publishAt = input.publishAt && input.publishAt > ctx.clock.now() ? input.publishAt : null;
  const isDraft = input.publishAt ? publishAt !== null : draft;
  return { ...input, day, publishAt, status: isDraft ? 'draft' : 'published' };
}

async function checkProduct(ctx: Context, id: string) {
  const product = await ctx.db
    .selectFrom('products')
    .select('archivedAt')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!product || product.archivedAt) throw invalidInput('productId', 'is not a product on sale');
}

export const createRelease = (outer: Context, input: ReleaseInput) =>
  inTransaction(outer, async (ctx) => {
    await checkProduct(ctx, input.productId);
    const [id] = await saveReleases(ctx, [{ terms: termsOf(ctx, input) }]);
    return showRelease(ctx, found(id), null);
  });

export const editRelease = (
  outer: Context,
  id: string,
  { revision, ...input }: ReleaseInput & { revision?: number },
) =>
  inTransaction(outer, async (ctx) => {
    const before = found(await lockRelease(ctx, id));
    const terms = termsOf(ctx, input);
    // Members may have alerts on a published release, so it is cancelled rather than hidden or repurposed.
    const breaksAlerts =
      before.status === 'published' && (terms.status === 'draft' || terms.productId !== before.productId);
    const isStale = revision !== undefined && revision !== before.revision;
    if (before.status === 'cancelled' || breaksAlerts || isStale)
      throw new Refusal('wrong_state', { status: before.status });
    if (terms.productId !== before.productId) await checkProduct(ctx, terms.productId);
    if (!sameTerms(before, terms)) await saveReleases(ctx, [{ before, terms }]);
    return showRelease(ctx, id, null);
  });
