import type { ServerModule } from '../platform/module.ts';

export const marketModule: ServerModule = {};
