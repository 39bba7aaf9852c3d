import { isOneTimeCode } from '@hanjeong/rules';
import { z } from 'zod';
import type { Endpoints } from '../endpoint.ts';

export const OneTimeCode = z.string().trim().refine(isOneTimeCode, 'must be 6 digits');

/** The password again, or a code from `POST /me/confirmation-code`. */
export const IdentityProof = z.union([
  z.object({ password: z.string().max(128) }),
  z.object({ code: OneTimeCode }),
]);
export type IdentityProof = z.output<typeof IdentityProof>;

export const IDENTITY_REFUSALS = ['wrong_password', 'wrong_code', 'code_expired'] as const;

export const identityEndpoints = {} as const satisfies Endpoints;
