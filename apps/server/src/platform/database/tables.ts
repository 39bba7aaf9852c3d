import type { ColumnType } from 'kysely';

/** A jsonb column: read as `T`, written through `asJson`. */
export type Json<T> = ColumnType<T, string, string>;
export const asJson = (value: unknown): string => JSON.stringify(value);

/** Each module adds the tables that it owns, in its `tables.ts`. */
export interface Tables {
  storeFacts: { name: string; value: string };
  requestKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    status: number | null;
    body: ColumnType<unknown, string | undefined, string>;
    createdAt: Date;
  };
  rateLimits: { subject: string; attempts: number; resetsAt: Date };
  staffActions: {
    id: string;
    staffId: string;
    action: string;
    subjectId: string | null;
    details: Json<unknown>;
    createdAt: Date;
  };
}
