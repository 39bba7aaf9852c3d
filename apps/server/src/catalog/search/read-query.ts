import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { catalogMemo } from '../version.ts';
import { loadAliases, type Aliases } from './aliases.ts';
import { mendQuery } from './mend-query.ts';
import { termsOf, type Terms } from './terms.ts';
import { textQuery, type Strictness } from './text-query.ts';
import { hasHangul, typedWordsOf, wordsOf } from './words.ts';

const READINGS_KEPT = 200;
const MAX_WORDS = 30;
const MAX_MENDED_WORDS = 16;

export interface QueryReading {
  terms: Terms;
  /** No product has all of its words, in any reading. */
  isMiss: boolean;
  correctedQuery: string | null;
}

interface Candidate {
  words: string[];
  query: string;
  isShortened?: true;
}

/** The first candidate that finds a product. CASE stops at it, so the later ones cost only their planning. */
async function firstToFind({ db }: Context, candidates: Candidate[]): Promise<Candidate | undefined> {
  if (candidates.length === 0) return undefined;
  // Without MATERIALIZED the planner expects an early hit, and scans the table for a query that has none.
  const tries = candidates.map(
    ({ query }, index) => sql`when exists (
      with hits as materialized (select from product_search where tokens @@ ${query}::tsquery) select from hits)
      then ${sql.lit(index)}`,
  );
  const { rows } = await sql<{
    index: number | null;
  }>`select case ${sql.join(tries, sql` `)} end index /* replan */`.execute(db);
  return candidates[rows[0]?.index ?? -1];
}

async function interpret(
  ctx: Context,
  aliases: Aliases,
  text: string,
  verbatim: boolean,
): Promise<QueryReading> {
  const typedWords = typedWordsOf(text).slice(0, MAX_WORDS);
  const typed = typedWords.map((word) => word.toLowerCase());
  const candidate = (words: string[], strictness: Strictness = 'typed') => ({
    words,
    query: textQuery(words, aliases, strictness),
  });
  const find = async () => {
    if (typed.length === 0) return undefined;
    // A model number may be spaced anywhere.
    const unspaced =
      typed.length > 1 && typed.some((word) => /\d/.test(word))
        ? [candidate(typedWordsOf(typed.join('')))]
        : [];
    const direct =
      (await firstToFind(ctx, [candidate(typed), ...unspaced])) ??
      (await firstToFind(ctx, [candidate(typed, 'unfinished')]));
    if (direct || verbatim || typed.length > MAX_MENDED_WORDS) return direct;
    const { guesses, shortened } = await mendQuery(ctx, typedWords);
    const unfinished = guesses.slice(0, 3).map((words) => candidate(words, 'unfinished'));
    const lastResort = shortened ? [{ ...candidate(shortened), isShortened: true as const }] : [];
    return firstToFind(ctx, [...guesses.map((words) => candidate(words)), ...unfinished, ...lastResort]);
  };
  return readingOf(await find(), aliases, text, typed);
}

function readingOf(
  chosen: Candidate | undefined,
  aliases: Aliases,
  text: string,
  typed: string[],
): QueryReading {
  if (!chosen) return { terms: termsOf([], aliases, null), isMiss: true, correctedQuery: null };
  return {
    terms: termsOf(chosen.words, aliases, chosen.query),
    isMiss: chosen.isShortened === true,
    correctedQuery: chosen.words.join('') === typed.join('') ? null : rewrite(text, chosen.words),
  };
}

/** Joins mended words for display, keeping together the likes of `990v6` that were typed together. */
function rewrite(typed: string, words: string[]): string {
  const lowered = typed.toLowerCase();
  const glue = (previous: string, word: string) =>
    hasHangul(previous + word)
      ? ' '
      : (['', '-'].find((mark) => lowered.includes(previous + mark + word)) ?? ' ');
  return words
    .map((word, index) => (index === 0 ? word : glue(words[index - 1] ?? '', word) + word))
    .join('');
}

/** The first reading that `readQuery` tries, for a caller whose own statement shows whether it finds anything. */
export async function readAsTyped(ctx: Context, version: number, text: string): Promise<QueryReading> {
  const aliases = await loadAliases(ctx, version);
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const typed = words.length > 0 ? { words, query: textQuery(words, aliases, 'typed') } : undefined;
  return readingOf(typed, aliases, text, words);
}

// Each page and each filter sheet of a search would otherwise mend it again.
const remembered = catalogMemo<QueryReading>(READINGS_KEPT);

/** Works out what a typed query means. It is corrected only when it finds nothing as typed. */
export const readQuery = (
  ctx: Context,
  version: number,
  text: string,
  verbatim = false,
): Promise<QueryReading> =>
  remembered(ctx, version, `${verbatim} ${text}`, async () =>
    interpret(ctx, await loadAliases(ctx, version), text, verbatim),
  );
