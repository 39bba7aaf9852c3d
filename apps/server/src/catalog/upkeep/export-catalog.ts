import { FACT_KEYS, ONE_SIZE } from '@hanjeong/rules';
import type { Context } from '../../platform/context.ts';
import type { Download } from '../../platform/http/route.ts';
import { BrandBook } from '../brand-book.ts';
import type { ProductField } from '../import/product-fields.ts';
import { selectRecords, type ProductRecord } from '../product-record.ts';
import { LEAST_UNMARKED_WON } from '../table-file/cells.ts';
import { BYTE_ORDER_MARK, csvLines, listCell } from '../table-file/write-csv.ts';

/** Small, since other requests wait while a batch is written out. */
const BATCH = 1000;

type Column = [
  header: ProductField | 'archived',
  cell: (product: ProductRecord) => string | number | null | undefined,
];

const productColumns = (brands: BrandBook): Column[] => [
  ['id', ({ id }) => id],
  ['brandKo', ({ brandId }) => brands.get(brandId)?.nameKo],
  ['brandEn', ({ brandId }) => brands.get(brandId)?.nameEn],
  ['nameKo', ({ nameKo }) => nameKo],
  ['nameEn', ({ nameEn }) => nameEn],
  ['modelNumber', ({ modelNumbers }) => listCell(modelNumbers)],
  ['category', ({ category }) => category],
  ['releasePrice', ({ releasePrice: won }) => (won && won < LEAST_UNMARKED_WON ? `${won}원` : won)],
  ['releaseDate', ({ releaseDate }) => releaseDate],
  [
    'sizes',
    ({ sizes }) => (sizes.length > 1 || sizes[0] === ONE_SIZE ? listCell(sizes) : `${sizes.join()} |`),
  ],
  ['aliases', ({ aliases }) => listCell(aliases)],
  [
    'collaborators',
    ({ collaboratorIds }) => listCell(collaboratorIds.flatMap((id) => brands.namesOf(id).slice(0, 1))),
  ],
  ...FACT_KEYS.map((key): Column => [key, ({ facts }) => facts[key]]),
  ['archived', ({ archivedAt }) => archivedAt && 'yes'],
];

export async function exportProducts(ctx: Context): Promise<Download> {
  const columns = productColumns(await BrandBook.load(ctx));
  const parts = [Buffer.from(BYTE_ORDER_MARK + (await csvLines([columns.map(([header]) => header)])))];
  const first = selectRecords(ctx).orderBy('id').limit(BATCH);
  for (let batch = await first.execute(); batch.length > 0;) {
    parts.push(Buffer.from(await csvLines(batch.map((product) => columns.map(([, cell]) => cell(product))))));
    batch = await first.where('id', '>', (batch.at(-1) as ProductRecord).id).execute();
  }
  return { bytes: Buffer.concat(parts), fileName: 'products.csv' };
}

export async function exportBrands(ctx: Context): Promise<Download> {
  const rows = (await BrandBook.load(ctx)).all().map(({ id, nameKo, nameEn }) => [id, nameKo, nameEn]);
  return {
    bytes: BYTE_ORDER_MARK + (await csvLines([['id', 'nameKo', 'nameEn'], ...rows])),
    fileName: 'brands.csv',
  };
}
