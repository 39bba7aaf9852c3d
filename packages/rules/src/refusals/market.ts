import { formatWon } from '../prices.ts';
import { refusalKind } from './kind.ts';

export const marketRefusals = {
  price_changed: refusalKind<{ price: number | null }>(
    409,
    ({ price }) =>
      price === null
        ? '가격이 바뀌었어요. 지금은 바로 거래할 수 있는 입찰이 없어요.'
        : `가격이 바뀌었어요. 지금 가격은 ${formatWon(price, 'ko')}이에요.`,
    ({ price }) =>
      price === null
        ? 'Price changed. Nothing is left to trade with right now.'
        : `Price changed. It is now ${formatWon(price, 'en')}.`,
  ),
  crosses_book: refusalKind<{ price: number }>(
    409,
    ({ price }) => `입찰하지 않아도 ${formatWon(price, 'ko')}에 바로 거래할 수 있어요.`,
    ({ price }) => `You can trade right now at ${formatWon(price, 'en')} instead.`,
  ),
  crosses_own_order: refusalKind<{ price: number }>(
    409,
    ({ price }) =>
      `${formatWon(price, 'ko')}에 올린 내 입찰과 겹쳐요. 그 입찰을 먼저 바꾸거나 취소해 주세요.`,
    ({ price }) =>
      `This would meet your own order at ${formatWon(price, 'en')}. Change or cancel that first.`,
  ),
  book_busy: refusalKind(
    409,
    '이 가격에 진행 중인 결제가 있어요. 잠시 후 다시 시도해 주세요.',
    'A payment is under way at this price. Try again in a moment.',
  ),
  size_not_offered: refusalKind(
    422,
    '이 상품에 없는 사이즈예요.',
    'This product does not come in that size.',
  ),
  trading_closed: refusalKind(409, '거래가 종료된 상품이에요.', 'This product is no longer traded.'),
  address_needed: refusalKind(422, '주소를 먼저 등록해 주세요.', 'Add an address first.'),
  storage_sellers_only: refusalKind(
    403,
    '일괄 등록은 보관 판매자만 쓸 수 있어요.',
    'Bulk listing is for storage sellers.',
  ),
};
