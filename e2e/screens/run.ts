import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Language } from '@hanjeong/rules';
import { AS_BUILT, clientOf, spawnServer } from '@hanjeong/testing';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { launchBrowser, openApp, openConsole } from '../support/browser.ts';
import type { Shot } from './shot.ts';

const OUT = 'screenshots';
const PER_SHEET = 5;

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    look: {
      type: 'string',
      multiple: true,
      default: ['light-ko-390', 'dark-en-390', 'light-en-320', 'dark-ko-320'],
    },
  },
});

const server = await spawnServer(
  [...AS_BUILT, 'demo', '--still'],
  { DATA_DIR: process.env.DATA_DIR ?? '.hanjeong/screens' },
  /staff@/,
);
const password = /password (\S+)/.exec(server.output())?.[1] ?? '';
const signIn = (who: string) =>
  clientOf(server.url).call('POST /auth/login', { body: { email: `${who}@hanjeong.example`, password } });
const browser = await launchBrowser();

/** Waits for screens and sheets to slide in, skeletons to go and photos to load. A state that never ends is pictured as it is. */
async function settled(page: Page) {
  await page.waitForSelector('#root div', { state: 'attached' });
  for (let pass = 0; pass < 2; pass += 1) {
    await page.waitForTimeout(450);
    const isLoaded = () =>
      ![...document.querySelectorAll('[role=progressbar]:not([aria-valuenow]), .mantine-Loader-root')].some(
        (mark) => mark.checkVisibility(),
      ) &&
      [...document.images].every(
        (image) =>
          image.complete ||
          image.getBoundingClientRect().top > innerHeight ||
          image.getBoundingClientRect().left > innerWidth,
      );
    await page.waitForFunction(isLoaded, undefined, { timeout: 10_000, polling: 100 }).catch(() => undefined);
  }
}

async function take(shot: Shot, look: string): Promise<string> {
  const [theme, language, width] = look.split('-') as ['light' | 'dark', Language, string];
  const as = shot.as && { deviceTokens: await signIn(shot.as) };
  const path =
    typeof shot.path === 'string' ? shot.path : await shot.path(clientOf(server.url, as?.deviceTokens));
  const page = await (shot.as === 'staff' ? openConsole : openApp)(browser, server.url, {
    as,
    path,
    theme,
    language,
    width: Number(width),
  });
  const file = join(OUT, look, `${shot.name}.png`);
  try {
    await settled(page);
    await shot.prepare?.(page, (ko, en) => (language === 'ko' ? ko : en));
    await settled(page);
  } finally {
    await page.screenshot({ path: file });
    await page.context().close();
  }
  return file;
}

/** Lays phone pictures side by side, to be looked at together. */
async function makeSheets(files: string[], name: string) {
  for (let start = 0; start < files.length; start += PER_SHEET) {
    const row = files.slice(start, start + PER_SHEET);
    const sheet =
      row.length > 1
        ? sharp(row, { join: { across: row.length, shim: 10, background: '#888' } })
        : sharp(row[0]);
    await sheet.toFile(join(OUT, `${name}-${start / PER_SHEET + 1}.png`));
  }
}

try {
  for (const list of readdirSync(import.meta.dirname).filter((name) => name.endsWith('.shots.ts'))) {
    const group = list.replace('.shots.ts', '');
    const { default: all } = (await import(`./${list}`)) as { default: Shot[] };
    const shots = all.filter(
      ({ name }) => filters.length === 0 || filters.includes(group) || filters.includes(name),
    );
    for (const look of values.look) {
      mkdirSync(join(OUT, look), { recursive: true });
      const phones: string[] = [];
      for (const shot of shots) {
        const file = await take(shot, look).catch((error: unknown) => {
          console.error(`${shot.name} (${look}):`, error);
          process.exitCode = 1;
        });
        if (file && shot.as !== 'staff') phones.push(file);
      }
      await makeSheets(phones, `${group}-${look}`);
    }
  }
  console.log(`Pictures are in ${OUT}/`);
} finally {
  await browser.close();
  await server.stop();
}
