import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { asJson } from '../../platform/database/tables.ts';
import type { BrandBook } from '../brand-book.ts';
import type { ProductRecord } from '../product-record.ts';
import {
  canJoin,
  compact,
  hasHangul,
  initialsOf,
  isNumber,
  pairsOf,
  slipsOf,
  spellingOf,
  wordsOf,
} from './words.ts';

/** Each token, and whether it starts a word. */
type Tokens = Map<string, boolean>;

export const modelToken = (modelNumber: string): string => `#${compact(modelNumber)}`;

/** Pairs of syllables and of initials run across spaces. Other words are whole, and joined to the next. */
function addTokens(tokens: Tokens, words: string[]) {
  const add = (token: string, startsWord: boolean) => tokens.set(token, startsWord || !!tokens.get(token));
  for (const [index, word] of words.entries()) {
    const next = words[index + 1] ?? '';
    if (hasHangul(word)) {
      const run = hasHangul(next) ? word + next.charAt(0) : word;
      for (const form of [run, initialsOf(run)]) {
        for (const [at, pair] of pairsOf(form).entries()) add(pair, at === 0);
        // A last syllable starts no pair, so a search for it alone needs it as a token.
        if (run === word) add(form.slice(-1), word.length === 1);
      }
    } else {
      add(word, true);
      if (canJoin(word, next)) add(word + next, !isNumber(word));
    }
  }
}

function searchRow(product: ProductRecord, brands: BrandBook, uses: Map<string, number>) {
  const { nameKo, nameEn, aliases, modelNumbers, facts } = product;
  const [ko, en] = [wordsOf(nameKo ?? ''), wordsOf(nameEn ?? '')];
  const others = [
    ...aliases,
    ...[product.brandId, ...product.collaboratorIds].flatMap((id) => brands.namesOf(id)),
    facts.theme ?? '',
    facts.edition ?? '',
  ];
  const tokens: Tokens = new Map();
  for (const words of [ko, en, ...others.map(wordsOf)]) {
    addTokens(tokens, words);
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
  }
  for (const model of modelNumbers) {
    for (const part of [...wordsOf(model), ...wordsOf(compact(model)), modelToken(model)])
      if (!tokens.has(part)) tokens.set(part, false);
  }
  for (const word of wordsOf(facts.colourway ?? '')) {
    const colourTokens: Tokens = new Map();
    addTokens(colourTokens, [word]);
    // A colourway lists minor colours too, so a match on it ranks below a match on the name.
    for (const token of colourTokens.keys()) if (!tokens.has(token)) tokens.set(token, false);
  }
  const [koKey, enKey] = [ko.join(''), en.join('')];
  const keys = [koKey, enKey, initialsOf(koKey), ...[...aliases, ...modelNumbers].map(compact)];
  return {
    id: product.id,
    ko: koKey.length || null,
    en: enKey.length || null,
    keys: `|${keys.filter(Boolean).join('|')}|`,
    tokens: Array.from(tokens, ([token, startsWord]) => (startsWord ? `${token}:1A` : `${token}:1`)).join(
      ' ',
    ),
  };
}

/** Adds words to the vocabulary that queries are mended from. The caller holds the catalog's lock. */
export async function learnWords({ db }: Context, uses: Map<string, number>): Promise<void> {
  const words = [...uses.keys()].filter((word) => word.length > 1 && !isNumber(word));
  const { rows: known } = await sql<{ word: string }>`
    update search_words set uses = search_words.uses + seen.uses
    from unnest(${words}::text[], ${words.map((word) => uses.get(word))}::int[]) seen (word, uses)
    where search_words.word = seen.word returning seen.word /* replan */`.execute(db);
  const isKnown = new Set(known.map(({ word }) => word));
  const rows = words
    .filter((word) => !isKnown.has(word))
    .map((word) => ({
      word,
      uses: uses.get(word),
      spelling: spellingOf(word),
      slips: slipsOf(spellingOf(word)),
    }));
  if (rows.length === 0) return;
  await sql`
    insert into search_words select * from json_populate_recordset(null::search_words, ${asJson(rows)})`.execute(
    db,
  );
}

export async function indexProducts(
  ctx: Context,
  products: ProductRecord[],
  brands: BrandBook,
): Promise<void> {
  const uses = new Map<string, number>();
  const rows = products
    .filter(({ archivedAt }) => !archivedAt)
    .map((product) => searchRow(product, brands, uses));
  await sql`
    insert into product_search
    select * from json_to_recordset(${asJson(rows)}) as given (id uuid, ko smallint, en smallint, keys text, tokens tsvector)
    on conflict (product_id) do update set (ko_length, en_length, keys, tokens) =
      (excluded.ko_length, excluded.en_length, excluded.keys, excluded.tokens)`.execute(ctx.db);
  await learnWords(ctx, uses);
}
