import type { RequestOf } from '@hanjeong/contract';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { press, see, setStage, shown, typeInto } from './support/stage.ts';

const { server, app, staffConsole } = await setStage();

type Terms = RequestOf<'POST /staff/releases'>['body'];

/** Sets the clock to a Monday morning, and gives an editor to fill that week. */
async function editorOn(monday: string) {
  await server.setClock(`${monday}T08:00:00+09:00`);
  const editor = await server.staff('editor');
  const publish = async (nameEn: string, start: string, terms: Partial<Terms> = {}) =>
    editor.api.call('POST /staff/releases', {
      body: {
        productId: await server.product({ nameEn }),
        retailerName: 'Corner Shop',
        drawType: 'raffle',
        startsAt: `${start}:00+09:00`,
        ...terms,
      },
    });
  return { editor, publish };
}

test('staff move and cancel a release in the console, and an open app and the calendar subscription follow', async () => {
  const { editor, publish } = await editorOn('2031-03-10');
  await publish('Harbour Runner', '2031-03-12T10:00', { closesAt: '2031-03-12T11:00:00+09:00' });
  const member = await server.member({ bare: true });
  const phone = await app({ as: member, path: '/releases', timeZone: 'America/Los_Angeles' });
  await see(phone, 'Your time Tue, Mar 11 18:00');
  await press(phone, /^Notify me/, 'switch');
  await see(phone, '1 alert set');

  await press(phone, 'Release alert settings');
  await press(phone, 'Make a subscription link');
  await press(phone, 'Copy the link');
  await see(phone, 'Copied');
  const link = await phone.evaluate<string>('navigator.clipboard.readText()');
  const subscribed = async () => {
    const event = ICAL.Component.fromString(await (await fetch(link)).text()).getFirstSubcomponent('vevent');
    const { startDate, endDate } = new ICAL.Event(event ?? undefined);
    return [startDate, endDate].map((time) => time.toJSDate().toISOString());
  };
  expect(await subscribed()).toEqual(['2031-03-12T01:00:00.000Z', '2031-03-12T02:00:00.000Z']);
  await press(phone, 'Back');

  const desk = await staffConsole({ as: editor, path: '/releases', timeZone: 'Europe/London' });
  await press(desk, 'Move');
  await typeInto(desk, 'New day', '2031-03-14');
  await typeInto(desk, 'New start', '15:30');
  await press(desk, 'Move and notify');
  await see(phone, 'Your time Thu, Mar 13 23:30');
  await see(phone, /^Moved$/);
  await see(phone, 'Release time changed');
  expect(await subscribed()).toEqual(['2031-03-14T06:30:00.000Z', '2031-03-14T07:30:00.000Z']);

  await press(desk, /^Cancel$/);
  await press(desk, 'Cancel the release');
  await see(phone, /^Cancelled$/);
});

test('a release made in the console appears in a scrolled list without moving what is in view', async () => {
  const { editor, publish } = await editorOn('2031-04-07');
  for (let hour = 10; hour < 22; hour++) await publish(`Drop at ${hour}`, `2031-04-09T${hour}:00`);
  await server.product({ nameEn: 'Surprise Lantern' });
  const phone = await app({ path: '/releases' });
  await see(phone, 'Drop at 10');
  await phone.mouse.move(195, 500);
  await phone.mouse.wheel(0, 700);
  const top = async () => (await shown(phone, 'Drop at 15').boundingBox())?.y ?? NaN;
  await expect.poll(top).toBeLessThan(700);

  const desk = await staffConsole({ as: editor, path: '/releases' });
  await press(desk, 'New release');
  await typeInto(desk, /^Product$/, 'Surprise');
  await press(desk, /Surprise Lantern/, 'option');
  await typeInto(desk, 'Retailer', 'Camp Store');
  await typeInto(desk, /^Day$/, '2031-04-08');
  await typeInto(desk, /^Start/, '09:00');
  const before = await top();
  await press(desk, 'Save');

  await phone.getByRole('checkbox', { name: 'Tue, Apr 8, 1 release' }).waitFor();
  await expect.poll(top).toBeCloseTo(before, -1);
  await phone.mouse.wheel(0, -3000);
  await see(phone, 'Surprise Lantern');
});

test('staff preview a file in the console and import it', async () => {
  const { editor } = await editorOn('2031-05-05');
  const desk = await staffConsole({ as: editor, path: '/release-import' });
  const csv =
    '브랜드,상품명,카테고리,판매처,발매 방식,시작\nFernway,Ridge Tent,캠핑,캠프 스토어,선착순,2031-05-06 10:00';
  await desk
    .locator('input[type=file]')
    .setInputFiles({ name: 'drops.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await press(desk, /^Import$/);
  await see(desk, /^Imported$/);
  expect((await server.guest.call('GET /releases', {})).items).toMatchObject([
    { retailerName: '캠프 스토어', startsAt: '2031-05-06T01:00:00.000Z' },
  ]);
});
