import type { Verdict } from '@hanjeong/contract';
import { verdictProblem, type Category } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { attachPhotos } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { Refusal } from '../platform/refusal.ts';

/** Call it in the transaction that moves the trade or the unit on. The photos are the inspector's own uploads. */
export async function recordVerdict(
  ctx: Context,
  subject: { tradeId: string } | { storageUnitId: string },
  { inspectorId, category, verdict }: { inspectorId: string; category: Category; verdict: Verdict },
): Promise<void> {
  const problem = verdictProblem(category, verdict);
  if (problem) throw new Refusal('verdict_incomplete', { problem });
  const { result, checklist, reason, photoUrls } = verdict;
  await attachPhotos(ctx, inspectorId, photoUrls, 'private');
  await ctx.db
    .insertInto('inspections')
    .values({
      ...subject,
      id: newId(),
      inspectorId,
      result,
      checklist: asJson(checklist),
      reason: reason || null,
      photoUrls,
      inspectedAt: ctx.clock.now(),
    })
    .execute();
}
