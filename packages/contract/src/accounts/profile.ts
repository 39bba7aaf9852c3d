import { DELETION_BLOCKERS, LANGUAGES, MAX_BIO_LENGTH } from '@hanjeong/rules';
import { z } from 'zod';
import { text } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { PhotoUrl } from '../media.ts';
import { IDENTITY_REFUSALS, IdentityProof } from './identity.ts';
import { Nickname, User } from './sign-in.ts';

export const ProfileChanges = z
  .object({
    nickname: Nickname,
    bio: text(0, MAX_BIO_LENGTH),
    /** An unused upload of one's own, or null for the default avatar. */
    photoUrl: PhotoUrl.nullable(),
    /** Mail and SMS are worded in it. */
    language: z.enum(LANGUAGES),
  })
  .partial();
export type ProfileChanges = z.output<typeof ProfileChanges>;

export const profileEndpoints = {
  'PATCH /me': {
    summary: 'Change the nickname, bio, photo or language',
    access: 'member',
    body: ProfileChanges,
    response: User,
    refusals: ['nickname_taken', 'blocked_word', 'photo_unavailable'],
  },
  'GET /me/overview': {
    summary: 'How many open bids and asks, wishes and stored units the user has',
    access: 'member',
    response: z.object({ bids: z.int(), asks: z.int(), wishes: z.int(), storedUnits: z.int() }),
  },
  'GET /me/deletion': {
    summary: 'What stands in the way of deleting the account',
    access: 'member',
    response: z.object({ blockers: z.array(z.object({ code: z.enum(DELETION_BLOCKERS), count: z.int() })) }),
  },
  'DELETE /me': {
    summary: 'Delete the account: cancel its bids and asks, erase its profile and hide its posts',
    access: 'member',
    body: IdentityProof,
    refusals: [...IDENTITY_REFUSALS, 'deletion_blocked'],
  },
} as const satisfies Endpoints;
