import type { Bilingual } from '../language.ts';
import { HOUR } from '../time.ts';

export const TRADE_STATUSES = [
  'awaiting_shipment',
  'to_center',
  'inspecting',
  'passed',
  'failed',
  'shipping_to_buyer',
  'delivered',
  'cancelled',
] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

export const TRADE_STATUS_NAMES: Record<TradeStatus, Bilingual> = {
  awaiting_shipment: { ko: '발송 대기', en: 'Awaiting shipment' },
  to_center: { ko: '검수센터로 이동 중', en: 'On the way to inspection' },
  inspecting: { ko: '검수 중', en: 'Inspecting' },
  passed: { ko: '검수 합격', en: 'Passed inspection' },
  failed: { ko: '검수 불합격', en: 'Failed inspection' },
  shipping_to_buyer: { ko: '배송 중', en: 'Shipping to buyer' },
  delivered: { ko: '배송 완료', en: 'Delivered' },
  cancelled: { ko: '거래 취소', en: 'Cancelled' },
};

export const OPEN_TRADE_STATUSES = [
  'awaiting_shipment',
  'to_center',
  'inspecting',
  'passed',
  'shipping_to_buyer',
] as const satisfies TradeStatus[];

export const TRADE_MOVES = {
  enterTracking: { from: ['awaiting_shipment', 'to_center'], to: 'to_center' },
  // A parcel may reach the centre before its seller has entered the number.
  receive: { from: ['awaiting_shipment', 'to_center'], to: 'inspecting' },
  pass: { from: ['inspecting'], to: 'passed' },
  fail: { from: ['inspecting'], to: 'failed' },
  // A fast trade starts at shipping_to_buyer, and staff may correct a number.
  ship: { from: ['passed', 'shipping_to_buyer'], to: 'shipping_to_buyer' },
  deliver: { from: ['shipping_to_buyer'], to: 'delivered' },
  buyerCancel: { from: ['awaiting_shipment'], to: 'cancelled' },
  missDeadline: { from: ['awaiting_shipment'], to: 'cancelled' },
  staffCancel: { from: OPEN_TRADE_STATUSES, to: 'cancelled' },
} as const satisfies Record<string, { from: readonly TradeStatus[]; to: TradeStatus }>;
export type TradeMove = keyof typeof TRADE_MOVES;

export const canMove = (status: TradeStatus, move: TradeMove): boolean =>
  (TRADE_MOVES[move].from as readonly TradeStatus[]).includes(status);

const DIRECT_MOVES = ['enterTracking', 'receive', 'pass', 'ship', 'deliver'] as const;

/** The statuses that a trade goes through when all goes well. */
export const tradePath = (fastDelivery: boolean): TradeStatus[] =>
  fastDelivery
    ? [TRADE_MOVES.ship.to, TRADE_MOVES.deliver.to]
    : ['awaiting_shipment', ...DIRECT_MOVES.map((move) => TRADE_MOVES[move].to)];

export const CANCEL_CAUSES = ['buyer', 'missed_deadline', 'staff'] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const SHIP_WITHIN = 48 * HOUR;

/** How long after the match the seller is reminded to ship. */
export const SHIP_REMINDERS = [24 * HOUR, 42 * HOUR] as const;

export const OVERDUE_BUSINESS_DAYS = 5;
export const MAX_REASON_LENGTH = 500;

export const PAYOUT_STATUSES = ['due', 'sent', 'paid', 'failed', 'reversed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const PAYOUT_STATUS_NAMES: Record<PayoutStatus, Bilingual> = {
  due: { ko: '정산 예정', en: 'Due' },
  sent: { ko: '이체 중', en: 'Sent to bank' },
  paid: { ko: '정산 완료', en: 'Paid' },
  failed: { ko: '이체 실패', en: 'Transfer failed' },
  reversed: { ko: '정산 취소', en: 'Reversed' },
};

export const DEBT_REASONS = ['return_shipping', 'reversed_payout', 'storage_fee', 'netted', 'card'] as const;
export type DebtReason = (typeof DEBT_REASONS)[number];

export const DEBT_REASON_NAMES: Record<DebtReason, Bilingual> = {
  return_shipping: { ko: '반송비', en: 'Return shipping' },
  reversed_payout: { ko: '취소된 거래의 정산금', en: 'Payout of a cancelled trade' },
  storage_fee: { ko: '보관료', en: 'Storage fee' },
  netted: { ko: '정산금에서 차감', en: 'Taken from a payout' },
  card: { ko: '카드로 납부', en: 'Paid by card' },
};
