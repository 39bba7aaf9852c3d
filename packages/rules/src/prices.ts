export const PRICE_STEP = 1_000;
export const MIN_PRICE = 10_000;
export const MAX_PRICE = 100_000_000;
export const EXPIRY_DAYS = [1, 3, 7, 30, 60, 90] as const;

export type PriceProblem = 'too_low' | 'too_high' | 'off_step';

export function priceProblem(price: number): PriceProblem | null {
  if (price < MIN_PRICE) return 'too_low';
  if (price > MAX_PRICE) return 'too_high';
  return price % PRICE_STEP === 0 ? null : 'off_step';
}

/** Whether a bid and an ask would trade with each other. */
export const crosses = (bid: number | null, ask: number | null): boolean =>
  bid !== null && ask !== null && bid >= ask;

const grouped = new Intl.NumberFormat('en-US');

export const formatNumber = (value: number): string => grouped.format(value);

export function formatWon(amount: number, language: 'ko' | 'en'): string {
  const digits = formatNumber(Math.abs(amount));
  return `${amount < 0 ? '-' : ''}${language === 'ko' ? `${digits}원` : `₩${digits}`}`;
}

/** The change from one price to another, in percent to one decimal. */
export const changePercent = (from: number, to: number): number =>
  Math.round(((to - from) * 1000) / from) / 10;
