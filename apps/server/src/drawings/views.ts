import {
  box,
  draw,
  flat,
  inkOn,
  line,
  moved,
  oval,
  piece,
  placed,
  shadow,
  tone,
  within,
  type View,
} from './brush.ts';
import { mark } from './marks.ts';

/** A view enlarged around a point. */
export const closeUp =
  (view: View, x: number, y: number): View =>
  (paint) =>
    moved(`translate(200 200) scale(2.1) translate(${-x} ${-y})`, view(paint));

/** The retail box, with the product printed on its front. */
export const boxed =
  (view: View): View =>
  (paint) => {
    const card = paint.accent;
    const window = box(86, 132, 196, 178, 8);
    return draw(
      shadow(326, 140),
      piece('M72 92L104 70H330L296 92Z', tone(card, 0.2)),
      piece('M296 92L330 70V300L296 326Z', tone(card, -0.24)),
      piece(box(72, 92, 224, 234), card),
      flat(window, '#e9e9ee'),
      within(window, flat(oval(184, 216, 78), '#fff', 0.7), placed(0.5, -16, 20, view(paint))),
      mark(paint.mark, 100, 112, 22, inkOn(card)),
      line('M120 108h62', inkOn(card), 4),
      line('M120 117h38M256 112h24', inkOn(card), 2, 0.6),
    );
  };
