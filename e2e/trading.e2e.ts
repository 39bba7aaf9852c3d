import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BAN_POINTS, HOUR } from '@hanjeong/rules';
import { cardRecords, payWith, stallFor, type Member } from '@hanjeong/testing';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { press, see, setStage, typeInto } from './support/stage.ts';

const { server, app, staffConsole } = await setStage();

async function openMarket() {
  const [buyer, seller, productId] = await Promise.all([server.member(), server.member(), server.product()]);
  return { buyer, seller, ...stallFor(productId, '270') };
}

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true }).waitFor();
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tradesOf = async ({ api }: Member) => (await api.call('GET /trades')).items;

async function chooseSize(page: Page, action: 'Buy' | 'Sell') {
  await press(page, new RegExp(`^${action},`));
  await press(page, /^270,/, 'radio');
  await press(page, /^Continue, 270/);
}

async function goToPayment(page: Page) {
  await see(page, '····');
  await see(page, '예시로');
  await press(page, 'I have read the inspection notice', 'checkbox');
  await press(page, 'Continue to payment');
}

async function ship(sellerPage: Page, trackingNumber: string) {
  await typeInto(sellerPage, 'Tracking number', trackingNumber);
  await press(sellerPage, 'Save tracking');
  await heading(sellerPage, 'On the way to inspection');
}

async function receiveAndPass(trackingNumber: string): Promise<Page> {
  const desk = await staffConsole({ as: await server.staff(), path: '/trades' });
  await typeInto(desk, 'Parcel or tracking number', trackingNumber);
  await desk.keyboard.press('Enter');
  await press(desk, /^Receive$/);
  await press(desk, 'All met');
  await press(desk, /^Pass$/);
  return desk;
}

test('one asks, another sees it live and buys, and it is shipped, inspected, delivered and paid out', async () => {
  const { buyer, seller, productId } = await openMarket();
  const path = `/products/${productId}`;
  const [buyerPage, sellerPage] = await Promise.all([app({ as: buyer, path }), app({ as: seller, path })]);
  await button(buyerPage, 'Buy, Place bid').waitFor();
  await press(buyerPage, 'Asks', 'tab');
  await see(buyerPage, 'No asks yet');

  await chooseSize(sellerPage, 'Sell');
  await typeInto(sellerPage, 'Your ask', '200000');
  await see(sellerPage, '₩190,000');
  await press(sellerPage, 'Place ask');
  await see(sellerPage, 'Active 1');

  await button(buyerPage, 'Buy, ₩200,000').waitFor();
  await see(buyerPage, 'Quantity');
  await chooseSize(buyerPage, 'Buy');
  await goToPayment(buyerPage);
  await press(buyerPage, 'Pay ₩203,000');
  await heading(buyerPage, 'Awaiting shipment');

  await press(sellerPage, 'View trade');
  await ship(sellerPage, '123456789012');
  await heading(buyerPage, 'On the way to inspection');

  const desk = await receiveAndPass('123456789012');
  await heading(buyerPage, 'Passed inspection');
  await typeInto(desk, 'Tracking number', '210987654321');
  await press(desk, /^Ship$/);
  await press(desk, 'Mark delivered');
  await heading(buyerPage, 'Delivered');

  await desk.goto(`${server.url}/console/payouts`);
  await press(desk, 'Export due payouts');
  await press(desk, 'Mark paid');
  await press(desk, 'Record as paid');
  await see(sellerPage, /^Paid$/);
  expect((await seller.api.call('GET /me/payouts')).items).toMatchObject([
    { amount: 190_000, status: 'paid' },
  ]);
  expect(await cardRecords(server, buyer)).toEqual(['charged 203000']);
});

