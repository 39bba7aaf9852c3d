import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { asJson } from '../../platform/database/tables.ts';
import type { BrandBook } from '../brand-book.ts';
import { batchesOf, inTurns } from '../in-turns.ts';
import { selectRecords, type ProductRecord } from '../product-record.ts';
import { learnWords } from './learn-words.ts';
import { canJoin, compact, hasHangul, initialsOf, isNumber, pairsOf, wordsOf } from './words.ts';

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

/** The search rows of the products on sale. Their words are counted into `uses`, for `learnWords`. */
export async function searchRowsOf(products: ProductRecord[], brands: BrandBook, uses: Map<string, number>) {
  const rows: ReturnType<typeof searchRow>[] = [];
  await inTurns(products, (product) => product.archivedAt ?? rows.push(searchRow(product, brands, uses)));
  return asJson(rows);
}

/** The products are already listed. */
export async function storeSearchRows({ db }: Context, rows: string): Promise<void> {
  await sql`
    insert into product_search
    select id, popularity, shelf_id, ko, en, keys, tokens
    from json_to_recordset(${rows}) as given (id uuid, ko smallint, en smallint, keys text, tokens tsvector),
      lateral (select popularity, shelf_id from product_listings where product_id = id limit 1) listing
    on conflict (product_id) do update set (shelf_id, ko_length, en_length, keys, tokens) =
      (excluded.shelf_id, excluded.ko_length, excluded.en_length, excluded.keys, excluded.tokens) /* replan */`.execute(
    db,
  );
}

/** Until this runs, every search reads the index's unsorted tail. */
export async function settleSearchIndex({ db }: Context): Promise<void> {
  await sql`select gin_clean_pending_list('product_search_tokens')`.execute(db);
}

/** Indexes stored products again. The caller holds the catalog's lock. */
export async function indexProducts(ctx: Context, ids: string[], brands: BrandBook): Promise<void> {
  const uses = new Map<string, number>();
  for (const batch of batchesOf(ids)) {
    const products = await selectRecords(ctx)
      .where(sql<boolean>`id = any(${batch}::uuid[]) /* replan */`)
      .execute();
    await storeSearchRows(ctx, await searchRowsOf(products, brands, uses));
  }
  await learnWords(ctx, uses);
  await settleSearchIndex(ctx);
}
