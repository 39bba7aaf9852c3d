import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { press, see, setStage, typeInto } from './support/stage.ts';

const { server, staffConsole } = await setStage();
const found = async (q: string) => (await server.guest.call('GET /products', { query: { q } })).items;

test('an editor previews a file, mends its mapping, and imports it', async () => {
  const page = await staffConsole({ as: await server.staff('editor'), path: '/catalog-import' });
  const file = [
    '입고 목록',
    '브랜드,품목,발매가,메모',
    '모루,모루 트레일 러너,"139,000원",재입고',
    '모루,모루 시티 워커,$160,',
  ].join('\r\n');
  await page
    .locator('input[type=file]')
    .first()
    .setInputFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: iconv.encode(file, 'cp949') });
  await see(page, 'Choose a column or give a value for: Name');
  await page.getByLabel('Column 품목').selectOption('Name');
  await page.getByLabel('Category, where empty').selectOption('Sneakers');
  await see(page, /does not look like won/);
  await expect.poll(() => page.getByRole('group', { name: 'Added' }).textContent()).toBe('Added1');
  expect((await server.guest.call('GET /products')).total).toBe(0);

  await press(page, 'Import');
  await page.getByRole('heading', { name: 'Imported' }).waitFor();
  expect(await found('트레일')).toMatchObject([
    { name: '모루 트레일 러너', releasePrice: 139_000, category: 'sneakers' },
  ]);
});

test('an editor adds a product, edits it and archives it', async () => {
  await server.product();
  const page = await staffConsole({ as: await server.staff('editor'), path: '/products' });
  await press(page, 'Add product');
  await press(page, 'Save');
  await see(page, 'Give a Korean or an English name');
  await see(page, 'Choose a brand.');
  await typeInto(page, 'English name', 'Ridge Parka');
  await page.getByRole('textbox', { name: 'Brand' }).click();
  await press(page, /Northfield/, 'option');
  await page.getByLabel('Category').selectOption('Apparel');
  await press(page, 'Apparel');
  await press(page, 'Save');
  const row = page.getByRole('row', { name: /Ridge Parka/ });
  await row.getByRole('button', { name: 'Edit' }).click();
  await typeInto(page, 'Release price', '259000');
  await press(page, 'Save');
  await see(page, '₩259,000');
  expect(await found('parka')).toMatchObject([
    { category: 'apparel', sizes: expect.arrayContaining(['XL']) as unknown },
  ]);

  await row.getByRole('button', { name: 'Archive' }).click();
  await press(page, 'Archive and cancel orders');
  await row.waitFor({ state: 'detached' });
  expect(await found('parka')).toEqual([]);
});
