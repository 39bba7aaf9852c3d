import { see } from '../support/browser.ts';
import { again } from './main-screens.ts';
import type { Shot, Step } from './shot.ts';
import { reopen } from './steps.ts';

const neverAnswer: Step = async (page) => {
  await reopen(page, () => undefined);
  // The screen's code arrives first, under a plainer skeleton.
  await page.waitForTimeout(1500);
  await page
    .getByRole('progressbar', { name: /불러오는|Loading/ })
    .first()
    .waitFor();
};

const fail: Step = async (page, say) => {
  await reopen(page, (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }));
  await see(page, say('다시 시도', 'Try again'));
};

const emptyLists: Step = (page) =>
  reopen(page, async (route) => {
    const answer = await (await route.fetch()).text();
    const json: unknown = JSON.parse(answer, (key, value: unknown) => {
      if (Array.isArray(value)) return [];
      return key === 'nextCursor' ? null : typeof value === 'number' ? 0 : value;
    });
    await route.fulfill({ json });
  });

const goOffline: Step = async (page) => {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await see(page, /오프라인|Offline/);
};

const LISTS = ['home', 'releases', 'style-popular', 'purchases'];

export default [
  ...again('loading', [...LISTS, 'shop-results', 'product'], neverAnswer).map((shot) => ({
    ...shot,
    loading: true,
  })),
  ...again('error', [...LISTS, 'shop-results', 'product'], fail),
  ...again('empty', [...LISTS, 'wishlist', 'notifications', 'saved-posts'], emptyLists),
  ...again('offline', ['home', 'releases', 'product', 'buy-now', 'my-page'], goOffline),
] satisfies Shot[];
