import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { AS_BUILT, clientOf, spawnServer } from '@hanjeong/testing';
import { Semaphore } from 'async-mutex';
import type { BrowserContext, Page } from 'playwright-core';
import sharp from 'sharp';
import { launchBrowser, openApp, openConsole } from '../support/browser.ts';
import { findingsOn } from './checks.ts';
import { readLook, scaleText, type Look } from './look.ts';
import type { Shot } from './shot.ts';

const OUT = 'screenshots';
const PER_SHEET = 5;

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    check: { type: 'boolean' },
    look: {
      type: 'string',
      multiple: true,
      default: ['light-ko-390', 'dark-en-390', 'light-en-320', 'dark-ko-320'],
    },
  },
});

const looks = values.look.map(readLook);

const server = await spawnServer(
  [...AS_BUILT, 'demo', '--still'],
  { DATA_DIR: process.env.DATA_DIR ?? '.hanjeong/screens' },
  /staff@/,
);
const password = /password (\S+)/.exec(server.output())?.[1] ?? '';
const signIn = (who: string) =>
  clientOf(server.url).call('POST /auth/login', { body: { email: `${who}@hanjeong.example`, password } });
const browser = await launchBrowser();
const openPages = new Semaphore(Math.min(4, availableParallelism()));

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

/** Starting a device costs more than most pictures do, so each is kept for the next one in its look. */
const idleDevices = new Map<string, BrowserContext[]>();

async function closeDevices() {
  idleDevices.clear();
  await Promise.all(browser.contexts().map((context) => context.close()));
}

function report(shot: Shot, look: Look, problem: unknown) {
  console.error(`${shot.name} (${look.name}):`, problem);
  process.exitCode = 1;
}

async function take(shot: Shot, look: Look): Promise<string> {
  const { theme, language, width, textScale } = look;
  const isApp = shot.as !== 'staff';
  const as = shot.as && { deviceTokens: await signIn(shot.as) };
  const path =
    typeof shot.path === 'string' ? shot.path : await shot.path(clientOf(server.url, as?.deviceTokens));
  const kind = isApp ? 'phone' : 'desk';
  const device = idleDevices.get(kind)?.pop();
  const page = await (isApp ? openApp : openConsole)(browser, server.url, {
    as,
    path,
    theme,
    language,
    width,
    device,
  });
  const file = join(OUT, look.name, `${shot.name}.png`);
  try {
    await settled(page);
    if (shot.prepare) {
      await shot.prepare(page, (ko, en) => (language === 'ko' ? ko : en));
      if (!shot.loading) await settled(page);
    }
    if (isApp && textScale !== 1) {
      await scaleText(page, textScale);
      await settled(page);
    }
    await page.screenshot({ path: file });
    if (values.check) for (const finding of await findingsOn(page, { isApp })) report(shot, look, finding);
  } catch (error) {
    report(shot, look, error);
    await page.screenshot({ path: file });
  } finally {
    // A blank tab keeps the device's window open.
    if (!device) await page.context().newPage();
    await page.close();
    idleDevices.set(kind, [...(idleDevices.get(kind) ?? []), page.context()]);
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

async function chosenGroups() {
  const lists = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.shots.ts'));
  return Promise.all(
    lists.map(async (list) => {
      const group = list.replace('.shots.ts', '');
      const { default: all } = (await import(`./${list}`)) as { default: Shot[] };
      const shots = all.filter(
        ({ name }) => filters.length === 0 || filters.includes(group) || filters.includes(name),
      );
      return { group, shots };
    }),
  );
}

async function takeGroup(group: string, shots: Shot[], look: Look) {
  const files = await Promise.all(
    shots.map((shot) =>
      openPages.runExclusive(() => take(shot, look)).catch((error: unknown) => report(shot, look, error)),
    ),
  );
  const phones = files.flatMap((file, index) => (file && shots[index]?.as !== 'staff' ? [file] : []));
  await makeSheets(phones, `${group}-${look.name}`);
}

try {
  const groups = await chosenGroups();
  for (const look of looks) {
    mkdirSync(join(OUT, look.name), { recursive: true });
    await Promise.all(groups.map(({ group, shots }) => takeGroup(group, shots, look)));
    await closeDevices();
  }
  console.log(`Pictures are in ${OUT}/`);
} finally {
  await browser.close();
  await server.stop();
}
