import type { Photo } from '@hanjeong/contract';
import { MAX_PHOTO_EDGE } from '@hanjeong/rules';
import type { Sharp } from 'sharp';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { fileName, photoUrl } from './addresses.ts';
import { loadSharp } from './load-sharp.ts';
import type { Visibility } from './tables.ts';

const MAX_MEGAPIXELS = 50;
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];

export const WEBP = { quality: 82, effort: 2 };

const damaged = (): never => {
  throw new Refusal('photo_damaged');
};

/** Refuses by type and pixel count before any decoder reads the picture. */
async function checkPhoto(bytes: Buffer) {
  const [{ fileTypeFromBuffer }, sharp] = await Promise.all([import('file-type'), loadSharp()]);
  const type = await fileTypeFromBuffer(bytes).catch(damaged);
  if (!type || !ACCEPTED_TYPES.includes(type.mime)) {
    // SVG is text, so it has no signature to be known by.
    const format = bytes.subarray(0, 1024).includes('<svg') ? 'SVG' : (type?.ext.toUpperCase() ?? null);
    throw new Refusal('photo_format', { format });
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal('photo_too_many_pixels', { megapixels: MAX_MEGAPIXELS });
}

/** The stored form of a picture, and the average colour that stands in for it while it loads. */
export async function encodePhoto(picture: Sharp, webp = WEBP) {
  const sharp = await loadSharp();
  const { data: pixels, info } = await picture
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  // Both outputs start from the same pixels, so the picture is decoded once.
  const decoded = () => sharp(pixels, { raw: { width, height, channels } });
  const [bytes, average] = await Promise.all([
    decoded().webp(webp).toBuffer(),
    decoded().resize(1, 1, { fit: 'fill', kernel: 'linear' }).raw().toBuffer(),
  ]);
  return { bytes, width, height, colour: `#${average.toString('hex', 0, 3)}` };
}

export async function savePhoto(
  ctx: Context,
  { bytes, ...photo }: Awaited<ReturnType<typeof encodePhoto>>,
  ownerId: string | null,
  visibility: Visibility,
): Promise<Photo> {
  const id = newId();
  await ctx.files.put(fileName(id), bytes);
  await ctx.db
    .insertInto('photos')
    .values({ id, ownerId, visibility, ...photo, createdAt: ctx.clock.now() })
    .execute();
  return { url: photoUrl(id), ...photo };
}

/** Stores an untrusted file as a photo: upright, within 1,600 px, in sRGB and without metadata. */
export async function storePhoto(
  ctx: Context,
  bytes: Buffer,
  ownerId: string | null,
  visibility: Visibility = 'unattached',
): Promise<Photo> {
  await checkPhoto(bytes);
  const sharp = await loadSharp();
  const encoded = await encodePhoto(sharp(bytes, { autoOrient: true, failOn: 'error' })).catch(damaged);
  return savePhoto(ctx, encoded, ownerId, visibility);
}
