import { SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { endServedBans } from './penalties.ts';

export { penalize, waivePoint } from './penalties.ts';
export { assertMaySell, markStorageSeller, readSeller } from './standing.ts';

export const sellersModule: ServerModule = {
  sweeps: [{ name: 'end served bans', everyMs: 10 * SECOND, run: endServedBans }],
};
