import { isDeepStrictEqual } from 'node:util';
import { Id } from '@hanjeong/contract';
import { PRODUCT_LIMITS } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { inTransaction } from '../../platform/context.ts';
import { BrandBook } from '../brand-book.ts';
import { RowProblem } from '../table-file/cells.ts';
import type { Importer } from '../table-file/run-import.ts';
import { reindexBrands } from '../upkeep/save-brand.ts';
import { lockCatalog } from '../version.ts';
import { PRODUCT_FIELDS, readNames } from './product-fields.ts';

export const brandImporter: Importer<'id' | 'name' | 'nameKo' | 'nameEn'> = {
  fields: {
    id: { label: { ko: '브랜드 ID', en: 'Brand ID' } },
    name: { ...PRODUCT_FIELDS.brand, headers: [...(PRODUCT_FIELDS.brand.headers ?? []), '이름'] },
    nameKo: { ...PRODUCT_FIELDS.nameKo, headers: PRODUCT_FIELDS.brandKo.headers },
    nameEn: { ...PRODUCT_FIELDS.nameEn, headers: PRODUCT_FIELDS.brandEn.headers },
  },
  required: [['name', 'nameKo', 'nameEn']],
  apply: (ctx, job) =>
    inTransaction(ctx, async (ctx) => {
      await lockCatalog(ctx);
      const brands = await BrandBook.load(ctx);
      const outcomes = await job.readRows((cells) => {
        const { nameKo, nameEn } = readNames(cells, PRODUCT_LIMITS.brandName);
        if (!nameKo && !nameEn) throw new RowProblem('브랜드 이름이 없어요', 'The brand has no name');
        const id = Id.safeParse(cells.id?.toLowerCase()).data;
        const [before, another] = new Set(
          [brands.get(id ?? ''), brands.find({ nameKo }), brands.find({ nameEn })].filter(Boolean),
        );
        if (another)
          throw new RowProblem('다른 브랜드가 쓰는 이름이에요', 'Another brand has one of these names');
        const after = {
          id: before?.id ?? id ?? newId(),
          nameKo: nameKo ?? before?.nameKo ?? null,
          nameEn: nameEn ?? before?.nameEn ?? null,
          logoUrl: before?.logoUrl ?? null,
        };
        if (isDeepStrictEqual(before, after)) return { id: after.id, outcome: 'unchanged' };
        return { id: brands.put(after).id, outcome: before ? 'updated' : 'added' };
      });
      const ids = (wanted: string) =>
        outcomes.filter(({ value }) => value.outcome === wanted).map(({ value }) => value.id);
      if (!job.dryRun) await reindexBrands(ctx, brands, ids('updated'));
      return {
        added: ids('added').length,
        updated: ids('updated').length,
        unchanged: ids('unchanged').length,
      };
    }),
};
