import type { Page, Route } from 'playwright-core';
import { see } from '../support/browser.ts';
import type { Shot } from './shot.ts';

/** Opens the screen again with nothing cached, while `answer` stands in for the server's reads. */
async function reopen(page: Page, answer: (route: Route) => unknown) {
  await page.route(({ pathname }) => !/^\/(app|auth|socket\.io)\/|^\/me$/.test(pathname), answer);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (!key.startsWith('device/')) localStorage.removeItem(key);
  });
  await page.reload();
}

const loading = (name: string, path: string): Shot => ({
  name: `${name}-loading`,
  path,
  loading: true,
  async prepare(page) {
    await reopen(page, () => undefined);
    // The screen's code arrives first, under a plainer skeleton.
    await page.waitForTimeout(1500);
    await page
      .getByRole('progressbar', { name: /불러오는|Loading/ })
      .first()
      .waitFor();
  },
});

const failed = (name: string, path: string): Shot => ({
  name: `${name}-error`,
  path,
  async prepare(page, say) {
    await reopen(page, (route) => route.fulfill({ status: 503, json: { code: 'unavailable' } }));
    await see(page, say('다시 시도', 'Try again'));
  },
});

export default [
  loading('home', '/'),
  loading('shop', '/shop?category=sneakers'),
  loading('brands', '/brands'),
  loading('releases', '/releases'),
  loading('style', '/style'),
  failed('home', '/'),
  failed('brands', '/brands'),
  failed('releases', '/releases'),
  failed('style', '/style'),
] satisfies Shot[];
