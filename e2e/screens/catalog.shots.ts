import { press, see } from '../support/browser.ts';
import type { Shot } from './shot.ts';

const SAMPLE =
  '브랜드,상품명,카테고리,발매가,메모\n모루,모루 트레일 러너,신발,"139,000원",재입고\n모루,모루 시티 워커,신발,$160,\n';

export default [
  { name: 'console-products', as: 'staff', path: '/products' },
  {
    name: 'console-product-form',
    as: 'staff',
    path: '/products',
    prepare: (page, say) => press(page, say('수정', 'Edit')),
  },
  { name: 'console-brands', as: 'staff', path: '/brands' },
  {
    name: 'console-catalog-import',
    as: 'staff',
    path: '/catalog-import',
    async prepare(page, say) {
      const file = { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(SAMPLE) };
      await page.locator('input[type=file]').first().setInputFiles(file);
      await see(page, say('읽을 항목', 'Read as'));
    },
  },
  { name: 'console-aliases', as: 'staff', path: '/aliases' },
  { name: 'console-demand', as: 'staff', path: '/demand' },
] satisfies Shot[];
