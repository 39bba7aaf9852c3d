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
  inkOn,
  line,
  mirrored,
  oval,
  piece,
  repeat,
  STEEL,
  stitch,
  tone,
  volume,
  within,
  type Paint,
  type View,
} from '../brush.ts';
import { mark } from '../marks.ts';
import { closeUp } from '../views.ts';

type Garment = (paint: Paint, isFront: boolean) => string;

function garmentViews(garment: Garment, detailY = 150): [View, ...View[]] {
  const front: View = (paint) => garment(paint, true);
  return [front, (paint) => garment(paint, false), closeUp(front, 200, detailY)];
}

const zip = (path: string, colour: string) =>
  line(path, tone(colour, -0.45), 4) + dashes(path, STEEL, 2.4, '1 1');

function print({ accent, mark: brand }: Paint, y: number, size: number): string {
  const shapes = [box(200 - size, y - size * 0.55, size * 2, size * 1.1, 2), oval(200, y, size * 0.8)];
  const ground = shapes[brand % 3];
  return ground
    ? flat(ground, accent) + mark(brand, 200, y, size * 0.85, inkOn(accent))
    : mark(brand, 200, y, size * 1.5, accent);
}

const tee: Garment = (paint, isFront) => {
  const { main } = paint;
  const body =
    'M168 74Q200 84 232 74L290 94C312 108 334 146 350 176L304 200L284 168C282 220 286 280 286 328Q200 336 114 328C114 280 118 220 116 168L96 200L50 176C66 146 88 108 110 94Z';
  return draw(
    dropShadow(body),
    piece(body, main),
    print(paint, isFront ? 166 : 190, isFront ? 32 : 54),
    volume(
      body,
      'M116 168L124 132M284 168L276 132M134 230Q142 280 132 322M262 210Q256 260 268 300',
      'M130 104L160 96M160 220L156 310M84 146L104 114M240 230L244 316',
    ),
    mirrored(
      line('M110 95Q122 130 116 168', tone(main, -0.25)),
      stitch('M54 169L100 193M115 320Q160 325 200 324', main),
    ),
    isFront
      ? flat('M168 74Q200 84 232 74C228 112 172 112 168 74Z', tone(main, -0.24)) +
          flat(box(192, 87, 16, 9, 1), CHALK)
      : '',
    cord(isFront ? 'M168 76Q200 85 232 76C228 113 172 113 168 76' : 'M168 76Q200 88 232 76', main, 6),
  );
};

const SLEEVE = 'M124 104C96 114 86 146 78 186C70 226 60 270 66 310L102 316C112 280 120 230 132 180Z';
const CUFF = 'M68 308L101 314L97 338L69 334Z';
const TORSO = 'M166 88H234L278 104C284 170 286 250 280 312Q200 320 120 312C114 250 116 170 122 104Z';
const HEM = 'M123 310Q200 318 277 310L273 336Q200 342 127 336Z';
const TORSO_FOLDS = 'M128 180Q140 230 130 290M272 190Q260 240 270 296M140 304Q170 296 190 306';

const sleeves = (colour: string, cuff: string, ...details: string[]) =>
  mirrored(
    dropShadow(SLEEVE),
    piece(CUFF, cuff, 'rib'),
    piece(SLEEVE, colour),
    within(SLEEVE, ...details),
    volume(SLEEVE, 'M80 216Q96 226 116 216M70 286Q86 298 104 290', 'M104 130L88 200'),
  );

const hoodie: Garment = (paint, isFront) => {
  const { main } = paint;
  const hood = isFront
    ? 'M200 44C236 44 256 66 254 100C244 120 220 130 200 132C180 130 156 120 146 100C144 66 164 44 200 44Z'
    : 'M200 52C240 52 260 76 256 104C248 140 222 160 200 164C178 160 152 140 144 104C140 76 160 52 200 52Z';
  return draw(
    dropShadow(TORSO + hood),
    sleeves(main, main),
    piece(HEM, main, 'rib'),
    piece(TORSO, main),
    print(paint, isFront ? 194 : 228, isFront ? 28 : 46),
    isFront
      ? piece('M162 242H238Q244 272 260 282V308Q200 314 140 308V282Q156 272 162 242Z', main) +
          stitch('M144 284Q160 274 165 246H235Q240 274 256 284', main)
      : '',
    volume(TORSO, `${TORSO_FOLDS}M150 112Q200 156 250 112`, 'M146 150V220M246 160V220'),
    piece(hood, main),
    volume(hood, '', 'M166 66Q200 46 230 62'),
    isFront
      ? draw(
          piece(
            'M200 68C222 68 236 78 234 92C226 110 210 120 200 128C190 120 174 110 166 92C164 78 178 68 200 68Z',
            tone(main, -0.36),
          ),
          stitch('M194 130C176 118 162 106 160 90C160 54 240 54 240 90C238 106 224 118 206 130', main),
          mirrored(cord('M186 122Q180 146 183 166', against(main, 0.2), 2.6), line('M183 166v7', STEEL, 3)),
        )
      : line('M200 54V163', tone(main, -0.3)),
  );
};

