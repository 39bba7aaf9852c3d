import { texts } from './texts';

export const useSellText = texts('sell', {
  title: ['판매하기', 'Sell'],
  switched: ['즉시 판매로 바꿨어요', 'Switched to Sell now'],
  switchedText: [
    '입력한 가격이 즉시 판매가 이하라, 기다리지 않고 바로 팔 수 있어요.',
    'Your ask reached the highest bid, so you can sell without waiting.',
  ],
  wouldSwitch: [
    '{{price}} 이하로 입력하면 즉시 판매로 바뀌어요.',
    'At {{price}} or less, this becomes Sell now.',
  ],
  noBids: [
    '지금은 사려는 사람이 없어요. 원하는 가격으로 입찰해 보세요.',
    'Nobody is bidding on this size right now. Place an ask at your price.',
  ],
  shipping: ['발송 방법', 'Shipping'],
  direct: ['직접 발송', 'Ship it myself'],
  directHint: [
    '체결되면 {{hours}}시간 안에 검수센터로 보내요',
    'Send it for inspection within {{hours}} hours of the sale',
  ],
  storage: ['보관 판매', 'From storage'],
  storageHint: [
    '창고에 {{count}}개 보관 중 · 빠른배송으로 팔려요',
    '{{count}} in the warehouse · sells with fast delivery',
  ],
  storageNone: [
    '창고에 미리 맡기면 빠른배송으로 팔려요',
    'Store it with us first and sell with fast delivery',
  ],
  noUnit: [
    '이 사이즈로 판매할 수 있는 보관 상품이 없어요. 보관을 신청하면 처음 {{days}}일은 무료이고, 판매 수수료가 {{rate}}%로 낮아져요.',
    'You have none of this size ready in storage. The first {{days}} days are free, and storage sellers pay a {{rate}}% fee.',
  ],
  requestStorage: ['보관 신청하기', 'Request storage'],
  payoutAccount: ['정산 계좌', 'Payout account'],
  addAccount: ['계좌를 등록해 주세요', 'Add a payout account'],
  unverified: ['인증 대기', 'Unverified'],
  price: ['판매가', 'Sale price'],
  fee: ['판매 수수료 ({{rate}}%)', 'Seller fee ({{rate}}%)'],
  minimumFee: ['판매 수수료 (최소 금액)', 'Seller fee (minimum)'],
  storageFee: ['지금까지의 보관료', 'Storage fee so far'],
  owed: ['미납 금액', 'Amount you owe'],
  payout: ['정산 예정 금액', 'Expected payout'],
  stillOwed: ['정산 후 남는 미납 금액', 'Still owed afterwards'],
  terms: [
    '검수에 합격하면 정산돼요. 체결 후 {{hours}}시간 안에 운송장을 입력하지 않으면 거래가 취소되고 페널티 1점을 받아요. {{points}}점이면 {{days}}일 동안 판매할 수 없어요.',
    'You are paid when the item passes inspection. Without a tracking number within {{hours}} hours, the sale is cancelled and you get a penalty point. {{points}} points stop you selling for {{days}} days.',
  ],
  storedTerms: [
    '검수를 마친 상품이라 체결되면 바로 정산되고, 발송은 창고에서 해요.',
    'It has passed inspection, so it is paid out at the sale, and the warehouse ships it.',
  ],
  points: ['지금 페널티는 {{count}}점이에요.', 'You have {{count}} penalty points.'],
  points_one: ['지금 페널티는 1점이에요.', 'You have 1 penalty point.'],
  banned: ['지금은 판매할 수 없어요', 'Selling is suspended'],
  bannedText: [
    '페널티가 {{points}}점이 되어 {{until}}까지 판매할 수 없어요. 구매와 진행 중인 거래는 그대로 할 수 있어요.',
    'You reached {{points}} penalty points, so you cannot sell until {{until}}. Buying and open trades go on.',
  ],
  addressNeeded: ['반송받을 주소를 추가해 주세요.', 'Add a return address to continue.'],
  accountNeeded: ['인증된 정산 계좌가 필요해요.', 'You need a verified payout account to continue.'],
  sellFor: ['{{price}}에 판매하기', 'Sell for {{price}}'],
  submitAsk: ['판매 입찰하기', 'Place ask'],
  confirmTitle: ['{{price}}에 판매할까요?', 'Sell for {{price}}?'],
  confirmDirect: [
    '바로 체결되고 취소할 수 없어요. {{hours}}시간 안에 보내 주세요.',
    'The sale is immediate and final. Ship within {{hours}} hours.',
  ],
  confirmStored: [
    '창고에 보관 중인 상품이 바로 팔리고, 취소할 수 없어요.',
    'Your stored item is sold at once, and that is final.',
  ],
  confirm: ['판매하기', 'Sell it'],
  sending: ['처리하고 있어요', 'Working on it'],
  sold: ['판매가 체결됐어요', 'Sold'],
  askPlaced: ['판매 입찰을 등록했어요', 'Ask placed'],
});
