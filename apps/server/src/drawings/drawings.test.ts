import { CATEGORIES } from '@hanjeong/rules';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { inventProducts } from '../demo/catalog/invent-products.ts';
import { startTestServer } from '../testing/index.ts';
import { SILHOUETTES } from './drawing.ts';
import { drawingAt, drawingUrls } from './index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const PAINT = { main: '#b92b30', accent: '#24324f', trim: '#33353b', mark: 1 };

async function picture(path: string) {
  const response = await fetch(`${server.url}${path}?w=160`);
  expect(response.headers.get('content-type'), path).toBe('image/webp');
  expect(response.headers.get('cache-control')).toMatch(/^public, max-age=\d{7}/);
  const { data, info } = await sharp(await response.bytes())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([160, 160]);
  // A blank square would have one shade.
  expect(new Set(data).size, path).toBeGreaterThan(30);
  return data.toString('base64');
}

test('every silhouette has two or more different views', async () => {
  expect(SILHOUETTES.length).toBeGreaterThanOrEqual(24);
  for (const silhouette of SILHOUETTES) {
    const urls = drawingUrls({ silhouette, ...PAINT });
    expect(urls.length).toBeGreaterThanOrEqual(2);
    expect(new Set(await Promise.all(urls.map(picture))).size).toBe(urls.length);
    expect(drawingAt(urls[0] ?? '')).toEqual({ silhouette, ...PAINT });
  }
});

test("a product without a photo gets its category's drawing", async () => {
  const pictures = new Set<string>();
  for (const category of CATEGORIES) {
    const id = await server.product({ category });
    const { imageUrl } = await server.guest.call('GET /products/:id', { params: { id } });
    pictures.add(await picture(imageUrl));
  }
  expect(pictures.size).toBe(CATEGORIES.length);
});

test.each([
  ['/drawings/boats', 400],
  ['/drawings/sneakers?w=5000', 400],
  ['/drawings/tee/0/red-24324f-33353b-1', 400],
  ['/drawings/tee/0/%22%2F%3E%3Ca-24324f-33353b-1', 400],
  ['/drawings/logos/24324f', 400],
  ['/drawings/tee/7/b92b30-24324f-33353b-1', 404],
  ['/drawings/constructor/0/b92b30-24324f-33353b-1', 404],
])('%s is refused', async (path, status) => {
  expect((await fetch(server.url + path)).status).toBe(status);
});

test('the demo catalog is wide, and every product and brand in it has pictures', async () => {
  const products = inventProducts(server.clock.now());
  expect(products.length).toBeGreaterThanOrEqual(2_000);
  expect(new Set(products.map(({ nameKo }) => nameKo)).size).toBe(products.length);
  expect(new Set(products.map(({ category }) => category)).size).toBe(CATEGORIES.length);
  expect(new Set(products.map(({ brand }) => brand.logoUrl)).size).toBeGreaterThanOrEqual(60);
  expect(new Set(products.map(({ imageUrls = [] }) => drawingAt(imageUrls[1] ?? '')?.silhouette))).toEqual(
    new Set(SILHOUETTES),
  );
  await picture(products[0]?.brand.logoUrl ?? '');
});
