import { FACT_KEYS, MAX_QUERY_LENGTH, PRODUCT_LIMITS as LIMITS } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Category, Day, Flag, Id, page, PageQuery, text, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { PhotoUrl } from '../media.ts';
import { IMPORT_REFUSALS, ImportQuery, ImportReport } from './imports.ts';

export * from './imports.ts';

export const Brand = z.object({
  id: Id,
  name: z.string(),
  nameKo: z.string().nullable(),
  nameEn: z.string().nullable(),
  logoUrl: z.string().nullable(),
});
export type Brand = Wire<typeof Brand>;

const hasName = ({ nameKo, nameEn }: { nameKo: string | null; nameEn: string | null }) =>
  !!(nameKo ?? nameEn);
const NEEDS_NAME = { path: ['nameKo'], message: 'a Korean or an English name is needed' };
const distinct = (values: string[]) => new Set(values).size === values.length;

/** Text as a cell of an export holds it: on one line, with single spaces, and in a list without the separator. */
const line = (max: number) => text(1, max).overwrite((value) => value.replace(/\s+/g, ' '));
const item = (max: number) => line(max).regex(/^[^|]*$/, 'must not hold |');

export const BrandInput = z
  .object({
    nameKo: line(LIMITS.brandName).nullable(),
    nameEn: line(LIMITS.brandName).nullable(),
    logoUrl: PhotoUrl.nullable(),
  })
  .refine(hasName, NEEDS_NAME);
export type BrandInput = z.output<typeof BrandInput>;

export const ProductInput = z
  .object({
    brandId: Id,
    collaboratorIds: z.array(Id).max(LIMITS.collaborators).default([]),
    nameKo: line(LIMITS.name).nullable(),
    nameEn: line(LIMITS.name).nullable(),
    aliases: z.array(item(LIMITS.alias)).max(LIMITS.aliases).default([]),
    modelNumbers: z.array(item(LIMITS.modelNumber)).max(LIMITS.modelNumbers).default([]),
    category: Category,
    releasePrice: Won.min(1).max(LIMITS.releasePrice).nullable().default(null),
    releaseDate: Day.nullable().default(null),
    imageUrls: z.array(PhotoUrl).max(LIMITS.photos).default([]),
    sizes: z.array(item(LIMITS.size)).min(1).max(LIMITS.sizes).refine(distinct, 'must not repeat'),
    facts: z.partialRecord(z.enum(FACT_KEYS), line(LIMITS.fact)).default({}),
  })
  .refine(hasName, NEEDS_NAME);
export type ProductInput = z.output<typeof ProductInput>;

export const StaffProduct = z.object({
  id: Id,
  brand: Brand,
  collaborators: z.array(Brand),
  nameKo: z.string().nullable(),
  nameEn: z.string().nullable(),
  aliases: z.array(z.string()),
  modelNumbers: z.array(z.string()),
  category: Category,
  releasePrice: Won.nullable(),
  releaseDate: z.string().nullable(),
  imageUrls: z.array(z.string()),
  sizes: z.array(z.string()),
  facts: z.record(z.string(), z.string()),
  archived: z.boolean(),
});
export type StaffProduct = Wire<typeof StaffProduct>;

export const StaffBrand = Brand.extend({ archived: z.boolean() });
export type StaffBrand = Wire<typeof StaffBrand>;

/** Words or phrases that search takes for one another. */
export const AliasInput = z.object({ words: z.array(line(LIMITS.alias)).min(2).max(10) });
const Alias = z.object({ id: Id, words: z.array(z.string()) });

const access = ['editor'] as const;
const Saved = z.object({ id: Id });
const Archived = z.object({ archived: z.boolean() });
const StaffQuery = PageQuery.extend({ q: text(0, MAX_QUERY_LENGTH).optional() });
const CSV = 'text/csv; charset=utf-8';

export const catalogEndpoints = {
  'GET /staff/products': {
    summary: 'Products on sale, or archived ones, last added first',
    access,
    query: StaffQuery.extend({ archived: Flag.optional() }),
    response: page(StaffProduct),
  },
  'POST /staff/products': {
    summary: 'Add a product',
    access,
    body: ProductInput,
    response: Saved,
    refusals: ['product_exists', 'photo_unavailable'],
  },
  'PUT /staff/products/:id': {
    summary: 'Change a product',
    access,
    params: ById,
    body: ProductInput,
    response: Saved,
    refusals: ['product_exists', 'size_in_use', 'photo_unavailable'],
  },
  'PUT /staff/products/:id/archived': {
    summary: 'Take a product off sale, which ends its open orders, or put it back',
    access,
    params: ById,
    body: Archived,
  },
  'POST /staff/products/import': {
    summary: 'Import a CSV, TSV or XLSX file, with a zip of photos in the field `photos`',
    access,
    upload: true,
    query: ImportQuery,
    response: ImportReport,
    refusals: [...IMPORT_REFUSALS, 'photos_unreadable', 'catalog_changed'],
  },
  'GET /staff/products/export': {
    summary: 'Every product, as a file that imports again',
    access,
    download: CSV,
  },
  'GET /staff/brands': {
    summary: 'Every brand, by name',
    access,
    query: StaffQuery,
    response: page(StaffBrand),
  },
  'POST /staff/brands': {
    summary: 'Add a brand',
    access,
    body: BrandInput,
    response: Saved,
    refusals: ['brand_exists', 'photo_unavailable'],
  },
  'PUT /staff/brands/:id': {
    summary: 'Change a brand',
    access,
    params: ById,
    body: BrandInput,
    response: Saved,
    refusals: ['brand_exists', 'photo_unavailable'],
  },
  'PUT /staff/brands/:id/archived': {
    summary: 'Archive a brand that has nothing on sale, or put it back',
    access,
    params: ById,
    body: Archived,
    refusals: ['brand_in_use'],
  },
  'POST /staff/brands/import': {
    summary: 'Import brands from a CSV, TSV or XLSX file',
    access,
    upload: true,
    query: ImportQuery,
    response: ImportReport,
    refusals: IMPORT_REFUSALS,
  },
  'GET /staff/brands/export': { summary: 'Every brand, as a file that imports again', access, download: CSV },
  'GET /staff/aliases': {
    summary: 'Groups of words that search takes for one another, last added first',
    access,
    query: StaffQuery,
    response: page(Alias),
  },
  'POST /staff/aliases': { summary: 'Add a group of words', access, body: AliasInput, response: Saved },
  'PUT /staff/aliases/:id': {
    summary: 'Change a group of words',
    access,
    params: ById,
    body: AliasInput,
    response: Saved,
  },
  'DELETE /staff/aliases/:id': { summary: 'Remove a group of words', access, params: ById },
} as const satisfies Endpoints;
