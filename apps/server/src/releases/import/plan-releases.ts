import { timesProblem, wordRefusal, type RefusalCode, type RefusalData } from '@hanjeong/rules';
import { sql } from 'kysely';
import { RowProblem, type ImportJob, type NewProduct } from '../../catalog/index.ts';
import type { Context } from '../../platform/context.ts';
import { sameTerms, type ReleaseEdit, type ReleaseTerms } from '../save-releases.ts';
import type { ReleaseRow } from '../tables.ts';
import { matchProducts, type MatchedProduct } from './match-products.ts';
import { lacks, readReleaseRow, type ImportedRelease, type ReleaseField } from './release-fields.ts';

interface Planned extends ReleaseEdit {
  row: number;
  /** Set when `terms.productId` is the stand-in of a product still to be added. */
  toAdd?: NewProduct;
}

const refusedAs = <Code extends RefusalCode>(code: Code, data: RefusalData<Code>) =>
  new RowProblem(wordRefusal('ko', code, data), wordRefusal('en', code, data));

const keyOf = (release: Pick<ReleaseTerms, 'productId' | 'retailerName' | 'day' | 'startsAt'>) =>
  JSON.stringify([
    release.productId,
    release.retailerName.replace(/\s/g, '').toLowerCase(),
    release.day,
    release.startsAt,
  ]);

function newTerms({ retailerName, drawType, start }: ImportedRelease, product: MatchedProduct): ReleaseTerms {
  if (!retailerName) throw lacks('release', 'retailerName');
  if (!drawType) throw lacks('release', 'drawType');
  if (!start) throw lacks('release', 'startsAt');
  if (product.archived) throw new RowProblem('보관 처리된 상품이에요', 'Its product is archived');
  const unset = { closesAt: null, resultsAt: null, url: null, publishAt: null };
  return {
    ...start,
    ...unset,
    productId: product.id,
    retailerName,
    drawType,
    banner: false,
    status: 'published',
  };
}

/** An empty cell changes nothing, and a retailer's spelling changes only by id. */
function withRow(held: ReleaseTerms, said: ImportedRelease): ReleaseTerms {
  const status = said.status ?? held.status;
  return {
    ...held,
    ...said.start,
    retailerName: (said.id && said.retailerName) ?? held.retailerName,
    drawType: said.drawType ?? held.drawType,
    closesAt: said.closesAt ?? held.closesAt,
    resultsAt: said.resultsAt ?? held.resultsAt,
    url: said.url ?? held.url,
    status,
    publishAt: status === 'draft' ? held.publishAt : null,
  };
}

function check({ before, terms }: ReleaseEdit) {
  const problem = timesProblem(terms);
  if (problem) throw refusedAs('release_times', { problem });
  if (before?.status === 'cancelled' && !sameTerms(before, terms))
    throw new RowProblem('취소된 발매는 바꿀 수 없어요', 'A cancelled release cannot be changed');
  if (before?.status === 'published' && terms.status === 'draft')
    throw new RowProblem(
      '공개된 발매는 초안으로 돌릴 수 없어요',
      'A published release cannot become a draft again',
    );
}

/** Locks the releases that the file could touch: those it names by id, and those on its days. */
async function lockExisting(ctx: Context, rows: ImportedRelease[]): Promise<ReleaseRow[]> {
  const ids = rows.flatMap(({ id }) => id ?? []);
  const days = [...new Set(rows.flatMap(({ start }) => start?.day ?? []))];
  return ctx.db
    .selectFrom('releaseEvents')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[]) or day = any(${days}::date[]) /* replan */`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Works out every change without writing any. `repeats` counts rows that name an earlier row's release. */
export async function planReleases(ctx: Context, job: ImportJob<ReleaseField>) {
  const rows = await job.readRows((cells) => readReleaseRow(cells, job.dateOrder));
  const productOf = await matchProducts(
    ctx,
    job,
    rows.map(({ value }) => value),
  );
  const existing = await lockExisting(
    ctx,
    rows.map(({ value }) => value),
  );
  const byId = new Map(existing.map((release) => [release.id, release]));
  // Ids rise with time, so a release that replaced a cancelled one is the one kept.
  const byKey = new Map(existing.map((release) => [keyOf(release), release]));

  function planRow(row: number, said: ImportedRelease): Planned {
    const carried = said.id && byId.get(said.id);
    if (carried) return { row, before: carried, terms: withRow(carried, said) };
    const product = productOf(row, said);
    const { start, retailerName } = said;
    const before =
      start && retailerName ? byKey.get(keyOf({ ...start, retailerName, productId: product.id })) : undefined;
    return { row, before, terms: withRow(before ?? newTerms(said, product), said), toAdd: product.toAdd };
  }

  const plans: Planned[] = [];
  const planned = new Map<string, Planned>();
  let repeats = 0;
  for (const { row, value } of rows) {
    try {
      const plan = planRow(row, value);
      check(plan);
      const key = keyOf(plan.terms);
      const earlier = planned.get(plan.before?.id ?? key);
      if (earlier) {
        repeats++;
        job.note({
          ko: `${row}행은 ${earlier.row}행과 같은 발매예요. 앞의 행을 따라요.`,
          en: `Row ${row} repeats the release of row ${earlier.row}. The earlier row wins.`,
        });
        continue;
      }
      const holder = byKey.get(key);
      if (planned.has(key) || (holder && holder !== plan.before && holder.status !== 'cancelled'))
        throw refusedAs('release_repeated', {});
      plans.push(plan);
      planned.set(key, plan).set(plan.before?.id ?? key, plan);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      job.refuse(row, error.wording);
    }
  }
  return { plans, repeats };
}
