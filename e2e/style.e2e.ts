import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Member } from '@hanjeong/testing';
import type { FileChooser, Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { press, see, setStage, typeInto } from './support/stage.ts';

const { server, app, staffConsole } = await setStage();
const { REAL_DATA_DIR = '' } = process.env;

const jpeg = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#b9694e' } })
    .jpeg()
    .toBuffer();
const file = async (width: number, height: number) => ({
  name: 'outfit.jpg',
  mimeType: 'image/jpeg',
  buffer: await jpeg(width, height),
});
const postsOf = async ({ id }: Member) =>
  (await server.guest.call('GET /posts', { query: { authorId: id } })).items;
const fetched = async (url = '') => sharp(await (await fetch(server.url + url)).arrayBuffer());

async function choose(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add photos')]);
  await chooser.setFiles(files);
}

async function post(page: Page) {
  await press(page, 'I accept the community rules', 'checkbox');
  await press(page, /^Post$/);
  await see(page, /^Posted$/);
}

test('acceptance check 8: 2 photos from the file chooser, tagged with 1 product, show in Newest and on the product', async () => {
  const author = await server.member({ nickname: 'first poster' });
  const productId = await server.product({ nameEn: 'Riverside Runner Grey' });
  await server.sweep();
  const page = await app({ as: author, path: '/style' });
  await press(page, 'Post an outfit');
  await choose(page, [await file(2400, 3000), await file(900, 900)]);
  await see(page, '2/10');
  await typeInto(page, 'Caption', 'First wear #ootd');
  await press(page, 'Find a product');
  await page.getByRole('searchbox').fill('Riverside');
  await press(page, /Riverside Runner Grey/);
  await press(page, /Tap to pin/);
  await page.getByRole('button', { name: 'Tag position' }).click({ position: { x: 56, y: 210 } });
  await press(page, 'Done');
  await see(page, 'On photo 1');

  // The draft and its photos outlive the page.
  await page.reload();
  await see(page, '2/10');
  await post(page);
  await press(page, 'Style', 'tab');
  await press(page, 'Newest', 'tab');
  await see(page, 'First wear');
  const [made] = await postsOf(author);
  expect(made?.photos).toMatchObject([
    { width: 1280, height: 1600 },
    { width: 900, height: 900 },
  ]);
  expect(made?.tags[0]?.pin).toEqual({
    photo: 0,
    x: expect.closeTo(0.25, 1) as number,
    y: expect.closeTo(0.75, 1) as number,
  });

  await press(page, /Riverside Runner Grey/);
  await page.waitForURL(`**/products/${productId}`);
  await see(page, 'Worn by members');
  await press(page, 'Post by first poster');
  await see(page, 'Tagged products');
});

test('a shared link opens for a guest, and markup stays text in the app and the console', async () => {
  const markup = '<img src=x onerror="document.title=1"><b>bold</b>';
  const [author, reader] = [await server.member({ nickname: '<i>name</i>' }), await server.member()];
  const form = new FormData();
  form.append('file', new Blob([(await jpeg(800, 1000)) as BlobPart]), 'photo.jpg');
  const { url } = await author.api.call('POST /media', { form });
  const { id } = await author.api.call('POST /posts', {
    key: randomUUID(),
    body: { photoUrls: [url], caption: `caption ${markup}`, termsAccepted: true },
  });
  const comment = await author.api.call('POST /posts/:id/comments', {
    key: randomUUID(),
    params: { id },
    body: { text: `comment ${markup}` },
  });
  await reader.api.call('POST /reports', {
    body: { subject: 'post', subjectId: id, reason: 'spam', note: markup },
  });
  await reader.api.call('POST /reports', {
    body: { subject: 'comment', subjectId: comment.id, reason: 'spam' },
  });

  const guest = await app({ path: `/posts/${id}` });
  const moderator = await staffConsole({ as: await server.staff('moderator'), path: '/moderation' });
  for (const page of [guest, moderator]) {
    for (const text of [`caption ${markup}`, `comment ${markup}`, '<i>name</i>']) await see(page, text);
    expect(await page.locator('img[src="x"], b:text-is("bold"), i:text-is("name")').count()).toBe(0);
  }

  await press(guest, 'Photo 1 of 1');
  await guest.getByRole('button', { name: 'Zoom in' }).click({ trial: true });
  await guest.mouse.dblclick(195, 420);
  await guest.getByRole('button', { name: 'Zoom out' }).waitFor();

  await moderator
    .getByRole('row', { name: /caption/ })
    .getByRole('button', { name: 'Hide' })
    .click();
  await moderator.getByRole('row', { name: /caption/ }).waitFor({ state: 'detached' });
  await guest.reload();
  await see(guest, 'This post is not available');

  await press(moderator, 'Suspend user');
  await moderator.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await moderator.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await author.api.call('GET /me/style')).toMatchObject({ suspended: true });
});

test.skipIf(!REAL_DATA_DIR)(
  'real photos go through the app upright, small, in their colours and without metadata',
  async () => {
    const readable = [
      'rotated-exif-6.jpg',
      'mirrored-exif-2.jpg',
      'large-with-gps.jpg',
      'cmyk.jpg',
      'progressive.jpg',
      'transparent.png',
    ];
    const pathOf = (name: string) => join(REAL_DATA_DIR, 'photos', name);
    const author = await server.member();
    const page = await app({ as: author, path: '/compose' });
    await choose(page, [...readable, 'iphone.heic'].map(pathOf));
    await see(page, 'A photo could not be read');
    await post(page);

    const [made] = await postsOf(author);
    expect(made?.photos.slice(0, 3).map(({ width, height }) => Math.max(width, height))).toEqual([
      1600, 1600, 1600,
    ]);
    for (const [index, name] of readable.entries()) {
      const served = await fetched(made?.photoUrls[index]);
      expect((await served.metadata()).exif, name).toBeUndefined();
      const original = sharp(pathOf(name), { autoOrient: true }).flatten({ background: '#fff' });
      const [got = [], wanted = []] = await Promise.all(
        [served, original].map((picture) => picture.resize(32, 32, { fit: 'fill' }).raw().toBuffer()),
      );
      const difference =
        [...got].reduce((sum, value, at) => sum + Math.abs(value - (wanted[at] ?? 0)), 0) / got.length;
      // This CMYK file has no profile, and the browser's conversion is more saturated than sharp's.
      expect(difference, name).toBeLessThan(name === 'cmyk.jpg' ? 45 : 12);
    }
  },
);
