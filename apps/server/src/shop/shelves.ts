import type { Brand, ProductFilters } from '@hanjeong/contract';
import type { Category } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { catalogMemo } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';

/** The products on sale that share a category, brands and size run. */
export interface Shelf {
  id: number;
  category: Category;
  brands: Brand[];
  sizes: string[];
  products: number;
}

export type Shelves = Map<number, Shelf>;

interface SizeRun {
  sizes: string[];
  shelves: [id: number, category: Category, brandIds: string[], products: number][];
}

const remembered = catalogMemo<Shelves>(1);

/** Shelves share their brands and size runs, which keeps each of them small. */
export const loadShelves = (ctx: Context, version: number): Promise<Shelves> =>
  remembered(ctx, version, '', async () => {
    const { rows: runs } = await sql<SizeRun>`
      select sizes, json_agg(json_build_array(id, category, brand_ids, products)) shelves
      from shelves where products > 0 group by sizes`.execute(ctx.db);
    const { rows: brands } = await sql<Brand>`
      select id, coalesce(name_ko, name_en) name, name_ko, name_en, logo_url from brands`.execute(ctx.db);
    const brandOf = new Map(brands.map((brand) => [brand.id, brand]));
    return new Map(
      runs.flatMap(({ sizes, shelves }) =>
        shelves.map(([id, category, brandIds, products]) => [
          id,
          { id, category, brands: brandIds.flatMap((one) => brandOf.get(one) ?? []), sizes, products },
        ]),
      ),
    );
  });

/** What each filter asks of a shelf. */
export function shelfFilters({ category = [], brandId = [], size }: z.output<typeof ProductFilters>) {
  const brandIds = new Set(brandId.map((id) => id.toLowerCase()));
  const isChosen = ({ id }: Brand) => brandIds.has(id);
  const inCategory = (shelf: Shelf) => category.length === 0 || category.includes(shelf.category);
  const ofBrand = (shelf: Shelf) => brandIds.size === 0 || shelf.brands.some(isChosen);
  const hasSize = (shelf: Shelf) => !size || shelf.sizes.includes(size);
  const passes = (shelf: Shelf) => inCategory(shelf) && ofBrand(shelf) && hasSize(shelf);
  return { isChosen, inCategory, ofBrand, hasSize, passes };
}
