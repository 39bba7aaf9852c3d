import { BANKS } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { inTransaction, type Context } from '../platform/context.ts';
import type { Download } from '../platform/http/route.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { unsealNumber } from './sealed-number.ts';
import { toCsv } from './to-csv.ts';

const MAX_TRANSFERS = 5_000;

const FILE_HEADINGS = ['은행코드', '은행', '계좌번호', '예금주', '금액', '받는분 통장표시', '거래번호'];

/** Whether a payout's seller has a verified account. A join would read every member's. */
export const IS_PAYABLE = sql`coalesce((select verified from payout_accounts where user_id = payouts.seller_id), false)`;

const READY = sql`
  select id, amount from payouts where status = 'due' and ${IS_PAYABLE} order by id limit ${sql.lit(MAX_TRANSFERS)}`;

export async function readyForBatch(ctx: Context) {
  const { rows } = await sql<{ count: number; total: number }>`
    select count(*), coalesce(sum(amount), 0) as total from (${READY}) ready`.execute(ctx.db);
  return rows[0] ?? { count: 0, total: 0 };
}

export const selectBatches = (ctx: Context) =>
  ctx.db
    .selectFrom('payoutBatches')
    .selectAll()
    .select(
      sql<number>`(select count(*) from transfers where batch_id = payout_batches.id and status = 'sent')`.as(
        'unsettled',
      ),
    );

export const readBatch = async (ctx: Context, batchId: string) =>
  found(await selectBatches(ctx).where('id', '=', batchId).executeTakeFirst());

export function exportBatch(ctx: Context) {
  return inTransaction(ctx, async (ctx) => {
    // One export at a time keeps the numbers free of gaps.
    await sql`select pg_advisory_xact_lock(hashtext('export payouts'))`.execute(ctx.db);
    const id = newId();
    const { numAffectedRows } = await sql`
      with sent as (
        update payouts set status = 'sent' where status = 'due' and id = any(array(select id from (${READY}) ready)) returning *),
      batch as (
        insert into payout_batches (id, number, count, total, created_at)
        select ${id}, (select coalesce(max(number), 0) + 1 from payout_batches), count(*), coalesce(sum(amount), 0), ${ctx.clock.now()}
        from sent)
      insert into transfers
        (id, batch_id, payout_id, account_id, bank_code, sealed_number, account_number_masked, holder_name, amount, status)
      select gen_random_uuid(), ${id}, sent.id, account.id, bank_code, sealed_number, account_number_masked, holder_name,
        amount, 'sent'
      from sent, lateral (select * from payout_accounts where user_id = seller_id limit 1) account`.execute(
      ctx.db,
    );
    if (!numAffectedRows) throw new Refusal('no_payouts_due');
    return readBatch(ctx, id);
  });
}

/** With hyphens a spreadsheet keeps the number as text, leading zeros and all. */
const inGroups = (digits: string) => digits.replace(/(\d{6})(?=\d)/g, '$1-');

/** The only place where a full account number leaves the database. */
export async function bankFile(ctx: Context, batchId: string): Promise<Download> {
  const batch = await readBatch(ctx, batchId);
  const transfers = await ctx.db
    .selectFrom('transfers')
    .innerJoin('payouts', 'payouts.id', 'transfers.payoutId')
    .innerJoin('trades', 'trades.id', 'payouts.tradeId')
    .select([
      'bankCode',
      'sealedNumber',
      'holderName',
      'transfers.amount',
      'payouts.sellerId',
      'trades.number',
    ])
    .where('batchId', '=', batchId)
    .orderBy('payoutId')
    .execute();
  const rows = transfers.map(({ bankCode, sealedNumber, sellerId, holderName, amount, number }) => [
    bankCode,
    BANKS[bankCode].ko,
    sealedNumber && inGroups(unsealNumber(ctx, sellerId, sealedNumber)),
    holderName,
    amount,
    '한정 정산',
    number,
  ]);
  return { bytes: toCsv(FILE_HEADINGS, rows), fileName: `payouts-${batch.number}.csv` };
}