const varsity: Garment = (paint, isFront) => {
  const { main, accent } = paint;
  return draw(
    dropShadow(TORSO),
    sleeves(accent, main),
    mirrored(line('M70 319L98 324M70 326L97 331', accent, 2.4)),
    piece(HEM, main, 'rib'),
    line('M126 320Q200 327 274 320M127 328Q200 335 273 328', accent, 2.6),
    piece(TORSO, main, 'twill'),
    volume(TORSO, TORSO_FOLDS, 'M150 124V220M250 190V240'),
    piece(
      isFront
        ? 'M168 74Q200 68 232 74L240 92Q222 116 200 124Q178 116 160 92Z'
        : 'M168 74Q200 68 232 74L240 94Q200 100 160 94Z',
      main,
      'rib',
    ),
    isFront
      ? draw(
          flat('M174 80Q200 76 226 80Q218 104 200 118Q182 104 174 80Z', tone(main, -0.5)),
          mirrored(line('M167 84Q176 108 195 119', accent, 2.2), cord('M152 238L140 280', accent, 5)),
          line('M194 122V338', tone(main, -0.45), 1.4),
          dots('M202 138V334', accent, 8, 31),
          mark(paint.mark, 242, 160, 36, accent),
          line('M142 152h32M146 162h24', accent, 3),
        )
      : mark(paint.mark, 200, 200, 96, accent) + line('M164 85Q200 88 236 85', accent, 2.4),
  );
};

const puffer: Garment = (paint, isFront) => {
  const { main, accent } = paint;
  const baffle = (path: string, colour: string) => piece(path, colour, 'ball');
  return draw(
    dropShadow(TORSO),
    mirrored(
      dropShadow(SLEEVE),
      piece('M62 300L100 306L96 330L64 326Z', accent, 'rib'),
      repeat(4, (row) => {
        const [x, y] = [56 + row * row * 1.2 + row * 2, 266 - row * 40];
        return baffle(`M${x + 4} ${y}l50 6q6 22 -6 42q-26 4 -48-6q-6-22 4-42Z`, main);
      }),
      baffle('M128 98C96 104 80 124 76 150Q100 162 132 156Z', accent),
    ),
    repeat(4, (row) => baffle(box(114, 276 - row * 42, 172, 50, 20), main)),
    baffle('M164 86H236L274 98Q290 126 284 156Q200 166 116 156Q110 126 126 98Z', accent),
    baffle('M164 60Q200 52 236 60Q246 80 240 100Q200 116 160 100Q154 80 164 60Z', accent),
    flat(oval(200, 63, 32, 6), tone(accent, -0.55)),
    mark(paint.mark, 246, 132, 22, inkOn(accent)),
    isFront
      ? zip('M200 70V325', main) + mirrored(zip('M146 244L142 288', main)) + cord('M200 78v14', STEEL, 3)
      : '',
  );
};

const shell: Garment = (paint, isFront) => {
  const { main, accent } = paint;
  const body = 'M166 88H234L278 104C284 170 282 260 286 332Q200 346 114 332C118 260 116 170 122 104Z';
  const hood = 'M200 38C236 38 250 66 246 106Q200 130 154 106C150 66 164 38 200 38Z';
  return draw(
    dropShadow(body + hood),
    sleeves(main, accent, piece('M60 200L130 214L120 270L50 256Z', accent)),
    piece(body, main),
    within(body, piece('M100 80H300V150L200 172L100 150Z', accent), stitch('M114 324Q200 338 286 324', main)),
    volume(
      body,
      'M130 190L160 226L134 262M268 200L246 250L270 300M150 310L180 290',
      'M150 180L176 216M232 200L226 280',
    ),
    piece(hood, main),
    volume(hood, '', 'M176 52Q200 40 222 50'),
    isFront
      ? draw(
          piece('M172 62Q200 50 228 62Q230 84 200 94Q170 84 172 62Z', tone(main, -0.55)),
          zip('M200 94V338', main),
          mirrored(zip('M164 222L146 286', main), cord('M164 224l3 13', accent, 2.4)),
          mark(paint.mark, 244, 134, 20, inkOn(accent)),
        )
      : mark(paint.mark, 200, 144, 26, inkOn(accent)),
  );
};

const trousers: Garment = ({ main, accent, mark: brand }, isFront) => {
  const legs =
    'M140 58Q200 64 260 58C274 120 280 240 284 350Q250 356 216 350L200 168L184 350Q150 356 116 350C120 240 126 120 140 58Z';
  const thread = (path: string) => dashes(path, against(main, 0.45), 0.9, '2.6 1.6');
  return draw(
    dropShadow(legs),
    piece(legs, main, 'twill'),
    volume(
      legs,
      'M196 150L156 136M204 150L244 136M128 300Q150 314 180 302M220 316Q250 326 276 310M200 140V170',
      'M160 150L152 270M240 150L248 270M164 160L158 240M236 160L242 240',
    ),
    piece('M141 48Q200 54 259 48L261 64Q200 71 139 64Z', main),
    mirrored(
      piece(box(158, 49, 5, 21, 1), main),
      thread('M117 341Q150 347 184 341M142 70C130 130 124 240 121 340'),
      thread(
        isFront
          ? 'M172 69Q170 98 134 102M168 69Q166 94 135 98'
          : 'M146 96L186 99L184 134L164 143L143 131ZM138 78L200 90',
      ),
    ),
    line('M200 68V166', tone(main, -0.4)),
    isFront
      ? thread('M214 70V124Q212 136 200 140') + piece(oval(203, 60, 4), STEEL, 'ball')
      : piece(box(216, 52, 22, 14, 1), accent) + mark(brand, 227, 59, 10, inkOn(accent)),
  );
};

export const APPAREL = {
  tee: garmentViews(tee),
  hoodie: garmentViews(hoodie),
  varsity: garmentViews(varsity),
  puffer: garmentViews(puffer),
  shell: garmentViews(shell),
  trousers: garmentViews(trousers, 120),
};
