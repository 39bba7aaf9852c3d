import { Platform } from 'react-native';

export const MOST_GROWTH = 2;
export const CONFINED_GROWTH = 1.5;

/** A limit on large text. The web has none, so the large-text pictures read it from the page. */
export const growsUpTo = (growth: number) => ({
  maxFontSizeMultiplier: growth,
  ...(Platform.OS === 'web' && { dataSet: { maxScale: growth } }),
});

/** A letter's width in ems, rounded up from the bold font's. */
const emsOf = (letter: string) => (/[.,:il]/.test(letter) ? 0.3 : /[mwMW]|[^ -~]/.test(letter) ? 0.95 : 0.66);

/** How far large text may grow before its longest word, such as a price, no longer fits `width`. */
export function growthWithin(width: number, text: string, fontSize: number): number {
  const words = text.split(/\s/).map((word) => [...word].reduce((ems, letter) => ems + emsOf(letter), 0));
  return Math.min(MOST_GROWTH, Math.max(1, width / (Math.max(...words) * fontSize)));
}
