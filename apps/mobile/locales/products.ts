import { texts } from './texts';

/** For the product parts that many screens embed. */
export const useProductsText = texts('products', {
  search: ['브랜드, 상품명, 모델번호', 'Brand, product or model number'],
  searchHint: ['브랜드, 상품명, 모델번호', 'Brand, name or model'],
  nothingFound: ['찾는 상품이 없어요', 'No products found'],
  tryOtherWords: ['다른 이름이나 모델번호로 찾아보세요.', 'Try another name or the model number.'],
  showMore: ['더 보기', 'Show more'],
  popular: ['인기 상품', 'Popular'],
  recentlyViewed: ['최근 본 상품', 'Recently viewed'],
  colourways: ['다른 색상', 'Other colourways'],
  related: ['비슷한 상품', 'Similar products'],
  highestBid: ['최고 입찰가', 'Highest bid'],
  noBid: ['구매 입찰 없음', 'No bids yet'],
  underRelease: ['발매가보다 {{percent}}% 낮아요', '{{percent}}% under retail'],
  addWish: ['관심 상품 담기', 'Add to wishlist'],
  editWish: ['관심 상품 수정', 'Edit saved item'],
  removeWish: ['관심 해제', 'Remove'],
  wishSaved: ['관심 상품에 담았어요', 'Saved to your wishlist'],
  wishRemoved: ['관심 상품에서 뺐어요', 'Removed from your wishlist'],
  size: ['사이즈', 'Size'],
  anySize: ['모든 사이즈', 'Any size'],
  wishedSize: ['{{size}}, 관심 상품', '{{size}}, in your wishlist'],
  target: ['목표가 (선택)', 'Target price (optional)'],
  targetHint: [
    '이 가격 이하의 판매 입찰이 나오면 한 번 알려 드려요.',
    'We notify you once an ask reaches this price.',
  ],
  too_low: ['{{min}} 이상으로 입력해 주세요.', 'Enter at least {{min}}.'],
  too_high: ['{{max}} 이하로 입력해 주세요.', 'Enter at most {{max}}.'],
  off_step: ['{{step}} 단위로 입력해 주세요.', 'Use steps of {{step}}.'],
});
