import { createHash } from 'node:crypto';

/** Everything is drawn in a square of this many units. */
export const CANVAS = 400;

/** Three `#rrggbb` colours, and which of the brand marks goes on the product. */
export interface Paint {
  main: string;
  accent: string;
  trim: string;
  mark: number;
}

export type View = (paint: Paint) => string;

export const INK = '#1b1c20';
export const CHALK = '#f7f6f2';
export const STEEL = '#b9bdc4';

const channels = (colour: string) => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

/** Lighter above 0 and darker below, up to ±1. */
export function tone(colour: string, amount: number): string {
  const towards = amount > 0 ? 255 : 0;
  const mixed = channels(colour).map((value) => Math.round(value + (towards - value) * Math.abs(amount)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function isLight(colour: string): boolean {
  const [red = 0, green = 0, blue = 0] = channels(colour);
  return red * 0.3 + green * 0.59 + blue * 0.11 > 140;
}

/** A shade that shows on the colour, for seams and thread. */
export const against = (colour: string, amount = 0.3): string =>
  tone(colour, isLight(colour) ? -amount : amount);

export const inkOn = (colour: string): string => (isLight(colour) ? INK : CHALK);

/** The gradients and blurs that drawings refer to. A document needs them once. */
export const DRAWING_DEFS = `<defs>
<linearGradient id="fall" x2="0.25" y2="1"><stop stop-color="#fff" stop-opacity=".16"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".13"/></linearGradient>
<linearGradient id="round"><stop stop-opacity=".24"/><stop offset=".14" stop-opacity="0"/><stop offset=".15" stop-color="#fff" stop-opacity="0"/><stop offset=".27" stop-color="#fff" stop-opacity=".36"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".34"/></linearGradient>
<radialGradient id="ball" cx=".36" cy=".28" r=".85"><stop stop-color="#fff" stop-opacity=".42"/><stop offset=".42" stop-color="#fff" stop-opacity="0"/><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".36"/></radialGradient>
<radialGradient id="pool"><stop stop-color="#15161f" stop-opacity=".36"/><stop offset=".6" stop-color="#15161f" stop-opacity=".15"/><stop offset="1" stop-color="#15161f" stop-opacity="0"/></radialGradient>
<radialGradient id="glow"><stop stop-color="#fffbe6"/><stop offset=".35" stop-color="#ffd778" stop-opacity=".85"/><stop offset="1" stop-color="#ffb23e" stop-opacity="0"/></radialGradient>
<pattern id="mesh" width="4" height="4" patternUnits="userSpaceOnUse" patternTransform="rotate(35)"><circle cx="2" cy="2" r=".9" fill-opacity=".2"/></pattern>
<pattern id="rib" width="4" height="4" patternUnits="userSpaceOnUse"><rect width="1.4" height="4" fill-opacity=".15"/></pattern>
<pattern id="twill" width="2.4" height="2.4" patternUnits="userSpaceOnUse" patternTransform="rotate(40)"><rect width=".8" height="2.4" fill="#888" fill-opacity=".16"/></pattern>
<filter id="soft" filterUnits="userSpaceOnUse" x="0" y="0" width="400" height="400" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="4"/></filter>
</defs>`;

type Finish = 'fall' | 'round' | 'ball' | 'mesh' | 'rib' | 'twill';

export const flat = (path: string, colour: string, opacity = 1): string =>
  `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>`;

/** A piece of material, with its edge and the light or weave on it. */
export const piece = (path: string, colour: string, finish: Finish = 'fall'): string =>
  `<path d="${path}" fill="${colour}" stroke="${tone(colour, -0.26)}" stroke-width=".8" stroke-linejoin="round"/><path d="${path}" fill="url(#${finish})"/>`;

export const line = (path: string, colour: string, width = 1, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A lace, pole or handle: a thick line with an edge and a highlight. */
export const cord = (path: string, colour: string, width: number): string =>
  line(path, tone(colour, -0.32), width + 1.4) +
  line(path, colour, width) +
  line(path, '#fff', width / 3, 0.16);

export const dashes = (path: string, colour: string, width: number, pattern: string): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${pattern}"/>`;

export const stitch = (path: string, cloth: string): string =>
  dashes(path, against(cloth, 0.34), 0.8, '2.6 1.8');

export const dots = (path: string, colour: string, size: number, gap: number): string =>
  `<g stroke-linecap="round">${dashes(path, colour, size, `0.01 ${gap}`)}</g>`;

export const oval = (x: number, y: number, across: number, down = across): string =>
  `M${x - across} ${y}a${across} ${down} 0 1 0 ${across * 2} 0a${across} ${down} 0 1 0 ${-across * 2} 0Z`;

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const corner = (across: number, down: number) => `a${radius} ${radius} 0 0 1 ${across} ${down}`;
  const [wide, tall] = [width - radius * 2, height - radius * 2];
  return `M${x + radius} ${y}h${wide}${corner(radius, radius)}v${tall}${corner(-radius, radius)}h${-wide}${corner(-radius, -radius)}v${-tall}${corner(radius, -radius)}Z`;
}

export const draw = (...parts: string[]): string => parts.join('');

export const repeat = (count: number, part: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => part(index)).join('');

export const moved = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${draw(...parts)}</g>`;

/** Draws the left half of something symmetrical, and its mirror image. */
export const mirrored = (...parts: string[]): string =>
  draw(...parts) + moved(`translate(${CANVAS}) scale(-1 1)`, ...parts);

/** Scales about the middle of the canvas, then shifts. */
export const placed = (scale: number, across: number, down: number, ...parts: string[]): string =>
  moved(`translate(${200 + across} ${200 + down}) scale(${scale}) translate(-200 -200)`, ...parts);

export function within(outline: string, ...parts: string[]): string {
  // Named after its outline, so that several drawings can share a document.
  const id = `clip${createHash('sha1').update(outline).digest('hex').slice(0, 10)}`;
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">${draw(...parts)}</g>`;
}

export const blurred = (...parts: string[]): string => `<g filter="url(#soft)">${draw(...parts)}</g>`;

/** Rounds a shape off: its rim darkens, `folds` sink in and `ridges` catch the light. */
export const volume = (outline: string, folds = '', ridges = ''): string =>
  within(
    outline,
    blurred(line(outline, '#000', 9, 0.2), line(folds, '#000', 5, 0.26), line(ridges, '#fff', 13, 0.1)),
  );

/** The shadow of something that stands on the ground. */
export const shadow = (y: number, across: number, x = 200): string =>
  flat(oval(x, y, across * 1.14, 13), 'url(#pool)') + flat(oval(x, y, across, 4), 'url(#pool)');

/** The shadow of something that lies flat. */
export const dropShadow = (outline: string): string =>
  moved('translate(2 6)', blurred(flat(outline, '#15161f', 0.22)));
