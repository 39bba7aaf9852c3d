import type { Photo } from '@hanjeong/contract';
import { after, DAY, PHOTO_WIDTHS } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { fileName, photoIdOf, photoUrl } from './addresses.ts';
import type { Visibility } from './tables.ts';

const UNUSED_KEPT = 2 * DAY;
const SWEEP_BATCH = 500;

const amongUrls = (urls: string[]) =>
  sql<boolean>`id = any(${urls.flatMap((url) => photoIdOf(url) ?? [])}::uuid[])`;

/** Takes uploads into use, in the caller's transaction. Each must be the owner's own and still unused. */
export async function attachPhotos(
  ctx: Context,
  ownerId: string,
  urls: string[],
  visibility: 'public' | 'private',
): Promise<Photo[]> {
  const rows = await ctx.db
    .updateTable('photos')
    .set({ visibility })
    .where(amongUrls(urls))
    .where('ownerId', '=', ownerId)
    .where('visibility', '=', 'unattached')
    .returning(['id', 'width', 'height', 'colour'])
    .execute();
  const attached = new Map(rows.map(({ id, ...photo }) => [photoUrl(id), { url: photoUrl(id), ...photo }]));
  const unavailable = urls.filter((url, index) => !attached.has(url) || urls.indexOf(url) !== index);
  if (unavailable.length > 0) throw new Refusal('photo_unavailable', { urls: unavailable });
  return urls.flatMap((url) => attached.get(url) ?? []);
}

/** A discarded photo stops being served at once, and a sweep removes its files. */
export async function setPhotoVisibility(
  ctx: Context,
  urls: string[],
  visibility: Exclude<Visibility, 'unattached'>,
): Promise<void> {
  await ctx.db
    .updateTable('photos')
    .set({ visibility })
    .where(amongUrls(urls))
    .where('visibility', '!=', 'discarded')
    .execute();
}

export async function discardUnusedUploads(ctx: Context, ownerId: string): Promise<void> {
  await ctx.db
    .updateTable('photos')
    .set({ visibility: 'discarded' })
    .where('ownerId', '=', ownerId)
    .where('visibility', '=', 'unattached')
    .execute();
}

export async function removeDiscardedPhotos({ db, files, clock }: Context): Promise<void> {
  await db
    .updateTable('photos')
    .set({ visibility: 'discarded' })
    .where('visibility', '=', sql.lit('unattached'))
    .where('createdAt', '<', after(clock.now(), -UNUSED_KEPT))
    .execute();
  for (const { id } of await db
    .selectFrom('photos')
    .select('id')
    .where('visibility', '=', sql.lit('discarded'))
    .limit(SWEEP_BATCH)
    .execute()) {
    await Promise.all([undefined, ...PHOTO_WIDTHS].map((width) => files.remove(fileName(id, width))));
    await db.deleteFrom('photos').where('id', '=', id).execute();
  }
}
