import type { Selectable } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';

/** A product as catalog writes work with it. */
export type ProductRecord = Omit<Selectable<Tables['products']>, 'brandIds' | 'createdAt'>;

export const selectRecords = ({ db }: Context) =>
  db
    .selectFrom('products')
    .select([
      'id',
      'brandId',
      'collaboratorIds',
      'nameKo',
      'nameEn',
      'aliases',
      'modelNumbers',
      'category',
      'releasePrice',
      'releaseDate',
      'imageUrls',
      'sizes',
      'facts',
      'archivedAt',
    ]);

/** Names and model numbers are the same when they differ only in case and spacing. */
export const identityOf = (text: string): string => text.replace(/\s+/g, '').toLowerCase();

/** Gives equal lists as one array, which nobody may then change. A large import holds few distinct ones. */
export function sharingLists(): (list: string[]) => string[] {
  const known = new Map<string, string[]>();
  return (list) => {
    const key = list.join('\0');
    if (!known.has(key)) known.set(key, list);
    return known.get(key) as string[];
  };
}
