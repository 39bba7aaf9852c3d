import { texts } from './texts';

export const useBuyText = texts('buy', {
  title: ['구매하기', 'Buy'],
  switched: ['즉시 구매로 바꿨어요', 'Switched to Buy now'],
  switchedText: [
    '입력한 가격이 즉시 구매가 이상이라, 기다리지 않고 바로 살 수 있어요.',
    'Your bid reached the lowest ask, so you can have it without waiting.',
  ],
  noAsks: [
    '지금은 파는 사람이 없어요. 원하는 가격으로 입찰해 보세요.',
    'Nobody is selling this size right now. Place a bid at your price.',
  ],
  standard: ['일반배송', 'Standard delivery'],
  standardHint: [
    '판매자가 {{hours}}시간 안에 보내면 검수 후 배송해요',
    'The seller ships within {{hours}} hours, then we inspect it',
  ],
  fastHint: ['검수를 마치고 창고에서 바로 출고해요', 'Already inspected; ships from our warehouse'],
  price: ['상품 가격', 'Item price'],
  inspectionFee: ['검수비', 'Inspection'],
  shipping: ['배송비', 'Shipping'],
  total: ['총 결제 금액', 'Total'],
  notice: ['검수 안내를 확인했어요', 'I have read the inspection notice'],
  noticeText: [
    '검수에 합격한 상품만 배송하고, 불합격이면 전액 환불해요. 판매자가 보내기 전까지만 취소할 수 있고, 취소 수수료는 상품 가격의 {{rate}}%예요.',
    'Only an item that passes inspection ships; otherwise you are refunded in full. You can cancel only until the seller ships, for {{rate}}% of the price.',
  ],
  noticeFast: [
    '입고 때 검수에 합격한 상품이에요. 바로 출고되므로 결제 후에는 취소할 수 없어요.',
    'This item passed inspection when it was stored. It ships at once, so it cannot be cancelled after payment.',
  ],
  noticeNeeded: ['검수 안내를 확인하고 체크해 주세요.', 'Tick the inspection notice to continue.'],
  addressNeeded: ['배송지를 추가해 주세요.', 'Add a delivery address to continue.'],
  cardNeeded: ['결제할 카드를 추가해 주세요.', 'Add a card to continue.'],
  toPayment: ['결제하러 가기', 'Continue to payment'],
  earlier: ['확인하지 못한 결제가 있어요', 'An earlier payment is unconfirmed'],
  earlierText: [
    '두 번 결제되지 않도록 먼저 결과를 확인해 주세요.',
    'Check it first, so that you do not pay twice.',
  ],
  checkEarlier: ['결제 결과 확인', 'Check that payment'],

  payment: ['결제', 'Payment'],
  chargedNow: ['지금 결제할 금액', 'To pay now'],
  heldNow: ['카드 승인 금액', 'To hold on your card'],
  holdText: [
    '지금은 승인만 하고, 입찰이 체결될 때 결제돼요. 입찰이 만료되거나 취소되면 승인도 취소돼요.',
    'You are charged only if the bid is matched. If it expires or you cancel it, the hold is released.',
  ],
  chargeText: [
    '결제한 금액은 검수에 합격할 때까지 판매자에게 전달되지 않아요.',
    'The seller is paid only for an item that has passed inspection.',
  ],
  bidFor: ['{{size}} · {{count}}일 동안 입찰', '{{size}} · bid for {{count}} days'],
  bidFor_one: ['{{size}} · 1일 동안 입찰', '{{size}} · bid for 1 day'],
  pay: ['{{total}} 결제하기', 'Pay {{total}}'],
  authorize: ['{{total}} 승인하고 입찰하기', 'Hold {{total}} and bid'],
  paying: ['카드사의 응답을 기다리고 있어요', 'Waiting for the card issuer'],
  paid: ['구매가 체결됐어요', 'Purchase complete'],
  bidPlaced: ['구매 입찰을 등록했어요', 'Bid placed'],
  nothingToPay: ['결제할 주문이 없어요', 'Nothing to pay for'],
  nothingToPayHint: [
    '이미 끝난 결제는 구매 내역에서 볼 수 있어요.',
    'You can find completed payments in your purchases.',
  ],
  purchases: ['구매 내역 보기', 'See my purchases'],
});
