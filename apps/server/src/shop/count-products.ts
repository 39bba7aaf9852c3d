import type { Brand } from '@hanjeong/contract';
import { compareSizes, type Category } from '@hanjeong/rules';
import { sql } from 'kysely';
import { catalogMemo } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import {
  dependsOnPrices,
  selection,
  startSearch,
  unlessPriced,
  type Filters,
  type Search,
} from './selection.ts';
import { readVersions } from './versions.ts';

const BRANDS_IN_SHEET = 300;
const SIZES_IN_SHEET = 200;

interface Counts {
  total: number;
  categories: { category: Category; count: number }[];
  brands: { brand: Brand; count: number }[];
}

const rememberedBrands = catalogMemo<Map<string, Brand>>(1);

/** Remembered counts share these objects, which keeps each of them small. */
const brandsById = (ctx: Context, version: number) =>
  rememberedBrands(ctx, version, '', async () => {
    const { rows } = await sql<Brand>`
      select id, coalesce(name_ko, name_en) name, name_ko, name_en, logo_url from brands`.execute(ctx.db);
    return new Map(rows.map((brand) => [brand.id, brand]));
  });

/** One pass groups the matches, and each facet then leaves out its own filter. A chosen brand is always listed. */
async function count(ctx: Context, search: Search, brandLimit: number): Promise<Counts> {
  const { from, inCategory, ofBrand, isPriced } = selection(search);
  const { rows } = await sql<Omit<Counts, 'brands'> & { brands: [id: string, count: number][] }>`
    with groups as materialized (
      select category, brand_ids, count(*) count
      from (select listing.category, listing.brand_ids from ${from} where ${isPriced}) matches group by 1, 2)
    select
      (select coalesce(sum(count), 0) from groups listing where ${inCategory} and ${ofBrand}) total,
      (select coalesce(json_agg(facet order by count desc, category), '[]') from (
        select category, sum(count) count from groups listing where ${ofBrand} group by 1) facet) categories,
      (select coalesce(json_agg(json_build_array(id, count) order by count desc, id), '[]') from (
        select id, sum(count) count from groups listing, unnest(brand_ids) id where ${inCategory} group by 1
        order by id = any(${search.filters.brandId ?? []}::uuid[]) desc, 2 desc, 1 limit ${brandLimit}) facet) brands`.execute(
    ctx.db,
  );
  const counts = rows[0] as (typeof rows)[number];
  const known = await brandsById(ctx, search.version);
  return {
    ...counts,
    // A brand is unknown only if it was added during this request.
    brands: counts.brands.flatMap(([id, count]) => {
      const brand = known.get(id);
      return brand ? [{ brand, count }] : [];
    }),
  };
}

export async function countProducts(ctx: Context, search: Search, brandLimit: number) {
  const { total, categories, brands } = await unlessPriced(ctx, search, `brands ${brandLimit}`, () =>
    count(ctx, search, brandLimit),
  );
  return { total, categories, brands: brands.map(({ brand, count }) => ({ count, ...brand })) };
}

async function countWith({ db }: Context, search: Search, added: Filters): Promise<number> {
  const { from, inCategory, ofBrand, isPriced } = selection({
    ...search,
    filters: { ...search.filters, ...added },
  });
  const { rows } = await sql<{
    count: number;
  }>`select count(*) from ${from} where ${inCategory} and ${ofBrand} and ${isPriced}`.execute(db);
  return rows[0]?.count ?? 0;
}

async function countSizes({ db }: Context, search: Search) {
  const { filters } = search;
  const { from, inCategory, ofBrand } = selection({ ...search, filters: { ...filters, size: undefined } });
  // Under a price filter a size counts by its own book. Otherwise products are grouped by size run, of which there are few.
  const sizes = dependsOnPrices(filters)
    ? sql`select book.size, count(*) count from ${from} join books book on book.product_id = listing.product_id
        where ${inCategory} and ${ofBrand} and ${selection({ ...search, filters: { ...filters, size: 'each' } }).isPriced} group by 1`
    : sql`select size, sum(count) count from (
          select sizes, count(*) count from ${from} join products on products.id = listing.product_id
          where ${inCategory} and ${ofBrand} group by 1) runs, unnest(sizes) size group by 1`;
  const { rows } = await sql<{
    size: string;
    count: number;
  }>`${sizes} order by 2 desc, 1 limit ${SIZES_IN_SHEET}`.execute(db);
  return rows.sort((one, other) => compareSizes(one.size, other.size));
}

export async function countFacets(ctx: Context, filters: Filters) {
  const search = await startSearch(ctx, await readVersions(ctx), filters);
  return {
    ...(await countProducts(ctx, search, BRANDS_IN_SHEET)),
    sizes: await unlessPriced(ctx, search, 'sizes', () => countSizes(ctx, search)),
    fast: await countWith(ctx, search, { fast: true }),
    belowRelease: await countWith(ctx, search, { belowRelease: true }),
  };
}
