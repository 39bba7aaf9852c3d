import { MAX_PRICE } from '@hanjeong/rules';
import type { Page } from 'playwright-core';
import { again } from './main-screens.ts';
import { standIn } from './steps.ts';

const LONG_WORDS: Record<string, string> = {
  nameKo:
    '노스필드 x 아틀리에 몽파르나스 코트 레트로 하이 OG SP 세일 앤 다크 모카 리버스 35주년 기념 한정판 (여성용)',
  nameEn:
    'Northfield x Atelier Montparnasse Court Retro High OG SP Sail and Dark Mocha Reverse 35th Anniversary (Women)',
  nickname: '주말마다성수동에서한정판을모으는수집가님',
  retailerName: 'Atelier Montparnasse Seongsu Flagship Store & Online',
};
const PRICES = /^(price|lowestAsk|fastAsk|lastSale|releasePrice|targetPrice|total|payout|amount)$/;

function exaggerate(json: string): string {
  return JSON.stringify(JSON.parse(json), (key, value: unknown) => {
    if (typeof value === 'string') return LONG_WORDS[key] ?? value;
    if (typeof value !== 'number' || value < 10_000) return value;
    return key === 'highestBid' ? MAX_PRICE - 1_000 : PRICES.test(key) ? MAX_PRICE : value;
  });
}

/** Every name is long and every price the highest allowed, in answers and on the live connection. */
async function beforeLoad(page: Page) {
  await page.routeWebSocket(/socket\.io/, (socket) =>
    socket
      .connectToServer()
      .onMessage((message) => socket.send(String(message).replace(/(?<=^42)\[.*/, exaggerate))),
  );
  await standIn(page, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ status: response.status(), json: JSON.parse(exaggerate(await response.text())) });
  });
}

export default again(
  'long',
  [
    'home',
    'home-movers',
    'shop-results',
    'wishlist',
    'releases',
    'release-moved',
    'product',
    'product-prices',
    'product-market',
    'size-picker-buy',
    'buy-now',
    'payment',
    'sell-confirm',
    'bids',
    'purchases',
    'trade-paid-out',
    'storage-inventory',
    'payouts',
    'post',
    'profile',
  ],
  { beforeLoad },
);
