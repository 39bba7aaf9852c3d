import { Id } from '@hanjeong/contract';
import { sql } from 'kysely';
import { MAX as LAST_ID, NIL as FIRST_ID } from 'uuid';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import { readSeller } from '../sellers/index.ts';
import { readyForBatch, selectBatches } from './batches.ts';
import { findPayoutAccount } from './payout-accounts.ts';

interface Paging {
  limit: number;
  cursor?: string;
}

const byId = <Row extends { id: string }>(rows: Row[], limit: number) => toPage(rows, limit, ({ id }) => id);

export async function readStanding(ctx: Context, userId: string) {
  const money = await ctx.db
    .selectFrom('users')
    .select([
      sql<number>`coalesce((select owed from seller_balances where seller_id = users.id), 0)`.as('owed'),
      sql<number>`(
        select coalesce(sum(amount), 0) from payouts
        where seller_id = users.id and status in ('due', 'sent', 'failed'))`.as('pendingPayout'),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
  return {
    ...found(money),
    ...(await readSeller(ctx, userId)),
    payoutAccount: (await findPayoutAccount(ctx, userId)) ?? null,
  };
}

export async function listPayouts(ctx: Context, sellerId: string, { limit, cursor }: Paging) {
  const payouts = await ctx.db
    .selectFrom('payouts')
    .innerJoin('trades', 'trades.id', 'payouts.tradeId')
    .selectAll('payouts')
    .select(['size', productBrief('trades.productId').as('product')])
    .where('payouts.sellerId', '=', sellerId)
    .where('payouts.id', '<', decodeCursor(cursor, Id) ?? LAST_ID)
    .orderBy('payouts.id', 'desc')
    .limit(limit + 1)
    .execute();
  return byId(payouts, limit);
}

export async function listDebts(ctx: Context, sellerId: string, { limit, cursor }: Paging) {
  const debts = await ctx.db
    .selectFrom('debts')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where('id', '<', decodeCursor(cursor, Id) ?? LAST_ID)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return byId(debts, limit);
}

export async function listUnverifiedAccounts(ctx: Context, { limit, cursor }: Paging) {
  const accounts = await ctx.db
    .selectFrom('payoutAccounts as account')
    .innerJoin('users', 'users.id', 'account.userId')
    .select(['account.id', 'userId', 'bankCode', 'accountNumberMasked', 'holderName', 'verified', 'nickname'])
    .where(sql<boolean>`not verified`)
    .where('account.id', '>', decodeCursor(cursor, Id) ?? FIRST_ID)
    .orderBy('account.id')
    .limit(limit + 1)
    .execute();
  return byId(accounts, limit);
}

export async function listBatches(ctx: Context, { limit, cursor }: Paging) {
  const batches = await selectBatches(ctx)
    .where('id', '<', decodeCursor(cursor, Id) ?? LAST_ID)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return { ...byId(batches, limit), ready: await readyForBatch(ctx) };
}

export async function listTransfers(ctx: Context, batchId: string, { limit, cursor }: Paging) {
  const transfers = await ctx.db
    .selectFrom('transfers')
    .innerJoin('payouts', 'payouts.id', 'transfers.payoutId')
    .innerJoin('trades', 'trades.id', 'payouts.tradeId')
    .innerJoin('users', 'users.id', 'payouts.sellerId')
    .select([
      'transfers.id',
      'bankCode',
      'accountNumberMasked',
      'holderName',
      'transfers.amount',
      'transfers.status',
    ])
    .select(['nickname as sellerNickname', 'trades.number as tradeNumber'])
    .where('batchId', '=', batchId)
    .where('transfers.id', '>', decodeCursor(cursor, Id) ?? FIRST_ID)
    .orderBy('transfers.id')
    .limit(limit + 1)
    .execute();
  return byId(transfers, limit);
}
