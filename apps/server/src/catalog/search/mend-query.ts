import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { asJson } from '../../platform/database/tables.ts';
import { keysOf, onOtherLayout, partsOf, split, splitKeys } from './split-words.ts';
import { isNumber, slipsOf, spellingOf } from './words.ts';

/** A way to read some words, and how far it strays from what was typed. */
export interface Guess {
  words: string[];
  cost: number;
}

const COST = { otherLayout: 0.2, split: 0.4, unknownWord: 0.7, oneSlip: 1, twoSlips: 2 };
const GUESSES_KEPT = 24;
const KEYS_FOR_TWO_SLIPS = 6;
const LEAST_SHARE_KEPT = 0.6;

const cheapest = (guesses: Guess[]) =>
  guesses.sort((one, other) => one.cost - other.cost).slice(0, GUESSES_KEPT);

const everyCombination = (choices: Guess[][], cost = 0): Guess[] =>
  choices.reduce<Guess[]>(
    (sofar, options) =>
      cheapest(
        sofar.flatMap((start) =>
          options.map((next) => ({ words: [...start.words, ...next.words], cost: start.cost + next.cost })),
        ),
      ),
    [{ words: [], cost }],
  );

/** One key wrong, missing or extra, or two neighbours swapped. */
function isOneSlip(one: string, other: string): boolean {
  let start = 0;
  while (start < one.length && one[start] === other[start]) start += 1;
  const [rest, otherRest] = [one.slice(start), other.slice(start)];
  const swapped = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
  return (
    rest.slice(1) === otherRest.slice(1) ||
    rest.slice(1) === otherRest ||
    rest === otherRest.slice(1) ||
    swapped === otherRest
  );
}

async function nearWords({ db }: Context, words: string[]): Promise<Map<string, Guess[]>> {
  const asked = [...new Set(words)]
    .map((word) => ({ word, spelling: spellingOf(word), slips: slipsOf(spellingOf(word)) }))
    .filter(({ word, slips }) => slips.length > 1 && /[^\dㄱ-ㅣ]/.test(word));
  const { rows } = await sql<{
    typed: string;
    typedSpelling: string;
    word: string;
    spelling: string;
    uses: number;
  }>`
    select asked.word typed, asked.spelling typed_spelling, near.*
    from json_populate_recordset(null::search_words, ${asJson(asked)}) asked, lateral (
      select word, spelling, uses from search_words
      where word <> asked.word
        and (slips && asked.slips or spelling % asked.spelling and similarity(spelling, asked.spelling) >= 0.5)
      order by slips && asked.slips desc, uses desc limit 20) near /* replan */`.execute(db);
  const near = new Map<string, Guess[]>();
  for (const { typed, typedSpelling, word, spelling, uses } of rows) {
    const isClose = isOneSlip(typedSpelling, spelling);
    if (
      !isClose &&
      (typedSpelling.length < KEYS_FOR_TWO_SLIPS || Math.abs(typedSpelling.length - spelling.length) > 2)
    )
      continue;
    const cost = (isClose ? COST.oneSlip : COST.twoSlips) - Math.log10(uses) / 50;
    near.set(typed, [...(near.get(typed) ?? []), { words: [word], cost }]);
  }
  return near;
}

/**
 * Other readings of words that found nothing, likeliest first: the other layout, missing spaces, and typos.
 * `shortened` is the last resort: the query without the words that no product has, if most of it remains.
 */
export async function mendQuery(
  ctx: Context,
  typedWords: string[],
): Promise<{ guesses: string[][]; shortened?: string[] }> {
  const typed = typedWords.map((word) => ({
    word: word.toLowerCase(),
    swaps: isNumber(word) ? [] : onOtherLayout(word),
  }));
  const wanted = new Set(typed.flatMap(({ word, swaps }) => [...partsOf(word), ...swaps]));
  const keyed = new Set(
    typedWords.map(keysOf).flatMap(({ latin, korean }) => [latin.toLowerCase(), ...korean].flatMap(partsOf)),
  );
  const { rows } = await sql<{ word: string; spelling: string }>`
    select word, spelling from search_words where word = any(${[...wanted]})
    union all select word, spelling from search_words where spelling = any(${[...keyed]})`.execute(ctx.db);
  const known = new Set(rows.map(({ word }) => word));
  const isKnown = (word: string) =>
    known.has(word) || isNumber(word) || word.length === 1 || /^[ㄱ-ㅎ]+$/.test(word);
  const readings = typed.map((one) => ({ ...one, parts: isKnown(one.word) ? [] : split(one.word, known) }));
  const near = await nearWords(
    ctx,
    readings.flatMap(({ word, parts }) => [word, ...parts.filter((part) => !isKnown(part))]),
  );

  const asIs = (word: string, cost = 0): Guess => ({
    words: [word],
    cost: cost + (isKnown(word) ? 0 : COST.unknownWord),
  });
  const spellings = (word: string) => [asIs(word), ...(near.get(word) ?? [])];
  const choices = readings.map(({ word, swaps, parts }) => [
    ...spellings(word),
    ...swaps.map((swap) => asIs(swap, COST.otherLayout)),
    ...(parts.length > 1 ? everyCombination(parts.map(spellings), COST.split * (parts.length - 1)) : []),
  ]);
  // A whole sentence on the wrong layout is one mistake, however many words it has.
  const swapped = typed.map(({ word, swaps }) => swaps[0] ?? word);
  const isSwapLikely = swapped.filter(isKnown).length > typed.filter(({ word }) => isKnown(word)).length;
  const guesses = everyCombination(choices).map(({ words }) => words);
  const bySpelling = new Map(rows.map(({ word, spelling }) => [spelling, word]));
  guesses.push(typedWords.flatMap((word) => (isNumber(word) ? word : splitKeys(word, bySpelling))));
  const knownWords = readings
    .flatMap(({ word, parts }) => (parts.length > 0 ? parts : [word]))
    .filter(isKnown);
  const remaining = knownWords.filter((word) => known.has(word));
  const isMostKept =
    remaining.length > 1 && knownWords.join('').length >= LEAST_SHARE_KEPT * typedWords.join('').length;
  return {
    guesses: isSwapLikely ? [swapped, ...guesses] : guesses,
    shortened: isMostKept ? knownWords : undefined,
  };
}
