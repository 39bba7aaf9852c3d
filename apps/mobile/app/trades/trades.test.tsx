import { randomUUID } from 'node:crypto';
import { allChecksMet, HOUR } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { socket } from '../../services/live';
import { useAccessToken } from '../../stores/session';
import { closeApp, openApp, press, serverForTests, typeInto } from '../../testing';

const server = serverForTests({
  CENTRE_ADDRESS: '1 Example-ro, Seoul',
  SUPPORT_CONTACT: 'help@test.example',
});

const TRACKING = { carrier: 'cj', number: '123456789012' } as const;

async function matchTrade(given?: { buyer: Member }) {
  const [buyer, seller, staff] = [
    given?.buyer ?? (await server().member()),
    await server().member(),
    await server().staff(),
  ];
  const terms = { productId: await server().product(), size: '270', price: 200_000 };
  await seller.api.call('POST /asks', { key: randomUUID(), body: { ...terms, expiresInDays: 7 } });
  const { id, number } = await buyer.api.call('POST /trades', {
    key: randomUUID(),
    body: { ...terms, action: 'buy', noticeAccepted: true },
  });
  const params = { id };
  const track = () => seller.api.call('PUT /trades/:id/tracking', { params, body: TRACKING });
  const receive = () => track().then(() => staff.api.call('POST /staff/trades/:id/receive', { params }));
  return { buyer, seller, staff, number, params, path: `/trades/${id}`, track, receive };
}

/** Jest loads no images, so a photo needs only its record. */
async function photoOf({ id: ownerId }: Member) {
  const id = randomUUID();
  await server().sql(
    `insert into photos values ($1, $2, 'unattached', 800, 600, '#888888', now())`,
    id,
    ownerId,
  );
  return `/media/${id}`;
}

const status = (name: string) => screen.findByRole('heading', { name });

async function untilLive() {
  await waitFor(() => expect(socket.connected).toBe(true));
  expect(await socket.emitWithAck('identify', { accessToken: useAccessToken.getState().accessToken })).toBe(
    true,
  );
}

test('a seller sees where to ship, is warned of an odd number, and can correct it', async () => {
  const { seller, path, number, params } = await matchTrade();
  await openApp({ as: seller, path });
  expect(await screen.findByText('1 Example-ro, Seoul')).toBeOnTheScreen();
  expect(screen.getAllByText(number)).not.toHaveLength(0);
  expect(screen.getByText(/^(1d 23:5\d:\d\d|2d 00:00:0\d)$/)).toBeOnTheScreen();
  expect(screen.getByText('₩190,000')).toBeOnTheScreen();

  await press('Save tracking');
  expect(await screen.findByText('Enter the number in digits and letters.')).toBeOnTheScreen();
  await press('Korea Post', 'checkbox');
  await typeInto('Tracking number', '1234-567');
  expect(await screen.findByText(/Korea Post numbers usually have 13 digits/)).toBeOnTheScreen();
  await press('Save tracking');
  await status('On the way to inspection');

  await press('Correct tracking');
  await typeInto('Tracking number', '6000011112222');
  await press('Save tracking');
  expect(await screen.findByText('6000011112222')).toBeOnTheScreen();
  expect(await seller.api.call('GET /trades/:id', { params })).toMatchObject({
    inboundCarrier: 'epost',
    inboundTracking: '6000011112222',
  });
});

test('a buyer follows a trade to delivery without reloading, and sees what was checked', async () => {
  const { buyer, staff, path, params, receive } = await matchTrade();
  await openApp({ as: buyer, path });
  await status('Awaiting shipment');
  await untilLive();
  await receive();
  await status('Inspecting');
  expect(screen.queryByRole('button', { name: 'Cancel purchase' })).toBeNull();
  await staff.api.call('POST /staff/trades/:id/inspection', {
    params,
    body: { result: 'pass', checklist: allChecksMet('sneakers'), photoUrls: [await photoOf(staff)] },
  });
  await staff.api.call('POST /staff/trades/:id/ship', { params, body: TRACKING });
  await staff.api.call('POST /staff/trades/:id/deliver', { params });
  await status('Delivered');
  expect(screen.getByLabelText('Labels and marks are genuine, met')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Inspection photo 1' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Track parcel' })).toBeOnTheScreen();
  expect(screen.getByText('help@test.example')).toBeOnTheScreen();
});

test('a buyer is told the fee before cancelling, and the history shows the change', async () => {
  const { buyer, track } = await matchTrade();
  await track();
  await matchTrade({ buyer });
  await openApp({ as: buyer, path: '/trades' });
  await press('Awaiting shipment 1', 'checkbox');
  await waitFor(() => expect(screen.getAllByText('Northfield Court Low White')).toHaveLength(1));
  await press(/Northfield Court Low White/);
  await press('Cancel purchase');
  expect(
    await screen.findByText('You are refunded ₩193,000, after a cancellation fee of ₩10,000.'),
  ).toBeOnTheScreen();
  await press('Yes, cancel');
  await status('Cancelled');
  expect(screen.getByText('-₩10,000')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('checkbox', { name: 'Cancelled 1' })).toBeOnTheScreen();
  expect(await screen.findByText('No trades with this status')).toBeOnTheScreen();
});

test('acceptance check 4: after a fail the buyer sees a full refund, the reason and photos, and the seller no payout', async () => {
  const { buyer, seller, staff, path, params, receive } = await matchTrade();
  await receive();
  await staff.api.call('POST /staff/trades/:id/inspection', {
    params,
    body: {
      result: 'fail',
      checklist: { unused: false },
      reason: 'The soles are worn',
      photoUrls: [await photoOf(staff), await photoOf(staff)],
    },
  });
  await openApp({ as: buyer, path });
  await status('Failed inspection');
  expect(screen.getByText(/full refund of ₩203,000/)).toBeOnTheScreen();
  expect(screen.getByText('The soles are worn')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Inspection photo/ })).toHaveLength(2);

  closeApp();
  await openApp({ as: seller, path });
  expect(await screen.findByText('No payout')).toBeOnTheScreen();
  expect(screen.getByText(/₩3,000 return shipping/)).toBeOnTheScreen();
});

test('acceptance check 3: after 49 hours without tracking the buyer sees the refund, and the seller the penalty', async () => {
  const { buyer, seller, path } = await matchTrade();
  await server().advanceClock(49 * HOUR);
  await server().sweep();
  await openApp({ as: buyer, path });
  await status('Cancelled');
  expect(
    screen.getByText('The seller did not ship in time, so you get a full refund of ₩203,000.'),
  ).toBeOnTheScreen();

  closeApp();
  await openApp({ as: seller, path });
  expect(await screen.findByText('You got one penalty point.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tracking number')).toBeNull();
});
