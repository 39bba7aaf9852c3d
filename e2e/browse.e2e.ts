import { randomUUID } from 'node:crypto';
import { stallFor } from '@hanjeong/testing';
import { expect, test } from 'vitest';
import { press, see, setStage, shown, typeInto } from './support/stage.ts';

const { server, app } = await setStage();
const MODELS = 30;

const seller = await server.member();
for (let number = 1; number <= MODELS; number++) {
  const productId = await server.product({
    nameKo: `노스필드 코트 ${number}`,
    nameEn: `Northfield Court No. ${number}`,
  });
  // Size 250 falls in price as size 270 rises, so the order tells which size was sorted.
  for (const [size, price] of [
    ['250', 100_000 - number * 1_000],
    ['270', 200_000 + number * 1_000],
  ] as const)
    await seller.api.call('POST /asks', {
      key: randomUUID(),
      body: { productId, size, price, expiresInDays: 30 },
    });
}
await server.product({ nameEn: 'Northfield Court Hoodie', category: 'apparel', sizes: ['M', 'L'] });
await server.product({ nameKo: '노스필드 트레일 러너', nameEn: 'Northfield Trail Runner' });
await server.sweep();

test('search, filter, sort, open a product, and come back to the same place', async () => {
  const page = await app();
  await press(page, 'Search');
  await expect.poll(() => page.getByRole('searchbox').and(page.locator(':focus')).count()).toBe(1);
  await typeInto(page, 'Brand, product or model number', 'court');
  await page.keyboard.press('Enter');
  await see(page, '31 products');

  await press(page, 'Category');
  await press(page, 'Sneakers', 'checkbox');
  await press(page, 'Show 30 products');
  await press(page, /^Size$/);
  await press(page, /^270,/, 'radio');
  await press(page, 'Show 30 products');
  await press(page, /^Sort/);
  await press(page, 'Lowest ask', 'radio');
  // The list recycles its cells, so their order in the document is not their order on screen.
  const topLeftCard = () =>
    page.evaluate(() => document.elementFromPoint(100, 300)?.closest('button')?.textContent);
  await expect.poll(topLeftCard).toContain('₩201,000');

  const onSecondPage = shown(page, 'Northfield Court No. 25');
  await page.mouse.move(195, 500);
  await expect
    .poll(() => page.mouse.wheel(0, 400).then(() => onSecondPage.count()), { timeout: 30_000 })
    .toBe(1);
  await onSecondPage.click({ trial: true });
  const place = await onSecondPage.boundingBox();
  const link = page.url();
  expect(Object.fromEntries(new URL(link).searchParams)).toEqual({
    q: 'court',
    category: 'sneakers',
    size: '270',
    sort: 'lowest_ask',
  });

  for (const goBack of [() => press(page, /^Back$/), () => page.goBack()]) {
    await onSecondPage.click();
    await page.waitForURL(/\/products\//);
    await page.getByRole('button', { name: 'Add to wishlist' }).waitFor();
    await goBack();
    await page.waitForURL(link);
    await expect.poll(() => onSecondPage.boundingBox()).toEqual(place);
    await page.getByRole('checkbox', { name: 'Size: 270' }).waitFor();
  }

  await page.reload();
  await see(page, '30 products · Prices for 270');
  await see(page, '₩201,000');
});

test('photos are fetched at the size shown, and the chart only once there is a price to draw', async () => {
  const productId = await server.product({ nameEn: 'Northfield Sold Once' });
  const page = await app({ path: `/shop?q=sold once` });
  const fetched = () => page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const photoWidths = async () =>
    (await fetched())
      .filter((address) => address.includes('/drawings/'))
      .map((address) => new URL(address).searchParams.get('w'));
  const hasChart = async () => (await fetched()).some((address) => address.includes('/price-line-'));
  // A card is 173 wide, and the photo in a row 56.
  await expect.poll(photoWidths).toEqual(['400']);
  await press(page, /Northfield Sold Once/);
  await see(page, 'No sales in this period');
  expect(await hasChart()).toBe(false);

  const { ask, buy } = stallFor(productId, '270');
  await ask(seller, 150_000);
  await buy(await server.member(), 150_000);
  await expect.poll(hasChart, { timeout: 30_000 }).toBe(true);
  await page.goto(page.url().replace(productId, `${productId}/prices`));
  await expect.poll(photoWidths).toEqual(['160']);
});
