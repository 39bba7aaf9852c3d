import {
  against,
  cord,
  dashes,
  draw,
  flat,
  line,
  piece,
  stitch,
  tone,
  volume,
  within,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { highTongue, laces, shoeViews } from './shoe-parts.ts';

const boot: View = (paint) => {
  const { main, accent, trim } = paint;
  const upper =
    'M40 238C34 212 46 196 76 196C104 196 122 198 138 190C180 170 210 136 226 92L250 88C276 96 306 100 340 98C342 144 352 164 357 184C363 204 364 222 360 240L200 248Z';
  return draw(
    cord('M334 100Q352 70 350 96L344 126', accent, 5),
    highTongue(main),
    piece(upper, main),
    within(
      upper,
      piece('M252 80H350V130Q290 132 246 104Z', tone(accent, -0.2)),
      line('M254 100Q296 116 342 114', tone(accent, -0.5), 1.4),
      line('M136 192C150 212 190 214 214 246M282 246C286 206 320 190 358 188', tone(main, -0.35), 1.2),
      stitch(
        'M141 191C156 209 194 210 219 245M145 189C160 206 198 206 224 245M287 246C291 210 322 194 358 192M158 202C204 186 238 146 248 98',
        main,
      ),
      mark(paint.mark, 326, 220, 16, tone(main, -0.35)),
    ),
    volume(upper, 'M240 160Q280 176 330 160M124 200L128 226', 'M56 208Q80 202 112 206M240 190L290 186'),
    laces([156, 192], [204, 155], 4, accent),
    laces([216, 140], [235, 104], 3, accent),
    piece('M34 246H364V272H280L274 260H240Q200 272 110 272C60 272 36 266 34 246Z', trim),
    dashes('M42 264Q70 273 110 272T226 266M284 271H362', tone(trim, -0.25), 9, '11 5'),
    piece('M33 235Q190 246 364 235V248Q190 258 33 248Z', tone(main, -0.4)),
    dashes('M36 240Q190 251 362 240', '#e3c98a', 1.2, '4 3'),
  );
};

const slide: View = ({ main, mark: brand }) => {
  const bed =
    'M36 228C50 218 90 226 150 226C230 226 300 206 352 208C368 210 370 250 358 266C350 274 300 272 120 273C60 273 30 258 36 228Z';
  const strap =
    'M82 236C84 208 96 198 122 188L206 152C222 148 226 162 230 182C234 206 246 222 268 230C210 250 140 250 82 236Z';
  return draw(
    piece('M206 153C240 156 252 186 270 216L220 226Z', tone(main, -0.3)),
    piece(bed, main),
    flat(
      'M40 228C90 240 200 240 266 228C300 222 330 218 354 210C300 206 230 226 150 226C90 226 56 220 40 228Z',
      tone(main, -0.16),
    ),
    volume(bed, '', 'M60 248Q200 260 350 234'),
    dashes('M62 268Q90 275 130 274L350 272', '#f0f0f4', 8, '6 13'),
    piece(strap, main),
    volume(strap, '', 'M106 208L204 168'),
    mark(brand, 176, 208, 30, against(main, 0.24)),
  );
};

export const BOOTS_AND_SLIDES = { boot: shoeViews(boot, 22), slide: shoeViews(slide, -10) };
