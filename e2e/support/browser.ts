import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Tokens } from '@hanjeong/contract';
import type { Language } from '@hanjeong/rules';
import { chromium, type Browser, type BrowserContext, type Locator, type Page } from 'playwright-core';

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => folders.map((folder) => join(folder, name)))
      .find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });

export interface Visit {
  /** Who is signed in. A member's `deviceTokens` serve one page. */
  as?: { deviceTokens: Tokens };
  path?: string;
  language?: Language;
  theme?: 'light' | 'dark';
  width?: number;
  timeZone?: string;
  /** The app has never been opened on this device, so it starts with its sign-in. */
  firstLaunch?: boolean;
  /** The device of an earlier visit in the same look, whose warm cache makes this one quicker. Its storage is replaced. */
  device?: BrowserContext;
  /** Runs before the page first loads, to stand between it and the server. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Runs in the page before each load. A reload keeps what the app has stored since. */
function replaceStorageOnce(stored: Record<string, string>) {
  if (sessionStorage.getItem('replaced')) return;
  sessionStorage.setItem('replaced', 'yes');
  localStorage.clear();
  for (const [name, value] of Object.entries(stored)) localStorage.setItem(name, value);
}

async function openPage(
  browser: Browser,
  url: string,
  visit: Visit,
  viewport: { width: number; height: number },
  stored: Record<string, string>,
) {
  const { language = 'en', theme = 'light', timeZone = 'Asia/Seoul' } = visit;
  const context =
    visit.device ??
    (await browser.newContext({
      viewport,
      locale: language === 'ko' ? 'ko-KR' : 'en-US',
      colorScheme: theme,
      timezoneId: timeZone,
      permissions: ['clipboard-read', 'clipboard-write'],
      storageState: {
        cookies: [],
        origins: [
          {
            origin: new URL(url).origin,
            localStorage: Object.entries(stored).map(([name, value]) => ({ name, value })),
          },
        ],
      },
    }));
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  if (visit.device) await page.addInitScript(replaceStorageOnce, stored);
  page.on('pageerror', (error) => console.error(`Uncaught in ${page.url()}:`, error));
  await visit.beforeLoad?.(page);
  await page.goto(url);
  return page;
}

/** The app at 390×844, on a device of its own. */
export function openApp(browser: Browser, serverUrl: string, visit: Visit = {}): Promise<Page> {
  const tokens = visit.as?.deviceTokens;
  const stored = (state: object) => JSON.stringify({ state, version: 0 });
  return openPage(
    browser,
    `${serverUrl}/app${visit.path ?? '/'}`,
    visit,
    { width: visit.width ?? 390, height: 844 },
    {
      'device/welcome': stored({ seen: !visit.firstLaunch }),
      ...(tokens && {
        'device/session': stored({ ownerId: tokens.userId, refreshToken: tokens.refreshToken }),
      }),
    },
  );
}

export function openConsole(browser: Browser, serverUrl: string, visit: Visit = {}): Promise<Page> {
  const session = visit.as && { 'console/refresh-token': visit.as.deviceTokens.refreshToken };
  return openPage(
    browser,
    `${serverUrl}/console${visit.path ?? '/'}`,
    visit,
    { width: 1280, height: 844 },
    session ?? {},
  );
}

/** Text on the screen that is on top. Screens beneath it stay in the page, hidden from assistive technology. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();

export const see = (page: Page, text: string | RegExp): Promise<void> => shown(page, text).waitFor();

export const press = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> => page.getByRole(role, { name }).last().click();

export const typeInto = (page: Page, label: string | RegExp, text: string): Promise<void> =>
  page.getByLabel(label).and(page.locator(':is(input, textarea):visible')).last().fill(text);
