import {
  against,
  cord,
  dashes,
  draw,
  flat,
  INK,
  line,
  moved,
  oval,
  piece,
  placed,
  repeat,
  shadow,
  stitch,
  tone,
  volume,
  within,
  type Paint,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { closeUp } from '../views.ts';

const SIDE_STRIPES = [
  'M146 238L192 198L216 216L246 190L330 196L326 208L252 207L217 235L193 217L168 240Z',
  'M150 232L236 192L232 208L340 186L338 198L212 232L216 216Z',
  'M140 230C176 196 204 204 232 210S300 206 344 184V199C300 224 262 231 228 226S174 216 140 230Z',
  'M152 240C168 196 232 178 300 204L344 190V203L300 219C244 196 196 204 176 241Z',
];

export const sideStripe = (paint: Paint, colour: string): string =>
  draw(
    moved('translate(.6 1.6)', flat(SIDE_STRIPES[paint.mark % SIDE_STRIPES.length] ?? '', '#000', 0.2)),
    piece(SIDE_STRIPES[paint.mark % SIDE_STRIPES.length] ?? '', colour),
  );

/** Laces that cross the instep, from the eyelet at the first point to the one at the second. */
export function laces(
  [x, y]: [number, number],
  [endX, endY]: [number, number],
  count: number,
  colour: string,
) {
  return repeat(count, (index) => {
    const [atX, atY] = [x + ((endX - x) * index) / (count - 1), y + ((endY - y) * index) / (count - 1)];
    return draw(
      flat(oval(atX, atY, 2.8), INK, 0.75),
      cord(`M${atX} ${atY}q-1-10 -1-17`, tone(colour, -0.14), 3.4),
      cord(`M${atX} ${atY}q-5-8 -14-11`, colour, 4.2),
    );
  });
}

export const highTongue = (colour: string) =>
  draw(
    piece('M250 90C280 88 314 92 338 102L300 112Z', tone(colour, -0.5)),
    piece('M150 190C196 152 212 110 226 78C232 68 250 70 254 80L252 110Z', colour, 'mesh'),
  );

const CUPSOLE =
  'M36 240C36 236 40 234 46 235C110 246 250 243 362 236C366 246 366 258 362 268C360 272 354 273 346 273L110 274C76 274 50 270 42 263C37 258 36 248 36 240Z';

export const cupsole = (wall: string, tread: string): string =>
  draw(
    piece(CUPSOLE, wall),
    within(
      CUPSOLE,
      piece('M30 254C70 268 200 266 370 262V280H30Z', tread),
      dashes('M40 266C80 276 200 274 366 272', tone(tread, -0.35), 5, '1.5 6'),
      line('M34 245C110 256 250 253 366 246', tone(wall, -0.12), 2.4),
      stitch('M34 245C110 256 250 253 366 246', wall),
    ),
  );

const FOOTPRINT =
  'M204 44C240 44 262 96 262 146C262 190 246 220 246 262C246 300 250 356 204 356C160 356 160 310 164 276C168 240 176 226 164 196C152 170 146 150 150 120C156 76 176 44 204 44Z';

function outsoles({ trim, accent, mark: brand }: Paint): string {
  const sole = draw(
    cord(FOOTPRINT, tone(trim, 0.2), 6),
    piece(FOOTPRINT, trim),
    within(
      FOOTPRINT,
      repeat(26, (row) => line(`M140 ${50 + row * 12}${'l11 6l11-6'.repeat(6)}`, against(trim, 0.2), 2.6)),
      piece('M140 206L270 192V252L140 266Z', accent),
      mark(brand, 208, 228, 28, against(accent, 0.6)),
    ),
    volume(FOOTPRINT),
  );
  return moved('translate(-70)', sole) + moved('translate(470) scale(-1 1)', sole);
}

/** A shoe from the side, as a pair, from below and up close. */
export function shoeViews(shoe: View, lift = 0): [View, ...View[]] {
  const standing: View = (paint) => moved(`translate(0 ${lift})`, shadow(273, 160), shoe(paint));
  const pair: View = (paint) =>
    moved(
      'translate(400) scale(-1 1)',
      placed(0.8, 28, -38, standing(paint)),
      placed(0.88, -16, 34, standing(paint)),
    );
  return [standing, pair, outsoles, closeUp(standing, 250, 200)];
}
