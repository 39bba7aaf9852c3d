import type { Bilingual } from '../language.ts';
import { DAY } from '../time.ts';

export const MAX_REQUEST_LINES = 50;
export const MAX_REQUEST_UNITS = 200;
export const REQUEST_LAPSES_AFTER = 7 * DAY;
export const FREE_STORAGE_NOTICE = 3 * DAY;

export const STORAGE_REQUEST_STATUSES = [
  'requested',
  'in_transit',
  'received',
  'done',
  'cancelled',
  'lapsed',
] as const;
export type StorageRequestStatus = (typeof STORAGE_REQUEST_STATUSES)[number];

export const UNIT_STATUSES = [
  'requested',
  'in_transit',
  'inspecting',
  'stored',
  'listed',
  'sold',
  'returning',
  'returned',
  'rejected',
  'missing',
  'cancelled',
] as const;
export type UnitStatus = (typeof UNIT_STATUSES)[number];

/** What can happen to a stored unit: the states that allow it, and the state that follows. */
export const UNIT_MOVES = {
  ship: { from: ['requested'], to: 'in_transit' },
  cancel: { from: ['requested'], to: 'cancelled' },
  // Goods that arrive after their request ended are still the seller's, so they are taken in.
  receive: { from: ['requested', 'in_transit', 'cancelled'], to: 'inspecting' },
  markMissing: { from: ['inspecting'], to: 'missing' },
  shelve: { from: ['inspecting', 'missing'], to: 'stored' },
  reject: { from: ['inspecting', 'missing'], to: 'rejected' },
  list: { from: ['stored'], to: 'listed' },
  unlist: { from: ['listed'], to: 'stored' },
  sell: { from: ['stored', 'listed'], to: 'sold' },
  restore: { from: ['sold'], to: 'stored' },
  requestReturn: { from: ['stored'], to: 'returning' },
  sendBack: { from: ['returning'], to: 'returned' },
} as const satisfies Record<string, { from: readonly UnitStatus[]; to: UnitStatus }>;

export type UnitMove = keyof typeof UNIT_MOVES;

export const unitAllows = (status: UnitStatus, move: UnitMove): boolean =>
  (UNIT_MOVES[move].from as readonly UnitStatus[]).includes(status);

export const UNIT_STATUS_NAMES: Record<UnitStatus, Bilingual> = {
  requested: { ko: '발송 대기', en: 'To send' },
  in_transit: { ko: '입고 중', en: 'In transit' },
  inspecting: { ko: '검수 중', en: 'Inspecting' },
  stored: { ko: '보관 중', en: 'Stored' },
  listed: { ko: '판매 중', en: 'Listed' },
  sold: { ko: '판매 완료', en: 'Sold' },
  returning: { ko: '회수 중', en: 'Returning' },
  returned: { ko: '회수 완료', en: 'Returned' },
  rejected: { ko: '검수 불합격', en: 'Rejected' },
  missing: { ko: '미입고', en: 'Missing' },
  cancelled: { ko: '신청 취소', en: 'Cancelled' },
};

export const STORAGE_REQUEST_STATUS_NAMES: Record<StorageRequestStatus, Bilingual> = {
  requested: UNIT_STATUS_NAMES.requested,
  in_transit: UNIT_STATUS_NAMES.in_transit,
  received: UNIT_STATUS_NAMES.inspecting,
  done: { ko: '입고 완료', en: 'Done' },
  cancelled: UNIT_STATUS_NAMES.cancelled,
  lapsed: { ko: '기한 만료', en: 'Lapsed' },
};
