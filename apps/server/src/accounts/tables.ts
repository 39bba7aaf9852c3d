import type { Language, StaffRole } from '@hanjeong/rules';
import type { Generated } from 'kysely';

declare module '../platform/database/tables.ts' {
  interface Tables {
    users: {
      id: string;
      nickname: string;
      nicknameKey: string;
      email: string | null;
      phone: string | null;
      passwordHash: string | null;
      photoUrl: string | null;
      bio: Generated<string>;
      language: Generated<Language>;
      roles: Generated<StaffRole[]>;
      createdAt: Date;
      deletedAt: Date | null;
      /** Set while a deleted member's trade and payment records still say who they were. */
      recordsKeptUntil: Date | null;
    };
    sessions: {
      id: string;
      userId: string;
      refreshDigest: string;
      previousRefreshDigest: string | null;
      rotatedAt: Date;
    };
    accessTokens: { digest: string; sessionId: string; expiresAt: Date };
    oneTimeCodes: { subject: string; signature: string; tries: number; expiresAt: Date };
    addresses: {
      id: string;
      userId: string;
      recipient: string;
      phone: string;
      postcode: string;
      line1: string;
      line2: string;
      isDefault: boolean;
    };
  }
}
