import type { Page, Route } from 'playwright-core';
import { press, shown } from '../support/browser.ts';
import type { Step } from './shot.ts';

/** Scrolls the text with exactly these words to the top. */
export const scrollTo =
  (ko: string, en: string): Step =>
  (page, say) =>
    shown(page, new RegExp(`^${say(ko, en)}$`)).evaluate((element) => element.scrollIntoView());

/** Presses the control whose name begins with these words. */
export const tap =
  (ko: string, en: string, role?: Parameters<typeof press>[2]): Step =>
  (page, say) =>
    press(page, new RegExp(`^${say(ko, en)}`), role);

export const inTurn =
  (...steps: (Step | undefined)[]): Step =>
  async (page, say) => {
    for (const step of steps) await step?.(page, say);
  };

/** Opens the screen again with nothing cached, while `answer` stands in for the server. Signing in still works. */
export async function reopen(page: Page, answer: (route: Route) => unknown): Promise<void> {
  await page.route(
    ({ pathname }) => !/^\/(app|auth|socket\.io|drawings|media)\/|^\/me$/.test(pathname),
    answer,
  );
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (!key.startsWith('device/') || key.includes('cached')) localStorage.removeItem(key);
  });
  await page.reload();
}
