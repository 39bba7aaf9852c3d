import type { DrawType, KstDay, Language, RaffleOutcome, ReleaseStatus, ReminderKind } from '@hanjeong/rules';

export interface ReleaseRow {
  id: string;
  productId: string;
  retailerName: string;
  drawType: DrawType;
  day: KstDay;
  /** Null while only the day is announced. */
  startsAt: Date | null;
  closesAt: Date | null;
  resultsAt: Date | null;
  url: string | null;
  banner: boolean;
  status: ReleaseStatus;
  /** When a draft publishes itself. */
  publishAt: Date | null;
  publishedAt: Date | null;
  movedAt: Date | null;
  previousDay: KstDay | null;
  previousStartsAt: Date | null;
  /** Goes up with every change but that of `alertCount`. */
  revision: number;
  alertCount: number;
  updatedAt: Date;
}

export type NoticeKind = ReminderKind | 'published' | 'moved' | 'cancelled';

declare module '../platform/database/tables.ts' {
  interface Tables {
    releaseEvents: ReleaseRow;
    releaseAlerts: { releaseEventId: string; userId: string; createdAt: Date };
    raffleEntries: { userId: string; releaseEventId: string; outcome: RaffleOutcome };
    releaseNotices: {
      releaseEventId: string;
      kind: NoticeKind;
      dueAt: Date;
      expiresAt: Date;
      /** The audience is told in order of id, a batch at a time. */
      reachedUserId: string | null;
    };
    sentReminders: { releaseEventId: string; kind: ReminderKind; userId: string; sentAt: Date };
    brandFollows: { brandId: string; userId: string };
    releaseCalendars: { id: string; userId: string; language: Language };
  }
}
