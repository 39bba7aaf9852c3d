import { sql } from 'kysely';
import type { Slots } from '../../platform/database/compile-once.ts';
import type { Aliases } from './aliases.ts';
import { formsOf, textQuery } from './text-query.ts';
import { hasHangul } from './words.ts';

/** The values that finding and ranking take. Every query has the same ones, so one prepared statement serves all. */
export interface Terms {
  /** The `tsquery` that a match satisfies. Null finds nothing. */
  query: string | null;
  /** The one that it satisfies if the words start where its own do. */
  wholeQuery: string | null;
  /** `like` patterns for keys that hold the query, and for keys that have it as a whole name. */
  inName: string[];
  isName: string[];
  typedLength: number;
  koLength: number | null;
  enLength: number | null;
}

export function termsOf(words: string[], aliases: Aliases, query: string | null): Terms {
  const { typed, ko, en } = formsOf(words, aliases);
  const forms = [...new Set([typed, ko, en])];
  return {
    query,
    wholeQuery: query && textQuery(words, aliases, 'whole'),
    // Words hold only letters and digits, so nothing here needs escaping.
    inName: forms.map((form) => `%${form}%`),
    isName: forms.map((form) => `%|${form}|%`),
    typedLength: typed.length,
    koLength: hasHangul(ko) ? ko.length : null,
    enLength: hasHangul(en) ? null : en.length,
  };
}

/**
 * A whole number, over `product_search search`, that is higher for a closer match. A whole name, alias or model number
 * comes first; then matches at the starts of words, in the typed order, and that cover at least half of the name.
 * A short query thus ties over many products, and popularity decides.
 */
export function closeness(term: Slots<Terms>) {
  // Each form is measured against the name in its own language, and a product without that name against its other.
  const tenths = sql`coalesce(
    greatest(10 * ${term('koLength')}::int / search.ko_length, 10 * ${term('enLength')}::int / search.en_length),
    10 * ${term('typedLength')}::int / coalesce(search.ko_length, search.en_length))`;
  return sql<number>`(
    case when search.keys like any(${term('inName')}::text[])
      then case when search.keys like any(${term('isName')}::text[]) then 100 else 5 end else 0 end
    + case when search.tokens @@ ${term('wholeQuery')}::tsquery then 20 else 0 end
    + 2 * (least(greatest(${tenths}, 4), 10) - 4))`;
}
