import type { Category } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';

export interface NewProduct {
  brand: { nameKo?: string; nameEn: string };
  nameKo?: string;
  nameEn?: string;
  aliases?: string[];
  modelNumbers?: string[];
  category: Category;
  releasePrice?: number;
  releaseDate?: string;
  imageUrls?: string[];
  sizes: string[];
  facts?: Record<string, string>;
}

/** Adds products, and any brand that is new. Returns their ids in order. */
export async function addProducts(ctx: Context, products: NewProduct[]): Promise<string[]> {
  const ids: string[] = [];
  for (const { brand, facts = {}, ...product } of products) {
    const known = await ctx.db
      .selectFrom('brands')
      .select('id')
      .where('nameEn', '=', brand.nameEn)
      .executeTakeFirst();
    const brandId = known?.id ?? newId();
    if (!known)
      await ctx.db
        .insertInto('brands')
        .values({ id: brandId, ...brand })
        .execute();
    const id = newId();
    await ctx.db
      .insertInto('products')
      .values({ ...product, id, brandId, facts: asJson(facts), createdAt: ctx.clock.now() })
      .execute();
    ids.push(id);
  }
  return ids;
}
