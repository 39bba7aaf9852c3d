import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { BrandBook, type BrandNames } from './brand-book.ts';
import { identityOf, selectRecords, type ProductRecord } from './product-record.ts';

interface Described {
  nameKo?: string | null;
  nameEn?: string | null;
  /** Undefined when the source knows no model numbers, so that brand and name decide. */
  modelNumbers?: string[];
}

/** Finds products by brand, name and model number, ignoring case and spacing. */
export class ProductFinder {
  private readonly byId = new Map<string, ProductRecord>();
  private readonly byName = new Map<string, Set<string>>();

  /** Holds every product of these brands, and those with these ids. Archived ones count too. */
  static async load(ctx: Context, brandIds: string[], ids: string[] = []): Promise<ProductFinder> {
    const finder = new ProductFinder();
    const products = await selectRecords(ctx)
      .where(
        sql<boolean>`brand_id = any(${[...new Set(brandIds)]}::uuid[]) or id = any(${ids}::uuid[]) /* replan */`,
      )
      .execute();
    for (const product of products) finder.put(product);
    return finder;
  }

  get = (id: string): ProductRecord | undefined => this.byId.get(id);

  put(product: ProductRecord): void {
    this.byId.set(product.id, product);
    for (const name of [product.nameKo, product.nameEn]) {
      if (!name) continue;
      const key = product.brandId + identityOf(name);
      this.byName.set(key, (this.byName.get(key) ?? new Set<string>()).add(product.id));
    }
  }

  private named(brandId: string, name?: string | null): ProductRecord[] {
    return name
      ? [...(this.byName.get(brandId + identityOf(name)) ?? [])].flatMap((id) => this.get(id) ?? [])
      : [];
  }

  find(brandId: string, { nameKo, nameEn, modelNumbers }: Described): ProductRecord[] {
    // The Korean name decides where both sides have one: editions often share an English name.
    const byEnglish = this.named(brandId, nameEn).filter((product) => !nameKo || !product.nameKo);
    const named = [...new Set([...this.named(brandId, nameKo), ...byEnglish])];
    if (!modelNumbers) return named;
    const wanted = modelNumbers.map(identityOf);
    const shared = (product: ProductRecord) =>
      product.modelNumbers.filter((model) => wanted.includes(identityOf(model))).length;
    const same = named.filter(
      (product) => product.modelNumbers.length === wanted.length && shared(product) === wanted.length,
    );
    return same.length > 0 ? same : named.filter(shared);
  }
}

/** For each description, the ids of the products that an import would take it for. */
export async function findProducts(
  ctx: Context,
  wanted: (Described & { brand: BrandNames })[],
): Promise<string[][]> {
  const brands = await BrandBook.load(ctx);
  const brandIds = wanted.map(({ brand }) => brands.find(brand)?.id ?? '');
  const finder = await ProductFinder.load(ctx, brandIds.filter(Boolean));
  return wanted.map((product, index) => finder.find(brandIds[index] ?? '', product).map(({ id }) => id));
}
