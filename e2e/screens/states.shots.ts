import { see } from '../support/browser.ts';
import { again } from './main-screens.ts';
import type { Shot, Step } from './shot.ts';
import { standIn } from './steps.ts';

const neverAnswers: Partial<Shot> = {
  loading: true,
  beforeLoad: (page) => standIn(page, () => undefined),
  // The screen's code arrives first, under a plainer skeleton with no title or field.
  prepare: (page) =>
    page.getByRole('heading', { name: /\S/ }).or(page.getByRole('searchbox')).first().waitFor(),
};

const fails: Partial<Shot> = {
  beforeLoad: (page) =>
    standIn(page, (route) => route.fulfill({ status: 500, json: { code: 'server_error' } })),
  prepare: (page, say) => see(page, say('다시 시도', 'Try again')),
};

function emptied(key: string, value: unknown) {
  if (Array.isArray(value)) return [];
  return key === 'nextCursor' ? null : typeof value === 'number' ? 0 : value;
}

const hasNothing: Partial<Shot> = {
  beforeLoad: (page) =>
    standIn(page, async (route) =>
      route.fulfill({ json: JSON.parse(await (await route.fetch()).text(), emptied) }),
    ),
};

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
  ...again('loading', [...LISTS, 'shop-results', 'product'], neverAnswers),
  ...again('error', [...LISTS, 'shop-results', 'product'], fails),
  ...again('empty', [...LISTS, 'wishlist', 'notifications', 'saved-posts'], hasNothing),
  ...again('offline', ['home', 'releases', 'product', 'buy-now', 'my-page'], { prepare: goOffline }),
] satisfies Shot[];
