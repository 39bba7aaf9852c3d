import { Id } from '@hanjeong/contract';
import { sql } from 'kysely';
import { MAX as MAX_ID } from 'uuid';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { decodeCursor, toPage } from '../../platform/paging.ts';
import { BrandBook, type BrandRecord } from '../brand-book.ts';
import { selectRecords } from '../product-record.ts';
import { readQuery } from '../search/read-query.ts';
import { catalogVersion } from '../version.ts';

export interface StaffQuery {
  q?: string;
  limit: number;
  cursor?: string;
}

export const withName = <Named extends BrandRecord>(brand: Named) => ({
  ...brand,
  name: brand.nameKo ?? brand.nameEn ?? '',
});

export const holdsText = (columns: string, q: string) =>
  sql<boolean>`strpos(lower(concat_ws(' ', ${sql.raw(columns)})), lower(${q})) > 0`;

export async function listProductsForStaff(
  ctx: Context,
  { q, archived, limit, cursor }: StaffQuery & { archived?: boolean },
) {
  let products = selectRecords(ctx).where('archivedAt', archived ? 'is not' : 'is', null);
  const before = decodeCursor(cursor, Id);
  if (before) products = products.where('id', '<', before);
  if (q && archived) products = products.where(holdsText('name_ko, name_en, model_numbers', q));
  if (q && !archived) {
    const { terms } = await readQuery(ctx, await catalogVersion(ctx), q);
    // Without MATERIALIZED the planner expects early hits, and walks every product for a query that has few.
    products = products.where(sql<boolean>`id = any(array(
      with hits as materialized (select product_id from product_search where tokens @@ (select ${terms.query}::tsquery))
      select product_id from hits where product_id < ${before ?? MAX_ID} order by 1 desc limit ${limit + 1}))`);
  }
  const rows = await products
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const brands = await BrandBook.load(ctx);
  const brand = (id: string) => withName(brands.get(id) as BrandRecord);
  const items = rows.map((row) => ({
    ...row,
    brand: brand(row.brandId),
    collaborators: row.collaboratorIds.map(brand),
    archived: row.archivedAt !== null,
  }));
  return toPage(items, limit, ({ id }) => id);
}

export async function listBrandsForStaff({ db }: Context, { q, limit, cursor }: StaffQuery) {
  const order = sql<string>`lower(coalesce(name_en, name_ko))`;
  let brands = db.selectFrom('brands').selectAll().select(order.as('place'));
  const last = decodeCursor(cursor, z.tuple([z.string().regex(/^[^\0]*$/), Id]));
  if (last) brands = brands.where(sql<boolean>`(${order}, id) > (${last[0]}, ${last[1]}::uuid)`);
  if (q) brands = brands.where(holdsText('name_ko, name_en', q));
  const rows = await brands
    .orderBy(order)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const items = rows.map((row) => ({ ...withName(row), archived: row.archivedAt !== null }));
  return toPage(items, limit, ({ place, id }) => [place, id]);
}
