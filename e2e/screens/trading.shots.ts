import type { Client } from '@hanjeong/client';
import type { Quote } from '@hanjeong/contract';
import { refusalStatus, type RefusalCode } from '@hanjeong/rules';
import type { Page } from 'playwright-core';
import { press, see, typeInto } from '../support/browser.ts';
import type { Say, Shot } from './shot.ts';
import { scrollTo, tap } from './steps.ts';

const isTraded = ({ lowestAsk, highestBid, lastSale }: Quote) => Boolean(lowestAsk && highestBid && lastSale);
const hasChoice = (quote: Quote) =>
  isTraded(quote) && quote.fastAsk !== null && quote.fastAsk !== quote.lowestAsk;

/** A popular shoe and a busy size of it, with both kinds of delivery if there is one. */
async function busyShoe(api: Client) {
  const list = (fast?: true) =>
    api.call('GET /products', { query: { category: 'sneakers', sort: 'popular', fast, limit: 8 } });
  const cards = [...(await list(true)).items, ...(await list()).items];
  const products = await Promise.all(
    cards.map(({ id }) => api.call('GET /products/:id', { params: { id } })),
  );
  const books = products.flatMap(({ id, quotes }) => quotes.map((quote) => ({ id, ...quote })));
  const book = books.find(hasChoice) ?? books.find(isTraded);
  if (!book) throw new Error('The demo has no traded shoe');
  return book;
}

const product = async (api: Client) => `/products/${(await busyShoe(api)).id}`;
const form =
  (action: 'buy' | 'sell', more: (quote: Quote) => string = () => '') =>
  async (api: Client) => {
    const book = await busyShoe(api);
    return `/${action}/${book.id}?size=${encodeURIComponent(book.size)}${more(book)}`;
  };
const bidForm = form('buy', ({ highestBid }) => `&mode=bid&price=${highestBid}`);
const askForm = form('sell', ({ lowestAsk }) => `&mode=ask&price=${lowestAsk}`);

async function toPayment(page: Page, say: Say) {
  await press(page, say('검수 안내를 확인했어요', 'I have read the inspection notice'), 'checkbox');
  await press(page, say('결제하러 가기', 'Continue to payment'));
}

/** Pays without reaching the server, so that the demo stays as it is for the other pictures. */
const payAndHear =
  (code: RefusalCode, data: (sentPrice: number) => object = () => ({})) =>
  async (page: Page, say: Say) => {
    await page.route('**/trades', (route) => {
      const { price } = route.request().postDataJSON() as { price: number };
      return route.fulfill({ status: refusalStatus(code), json: { code, ...data(price) } });
    });
    await toPayment(page, say);
    await press(page, /결제하기$|^Pay ₩/);
  };

const shots: Shot[] = [
  { name: 'product', as: 'buyer', path: product },
  { name: 'product-prices', path: product, prepare: scrollTo('사이즈별 가격', 'Prices by size') },
  { name: 'product-market', path: product, prepare: scrollTo('시세', 'Market') },
  { name: 'product-details', path: product, prepare: scrollTo('상품 정보', 'Details') },
  { name: 'price-tables', path: async (api) => `${await product(api)}/prices?table=asks` },
  {
    name: 'size-picker-buy',
    path: product,
    async prepare(page, say) {
      await tap('구매,', 'Buy,')(page, say);
      await press(page, /\d,000/, 'radio');
    },
  },
  { name: 'size-picker-sell', path: product, prepare: tap('판매,', 'Sell,') },
  {
    name: 'size-guide',
    path: product,
    async prepare(page, say) {
      await tap('구매,', 'Buy,')(page, say);
      await tap('사이즈표', 'Size guide')(page, say);
    },
  },
  { name: 'inspection-standard', path: product, prepare: tap('모든 상품은', 'Every item') },
  { name: 'buy-now', as: 'buyer', path: form('buy') },
  { name: 'buy-total', as: 'buyer', path: form('buy'), prepare: scrollTo('총 결제 금액', 'Total') },
  { name: 'buy-bid', as: 'buyer', path: bidForm },
  {
    name: 'buy-switched',
    as: 'buyer',
    path: bidForm,
    prepare: (page, say) => typeInto(page, say('구매 희망가', 'Your bid'), '90000000'),
  },
  {
    name: 'buy-unusual-price',
    as: 'buyer',
    path: form('buy', () => '&mode=bid&price=10000'),
    prepare: toPayment,
  },
  { name: 'payment', as: 'buyer', path: form('buy', () => '&fast=yes'), prepare: toPayment },
  { name: 'payment-bid', as: 'buyer', path: bidForm, prepare: toPayment },
  { name: 'payment-no-answer', as: 'buyer', path: form('buy'), prepare: payAndHear('unavailable') },
  {
    name: 'buy-price-changed',
    as: 'buyer',
    path: form('buy'),
    prepare: payAndHear('price_changed', (price) => ({ price: price + 4_000 })),
  },
  {
    name: 'buy-declined',
    as: 'buyer',
    path: form('buy'),
    prepare: payAndHear('payment_declined', () => ({ reason: 'insufficient_funds' })),
  },
  { name: 'sell-now', as: 'seller', path: form('sell') },
  {
    name: 'sell-confirm',
    as: 'seller',
    path: form('sell'),
    prepare: (page) => press(page, /에 판매하기$|^Sell for/),
  },
  { name: 'sell-ask', as: 'seller', path: form('sell', () => '&mode=ask&price=100000000') },
  {
    name: 'sell-payout',
    as: 'seller',
    path: askForm,
    prepare: scrollTo('정산 예정 금액', 'Expected payout'),
  },
  {
    name: 'sell-storage',
    as: 'seller',
    path: form('sell', () => '&source=storage'),
    prepare: scrollTo('발송 방법', 'Shipping'),
  },
  {
    name: 'sell-banned',
    as: 'seller',
    path: form('sell'),
    async prepare(page) {
      await page.route('**/me/selling', async (route) => {
        const standing = (await (await route.fetch()).json()) as object;
        await route.fulfill({
          json: { ...standing, penaltyPoints: 3, bannedUntil: new Date(Date.now() + 2.5e9) },
        });
      });
      await page.reload();
      await see(page, /판매할 수 없어요|suspended/);
    },
  },
  { name: 'bids', as: 'buyer', path: '/orders/bids' },
  {
    name: 'asks-expired',
    as: 'seller',
    path: '/orders/asks',
    prepare: (page) => press(page, /^(만료|Expired)/, 'checkbox'),
  },
  { name: 'asks-empty', as: 'buyer', path: '/orders/asks' },
  {
    name: 'change-price-sells',
    as: 'seller',
    path: '/orders/asks',
    async prepare(page, say) {
      await tap('가격 변경', 'Change price')(page, say);
      await typeInto(page, say('판매 희망가', 'Your ask'), '10000');
    },
  },
  { name: 'change-price', as: 'buyer', path: '/orders/bids', prepare: tap('가격 변경', 'Change price') },
];

export default shots;
