import {
  against,
  box,
  CHALK,
  cord,
  dashes,
  dots,
  draw,
  dropShadow,
  flat,
  INK,
  inkOn,
  line,
  mirrored,
  moved,
  oval,
  piece,
  repeat,
  shadow,
  STEEL,
  stitch,
  tone,
  volume,
  within,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { boxed, closeUp } from '../views.ts';

const BRASS = '#c9a659';

const cap: View = ({ main, accent, mark: brand }) => {
  const crown =
    'M116 226C112 150 158 108 226 108C296 108 338 160 336 244C300 262 262 262 236 256C196 236 156 226 116 226Z';
  const brim =
    'M118 220C170 216 220 232 256 256C226 266 204 296 170 294C130 290 110 262 50 270C56 250 90 230 118 220Z';
  return draw(
    shadow(296, 140),
    piece(oval(228, 108, 10, 5), accent),
    piece(crown, main, 'twill'),
    volume(crown, 'M232 114C262 150 270 200 264 254', 'M150 164Q170 130 206 122'),
    line(
      'M226 110C186 130 166 170 164 228M228 110C258 146 268 200 262 258M232 110C296 134 318 190 318 250',
      tone(main, -0.3),
    ),
    stitch('M224 112C253 148 263 200 258 258M233 112C263 146 273 200 267 258', main),
    dots('M222 146l62 14', tone(main, -0.4), 4.5, 63),
    moved('rotate(7 180 186)', mark(brand, 184, 186, 50, accent)),
    piece(brim, accent, 'twill'),
    volume(brim, '', 'M104 244Q150 240 190 262'),
    stitch(
      'M68 260C116 252 136 282 170 286C196 286 216 262 240 252M82 250C122 246 142 274 170 277C190 277 206 256 226 246M96 241C130 240 148 265 170 268',
      accent,
    ),
  );
};

const beanie: View = ({ main, accent, mark: brand }) => {
  const dome = 'M108 236C102 150 136 86 200 86S298 150 292 236Z';
  const cuff = 'M102 222Q200 210 298 222Q304 264 298 306Q200 318 102 306Q96 264 102 222Z';
  return draw(
    dropShadow(dome + cuff),
    piece(dome, main),
    within(
      dome,
      repeat(23, (rib) =>
        line(`M${178 + rib * 2} 84Q${90 + rib * 10} 120 ${106 + rib * 8.5} 236`, tone(main, -0.2), 2),
      ),
    ),
    volume(dome, 'M108 220Q200 208 292 220', 'M144 150Q160 112 190 104'),
    piece(cuff, main),
    within(cuff, dashes('M96 264H304', tone(main, -0.18), 110, '2.6 5.4')),
    volume(cuff, '', 'M116 234Q200 224 284 234'),
    piece(box(176, 242, 48, 44, 3), accent),
    stitch(box(179, 245, 42, 38, 2), accent),
    mark(brand, 200, 264, 24, inkOn(accent)),
  );
};

const tote: View = ({ main, accent, mark: brand }) => {
  const bag = 'M78 160Q200 168 322 160L302 330Q200 338 98 330Z';
  return draw(
    shadow(333, 116),
    cord('M160 166C156 48 252 48 248 166', tone(accent, -0.25), 10),
    piece('M78 160Q200 146 322 160L200 180Z', tone(main, -0.35)),
    piece(bag, main, 'twill'),
    within(
      bag,
      piece('M70 288Q200 296 330 288V340H70Z', accent),
      stitch('M80 172Q200 180 320 172', main),
      stitch('M90 294Q200 302 310 294', accent),
    ),
    cord('M150 290V166C148 50 252 50 250 166V290', accent, 12),
    stitch('M146 290V166M154 290V166M246 290V166M254 290V166', accent),
    volume(bag, 'M104 180L122 280M296 180L280 280', 'M180 190V270'),
    mark(brand, 200, 232, 44, accent),
  );
};

const backpack: View = ({ main, accent, mark: brand }) => {
  const pack =
    'M200 74C262 74 288 110 292 170L298 306Q298 336 266 338H134Q102 336 102 306L108 170C112 110 138 74 200 74Z';
  const pocket = box(128, 218, 144, 96, 16);
  return draw(
    shadow(338, 108),
    cord('M180 80C178 42 222 42 220 80', accent, 6),
    mirrored(
      cord('M120 140C78 190 80 270 102 312', tone(main, -0.3), 12),
      piece(box(88, 236, 30, 84, 10), tone(main, -0.12), 'mesh'),
    ),
    piece(pack, main, 'twill'),
    within(pack, piece('M96 304Q200 316 304 304V344H96Z', accent)),
    volume(pack, 'M130 318H272M276 226V310', 'M144 130Q160 100 196 96'),
    line('M120 210C120 130 140 94 200 94S280 130 280 210', INK, 4, 0.7),
    dashes('M120 210C120 130 140 94 200 94S280 130 280 210', STEEL, 2, '1 1.2'),
    piece(pocket, main),
    volume(pocket),
    line('M134 242H266', INK, 4, 0.7),
    dashes('M134 242H266', STEEL, 2, '1 1.2'),
    cord('M152 243l-3 22M136 124l-9 20', accent, 3.4),
    piece(box(178, 142, 44, 44, 6), accent),
    stitch(box(181, 145, 38, 38, 4), accent),
    mark(brand, 200, 164, 24, inkOn(accent)),
  );
};

const flapBag: View = ({ main, mark: brand }) => {
  const body =
    'M100 176H300Q312 176 314 190L322 296Q322 318 300 318H100Q78 318 78 296L86 190Q88 176 100 176Z';
  const flap =
    'M100 172H300Q314 172 315 188L317 240Q316 268 286 270H114Q84 268 83 240L85 188Q86 172 100 172Z';
  const quilting = repeat(12, (row) => `M${-50 + row * 36} 170l150 150M${450 - row * 36} 170l-150 150`);
  const strap = 'M118 176C120 30 280 30 282 176';
  return draw(
    shadow(319, 124),
    cord(strap, tone(main, -0.1), 4),
    `<g stroke-linecap="round">${dashes(strap, BRASS, 7, '4 9')}</g>`,
    piece(body, main),
    within(body, stitch(quilting, main)),
    volume(body, 'M88 268Q200 284 312 268'),
    piece(flap, main),
    within(flap, line(quilting, tone(main, -0.25), 1.6), stitch(quilting, main)),
    volume(flap, '', 'M104 188H296'),
    piece(oval(200, 258, 19), BRASS, 'ball'),
    mark(brand, 200, 258, 20, tone(BRASS, -0.45)),
  );
};

const watch: View = ({ main, accent, trim, mark: brand }) => {
  const strap = 'M168 40Q200 34 232 40L240 130V270L232 360Q200 366 168 360L160 270V130Z';
  const ink = inkOn(main);
  const turned = (degrees: number, part: string) => moved(`rotate(${degrees} 200 200)`, part);
  return draw(
    dropShadow(strap + oval(200, 200, 82)),
    piece(strap, trim, 'round'),
    stitch('M174 42L167 120M226 42L233 120M174 358L167 280M226 358L233 280', trim),
    piece(
      'M152 112H162V126H238V112H248L262 160V240L248 288H238V274H162V288H152L138 240V160Z',
      STEEL,
      'round',
    ),
    piece(box(278, 189, 15, 22, 3), STEEL, 'rib'),
    piece(oval(200, 200, 82), '#d5d8dd', 'ball'),
    piece(oval(200, 200, 77), accent),
    repeat(60, (minute) =>
      turned(minute * 6, line(`M200 127v${minute % 5 ? 3 : 7}`, inkOn(accent), minute % 5 ? 0.7 : 2.2)),
    ),
    cord(oval(200, 200, 62), STEEL, 2),
    piece(oval(200, 200, 60), main, 'ball'),
    repeat(12, (hour) =>
      turned(hour * 30, piece(hour % 3 ? oval(200, 150, 3.6) : box(197, 144, 6, 14, 1), CHALK)),
    ),
    mark(brand, 200, 174, 14, ink),
    line('M188 226h24M192 231h16', against(main, 0.6), 1.4),
    turned(-56, piece('M196 206V170L200 162L204 170V206Z', '#e4e6ea')),
    turned(58, piece('M197 208V154L200 146L203 154V208Z', '#e4e6ea')),
    turned(205, line('M200 214V146', '#d6452f', 1.2)),
    piece(oval(200, 200, 4), STEEL, 'ball'),
    flat('M146 226A60 60 0 0 1 236 152Q176 168 146 226Z', '#fff', 0.1),
  );
};

export const ACCESSORIES = {
  cap: [cap, closeUp(cap, 184, 200)],
  beanie: [beanie, closeUp(beanie, 200, 240)],
  tote: [tote, closeUp(tote, 200, 220)],
  backpack: [backpack, closeUp(backpack, 200, 190)],
  'flap-bag': [flapBag, closeUp(flapBag, 200, 240), boxed(flapBag)],
  watch: [watch, closeUp(watch, 200, 200), boxed(watch)],
} satisfies Record<string, [View, ...View[]]>;
