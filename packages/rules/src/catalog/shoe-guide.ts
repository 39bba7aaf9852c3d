import type { ShoeRun } from './sizes.ts';

export interface ShoeSize {
  mm: string;
  us: string;
  uk: string;
  eu: string;
}

/** Each entry is `mm US UK EU`. */
const chart = (entries: string): ShoeSize[] =>
  entries.split(',').map((entry) => {
    const [mm = '', us = '', uk = '', eu = ''] = entry.trim().split(' ');
    return { mm, us, uk, eu };
  });

/** The usual conversions for sports shoes. Brands differ from them by up to half a size. */
export const SHOE_GUIDE: Record<ShoeRun, ShoeSize[]> = {
  men: chart(`220 3 2.5 35, 225 3.5 3 35.5, 230 4 3.5 36, 235 5 4.5 37.5, 240 6 5.5 38.5, 245 6.5 6 39,
    250 7 6 40, 255 7.5 6.5 40.5, 260 8 7 41, 265 8.5 7.5 42, 270 9 8 42.5, 275 9.5 8.5 43, 280 10 9 44,
    285 10.5 9.5 44.5, 290 11 10 45, 295 11.5 10.5 45.5, 300 12 11 46, 305 12.5 11.5 47, 310 13 12 47.5,
    315 13.5 12.5 48, 320 14 13 48.5`),
  women: chart(`220 5 2.5 35.5, 225 5.5 3 36, 230 6 3.5 36.5, 235 6.5 4 37.5, 240 7 4.5 38, 245 7.5 5 38.5,
    250 8 5.5 39, 255 8.5 6 40, 260 9 6.5 40.5, 265 9.5 7 41, 270 10 7.5 42, 275 10.5 8 42.5, 280 11 8.5 43,
    285 11.5 9 44, 290 12 9.5 44.5`),
  youth: chart(
    `225 3.5Y 3 35.5, 230 4Y 3.5 36, 235 5Y 4.5 37.5, 240 6Y 5.5 38.5, 245 6.5Y 6 39, 250 7Y 6 40`,
  ),
  kids: chart(`165 10.5C 10 27.5, 170 11C 10.5 28, 175 11.5C 11 28.5, 180 12C 11.5 29.5, 185 12.5C 12 30,
    190 13C 12.5 31, 195 13.5C 13 31.5, 200 1Y 13.5 32, 205 1.5Y 1 33, 210 2Y 1.5 33.5, 215 2.5Y 2 34,
    220 3Y 2.5 35`),
  toddler: chart(`70 1C 0.5 16, 80 2C 1.5 17, 90 3C 2.5 18.5, 100 4C 3.5 19.5, 110 5C 4.5 21, 120 6C 5.5 22,
    130 7C 6.5 23.5, 140 8C 7.5 25, 150 9C 8.5 26, 160 10C 9.5 27`),
};
