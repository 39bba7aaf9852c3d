import { removeLastCharacter } from 'es-hangul';
import type { Aliases } from './aliases.ts';
import { canJoin, hasHangul, initialsOf, isNumber, pairsOf, spellingOf } from './words.ts';

const MAX_ALIAS_WORDS = 5;
const FIRST_SYLLABLE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;

/** Words hold only letters and digits, so nothing here needs quoting. */
const all = (terms: string[]) => `(${terms.join('&')})`;
const any = (terms: string[]) => `(${[...new Set(terms)].join('|')})`;

const isSyllable = (character: string) => character >= '가';

/** `weight` is `A` to match only at the start of a word. */
function hangulTerm(typed: string, weight = ''): string {
  // A keyboard merges two initials such as ㅂ and ㅅ into one character.
  const word = typed.replace(/[ㄳㄵㄶㄺ-ㅀㅄ]/g, spellingOf);
  if (word.length === 1) return `${word}:*${weight}`;
  return all(
    pairsOf(word).flatMap((pair, index) => {
      const syllables = [...pair].filter(isSyllable);
      const mark = index === 0 && weight ? `:${weight}` : '';
      return syllables.length === 1 ? [`${syllables.join('')}:*`, initialsOf(pair) + mark] : [pair + mark];
    }),
  );
}

/** A last syllable may yet gain keys (블래 for 블랙), or hold the start of the next one (나잌 for 나이키). */
function unfinishedHangulTerm(word: string): string {
  const [stem, last] = [word.slice(0, -1), word.slice(-1)];
  if (!isSyllable(last)) return hangulTerm(word);
  const keys = spellingOf(last);
  const first = last.charCodeAt(0) - ((last.charCodeAt(0) - FIRST_SYLLABLE) % SYLLABLES_PER_INITIAL);
  const endings = Array.from({ length: SYLLABLES_PER_INITIAL }, (_, index) =>
    String.fromCharCode(first + index),
  ).filter((syllable) => spellingOf(syllable).startsWith(keys));
  if (/[ㄱ-ㅎ]$/.test(keys)) endings.push(removeLastCharacter(last) + keys.slice(-1));
  const ending = any(endings.map((one) => hangulTerm(stem.slice(-1) + one)));
  return stem.length > 1 ? all([hangulTerm(stem), ending]) : ending;
}

/** `whole` wants words to start where a name's words do. `unfinished` takes the last word as still being typed. */
export type Strictness = 'whole' | 'typed' | 'unfinished';

function wordTerm(words: string[], index: number, strictness: Strictness): string {
  const [previous = '', word = '', next = ''] = [words[index - 1], words[index], words[index + 1]];
  const isOpen = !next && strictness === 'unfinished';
  if (hasHangul(word))
    return isOpen ? unfinishedHangulTerm(word) : hangulTerm(word, strictness === 'whole' ? 'A' : '');
  const mayGoOn = !next && strictness === 'typed' && !isNumber(word) && (word.length > 1 || !previous);
  const spellings = [word, canJoin(previous, word) && previous + word, canJoin(word, next) && word + next];
  const mark = strictness === 'whole' ? ':A' : isOpen || mayGoOn ? ':*' : '';
  return any(spellings.flatMap((spelling) => (spelling ? spelling + mark : [])));
}

/** Splits the words into stretches, each the longest that has aliases, or else one word. */
function stretchesOf(words: string[], aliases: Aliases, longest = MAX_ALIAS_WORDS) {
  const stretches: { from: number; own: string[]; phrases: string[][] }[] = [];
  for (let from = 0; from < words.length;) {
    let own = words.slice(from, from + longest);
    while (own.length > 1 && !aliases.has(own.join(''))) own = own.slice(0, -1);
    stretches.push({ from, own, phrases: aliases.get(own.join('')) ?? [] });
    from += own.length;
  }
  return stretches;
}

/** The `tsquery` that finds every word, or an alias of it, in any order. */
export function textQuery(words: string[], aliases: Aliases, strictness: Strictness): string {
  // An alias as short as 백 or AF is found inside too many words and model numbers to count anywhere but at a start.
  const aliasTerm = (word: string) => {
    if (strictness === 'whole' || (!isNumber(word) && word.length <= (hasHangul(word) ? 1 : 2)))
      return wordTerm([word], 0, 'whole');
    return hasHangul(word) ? hangulTerm(word) : word;
  };
  const termsOf = (part: string[], offset: number, longest?: number): string[] =>
    stretchesOf(part, aliases, longest).map(({ from, own, phrases }) => {
      const typed =
        own.length > 1 ? all(termsOf(own, offset + from, 1)) : wordTerm(words, offset + from, strictness);
      const others = phrases.filter(
        (phrase) => phrase.join('') !== own.join('') || phrase.length !== own.length,
      );
      return any([typed, ...others.map((phrase) => all(phrase.map(aliasTerm)))]);
    });
  return all(termsOf(words, 0));
}

/** The query without spaces: as typed, and with each alias as its group's first Korean or English phrase. */
export function formsOf(words: string[], aliases: Aliases) {
  const stretches = stretchesOf(words, aliases);
  const form = (korean: boolean) =>
    stretches
      .flatMap(({ own, phrases }) => phrases.find((phrase) => hasHangul(phrase.join('')) === korean) ?? own)
      .join('');
  return { typed: words.join(''), ko: form(true), en: form(false) };
}
