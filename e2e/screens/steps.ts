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

/** Lets `answer` stand in for the server's data. Signing in, photos and the connection check still work. */
export const standIn = (page: Page, answer: (route: Route) => unknown) =>
  page.route(
    ({ pathname }) => !/^\/(app|auth|socket\.io|drawings|media)\/|^\/(me|health)$/.test(pathname),
    answer,
  );
