import { isOneTimeCode, mobileNumber } from '@hanjeong/rules';
import { z } from 'zod';
import { Moment } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Email, Nickname, Password, Tokens } from './sign-in.ts';

const OneTimeCode = z.string().trim().refine(isOneTimeCode, 'must be 6 digits');

const MobileNumber = z
  .string()
  .max(40, { abort: true })
  .refine((typed) => mobileNumber(typed) !== null, 'must be a Korean mobile number')
  .overwrite((typed) => mobileNumber(typed) ?? typed);

/** The password again, or a code from `POST /me/confirmation-code`. */
export const IdentityProof = z.union([
  z.object({ password: z.string().max(128) }),
  z.object({ code: OneTimeCode }),
]);
export type IdentityProof = z.output<typeof IdentityProof>;

export const IDENTITY_REFUSALS = ['wrong_password', 'wrong_code', 'code_expired'] as const;

const CodeSent = z.object({ expiresAt: Moment });
const SENDING_REFUSALS = ['method_unavailable', 'code_not_sent'] as const;

export const identityEndpoints = {
  'GET /auth/methods': {
    summary: 'Which ways in that need a sender this server offers',
    access: 'public',
    response: z.object({ phone: z.boolean(), passwordReset: z.boolean() }),
  },
  'POST /auth/otp/request': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: MobileNumber }),
    response: CodeSent,
    refusals: SENDING_REFUSALS,
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in with the code. A new number gets `nickname_needed` with a ticket',
    access: 'public',
    body: z.object({ phone: MobileNumber, code: OneTimeCode }),
    response: Tokens,
    refusals: ['wrong_code', 'code_expired', 'nickname_needed'],
  },
  'POST /auth/otp/signup': {
    summary: 'Create the account of a verified number, within 15 minutes',
    access: 'public',
    body: z.object({ phone: MobileNumber, ticket: z.string().max(100), nickname: Nickname }),
    response: Tokens,
    refusals: ['wrong_code', 'code_expired', 'nickname_taken', 'blocked_word'],
  },
  'POST /auth/password/request': {
    summary: 'Mail a reset code. The answer is the same for an unknown email',
    access: 'public',
    body: z.object({ email: Email }),
    response: CodeSent,
    refusals: SENDING_REFUSALS,
  },
  'POST /auth/password/reset': {
    summary: 'Set a new password with the mailed code, and end every other sign-in',
    access: 'public',
    body: z.object({ email: Email, code: OneTimeCode, password: Password }),
    response: Tokens,
    refusals: ['wrong_code', 'code_expired'],
  },
  'POST /auth/logout-everywhere': { summary: 'End every sign-in of this account', access: 'member' },
  'PUT /me/password': {
    summary: 'Change the password, and end every other sign-in',
    access: 'member',
    body: z.object({ currentPassword: z.string().max(128), password: Password }),
    refusals: ['wrong_password'],
  },
  'POST /me/confirmation-code': {
    summary: "Send a code to the account's phone or email, to confirm a deletion or a new payout account",
    access: 'member',
    response: CodeSent,
    refusals: SENDING_REFUSALS,
  },
} as const satisfies Endpoints;
