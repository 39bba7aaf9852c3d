/**
 * - `gateway`, `bank`: money taken by card, and money paid out by transfer
 * - `escrow`: buyers' money for trades that have not passed
 * - `payouts_due`, `seller_debt`: what we owe sellers, and what they owe us
 * - `fees`, `shipping`, `losses`: income and expense
 */
export type Account =
  'gateway' | 'bank' | 'escrow' | 'payouts_due' | 'seller_debt' | 'fees' | 'shipping' | 'losses';

declare module '../platform/database/tables.ts' {
  interface Tables {
    ledgerEntries: { key: string; account: Account; amount: number; refId: string; postedAt: Date };
  }
}
