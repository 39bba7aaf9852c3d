import { nameIn } from '@hanjeong/rules';
import { sql } from 'kysely';
import {
  compact,
  findByModelNumber,
  findProducts,
  RowProblem,
  type ImportJob,
  type NewProduct,
} from '../../catalog/index.ts';
import type { Context } from '../../platform/context.ts';
import { lacks, type ImportedRelease, type ReleaseField } from './release-fields.ts';

/** A product that is not in the catalog yet has a stand-in `id`, the same for every row that names it. */
export interface MatchedProduct {
  id: string;
  archived?: boolean;
  toAdd?: NewProduct;
}

interface Named {
  nameKo?: string | null;
  nameEn?: string | null;
}

function pairsIn(name: string): Set<string> {
  const letters = compact(name);
  return new Set(Array.from({ length: letters.length - 1 }, (_, index) => letters.slice(index, index + 2)));
}

/** The share of letter pairs that two names have in common, in whichever language agrees best. */
function likeness(one: Named, other: Named): number {
  const namesOf = ({ nameKo, nameEn }: Named) =>
    [nameKo, nameEn].flatMap((name) => (name ? [pairsIn(name)] : []));
  const scores = namesOf(one).flatMap((mine) =>
    namesOf(other).map(
      (theirs) => [...mine].filter((pair) => theirs.has(pair)).length / (mine.size + theirs.size || 1),
    ),
  );
  return Math.max(0, ...scores);
}

function toNewProduct({ product, start }: ImportedRelease): NewProduct {
  const { brand, category, nameKo, nameEn, modelNumbers, releasePrice, sizes } = product;
  if (!(nameKo ?? nameEn)) throw lacks('product', 'name');
  if (!brand) throw lacks('product', 'brand');
  if (!category) throw lacks('product', 'category');
  return { brand, category, nameKo, nameEn, modelNumbers, releasePrice, sizes, releaseDate: start?.day };
}

async function candidateIds(ctx: Context, rows: ImportedRelease[]): Promise<string[][]> {
  const products = rows.map(({ product }) => product);
  const byModel = await findByModelNumber(
    ctx,
    products.flatMap(({ modelNumbers }) => modelNumbers ?? []),
  );
  const byName = await findProducts(
    ctx,
    products.map((product) => ({ ...product, brand: product.brand ?? {} })),
  );
  return products.map(({ id, modelNumbers = [] }, index) => {
    if (id) return [id];
    const carrying = [...new Set(modelNumbers.flatMap((model) => byModel.get(model) ?? []))];
    return carrying.length > 0 ? carrying : (byName[index] ?? []);
  });
}

/** Looks every row's product up at once. The result gives one row's, or throws why it has none. */
export async function matchProducts(ctx: Context, job: ImportJob<ReleaseField>, rows: ImportedRelease[]) {
  const ids = await candidateIds(ctx, rows);
  const known = await ctx.db
    .selectFrom('products')
    .select(['id', 'nameKo', 'nameEn', 'archivedAt'])
    .where(sql<boolean>`id = any(${[...new Set(ids.flat())]}::uuid[])`)
    .execute();
  const byId = new Map(known.map((product) => [product.id, product]));
  const candidates = new Map(
    rows.map((row, index) => [row, ids[index]?.flatMap((id) => byId.get(id) ?? []) ?? []]),
  );
  const added = new Map<string, MatchedProduct>();

  function standIn(release: ImportedRelease): MatchedProduct {
    const { modelNumbers = [], brand, nameKo, nameEn } = release.product;
    const nameKey = compact(`${brand?.nameEn ?? brand?.nameKo} ${nameKo ?? nameEn}`);
    const modelKeys = modelNumbers.map(compact).filter(Boolean);
    const keys = modelKeys.length > 0 ? modelKeys : [nameKey];
    const product = keys.map((key) => added.get(key)).find(Boolean) ?? {
      id: `new ${added.size}`,
      toAdd: toNewProduct(release),
    };
    for (const key of [...keys, nameKey]) if (!added.has(key)) added.set(key, product);
    return product;
  }

  return (row: number, release: ImportedRelease): MatchedProduct => {
    const { product } = release;
    const fits = candidates.get(release) ?? [];
    const [closest] = fits.toSorted((one, other) => likeness(product, other) - likeness(product, one));
    if (!closest && product.id)
      throw new RowProblem('이 상품 ID의 상품이 없어요', 'No product has this product ID');
    if (!closest) return standIn(release);
    if (fits.length > 1 && !product.modelNumbers)
      throw new RowProblem(
        '브랜드와 이름이 같은 상품이 여러 개예요. 모델번호나 상품 ID를 넣어 주세요',
        'Several products have this brand and name. Add a model number or product ID',
      );
    if (fits.length > 1)
      job.note({
        ko: `${row}행: 모델번호가 같은 상품 ${fits.length}개 중 이름이 가장 가까운 "${nameIn('ko', closest)}"에 연결했어요.`,
        en: `Row ${row}: of ${fits.length} products with its model number, "${nameIn('en', closest)}" has the closest name.`,
      });
    return { id: closest.id, archived: closest.archivedAt !== null };
  };
}
