import { expect, test } from 'vitest';
import { isSameModel } from './colourways.ts';

const model = (written: string) => {
  const [brandName = '', name = '', modelNumber = null] = written.split('|');
  return { brandName, name: `${brandName} ${name}`, modelNumber };
};

test.each([
  ['Arcrun|Pivot Low White Red', 'Arcrun|Pivot Low Navy', true],
  ['Arcrun|Pivot Low Black', 'Arcrun|Pivot Low University Blue', true],
  ['Arcrun|Pivot Low Black', 'Arcrun|Pivot High Black', false],
  ['Arcrun|Pivot Low Panda|AR1391-100', 'Arcrun|Pivot Low Harbour|AR1391-402', true],
  ['Arcrun|Pivot Low Panda|AR1391-100', 'Arcrun|Pivot Low Harbour|AR2000-100', false],
  ['Indigo Mill|Wide Pants Black', 'Indigo Mill|Wide Pants Olive', true],
  ['Indigo Mill|Wide Pants Black', 'Indigo Mill|Work Shorts Black', false],
  ['아크런|피벗 로우 화이트', '아크런|피벗 로우 블랙', true],
  ['Brikken|Corner Bakery|10255', 'Brikken|Corner Garage|10264', false],
])('%s and %s: %s', (one, other, same) => {
  expect(isSameModel(model(one), model(other))).toBe(same);
  expect(isSameModel(model(other), model(one))).toBe(same);
});
