import { DAY } from '@hanjeong/rules';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { formWith, refusalOf, startTestServer, uploadPhoto } from '../testing/index.ts';
import { attachPhotos, signedPhotoUrl } from './index.ts';

const server = await startTestServer();
afterAll(server.stop);
const member = await server.member();

const upload = (bytes) => member.api.call('POST /media', { form: formWith(bytes) });
const statusOf = async (url) => (await fetch(server.url + url)).status;
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: '#c33' } });

test('a photo is stored upright, within 1,600 px and without metadata', async () => {
  const photo = await upload(await plain(3200, 2400).withMetadata({ orientation: 6 }).jpeg().toBuffer());
  const served = async (query) =>
    sharp(await (await fetch(server.url + photo.url + query)).arrayBuffer()).metadata();
  expect(await served('')).toMatchObject({ format: 'webp', width: 1200, height: 1600 });
  expect((await served('')).exif).toBeUndefined();
  expect(await served('?w=400')).toMatchObject({ width: 400 });
});

test('what is not a whole photo is refused with its cause', async () => {
  const jpeg = await plain(900, 900).jpeg().toBuffer();
  expect(await refusalOf(upload('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toMatchObject({
    format: 'SVG',
  });
  expect(await refusalOf(upload(jpeg.subarray(0, jpeg.length / 2)))).toMatchObject({ code: 'photo_damaged' });
  expect(await refusalOf(upload(Buffer.alloc(2 ** 21 + 1)))).toMatchObject({ code: 'photo_too_large' });
});

test('a small file that would decode to a huge picture is refused', async () => {
  const png = await plain(8000, 6400).png({ compressionLevel: 6 }).toBuffer();
  expect(await refusalOf(upload(png))).toMatchObject({ code: 'photo_too_many_pixels' });
});

test('grey, 16-bit and transparent pictures keep their look, and a public photo is cached for a year', async () => {
  const clear = sharp({ create: { width: 50, height: 50, channels: 4, background: '#00000000' } });
  expect((await upload(await clear.png().toBuffer())).colour).toBe('#ffffff');
  expect((await upload(await plain(50, 50).toColourspace('rgb16').png().toBuffer())).colour).toBe('#cc3333');
  const grey = await upload(await plain(50, 50).toColourspace('b-w').jpeg().toBuffer());
  expect(grey.colour).toMatch(/^#(..)\1\1$/);
  await attachPhotos(server.ctx, member.id, [grey.url], 'public');
  expect((await fetch(server.url + grey.url)).headers.get('cache-control')).toContain('max-age=31536000');
});

test('a private photo needs a fresh signed link, and an unused upload is swept', async () => {
  const [kept, unused] = [await uploadPhoto(member), await uploadPhoto(member)];
  await attachPhotos(server.ctx, member.id, [kept], 'private');
  const link = signedPhotoUrl(server.ctx, kept);
  expect([await statusOf(kept), await statusOf(link), await statusOf(unused)]).toEqual([404, 200, 200]);
  server.clock.advance(3 * DAY);
  await server.sweep();
  expect([
    await statusOf(link),
    await statusOf(signedPhotoUrl(server.ctx, kept)),
    await statusOf(unused),
  ]).toEqual([404, 200, 404]);
});
