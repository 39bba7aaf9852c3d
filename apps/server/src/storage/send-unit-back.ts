import type { TrackingInput } from '@hanjeong/contract';
import { sql } from 'kysely';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { moveUnits } from './move-units.ts';
import { unitSentBack } from './notices.ts';

/** Spelled as the partial index is, so that the planner uses it. */
export const isGoingBack = sql<boolean>`status in ('returning', 'rejected') and return_tracking_number is null`;

/** A rejected unit stays `rejected`, so that its seller goes on seeing why it came back. */
export function sendUnitBack(
  ctx: Context,
  staffId: string,
  unitId: string,
  { carrier, number }: TrackingInput,
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { status, sellerId, isDue } = found(
      await ctx.db
        .selectFrom('storageUnits')
        .select(['status', 'sellerId', isGoingBack.as('isDue')])
        .where('id', '=', unitId)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    );
    if (sellerId === staffId) throw new Refusal('own_case');
    if (!isDue) throw new Refusal('wrong_state', { status });
    await ctx.db
      .updateTable('storageUnits')
      .set({ returnCarrier: carrier, returnTrackingNumber: number, location: null })
      .where('id', '=', unitId)
      .execute();
    await moveUnits(ctx, 'sendBack').where('id', '=', unitId).execute();
    await notify(ctx, [notice(unitSentBack, { userId: sellerId, refId: unitId, data: { number } })]);
  });
}
