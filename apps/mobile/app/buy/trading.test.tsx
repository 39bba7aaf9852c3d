import { allChecksMet, DAY } from '@hanjeong/rules';
import { cardRecords, payWith, stallFor, type Member, type ProductOptions } from '@hanjeong/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { openLink } from '../../services/open-link';
import { useKnownProducts, useSavedProducts } from '../../stores/known-products';
import { setMySize } from '../../stores/my-size';
import { usePendingRequests } from '../../stores/pending-requests';
import { closeApp, leaveAnd, openApp, press, serverForTests, typeInto } from '../../testing';

const server = serverForTests();
const NOTICE = 'I have read the inspection notice';

async function openMarket(options?: ProductOptions, size = '270') {
  const [buyer, seller, productId] = await Promise.all([
    server().member(),
    server().member(),
    server().product(options),
  ]);
  return { buyer, seller, ...stallFor(productId, size) };
}

const see = async (text: string | RegExp) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const tradesOf = async ({ api }: Member) => (await api.call('GET /trades')).items;

async function goToPayment() {
  await see(/4242|0002|0093/);
  await see(/예시로/);
  await press(NOTICE, 'checkbox');
  await press(/^Continue to payment/);
}

/** Starts the app again with nothing but what is on the device. */
async function restart(path?: string) {
  closeApp();
  useKnownProducts.setState({}, true);
  await Promise.all([useSavedProducts.persist.rehydrate(), usePendingRequests.persist.rehydrate()]);
  await openApp({ path });
}

test('acceptance check 1: Buy now takes the lowest ask and opens a trade awaiting shipment', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await ask(seller, 210_000);
  const lowest = await ask(seller, 200_000);
  await openApp({ as: buyer, path: `/products/${productId}` });

  await press('Buy, ₩200,000');
  await press('270, ₩200,000', 'radio');
  await press('Continue, 270 · ₩200,000');
  await see(/4242/);
  await see(/예시로/);
  await press('Continue to payment, ₩203,000');
  await see('Tick the inspection notice to continue.');
  await goToPayment();
  await press('Pay ₩203,000');

  await see('Awaiting shipment');
  expect(await tradesOf(buyer)).toMatchObject([{ price: 200_000, status: 'awaiting_shipment' }]);
  expect(await seller.api.call('GET /asks/:id', { params: { id: lowest.id } })).toMatchObject({
    status: 'matched',
  });
  // Back leads to the product, and never to a form that could be sent again.
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Buy, ₩210,000' })).toBeOnTheScreen();
});

