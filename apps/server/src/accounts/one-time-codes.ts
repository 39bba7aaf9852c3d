import { after, ONE_TIME_CODE } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { sameSecret, sign } from '../platform/secrets.ts';

type Purpose = 'sign-in' | 'sign-up' | 'reset' | 'confirm';

/** What a code is for, and whose it is: a phone number, an email or a user id. */
export interface CodeSubject {
  purpose: Purpose;
  holder: string;
}

// Six digits are quickly guessed from a plain hash, so both columns depend on the server's secret.
const signed = (ctx: Context, { purpose, holder }: CodeSubject, code = '') =>
  sign(ctx.keyFor('one-time codes'), JSON.stringify([purpose, holder, code]));

/** Replaces any earlier code for the subject. */
export async function storeCode(
  ctx: Context,
  subject: CodeSubject,
  code: string,
  lifetime = ONE_TIME_CODE.lifetime,
): Promise<Date> {
  const fresh = {
    signature: signed(ctx, subject, code),
    tries: 0,
    expiresAt: after(ctx.clock.now(), lifetime),
  };
  await ctx.db
    .insertInto('oneTimeCodes')
    .values({ subject: signed(ctx, subject), ...fresh })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet(fresh))
    .execute();
  return fresh.expiresAt;
}

/** Uses the code up, or refuses. A wrong try counts only if the caller's transaction, if any, commits. */
export async function spendCode(ctx: Context, subject: CodeSubject, code: string): Promise<void> {
  const key = signed(ctx, subject);
  const stored = await ctx.db
    .updateTable('oneTimeCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('subject', '=', key)
    .where('tries', '<', ONE_TIME_CODE.tries)
    .where('expiresAt', '>', ctx.clock.now())
    .returning(['signature', 'tries'])
    .executeTakeFirst();
  if (!stored) throw new Refusal('code_expired');
  if (!sameSecret(stored.signature, signed(ctx, subject, code))) {
    const triesLeft = ONE_TIME_CODE.tries - stored.tries;
    throw triesLeft > 0 ? new Refusal('wrong_code', { triesLeft }) : new Refusal('code_expired');
  }
  const { numDeletedRows } = await ctx.db
    .deleteFrom('oneTimeCodes')
    .where('subject', '=', key)
    .where('signature', '=', stored.signature)
    .executeTakeFirstOrThrow();
  // Of two requests that bring the right code together, one wins.
  if (!numDeletedRows) throw new Refusal('code_expired');
}

export async function dropExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<', clock.now()).execute();
}
