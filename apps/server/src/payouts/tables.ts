import type { BankCode, DebtReason, PayoutStatus } from '@hanjeong/rules';

interface BankAccount {
  bankCode: BankCode;
  sealedNumber: string;
  accountNumberMasked: string;
  holderName: string;
}

declare module '../platform/database/tables.ts' {
  interface Tables {
    payoutAccounts: BankAccount & { id: string; userId: string; verified: boolean };
    /** The sum of a seller's `debts`. Its row lock orders whatever changes or nets that sum. */
    sellerBalances: { sellerId: string; owed: number };
    debts: {
      id: string;
      sellerId: string;
      amount: number;
      reason: DebtReason;
      refId: string;
      createdAt: Date;
    };
    /** Card payments of a debt that are not settled yet. */
    debtPayments: { paymentId: string; sellerId: string; requestKey: string; amount: number };
    payouts: {
      id: string;
      tradeId: string;
      sellerId: string;
      amount: number;
      /** Negative when the storage fee exceeded the sale, and the rest became a debt. */
      owedDeducted: number;
      status: PayoutStatus;
      failureReason: string | null;
      createdAt: Date;
      paidAt: Date | null;
    };
    payoutBatches: { id: string; number: number; count: number; total: number; createdAt: Date };
    transfers: BankAccount & {
      id: string;
      batchId: string;
      payoutId: string;
      accountId: string;
      amount: number;
      status: 'sent' | 'paid' | 'failed';
    };
  }
}
