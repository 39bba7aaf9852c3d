import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import type { BrandBook } from './brand-book.ts';
import { BATCH, batchesOf } from './in-turns.ts';
import type { ProductRecord } from './product-record.ts';
import { searchRowsOf, settleSearchIndex, storeSearchRows } from './search/index-products.ts';
import { learnWords } from './search/learn-words.ts';

/** A brand with something on sale is never archived. */
export async function reviveBrands({ db }: Context, products: ProductRecord[]): Promise<void> {
  const ids = new Set<string>();
  for (const { archivedAt, brandId, collaboratorIds } of products)
    if (!archivedAt) for (const id of [brandId, ...collaboratorIds]) ids.add(id);
  await sql`update brands set archived_at = null where archived_at is not null and id = any(${[...ids]}::uuid[])`.execute(
    db,
  );
}

async function storeProducts({ db, clock }: Context, products: ProductRecord[]): Promise<void> {
  await sql`
    insert into products (id, brand_id, collaborator_ids, name_ko, name_en, aliases, model_numbers, category,
      release_price, release_date, image_urls, sizes, facts, created_at)
    select *, ${clock.now()}::timestamptz from json_to_recordset(${asJson(products)}) as given (
      id uuid, "brandId" uuid, "collaboratorIds" uuid[], "nameKo" text, "nameEn" text, aliases text[],
      "modelNumbers" text[], category text, "releasePrice" int, "releaseDate" date, "imageUrls" text[],
      sizes text[], facts jsonb)
    on conflict (id) do update set (brand_id, collaborator_ids, name_ko, name_en, aliases, model_numbers, category,
      release_price, release_date, image_urls, sizes, facts) =
      (excluded.brand_id, excluded.collaborator_ids, excluded.name_ko, excluded.name_en, excluded.aliases,
       excluded.model_numbers, excluded.category, excluded.release_price, excluded.release_date,
       excluded.image_urls, excluded.sizes, excluded.facts)`.execute(db);
}

/** Adds or replaces products and their search rows. The caller holds the catalog's lock. */
export async function writeProducts(
  ctx: Context,
  products: ProductRecord[],
  brands: BrandBook,
  onProgress?: (done: number, total: number) => void,
): Promise<void> {
  await brands.save(ctx);
  await reviveBrands(ctx, products);
  const uses = new Map<string, number>();
  let done = 0;
  for (const batch of batchesOf(products)) {
    // The tokens are made while the database stores the products.
    const [, searchRows] = await Promise.all([storeProducts(ctx, batch), searchRowsOf(batch, brands, uses)]);
    await storeSearchRows(ctx, searchRows);
    onProgress?.((done += batch.length), products.length);
  }
  await learnWords(ctx, uses);
  await settleSearchIndex(ctx);
  // Searches would otherwise be planned for the old table sizes.
  if (products.length >= BATCH)
    await sql`analyze products, product_search, product_listings, search_words`.execute(ctx.db);
}
