import type { IdentityProof } from '@hanjeong/contract';
import { MINUTE } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { clearRateLimit, limitRate } from '../platform/rate-limit.ts';
import { Refusal } from '../platform/refusal.ts';
import { spendCode } from './one-time-codes.ts';
import { passwordMatches } from './passwords.ts';

/** Proves that the owner, and not just their token, is asking. Call it outside a transaction, so that failed tries count. */
export async function confirmIdentity(ctx: Context, userId: string, proof: IdentityProof): Promise<void> {
  if (ctx.db.isTransaction) throw new Error('confirmIdentity was called inside a transaction');
  if ('code' in proof) return spendCode(ctx, { purpose: 'confirm', holder: userId }, proof.code);
  await limitRate(ctx, `confirm:${userId}`, 5, 15 * MINUTE);
  const user = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, proof.password))) throw new Refusal('wrong_password');
  await clearRateLimit(ctx, `confirm:${userId}`);
}
