import {
  box,
  cord,
  draw,
  flat,
  inkOn,
  line,
  mirrored,
  oval,
  piece,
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

const POLE = '#34363c';

const tent: View = ({ main, accent, mark: brand }) => {
  const fly = 'M44 280C64 170 130 108 204 108C280 108 340 170 358 274L262 296Q150 286 44 280Z';
  return draw(
    shadow(290, 166),
    piece(fly, main),
    within(
      fly,
      flat('M204 108C244 140 262 220 262 298L370 280V100Z', '#000', 0.16),
      piece('M40 264Q150 270 262 280L362 258V300H40Z', accent),
    ),
    volume(fly, 'M276 190L320 250M110 180L84 250', 'M120 160Q150 126 190 118'),
    piece('M106 283C110 210 136 164 170 162C204 166 222 220 222 292Z', tone(main, -0.66)),
    flat('M108 283L150 258L221 266L222 292Z', tone(accent, -0.3), 0.7),
    piece('M170 162C204 166 222 220 222 292L204 290C214 250 196 200 170 162Z', tone(main, 0.2)),
    stitch('M100 280C104 206 132 156 170 156C210 160 228 220 228 290', main),
    cord('M44 281C64 170 130 106 204 106C244 138 262 220 262 297M204 106C280 106 340 170 358 275', POLE, 2.6),
    line('M88 180L22 296M322 182L382 292', '#c9a659', 1),
    line('M20 292l4 10M384 288l-4 10', POLE, 2),
    mark(brand, 298, 222, 24, inkOn(main)),
  );
};

const chair: View = ({ main, accent, mark: brand }) => {
  const seat = 'M132 70Q200 84 268 70C274 130 286 180 306 222Q270 268 200 268T94 222C114 180 126 130 132 70Z';
  return draw(
    shadow(336, 116),
    mirrored(
      cord('M170 282L140 318M170 282L134 110', tone(accent, -0.3), 5),
      cord('M100 226L168 284L110 334M168 284H200', accent, 6),
      cord('M116 329l-8 7', POLE, 8),
      piece(oval(168, 284, 10), POLE, 'ball'),
    ),
    piece(seat, main, 'twill'),
    within(
      seat,
      mirrored(
        piece('M120 120Q150 150 150 196L96 214Z', tone(main, -0.3), 'mesh'),
        piece('M126 64L158 72L128 104Z', POLE),
      ),
    ),
    volume(
      seat,
      'M150 206Q200 236 250 206M156 120Q166 170 156 204M244 120Q234 170 244 204',
      'M126 234Q200 268 274 234M186 140V190',
    ),
    stitch('M150 202Q200 226 250 202M102 222Q134 261 200 261T298 222', main),
    cord(seat, tone(main, -0.3), 3),
    mark(brand, 200, 112, 28, inkOn(main)),
  );
};

const lantern: View = ({ main, mark: brand }) => {
  const globe = 'M172 148C146 180 146 230 170 262H230C254 230 254 180 228 148Z';
  return draw(
    shadow(340, 78),
    cord('M132 140C120 12 280 12 268 140', STEEL, 2.6),
    mirrored(cord('M176 116H150Q130 118 130 142V262Q130 286 150 296', main, 11)),
    piece(globe, '#f6ead0', 'round'),
    flat(oval(200, 214, 62), 'url(#glow)'),
    flat('M200 190C214 212 214 232 200 236C186 232 186 212 200 190Z', '#fff'),
    line('M156 180Q200 226 242 238M244 180Q200 226 158 238', '#7d8088', 1.6),
    piece(box(186, 240, 28, 22, 6), '#c9a659', 'round'),
    piece('M178 96H222V126L238 150Q200 158 162 150L178 126Z', main, 'round'),
    line('M186 108v8M200 108v8M214 108v8', tone(main, -0.6), 4),
    piece('M164 98Q172 78 200 78T236 98Q200 104 164 98Z', main, 'round'),
    piece(box(164, 258, 72, 28, 5), main, 'round'),
    piece('M140 298Q146 282 200 282T260 298L266 334Q200 348 134 334Z', main, 'round'),
    cord('M134 334Q200 348 266 334', main, 4),
    mark(brand, 200, 314, 22, inkOn(main)),
  );
};

const cooler: View = ({ main, accent, mark: brand }) =>
  draw(
    shadow(304, 146),
    piece('M278 170L340 146L334 272L274 304Z', tone(main, -0.22)),
    piece('M66 170H282L277 292Q276 304 264 304H84Q72 304 71 292Z', main),
    volume('M66 170H282L277 292Q276 304 264 304H84Q72 304 71 292Z', 'M66 182H282', 'M90 200V284'),
    piece('M62 150L128 122H344L284 150Z', tone(accent, 0.16)),
    piece('M284 150L344 122V150L284 180Z', tone(accent, -0.2)),
    piece(box(60, 148, 226, 32, 6), accent),
    cord('M296 196Q312 246 326 184', POLE, 4),
    piece(box(98, 160, 18, 52, 6) + box(232, 160, 18, 52, 6), POLE, 'round'),
    piece(box(144, 216, 60, 44, 6), accent),
    mark(brand, 174, 238, 28, inkOn(accent)),
  );

export const CAMPING = {
  tent: [tent, closeUp(tent, 220, 210)],
  chair: [chair, closeUp(chair, 200, 150)],
  lantern: [lantern, closeUp(lantern, 200, 230), boxed(lantern)],
  cooler: [cooler, closeUp(cooler, 170, 210)],
} satisfies Record<string, [View, ...View[]]>;
