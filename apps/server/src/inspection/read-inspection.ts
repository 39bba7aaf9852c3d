import type { Inspection } from '@hanjeong/contract';
import { sql } from 'kysely';
import { signedPhotoUrl } from '../media/index.ts';
import type { Context } from '../platform/context.ts';

/** Selects the inspection of the trade or unit whose id is in `column`. Pass the result to `presentInspection`. */
export const inspectionOf = (subject: 'tradeId' | 'storageUnitId', column: string) => sql<Inspection | null>`(
  select json_build_object(
    'id', verdict.id, 'result', verdict.result, 'checklist', verdict.checklist, 'reason', verdict.reason,
    'photoUrls', verdict.photo_urls, 'inspectedAt', verdict.inspected_at)
  from inspections verdict where ${sql.ref(`verdict.${subject}`)} = ${sql.ref(column)})`;

export const presentInspection = (ctx: Context, stored: Inspection | null): Inspection | null =>
  stored && {
    ...stored,
    photoUrls: stored.photoUrls.map((url) => signedPhotoUrl(ctx, url)),
    inspectedAt: new Date(stored.inspectedAt).toISOString(),
  };
