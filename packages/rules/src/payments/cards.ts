import type { Bilingual } from '../language.ts';
import { kstDay } from '../time.ts';

export const MAX_CARDS = 10;

export const DECLINE_REASONS = {
  card_declined: { ko: '카드사가 승인을 거절했어요.', en: 'The card issuer declined it.' },
  insufficient_funds: {
    ko: '한도 또는 잔액이 부족해요.',
    en: 'The card is over its limit or short of funds.',
  },
  card_expired: { ko: '카드 유효기간이 지났어요.', en: 'The card has expired.' },
  invalid_card: { ko: '사용할 수 없는 카드예요.', en: 'This card cannot be used.' },
  hold_lapsed: { ko: '카드 승인이 만료되었어요.', en: 'The hold on the card has lapsed.' },
  no_answer: {
    ko: '카드사가 응답하지 않았어요. 뒤늦게 결제되면 자동으로 환불돼요.',
    en: 'The card issuer did not answer. If a charge appears later, it is refunded automatically.',
  },
} satisfies Record<string, Bilingual>;

export type DeclineReason = keyof typeof DECLINE_REASONS;

export const cardDigits = (typed: string): string => typed.replace(/[\s-]/g, '');

/** Checks the length and the Luhn digit. */
export function isCardNumber(typed: string): boolean {
  const digits = cardDigits(typed);
  if (!/^\d{14,19}$/.test(digits)) return false;
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** MM/YY, as printed on a card. */
export const isCardExpiry = (typed: string): boolean => /^(0[1-9]|1[0-2])\/\d\d$/.test(typed);

/** A card works through the last day of its month. */
export const cardHasExpired = (expiry: string, now: Date): boolean =>
  `20${expiry.slice(3)}-${expiry.slice(0, 2)}` < kstDay(now).slice(0, 7);

export const isCardCode = (typed: string): boolean => /^\d{3,4}$/.test(typed);
