import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { asJson } from '../../platform/database/tables.ts';
import { batchesOf } from '../in-turns.ts';
import { isNumber, slipsOf, spellingOf } from './words.ts';

/**
 * Adds words to the vocabulary that queries are mended from. The caller holds the catalog's lock, and calls this once:
 * within a transaction, each further update of a word has to pass all its earlier versions.
 */
export async function learnWords({ db }: Context, uses: Map<string, number>): Promise<void> {
  for (const words of batchesOf([...uses.keys()].filter((word) => word.length > 1 && !isNumber(word)))) {
    const { rows: known } = await sql<{ word: string }>`
      update search_words set uses = search_words.uses + seen.uses
      from unnest(${words}::text[], ${words.map((word) => uses.get(word))}::int[]) seen (word, uses)
      where search_words.word = seen.word returning seen.word /* replan */`.execute(db);
    const isKnown = new Set(known.map(({ word }) => word));
    const rows = words
      .filter((word) => !isKnown.has(word))
      .map((word) => {
        const spelling = spellingOf(word);
        return { word, uses: uses.get(word), spelling, slips: slipsOf(spelling) };
      });
    if (rows.length > 0)
      await sql`
        insert into search_words select * from json_populate_recordset(null::search_words, ${asJson(rows)})`.execute(
        db,
      );
  }
}
