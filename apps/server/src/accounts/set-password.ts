import type { Tokens } from '@hanjeong/contract';
import type { Language } from '@hanjeong/rules';
import { sendersOf } from '../messaging/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { clearRateLimit } from '../platform/rate-limit.ts';
import { Refusal } from '../platform/refusal.ts';
import { lockAccount } from './hold-account.ts';
import { spendCode } from './one-time-codes.ts';
import { hashPassword } from './passwords.ts';
import { findUserId } from './read-user.ts';
import { sendCode } from './send-code.ts';
import { endSessionsOf, startSession } from './sessions.ts';

/** Whoever knew the old password is signed out. */
export async function setPassword(
  ctx: Context,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async (ctx) => {
    await lockAccount(ctx, userId);
    await ctx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessionsOf(ctx, userId, keptSessionId);
  });
}

export async function requestPasswordReset(ctx: Context, email: string, language: Language) {
  if (!sendersOf(ctx).mail) throw new Refusal('method_unavailable');
  const to = (await findUserId(ctx, 'email', email)) ? { email } : null;
  return sendCode(ctx, { purpose: 'reset', holder: email }, to, language);
}

export async function resetPassword(
  ctx: Context,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<Tokens> {
  await spendCode(ctx, { purpose: 'reset', holder: email }, code);
  const userId = await findUserId(ctx, 'email', email);
  if (!userId) throw new Refusal('code_expired');
  await setPassword(ctx, userId, password);
  await clearRateLimit(ctx, `login:${email}`);
  return startSession(ctx, userId);
}
