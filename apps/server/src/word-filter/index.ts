import { filterForm, findBlockedWord } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { invalidInput, Refusal } from '../platform/refusal.ts';

export async function refuseBlockedWords({ db }: Context, text: string): Promise<void> {
  const listed = await db.selectFrom('blockedWords').select('word').execute();
  const word = findBlockedWord(
    text,
    listed.map(({ word }) => word),
  );
  if (word) throw new Refusal('blocked_word', { word });
}

export async function listBlockedWords(
  { db }: Context,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const rows = await db
    .selectFrom('blockedWords')
    .selectAll()
    .where('word', '>', decodeCursor(cursor, z.string().regex(/^[\p{L}\p{N} ]+$/u)) ?? '')
    .orderBy('word')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ word }) => word);
}

export function addBlockedWord({ db }: Context, typed: string) {
  const word = filterForm(typed);
  if (word === '') throw invalidInput('word', 'must hold a letter or a digit');
  return db
    .insertInto('blockedWords')
    .values({ id: newId(), word })
    .onConflict((conflict) => conflict.column('word').doUpdateSet({ word }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeBlockedWord({ db }: Context, id: string): Promise<void> {
  await db.deleteFrom('blockedWords').where('id', '=', id).execute();
}
