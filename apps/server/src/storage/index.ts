import type { ServerModule } from '../platform/module.ts';

export {
  claimUnit,
  findUnits,
  listUnits,
  releaseUnit,
  restoreUnit,
  sellUnit,
  unlistUnits,
} from './move-units.ts';

export const storageModule: ServerModule = {};
