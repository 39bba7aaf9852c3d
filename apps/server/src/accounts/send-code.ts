import { randomInt } from 'node:crypto';
import { DAY, MINUTE, ONE_TIME_CODE, type Bilingual, type Language } from '@hanjeong/rules';
import { canReach, sendMessage, type Recipient } from '../messaging/index.ts';
import type { Context } from '../platform/context.ts';
import { clearRateLimit, limitRate } from '../platform/rate-limit.ts';
import { Refusal } from '../platform/refusal.ts';
import { storeCode, type CodeSubject } from './one-time-codes.ts';

const CODES_PER_DAY = 10;
const MINUTES = ONE_TIME_CODE.lifetime / MINUTE;

type SentSubject = CodeSubject & { purpose: keyof typeof TITLES };

const TITLES = {
  'sign-in': { ko: '로그인 인증번호', en: 'Sign-in code' },
  reset: { ko: '비밀번호 재설정 인증번호', en: 'Password reset code' },
  confirm: { ko: '본인 확인 인증번호', en: 'Confirmation code' },
};

const BODY: Bilingual<(code: string) => string> = {
  ko: (code) => `${code} (${MINUTES}분 안에 입력, 타인에게 알리지 마세요)`,
  en: (code) => `${code} (valid for ${MINUTES} minutes; never share it)`,
};

/** With no recipient it does all but the sending, so that the answer does not tell who has an account. */
export async function sendCode(
  ctx: Context,
  subject: SentSubject,
  to: Recipient | null,
  language: Language,
): Promise<{ expiresAt: Date }> {
  if (to && !canReach(ctx, to)) throw new Refusal('method_unavailable');
  const { purpose, holder } = subject;
  const pause = `resend ${purpose}:${holder}`;
  await limitRate(ctx, pause, 1, ONE_TIME_CODE.resendAfter);
  await limitRate(ctx, `codes ${purpose}:${holder}`, CODES_PER_DAY, DAY);
  const code = String(randomInt(10 ** ONE_TIME_CODE.digits)).padStart(ONE_TIME_CODE.digits, '0');
  const expiresAt = await storeCode(ctx, subject, code);
  const message = { language, title: TITLES[purpose][language], body: BODY[language](code), awaited: true };
  if (to && !(await sendMessage(ctx, to, message))) {
    await clearRateLimit(ctx, pause);
    throw new Refusal('code_not_sent');
  }
  return { expiresAt };
}
