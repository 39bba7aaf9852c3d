import { convertHangulToQwerty, convertQwertyToAlphabet, convertQwertyToHangul } from 'es-hangul';
import { hasHangul, wordsOf } from './words.ts';

const LONGEST_WORD = 16;
const LONGEST_SPLIT = 100;
const COST = { word: 1, loneSyllable: 1.5, unknownCharacter: 0.6 };
const ONE_SYLLABLE = /^[ㄱ-ㅎ][ㅏ-ㅣ]{1,2}[ㄱ-ㅎ]{0,2}$/;

/** What the same keys give on the other layout. A capital may be a shifted letter or the phone's own doing. */
export function onOtherLayout(typed: string): string[] {
  if (hasHangul(typed)) return wordsOf(convertHangulToQwerty(typed));
  return withAndWithoutShift(typed).flatMap((keys) => {
    try {
      return [convertQwertyToHangul(keys)].filter((word) => /^[가-힣ㄱ-ㅎ]+$/.test(word));
    } catch {
      // es-hangul throws on keys that form no syllable.
      return [];
    }
  });
}

const withAndWithoutShift = (keys: string) =>
  /^[a-z]+$/i.test(keys)
    ? [...new Set([keys.replace(/[^QWERTOP]/g, (key) => key.toLowerCase()), keys.toLowerCase()])]
    : [];

/** Every stretch of a run that could be a word. */
export const partsOf = (run: string): string[] =>
  run.length > LONGEST_SPLIT
    ? []
    : run
        .split('')
        .flatMap((_, from) =>
          Array.from({ length: LONGEST_WORD }, (_, more) => run.slice(from, from + more + 1).toWellFormed()),
        );

interface Reading {
  word: string;
  cost: number;
}

/** Cuts a run into the fewest known words. What is left between them stays together. */
function cut(run: string, read: (from: number, end: number) => Reading | undefined): string[] {
  if (run.length > LONGEST_SPLIT) return [run];
  const best = [{ words: [] as string[], cost: 0 }];
  for (let end = 1; end <= run.length; end += 1) {
    const endings = best.map(({ words, cost }, from) => {
      const last = (end - from <= LONGEST_WORD ? read(from, end) : undefined) ?? {
        word: run.slice(from, end),
        cost: COST.word + (end - from) * COST.unknownCharacter,
      };
      return { words, word: last.word, cost: cost + last.cost };
    });
    const { words, word, cost } = endings.reduce((one, other) => (other.cost < one.cost ? other : one));
    best.push({ words: [...words, word], cost });
  }
  const words = best[run.length]?.words;
  return words?.every((part) => part.isWellFormed()) ? words : [run];
}

export const split = (run: string, known: Set<string>): string[] =>
  cut(run, (from, end) => {
    const word = run.slice(from, end);
    return known.has(word) ? { word, cost: COST.word } : undefined;
  });

/** The keys that typed a run, as Latin letters and as Korean ones, one character a key. */
export function keysOf(typed: string): { latin: string; korean: string[] } {
  const keys = hasHangul(typed) ? convertHangulToQwerty(typed) : typed;
  return { latin: keys, korean: withAndWithoutShift(keys).map(convertQwertyToAlphabet) };
}

/** Cuts the keys of a run into words of either layout, for a name such as 삼바 OG typed on one of them without spaces. */
export function splitKeys(typed: string, wordBySpelling: Map<string, string>): string[] {
  const { latin, korean } = keysOf(typed);
  const lowered = latin.toLowerCase();
  return cut(lowered, (from, end) => {
    const spellings = [...korean, lowered].map((keys) => keys.slice(from, end));
    const word = spellings.map((spelling) => wordBySpelling.get(spelling)).find(Boolean);
    if (word) return { word, cost: COST.word };
    // The vocabulary has no words of one syllable.
    const [syllable] = ONE_SYLLABLE.test(spellings[0] ?? '') ? onOtherLayout(latin.slice(from, end)) : [];
    return syllable?.length === 1 ? { word: syllable, cost: COST.loneSyllable } : undefined;
  });
}
