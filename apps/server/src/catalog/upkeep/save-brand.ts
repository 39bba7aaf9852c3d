import type { BrandInput } from '@hanjeong/contract';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { BrandBook } from '../brand-book.ts';
import { indexProducts } from '../search/index-products.ts';
import { lockCatalog } from '../version.ts';
import { replacePhotos } from './replace-photos.ts';

/** Saves the book, and makes the products of the renamed brands findable by the new names. */
export async function reindexBrands(ctx: Context, brands: BrandBook, renamedIds: string[]): Promise<void> {
  await brands.save(ctx);
  if (renamedIds.length === 0) return;
  const { rows } = await sql<{ id: string }>`
    select product_id id from product_listings
    where shelf_id = any(array(select id from shelves where brand_ids && ${renamedIds}::uuid[]))`.execute(
    ctx.db,
  );
  await indexProducts(
    ctx,
    rows.map(({ id }) => id),
    brands,
  );
}

/** Runs in the transaction of the staff request. */
export async function saveBrand(ctx: Context, staffId: string, input: BrandInput, existingId?: string) {
  await lockCatalog(ctx);
  const brands = await BrandBook.load(ctx);
  const before = existingId ? found(brands.get(existingId.toLowerCase())) : undefined;
  const { nameKo, nameEn, logoUrl } = input;
  if ([brands.find({ nameKo }), brands.find({ nameEn })].some((other) => other && other !== before))
    throw new Refusal('brand_exists');
  await replacePhotos(ctx, staffId, before?.logoUrl ? [before.logoUrl] : [], logoUrl ? [logoUrl] : []);
  const { id } = brands.put({ ...input, id: before?.id ?? newId() });
  await reindexBrands(
    ctx,
    brands,
    before && (before.nameKo !== nameKo || before.nameEn !== nameEn) ? [id] : [],
  );
  return { id };
}

export async function setBrandArchived(ctx: Context, id: string, archived: boolean): Promise<void> {
  await lockCatalog(ctx);
  const { rows } = await sql<{ onSale: number | null }>`
    select sum(products) on_sale from shelves where ${id}::uuid = any(brand_ids)`.execute(ctx.db);
  if (archived && rows[0]?.onSale) throw new Refusal('brand_in_use');
  found(
    await ctx.db
      .updateTable('brands')
      .set({ archivedAt: archived ? ctx.clock.now() : null })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
}
