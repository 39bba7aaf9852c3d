import type { Category } from '../categories.ts';
import type { Bilingual } from '../language.ts';

export const ONE_SIZE = 'ONE SIZE';

export const millimetres = (from: number, to: number, step = 5): string[] =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => String(from + index * step));

export const SIZE_RUNS = {
  men: millimetres(220, 320),
  women: millimetres(220, 290),
  youth: millimetres(225, 250),
  kids: millimetres(165, 220),
  toddler: millimetres(70, 160),
  letters: ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', 'XXXL'],
  figure: ['100%', '400%', '100% & 400%', '1000%'],
  one: [ONE_SIZE],
};
export type SizeRun = keyof typeof SIZE_RUNS;

export const SIZE_RUN_NAMES: Record<SizeRun, Bilingual> = {
  men: { ko: '남성·공용', en: 'Men and unisex' },
  women: { ko: '여성', en: 'Women' },
  youth: { ko: '주니어', en: 'Big kids' },
  kids: { ko: '키즈', en: 'Little kids' },
  toddler: { ko: '유아', en: 'Toddlers' },
  letters: { ko: '의류', en: 'Apparel' },
  figure: { ko: '피규어 스케일', en: 'Figure scales' },
  one: { ko: '단일 사이즈', en: 'One size' },
};

export const CATEGORY_SIZE_RUNS: Record<Category, SizeRun[]> = {
  sneakers: ['men', 'women', 'youth', 'kids', 'toddler'],
  apparel: ['letters'],
  accessories: ['one', 'letters'],
  console: ['one'],
  blocks: ['one'],
  figure: ['figure', 'one'],
  camping: ['one'],
  goods: ['one'],
};

const SHOE_PREFIXES = {
  women: ['W', 'WMNS'],
  youth: ['GS', 'J'],
  kids: ['PS', 'C', '키즈'],
  toddler: ['TD', 'CB', '인펀트'],
};
export type ShoeRun = 'men' | keyof typeof SHOE_PREFIXES;

/** Who a shoe is for, by a prefix of its name such as `(W)` or `(GS/PS)`. Smallest run first. */
export function shoeRunsOf(name: string): [ShoeRun, ...ShoeRun[]] {
  const marks = /^\s*\(([^)]+)\)/.exec(name.toUpperCase())?.[1]?.split(/\s*\/\s*/) ?? [];
  const [first = 'men', ...others] = (['toddler', 'kids', 'youth', 'women'] as const).filter((run) =>
    SHOE_PREFIXES[run].some((mark) => marks.includes(mark)),
  );
  return [first, ...others];
}

/** The sizes of a product that was given none. A figure is sold in the scale that its name states. */
export function defaultSizes(category: Category, name: string): string[] {
  if (category === 'sneakers') return [...new Set(shoeRunsOf(name).flatMap((run) => SIZE_RUNS[run]))];
  if (category === 'apparel') return SIZE_RUNS.letters;
  const scales = category === 'figure' && name.match(/\b\d{2,4}%|\b1\/\d{1,3}\b/g);
  return scales ? [scales.slice(0, 3).join(' & ')] : SIZE_RUNS.one;
}

/** Orders labels from different products: numbers by value, then letter sizes, then the rest. */
export function compareSizes(one: string, other: string): number {
  const place = (size: string): [kind: number, value: number] => {
    const letter = SIZE_RUNS.letters.indexOf(size);
    if (letter >= 0) return [1, letter];
    const value = Number(/\d+(\.\d+)?/.exec(size)?.[0]);
    if (Number.isNaN(value)) return [3, 0];
    return [/[%/]/.test(size) ? 2 : 0, value];
  };
  const [[kind, value], [otherKind, otherValue]] = [place(one), place(other)];
  return kind - otherKind || value - otherValue || (one < other ? -1 : Number(one > other));
}
