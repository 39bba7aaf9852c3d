import { Id } from '@hanjeong/contract';
import { v7 as newId } from 'uuid';
import { inTransaction, type Context } from '../../platform/context.ts';
import { readFact, settleFact } from '../../platform/database/store-facts.ts';
import { decodeCursor, toPage } from '../../platform/paging.ts';
import { found, invalidInput } from '../../platform/refusal.ts';
import { learnWords } from '../search/learn-words.ts';
import { STARTER_ALIASES } from '../search/starter-words.ts';
import { compact, wordsOf } from '../search/words.ts';
import { lockCatalog } from '../version.ts';
import { holdsText, type StaffQuery } from './list-for-staff.ts';

const SEEDED = 'starter aliases';

/** So that a typo in an alias is mended too. */
const learnPhrases = (ctx: Context, phrases: string[]) =>
  learnWords(ctx, new Map(phrases.flatMap(wordsOf).map((word) => [word, 1])));

/** Once per store, so that what staff remove stays removed. */
export async function addStarterAliases(ctx: Context): Promise<void> {
  if (await readFact(ctx, SEEDED)) return;
  await inTransaction(ctx, async (ctx) => {
    await lockCatalog(ctx);
    if (await readFact(ctx, SEEDED)) return;
    await settleFact(ctx, SEEDED, 'added');
    await ctx.db
      .insertInto('searchAliases')
      .values(STARTER_ALIASES.map((words) => ({ id: newId(), words })))
      .execute();
    await learnPhrases(ctx, STARTER_ALIASES.flat());
  });
}

/** Runs in the transaction of the staff request. */
export async function saveAlias(ctx: Context, words: string[], existingId?: string) {
  if (!words.every(compact)) throw invalidInput('words', 'must each hold a letter or digit');
  const write = existingId
    ? ctx.db.updateTable('searchAliases').set({ words }).where('id', '=', existingId).returning('id')
    : ctx.db.insertInto('searchAliases').values({ id: newId(), words }).returning('id');
  const saved = found(await write.executeTakeFirst());
  await learnPhrases(ctx, words);
  return saved;
}

export async function removeAlias({ db }: Context, id: string): Promise<void> {
  found(await db.deleteFrom('searchAliases').where('id', '=', id).returning('id').executeTakeFirst());
}

export async function listAliases({ db }: Context, { q, limit, cursor }: StaffQuery) {
  let aliases = db.selectFrom('searchAliases').selectAll();
  const before = decodeCursor(cursor, Id);
  if (before) aliases = aliases.where('id', '<', before);
  if (q) aliases = aliases.where(holdsText('words', q));
  return toPage(
    await aliases
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
}
