import {
  BANK_CODES,
  cleanAccountNumber,
  DEBT_REASONS,
  isAccountNumber,
  MAX_HOLDER_NAME_LENGTH,
  MAX_REASON_LENGTH,
  PAYOUT_STATUSES,
} from '@hanjeong/rules';
import { z } from 'zod';
import { IDENTITY_REFUSALS, IdentityProof } from '../accounts/identity.ts';
import { ById, Id, Moment, page, PageQuery, ProductBrief, text, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

const BankCode = z.enum(BANK_CODES);
const PayoutStatus = z.enum(PAYOUT_STATUSES);
export const Reason = text(1, MAX_REASON_LENGTH);

/** Each save makes a new id, so staff verify exactly the account that they saw. */
export const PayoutAccount = z.object({
  id: Id,
  userId: Id,
  bankCode: BankCode,
  accountNumberMasked: z.string(),
  holderName: z.string(),
  verified: z.boolean(),
});
export type PayoutAccount = Wire<typeof PayoutAccount>;

export const Payout = z.object({
  id: Id,
  tradeId: Id,
  product: ProductBrief,
  size: z.string(),
  amount: Won,
  owedDeducted: Won,
  status: PayoutStatus,
  failureReason: z.string().nullable(),
  createdAt: Moment,
  paidAt: Moment.nullable(),
});
export type Payout = Wire<typeof Payout>;

export const SellerStanding = z.object({
  penaltyPoints: z.int(),
  bannedUntil: Moment.nullable(),
  isStorageSeller: z.boolean(),
  payoutAccount: PayoutAccount.nullable(),
  owed: Won,
  /** Earned and not yet paid. */
  pendingPayout: Won,
});
export type SellerStanding = Wire<typeof SellerStanding>;

export const PayoutBatch = z.object({
  id: Id,
  number: z.int(),
  count: z.int(),
  total: Won,
  /** Transfers not yet marked paid or failed. */
  unsettled: z.int(),
  createdAt: Moment,
});
export type PayoutBatch = Wire<typeof PayoutBatch>;

const Transfer = z.object({
  id: Id,
  sellerNickname: z.string(),
  tradeNumber: z.string(),
  bankCode: BankCode,
  accountNumberMasked: z.string(),
  holderName: z.string(),
  amount: Won,
  status: z.enum(['sent', 'paid', 'failed']),
});

export const payoutEndpoints = {
  'GET /me/selling': {
    summary: 'Your payout account, penalty points, ban, payouts to come and anything owed',
    access: 'member',
    response: SellerStanding,
  },
  'PUT /me/payout-account': {
    summary: 'Set your payout account. Replacing one needs your password or a code',
    access: 'member',
    body: z.object({
      bankCode: BankCode,
      accountNumber: z
        .string()
        .max(60)
        .overwrite(cleanAccountNumber)
        .refine(isAccountNumber, 'must be 9 to 16 digits'),
      holderName: text(1, MAX_HOLDER_NAME_LENGTH),
      proof: IdentityProof.optional(),
    }),
    response: PayoutAccount,
    refusals: ['proof_required', ...IDENTITY_REFUSALS],
  },
  'GET /me/payouts': {
    summary: 'Your payouts, newest first',
    access: 'member',
    query: PageQuery,
    response: page(Payout),
  },
  'GET /me/debts': {
    summary: 'What added to (positive) or settled (negative) the amount that you owe, newest first',
    access: 'member',
    query: PageQuery,
    response: page(z.object({ id: Id, amount: Won, reason: z.enum(DEBT_REASONS), createdAt: Moment })),
  },
  'POST /me/debts/payment': {
    summary: 'Pay all that you owe by card. `amount` is the figure that you saw',
    access: 'member',
    keyed: true,
    body: z.object({ amount: Won.min(1), cardId: Id.optional() }),
    response: z.object({ owed: Won }),
    refusals: ['owed_changed', 'card_needed', 'payment_declined'],
  },
  'GET /staff/sellers/:id': {
    summary: 'A member’s standing as a seller',
    access: ['operations', 'finance'],
    params: ById,
    response: SellerStanding,
  },
  'POST /staff/sellers/:id/waive-point': {
    summary: 'Take off one penalty point. Under three, a ban is lifted',
    access: ['operations'],
    params: ById,
    body: z.object({ reason: Reason }),
    response: SellerStanding,
    refusals: ['no_points', 'own_case'],
  },
  'GET /staff/payout-accounts': {
    summary: 'Payout accounts that await verification, oldest first',
    access: ['operations', 'finance'],
    query: PageQuery,
    response: page(PayoutAccount.extend({ nickname: z.string() })),
  },
  'POST /staff/payout-accounts/:id/verify': {
    summary: 'Mark a payout account verified. Its owner’s failed payouts become due again',
    access: ['operations', 'finance'],
    params: ById,
    response: PayoutAccount,
    refusals: ['own_case'],
  },
  'GET /staff/payout-batches': {
    summary: 'Payout batches, newest first, and what the next one would hold',
    access: ['finance'],
    query: PageQuery,
    response: page(PayoutBatch).extend({ ready: z.object({ count: z.int(), total: Won }) }),
  },
  'POST /staff/payout-batches': {
    summary: 'Move the due payouts of verified accounts into a new batch',
    access: ['finance'],
    response: PayoutBatch,
    refusals: ['no_payouts_due'],
  },
  'GET /staff/payout-batches/:id/transfers': {
    summary: 'The transfers of a batch',
    access: ['finance'],
    params: ById,
    query: PageQuery,
    response: page(Transfer),
  },
  'GET /staff/payout-batches/:id/file': {
    summary: 'The bank’s bulk-transfer file of a batch, the same each time',
    access: ['finance'],
    params: ById,
    download: 'text/csv; charset=utf-8',
  },
  'POST /staff/payout-batches/:id/paid': {
    summary: 'Mark every unsettled transfer of a batch paid',
    access: ['finance'],
    params: ById,
    response: PayoutBatch,
  },
  'POST /staff/transfers/:id/failed': {
    summary: 'Mark a transfer failed. Its account must then be verified anew',
    access: ['finance'],
    params: ById,
    body: z.object({ reason: Reason }),
    refusals: ['wrong_state', 'own_case'],
  },
} as const satisfies Endpoints;
