import { createClient, tokensInMemory, type Client } from '@hanjeong/client';
import type { Tokens } from '@hanjeong/contract';
import type { StaffRole } from '@hanjeong/rules';

export const TEST_PASSWORD = 'a long test password';

export interface MemberOptions {
  nickname?: string;
  roles?: StaffRole[];
  /** With no address, card or payout account. */
  bare?: boolean;
  /** With TEST_PASSWORD. Hashing it takes time, so others have none. */
  withPassword?: boolean;
}

export interface MemberRecord {
  id: string;
  email: string;
  nickname: string;
  tokens: Tokens;
  /** A second sign-in, for an app or a browser to use. */
  deviceTokens: Tokens;
}

export interface Member extends MemberRecord {
  api: Client;
}

export const clientOf = (baseUrl: string, tokens: Tokens | null = null): Client =>
  createClient({ baseUrl, tokens: tokensInMemory(tokens) });
