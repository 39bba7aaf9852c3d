import { press, see, typeInto } from '../support/browser.ts';
import type { Shot } from './shot.ts';
import { scrollTo } from './steps.ts';

const RESULTS = '/shop?category=sneakers';

const sheet = (name: string, ko: RegExp, en: RegExp, path = RESULTS): Shot => ({
  name,
  path,
  prepare: (page, say) => press(page, new RegExp(say(ko.source, en.source))),
});

const shots: Shot[] = [
  { name: 'home', as: 'buyer', path: '/' },
  {
    name: 'home-movers',
    path: '/',
    prepare: scrollTo('이번 주 시세', 'Movers this week'),
  },
  {
    name: 'home-popular',
    path: '/',
    prepare: scrollTo('발매가보다 저렴해요', 'Under retail'),
  },
  { name: 'shop', path: '/shop' },
  {
    name: 'shop-suggestions',
    path: '/shop',
    prepare: (page, say) => page.getByRole('searchbox').fill(say('노스피', 'northf')),
  },
  { name: 'shop-results', path: `${RESULTS}&size=270` },
  { name: 'shop-corrected', path: '/shop?q=hoddie' },
  { name: 'shop-no-results', path: '/shop?q=tent&size=270' },
  sheet('filter-category', /^카테고리$/, /^Category$/, '/shop?sort=popular'),
  sheet('filter-brand', /^브랜드$/, /^Brand$/),
  sheet('filter-size', /^사이즈$/, /^Size$/),
  sheet('filter-price', /^가격$/, /^Price$/),
  sheet('sort', /^정렬/, /^Sort/),
  { ...sheet('request-product', /등록 요청/, /Ask us/, '/shop?q=zeppelin'), as: 'buyer' },
  { name: 'brands', path: '/brands' },
  {
    name: 'brand',
    path: async (api) =>
      `/brands/${(await api.call('GET /brands', { query: { sort: 'products' } })).items[0]?.id}`,
  },
  { name: 'category', path: '/categories/camping' },
  { name: 'wishlist', as: 'buyer', path: '/wishlist' },
  { ...sheet('wish', /^목표가/, /^(Set a t|T)arget/, '/wishlist'), as: 'buyer' },
  {
    name: 'wish-discard',
    as: 'buyer',
    path: '/wishlist',
    async prepare(page, say) {
      await press(page, new RegExp(say('^목표가', '^(Set a t|T)arget')));
      await typeInto(page, new RegExp(say('^목표가', '^Target price')), '123000');
      await page.keyboard.press('Escape');
      await see(page, say('계속 입력', 'Keep editing'));
    },
  },
  { name: 'my-sizes', path: '/my-sizes' },
];

export default shots;
