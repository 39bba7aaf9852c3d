import type { Inspection, ProductBrief, Trade, TradeRole } from '@hanjeong/contract';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import { inspectionOf, presentInspection } from '../inspection/index.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';
import type { TradeRow } from './tables.ts';

export type FullTrade = TradeRow & {
  product: ProductBrief;
  inspection: Inspection | null;
  payout: Trade['payout'];
};

export const selectTrades = (ctx: Context) =>
  ctx.db
    .selectFrom('trades')
    .selectAll('trades')
    .select([
      productBrief('trades.productId').as('product'),
      sql<Inspection | null>`coalesce(
        ${inspectionOf('tradeId', 'trades.id')}, ${inspectionOf('storageUnitId', 'trades.storageUnitId')})`.as(
        'inspection',
      ),
      sql<Trade['payout']>`(
        select json_build_object('amount', amount, 'owedDeducted', owed_deducted, 'status', payouts.status)
        from payouts where trade_id = trades.id)`.as('payout'),
    ]);

const BUYER_ONLY = {
  addressId: null,
  address: null,
  outboundCarrier: null,
  outboundTracking: null,
  refund: null,
};
const SELLER_ONLY = {
  inboundCarrier: null,
  inboundTracking: null,
  storageFee: null,
  payout: null,
  penalized: null,
  returnStatus: null,
  returnCarrier: null,
  returnTracking: null,
};

export const bothSidesOf = (ctx: Context, trade: FullTrade) => ({
  ...trade,
  fastDelivery: trade.storageUnitId !== null,
  addressId: trade.address.id ?? null,
  inspection: presentInspection(ctx, trade.inspection),
});

/** The parties' ids and the return address are left out here too, since a keyed request stores this answer. */
export function presentTrade(ctx: Context, trade: FullTrade, role: TradeRole) {
  return {
    ...bothSidesOf(ctx, trade),
    ...(role === 'buyer' ? SELLER_ONLY : BUYER_ONLY),
    role,
    buyerId: undefined,
    sellerId: undefined,
    returnAddress: undefined,
  };
}

export type PresentedTrade = ReturnType<typeof presentTrade>;

/** Someone else's trade is not found. */
export async function readTrade(ctx: Context, userId: string, tradeId: string): Promise<PresentedTrade> {
  const trade = found(
    await selectTrades(ctx)
      .where('id', '=', tradeId)
      .where((eb) => eb.or({ buyerId: userId, sellerId: userId }))
      .executeTakeFirst(),
  );
  return presentTrade(ctx, trade, trade.buyerId === userId ? 'buyer' : 'seller');
}
