import { box, draw, flat, inkOn, line, moved, oval, tone } from './brush.ts';

/** Invented brand marks, each 20 units across and centred on the origin. */
const MARKS: ((ink: string) => string)[] = [
  (ink) => flat('M-10 7L-3-7L1 1L4-3L10 7Z', ink),
  (ink) => flat('M3-10L-7 2H-1L-3 10L7-2H1Z', ink),
  (ink) => line('M-9-3Q-4.5-9 0-3T9-3M-9 4Q-4.5-2 0 4T9 4', ink, 2.6),
  (ink) => flat('M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z', ink),
  (ink) => line(oval(0, 0, 7.5), ink, 2.4) + flat(oval(2, -2, 3), ink),
  (ink) => flat('M-9 2A9 9 0 0 1 9 2ZM-9 4H9V6H-9ZM-5 8H5V10H-5Z', ink),
  (ink) => flat('M-8 8Q-10-8 9-9Q10 7-4 7L3-3L-6 8Z', ink),
  (ink) => flat('M-9-9H-1V-1H-9ZM1 1H9V9H1ZM1-1V-9A8 8 0 0 1 9-1ZM-1 1V9A8 8 0 0 1-9 1Z', ink),
  (ink) => flat('M3-9A9.3 9.3 0 1 0 9 4A7.5 7.5 0 0 1 3-9Z', ink),
  (ink) => line('M-8 8V0A8 8 0 0 1 8 0V8M-2.6 8V0A2.6 2.6 0 0 1 2.6 0V8', ink, 2.4),
  (ink) => flat('M-10-1L10-8L3 9L0 3L5-4L-3 2Z', ink),
  (ink) => line('M0-9L8-4.5V4.5L0 9L-8 4.5V-4.5ZM-8-4.5L0 0L8-4.5M0 0V9', ink, 1.9),
  (ink) => flat(oval(0, -5.5, 4) + oval(5.5, 0, 4) + oval(0, 5.5, 4) + oval(-5.5, 0, 4), ink),
];

export const MARK_COUNT = MARKS.length;

export const mark = (index: number, x: number, y: number, size: number, ink: string): string =>
  moved(`translate(${x} ${y}) scale(${size / 20})`, MARKS[index % MARK_COUNT]?.(ink) ?? '');

export const logo = (index: number, colour: string): string =>
  draw(
    flat(box(0, 0, 400, 400), colour),
    flat('M400 0V400H0Z', tone(colour, -0.05)),
    mark(index, 200, 200, 200, inkOn(colour)),
  );
