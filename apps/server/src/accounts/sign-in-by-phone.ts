import type { Tokens } from '@hanjeong/contract';
import { MINUTE, type Language } from '@hanjeong/rules';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { randomToken } from '../platform/secrets.ts';
import { createUser } from './create-user.ts';
import { spendCode, storeCode } from './one-time-codes.ts';
import { findUserId } from './read-user.ts';
import { startSession } from './sessions.ts';

const TICKET_LIFETIME = 15 * MINUTE;

export async function signInByPhone(
  ctx: Context,
  { phone, code }: { phone: string; code: string },
): Promise<Tokens> {
  await spendCode(ctx, { purpose: 'sign-in', holder: phone }, code);
  const userId = await findUserId(ctx, 'phone', phone);
  if (userId) return startSession(ctx, userId);
  // Choosing a nickname can take longer than a code lasts.
  const ticket = randomToken();
  await storeCode(ctx, { purpose: 'sign-up', holder: phone }, ticket, TICKET_LIFETIME);
  throw new Refusal('nickname_needed', { ticket });
}

/** One transaction, so that a taken nickname leaves the ticket for another try. */
export function signUpByPhone(
  ctx: Context,
  { ticket, ...user }: { phone: string; ticket: string; nickname: string; language: Language },
): Promise<Tokens> {
  return inTransaction(ctx, async (ctx) => {
    await spendCode(ctx, { purpose: 'sign-up', holder: user.phone }, ticket);
    return startSession(ctx, (await findUserId(ctx, 'phone', user.phone)) ?? (await createUser(ctx, user)));
  });
}
