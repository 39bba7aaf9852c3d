import type { ProductInput } from '@hanjeong/contract';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context.ts';
import { found, invalidInput, Refusal } from '../../platform/refusal.ts';
import { BrandBook } from '../brand-book.ts';
import { ProductFinder } from '../product-finder.ts';
import { selectRecords } from '../product-record.ts';
import { indexProducts } from '../search/index-products.ts';
import { removedSizesInUse } from '../sizes-in-use.ts';
import { lockCatalog } from '../version.ts';
import { reviveBrands, writeProducts } from '../write-products.ts';
import { replacePhotos } from './replace-photos.ts';

const readRecord = async (ctx: Context, id: string) =>
  found(await selectRecords(ctx).where('id', '=', id).executeTakeFirst());

/** Runs in the transaction of the staff request. */
export async function saveProduct(ctx: Context, staffId: string, input: ProductInput, existingId?: string) {
  await lockCatalog(ctx);
  const before = existingId ? await readRecord(ctx, existingId) : undefined;
  const id = before?.id ?? newId();
  const { brandId, imageUrls, sizes } = input;
  const brands = await BrandBook.load(ctx);
  if (![brandId, ...input.collaboratorIds].every(brands.get)) throw invalidInput('brandId', 'is not a brand');

  const finder = new ProductFinder();
  await finder.load(ctx, [input]);
  const twins = finder.find(brandId, input);
  if (twins[0] && !twins.some((twin) => twin.id === id))
    throw new Refusal('product_exists', { productId: twins[0].id });
  const inUse = (await removedSizesInUse(ctx, [{ id, before: before?.sizes ?? [], after: sizes }])).get(id);
  if (inUse) throw new Refusal('size_in_use', { sizes: inUse });

  await replacePhotos(ctx, staffId, before?.imageUrls ?? [], imageUrls);
  const collaboratorIds = [...new Set(input.collaboratorIds)].filter((other) => other !== brandId);
  await writeProducts(
    ctx,
    [{ ...input, id, collaboratorIds, archivedAt: before?.archivedAt ?? null }],
    brands,
  );
  return { id };
}

/** The market's sweep ends the open orders of an archived product. */
export async function setProductArchived(ctx: Context, id: string, archived: boolean): Promise<void> {
  await lockCatalog(ctx);
  const before = await readRecord(ctx, id);
  const product = { ...before, archivedAt: archived ? (before.archivedAt ?? ctx.clock.now()) : null };
  await ctx.db.updateTable('products').set({ archivedAt: product.archivedAt }).where('id', '=', id).execute();
  await ctx.db.deleteFrom('productSearch').where('productId', '=', id).execute();
  await reviveBrands(ctx, [product]);
  await indexProducts(ctx, [id], await BrandBook.load(ctx));
}
