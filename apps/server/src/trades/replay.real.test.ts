import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { expect, onTestFinished, test } from 'vitest';
import { buyNow, placeAsk } from '../market/index.ts';
import { auditBooks } from '../operations/index.ts';
import { startTestServer } from '../testing/index.ts';

const SALES_REPLAYED = 2_000;
const DAY = 86_400_000;

/** The first sales of the product that sold most slowly at first, which span the most days. */
async function readSales(folder: string) {
  const [, ...rows] = (await readSheet(join(folder, 'trades-kr.xlsx'))) as string[][];
  const byProduct = new Map<string, { size: string; price: number; day: string }[]>();
  for (const [name = '', size = '', price, date = ''] of rows.reverse()) {
    const sales = byProduct.get(name) ?? [];
    if (sales.length < SALES_REPLAYED)
      sales.push({ size, price: Number(price), day: `20${date.replaceAll('/', '-')}` });
    byProduct.set(name, sales);
  }
  const span = (sales: { day: string }[]) =>
    Date.parse(sales.at(-1)?.day ?? '') - Date.parse(sales[0]?.day ?? '');
  return [...byProduct.values()].reduce((longest, sales) => (span(sales) > span(longest) ? sales : longest));
}

function meansByDay(sales: { price: number; day: string }[]) {
  return [...new Set(sales.map(({ day }) => day))].map((day) => {
    const prices = sales.filter((sale) => sale.day === day).map(({ price }) => price);
    return {
      day,
      sales: prices.length,
      price: Math.round(prices.reduce((sum, price) => sum + price) / prices.length),
    };
  });
}

test.skipIf(!process.env.REAL_DATA_DIR)(
  'real sales replayed through asks and Buy now give the last sales and the charts of the file',
  { timeout: 400_000 },
  async () => {
    const sales = await readSales(process.env.REAL_DATA_DIR ?? '');
    const sizes = [...new Set(sales.map(({ size }) => size))];
    expect([sales.length, sizes.length > 5]).toEqual([SALES_REPLAYED, true]);
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    const productId = await server.product({ sizes });
    const [buyer, seller] = [await server.member(), await server.member()];
    const by = ({ id }: { id: string }) => ({ userId: id, key: randomUUID(), fingerprint: 'replay' });

    for (const [index, { size, price, day }] of sales.entries()) {
      // Early in the KST day, when the UTC date is still the day before.
      server.clock.set(new Date(Date.parse(`${day}T00:00:00+09:00`) + index * 1000));
      await placeAsk(server.ctx, by(seller), { productId, size, price, expiresInDays: 1 });
      await buyNow(server.ctx, by(buyer), { productId, size, price });
    }

    const params = { id: productId };
    const { quotes } = await server.guest.call('GET /products/:id', { params });
    expect(Object.fromEntries(quotes.map(({ size, lastSale }) => [size, lastSale]))).toEqual(
      Object.fromEntries(sales.map(({ size, price }) => [size, price])),
    );
    const today = Date.parse(sales.at(-1)?.day ?? '');
    for (const [period, days] of [
      ['1M', 30],
      ['3M', 91],
      ['6M', 182],
      ['1Y', 365],
    ] as const) {
      for (const size of [undefined, ...sizes]) {
        const shown = sales.filter(
          (sale) => Date.parse(sale.day) > today - days * DAY && (!size || sale.size === size),
        );
        const { points } = await server.guest.call('GET /products/:id/chart', {
          params,
          query: { period, size },
        });
        expect(points).toEqual(meansByDay(shown));
      }
    }
    const all = await server.guest.call('GET /products/:id/chart', { params, query: { period: 'all' } });
    const first = Date.parse(sales[0]?.day ?? '');
    const width = all.daysPerPoint * DAY;
    const spanOf = (day: string) =>
      new Date(first + Math.floor((Date.parse(day) - first) / width) * width).toISOString().slice(0, 10);
    expect(all.points).toEqual(meansByDay(sales.map(({ price, day }) => ({ price, day: spanOf(day) }))));
    expect(await auditBooks(server.ctx)).toEqual([]);
  },
);
