/// <reference lib="es2024.string" />
import { disassemble, getChoseong } from 'es-hangul';

/** Runs of Hangul, of digits, and of other letters. Spacing and punctuation never decide a match. */
const WORD = /[가-힣ㄱ-ㅣ]+|[0-9]+|(?:(?![가-힣ㄱ-ㅣ])\p{L})+/gu;
const MAX_WORD_LENGTH = 100;
const MAX_MENDED_SPELLING = 30;

export const hasHangul = (text: string): boolean => /[가-힣ㄱ-ㅣ]/.test(text);
export const isNumber = (word: string): boolean => /^\d/.test(word);

/** Without accents, apostrophes or full-width forms. NFKC would turn ㄷ into another character. */
function fold(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00c0-\u024f\u1e00-\u1eff\u2160-\u217f\uff01-\uff5e]/g, (letter) =>
      letter.normalize('NFKD').replace(/\p{M}/gu, ''),
    )
    .replace(/['’]/g, '');
}

/** Keeps capitals, which on the wrong keyboard layout are other letters. */
export const typedWordsOf = (text: string): string[] =>
  (fold(text).match(WORD) ?? []).map((word) => word.slice(0, MAX_WORD_LENGTH).toWellFormed());

export const wordsOf = (text: string): string[] => typedWordsOf(text).map((word) => word.toLowerCase());

/** The letters and digits of a text. */
export const compact = (text: string): string => wordsOf(text).join('');

const initialBySyllable = new Map<string, string>();

/** Replaces each syllable by its first consonant. `getChoseong` alone would drop everything else. */
export const initialsOf = (text: string): string =>
  text.replace(/[가-힣]/g, (syllable) => {
    if (!initialBySyllable.has(syllable)) initialBySyllable.set(syllable, getChoseong(syllable));
    return initialBySyllable.get(syllable) as string;
  });

export const pairsOf = (text: string): string[] =>
  Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));

/** A word as it is typed, one character a key. */
export const spellingOf = (word: string): string => disassemble(word);

/** A spelling, and itself less each key. Two spellings that are one slip apart share one of these. */
export function slipsOf(spelling: string): string[] {
  const keys = [...spelling];
  if (keys.length < 3 || keys.length > MAX_MENDED_SPELLING) return [spelling];
  return [...new Set([spelling, ...keys.map((_, index) => keys.toSpliced(index, 1).join(''))])];
}

/** Whether two neighbours would read as one word without the space. Hangul needs no joining. */
export const canJoin = (word: string, next: string): boolean =>
  !!word && !!next && !hasHangul(word + next) && isNumber(word) === isNumber(next);
