import type { Tokens } from '@hanjeong/contract';
import { MINUTE } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { clearRateLimit, limitRate } from '../platform/rate-limit.ts';
import { Refusal } from '../platform/refusal.ts';
import { passwordMatches } from './passwords.ts';
import { startSession } from './sessions.ts';

export async function logIn(
  ctx: Context,
  { email, password }: { email: string; password: string },
): Promise<Tokens> {
  await limitRate(ctx, `login:${email}`, 10, 15 * MINUTE);
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user || !(await passwordMatches(user.passwordHash, password))) throw new Refusal('wrong_credentials');
  await clearRateLimit(ctx, `login:${email}`);
  return startSession(ctx, user.id);
}
