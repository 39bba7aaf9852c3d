import type { Category } from '@hanjeong/rules';
import type { Paint, View } from './brush.ts';
import { ACCESSORIES } from './silhouettes/accessories.ts';
import { APPAREL } from './silhouettes/apparel.ts';
import { BLOCKS } from './silhouettes/blocks.ts';
import { BOOTS_AND_SLIDES } from './silhouettes/boots-and-slides.ts';
import { CAMPING } from './silhouettes/camping.ts';
import { CONSOLES } from './silhouettes/consoles.ts';
import { FIGURES } from './silhouettes/figures.ts';
import { GOODS } from './silhouettes/goods.ts';
import { SNEAKERS } from './silhouettes/sneakers.ts';

const VIEWS = {
  ...SNEAKERS,
  ...BOOTS_AND_SLIDES,
  ...APPAREL,
  ...ACCESSORIES,
  ...CONSOLES,
  ...BLOCKS,
  ...FIGURES,
  ...CAMPING,
  ...GOODS,
};

export type Silhouette = keyof typeof VIEWS;

export interface Drawing extends Paint {
  silhouette: Silhouette;
}

export const SILHOUETTES = Object.keys(VIEWS) as Silhouette[];

const CATEGORY_SILHOUETTES: Record<Category, Silhouette> = {
  sneakers: 'court-low',
  apparel: 'hoodie',
  accessories: 'tote',
  console: 'handheld',
  blocks: 'block-house',
  figure: 'astronaut',
  camping: 'tent',
  goods: 'tumbler',
};

/** One quiet colourway for all, so that nobody takes it for the product's own. */
export const categoryDrawing = (category: Category): Drawing => ({
  silhouette: CATEGORY_SILHOUETTES[category],
  main: '#efebe1',
  accent: '#5f8a6b',
  trim: '#3f5f4a',
  mark: 3,
});

/** SVG elements for a 400-unit square, without a ground. They need `DRAWING_DEFS`. Undefined if it has no such view. */
export const drawingSvg = (drawing: Drawing, view = 0): string | undefined =>
  (VIEWS[drawing.silhouette] as View[])[view]?.(drawing);

export function drawingUrls({ silhouette, main, accent, trim, mark }: Drawing): string[] {
  const paint = [main, accent, trim, mark].join('-').replaceAll('#', '');
  return VIEWS[silhouette].map((_, view) => `/drawings/${silhouette}/${view}/${paint}`);
}

export const logoUrl = (mark: number, colour: string): string => `/drawings/logos/${colour.slice(1)}-${mark}`;

export function parseDrawing(name: string, paint: string): Drawing | undefined {
  const silhouette = SILHOUETTES.find((known) => known === name);
  const [main, accent, trim, mark] = paint.split('-');
  return (
    silhouette && { silhouette, main: `#${main}`, accent: `#${accent}`, trim: `#${trim}`, mark: Number(mark) }
  );
}

/** The drawing that one of `drawingUrls` shows. Undefined for any other picture. */
export function drawingAt(url: string): Drawing | undefined {
  const [, folder, name = '', , paint] = url.split('/');
  return folder === 'drawings' && paint ? parseDrawing(name, paint) : undefined;
}
