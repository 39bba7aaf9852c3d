import { LRUCache } from 'lru-cache';
import { loadSharp } from '../media/index.ts';
import { perServer, type Context } from '../platform/context.ts';
import type { Download } from '../platform/http/route.ts';
import { CANVAS, DRAWING_DEFS } from './brush.ts';

const PHOTO_GROUND = '#f0f0f4';
const FULL_WIDTH = 1200;
const CACHE_BYTES = 16 * 1024 * 1024;

const rendered = perServer(
  () =>
    new LRUCache<string, Buffer, { elements: string; width: number }>({
      maxSize: CACHE_BYTES,
      sizeCalculation: (bytes) => bytes.length,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: { elements, width } }) =>
        (await loadSharp())(
          Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}" viewBox="0 0 ${CANVAS} ${CANVAS}">${DRAWING_DEFS}${elements}</svg>`,
          ),
        )
          .flatten({ background: PHOTO_GROUND })
          .webp({ quality: 88, effort: 2 })
          .toBuffer(),
    }),
);

/** Renders SVG elements as WebP. Requests for the same `name` and width share one rendering. */
export async function renderDrawing(
  ctx: Context,
  name: string,
  elements: string,
  width = FULL_WIDTH,
): Promise<Download> {
  return {
    bytes: await rendered(ctx).forceFetch(`${name} ${width}`, { context: { elements, width } }),
    cacheControl: 'public, max-age=2592000',
  };
}
