import { z } from 'zod';
import { Category } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { PhotoWidth } from '../media.ts';

const picture = {
  access: 'public',
  query: z.object({ w: PhotoWidth.optional() }),
  download: 'image/webp',
} as const;

export const drawingEndpoints = {
  'GET /drawings/:category': {
    ...picture,
    summary: 'The picture of a product that has no photo, `w` pixels wide',
    params: z.object({ category: Category }),
  },
  // These two render whatever colours are asked for, which a live server has no reason to spend time on.
  'GET /drawings/:silhouette/:view/:paint': {
    ...picture,
    summary:
      "A demo product's picture. `paint` is three hex colours and the number of a mark, joined by hyphens",
    sandboxOnly: true,
    params: z.object({
      silhouette: z.string().max(30),
      view: z.coerce.number<number>().int().min(0).max(9),
      paint: z.string().regex(/^([0-9a-f]{6}-){3}\d{1,2}$/),
    }),
  },
  'GET /drawings/logos/:paint': {
    ...picture,
    summary: "A demo brand's logo. `paint` is a hex colour and the number of a mark, joined by a hyphen",
    sandboxOnly: true,
    params: z.object({ paint: z.string().regex(/^[0-9a-f]{6}-\d{1,2}$/) }),
  },
} as const satisfies Endpoints;