test('a sale reaches the last sale, the table and the chart without a reload, and the chart scrubs', async () => {
  const { buyer, seller, productId, ask, buy } = await openMarket();
  const sell = async (price: number) => {
    await ask(seller, price);
    await buy(buyer, price);
  };
  await sell(200_000);
  await server.advanceClock(24 * HOUR);
  const page = await app({ path: `/products/${productId}` });
  await see(page, /^1 sale$/);

  await sell(220_000);
  await page.getByRole('img', { name: 'Up 10.0%' }).waitFor();
  await see(page, '58.3% above release price');
  await see(page, '₩200,000 - ₩220,000');
  // The last sale and its row in the table.
  await expect.poll(() => page.getByText('₩220,000', { exact: true }).count()).toBe(2);

  const chart = page.getByLabel('Price chart, from ₩200,000 to ₩220,000').first();
  await chart.hover({ position: { x: 90, y: 80 } });
  await page.mouse.down();
  await see(page, /· 1 sale$/);
  await page.mouse.up();
  await see(page, '₩200,000 - ₩220,000');
});

test('a bid holds the card, an ask that meets it switches to Sell now, and the sale captures it', async () => {
  const { buyer, seller, productId } = await openMarket();
  const buyerPage = await app({ as: buyer, path: `/buy/${productId}?size=270` });
  await typeInto(buyerPage, 'Your bid', '180000');
  await see(buyerPage, 'First in line');
  await goToPayment(buyerPage);
  await press(buyerPage, 'Hold ₩183,000 and bid');
  await see(buyerPage, 'Active 1');
  expect(await cardRecords(server, buyer)).toEqual(['held 183000']);

  const sellerPage = await app({ as: seller, path: `/sell/${productId}?size=270` });
  await press(sellerPage, 'Place ask', 'tab');
  // On the way, this passes through 25,000, which is under the bid.
  await sellerPage.getByLabel('Your ask').pressSequentially('250000');
  await see(sellerPage, 'First in line');
  await typeInto(sellerPage, 'Your ask', '175000');
  await sellerPage.keyboard.press('Enter');
  await see(sellerPage, 'Switched to Sell now');
  await press(sellerPage, 'Sell for ₩180,000');
  await press(sellerPage, 'Sell it');

  await heading(sellerPage, 'Awaiting shipment');
  await see(buyerPage, 'Matched 1');
  expect(await cardRecords(server, buyer)).toEqual(['charged 183000']);
});

test('an ask taken meanwhile gives "Price changed" with the new price, and nothing is charged', async () => {
  const { buyer, seller, productId, ask, buy } = await openMarket();
  await ask(seller, 200_000);
  await ask(seller, 210_000);
  const page = await app({ as: buyer, path: `/buy/${productId}?size=270` });
  await goToPayment(page);
  await button(page, 'Pay ₩203,000').waitFor();
  await buy(await server.member(), 200_000);
  await press(page, 'Pay ₩203,000');

  await see(page, 'Price changed');
  await see(page, 'The new price is ₩210,000.');
  expect(await cardRecords(server, buyer)).toEqual([]);
  await press(page, 'Continue to payment, ₩213,000');
  await press(page, 'Pay ₩213,000');
  await heading(page, 'Awaiting shipment');
});

test('a decline keeps the Buy screen with the reason and what was typed, and another card goes through', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await payWith(buyer, 'lacksFunds');
  await ask(seller, 200_000);
  const page = await app({ as: buyer, path: `/buy/${productId}?size=270` });
  await goToPayment(page);
  await press(page, 'Pay ₩203,000');
  await see(page, 'Payment declined');
  await see(page, 'The card is over its limit or short of funds.');
  expect(await tradesOf(buyer)).toEqual([]);

  await press(page, 'Place bid', 'tab');
  await typeInto(page, 'Your bid', '190000');
  await press(page, 'Payment method');
  await press(page, /4242/, 'radio');
  await press(page, 'Continue to payment, ₩193,000');
  await press(page, 'Hold ₩193,000 and bid');
  await see(page, 'Active 1');
});

test('a timeout offers a retry, which keeps its key and buys once', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await ask(seller, 200_000);
  await ask(seller, 200_000);
  const page = await app({ as: buyer, path: `/buy/${productId}?size=270` });
  const keys: unknown[] = [];
  // The purchase reaches the server, but neither its answer nor a look-up comes back.
  await page.route('**/requests/*', () => undefined);
  await page.route(`${server.url}/trades`, async (route) => {
    keys.push(route.request().headers()['idempotency-key']);
    await (keys.length === 1 ? route.fetch() : route.continue());
  });
  await goToPayment(page);
  await press(page, 'Pay ₩203,000');
  await see(page, 'The server is taking too long.');
  await press(page, 'Try again');

  await heading(page, 'Awaiting shipment');
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await tradesOf(buyer)).toHaveLength(1);
  expect(await cardRecords(server, buyer)).toEqual(['charged 203000']);
});

