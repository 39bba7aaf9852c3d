import { sql } from 'kysely';
import { setPhotoVisibility } from '../../media/index.ts';
import { inTransaction } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { removedSizesInUse } from '../sizes-in-use.ts';
import type { Importer } from '../table-file/run-import.ts';
import { catalogVersion, lockCatalog } from '../version.ts';
import { writeProducts } from '../write-products.ts';
import { storeImportedPhotos } from './import-photos.ts';
import { isChanged, planProducts, sizeChanges } from './plan-products.ts';
import { PRODUCT_FIELDS, type ProductField } from './product-fields.ts';

export const productImporter: Importer<ProductField> = {
  fields: PRODUCT_FIELDS,
  required: [
    ['name', 'nameKo', 'nameEn', 'id'],
    ['brand', 'brandKo', 'brandEn', 'id'],
  ],
  takesPhotos: true,
  async apply(ctx, job) {
    // Planning and resizing photos are slow, so they run without the lock, and the write checks that they still hold.
    const version = await catalogVersion(ctx);
    const { brands, plans } = await planProducts(ctx, job);
    const photos = await storeImportedPhotos(ctx, plans, job);
    // Changing a listed product makes list prices wait for the commit, so new products go first.
    const changed = plans
      .filter(isChanged)
      .sort((one, other) => Number(!!one.before) - Number(!!other.before));
    if (!job.dryRun && changed.length > 0)
      await inTransaction(ctx, async (ctx) => {
        if (
          (await lockCatalog(ctx)) !== version ||
          (await removedSizesInUse(ctx, sizeChanges(changed))).size > 0
        )
          throw new Refusal('catalog_changed');
        await writeProducts(
          ctx,
          changed.map(({ after }) => after),
          brands,
          job.onProgress,
        );
        await setPhotoVisibility(
          ctx,
          photos.map(({ url }) => url),
          'public',
        );
        await sql`
          insert into imported_photos select * from unnest(
            ${photos.map(({ productId }) => productId)}::uuid[], ${photos.map(({ digest }) => digest)}::text[])`.execute(
          ctx.db,
        );
      });
    const added = changed.filter(({ before }) => !before).length;
    const rows = plans.reduce((sum, plan) => sum + plan.rows.length, 0);
    return { added, updated: changed.length - added, unchanged: rows - changed.length };
  },
};
