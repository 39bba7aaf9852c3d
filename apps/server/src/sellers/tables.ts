import type { Generated } from 'kysely';

declare module '../platform/database/tables.ts' {
  interface Tables {
    /** A user has a row only once something about them differs from the defaults. */
    sellers: {
      userId: string;
      penaltyPoints: Generated<number>;
      bannedUntil: Date | null;
      isStorageSeller: Generated<boolean>;
    };
  }
}
