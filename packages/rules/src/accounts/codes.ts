import { MINUTE, SECOND } from '../time.ts';

export const ONE_TIME_CODE = { digits: 6, lifetime: 3 * MINUTE, tries: 5, resendAfter: 30 * SECOND };

export const isOneTimeCode = (typed: string): boolean =>
  typed.trim().length === ONE_TIME_CODE.digits && /^\d+$/.test(typed.trim());
