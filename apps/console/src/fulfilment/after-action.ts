import type { Read } from '@hanjeong/client/query';
import { showSuccess } from '../kit/api.ts';

const refetches: Read[] = [
  'GET /staff/trades/:id',
  'GET /staff/trade-queues',
  'GET /staff/trade-queues/:queue',
];

/** The options of a write that moves a trade on. */
export const afterAction = (done: string) => ({ refetches, onSuccess: () => showSuccess(done) });
