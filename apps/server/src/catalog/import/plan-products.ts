import { isDeepStrictEqual } from 'node:util';
import { defaultSizes, PRODUCT_LIMITS, wordRefusal, type Bilingual } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context.ts';
import { BrandBook } from '../brand-book.ts';
import { inTurns } from '../in-turns.ts';
import { ProductFinder } from '../product-finder.ts';
import { identityOf, sharingLists, type ProductRecord } from '../product-record.ts';
import { removedSizesInUse } from '../sizes-in-use.ts';
import type { ImportJob, ReadRow } from '../table-file/run-import.ts';
import { readProductRow, type ProductField, type ProductRow } from './product-fields.ts';

/** What the file makes of one product. */
export interface Planned {
  rows: [number, ...number[]];
  before?: ProductRecord;
  after: ProductRecord;
  photoNames: string[];
  /** The fields and facts that its rows have given so far. */
  stated: string[];
}

// Every product of a file is held until it is written, so they share what is empty.
const NONE: string[] = [];
const NO_FACTS = {};
const orNone = (list: string[]) => (list.length > 0 ? list.slice() : NONE);

const lacks = (ko: string, field: string): Bilingual => ({
  ko: `새 상품에는 ${ko} 값이 필요해요`,
  en: `A new product needs a ${field}. Add a column, or --set ${field}=…`,
});

const SEVERAL_FIT = {
  ko: '브랜드와 이름이 같은 상품이 여러 개예요. 모델번호나 ID를 넣어 주세요',
  en: 'Several products have this brand and name. Add a model number or id',
};

/** The product with what the row gives. Without an id, what identified the product keeps its spelling. */
function withRow(product: ProductRecord, row: ProductRow, brands: BrandBook): ProductRecord {
  const { id, modelNumbers = [] } = row;
  const name = (given: string | undefined, held: string | null) =>
    !given || (!id && held && identityOf(held) === identityOf(given)) ? held : given;
  const heldModels = product.modelNumbers.map(identityOf);
  const brandId = row.brand ? brands.findOrAdd(row.brand).id : product.brandId;
  const collaboratorIds =
    row.collaborators?.map((names) => brands.findOrAdd(names).id) ?? product.collaboratorIds;
  return {
    ...product,
    brandId,
    collaboratorIds: orNone([...new Set(collaboratorIds)].filter((other) => other !== brandId)),
    nameKo: name(row.nameKo, product.nameKo),
    nameEn: name(row.nameEn, product.nameEn),
    modelNumbers:
      id && row.modelNumbers
        ? row.modelNumbers
        : [
            ...product.modelNumbers,
            ...modelNumbers.filter((model) => !heldModels.includes(identityOf(model))),
          ].slice(0, PRODUCT_LIMITS.modelNumbers),
    aliases: row.aliases ?? product.aliases,
    category: row.category ?? product.category,
    releasePrice: row.releasePrice ?? product.releasePrice,
    releaseDate: row.releaseDate ?? product.releaseDate,
    sizes: row.sizes ?? product.sizes,
    facts: Object.keys(row.facts).length > 0 ? { ...product.facts, ...row.facts } : product.facts,
  };
}

function newProduct(row: ProductRow, brands: BrandBook): ProductRecord | Bilingual {
  const name = row.nameKo ?? row.nameEn;
  if (!name) return lacks('상품명', 'name');
  if (!row.brand) return lacks('브랜드', 'brand');
  if (!row.category) return lacks('카테고리', 'category');
  return {
    id: row.id ?? newId(),
    brandId: brands.findOrAdd(row.brand).id,
    collaboratorIds: [],
    nameKo: null,
    nameEn: null,
    aliases: NONE,
    modelNumbers: [],
    category: row.category,
    releasePrice: null,
    releaseDate: null,
    imageUrls: NONE,
    sizes: defaultSizes(row.category, name),
    facts: NO_FACTS,
    archivedAt: null,
  };
}

const statedIn = (row: ProductRow) =>
  Object.keys(row)
    .filter((field) => row[field as keyof ProductRow] !== undefined)
    .concat(Object.keys(row.facts));

/** Of two rows for one product the earlier wins, and the later adds what the earlier left out. */
function leaveOut(row: ProductRow, stated: string[]): ProductRow {
  const rest = (values: object) =>
    Object.fromEntries(Object.entries(values).filter(([field]) => !stated.includes(field)));
  return { ...rest(row), facts: rest(row.facts) } as ProductRow;
}

/** Works out every change without writing any. */
export async function planProducts(ctx: Context, job: ImportJob<ProductField>) {
  const brands = await BrandBook.load(ctx);
  const finder = new ProductFinder();
  const hasModels = job.hasValues('modelNumber');
  const fitting = (value: ProductRow): ProductRecord[] => {
    const carried = value.id && finder.get(value.id);
    if (carried) return [carried];
    const brand = value.brand && brands.find(value.brand);
    const modelNumbers = hasModels ? (value.modelNumbers ?? []) : undefined;
    return brand ? finder.find(brand.id, { ...value, modelNumbers }) : [];
  };

  const plans = new Map<string, Planned>();
  const share = sharingLists();
  function planRow({ row, value }: ReadRow<ProductRow>) {
    const fits = fitting(value);
    const product = fits.length > 1 ? SEVERAL_FIT : (fits[0] ?? newProduct(value, brands));
    if (!('id' in product)) return job.refuse(row, product);
    const earlier = plans.get(product.id);
    const said = earlier ? leaveOut(value, earlier.stated) : value;
    const after = withRow(product, said, brands);
    finder.put(after);
    plans.set(product.id, {
      rows: earlier?.rows ?? [row],
      before: earlier ? earlier.before : fits[0],
      after,
      photoNames: said.photos ?? earlier?.photoNames ?? NONE,
      stated: share([...(earlier?.stated ?? []), ...statedIn(said)]),
    });
    if (!earlier) return;
    earlier.rows.push(row);
    job.note({
      ko: `${row}행은 ${earlier.rows[0]}행과 같은 상품이에요. 값이 다르면 앞의 행을 따라요.`,
      en: `Row ${row} repeats the product of row ${earlier.rows[0]}. Where they differ, the earlier row wins.`,
    });
  }
  for await (const rows of job.readBatches((cells) => readProductRow(cells, job.dateOrder))) {
    await finder.load(
      ctx,
      rows.map(({ value }) => value),
    );
    await inTurns(rows, planRow);
  }

  await inTurns([...plans.values()], ({ before, after, stated }) => {
    if (before || stated.includes('collaborators')) return;
    const named = [...new Set(brands.collaboratorsIn(after))].filter((id) => id !== after.brandId);
    after.collaboratorIds = orNone(named.slice(0, PRODUCT_LIMITS.collaborators));
  });
  for (const [id, sizes] of await removedSizesInUse(ctx, sizeChanges([...plans.values()]))) {
    const cause = {
      ko: wordRefusal('ko', 'size_in_use', { sizes }),
      en: wordRefusal('en', 'size_in_use', { sizes }),
    };
    for (const row of plans.get(id)?.rows ?? []) job.refuse(row, cause);
    plans.delete(id);
  }
  return { brands, plans: [...plans.values()] };
}

export const sizeChanges = (plans: Planned[]) =>
  plans.flatMap(({ before, after }) =>
    before ? { id: after.id, before: before.sizes, after: after.sizes } : [],
  );

export const isChanged = ({ before, after }: Planned): boolean => !isDeepStrictEqual(before, after);
