import {
  against,
  box,
  dashes,
  dots,
  draw,
  flat,
  INK,
  inkOn,
  line,
  mirrored,
  oval,
  piece,
  placed,
  repeat,
  shadow,
  tone,
  volume,
  within,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { boxed, closeUp } from '../views.ts';

const RUBBER = '#303238';

const stick = (x: number, y: number, size: number) =>
  flat(oval(x, y, size * 1.3), INK, 0.55) +
  piece(oval(x, y, size), RUBBER, 'ball') +
  line(oval(x, y, size * 0.68), INK, 1.2);

const cross = (x: number, y: number, arm: number) =>
  piece(
    `M${x - arm / 2} ${y - arm * 1.5}h${arm}v${arm}h${arm}v${arm}h${-arm}v${arm}h${-arm}v${-arm}h${-arm}v${-arm}h${arm}Z`,
    RUBBER,
  );

const buttons = (x: number, y: number, size: number, colour: string) =>
  repeat(4, (index) =>
    piece(
      oval(
        x + Math.cos((index * Math.PI) / 2) * size * 2,
        y + Math.sin((index * Math.PI) / 2) * size * 2,
        size,
      ),
      colour,
      'ball',
    ),
  );

const gamepad: View = ({ main, accent, mark: brand }) => {
  const shell =
    'M200 122C240 122 270 114 296 122C326 134 350 220 352 266C352 300 318 306 300 284C286 266 276 246 254 246H146C124 246 114 266 100 284C82 306 48 300 48 266C50 220 74 134 104 122C130 114 160 122 200 122Z';
  return draw(
    shadow(300, 146),
    mirrored(piece('M100 126Q104 106 130 106Q152 106 156 124Z', RUBBER)),
    piece(shell, main),
    within(shell, mirrored(piece('M40 196C76 196 104 226 118 262L90 310H40Z', accent, 'mesh'))),
    volume(shell, '', 'M104 140Q200 132 296 140M80 190L66 260'),
    cross(116, 170, 14),
    buttons(284, 170, 9, accent),
    stick(162, 212, 17),
    stick(238, 212, 17),
    piece(oval(200, 156, 14), accent, 'ball'),
    mark(brand, 200, 156, 15, inkOn(accent)),
    line('M164 156h9M227 156h9', against(main, 0.5), 5),
  );
};

const handheld: View = ({ main, accent, mark: brand }) => {
  const shell = box(30, 126, 340, 150, 40);
  const screen = box(107, 141, 186, 116, 3);
  return draw(
    shadow(282, 160),
    mirrored(piece('M42 146Q46 120 76 120H96V140Z', RUBBER)),
    piece(shell, main),
    volume(shell, '', 'M56 140H344'),
    piece(box(98, 132, 204, 138, 8), INK),
    within(
      screen,
      flat(screen, '#ffd9a8'),
      flat(box(107, 141, 186, 42), '#ffc7a0'),
      flat(oval(246, 184, 20), '#fff6dc'),
      flat('M100 226L150 170L186 208L208 190L258 232L300 200V260H100Z', '#d9828a'),
      flat('M100 236Q150 206 200 232T300 224V260H100Z', '#5e548e'),
      flat('M100 250Q170 232 300 248V260H100Z', '#2b2d52'),
      flat('M107 141H210L150 257H107Z', '#fff', 0.1),
    ),
    stick(64, 172, 13),
    cross(64, 224, 10),
    buttons(336, 172, 6.4, accent),
    stick(336, 224, 13),
    mark(brand, 200, 263.5, 8, '#8b8e96'),
  );
};

const homeConsole: View = (paint) => {
  const { main, accent } = paint;
  return draw(
    shadow(312, 92, 166),
    piece('M196 72L256 84V296L196 314Z', tone(main, -0.2)),
    within(
      'M206 92L248 99V200L206 204Z',
      repeat(14, (row) => dots(`M209 ${98 + row * 8}l40 3`, INK, 3.4, 7)),
    ),
    piece(box(88, 70, 116, 244, 10), main),
    piece('M88 250L204 214V304Q204 314 194 314H98Q88 314 88 304Z', accent),
    volume(box(88, 70, 116, 244, 10), '', 'M104 86V230'),
    line('M108 130V216', INK, 3.4),
    line('M194 86V200', '#8fd8ff', 2),
    mark(paint.mark, 112, 98, 20, inkOn(main)),
    dashes('M150 294h40', INK, 5, '12 6'),
    placed(0.56, 66, 80, gamepad(paint)),
  );
};

export const CONSOLES = {
  'home-console': [homeConsole, boxed(homeConsole)],
  handheld: [handheld, boxed(handheld), closeUp(handheld, 290, 200)],
  gamepad: [gamepad, boxed(gamepad), closeUp(gamepad, 250, 190)],
} satisfies Record<string, [View, ...View[]]>;
