import { Platform } from 'react-native';

export const MOST_GROWTH = 2;
export const LEAST_SCALE = 0.85;
export const CONFINED_GROWTH = 1.5;

/** A limit on large text. The web has none, so the large-text pictures read it from the page. */
export const growsUpTo = (growth: number) => ({
  maxFontSizeMultiplier: growth,
  ...(Platform.OS === 'web' && { dataSet: { maxScale: growth } }),
});

/** A letter's width in ems, rounded up from the bold font's. */
const emsOf = (letter: string) => (/[.,:il]/.test(letter) ? 0.3 : /[mwMW]|[^ -~]/.test(letter) ? 0.95 : 0.66);

/** The scale at which a text's longest word, such as a price, just fits `width`. */
export function scaleToFit(width: number, text: string, fontSize: number): number {
  const words = text.split(/\s/).map((word) => [...word].reduce((ems, letter) => ems + emsOf(letter), 0));
  return width / (Math.max(...words) * fontSize);
}
