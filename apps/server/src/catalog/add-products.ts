import { defaultSizes, type Category } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { inTransaction, type Context } from '../platform/context.ts';
import { BrandBook, type BrandNames } from './brand-book.ts';
import { lockCatalog } from './version.ts';
import { writeProducts } from './write-products.ts';

export interface NewProduct {
  /** Found by either name, or added with the logo. */
  brand: BrandNames;
  /** Left out, the known brands that follow an `x` in the name. */
  collaborators?: BrandNames[];
  nameKo?: string;
  nameEn?: string;
  aliases?: string[];
  modelNumbers?: string[];
  category: Category;
  releasePrice?: number;
  releaseDate?: string;
  imageUrls?: string[];
  /** Left out, the usual run for the category and name. */
  sizes?: string[];
  facts?: Record<string, string>;
}

/** Adds products, and any brand that is new, ready to be searched. Returns their ids in order. */
export function addProducts(ctx: Context, products: NewProduct[]): Promise<string[]> {
  return inTransaction(ctx, async (ctx) => {
    await lockCatalog(ctx);
    const brands = await BrandBook.load(ctx);
    for (const { brand } of products) brands.findOrAdd(brand);
    const records = products.map((product) => {
      const brandId = brands.findOrAdd(product.brand).id;
      const collaboratorIds =
        product.collaborators?.map((names) => brands.findOrAdd(names).id) ?? brands.collaboratorsIn(product);
      return {
        id: newId(),
        brandId,
        collaboratorIds: [...new Set(collaboratorIds)].filter((id) => id !== brandId),
        nameKo: product.nameKo ?? null,
        nameEn: product.nameEn ?? null,
        aliases: product.aliases ?? [],
        modelNumbers: product.modelNumbers ?? [],
        category: product.category,
        releasePrice: product.releasePrice ?? null,
        releaseDate: product.releaseDate ?? null,
        imageUrls: product.imageUrls ?? [],
        sizes: product.sizes ?? defaultSizes(product.category, product.nameKo ?? product.nameEn ?? ''),
        facts: product.facts ?? {},
        archivedAt: null,
      };
    });
    await writeProducts(ctx, records, brands);
    return records.map(({ id }) => id);
  });
}
