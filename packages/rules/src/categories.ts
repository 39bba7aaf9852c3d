import type { Bilingual } from './language.ts';

export const CATEGORIES = [
  'sneakers',
  'apparel',
  'accessories',
  'console',
  'blocks',
  'figure',
  'camping',
  'goods',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, Bilingual> = {
  sneakers: { ko: '스니커즈', en: 'Sneakers' },
  apparel: { ko: '의류', en: 'Apparel' },
  accessories: { ko: '패션잡화', en: 'Accessories' },
  console: { ko: '게임기', en: 'Consoles' },
  blocks: { ko: '블록', en: 'Block sets' },
  figure: { ko: '피규어', en: 'Figures' },
  camping: { ko: '캠핑', en: 'Camping' },
  goods: { ko: '굿즈', en: 'Brand goods' },
};
