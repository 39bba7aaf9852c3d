import type { Feature } from '../../services/navigation';
import { FollowStorage } from './follow-storage';

declare module '../../services/navigation' {
  interface Routes {
    StorageShipment: { requestId: string };
    StorageUnit: { unitId: string };
    StorageReturn: { unitId: string };
    StoragePricing: undefined;
  }
}

export const storage: Feature = {
  screens: {
    StorageInventory: { path: 'storage', membersOnly: true, load: () => import('./inventory-screen') },
    StorageRequest: { path: 'storage/new', membersOnly: true, load: () => import('./request-screen') },
    StorageShipment: {
      path: 'storage/requests/:requestId',
      membersOnly: true,
      load: () => import('./shipment-screen'),
    },
    StorageUnit: { path: 'storage/units/:unitId', membersOnly: true, load: () => import('./unit-screen') },
    StorageReturn: {
      path: 'storage/units/:unitId/return',
      membersOnly: true,
      load: () => import('./return-screen'),
    },
    StoragePricing: { path: 'storage/prices', membersOnly: true, load: () => import('./pricing-screen') },
  },
  Background: FollowStorage,
};
