import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { allChecksMet } from '@hanjeong/rules';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { press, see, setStage, typeInto } from './support/stage.ts';

const { server, staffConsole } = await setStage();

async function parcelOnItsWay(tracking: string) {
  const [buyer, seller, staff] = [await server.member(), await server.member(), await server.staff()];
  const terms = { productId: await server.product(), size: '270', price: 200_000 };
  await seller.api.call('POST /asks', { key: randomUUID(), body: { ...terms, expiresInDays: 7 } });
  const { id, number } = await buyer.api.call('POST /trades', {
    key: randomUUID(),
    body: { ...terms, action: 'buy', noticeAccepted: true },
  });
  const params = { id };
  await seller.api.call('PUT /trades/:id/tracking', { params, body: { carrier: 'cj', number: tracking } });
  return { buyer, seller, staff, params, number };
}

test('staff scan a parcel, fail it with a photo, and send it back', async () => {
  const { seller, staff, params, number } = await parcelOnItsWay('111122223333');
  const page = await staffConsole({ as: staff, path: '/trades' });
  await see(page, number);
  await page.keyboard.type('1111-2222-3333\n');
  await press(page, 'Receive');
  await press(page, 'All met');
  await page.getByRole('radiogroup', { name: 'No signs of use' }).getByLabel('Not met').check();
  await typeInto(page, 'Reason', 'The soles are worn');
  await press(page, 'Fail');
  await see(page, 'A fail needs at least one photo.');
  const buffer = await sharp({ create: { width: 400, height: 400, channels: 3, background: '#888' } })
    .jpeg()
    .toBuffer();
  await page.locator('input[type=file]').setInputFiles({ name: 'sole.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByAltText('Inspection photos 1').waitFor();
  await press(page, 'Fail');
  await typeInto(page, 'Tracking number', '444455556666');
  await press(page, 'Send back');
  await see(page, 'CJ Logistics 444455556666');
  expect(await seller.api.call('GET /trades/:id', { params })).toMatchObject({
    status: 'failed',
    returnStatus: 'shipped',
    inspection: { reason: 'The soles are worn', checklist: { ...allChecksMet('sneakers'), unused: false } },
  });
});

test('staff cancel a lost parcel, export its payout, and find the refused transfer among what is stuck', async () => {
  const { buyer, staff, params, number } = await parcelOnItsWay('777788889999');
  const page = await staffConsole({ as: staff, path: `/trades/${params.id}` });
  await press(page, 'Cancel trade…');
  await typeInto(page, 'Reason', 'Lost at our door');
  await page.getByLabel(/^Ours/).check();
  await press(page, 'Cancel and refund');
  await see(page, 'By staff: Lost at our door');
  expect(await buyer.api.call('GET /trades/:id', { params })).toMatchObject({ refund: 203_000 });

  await press(page, /^Payouts$/, 'link');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Export due payouts')]);
  expect(await readFile(await file.path(), 'utf8')).toContain(`190000,한정 정산,${number}`);
  await press(page, 'Batch 1', 'link');
  await press(page, 'Mark failed…');
  await typeInto(page, 'Reason', 'Closed account');
  await press(page, 'Record as failed');
  await see(page, 'Transfer failed');
  await press(page, 'Money', 'link');
  await see(page, 'Payouts whose transfer failed');
  await see(page, '1 · ₩190,000');
});
