import { allChecksMet, DAY } from '@hanjeong/rules';
import { stallFor } from '@hanjeong/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { navigationRef } from '../../services/navigation';
import { toast } from '../../services/toast';
import { leaveAnd, openApp, press, serverForTests, typeInto } from '../../testing';

const server = serverForTests();
const size = '270';

async function sellerWithUnits(quantity) {
  const [seller, staff, productId] = await Promise.all([
    server().member(),
    server().staff(),
    server().product(),
  ]);
  const params = await seller.api.call('POST /storage-requests', {
    key: randomUUID(),
    body: { items: [{ productId, size, quantity }] },
  });
  await staff.api.call('POST /staff/storage-requests/:id/receive', { params });
  const { units } = await staff.api.call('GET /staff/storage-requests/:id', { params });
  const body = { result: 'pass', checklist: allChecksMet('sneakers'), location: 'A-01' };
  for (const { id } of units)
    await staff.api.call('POST /staff/storage-units/:id/inspection', { params: { id }, body });
  return { seller, productId, unitId: units[0].id };
}

test('acceptance check 5: after 35 days the inventory shows no free days and ₩500, which a return charges', async () => {
  const { seller } = await sellerWithUnits(1);
  await server().advanceClock(35 * DAY);
  await openApp({ as: seller, path: '/storage' });
  expect(await screen.findByLabelText('Free days left: 0 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accrued fee: ₩500')).toBeOnTheScreen();

  await press('Return');
  await press('Pay ₩3,500 and return');
  expect(await screen.findByText('Returning')).toBeOnTheScreen();
});

test('acceptance check 6: a fast purchase shows tomorrow’s date and starts at shipping', async () => {
  await server().setClock('2027-06-09T14:00:00+09:00');
  const { seller, productId, unitId } = await sellerWithUnits(1);
  const terms = { productId, size, price: 150_000 };
  await seller.api.call('POST /asks', {
    key: randomUUID(),
    body: { ...terms, expiresInDays: 30, storageUnitId: unitId },
  });
  const buyer = await server().member();
  const { id } = await buyer.api.call('POST /trades', {
    key: randomUUID(),
    body: { ...terms, action: 'buy', noticeAccepted: true, fast: true },
  });
  await openApp({ as: buyer, path: `/trades/${id}` });
  expect((await screen.findAllByText(/Thu, Jun 10/))[0]).toBeOnTheScreen();
  expect(screen.getAllByText('Shipping to buyer')[0]).toBeOnTheScreen();
  expect(screen.getAllByText('Fast')[0]).toBeOnTheScreen();
});

test('a bulk row that would sell at once waits for its own confirmation', async () => {
  const { seller, productId } = await sellerWithUnits(1);
  const buyer = await server().member();
  await buyer.api.call('POST /bids', {
    key: randomUUID(),
    body: { productId, size, price: 160_000, expiresInDays: 7, noticeAccepted: true },
  });
  await openApp({ as: seller, path: '/storage' });
  await press('List');
  await typeInto(/^Price of/, '150000');
  expect(await screen.findByText('₩144,800')).toBeOnTheScreen();
  await press('List 1');
  await press('Sell now at ₩160,000');
  expect((await seller.api.call('GET /storage-units')).counts).toEqual({ stored: 1 });
  await press('Sell now');
  expect(await screen.findByText('Sold')).toBeOnTheScreen();
  expect((await buyer.api.call('GET /trades')).items).toMatchObject([{ price: 160_000, fastDelivery: true }]);
});

test('a stored unit priced far from the last sale is listed only once that is confirmed', async () => {
  const { seller, productId } = await sellerWithUnits(1);
  const { ask, buy } = stallFor(productId, size);
  await ask(await server().member(), 600_000);
  await buy(await server().member(), 600_000);
  await server().sweep();
  await openApp({ as: seller, path: '/storage' });
  await press('List');
  await typeInto(/^Price of/, '60000');
  await press('List 1');
  await screen.findByText(/That is 90% below the last sale, ₩600,000/);
  await press('Edit');
  expect((await seller.api.call('GET /storage-units')).counts).toEqual({ stored: 1 });

  await press('List 1');
  await press('Use this price');
  await screen.findByText('Results');
  expect((await seller.api.call('GET /storage-units')).items).toMatchObject([{ ask: { price: 60_000 } }]);
});

test('someone without stored units is told how to get the benefits', async () => {
  await openApp({ as: await server().member(), path: '/storage' });
  expect(await screen.findByText(/3\.5% fee.*first item passes intake/)).toBeOnTheScreen();
  expect(screen.queryByText('Bulk list')).toBeNull();
});

test('Back on the terms returns to the chosen items, and only then asks about discarding them', async () => {
  const productId = await server().product();
  await openApp({ as: await server().member(), path: `/storage/new?productId=${productId}&size=${size}` });
  await press('Next, 1 item');
  await screen.findByText('Storage terms');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Next, 1 item' })).toBeOnTheScreen();
  await leaveAnd('Discard');
});

test('a request without an answer is sent again under its key, and its tracking is not dropped unasked', async () => {
  const [seller, productId] = await Promise.all([server().member(), server().product()]);
  await openApp({ as: seller, path: `/storage/new?productId=${productId}&size=${size}` });
  await press('Next, 1 item');
  await press(/^I accept/, 'checkbox');
  const send = await screen.findByRole('button', { name: /label/, disabled: false, busy: false });
  server.disconnect();
  fireEvent.press(send);
  await screen.findByText('No answer yet');
  server.reconnect();
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();
  expect((await seller.api.call('GET /storage-units')).counts).toEqual({ requested: 1 });

  await typeInto('Tracking number', '1234-5678');
  await leaveAnd('Keep editing', 'Go to inventory');

  // The network goes as the save is confirmed, so the request cannot be read again.
  jest.spyOn(toast, 'success').mockImplementationOnce(server.disconnect);
  await press(/^Save tracking/);
  await screen.findByText('In transit');
  await press('Go to inventory');
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('StorageInventory'));
});
