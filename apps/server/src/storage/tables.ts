import type { CarrierCode, StorageRequestStatus, UnitStatus } from '@hanjeong/rules';
import type { ColumnType, Generated } from 'kysely';
import type { AddressFields } from '../accounts/index.ts';
import type { Json } from '../platform/database/tables.ts';

declare module '../platform/database/tables.ts' {
  interface Tables {
    storageRequests: {
      id: string;
      sellerId: string;
      label: Generated<string>;
      status: StorageRequestStatus;
      carrier: CarrierCode | null;
      trackingNumber: string | null;
      returnAddress: Json<AddressFields | null>;
      createdAt: Date;
    };
    /** A return whose charge has no answer yet. */
    pendingReturns: {
      paymentId: string;
      unitId: string;
      sellerId: string;
      requestKey: string;
      storageFee: number;
      address: Json<AddressFields>;
      requestedAt: Date;
    };
    storageUnits: {
      id: string;
      requestId: string;
      sellerId: string;
      productId: string;
      size: string;
      status: UnitStatus;
      /** True while a card call decides whether it is sold or returned. */
      claimed: Generated<boolean>;
      location: string | null;
      storedAt: Date | null;
      feeStoppedAt: Date | null;
      /** What its seller has paid towards its fee through sales that were then cancelled. */
      feePaid: Generated<number>;
      noticeDueAt: Date | null;
      returnAddress: ColumnType<AddressFields | null, never, string | null>;
      returnCarrier: CarrierCode | null;
      returnTrackingNumber: string | null;
    };
  }
}
