import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { ImportReport, ReleaseEvent } from '@hanjeong/contract';
import { addDays, weekStartOf } from '@hanjeong/rules';
import { clientOf, HANJEONG, REPOSITORY, spawnServer } from '@hanjeong/testing';
import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { scratchStore } from '../../testing/index.ts';

const { REAL_DATA_DIR = '' } = process.env;

async function emptyStore(TZ: string) {
  const store = await scratchStore();
  onTestFinished(() => store.remove());
  const settings = { ...store.settings, TZ };
  async function importFile(kind: string, file: string) {
    const command = [
      HANJEONG,
      'import',
      kind,
      join(REAL_DATA_DIR, file),
      '--set',
      'category=sneakers',
      '--json',
    ];
    const env = { ...process.env, DATABASE_URL: '', ...settings };
    const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: REPOSITORY, env });
    return JSON.parse(stdout) as ImportReport;
  }
  async function readWeeks(mondays: string[]) {
    const server = await spawnServer([HANJEONG, 'serve', '--sandbox'], settings);
    const api = clientOf(server.url);
    const week = async (from: string) =>
      (await api.call('GET /releases', { query: { from, to: addDays(from, 6) } })).items;
    return Promise.all(mondays.map(week)).finally(() => server.stop());
  }
  return { importFile, readWeeks };
}

function startsInFile(): string[] {
  const text = readFileSync(join(REAL_DATA_DIR, 'releases-kr.csv'), 'utf8');
  return Papa.parse<{ 시작: string }>(text, { header: true, skipEmptyLines: true }).data.map(
    (row) => row.시작,
  );
}

const mondayOf = (start: string) => weekStartOf(start.slice(0, 10));
const koreanClock = ({ startsAt }: ReleaseEvent) =>
  new Date(startsAt ?? '').toLocaleString('sv-SE', { timeZone: 'Asia/Seoul' }).slice(0, 16);

test.skipIf(!REAL_DATA_DIR).each(['Asia/Seoul', 'UTC', 'America/Los_Angeles'])(
  'with TZ=%s, 354 real raffles land in their KST weeks, once',
  async (zone) => {
    const { importFile, readWeeks } = await emptyStore(zone);
    expect(await importFile('releases', 'releases-kr.csv')).toMatchObject({ added: 354, refused: 0 });
    expect(await importFile('releases', 'releases-kr.csv')).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 354,
    });
    const starts = startsInFile().sort();
    const mondays = [...new Set(starts.map(mondayOf))];
    expect((await readWeeks(mondays)).map((week) => week.map(koreanClock))).toEqual(
      mondays.map((monday) => starts.filter((start) => mondayOf(start) === monday)),
    );
  },
  180_000,
);

test.skipIf(!REAL_DATA_DIR)(
  '258 of them match a product of the real catalog',
  async () => {
    const { importFile, readWeeks } = await emptyStore('UTC');
    await importFile('products', 'sneakers-kr.csv');
    const catalogDoneAt = Date.now();
    expect(await importFile('releases', 'releases-kr.csv')).toMatchObject({ added: 354, refused: 0 });
    const releases = (await readWeeks([...new Set(startsInFile().map(mondayOf))])).flat();
    // A version 7 id starts with the time at which it was made.
    const madeAt = (id: string) => parseInt(id.replace('-', '').slice(0, 12), 16);
    expect(releases.filter(({ productId }) => madeAt(productId) < catalogDoneAt)).toHaveLength(258);
  },
  180_000,
);
