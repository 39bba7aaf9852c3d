export const MAX_BIO_LENGTH = 150;
export const MAX_ADDRESSES = 20;
export const MAX_RECIPIENT_LENGTH = 40;
export const MAX_ADDRESS_LINE_LENGTH = 100;

export const isPostcode = (typed: string): boolean => /^\d{5}$/.test(typed.trim());

export const DELETION_BLOCKERS = [
  'open_trades',
  'stored_units',
  'units_in_transit',
  'unsettled_payments',
  'payouts_due',
  'money_owed',
  'staff_roles',
] as const;

export interface DeletionBlocker {
  code: (typeof DELETION_BLOCKERS)[number];
  count: number;
}
