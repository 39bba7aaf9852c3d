import type { Category } from '../categories.ts';
import type { Bilingual } from '../language.ts';

export const FACT_KEYS = [
  'colourway',
  'material',
  'season',
  'edition',
  'capacity',
  'pieces',
  'theme',
  'scale',
  'dimensions',
  'weight',
] as const;
export type FactKey = (typeof FACT_KEYS)[number];

export const FACT_NAMES: Record<FactKey, Bilingual> = {
  colourway: { ko: '색상', en: 'Colourway' },
  material: { ko: '소재', en: 'Material' },
  season: { ko: '시즌', en: 'Season' },
  edition: { ko: '에디션', en: 'Edition' },
  capacity: { ko: '용량', en: 'Capacity' },
  pieces: { ko: '부품 수', en: 'Pieces' },
  theme: { ko: '시리즈', en: 'Theme' },
  scale: { ko: '스케일', en: 'Scale' },
  dimensions: { ko: '크기', en: 'Dimensions' },
  weight: { ko: '무게', en: 'Weight' },
};

/** The facts that matter most in each category, in the order they are shown. */
export const CATEGORY_FACTS: Record<Category, FactKey[]> = {
  sneakers: ['colourway', 'material'],
  apparel: ['colourway', 'season', 'material'],
  accessories: ['colourway', 'material', 'dimensions'],
  console: ['edition', 'capacity', 'colourway'],
  blocks: ['pieces', 'theme'],
  figure: ['edition', 'scale', 'dimensions', 'theme'],
  camping: ['capacity', 'weight', 'colourway'],
  goods: ['edition', 'colourway', 'material'],
};

/** A product's facts for display: its category's own first, then any others that it has. */
export function factsInOrder(category: Category, facts: Record<string, string>) {
  return [...new Set([...CATEGORY_FACTS[category], ...FACT_KEYS])].flatMap((key) => {
    const value = facts[key];
    return value ? [{ key, label: FACT_NAMES[key], value }] : [];
  });
}
