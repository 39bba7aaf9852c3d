import { Id, type Brand } from '@hanjeong/contract';
import { nameIn, type Category, type Language } from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  catalogMemo,
  catalogVersion,
  compact,
  initialsOf,
  loadAliases,
  spellingOf,
} from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';

interface DirectoryEntry extends Brand {
  productCount: number;
  categories: { category: Category; count: number }[];
  /** Its names and their aliases, as keys typed and as initials. */
  spellings: string[];
}

const remembered = catalogMemo<DirectoryEntry[]>(1);
const COLLATORS = { ko: new Intl.Collator('ko'), en: new Intl.Collator('en') };

/** Every brand that is not archived, largest first. */
const directory = (ctx: Context, version: number) =>
  remembered(ctx, version, '', async () => {
    const aliases = await loadAliases(ctx, version);
    const { rows } = await sql<Omit<DirectoryEntry, 'spellings'>>`
      select id, coalesce(name_ko, name_en) name, name_ko, name_en, logo_url, coalesce(sum(count), 0) product_count,
        coalesce(json_agg(json_build_object('category', category, 'count', count) order by count desc, category)
          filter (where count > 0), '[]') categories
      from brands left join (
        select brand.id, category, sum(products) count from shelves, unnest(brand_ids) brand (id)
        group by 1, 2) counted using (id)
      where archived_at is null group by id order by product_count desc, id`.execute(ctx.db);
    return rows.map((brand) => {
      const names = [brand.nameKo, brand.nameEn].flatMap((name) => (name ? compact(name) : []));
      const all = [
        ...names,
        ...names.flatMap((name) => aliases.get(name) ?? []).map((words) => words.join('')),
      ];
      return {
        ...brand,
        spellings: [...new Set(all.flatMap((name) => [spellingOf(name), initialsOf(name)]))],
      };
    });
  });

/** Brands with products, one of whose spellings starts with the text or, if `anywhere`, holds it. */
export async function brandsMatching(ctx: Context, version: number, text: string, anywhere = false) {
  const keys = spellingOf(compact(text));
  const fits = (spelling: string) => (anywhere ? spelling.includes(keys) : spelling.startsWith(keys));
  if (text && !keys) return [];
  return (await directory(ctx, version)).filter(
    ({ productCount, spellings }) => productCount > 0 && spellings.some(fits),
  );
}

interface BrandQuery {
  q?: string;
  category?: Category;
  sort: 'name' | 'products';
  language: Language;
  limit: number;
  cursor?: string;
}

const Place = z.tuple([z.number(), z.string(), Id]);
type Place = z.output<typeof Place>;

export async function listBrands(
  ctx: Context,
  { q = '', category, sort, language, limit, cursor }: BrandQuery,
) {
  const countOf = (brand: DirectoryEntry) =>
    category ? (brand.categories.find((one) => one.category === category)?.count ?? 0) : brand.productCount;
  const compare = (one: Place, other: Place) =>
    other[0] - one[0] || COLLATORS[language].compare(one[1], other[1]) || one[2].localeCompare(other[2]);
  const brands = (await brandsMatching(ctx, await catalogVersion(ctx), q, true))
    .filter(countOf)
    .map((brand) => {
      const place: Place = [sort === 'products' ? countOf(brand) : 0, nameIn(language, brand), brand.id];
      return { ...brand, productCount: countOf(brand), place };
    })
    .sort((one, other) => compare(one.place, other.place));
  const last = decodeCursor(cursor, Place);
  const rest = last ? brands.filter(({ place }) => compare(place, last) > 0) : brands;
  return { ...toPage(rest, limit, ({ place }) => place), total: brands.length };
}

export const readBrand = async (ctx: Context, id: string) =>
  found((await directory(ctx, await catalogVersion(ctx))).find((brand) => brand.id === id.toLowerCase()));
