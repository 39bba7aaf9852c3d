import type { CancelCause, CarrierCode, KstDay, TradeStatus } from '@hanjeong/rules';
import type { Generated, Selectable } from 'kysely';
import type { AddressFields } from '../accounts/index.ts';
import type { Tables } from '../platform/database/tables.ts';

export type AddressCopy = AddressFields & { id?: string };

declare module '../platform/database/tables.ts' {
  interface Tables {
    trades: {
      id: string;
      number: Generated<string>;
      status: TradeStatus;
      productId: string;
      size: string;
      buyerId: string;
      sellerId: string;
      askId: string | null;
      bidId: string | null;
      paymentId: string;
      storageUnitId: string | null;
      price: number;
      buyerFee: number;
      shippingFee: number;
      sellerRate: number;
      sellerFee: number;
      storageFee: number;
      refund: number | null;
      address: Json<AddressCopy>;
      returnAddress: Json<AddressCopy>;
      shipsOn: KstDay | null;
      promisedDate: KstDay | null;
      sellerShipDeadline: Date | null;
      /** The next reminder or the deadline, while the seller has not shipped. */
      nextCheckAt: Date | null;
      overdueAt: Date | null;
      inboundCarrier: CarrierCode | null;
      inboundTracking: string | null;
      outboundCarrier: CarrierCode | null;
      outboundTracking: string | null;
      returnStatus: 'due' | 'shipped' | null;
      returnCarrier: CarrierCode | null;
      returnTracking: string | null;
      cancelCause: CancelCause | null;
      cancelReason: string | null;
      penalized: Generated<boolean>;
      createdAt: Date;
      trackedAt: Date | null;
      receivedAt: Date | null;
      shippedAt: Date | null;
      endedAt: Date | null;
      updatedAt: Date;
    };
    priceTicks: {
      id: Generated<number>;
      productId: string;
      size: string;
      price: number;
      tradedAt: Date;
      /** Null for history that was loaded without its trades. */
      tradeId: string | null;
      voided: Generated<boolean>;
    };
    /** Kept by triggers on `priceTicks`. */
    priceDays: { productId: string; day: KstDay; size: string; sales: number; turnover: number };
  }
}

export type TradeRow = Selectable<Tables['trades']>;
