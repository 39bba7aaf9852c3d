import { eraseAccountData, lockAccount } from '../accounts/index.ts';
import { cancelOrdersOf, lockBooksOf } from '../market/index.ts';
import { discardUnusedUploads } from '../media/index.ts';
import { eraseNotificationData } from '../notifications/index.ts';
import { erasePaymentsData } from '../payments/index.ts';
import { erasePayoutsData } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { Refusal } from '../platform/refusal.ts';
import { eraseReleasesData } from '../releases/index.ts';
import { eraseStorageData } from '../storage/index.ts';
import { eraseStyleData } from '../style/index.ts';
import { eraseWishesData } from '../wishes/index.ts';
import { findBlockers } from './find-blockers.ts';

/** Stored answers repeat what the user sent. The audit trail keeps who did what, without the words that staff typed. */
async function erasePlatformData({ db }: Context, userId: string) {
  await db.deleteFrom('requestKeys').where('userId', '=', userId).execute();
  await db
    .updateTable('staffActions')
    .set({ details: asJson({}) })
    .where('subjectId', '=', userId)
    .where('action', '!=', 'PUT /staff/members/:id/roles')
    .execute();
}

const ERASERS = [
  cancelOrdersOf,
  eraseWishesData,
  eraseReleasesData,
  eraseStyleData,
  eraseStorageData,
  erasePayoutsData,
  erasePaymentsData,
  eraseNotificationData,
  discardUnusedUploads,
  erasePlatformData,
  eraseAccountData,
];

/**
 * A match needs the book of the user's order, or a hold on their account, and this takes both.
 * So a match that came first is a blocker, and one that comes later finds nothing to match.
 */
export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockBooksOf(ctx, userId);
    await lockAccount(ctx, userId);
    const blockers = await findBlockers(ctx, userId);
    if (blockers.length > 0) throw new Refusal('deletion_blocked', { blockers });
    for (const erase of ERASERS) await erase(ctx, userId);
  });
}
