import type { ConsolePage } from '../kit/page.ts';

export const fulfilmentPages: ConsolePage[] = [];
