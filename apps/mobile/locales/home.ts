import { texts } from './texts';

export const useHomeText = texts('home', {
  wordmark: ['한정', 'Hanjeong'],
  search: ['검색', 'Search'],
  demo: ['데모', 'Demo'],
  demoSpoken: ['데모: 상품과 거래는 모두 가상이에요', 'Demo: every product and trade is simulated'],
  brands: ['브랜드', 'Brands'],
  fast: ['빠른배송', 'Fast delivery'],
  fastHint: ['검수를 마치고 창고에서 바로 출발해요', 'Inspected and ready to ship'],
  movers: ['이번 주 시세', 'Movers this week'],
  moversHint: ['최근 7일 거래가를 이전 4주와 비교했어요', 'The last 7 days against the 4 weeks before'],
  rising: ['상승', 'Rising'],
  falling: ['하락', 'Falling'],
  sales: ['거래 {{count}}건', '{{count}} sales'],
  belowRelease: ['발매가보다 저렴해요', 'Under retail'],
  popular: ['인기 상품', 'Popular'],
  popularHint: ['최근 거래와 관심이 많은 순서예요', 'Most traded and saved lately'],
  morePopular: ['인기 상품 더 보기', 'More popular products'],
  emptyTitle: ['상품을 준비하고 있어요', 'No products yet'],
  emptyHint: ['상품이 등록되면 여기에서 볼 수 있어요.', 'They will appear here as soon as they are added.'],
});
