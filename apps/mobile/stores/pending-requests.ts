import { createDeviceStore } from './device-store';

/** A keyed request that has had no final answer. */
export interface PendingRequest {
  key: string;
  operation: string;
  request: object;
  /** The app path of the screen that can settle it. */
  link: string;
  /** When it last left the phone, by the phone's clock. */
  sentAt: number;
}

/** At most one for each intent, such as `buy`. */
export const usePendingRequests = createDeviceStore<{ byIntent: Record<string, PendingRequest | undefined> }>(
  {
    name: 'pending-requests',
    belongsTo: 'account',
    initial: { byIntent: {} },
  },
);

/** Resolves once the change is on the device. */
export async function setPending(intent: string, pending: PendingRequest | undefined): Promise<void> {
  await usePendingRequests.setState(({ byIntent }) => ({ byIntent: { ...byIntent, [intent]: pending } }));
}
