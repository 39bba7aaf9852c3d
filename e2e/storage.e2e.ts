import { expect, test } from 'vitest';
import { press, see, setStage, typeInto } from './support/stage.ts';

const { server, app, staffConsole } = await setStage();

test('request, intake, bulk listing, fast purchase, delivery and payout', async () => {
  await server.setClock('2027-06-09T14:00:00+09:00');
  const [seller, buyer, staff] = await Promise.all([server.member(), server.member(), server.staff()]);
  const productId = await server.product();

  const selling = await app({ as: seller, path: '/storage' });
  await press(selling, 'Storage request');
  await press(selling, 'Add a product');
  await selling.getByRole('searchbox').last().fill('court low');
  await press(selling, /Northfield Court Low White/);
  await press(selling, '270', 'checkbox');
  await press(selling, 'Increase 270');
  await press(selling, /^Next/);
  await see(selling, '30 days from intake');
  await press(selling, /I accept/, 'checkbox');
  await press(selling, /^Get my label/);
  await press(selling, 'Copy Label number');
  const label = await selling.evaluate(() => navigator.clipboard.readText());
  expect(label).toMatch(/^ST\d+$/);
  await typeInto(selling, 'Tracking number', '1234-5678-9012');
  await press(selling, 'Save tracking');
  await see(selling, 'In transit');

  const desk = await staffConsole({ as: staff, path: '/intake' });
  await typeInto(desk, 'Label or tracking number', label);
  await press(desk, label, 'link');
  await press(desk, 'Receive parcel');
  for (const location of ['A-01', 'A-02']) {
    await desk.getByRole('button', { name: 'Inspect' }).first().click();
    await typeInto(desk, 'Shelf location', location);
    await press(desk, 'All met');
    await press(desk, /^Pass$/);
    await desk.getByRole('cell', { name: location }).waitFor();
  }

  await press(selling, 'Go to inventory');
  await press(selling, 'Bulk list');
  await press(selling, 'Select all');
  await press(selling, 'Set prices (2)');
  await typeInto(selling, /^Price of/, '150000');
  await see(selling, '₩289,600');
  await press(selling, 'List 2');
  await see(selling, 'Results');
  await press(selling, 'Done');

  const buying = await app({ as: buyer, path: `/buy/${productId}?size=270&fast=yes` });
  await see(buying, /Thu, Jun 10/);
  await press(buying, /inspect/i, 'checkbox');
  await press(buying, /₩153,000/);
  await press(buying, /^Pay /);
  await see(buying, 'Shipping to buyer');

  await press(desk, 'Pick list', 'link');
  await see(desk, /^A-0[12]$/);
  await typeInto(desk, 'Tracking number', '987654321098');
  await press(desk, /^Ship$/);
  await see(desk, 'Nothing is left to ship today.');
  const [{ id }] = (await buyer.api.call('GET /trades')).items;
  await desk.goto(`${server.url}/console/trades/${id}`);
  await press(desk, 'Mark delivered');
  await buying.getByRole('heading', { name: 'Delivered' }).waitFor();

  await desk.goto(`${server.url}/console/payouts`);
  await press(desk, 'Export due payouts');
  await press(desk, /^Mark paid/);
  await press(desk, 'Record as paid');
  await expect
    .poll(async () => (await seller.api.call('GET /me/payouts')).items)
    .toMatchObject([{ amount: 144_800, status: 'paid' }]);
});
