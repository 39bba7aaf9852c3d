import { isDeepStrictEqual } from 'node:util';
import { defaultSizes, PRODUCT_LIMITS, wordRefusal, type Bilingual } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import type { Context } from '../../platform/context.ts';
import { BrandBook } from '../brand-book.ts';
import { ProductFinder } from '../product-finder.ts';
import { identityOf, type ProductRecord } from '../product-record.ts';
import { removedSizesInUse } from '../sizes-in-use.ts';
import { inTurns } from '../table-file/in-turns.ts';
import type { ImportJob } from '../table-file/run-import.ts';
import { readProductRow, type ProductField, type ProductRow } from './product-fields.ts';

/** What the file makes of one product. */
export interface Planned {
  rows: [number, ...number[]];
  before?: ProductRecord;
  after: ProductRecord;
  photoNames: string[];
}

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
    collaboratorIds: [...new Set(collaboratorIds)].filter((other) => other !== brandId),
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
    facts: { ...product.facts, ...row.facts },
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
    aliases: [],
    modelNumbers: [],
    category: row.category,
    releasePrice: null,
    releaseDate: null,
    imageUrls: [],
    sizes: defaultSizes(row.category, name),
    facts: {},
    archivedAt: null,
  };
}

/** Of two rows for one product the earlier wins, and the later adds what the earlier left out. */
function combine(earlier: ProductRow, later: ProductRow): ProductRow {
  const stated = Object.entries(earlier).filter(([, value]) => value !== undefined);
  return { ...later, ...Object.fromEntries(stated), facts: { ...later.facts, ...earlier.facts } };
}

/** Works out every change without writing any. */
export async function planProducts(ctx: Context, job: ImportJob<ProductField>) {
  const rows = await job.readRows((cells) => readProductRow(cells, job.dateOrder));
  const brands = await BrandBook.load(ctx);
  const finder = await ProductFinder.load(
    ctx,
    rows.flatMap(({ value: { brand } }) => (brand && brands.find(brand)?.id) ?? []),
    rows.flatMap(({ value }) => value.id ?? []),
  );
  const hasModels = rows.some(({ value }) => value.modelNumbers);
  const fitting = (value: ProductRow): ProductRecord[] => {
    const carried = value.id && finder.get(value.id);
    if (carried) return [carried];
    const brand = value.brand && brands.find(value.brand);
    const modelNumbers = hasModels ? (value.modelNumbers ?? []) : undefined;
    return brand ? finder.find(brand.id, { ...value, modelNumbers }) : [];
  };

  const plans = new Map<string, Planned & { said: ProductRow }>();
  await inTurns(rows, ({ row, value }) => {
    const fits = fitting(value);
    const product = fits.length > 1 ? SEVERAL_FIT : (fits[0] ?? newProduct(value, brands));
    if (!('id' in product)) return job.refuse(row, product);
    const earlier = plans.get(product.id);
    const said = earlier ? combine(earlier.said, value) : value;
    const after = withRow(product, said, brands);
    finder.put(after);
    const plan = earlier ?? { rows: [row], before: fits[0], after, said, photoNames: [] };
    plans.set(product.id, Object.assign(plan, { after, said, photoNames: said.photos ?? [] }));
    if (!earlier) return;
    earlier.rows.push(row);
    job.note({
      ko: `${row}행은 ${earlier.rows[0]}행과 같은 상품이에요. 값이 다르면 앞의 행을 따라요.`,
      en: `Row ${row} repeats the product of row ${earlier.rows[0]}. Where they differ, the earlier row wins.`,
    });
  });

  await inTurns([...plans.values()], ({ before, after, said }) => {
    if (before || said.collaborators) return;
    const named = brands.collaboratorsIn(after);
    after.collaboratorIds = [...new Set(named)]
      .filter((id) => id !== after.brandId)
      .slice(0, PRODUCT_LIMITS.collaborators);
  });
  for (const [id, sizes] of await removedSizesInUse(ctx, sizeChanges([...plans.values()]))) {
    const cause = {
      ko: wordRefusal('ko', 'size_in_use', { sizes }),
      en: wordRefusal('en', 'size_in_use', { sizes }),
    };
    for (const row of plans.get(id)?.rows ?? []) job.refuse(row, cause);
    plans.delete(id);
  }
  return { brands, plans: [...plans.values()] as Planned[] };
}

export const sizeChanges = (plans: Planned[]) =>
  plans.flatMap(({ before, after }) =>
    before ? { id: after.id, before: before.sizes, after: after.sizes } : [],
  );

export const isChanged = ({ before, after }: Planned): boolean => !isDeepStrictEqual(before, after);
