import { attachPhotos, setPhotoVisibility } from '../../media/index.ts';
import type { Context } from '../../platform/context.ts';

/** Takes the staff member's new uploads into use, and discards the photos that were left out. */
export async function replacePhotos(
  ctx: Context,
  staffId: string,
  before: string[],
  after: string[],
): Promise<void> {
  await attachPhotos(
    ctx,
    staffId,
    after.filter((url) => !before.includes(url)),
    'public',
  );
  await setPhotoVisibility(
    ctx,
    before.filter((url) => !after.includes(url)),
    'discarded',
  );
}
