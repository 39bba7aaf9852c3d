import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { catalogMemo } from '../version.ts';
import { loadAliases, type Aliases } from './aliases.ts';
import { mendQuery } from './mend-query.ts';
import { formsOf, textQuery, type Strictness } from './text-query.ts';
import { hasHangul, typedWordsOf } from './words.ts';

export const QUERIES_KEPT = 4000;
const MAX_WORDS = 30;
const MAX_MENDED_WORDS = 16;

/** Its SQL is over `product_search search`, and built on demand, since thousands of readings are remembered. */
export interface QueryReading {
  matches: () => RawBuilder<boolean>;
  /** A whole number that is higher for a closer match. */
  closeness: () => RawBuilder<number>;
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

/**
 * A whole name, alias or model number comes first; then matches at the starts of words, in the typed order, and
 * that cover at least half of the name. A short query thus ties over many products, and popularity decides.
 */
function closenessTo(words: string[], aliases: Aliases): RawBuilder<number> {
  const { typed, ko, en } = formsOf(words, aliases);
  const forms = [...new Set([typed, ko, en])];
  const holds = (texts: string[]) =>
    sql.join(
      texts.map((text) => sql`strpos(search.keys, ${text}) > 0`),
      sql` or `,
    );
  // Each form is measured against the name in its own language, and a product without that name against its other.
  const lengths = { ko: hasHangul(ko) ? ko.length : null, en: hasHangul(en) ? null : en.length };
  const tenths = sql`coalesce(
    greatest(10 * ${lengths.ko}::int / search.ko_length, 10 * ${lengths.en}::int / search.en_length),
    10 * ${typed.length}::int / coalesce(search.ko_length, search.en_length))`;
  return sql`(
    case when ${holds(forms)} then case when ${holds(forms.map((form) => `|${form}|`))} then 100 else 5 end else 0 end
    + case when search.tokens @@ ${textQuery(words, aliases, 'whole')}::tsquery then 20 else 0 end
    + 2 * (least(greatest(${tenths}, 4), 10) - 4))`;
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
  if (!chosen)
    return { matches: () => sql`false`, closeness: () => sql`0::int`, isMiss: true, correctedQuery: null };
  return {
    matches: () => sql`search.tokens @@ ${chosen.query}::tsquery`,
    closeness: () => closenessTo(chosen.words, aliases),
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

const remembered = catalogMemo<QueryReading>(QUERIES_KEPT);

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
