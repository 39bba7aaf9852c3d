import type { ServerModule } from '../platform/module.ts';

export { inspectionOf, presentInspection } from './read-inspection.ts';
export { recordVerdict } from './record-verdict.ts';

export const inspectionModule: ServerModule = {};
