import type { RequestOf } from '@hanjeong/contract';
import type { Member, ProductOptions } from '@hanjeong/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../services/navigation';
import { useConnection } from '../../stores/connection';
import { closeApp, openApp, press, serverForTests } from '../../testing';

type Terms = RequestOf<'POST /staff/releases'>['body'];

const server = serverForTests();
let editor: Member;

/** Each test has a week of its own. Its Wednesday, 14:00 KST, is now. */
async function startOn(wednesday: string) {
  await server().setClock(`${wednesday}T14:00:00+09:00`);
  editor = await server().staff('editor');
}

async function publish(product: ProductOptions | string, start: string, terms: Partial<Terms> = {}) {
  const productId = typeof product === 'string' ? product : await server().product(product);
  const body: Terms = {
    productId,
    retailerName: 'Corner Shop',
    drawType: 'online',
    startsAt: `${start}:00+09:00`,
    ...terms,
  };
  return editor.api.call('POST /staff/releases', { body });
}

const gone = (text: string) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function openTab(as?: Member) {
  await openApp({ as, path: '/releases' });
  await screen.findByRole('button', { name: 'Later week' });
}

test('a week shows one card a product, with day counts, filters and other weeks', async () => {
  await startOn('2031-03-12');
  await publish({ nameEn: 'Monday Runner' }, '2031-03-10T10:00');
  const { productId } = await publish({ nameEn: 'Friday Court' }, '2031-03-14T10:00');
  await publish(productId, '2031-03-14T11:00', { retailerName: 'Drop Room', drawType: 'raffle' });
  await publish({ nameEn: 'Sunday Tent', category: 'camping' }, '2031-03-16T23:30');
  await publish({ nameEn: 'Next Monday Cap' }, '2031-03-17T00:00');
  await openTab();

  expect(await screen.findByText('Mar 10 – Mar 16')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Drop Room' })).toHaveTextContent(
    /11:00.*Raffle.*Starts in 2 days/,
  );
  expect(screen.getByRole('button', { name: 'Friday Court' })).toHaveTextContent(/Retail ₩139,000/);
  expect(screen.queryByText('Monday Runner')).toBeNull();
  await press('Show 1 earlier this week');
  expect(await screen.findByText('Monday Runner')).toBeOnTheScreen();

  await press('Fri, Mar 14, 2 releases', 'checkbox');
  await gone('Sunday Tent');
  await press('Category');
  await press('Camping', 'checkbox');
  await press('Show 1');
  await press('Sun, Mar 16, 1 release', 'checkbox');
  expect(await screen.findByText('Sunday Tent')).toBeOnTheScreen();

  await press('Later week');
  await press('Clear filters');
  expect(await screen.findByText('Next Monday Cap')).toBeOnTheScreen();
  await press('Today');
  expect(await screen.findByText('Friday Court')).toBeOnTheScreen();
});

test('a new release appears by itself, its state follows the clock, and the week opens offline', async () => {
  await startOn('2031-04-09');
  await openTab(await server().member({ bare: true }));
  await screen.findByText('No releases in this week');
  await publish({ nameEn: 'Surprise Drop' }, '2031-04-09T15:00', { closesAt: '2031-04-09T17:00:00+09:00' });
  expect(await screen.findByRole('button', { name: 'Corner Shop' })).toHaveTextContent(
    /New.*Starts in (00:5|01:00)/,
  );

  const { clockOffset } = useConnection.getState();
  for (const [hours, state] of [
    [1.5, 'Open now'],
    [2.75, /^Closing soon/],
    [3.5, 'Closed'],
  ] as const) {
    useConnection.setState({ clockOffset: clockOffset + hours * 3_600_000 });
    expect(await screen.findByText(state)).toBeOnTheScreen();
  }

  closeApp();
  server.disconnect();
  useConnection.setState({ clockOffset });
  await openTab();
  expect(await screen.findByText('Surprise Drop')).toBeOnTheScreen();
});

test.each([
  ['Lost', /^Place a bid/, 'Buy', 'bid'],
  ['Won', /^Place an ask/, 'Sell', 'ask'],
])('marking a raffle %s offers an order with its price filled in', async (mark, offer, name, mode) => {
  await startOn('2031-05-07');
  const { id, productId } = await publish({ releasePrice: 139_500 }, '2031-05-06T10:00', {
    drawType: 'raffle',
  });
  const member = await server().member();
  await openApp({ as: member, path: `/releases/${id}` });
  await press(mark, 'checkbox');
  await press(offer);
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      params: { productId, mode, price: '140000' },
    }),
  );
  await waitFor(async () =>
    expect(await member.api.call('GET /releases/:id', { params: { id } })).toMatchObject({
      outcome: mark.toLowerCase(),
    }),
  );
});

test('a followed brand is listed in settings, where the calendar link is made and revoked', async () => {
  await startOn('2031-06-04');
  const { id } = await publish({}, '2031-06-05T10:00');
  const member = await server().member({ bare: true });
  await openApp({ as: member, path: `/releases/${id}` });
  await press('Follow releases');
  await waitFor(async () =>
    expect((await member.api.call('GET /me/followed-brands', {})).items).toHaveLength(1),
  );
  navigationRef.navigate('ReleaseSettings');
  await press('Northfield', 'switch');
  await screen.findByText(/^Tap “Follow releases”/);

  await press('Make a subscription link');
  await press('Revoke the link');
  expect((await member.api.call('GET /me/release-calendar')).path).not.toBeNull();
  await press('Revoke');
  await screen.findByRole('button', { name: 'Make a subscription link' });
  expect((await member.api.call('GET /me/release-calendar')).path).toBeNull();
});
