import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { formWith, refusalOf, startTestServer } from '../testing/index.ts';

const { REAL_DATA_DIR } = process.env;

describe.skipIf(!REAL_DATA_DIR)('real photos through the API', async () => {
  if (!REAL_DATA_DIR) return;
  const server = await startTestServer();
  afterAll(server.stop);
  const { api } = await server.member();

  const read = (name: string) => readFile(join(REAL_DATA_DIR, 'photos', name));
  const upload = (bytes: Uint8Array) => api.call('POST /media', { form: formWith(bytes) });
  const served = async (name: string) =>
    sharp(await (await fetch(server.url + (await upload(await read(name))).url)).arrayBuffer());

  /** The mean difference of two pictures' channels, from 0 to 255. */
  async function difference(...pictures: [Sharp, Sharp]) {
    const [one = [], other = []] = await Promise.all(
      pictures.map((picture) => picture.resize(48, 48, { fit: 'fill' }).removeAlpha().raw().toBuffer()),
    );
    return (
      [...one].reduce((sum, value, index) => sum + Math.abs(value - (other[index] ?? 0)), 0) / one.length
    );
  }

  test.each([
    ['rotated-exif-6.jpg', (stored: Sharp) => stored.rotate(90)],
    ['mirrored-exif-2.jpg', (stored: Sharp) => stored.flop()],
  ])('%s comes out upright and 1,600 px high', async (name, upright) => {
    const photo = await served(name);
    const { width, height, exif, orientation } = await photo.metadata();
    expect({ height, exif, orientation }).toEqual({ height: 1600 });
    expect(width).toBeLessThan(height);
    expect(await difference(photo, upright(sharp(await read(name))))).toBeLessThan(3);
  });

  test.each(['cmyk.jpg', 'progressive.jpg', 'transparent.png'])(
    '%s keeps its colours, on white',
    async (name) => {
      const expected = await sharp(await read(name))
        .flatten({ background: '#fff' })
        .png()
        .toBuffer();
      expect(await difference(await served(name), sharp(expected))).toBeLessThan(4);
    },
  );

  test('a photo over 2 MB and a HEIC are refused with their cause', async () => {
    expect(await refusalOf(upload(await read('large-with-gps.jpg')))).toMatchObject({
      code: 'photo_too_large',
    });
    expect(await refusalOf(upload(await read('iphone.heic')))).toMatchObject({
      code: 'photo_format',
      message: expect.stringContaining('HEIC') as string,
    });
  });

  test('a location that arrives within the size limit is stripped', async () => {
    const located = await sharp(await read('large-with-gps.jpg'))
      .keepMetadata()
      .jpeg({ quality: 40 })
      .toBuffer();
    expect((await sharp(located).metadata()).exif).toBeDefined();
    const photo = await sharp(
      await (await fetch(server.url + (await upload(located)).url)).arrayBuffer(),
    ).metadata();
    expect([Math.max(photo.width, photo.height), photo.exif, photo.xmp]).toEqual([
      1600,
      undefined,
      undefined,
    ]);
  });

  test.each(['rotated-exif-6.jpg', 'cmyk.jpg', 'progressive.jpg', 'transparent.png'])(
    '%s cut short is refused',
    async (name) => {
      const bytes = await read(name);
      expect(await refusalOf(upload(bytes.subarray(0, Math.floor(bytes.length * 0.9))))).toMatchObject({
        code: 'photo_damaged',
      });
    },
  );
});
