import { LANGUAGES, MAX_BIO_LENGTH } from '@hanjeong/rules';
import { z } from 'zod';
import { text } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { PhotoUrl } from '../media.ts';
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
    refusals: ['nickname_taken', 'photo_unavailable'],
  },
} as const satisfies Endpoints;
