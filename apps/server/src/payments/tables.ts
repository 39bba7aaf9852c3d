import type { DeclineReason, TestCard } from '@hanjeong/rules';
import type { ColumnType } from 'kysely';

export type PaymentPurpose = 'purchase' | 'bid' | 'storage_return' | 'debt';

/** A gateway call whose answer is not known yet. */
export const PENDING_STATUSES = ['charging', 'holding', 'capturing'] as const;
export type PendingStatus = (typeof PENDING_STATUSES)[number];

/** `voiding` gives back whatever the gateway has: a hold ends `voided`, and a late charge `reversed`. */
export type PaymentStatus =
  PendingStatus | 'charged' | 'held' | 'declined' | 'voiding' | 'voided' | 'reversed';

declare module '../platform/database/tables.ts' {
  interface Tables {
    cards: { id: string; userId: string; token: string; brand: string; last4: string; isDefault: boolean };
    /** One charge or hold, with its own copy of the card. Its id is its key at the gateway. */
    payments: {
      id: string;
      userId: string;
      purpose: PaymentPurpose;
      amount: number;
      cardId: string;
      cardToken: string;
      cardBrand: string;
      cardLast4: string;
      status: PaymentStatus;
      declineReason: DeclineReason | null;
      lapsesAt: Date | null;
      attemptedAt: Date;
      /** When a sweep next asks the gateway about it. */
      checkAt: Date | null;
      /** Null for a call that was given up and that the gateway has no record of: that one is only watched. */
      givingBackSince: Date | null;
    };
    refunds: {
      key: string;
      paymentId: string;
      amount: number;
      createdAt: Date;
      dueAt: Date | null;
      refundedAt: Date | null;
    };
    /** The sandbox's own records, standing in for an acquirer's. */
    sandboxPayments: {
      key: string;
      behaviour: TestCard;
      state: 'declined' | 'held' | 'charged' | 'voided';
      amount: number;
      /** Amounts by refund key. */
      refunds: ColumnType<Record<string, number>, never, never>;
      landsAt: Date;
    };
  }
}
