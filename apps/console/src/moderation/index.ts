import type { ConsolePage } from '../kit/page.ts';

export const moderationPages: ConsolePage[] = [];
