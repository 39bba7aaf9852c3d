import {
  against,
  CHALK,
  cord,
  dashes,
  dots,
  draw,
  inkOn,
  line,
  moved,
  oval,
  piece,
  repeat,
  stitch,
  tone,
  volume,
  within,
  type Paint,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { cupsole, highTongue, laces, shoeViews, sideStripe } from './shoe-parts.ts';

const LOW =
  'M41 238C38 222 48 211 70 207C96 202 118 200 134 193C164 180 196 160 216 143C222 138 232 139 236 146C246 166 264 176 286 174C306 172 316 156 326 146C334 139 348 139 350 148C351 160 352 168 356 182C363 204 364 222 360 240L200 250Z';
const HIGH =
  'M41 238C38 222 48 211 70 207C96 202 118 200 134 193C176 174 212 140 230 96C233 89 242 87 250 90C276 98 306 104 334 102C344 101 349 106 348 114C344 144 350 164 356 184C363 204 364 222 360 240L200 250Z';

const lowOpening = ({ main, accent, mark: brand }: Paint) =>
  draw(
    piece('M236 148C262 158 300 152 332 142L322 182H248Z', tone(accent, -0.42)),
    piece('M150 190C186 164 210 132 228 120C240 114 251 121 250 131L246 170Z', main, 'mesh'),
    piece('M223 126L233 119Q244 116 248 125L236 136Z', accent),
    mark(brand, 236, 126, 8, inkOn(accent)),
  );

const toeGuard = (colour: string) =>
  piece('M30 212C56 224 92 222 124 213C142 210 150 226 154 250H30Z', colour) +
  stitch('M38 219C60 227 94 225 124 217C138 214 146 228 150 248', colour);

const heelCounter = (colour: string) =>
  piece('M268 248C276 214 312 196 366 192V248Z', colour) + stitch('M273 246C281 217 314 200 364 196', colour);

const lowEyestay = (colour: string) =>
  piece('M124 194L220 134L244 158C232 170 226 172 216 180C188 198 160 210 134 214Z', colour) +
  stitch('M136 210C160 206 186 195 214 177L240 156', colour);

const heelTab = (colour: string) =>
  piece('M312 164L326 138H356V176C340 176 326 172 312 164Z', colour) +
  stitch('M317 162Q334 171 353 172', colour);

const TOE_HOLES = 'M66 213Q92 210 118 204M78 217Q98 215 120 209';
const lowVolume = volume(LOW, 'M50 240Q200 248 360 238', 'M62 213Q110 208 140 198M240 186Q290 196 334 176');

const courtLow: View = (paint) => {
  const { main, accent, trim } = paint;
  return draw(
    lowOpening(paint),
    piece(LOW, main),
    within(
      LOW,
      dots(TOE_HOLES, against(main, 0.4), 1.8, 7),
      stitch('M234 158C250 182 296 194 320 168', main),
      toeGuard(accent),
      lowEyestay(accent),
      heelCounter(accent),
      sideStripe(paint, accent),
      heelTab(accent),
    ),
    lowVolume,
    laces([148, 198], [224, 153], 6, main),
    cupsole(CHALK, trim),
  );
};

const courtHigh: View = (paint) => {
  const { main, accent, trim } = paint;
  return draw(
    highTongue(main),
    piece(HIGH, main),
    within(
      HIGH,
      dots(TOE_HOLES, against(main, 0.4), 1.8, 7),
      piece('M240 80H360V132C320 132 280 126 240 112Z', trim),
      stitch('M252 102C280 112 316 118 348 116', trim),
      piece('M210 124C260 124 310 138 360 150V180C310 172 260 164 196 156Z', accent),
      stitch('M240 130C280 133 316 143 350 152M230 156C270 161 312 168 354 175', accent),
      toeGuard(accent),
      piece('M124 194C170 170 206 136 226 84L256 88C242 150 196 200 134 214Z', accent),
      stitch('M138 209C194 196 238 148 251 92', accent),
      heelCounter(accent),
      sideStripe(paint, trim),
      mark(paint.mark, 296, 153, 18, inkOn(accent)),
    ),
    volume(HIGH, 'M50 240Q200 248 360 238', 'M62 213Q110 208 140 198M266 110L330 116'),
    laces([148, 198], [200, 163], 4, main),
    laces([213, 148], [238, 104], 4, main),
    cupsole(CHALK, trim),
  );
};

const canvasHigh: View = (paint) => {
  const { main, accent } = paint;
  return draw(
    highTongue(main),
    piece(HIGH, main, 'twill'),
    within(
      HIGH,
      stitch(
        'M140 244C132 226 130 212 138 198C182 178 218 142 236 96C270 102 306 109 346 107M145 244C138 226 136 214 146 212C200 190 238 148 252 104M336 110C334 160 352 196 348 240',
        main,
      ),
      piece('M30 200H96C104 212 106 230 104 248H30Z', CHALK),
      piece(oval(290, 152, 20), CHALK),
      mark(paint.mark, 290, 152, 22, accent === CHALK ? main : tone(accent, -0.15)),
      dots('M184 230h16', '#b9bdc4', 6, 14),
    ),
    volume(HIGH, 'M214 186Q240 200 250 226M262 178Q300 196 330 188', 'M58 214L92 208M170 214L230 180'),
    laces([146, 198], [198, 164], 4, CHALK),
    laces([212, 149], [238, 104], 4, CHALK),
    cupsole(CHALK, '#b98a52'),
    line('M39 239C110 249 250 246 362 239', accent, 2),
    line('M92 257Q230 259 364 253', main, 2.4),
    piece('M36 244Q60 249 92 251V268Q56 266 41 259Z', CHALK, 'mesh'),
  );
};

const terrace: View = (paint) => {
  const { main, accent } = paint;
  const suede = against(main, 0.14);
  const gum = 'M36 241C110 248 250 245 362 238Q366 252 360 263L110 265C60 265 36 260 36 241Z';
  return moved(
    'translate(0 35) scale(1 .9)',
    lowOpening(paint),
    piece(LOW, main),
    within(
      LOW,
      piece('M30 200H132L128 206C100 208 72 212 72 220C90 226 120 222 138 250H30Z', suede, 'twill'),
      stitch('M124 203C96 205 66 210 68 222C88 230 116 226 132 248', suede),
      sideStripe(paint, accent),
      lowEyestay(suede),
      heelTab(accent),
      stitch('M296 246C300 220 324 204 362 202M300 246C304 223 326 208 362 206', main),
    ),
    lowVolume,
    laces([146, 199], [224, 153], 7, CHALK),
    piece(gum, '#a9713c'),
    within(gum, dashes('M36 256Q200 266 364 254', '#7d4f26', 12, '1 2.5')),
  );
};

const jogger: View = (paint) => {
  const { main, accent, trim } = paint;
  const suede = against(main, 0.2);
  const wedge =
    'M34 232C80 248 150 246 220 238C270 232 320 226 362 226C368 240 370 256 366 266L120 270C70 270 40 256 34 232Z';
  return draw(
    lowOpening(paint),
    piece(LOW, main, 'mesh'),
    within(
      LOW,
      toeGuard(suede),
      piece('M170 250L190 180L240 160L272 250Z', suede),
      lowEyestay(suede),
      heelCounter(suede),
      moved('translate(0 -6)', sideStripe(paint, accent)),
      heelTab(accent),
    ),
    lowVolume,
    laces([148, 198], [224, 153], 6, CHALK),
    dashes('M40 252C56 268 90 272 120 272L364 269', tone(trim, -0.2), 6, '7 4'),
    piece(wedge, CHALK),
    within(wedge, piece('M170 256C240 248 310 242 372 242V254C300 254 240 256 170 256Z', accent)),
    cord('M38 222C30 244 52 268 120 269L365 266', trim, 4.6),
  );
};

const runner: View = (paint) => {
  const { main, accent, trim } = paint;
  const foam =
    'M32 228C60 240 100 242 140 236C180 230 196 240 226 230C270 214 310 222 360 210C372 226 378 250 372 264C366 274 340 274 290 274C262 274 250 266 228 266S190 274 140 274C80 274 36 258 32 228Z';
  return draw(
    moved(
      'translate(0 -8)',
      cord('M344 146Q362 118 356 140L352 164', accent, 4),
      lowOpening(paint),
      piece(LOW, main, 'mesh'),
      within(
        LOW,
        piece('M30 214Q70 230 112 222L140 246H30Z', '#c9ccd2'),
        cord(
          'M96 226Q104 210 128 198M136 240Q146 212 168 196M262 232Q270 196 320 164M296 228Q316 196 358 186',
          '#c9ccd2',
          6,
        ),
        lowEyestay('#c9ccd2'),
        piece('M300 240Q312 204 366 196V240Z', trim),
        moved('translate(0 -6)', sideStripe(paint, accent)),
        line('M236 146C246 166 264 176 286 174C306 172 316 156 326 146C334 139 348 139 350 148', accent, 9),
      ),
      lowVolume,
      laces([148, 198], [224, 153], 6, main),
    ),
    piece(foam, '#f3f0e6'),
    within(
      foam,
      piece('M262 246C290 232 330 232 366 230L372 246C336 254 300 256 262 246Z', accent, 'ball'),
      repeat(5, (rib) => line(`M${290 + rib * 16} 236l-4 15`, tone(accent, -0.3), 1.4, 0.6)),
      line('M50 246Q110 260 160 248T250 246M150 262Q190 250 226 254', '#cfcabb', 1.4),
      piece('M24 236C60 268 130 268 196 264L200 280H24ZM262 264Q320 268 380 258V280H262Z', trim),
      dashes('M60 266Q110 277 196 273M270 274L370 270', '#f0f0f4', 7, '3 15'),
    ),
    volume(foam),
  );
};

export const SNEAKERS = {
  'court-low': shoeViews(courtLow),
  'court-high': shoeViews(courtHigh, 22),
  'canvas-high': shoeViews(canvasHigh, 22),
  terrace: shoeViews(terrace, -6),
  jogger: shoeViews(jogger),
  runner: shoeViews(runner, 4),
};
