import type { ServerModule } from '../platform/module.ts';

export const deletionModule: ServerModule = {};
