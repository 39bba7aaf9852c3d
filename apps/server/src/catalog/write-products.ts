import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import type { BrandBook } from './brand-book.ts';
import type { ProductRecord } from './product-record.ts';
import { indexProducts } from './search/index-products.ts';

export const WRITE_BATCH = 2000;

/** A brand with something on sale is never archived. */
export async function reviveBrands({ db }: Context, products: ProductRecord[]): Promise<void> {
  const onSale = products.filter(({ archivedAt }) => !archivedAt);
  const ids = new Set(onSale.flatMap(({ brandId, collaboratorIds }) => [brandId, ...collaboratorIds]));
  await sql`update brands set archived_at = null where archived_at is not null and id = any(${[...ids]}::uuid[])`.execute(
    db,
  );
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
  for (let done = 0; done < products.length; done += WRITE_BATCH) {
    const batch = products.slice(done, done + WRITE_BATCH);
    await sql`
      insert into products (id, brand_id, collaborator_ids, name_ko, name_en, aliases, model_numbers, category,
        release_price, release_date, image_urls, sizes, facts, created_at)
      select *, ${ctx.clock.now()}::timestamptz from json_to_recordset(${asJson(batch)}) as given (
        id uuid, "brandId" uuid, "collaboratorIds" uuid[], "nameKo" text, "nameEn" text, aliases text[],
        "modelNumbers" text[], category text, "releasePrice" int, "releaseDate" date, "imageUrls" text[],
        sizes text[], facts jsonb)
      on conflict (id) do update set (brand_id, collaborator_ids, name_ko, name_en, aliases, model_numbers, category,
        release_price, release_date, image_urls, sizes, facts) =
        (excluded.brand_id, excluded.collaborator_ids, excluded.name_ko, excluded.name_en, excluded.aliases,
         excluded.model_numbers, excluded.category, excluded.release_price, excluded.release_date,
         excluded.image_urls, excluded.sizes, excluded.facts)`.execute(ctx.db);
    await indexProducts(ctx, batch, brands);
    onProgress?.(done + batch.length, products.length);
  }
  // Until these run, every search reads the index's unsorted tail and is planned for the old table sizes.
  await sql`select gin_clean_pending_list('product_search_tokens')`.execute(ctx.db);
  if (products.length >= WRITE_BATCH)
    await sql`analyze products, product_search, product_listings, search_words`.execute(ctx.db);
}
