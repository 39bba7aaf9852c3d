import type { TradeRole } from '@hanjeong/contract';
import {
  after,
  BUYER_FEE,
  buyerTotal,
  SELLER_RATE,
  sellerFee,
  SHIP_REMINDERS,
  SHIP_WITHIN,
  SHIPPING_FEE,
  STORAGE_SELLER_RATE,
  type KstDay,
} from '@hanjeong/rules';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import { postingStatement } from '../ledger/index.ts';
import { earnPayout } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { announce } from './notices.ts';
import { presentTrade, selectTrades, type FullTrade, type PresentedTrade } from './read-trade.ts';
import type { AddressCopy } from './tables.ts';

export interface Match {
  id: string;
  productId: string;
  size: string;
  price: number;
  buyerId: string;
  sellerId: string;
  askId?: string | null;
  bidId?: string | null;
  /** Already charged, for `buyerTotal(price)`. */
  paymentId: string;
  address: AddressCopy;
  returnAddress: AddressCopy;
  storage?: { unitId: string; storageFee: number; shipsOn: KstDay; promisedDate: KstDay };
}

/** Writes the trade, its tick and its charge in one statement, since it is on the path of every purchase. */
async function insertTrade(ctx: Context, match: Match): Promise<FullTrade> {
  const { id, productId, size, price, storage } = match;
  const now = ctx.clock.now();
  const total = buyerTotal(price);
  const { rows } = await sql<FullTrade>`
    with opened as (
      insert into trades (
        id, status, product_id, size, buyer_id, seller_id, ask_id, bid_id, payment_id, price, buyer_fee, shipping_fee,
        seller_rate, seller_fee, address, return_address, storage_unit_id, storage_fee, ships_on, promised_date,
        seller_ship_deadline, next_check_at, created_at, updated_at)
      select
        ${id}, ${storage ? 'shipping_to_buyer' : 'awaiting_shipment'}, ${productId}, ${size}, ${match.buyerId},
        ${match.sellerId}, ${match.askId ?? null}, ${match.bidId ?? null}, ${match.paymentId}, ${price}, ${BUYER_FEE}, ${SHIPPING_FEE},
        case when stores then ${STORAGE_SELLER_RATE}::int else ${SELLER_RATE} end,
        case when stores then ${sellerFee(price, STORAGE_SELLER_RATE)}::int else ${sellerFee(price, SELLER_RATE)} end,
        ${asJson(match.address)}, ${asJson(match.returnAddress)},
        ${storage?.unitId ?? null}, ${storage?.storageFee ?? 0}, ${storage?.shipsOn ?? null}, ${storage?.promisedDate ?? null},
        ${storage ? null : after(now, SHIP_WITHIN)}, ${storage ? null : after(now, SHIP_REMINDERS[0])}, ${now}, ${now}
      from (select exists (select from sellers where user_id = ${match.sellerId} and is_storage_seller) as stores) seller
      returning *
    ), tick as (
      insert into price_ticks (product_id, size, price, traded_at, trade_id)
      select product_id, size, price, created_at, id from opened
    ), charge as (
      ${postingStatement(ctx, [{ key: `charge:${id}`, refId: id, lines: { gateway: total, escrow: -total } }])}
    )
    select opened.*, ${productBrief('opened.productId')} as product, null as inspection, null as payout
    from opened`.execute(ctx.db);
  return rows[0] as FullTrade;
}

/** Call it in the transaction that settles the match. Returns the trade as `viewer` sees it. */
export async function openTrade(ctx: Context, match: Match, viewer: TradeRole): Promise<PresentedTrade> {
  let trade = await insertTrade(ctx, match);
  if (match.storage) {
    // The unit passed inspection at intake, so nothing is left for the payout to wait for.
    await earnPayout(ctx, trade);
    trade = await selectTrades(ctx).where('id', '=', trade.id).executeTakeFirstOrThrow();
  }
  await announce(ctx, trade, {
    buyer: match.bidId ? 'bidMatched' : 'bought',
    seller: match.storage ? 'soldFromStorage' : 'sold',
  });
  return presentTrade(ctx, trade, viewer);
}
