import type { RefusalCode, StaffRole } from '@hanjeong/rules';
import type { z } from 'zod';

/** `public` ignores any token, `optional` uses one if sent, and a list names the staff roles that may call. */
export type Access = 'public' | 'optional' | 'member' | readonly StaffRole[];

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the answer is 204 or a file. */
  response?: z.ZodType;
  /** Beyond the general ones that any endpoint can give. */
  refusals?: readonly RefusalCode[];
  /** Needs an Idempotency-Key header. */
  keyed?: true;
  /** Takes multipart form data. */
  upload?: true;
  /** Answers with a file of this media type. */
  download?: string;
  /** Does not exist in live mode. */
  sandboxOnly?: true;
}

export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
