import { formatNumber } from '../prices.ts';
import { refusalKind } from './kind.ts';

export const shopRefusals = {
  wishlist_full: refusalKind<{ limit: number }>(
    409,
    ({ limit }) =>
      `관심 상품은 ${formatNumber(limit)}개까지 담을 수 있어요. 몇 개를 지우고 다시 담아 주세요.`,
    ({ limit }) => `A wishlist holds ${formatNumber(limit)} items. Remove some and try again.`,
  ),
};
