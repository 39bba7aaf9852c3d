// Run once for each release: uses the app, and keeps what it stored, which every later version must open.
// The web build writes the same keys and values to localStorage as a phone does to AsyncStorage.
import { mkdirSync, writeFileSync } from 'node:fs';
import { launchServer, stallFor } from '@hanjeong/testing';
import sharp from 'sharp';
import manifest from '../package.json' with { type: 'json' };
import { launchBrowser, openApp, press, see, typeInto } from './support/browser.ts';

const FOLDER = 'apps/mobile/stores/released';

const [server, browser] = await Promise.all([launchServer(), launchBrowser()]);
try {
  await server.setClock('2031-03-10T08:00:00+09:00');
  const [member, seller, editor] = await Promise.all([
    server.member(),
    server.member(),
    server.staff('editor'),
  ]);
  const productId = await server.product({ nameEn: 'Harbour Runner' });
  await stallFor(productId, '270').ask(seller, 200_000);
  await editor.api.call('POST /staff/releases', {
    body: {
      productId,
      retailerName: 'Corner Shop',
      drawType: 'raffle',
      startsAt: '2031-03-12T10:00:00+09:00',
    },
  });
  await server.sweep();

  const page = await openApp(browser, server.url, { as: member, path: '/my', firstLaunch: true });
  await press(page, 'Language and theme');
  await press(page, 'English', 'tab');
  await press(page, 'Dark', 'tab');
  await press(page, /^Back$/);
  await press(page, 'My sizes');
  await press(page, 'Sneakers 270', 'checkbox');
  await press(page, /^Back$/);

  await press(page, 'Home', 'tab');
  await see(page, '₩200,000');

  await press(page, 'Releases', 'tab');
  await see(page, 'Corner Shop');

  await press(page, 'Style', 'tab');
  await press(page, /grid/i);
  await press(page, 'Post an outfit');
  const buffer = await sharp({ create: { width: 800, height: 1000, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add photos')]);
  await chooser.setFiles({ name: 'outfit.jpg', mimeType: 'image/jpeg', buffer });
  await see(page, '1/10');
  await typeInto(page, 'Caption', 'First wear');
  await press(page, 'Find a product');
  await press(page, /Harbour Runner/);
  await press(page, /Tap to pin/);
  await press(page, 'Tag position');
  await press(page, 'Done');
  await press(page, /^Back$/);

  await press(page, 'Shop', 'tab');
  await typeInto(page, 'Brand, product or model number', 'harbour');
  await page.keyboard.press('Enter');
  await see(page, '1 product');
  await press(page, /Harbour Runner/);
  await press(page, /^Buy,/);
  await press(page, /^Continue, 270/);
  await see(page, '····');
  await press(page, 'I have read the inspection notice', 'checkbox');
  await press(page, 'Continue to payment');
  await page.route('**/trades', (route) => route.abort());
  await press(page, 'Pay ₩203,000');
  await see(page, 'No answer yet');

  const stored = await page.evaluate(() => Object.entries<string>(localStorage).sort());
  const entries = stored.map(([key, value]): [string, unknown] => [key, JSON.parse(value)]);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/${manifest.version}.json`, JSON.stringify(Object.fromEntries(entries), null, 2), {
    flag: 'wx',
  });
} finally {
  await browser.close();
  await server.stop();
}