test('acceptance check 2: a bid at the lowest ask switches to Buy now at that price', async () => {
  const { buyer, seller, productId, ask, bid } = await openMarket();
  await ask(seller, 200_000);
  await bid(await server().member(), 199_000);
  await openApp({ as: buyer, path: `/buy/${productId}?size=270` });

  await press('Place bid', 'tab');
  await typeInto('Your bid', '199000');
  await see('Number 2 in line');
  await typeInto('Your bid', '200000');

  await see('Switched to Buy now');
  expect(screen.getByRole('tab', { name: 'Buy now', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue to payment, ₩203,000' })).toBeOnTheScreen();
});

test('acceptance check 10: offline, a product shows cached prices and cannot be traded, also after a cold start', async () => {
  const { buyer, seller, productId, ask, bid } = await openMarket();
  await ask(seller, 200_000);
  await openApp({ as: buyer, path: `/products/${productId}` });
  await screen.findByRole('button', { name: 'Buy, ₩200,000', disabled: false });
  await bid(buyer, 180_000);
  await screen.findByRole('button', { name: 'Sell, ₩180,000', disabled: false });

  async function expectCachedPrices() {
    await see('Offline — prices may be out of date');
    await see('Prices as of just now');
    expect(screen.getByRole('button', { name: 'Buy, ₩200,000' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Sell, ₩180,000' })).toBeDisabled();
  }
  server.disconnect();
  await expectCachedPrices();
  await restart(`/products/${productId}`);
  await expectCachedPrices();

  await ask(seller, 195_000);
  server.reconnect();
  expect(await screen.findByRole('button', { name: 'Buy, ₩195,000', disabled: false })).toBeOnTheScreen();
  expect(screen.queryByText(/^Prices as of/)).toBeNull();
});

test('a purchase that never arrived is offered after a restart, and sent again only on a tap, under its key', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await ask(seller, 200_000);
  await ask(seller, 200_000);
  await openApp({ as: buyer, path: `/buy/${productId}?size=270` });
  await goToPayment();
  const pay = await screen.findByRole('button', { name: 'Pay ₩203,000', disabled: false, busy: false });
  server.disconnect();
  fireEvent.press(pay);
  await see('No answer yet');
  const key = usePendingRequests.getState().byIntent.buy?.key ?? '';

  closeApp();
  server.reconnect();
  await restart();
  await press('Check it');
  await see('No answer yet');
  expect(await tradesOf(buyer)).toEqual([]);

  await press('Try again');
  await see('Awaiting shipment');
  expect(await cardRecords(server(), buyer)).toEqual(['charged 203000']);
  expect(await buyer.api.call('GET /requests/:key', { params: { key } })).toMatchObject({
    state: 'answered',
  });
});

test('a purchase whose answer was lost is found after a restart without being sent again', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await payWith(buyer, 'timesOutAfter');
  await ask(seller, 200_000);
  await ask(seller, 200_000);
  await openApp({ as: buyer, path: `/buy/${productId}?size=270` });
  await goToPayment();
  await press('Pay ₩203,000');
  await see('No answer yet');

  await restart();
  await server().advanceClock(60_000);
  await server().sweep();
  await press('Check it');

  await see('Awaiting shipment');
  expect(await tradesOf(buyer)).toHaveLength(1);
  expect(await cardRecords(server(), buyer)).toEqual(['charged 203000']);
});

test('my size is preselected, and my own ask is left out of the price that I can buy at', async () => {
  const { buyer, seller, productId, ask } = await openMarket();
  await ask(buyer, 190_000);
  await ask(seller, 200_000);
  await openApp({ as: buyer, path: `/products/${productId}` });
  act(() => setMySize('sneakers', '270'));

  await press('Buy, ₩190,000');
  await press('Size guide');
  await see('42.5');
  await press('Continue, 270 · ₩200,000');
  await see(/^Your own order at ₩190,000 is left out/);
});

test('a single size skips the picker, and an ask far from the last sale is confirmed, changed and cancelled', async () => {
  const { buyer, seller, productId, ask, buy } = await openMarket(
    { category: 'console', sizes: ['ONE SIZE'] },
    'ONE SIZE',
  );
  await ask(seller, 600_000);
  await buy(buyer, 600_000);
  await openApp({ as: seller, path: `/products/${productId}` });

  await press('Sell, Place ask');
  await see(/예시로/);
  await typeInto('Your ask', '60500');
  await see('Use steps of ₩1,000.');
  await typeInto('Your ask', '60000');
  await see('Sales at or above this price in the last 30 days: 1 of 1');
  await press('Place ask');
  await see('That is 90% below the last sale, ₩600,000.');
  await press('Edit');
  await typeInto('Your ask', '610000');
  await see('₩579,500');
  await leaveAnd('Keep editing');
  await press('Place ask');

  await press('Change price');
  await typeInto('Your ask', '620000');
  await leaveAnd('Keep editing');
  await press('Save change');
  await see('Active 1');
  await see('₩620,000');
  await press('Cancel ask');
  await see('Cancel your order at ₩620,000?');
  await press('Yes, cancel');
  await see('Cancelled 1');
  expect((await seller.api.call('GET /me/asks')).items[0]).toMatchObject({
    price: 620_000,
    status: 'cancelled',
  });
});

test('an ask repriced to meet a bid survives backing out, and becomes the sale once confirmed', async () => {
  const { buyer, seller, ask, bid } = await openMarket();
  const params = { id: (await ask(seller, 200_000)).id };
  await bid(buyer, 190_000);
  await openApp({ as: seller, path: `/orders/asks/${params.id}` });

  await typeInto('Your ask', '185000');
  await see('₩180,500');
  await press('Sell now');
  await see('Sell for ₩190,000?');
  await press('Cancel');
  expect(await seller.api.call('GET /asks/:id', { params })).toMatchObject({
    status: 'active',
    price: 200_000,
  });

  await press('Sell now');
  await press('Sell it');
  await see('Awaiting shipment');
  expect(await seller.api.call('GET /asks/:id', { params })).toMatchObject({
    status: 'matched',
    price: 190_000,
  });
});

async function storeUnit(seller: Member, productId: string) {
  const { api } = await server().staff();
  const params = await seller.api.call('POST /storage-requests', {
    key: randomUUID(),
    body: { items: [{ productId, size: '270', quantity: 1 }] },
  });
  await api.call('POST /staff/storage-requests/:id/receive', { params });
  for (const { id } of (await api.call('GET /staff/storage-requests/:id', { params })).units)
    await api.call('POST /staff/storage-units/:id/inspection', {
      params: { id },
      body: { result: 'pass', checklist: allChecksMet('sneakers'), location: 'A-01' },
    });
}

test('a stored unit is listed from Sell, and its buyer picks it over a cheaper ask and sees the date before paying', async () => {
  await server().setClock('2031-06-11T14:00:00+09:00');
  const { buyer, seller, productId, ask } = await openMarket();
  await ask(await server().member(), 140_000);
  await openApp({ as: seller, path: `/sell/${productId}?size=270` });
  await press(/^From storage/, 'radio');
  expect(await screen.findByRole('button', { name: 'Request storage', disabled: false })).toBeOnTheScreen();

  await storeUnit(seller, productId);
  await restart(`/sell/${productId}?size=270&source=storage&price=150000`);
  await see('Seller fee (3.5%)');
  await see('₩144,800');
  await see(/예시로/);
  await press('Place ask');
  await see('Active 1');

  closeApp();
  await openApp({ as: buyer, path: `/products/${productId}` });
  await press('Buy, ₩140,000');
  await press('270, ₩140,000, ₩150,000 (Fast delivery)', 'radio');
  await press('Continue, 270 · ₩140,000');
  await screen.findByRole('radio', { name: /^Standard delivery, ₩140,000/, checked: true });
  await press(/^Fast delivery, ₩150,000, Arrives tomorrow, Thu, Jun 12/, 'radio');
  await goToPayment();
  await see('To pay now');
  await see('Arrives tomorrow, Thu, Jun 12');
  await press('Pay ₩153,000');
  await see('Shipping to buyer');
  expect(await tradesOf(buyer)).toMatchObject([
    { price: 150_000, fastDelivery: true, promisedDate: '2031-06-12' },
  ]);
});

test('acceptance check 9: a bid expires, its hold is voided, a notification arrives, and it can be relisted', async () => {
  const { buyer, productId } = await openMarket();
  await openApp({ as: buyer, path: `/buy/${productId}?size=270` });
  await typeInto('Your bid', '150000');
  await leaveAnd('Keep editing');
  await press('1 day', 'checkbox');
  await goToPayment();
  await press('Hold ₩153,000 and bid');
  await see('Active 1');
  expect(await cardRecords(server(), buyer)).toEqual(['held 153000']);

  await server().advanceClock(DAY);
  await server().sweep();

  await see('Expired 1');
  await waitFor(async () => expect(await cardRecords(server(), buyer)).toEqual(['voided 153000']));
  await press('Relist');
  expect(await screen.findByLabelText('Your bid')).toHaveDisplayValue('150,000');
  await act(() => openLink('/notifications'));
  expect(await screen.findByRole('button', { name: /bid expired.*It ran out of time/is })).toBeOnTheScreen();
});
