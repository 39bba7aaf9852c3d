import type { Context } from '../platform/context.ts';
import type { Download } from '../platform/http/route.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { sameSecret } from '../platform/secrets.ts';
import { fileName, signatureOf } from './addresses.ts';
import { loadSharp } from './load-sharp.ts';
import { WEBP } from './store-photo.ts';

async function readAtWidth(ctx: Context, id: string, width: number): Promise<Buffer> {
  const kept = await ctx.files.get(fileName(id, width));
  if (kept) return kept;
  const sharp = await loadSharp();
  const made = await sharp(found(await ctx.files.get(fileName(id))))
    .resize(width)
    .webp(WEBP)
    .toBuffer();
  await ctx.files.put(fileName(id, width), made);
  return made;
}

export async function readPhoto(
  ctx: Context,
  wanted: string,
  link: { w?: number; expires?: number; signature?: string },
): Promise<Download> {
  const { id, visibility, width } = found(
    await ctx.db.selectFrom('photos').selectAll().where('id', '=', wanted).executeTakeFirst(),
  );
  const { w, expires = 0, signature = '' } = link;
  const isSigned = () =>
    expires > ctx.clock.now().getTime() && sameSecret(signature, signatureOf(ctx, id, expires));
  if (visibility === 'discarded' || (visibility === 'private' && !isSigned())) throw new Refusal('not_found');
  return {
    bytes: w && w < width ? await readAtWidth(ctx, id, w) : found(await ctx.files.get(fileName(id))),
    cacheControl: visibility === 'public' ? 'public, max-age=31536000, immutable' : 'private, max-age=1800',
  };
}
