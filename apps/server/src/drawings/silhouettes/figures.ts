import {
  box,
  CHALK,
  cord,
  draw,
  flat,
  INK,
  inkOn,
  line,
  mirrored,
  oval,
  piece,
  shadow,
  STEEL,
  tone,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { boxed, closeUp } from '../views.ts';

const JOINT = '#4a4d57';

const rabbit: View = ({ main, accent, mark: brand }) =>
  draw(
    shadow(346, 70),
    mirrored(
      piece('M164 126C140 84 146 38 166 38S194 86 190 122Z', main, 'ball'),
      flat('M170 108C158 84 158 56 167 56S182 86 180 108Z', accent, 0.85),
      piece(box(160, 284, 37, 50, 14), main, 'round'),
      piece('M150 338Q150 318 176 318Q198 318 198 334V346H152Z', CHALK, 'ball'),
      line('M152 343H197', accent, 4),
      piece(oval(134, 280, 13), main, 'ball'),
      piece('M164 216C140 222 124 246 120 272L148 280L166 250Z', accent, 'ball'),
    ),
    piece('M162 212H238Q254 256 248 298Q200 308 152 298Q146 256 162 212Z', accent, 'ball'),
    mark(brand, 200, 262, 30, inkOn(accent)),
    flat(oval(200, 222, 44, 11), '#000', 0.18),
    piece(
      'M200 104C250 104 276 138 276 172C276 208 240 224 200 224S124 208 124 172C124 138 150 104 200 104Z',
      main,
      'ball',
    ),
    piece(oval(200, 178, 58, 38), '#fbe9da'),
    mirrored(flat(oval(176, 174, 8, 11), INK), flat(oval(160, 192, 9, 5), '#f29c94', 0.7)),
    flat(oval(173, 169, 3) + oval(221, 169, 3), '#fff'),
    line('M191 193q4.5 6 9 0q4.5 6 9 0', INK, 1.8),
  );

const astronaut: View = ({ main, accent, mark: brand }) =>
  draw(
    shadow(344, 78),
    piece(box(140, 176, 120, 90, 14), tone(main, -0.25)),
    mirrored(
      piece(box(154, 264, 43, 62, 14), main, 'round'),
      line('M157 294q19 6 38 0M157 302q19 6 38 0', tone(main, -0.25), 1.4),
      piece('M146 336Q146 314 174 314Q198 314 198 330V344H146Z', accent, 'ball'),
      piece(oval(124, 270, 16), accent, 'ball'),
      piece('M160 190C130 196 112 228 108 258L140 268L162 228Z', main, 'ball'),
    ),
    piece(box(148, 182, 104, 102, 30), main, 'ball'),
    cord('M220 240C250 250 246 272 226 274', STEEL, 5),
    piece(box(174, 214, 52, 38, 6), accent),
    mark(brand, 200, 233, 22, inkOn(accent)),
    piece(oval(200, 190, 50, 13), STEEL, 'round'),
    mirrored(piece(box(120, 108, 18, 40, 7), accent, 'ball')),
    piece(oval(200, 124, 72, 68), main, 'ball'),
    cord(box(148, 90, 104, 78, 37), STEEL, 4),
    piece(box(148, 90, 104, 78, 37), '#23283f', 'ball'),
    flat('M156 146Q200 128 246 142Q234 166 210 166H186Q166 164 156 146Z', '#e9a45c', 0.5),
    line('M164 122Q168 104 188 101', '#fff', 5, 0.7),
  );

const robot: View = ({ main, accent, mark: brand }) =>
  draw(
    shadow(350, 100),
    mirrored(
      piece('M168 122L126 42L146 48L186 110Z', tone(accent, -0.2)),
      piece('M166 208L196 212L184 272L158 268Z', main, 'round'),
      piece(oval(168, 270, 12), JOINT, 'ball'),
      piece('M152 270L186 276L186 332L134 328Z', main, 'round'),
      piece('M156 260L180 264L176 292L162 298L152 286Z', accent),
      piece('M138 324L184 328L188 350H118Z', accent),
      piece(box(120, 148, 22, 44, 5), JOINT, 'round'),
      piece(box(108, 232, 26, 24, 7), JOINT, 'ball'),
      piece('M110 182L144 186L138 238L104 234Z', main, 'round'),
      line('M114 198l22 3M113 206l22 3', tone(main, -0.35)),
      piece('M96 112L152 108L160 150L112 160Z', main),
      flat('M96 112L152 108L154 119L100 124Z', accent),
      piece('M168 196H196L190 234L154 226Z', main),
    ),
    piece(box(178, 166, 44, 36, 4), JOINT, 'rib'),
    piece('M154 116H246L240 160L216 180H184L160 160Z', accent, 'ball'),
    mirrored(piece('M164 140L184 144V158L167 154Z', '#f4c542', 'rib')),
    piece('M188 118H212L210 168L200 176L190 168Z', main),
    mark(brand, 200, 144, 15, inkOn(main)),
    piece('M190 194H210L207 232H193Z', accent),
    mirrored(piece('M178 96L170 58L184 76Z', accent)),
    piece('M178 84Q180 66 200 66T222 84L220 108L200 120L180 108Z', main, 'ball'),
    flat('M183 86H217L213 99H187Z', INK),
    line('M188 92H212', '#6ff0d2', 3.4),
    line('M196 106v7M200 106v9M204 106v7', tone(main, -0.45)),
  );

const collectible = (view: View): [View, ...View[]] => [view, boxed(view), closeUp(view, 200, 150)];

export const FIGURES = {
  rabbit: collectible(rabbit),
  astronaut: collectible(astronaut),
  robot: collectible(robot),
};
