import { crc32 } from 'node:zlib';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { BrandBook, type BrandNames } from './brand-book.ts';
import { identityOf, selectRecords, sharingLists, type ProductRecord } from './product-record.ts';

interface Described {
  nameKo?: string | null;
  nameEn?: string | null;
  /** Undefined when the source knows no model numbers, so that brand and name decide. */
  modelNumbers?: string[];
}

const NO_IDS: string[] = [];

/** A small integer, which a Map holds in a fraction of the memory of the name. */
const hashOf = (brandId: string, identity: string) => crc32(brandId + identity) >>> 2;

/** Finds products by brand, name and model number, ignoring case and spacing. */
export class ProductFinder {
  private readonly byId = new Map<string, ProductRecord>();
  private readonly byHash = new Map<number, string | string[]>();
  private readonly shareSizes = sharingLists();

  /** Adds the stored products that have one of these ids or names, archived ones too. What is held stays. */
  async load(ctx: Context, wanted: (Described & { id?: string })[]): Promise<void> {
    const given = (field: 'id' | 'nameKo' | 'nameEn') => wanted.flatMap((one) => one[field] ?? []);
    const names = [...new Set([...given('nameKo'), ...given('nameEn')])];
    const products = await selectRecords(ctx)
      .where(
        sql<boolean>`id = any(${given('id')}::uuid[] || array(
          select named.id from unnest(${names}::text[]) name, name_key(name) key,
            lateral (
              select id from products where name_key(name_ko) = key
              union all select id from products where name_key(name_en) = key offset 0) named)) /* replan */`,
      )
      .execute();
    for (const product of products) if (!this.byId.has(product.id)) this.put(product);
  }

  get = (id: string): ProductRecord | undefined => this.byId.get(id);

  private idsAt = (hash: number) => NO_IDS.concat(this.byHash.get(hash) ?? NO_IDS);

  put(product: ProductRecord): void {
    const { id, brandId, nameKo, nameEn } = product;
    product.sizes = this.shareSizes(product.sizes);
    this.byId.set(id, product);
    for (const name of [nameKo, nameEn]) {
      if (!name) continue;
      const hash = hashOf(brandId, identityOf(name));
      const ids = this.idsAt(hash);
      if (!ids.includes(id)) this.byHash.set(hash, ids.length > 0 ? ids.concat(id) : id);
    }
  }

  private named(brandId: string, name?: string | null): ProductRecord[] {
    if (!name) return [];
    const identity = identityOf(name);
    return this.idsAt(hashOf(brandId, identity))
      .flatMap((id) => this.get(id) ?? [])
      .filter(
        (product) =>
          product.brandId === brandId &&
          [product.nameKo, product.nameEn].some((own) => own && identityOf(own) === identity),
      );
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
  const finder = new ProductFinder();
  await finder.load(
    ctx,
    wanted.map(({ nameKo, nameEn }) => ({ nameKo, nameEn })),
  );
  return wanted.map((product) =>
    finder.find(brands.find(product.brand)?.id ?? '', product).map(({ id }) => id),
  );
}
