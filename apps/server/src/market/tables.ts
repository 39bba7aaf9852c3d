import type { OrderCancelReason, OrderSide, OrderStatus } from '@hanjeong/rules';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';
import type { AddressFields } from '../accounts/index.ts';
import type { Json, Tables } from '../platform/database/tables.ts';

export type OrderRow = Selectable<Tables['orders']>;
export type Checkout<Kind = Intent['kind']> = Selectable<Tables['checkouts']> & { intent: { kind: Kind } };

/** What a checkout does once its card call is approved. */
export type Intent =
  | { kind: 'buy'; address: AddressFields }
  | { kind: 'sell'; address: AddressFields; price: number; unitId?: string; askId?: string }
  | { kind: 'bid'; address: AddressFields; price: number; expiresInDays: number }
  | { kind: 'raise'; price: number; expiresInDays?: number }
  | { kind: 'renew'; holdId: string };

interface OrderView {
  id: string;
  productId: string;
  size: string;
  price: number;
  status: OrderStatus;
  claimed: boolean;
  expiresAt: Date;
  createdAt: Date;
}

declare module '../platform/database/tables.ts' {
  interface Tables {
    /** The quotes of one size of one product. The row appears with that size's first order, and is its lock. */
    books: {
      id: Generated<number>;
      productId: string;
      size: string;
      lowestAsk: number | null;
      fastAsk: number | null;
      highestBid: number | null;
      /** When the first of the quoted orders expires. */
      quotesExpireAt: Date | null;
      /** These three are at most one sweep old. A product read adds the sales since. */
      lastSale: number | null;
      lastSaleAt: Date | null;
      previousSale: number | null;
      version: Generated<number>;
    };
    orders: {
      id: string;
      side: OrderSide;
      userId: string;
      bookId: number;
      productId: string;
      size: string;
      price: number;
      /** Lower is better on both sides: an ask's price, or minus a bid's. */
      rank: GeneratedAlways<number>;
      /** Breaks ties. Changing the price draws a new one. */
      turn: Generated<number>;
      status: Generated<OrderStatus>;
      cancelReason: OrderCancelReason | null;
      /** True while a checkout's card call decides whether it is matched. */
      claimed: Generated<boolean>;
      /** Where a bid is delivered or an ask returned. Dropped when the order ends. */
      address: ColumnType<AddressFields | null, string, string | null>;
      storageUnitId: string | null;
      /** A bid's hold, which also is its copy of the card. */
      paymentId: string | null;
      renewAt: Date | null;
      tradeId: string | null;
      /** When its owner was last told that it was outbid or undercut. */
      nudgedAt: Date | null;
      expiresInDays: number;
      expiresAt: Date;
      createdAt: Date;
    };
    asks: OrderView & { sellerId: string; storageUnitId: string | null };
    bids: OrderView & { buyerId: string; paymentId: string };
    /** A card call under way. Deleting the row settles it, so that happens once. */
    checkouts: {
      paymentId: string;
      bookId: number;
      orderId: string;
      userId: string;
      requestKey: string | null;
      intent: Json<Intent>;
    };
    unquotedSales: { productId: string; size: string };
  }
}
