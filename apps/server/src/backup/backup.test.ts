import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HANJEONG } from '@hanjeong/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../platform/settings.ts';
import { onPostgres, scratchStore, startTestServer } from '../testing/index.ts';
import { fillStore, readBack } from '../testing/sample-store.ts';
import { restoreBackup } from './restore-backup.ts';

const scratch = mkdtempSync(join(tmpdir(), 'hanjeong-backup-'));
const folder = join(scratch, 'backup');
const embedded = await scratchStore('');
afterAll(async () => {
  await embedded.remove();
  rmSync(scratch, { recursive: true });
});

const hanjeong = (settings, ...words) =>
  spawnSync(process.execPath, [HANJEONG, ...words], {
    env: { ...process.env, ...settings },
    encoding: 'utf8',
  });

const original = await startTestServer({
  settings: { ...embedded.settings, DATABASE_URL: '', SECRET_KEY: '' },
});
const people = await fillStore(original);
const before = await readBack(original, people);
await original.stop();
const saved = hanjeong(embedded.settings, 'backup', folder);

async function newStore() {
  const { settings, remove } = await scratchStore();
  onTestFinished(remove);
  return onPostgres
    ? { ...settings, SECRET_KEY: readFileSync(join(folder, 'secret.key'), 'utf8') }
    : settings;
}

test(`an embedded store moves whole to ${onPostgres ? 'PostgreSQL' : 'another folder'}, and goes on trading`, async () => {
  expect(saved).toMatchObject({ status: 0, stdout: expect.stringContaining('2 photos') });
  const settings = await newStore();
  expect(hanjeong(settings, 'restore', folder)).toMatchObject({ status: 0, stderr: '' });

  const restored = await startTestServer({ settings });
  onTestFinished(restored.stop);
  expect(before).toMatchObject({ problems: [], trades: [{ status: 'passed' }], found: [people.productId] });
  expect(await readBack(restored, people)).toEqual(before);
  expect((await readBack(restored, await fillStore(restored))).problems).toEqual([]);
});

test('a damaged backup restores nothing, and a store in use is never overwritten', async () => {
  const settings = readSettings(await newStore());
  const trades = join(folder, 'tables', 'trades.jsonl.gz');
  const whole = readFileSync(trades);
  writeFileSync(trades, whole.subarray(0, whole.length / 2));
  await expect(restoreBackup(settings, folder)).rejects.toThrow('damaged in the table trades');
  writeFileSync(trades, whole);
  await restoreBackup(settings, folder);
  await expect(restoreBackup(settings, folder)).rejects.toThrow('needs a new database');
  await expect(restoreBackup(settings, scratch)).rejects.toThrow('not a whole backup');
});

test('a backup of a mistyped DATA_DIR is refused, not saved empty', () => {
  const result = hanjeong({ DATA_DIR: join(scratch, 'typo') }, 'backup', join(scratch, 'empty'));
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('holds no store') });
  expect(existsSync(join(scratch, 'empty'))).toBe(false);
});
