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
import { entriesJson, postingStatement } from '../ledger/index.ts';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import type { FullTrade } from './read-trade.ts';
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

/** What only the database knows of a new trade. Reading the whole row back would cost more than writing it. */
type Found = Pick<FullTrade, 'number' | 'sellerRate' | 'sellerFee' | 'product'>;
type NewTrade = Omit<FullTrade, keyof Found>;

const newTrade = ({ storage, askId = null, bidId = null, ...match }: Match, now: Date): NewTrade => ({
  id: match.id,
  status: storage ? 'shipping_to_buyer' : 'awaiting_shipment',
  productId: match.productId,
  size: match.size,
  buyerId: match.buyerId,
  sellerId: match.sellerId,
  askId,
  bidId,
  paymentId: match.paymentId,
  price: match.price,
  buyerFee: BUYER_FEE,
  shippingFee: SHIPPING_FEE,
  address: match.address,
  returnAddress: match.returnAddress,
  storageUnitId: storage?.unitId ?? null,
  storageFee: storage?.storageFee ?? 0,
  shipsOn: storage?.shipsOn ?? null,
  promisedDate: storage?.promisedDate ?? null,
  sellerShipDeadline: storage ? null : after(now, SHIP_WITHIN),
  nextCheckAt: storage ? null : after(now, SHIP_REMINDERS[0]),
  createdAt: now,
  updatedAt: now,
  refund: null,
  overdueAt: null,
  inboundCarrier: null,
  inboundTracking: null,
  outboundCarrier: null,
  outboundTracking: null,
  returnStatus: null,
  returnCarrier: null,
  returnTracking: null,
  cancelCause: null,
  cancelReason: null,
  penalized: false,
  trackedAt: null,
  receivedAt: null,
  shippedAt: null,
  endedAt: null,
  inspection: null,
  payout: null,
});

/** The other columns start empty. */
const COPIED = [
  'id',
  'status',
  'productId',
  'size',
  'buyerId',
  'sellerId',
  'askId',
  'bidId',
  'paymentId',
  'price',
  'buyerFee',
  'shippingFee',
  'address',
  'returnAddress',
  'storageUnitId',
  'storageFee',
  'shipsOn',
  'promisedDate',
  'sellerShipDeadline',
  'nextCheckAt',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof NewTrade)[];

const insertWithTickAndCharge = compileOnce<
  NewTrade & { fee: number; storageSellerFee: number; charge: string },
  Found
>(
  (slot) => sql`
    with opened as (
      insert into trades (${sql.join(COPIED.map((name) => sql.ref(name)))}, seller_rate, seller_fee)
      select ${sql.join(COPIED.map(slot))},
        case when stores then ${STORAGE_SELLER_RATE}::int else ${SELLER_RATE} end,
        case when stores then ${slot('storageSellerFee')}::int else ${slot('fee')} end
      from (select exists (select from sellers where user_id = ${slot('sellerId')} and is_storage_seller) as stores) seller
      returning *
    ), tick as (
      insert into price_ticks (product_id, size, price, traded_at, trade_id)
      select product_id, size, price, created_at, id from opened
    ), charge as (${postingStatement(slot('charge'), slot('createdAt'))})
    select number, seller_rate, seller_fee, ${productBrief('opened.productId')} as product from opened`,
);

/** Writes the trade, its tick and its charge in one statement, since it is on the path of every purchase. */
export async function insertTrade(ctx: Context, match: Match): Promise<FullTrade> {
  const trade = newTrade(match, ctx.clock.now());
  const { id, price } = trade;
  const total = buyerTotal(price);
  const [found] = await insertWithTickAndCharge(ctx, {
    ...trade,
    fee: sellerFee(price, SELLER_RATE),
    storageSellerFee: sellerFee(price, STORAGE_SELLER_RATE),
    charge: entriesJson([{ key: `charge:${id}`, refId: id, lines: { gateway: total, escrow: -total } }]),
  });
  return { ...trade, ...(found as Found) };
}
