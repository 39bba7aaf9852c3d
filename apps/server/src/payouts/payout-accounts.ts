import type { IdentityProof } from '@hanjeong/contract';
import { maskAccountNumber, type BankCode } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { confirmIdentity, holdAccount } from '../accounts/index.ts';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { accountChanged, accountVerified } from './notices.ts';
import { sealNumber } from './sealed-number.ts';

const SHOWN = ['id', 'userId', 'bankCode', 'accountNumberMasked', 'holderName', 'verified'] as const;

export const findPayoutAccount = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('payoutAccounts').select(SHOWN).where('userId', '=', userId).executeTakeFirst();

export async function assertPayoutAccount(ctx: Context, userId: string): Promise<void> {
  if (!(await findPayoutAccount(ctx, userId))?.verified) throw new Refusal('payout_account_required');
}

async function retryFailedPayouts(ctx: Context, sellerId: string) {
  await ctx.db
    .updateTable('payouts')
    .set({ status: 'due', failureReason: null })
    .where('sellerId', '=', sellerId)
    .where('status', '=', 'failed')
    .execute();
}

interface AccountInput {
  bankCode: BankCode;
  accountNumber: string;
  holderName: string;
  proof?: IdentityProof;
}

/** Only a first account is taken without proof. Outside live mode an account is verified at once. */
export async function savePayoutAccount(
  ctx: Context,
  userId: string,
  { accountNumber, proof, ...named }: AccountInput,
) {
  if (proof) await confirmIdentity(ctx, userId, proof);
  const account = {
    ...named,
    id: newId(),
    userId,
    sealedNumber: sealNumber(ctx, userId, accountNumber),
    accountNumberMasked: maskAccountNumber(accountNumber),
    verified: ctx.mode !== 'live',
  };
  return inTransaction(ctx, async (ctx) => {
    await holdAccount(ctx, userId);
    const replaced = await findPayoutAccount(ctx, userId);
    const saved = await ctx.db
      .insertInto('payoutAccounts')
      .values(account)
      .onConflict((conflict) =>
        proof ? conflict.column('userId').doUpdateSet(account) : conflict.doNothing(),
      )
      .returning(SHOWN)
      .executeTakeFirst();
    if (!saved) throw new Refusal('proof_required');
    if (replaced) {
      if (saved.verified) await retryFailedPayouts(ctx, userId);
      await notify(ctx, [notice(accountChanged, { userId, refId: saved.id, data: {} })]);
    }
    return saved;
  });
}

export async function verifyPayoutAccount(ctx: Context, staffId: string, accountId: string) {
  const account = found(
    await ctx.db
      .selectFrom('payoutAccounts')
      .select(SHOWN)
      .where('id', '=', accountId)
      .forUpdate()
      .executeTakeFirst(),
  );
  if (account.userId === staffId) throw new Refusal('own_case');
  if (!account.verified) {
    await ctx.db.updateTable('payoutAccounts').set({ verified: true }).where('id', '=', accountId).execute();
    await retryFailedPayouts(ctx, account.userId);
    await notify(ctx, [notice(accountVerified, { userId: account.userId, refId: accountId, data: {} })]);
  }
  return { ...account, verified: true };
}
