import type { Bilingual } from '../language.ts';

export const DRAW_TYPES = ['first_come', 'raffle', 'online'] as const;
export type DrawType = (typeof DRAW_TYPES)[number];

export const DRAW_TYPE_NAMES: Record<DrawType, Bilingual> = {
  first_come: { ko: '선착순', en: 'First come' },
  raffle: { ko: '응모', en: 'Raffle' },
  online: { ko: '온라인', en: 'Online' },
};

export const RELEASE_STATUSES = ['draft', 'published', 'cancelled'] as const;
export type ReleaseStatus = (typeof RELEASE_STATUSES)[number];

export const RAFFLE_OUTCOMES = ['entered', 'won', 'lost'] as const;
export type RaffleOutcome = (typeof RAFFLE_OUTCOMES)[number];

export const MAX_RETAILER_NAME = 60;
export const MAX_LINK_LENGTH = 1_000;

/** Any other scheme could run a script or open another app. */
export const isWebLink = (link: string): boolean =>
  link.length <= MAX_LINK_LENGTH && /^https?:\/\/[^\s/?#@\\\p{Cc}]+([/?#][^\s\p{Cc}]*)?$/iu.test(link);
