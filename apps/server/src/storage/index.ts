import { MINUTE, SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { lapseRequests } from './change-request.ts';
import { settlePendingReturns } from './return-unit.ts';
import { routes } from './routes.ts';
import { warnOfFees } from './warn-of-fees.ts';

export { eraseStorageData, storageDeletionBlockers } from './account-data.ts';
export { auditStorage } from './audit-storage.ts';
export { cancelRequest, enterRequestTracking } from './change-request.ts';
export {
  claimUnit,
  creditUnit,
  findUnits,
  listUnits,
  releaseUnit,
  restoreUnit,
  sellUnit,
  unlistUnits,
} from './move-units.ts';
export { requestStorage } from './request-storage.ts';
export { returnUnit } from './return-unit.ts';
export { sendUnitBack } from './send-unit-back.ts';
export { inspectUnit, markUnitMissing, receiveRequest } from './take-in.ts';

export const storageModule: ServerModule = {
  routes,
  sweeps: [
    { name: 'settle storage returns', everyMs: 2 * SECOND, run: settlePendingReturns },
    { name: 'lapse storage requests', everyMs: MINUTE, run: lapseRequests },
    { name: 'warn of storage fees', everyMs: MINUTE, run: warnOfFees },
  ],
};
