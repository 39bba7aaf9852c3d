import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@hanjeong/rules';
import { freePort } from '@hanjeong/testing';
import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished, test } from 'vitest';
import { photoFileName } from '../../media/index.ts';
import { onPostgres, startTestServer, uploadPhoto } from '../../testing/index.ts';
import { readSettings } from '../settings.ts';
import { s3Store } from './s3-store.ts';

const KEYS = { S3_ACCESS_KEY: 'test-access', S3_SECRET_KEY: 'test-secret' };
const hasSeaweed = onPostgres && !spawnSync('weed', ['version']).error;

async function startSeaweed() {
  const directory = mkdtempSync(join(tmpdir(), 'hanjeong-s3-'));
  const credentials = [{ accessKey: KEYS.S3_ACCESS_KEY, secretKey: KEYS.S3_SECRET_KEY }];
  writeFileSync(
    join(directory, 's3.json'),
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const options = {
    ...ports,
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.peers': 'none',
    'volume.max': 30,
    'master.volumeSizeLimitMB': 8,
  };
  const weed = spawn(
    'weed',
    ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)],
    { cwd: directory, stdio: 'ignore' },
  );
  onTestFinished(async () => {
    weed.kill('SIGKILL');
    await once(weed, 'exit');
    rmSync(directory, { recursive: true });
  });
  const bucket = `http://127.0.0.1:${ports['s3.port']}/photos`;
  const admin = new AwsClient({
    service: 's3',
    accessKeyId: KEYS.S3_ACCESS_KEY,
    secretAccessKey: KEYS.S3_SECRET_KEY,
    retries: 0,
  });
  await expect
    .poll(async () => (await admin.fetch(bucket, { method: 'PUT' })).ok, { timeout: 90_000, interval: 500 })
    .toBe(true);
  return bucket;
}

test.runIf(hasSeaweed)('photos live in a SeaweedFS bucket, and wrong settings stop the start', async () => {
  const settings = { ...KEYS, S3_URL: await startSeaweed() };
  await expect(s3Store(readSettings({ ...settings, S3_SECRET_KEY: 'wrong' }))).rejects.toThrow(
    'Setting S3_URL',
  );
  await expect(s3Store(readSettings({ ...settings, S3_URL: `${settings.S3_URL}-absent` }))).rejects.toThrow(
    'does not exist',
  );

  const server = await startTestServer({ settings });
  onTestFinished(server.stop);
  const url = await uploadPhoto(await server.member());
  const bucket = await s3Store(readSettings(settings));
  const name = photoFileName(url.split('/').at(-1));
  expect(await bucket.get(name)).toEqual(Buffer.from(await (await fetch(server.url + url)).arrayBuffer()));
  expect(existsSync(join(server.ctx.dataDir, 'media'))).toBe(false);

  server.clock.advance(3 * DAY);
  await server.sweep();
  expect(await bucket.get(name)).toBeNull();
});
