import type { Context } from '../../platform/context.ts';
import { catalogMemo } from '../version.ts';
import { compact, wordsOf } from './words.ts';

/** From a phrase without its spaces to every phrase that means the same, each as its words. */
export type Aliases = Map<string, string[][]>;

const remembered = catalogMemo<Aliases>(1);

export const loadAliases = (ctx: Context, version: number): Promise<Aliases> =>
  remembered(ctx, version, '', async () => {
    const aliases: Aliases = new Map();
    for (const { words } of await ctx.db
      .selectFrom('searchAliases')
      .select('words')
      .orderBy('id')
      .execute()) {
      const phrases = words.map(wordsOf);
      for (const key of words.map(compact)) aliases.set(key, [...(aliases.get(key) ?? []), ...phrases]);
    }
    return aliases;
  });