test('the buyer cancels before shipment for the fee, and the seller is told not to ship', async () => {
  const { buyer, seller, ask, buy } = await openMarket();
  await ask(seller, 200_000);
  const path = `/trades/${(await buy(buyer, 200_000)).id}`;
  const [buyerPage, sellerPage] = await Promise.all([app({ as: buyer, path }), app({ as: seller, path })]);
  await heading(sellerPage, 'Awaiting shipment');
  await press(buyerPage, 'Cancel purchase');
  await press(buyerPage, 'Yes, cancel');
  await see(buyerPage, 'You are refunded ₩193,000.');
  await see(sellerPage, 'The buyer cancelled. Do not ship the item.');
});

test('with the server out of reach, a cold start shows cached prices and no way to trade', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await ask(seller, 200_000);
  const page = await app({ as: buyer, path: `/products/${productId}` });
  await button(page, 'Buy, ₩200,000').waitFor();
  // Only the app's own files still load, as they would on a phone.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();

  await see(page, 'Offline — prices may be out of date');
  await see(page, 'Prices as of');
  expect(await button(page, 'Buy, ₩200,000').isDisabled()).toBe(true);
  expect(await button(page, /^Sell,/).isDisabled()).toBe(true);
});

test('the third missed deadline bans the seller and withdraws their asks', async () => {
  const { buyer, seller, productId, ask, buy } = await openMarket();
  await ask(seller, 300_000);
  async function missDeadlines(count: number) {
    for (let missed = 0; missed < count; missed++) {
      await ask(seller, 200_000);
      await buy(buyer, 200_000);
    }
    await server.advanceClock(49 * HOUR);
    await server.sweep();
  }
  await missDeadlines(BAN_POINTS - 1);
  const page = await app({ as: seller, path: `/sell/${productId}?size=270` });
  await see(page, 'You have 2 penalty points.');

  await missDeadlines(1);
  await page.reload();
  await see(page, 'Selling is suspended');
  expect(await button(page, 'Place ask').isDisabled()).toBe(true);
  await page.goto(`${server.url}/app/orders/asks`);
  await see(page, 'Cancelled because selling was suspended.');
});

test.skipIf(!process.env.REAL_DATA_DIR)('a shoe from a real catalog is bought and inspected', async () => {
  const [editor, buyer, seller] = await Promise.all([
    server.staff('editor'),
    server.member(),
    server.member(),
  ]);
  const form = new FormData();
  const file = await readFile(join(process.env.REAL_DATA_DIR ?? '', 'sneakers-kr.csv'));
  form.append('file', new Blob([file]), 'sneakers-kr.csv');
  const report = await editor.api.call('POST /staff/products/import', {
    form,
    query: { set: 'category=sneakers' },
  });
  expect(report.added).toBe(9_318);
  const { items } = await server.guest.call('GET /products', { query: { q: '로우', size: '270' } });
  const shoe = items.find(({ brand }) => brand.nameEn !== 'Northfield');
  if (!shoe) throw new Error('The imported catalog has no low-top in size 270');
  await stallFor(shoe.id, '270').ask(seller, 150_000);

  const page = await app({ as: buyer, path: `/products/${shoe.id}` });
  await heading(page, shoe.name);
  await chooseSize(page, 'Buy');
  await goToPayment(page);
  await press(page, 'Pay ₩153,000');
  await heading(page, 'Awaiting shipment');
  const [trade] = await tradesOf(buyer);
  await ship(await app({ as: seller, path: `/trades/${trade?.id}` }), '555566667777');
  await receiveAndPass('555566667777');
  await heading(page, 'Passed inspection');
  await see(page, 'Labels and marks are genuine');
});
