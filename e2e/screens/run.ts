import { existsSync, mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { HANJEONG, clientOf, spawnServer } from '@hanjeong/testing';
import { Semaphore } from 'async-mutex';
import type { BrowserContext, Page } from 'playwright-core';
import sharp from 'sharp';
import { launchBrowser, openApp, openConsole } from '../support/browser.ts';
import { findingsOn } from './checks.ts';
import { chooseShots } from './choose-shots.ts';
import { inSittings, readLook, scaleText, type Look, type Sitting } from './look.ts';
import type { Shot } from './shot.ts';

const OUT = 'screenshots';
const WINDOW_HEIGHT = 844;
const PAUSE_MS = 450;
const PHONE_SHEET = { across: 5, down: 2 };
const DESK_SHEET = { across: 2, down: 2 };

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
const { groups, unknown } = await chooseShots(filters);
if (unknown.length > 0) {
  console.error(`No group or shot is named ${unknown.join(', ')}. The names are in e2e/screens/*.shots.ts.`);
  process.exit(1);
}

const server = await spawnServer(
  [HANJEONG, 'demo', '--still'],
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
    await page.waitForTimeout(PAUSE_MS);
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

const fileOf = (shot: Shot, look: Look) => join(OUT, look.name, `${shot.name}.png`);
const isOfApp = (shot: Shot) => shot.as !== 'staff';
/** The console has one theme, width and text size, so it is pictured once for each language. */
const isTakenIn = (look: Look) => (shot: Shot) =>
  isOfApp(shot) ||
  look === looks.find(({ language, textScale }) => language === look.language && textScale === 1);

async function fitWindow(page: Page, shot: Shot, look: Look) {
  if (isOfApp(shot)) await page.setViewportSize({ width: shot.width ?? look.width, height: WINDOW_HEIGHT });
}

async function picture(page: Page, shot: Shot, look: Look, isFirst: boolean) {
  await page.emulateMedia({ colorScheme: look.theme });
  await fitWindow(page, shot, look);
  if (shot.loading) await page.waitForTimeout(PAUSE_MS);
  else if (!isFirst) await settled(page);
  if (look.textScale !== 1) {
    await scaleText(page, look.textScale);
    await page.waitForTimeout(2 * PAUSE_MS);
  }
  await page.screenshot({ path: fileOf(shot, look) });
  if (!values.check) return;
  for (const finding of await findingsOn(page, { isApp: isOfApp(shot) })) report(shot, look, finding);
}

async function take(shot: Shot, sitting: Sitting) {
  const [look] = sitting;
  const { theme, language } = look;
  const as = shot.as && { deviceTokens: await signIn(shot.as) };
  const path =
    typeof shot.path === 'string' ? shot.path : await shot.path(clientOf(server.url, as?.deviceTokens));
  const kind = isOfApp(shot) ? 'phone' : 'desk';
  const device = idleDevices.get(kind)?.pop();
  const page = await (isOfApp(shot) ? openApp : openConsole)(browser, server.url, {
    as,
    path,
    theme,
    language,
    device,
    async beforeLoad(page) {
      await fitWindow(page, shot, look);
      await shot.beforeLoad?.(page);
    },
  });
  try {
    if (!shot.loading) await settled(page);
    if (shot.prepare) {
      await shot.prepare(page, (ko, en) => (language === 'ko' ? ko : en));
      if (!shot.loading) await settled(page);
    }
    for (const one of sitting) if (isTakenIn(one)(shot)) await picture(page, shot, one, one === look);
  } catch (error) {
    report(shot, look, error);
    await page.screenshot({ path: fileOf(shot, look) });
  } finally {
    // A blank tab keeps the device's window open.
    if (!device) await page.context().newPage();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
    idleDevices.set(kind, [...(idleDevices.get(kind) ?? []), page.context()]);
  }
}

/** Lays pictures side by side, to be looked at together. */
async function makeSheets(files: string[], name: string, { across, down }: typeof PHONE_SHEET) {
  const perSheet = across * down;
  for (let start = 0; start < files.length; start += perSheet) {
    const some = files.slice(start, start + perSheet);
    const sheet =
      some.length > 1
        ? sharp(some, { join: { across: Math.min(across, some.length), shim: 10, background: '#888' } })
        : sharp(some[0]);
    await sheet.toFile(join(OUT, `${name}-${start / perSheet + 1}.png`));
  }
}

async function takeGroup(group: string, shots: Shot[], sitting: Sitting) {
  await Promise.all(
    shots
      .filter(isTakenIn(sitting[0]))
      .map((shot) =>
        openPages
          .runExclusive(() => take(shot, sitting))
          .catch((error: unknown) => report(shot, sitting[0], error)),
      ),
  );
  for (const look of sitting) {
    const filesOf = (some: Shot[]) => some.map((shot) => fileOf(shot, look)).filter(existsSync);
    await makeSheets(filesOf(shots.filter(isOfApp)), `${group}-${look.name}`, PHONE_SHEET);
    await makeSheets(
      filesOf(shots.filter((shot) => !isOfApp(shot))),
      `${group}-console-${look.name}`,
      DESK_SHEET,
    );
  }
}

try {
  for (const look of looks) mkdirSync(join(OUT, look.name), { recursive: true });
  for (const sitting of inSittings(looks)) {
    await Promise.all(groups.map(({ group, shots }) => takeGroup(group, shots, sitting)));
    await closeDevices();
  }
  console.log(`Pictures are in ${OUT}/`);
} finally {
  await browser.close();
  await server.stop();
}
