import { createHash } from 'node:crypto';
import { IMPORT_LIMITS, PRODUCT_LIMITS, type Bilingual } from '@hanjeong/rules';
import { sql } from 'kysely';
import { storePhoto } from '../../media/index.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { compact } from '../search/words.ts';
import { MEGABYTE } from '../table-file/read-grid.ts';
import type { ImportJob } from '../table-file/run-import.ts';
import type { PackedFile } from '../table-file/zip.ts';
import type { Planned } from './plan-products.ts';

type Job = Pick<ImportJob<string>, 'photos' | 'dryRun' | 'note'>;

const baseName = (path: string) => (path.split(/[\\/]/).at(-1) ?? '').normalize('NFC');
const stemOf = (path: string) => baseName(path).replace(/\.\w{3,4}$/, '');
const inNumberOrder = new Intl.Collator('en', { numeric: true });

/** Each product's files: those that its row names, or else those named after its id, a model number or a name. */
function matchFiles(plans: Planned[], { photos, note }: Job): Map<Planned, PackedFile[]> {
  const files = photos
    .filter(({ name }) => /^[^.]/.test(baseName(name)))
    .sort((one, other) => inNumberOrder.compare(stemOf(one.name), stemOf(other.name)));
  const byName = new Map(files.map((file) => [baseName(file.name).toLowerCase(), file]));
  const matched = new Map<Planned, PackedFile[]>();
  const give = (plan: Planned, file: PackedFile) => matched.set(plan, [...(matched.get(plan) ?? []), file]);
  const byKey = new Map<string, Set<Planned>>();
  for (const plan of plans) {
    for (const name of plan.photoNames) {
      const file = byName.get(baseName(name).toLowerCase());
      if (file) give(plan, file);
      else if (name.includes('://'))
        note({ ko: '사진 URL은 내려받지 않아요.', en: 'Photo URLs are never fetched.' });
      else
        note({
          ko: `${plan.rows[0]}행: 사진 ${name} 파일이 없어요.`,
          en: `Row ${plan.rows[0]}: no photo ${name} was given.`,
        });
    }
    if (files.length === 0 || plan.photoNames.length > 0) continue;
    const { id, modelNumbers, nameKo, nameEn } = plan.after;
    for (const key of [id, ...modelNumbers, nameKo ?? '', nameEn ?? ''].map(compact).filter(Boolean))
      byKey.set(key, (byKey.get(key) ?? new Set<Planned>()).add(plan));
  }
  const named = new Set([...matched.values()].flat());
  for (const file of files.filter((one) => !named.has(one))) {
    const stem = stemOf(file.name);
    // `_2` numbers a photo, while `-2` may well be the end of a model number.
    const keys = [stem.replace(/_\d{1,2}$| ?\(\d{1,2}\)$/, ''), stem, stem.replace(/[ -]\d{1,2}$/, '')];
    const [plan, another] = keys.map((key) => byKey.get(compact(key))).find(Boolean) ?? [];
    const name = baseName(file.name);
    if (plan && !another) give(plan, file);
    else if (plan)
      note({
        ko: `사진 ${name}: 맞는 상품이 여러 개라 건너뛰었어요.`,
        en: `Photo ${name} skipped: it fits several products.`,
      });
    else
      note({
        ko: `사진 ${name}: 맞는 상품이 없어요.`,
        en: `Photo ${name} skipped: it fits no product in the file.`,
      });
  }
  return matched;
}

/**
 * Stores the photos that products do not have yet, and adds them to the plans. They stay unattached, so that the
 * sweep removes them if the import then fails.
 */
export async function storeImportedPhotos(ctx: Context, plans: Planned[], job: Job) {
  const matched = matchFiles(plans, job);
  const ids = [...matched.keys()].map(({ after }) => after.id);
  const earlier = await ctx.db
    .selectFrom('importedPhotos')
    .selectAll()
    .where(sql<boolean>`product_id = any(${ids}::uuid[])`)
    .execute();
  const seen = new Set(earlier.map(({ productId, digest }) => productId + digest));
  const stored: { productId: string; digest: string; url: string }[] = [];
  for (const [{ after }, files] of matched) {
    for (const file of files) {
      const skip = ({ ko, en }: Bilingual) =>
        job.note({
          ko: `사진 ${baseName(file.name)}: ${ko}`,
          en: `Photo ${baseName(file.name)} skipped: ${en}`,
        });
      const { photoMegabytes } = IMPORT_LIMITS;
      try {
        if (file.size > photoMegabytes * MEGABYTE) {
          skip({ ko: `${photoMegabytes}MB를 넘어요.`, en: `it is over ${photoMegabytes} MB.` });
          continue;
        }
        const bytes = await file.read().catch(() => Promise.reject(new Refusal('photo_damaged')));
        const digest = createHash('sha256').update(bytes).digest('base64url');
        if (seen.has(after.id + digest)) continue;
        if (after.imageUrls.length >= PRODUCT_LIMITS.photos) {
          skip({
            ko: `사진은 상품마다 ${PRODUCT_LIMITS.photos}장까지예요.`,
            en: `a product has at most ${PRODUCT_LIMITS.photos}.`,
          });
          continue;
        }
        const url = job.dryRun ? file.name : (await storePhoto(ctx, bytes, null)).url;
        seen.add(after.id + digest);
        after.imageUrls = [...after.imageUrls, url];
        stored.push({ productId: after.id, digest, url });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        skip({ ko: error.toBody('ko').message, en: error.message });
      }
    }
  }
  if (stored.length > 0) job.note({ ko: `새 사진: ${stored.length}장`, en: `New photos: ${stored.length}` });
  return stored;
}
