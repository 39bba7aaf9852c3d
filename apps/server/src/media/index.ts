import { HOUR, MAX_PHOTO_BYTES, MINUTE } from '@hanjeong/rules';
import { readUpload, uploadOf } from '../platform/http/read-upload.ts';
import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { limitRate } from '../platform/rate-limit.ts';
import { invalidInput, Refusal } from '../platform/refusal.ts';
import { removeDiscardedPhotos } from './attach-photos.ts';
import { readPhoto } from './read-photo.ts';
import { storePhoto } from './store-photo.ts';

export { fileName as photoFileName, signedPhotoUrl } from './addresses.ts';
export { attachPhotos, discardUnusedUploads, setPhotoVisibility } from './attach-photos.ts';
export { loadSharp } from './load-sharp.ts';
export { encodePhoto, savePhoto, storePhoto } from './store-photo.ts';

const UPLOADS_PER_HOUR = 200;

export const mediaModule: ServerModule = {
  sweeps: [{ name: 'remove discarded photos', everyMs: MINUTE, run: removeDiscardedPhotos }],
  routes: [
    route('POST /media', async ({ ctx, user, request }) => {
      if (user.roles.length === 0) await limitRate(ctx, `upload:${user.id}`, UPLOADS_PER_HOUR, HOUR);
      const part = await request.file(uploadOf(1));
      if (!part) throw invalidInput('file', 'is missing');
      const bytes = await readUpload(part, MAX_PHOTO_BYTES).catch(() => {
        throw new Refusal('photo_damaged');
      });
      if (!bytes) throw new Refusal('photo_too_large');
      return storePhoto(ctx, bytes, user.id);
    }),
    route('GET /media/:id', ({ ctx, params, query }) => readPhoto(ctx, params.id, query)),
  ],
};
