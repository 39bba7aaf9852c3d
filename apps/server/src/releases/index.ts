import type { ServerModule } from '../platform/module.ts';

export const releasesModule: ServerModule = {};
