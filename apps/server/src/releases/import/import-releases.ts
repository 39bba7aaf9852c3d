import { sql } from 'kysely';
import { addProducts, type Importer } from '../../catalog/index.ts';
import { inTransaction } from '../../platform/context.ts';
import { sameTerms, saveReleases } from '../save-releases.ts';
import { planReleases } from './plan-releases.ts';
import { RELEASE_FIELDS, type ReleaseField } from './release-fields.ts';

const BATCH = 5_000;

export const releaseImporter: Importer<ReleaseField> = {
  fields: RELEASE_FIELDS,
  required: [
    ['modelNumber', 'name', 'nameKo', 'nameEn', 'productId', 'id'],
    ['retailerName', 'id'],
    ['startsAt', 'day', 'id'],
  ],
  apply: (outer, job) =>
    inTransaction(outer, async (ctx) => {
      // Two imports at once would each add the products that both lack.
      await sql`select pg_advisory_xact_lock(hashtext('import releases'))`.execute(ctx.db);
      const { plans, repeats } = await planReleases(ctx, job);
      const changed = plans.filter(({ before, terms }) => !before || !sameTerms(before, terms));
      const missing = new Map(
        changed.flatMap(({ terms, toAdd }) => (toAdd ? [[terms.productId, toAdd]] : [])),
      );
      if (missing.size > 0)
        job.note({
          ko: `카탈로그에 없어 새로 만드는 상품: ${missing.size}개`,
          en: `Products that are new to the catalog: ${missing.size}`,
        });
      if (!job.dryRun) {
        const ids = missing.size > 0 ? await addProducts(ctx, [...missing.values()]) : [];
        const realIds = new Map([...missing.keys()].map((standIn, index) => [standIn, ids[index]]));
        for (const { terms } of changed) terms.productId = realIds.get(terms.productId) ?? terms.productId;
        for (let done = 0; done < changed.length; done += BATCH)
          await saveReleases(ctx, changed.slice(done, done + BATCH));
      }
      const added = changed.filter(({ before }) => !before).length;
      return { added, updated: changed.length - added, unchanged: plans.length - changed.length + repeats };
    }),
};
