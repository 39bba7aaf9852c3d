import {
  box,
  CHALK,
  cord,
  dots,
  draw,
  dropShadow,
  flat,
  inkOn,
  line,
  moved,
  oval,
  piece,
  repeat,
  shadow,
  STEEL,
  tone,
  volume,
  within,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { boxed, closeUp } from '../views.ts';

const tumbler: View = ({ main, accent, mark: brand }) =>
  draw(
    shadow(346, 56),
    cord('M212 96L220 40', accent, 7),
    cord('M250 132H280Q296 132 296 150V208Q296 224 280 224H246', main, 14),
    piece(
      'M142 110H258L252 236Q250 250 240 260L234 340Q200 350 166 340L160 260Q150 250 148 236Z',
      main,
      'round',
    ),
    piece('M141 102H259V116Q200 124 141 116Z', STEEL, 'round'),
    piece('M138 88Q200 78 262 88V103Q200 111 138 103Z', accent, 'round'),
    line('M150 242Q200 252 250 242', tone(main, -0.25)),
    mark(brand, 200, 176, 44, inkOn(main)),
  );

const mug: View = ({ main, accent, mark: brand }) => {
  const cup = 'M96 124H272V272Q272 304 184 304T96 272Z';
  return draw(
    shadow(298, 104, 190),
    cord('M268 158C344 140 344 262 268 254', main, 19),
    flat(cup, main),
    within(cup, flat('M90 256Q184 290 278 256V310H90Z', accent)),
    mark(brand, 184, 204, 60, accent),
    flat(cup, 'url(#round)'),
    piece(oval(184, 124, 88, 20), CHALK, 'round'),
    cord(oval(184, 124, 87, 20), accent, 4),
  );
};

const deck: View = ({ main, accent, mark: brand }) => {
  const board = box(158, 34, 84, 332, 42);
  const bolts = dots('M191 84h19M191 104h19M191 296h19M191 316h19', '#26272c', 3.4, 18);
  const lying = (across: number, ...face: string[]) =>
    moved(
      `translate(${across}) rotate(10 200 200)`,
      dropShadow(board),
      cord(board, '#d8b98a', 2),
      within(board, ...face),
      bolts,
      volume(board, 'M160 76H240M160 324H240', 'M178 110V290'),
    );
  return draw(
    lying(
      52,
      flat(board, '#dcbf92'),
      repeat(9, (grain) => line(`M${162 + grain * 10} 30q8 90 0 170t2 170`, '#b8955f', 0.8)),
      mark(brand, 200, 200, 36, '#6b4f2a'),
    ),
    lying(
      -52,
      flat(board, main),
      repeat(4, (band) => line(`M150 ${270 + band * 22}q25-26 50-12t50-18`, accent, 9)),
      flat(oval(200, 174, 34), accent),
      mark(brand, 200, 174, 40, inkOn(accent)),
    ),
  );
};

export const GOODS = {
  tumbler: [tumbler, boxed(tumbler)],
  mug: [mug, boxed(mug)],
  deck: [deck, closeUp(deck, 170, 190)],
} satisfies Record<string, [View, ...View[]]>;
