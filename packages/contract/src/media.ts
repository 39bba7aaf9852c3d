import { PHOTO_WIDTHS } from '@hanjeong/rules';
import { z } from 'zod';
import { Id, type Wire } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const PhotoUrl = z.string().max(300);

export const Photo = z.object({ url: z.string(), width: z.int(), height: z.int(), colour: z.string() });
export type Photo = Wire<typeof Photo>;

export const PhotoWidth = z.coerce.number<number>().pipe(z.literal(PHOTO_WIDTHS));

export const mediaEndpoints = {
  'POST /media': {
    summary: 'Upload a JPEG, PNG or WebP photo of at most 2 MB in the multipart field `file`',
    access: 'member',
    upload: true,
    response: Photo,
    refusals: ['photo_too_large', 'photo_too_many_pixels', 'photo_format', 'photo_damaged'],
  },
  'GET /media/:id': {
    summary: 'A photo as WebP, `w` pixels wide. A private one needs its signed link',
    access: 'public',
    params: z.object({ id: Id }),
    query: z.object({
      w: PhotoWidth.optional(),
      expires: z.coerce.number<number>().int().optional(),
      signature: z.string().max(100).optional(),
    }),
    download: 'image/webp',
  },
} as const satisfies Endpoints;
