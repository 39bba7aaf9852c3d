import type { ResponseOf } from '@hanjeong/contract';
import { createDeviceStore } from './device-store';

/** Home's last answer and its time by the server's clock, for opening offline. It is the same for everyone. */
export const useLastHome = createDeviceStore<{ last: { lists: ResponseOf<'GET /home'>; at: number } | null }>(
  {
    name: 'home',
    belongsTo: 'device',
    initial: { last: null },
  },
);
