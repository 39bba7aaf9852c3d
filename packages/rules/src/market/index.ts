import { changePercent } from '../prices.ts';

export const ORDER_SIDES = ['ask', 'bid'] as const;
export type OrderSide = (typeof ORDER_SIDES)[number];

export const ORDER_STATUSES = ['active', 'matched', 'expired', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_CANCEL_REASONS = [
  'by_owner',
  'card_declined',
  'seller_banned',
  'product_archived',
  'account_deleted',
] as const;
export type OrderCancelReason = (typeof ORDER_CANCEL_REASONS)[number];

export const MAX_BULK_ASKS = 200;
export const DEFAULT_EXPIRY_DAYS = 30;
export const RECENT_SALES_DAYS = 30;

const FAR_FROM_LAST_SALE_PERCENT = 30;

/** Whether a price is unusual enough to ask before placing it: a slipped digit costs real money. */
export const isFarFromLastSale = (price: number, lastSale: number | null): boolean =>
  lastSale !== null && Math.abs(changePercent(lastSale, price)) >= FAR_FROM_LAST_SALE_PERCENT;
