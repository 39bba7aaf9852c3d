import { texts } from './texts';

/** What buying, selling and the size picker share. */
export const useTradingText = texts('trading', {
  buy: ['구매', 'Buy'],
  sell: ['판매', 'Sell'],
  buyNow: ['즉시 구매', 'Buy now'],
  sellNow: ['즉시 판매', 'Sell now'],
  placeBid: ['구매 입찰', 'Place bid'],
  placeAsk: ['판매 입찰', 'Place ask'],
  lowestAsk: ['즉시 구매가', 'Lowest ask'],
  highestBid: ['즉시 판매가', 'Highest bid'],
  lastSale: ['최근 거래가', 'Last sale'],
  fast: ['빠른배송', 'Fast delivery'],
  arrives: ['{{day}} 도착 예정', 'Arrives {{day}}'],
  arrivesTomorrow: ['내일 {{day}} 도착 예정', 'Arrives tomorrow, {{day}}'],

  chooseSize: ['사이즈 선택', 'Choose a size'],
  chooseSizeHint: ['사이즈마다 가격이 달라요.', 'Each size has its own price.'],
  changeSize: ['사이즈 변경', 'Change size'],
  change: ['변경', 'Change'],
  size: ['사이즈 {{size}}', 'Size {{size}}'],
  mySize: ['내 사이즈', 'My size'],
  sizeGuide: ['사이즈표', 'Size guide'],
  backToSizes: ['가격 보기', 'Show prices'],
  guideNote: ['브랜드마다 조금씩 다를 수 있어요.', 'Brands differ slightly.'],
  continue: ['계속', 'Continue'],

  bidPrice: ['구매 희망가', 'Your bid'],
  askPrice: ['판매 희망가', 'Your ask'],
  priceHint: ['{{step}} 단위로 입력해 주세요.', 'In steps of {{step}}.'],
  priceNeeded: ['희망가를 확인해 주세요.', 'Check your price to continue.'],
  priceMissing: ['가격을 입력해 주세요.', 'Enter a price.'],
  placeInLine: ['{{place}}번째로 체결될 가격이에요', 'Number {{place}} in line'],
  firstInLine: ['가장 먼저 체결될 가격이에요', 'First in line'],
  bidMeets: [
    '최근 {{days}}일 거래 {{total}}건 중 {{met}}건이 이 가격 이하였어요',
    'Sales at or below this price in the last {{days}} days: {{met}} of {{total}}',
  ],
  askMeets: [
    '최근 {{days}}일 거래 {{total}}건 중 {{met}}건이 이 가격 이상이었어요',
    'Sales at or above this price in the last {{days}} days: {{met}} of {{total}}',
  ],
  noRecentSales: [
    '최근 {{days}}일 동안 이 사이즈는 거래가 없었어요',
    'This size has not sold in the last {{days}} days',
  ],
  expiry: ['입찰 기한', 'Expires in'],
  days: ['{{count}}일', '{{count}} days'],
  days_one: ['1일', '1 day'],
  until: ['{{when}}까지', 'Until {{when}}'],
  farTitle: ['{{price}}이 맞나요?', 'Is {{price}} right?'],
  farTitleMany: ['가격 {{number}}개가 모두 맞나요?', 'Are these {{number}} prices right?'],
  farAbove: [
    '최근 거래가 {{lastSale}}보다 {{percent}}% 높아요.',
    'That is {{percent}}% above the last sale, {{lastSale}}.',
  ],
  farBelow: [
    '최근 거래가 {{lastSale}}보다 {{percent}}% 낮아요.',
    'That is {{percent}}% below the last sale, {{lastSale}}.',
  ],
  farYes: ['맞아요', 'Use this price'],
  farYesMany: ['모두 맞아요', 'Use these prices'],
  farNo: ['고칠게요', 'Edit'],
  ownSkipped: [
    '내 입찰({{price}})과는 거래할 수 없어 제외했어요.',
    'Your own order at {{price}} is left out: you cannot trade with yourself.',
  ],

  priceChanged: ['가격이 바뀌었어요', 'Price changed'],
  priceChangedTo: [
    '{{old}} 입찰이 먼저 체결되거나 취소됐어요. 새 가격은 {{price}}이에요.',
    'The order at {{old}} was taken or withdrawn. The new price is {{price}}.',
  ],
  priceGone: [
    '{{old}} 입찰이 먼저 체결되거나 취소됐고, 남은 입찰이 없어요. 원하는 가격을 제안해 보세요.',
    'The order at {{old}} was taken or withdrawn, and none is left. You can name your own price.',
  ],
  fastGone: [
    '{{old}} 빠른배송 상품이 더는 없고, 이 사이즈의 창고 재고도 남지 않았어요.',
    'The fast-delivery item at {{old}} is gone, and no other of this size is in the warehouse.',
  ],
  declined: ['결제가 거절됐어요', 'Payment declined'],
  refused: ['진행하지 못했어요', 'This did not go through'],

  deliverTo: ['배송지', 'Delivery address'],
  returnTo: ['반송지', 'Return address'],
  addAddress: ['주소를 추가해 주세요', 'Add an address'],
  card: ['결제 수단', 'Payment method'],
  addCard: ['카드를 추가해 주세요', 'Add a card'],
  notLoaded: ['불러오지 못했어요. 눌러서 다시 시도해 주세요.', 'Could not load. Tap to try again.'],
  free: ['무료', 'Free'],

  standard: ['검수 기준', 'Inspection standard'],
  standardIntro: [
    '새 상품만 거래해요. 검수센터의 전문 검수팀이 아래 항목을 하나씩 확인하고, 모두 통과해야 합격이에요.',
    'Only new items are traded. Our inspection team checks each point below, and an item must meet them all.',
  ],
  ifPasses: ['합격하면', 'If it passes'],
  ifPassesText: [
    '구매자에게 배송하고 판매자에게 정산해요. 검수 항목과 사진은 거래 상세에서 볼 수 있어요.',
    'It ships to the buyer and the seller is paid. Both can see the checklist and photos.',
  ],
  ifFails: ['불합격하면', 'If it fails'],
  ifFailsText: [
    '구매자는 배송비까지 전액 환불받아요. 상품은 판매자에게 반송되고, 반송비 {{fee}}은 판매자가 내요.',
    'The buyer is refunded in full, shipping included. The item goes back to the seller, who pays {{fee}} for that.',
  ],
});
