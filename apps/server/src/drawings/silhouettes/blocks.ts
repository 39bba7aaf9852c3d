import {
  CHALK,
  draw,
  flat,
  line,
  oval,
  piece,
  repeat,
  shadow,
  STEEL,
  tone,
  type Paint,
  type View,
} from '../brush.ts';
import { boxed, closeUp } from '../views.ts';

const FIXED_COLOURS: Record<string, string> = {
  w: CHALK,
  k: '#33353b',
  g: '#a9d8ea',
  s: '#9a9ea6',
  l: '#4f9a55',
  y: '#f4c542',
  b: '#7a5236',
};

/** Builds a model from a plan of its front: one letter a stud, `m` and `a` for the main and accent colours. */
function model(plan: string, unit: number, ground: number, { main, accent }: Paint): string {
  const rows = plan.trim().split(/\s+/);
  const colours: Record<string, string> = { ...FIXED_COLOURS, m: main, a: accent };
  const width = rows[0]?.length ?? 0;
  const [back, up] = [unit * 0.6, unit * 0.36];
  const left = 200 - (width * unit) / 2 - back;
  const colourAt = (row: number, column: number) => colours[rows[row]?.[column] ?? ''];

  function brick(row: number, column: number): string {
    const colour = colourAt(row, column);
    if (!colour) return '';
    const [x, y] = [left + column * unit, ground - (rows.length - row) * unit];
    const stud = (depth: number) => {
      const [studX, studY, radius] = [x + unit / 2 + back * depth, y - up * depth, unit * 0.28];
      return draw(
        flat(
          `M${studX - radius} ${studY - 3}v3a${radius} ${radius / 2} 0 0 0 ${radius * 2} 0v-3Z`,
          tone(colour, -0.16),
        ),
        flat(oval(studX, studY - 3, radius, radius / 2), tone(colour, 0.34)),
      );
    };
    const startsBrick = colourAt(row, column - 1) !== colour || (column + row * 2) % 4 === 0;
    return draw(
      colourAt(row, column + 1)
        ? ''
        : piece(
            `M${x + unit} ${y}l${back * 2} ${-up * 2}v${unit}l${-back * 2} ${up * 2}Z`,
            tone(colour, -0.24),
          ),
      colourAt(row - 1, column)
        ? ''
        : flat(
            `M${x} ${y}l${back * 2} ${-up * 2}h${unit + 0.4}l${-back * 2} ${up * 2}Z`,
            tone(colour, 0.18),
          ) +
            stud(1.5) +
            stud(0.5),
      flat(`M${x} ${y}h${unit + 0.4}v${unit}h${-unit - 0.4}Z`, colour),
      line(`M${x} ${y + 0.8}h${unit}`, '#fff', 0.9, 0.3),
      line(`M${x} ${y + unit - 0.3}h${unit}${startsBrick ? `M${x} ${y}v${unit}` : ''}`, '#000', 0.8, 0.25),
    );
  }

  // From the bottom left, so that nearer faces cover farther ones.
  return repeat(rows.length, (row) => repeat(width, (column) => brick(rows.length - 1 - row, column)));
}

const HOUSE = `
..........ss......
....aaaaaaaa......
...aaaaggaaaa.....
..aaaaaggaaaaa....
.wwwwwwwwwwwwww...
..mmmmmmmmmmmm....
..mggmmggmmggm....
..mggmmggmmggm....
..mwwmmwwmmwwm..l.
..mmmmmmmmmmmm.lll
.awawawawawawaalll
..mggggmmbbmym.lll
..mggggmmbbmmm..b.
..mmmmmmmbbmmm..b.
ssssssssssssssssss`;

const ROCKET = `
......a......
.....aaa.....
....aaaaa....
....mmmmm....
....mgggm....
....mgggm....
....mmmmm....
....kwkwk....
....mmmmm....
..a.mmamm.a..
..w.mmamm.w..
..wmmmammmw..
..wmmmmmmmw..
.aaammmmmaaa.
aaaa.kkk.aaaa
a.k..yyy..k.a
sssssssssssss`;

const CAR = `
........mmmmmm......
.......gggmgggm...aa
......ggggmggggm...k
.mmmmmmmmmmmmmmmmmmm
ymmmmaaaawwaaaammmma
mmmmmmmmmwwmmmmmmmmm
kkkkkkkkkkkkkkkkkkkk`;

const FLOWERS = `
......mm.......
.....mmmm......
.aa..myym......
aaaa.mmmm..ww..
ayya..mm..wwww.
aaaa...l..wyyw.
.aa....l..wwww.
..l..l.l...ww..
..ll.lll...l.l.
...l...l..llll.
...ll..l.ll....
....l..l.l.....
...sssssssss...
....wwwwwww....
....waaaaaw....
....wwwwwww....
.....wwwww.....`;

const wheel = (x: number) =>
  draw(
    piece(oval(x, 252, 28), '#26272c', 'ball'),
    piece(oval(x, 252, 17), STEEL, 'ball'),
    repeat(5, (spoke) =>
      flat(oval(x + Math.cos(spoke * 1.257) * 10, 252 + Math.sin(spoke * 1.257) * 10, 3.4), '#26272c'),
    ),
  );

const house: View = (paint) => shadow(328, 150) + model(HOUSE, 16, 330, paint);
const rocket: View = (paint) => shadow(344, 116) + model(ROCKET, 16.5, 346, paint);
const flowers: View = (paint) => shadow(342, 62) + model(FLOWERS, 16, 344, paint);
const car: View = (paint) => shadow(278, 156) + model(CAR, 15.5, 260, paint) + wheel(90) + wheel(294);

const kit = (view: View): [View, ...View[]] => [view, boxed(view), closeUp(view, 200, 180)];

export const BLOCKS = {
  'block-house': kit(house),
  'block-rocket': kit(rocket),
  'block-car': kit(car),
  'block-flowers': kit(flowers),
};
