import { z } from 'zod';
import { ById, Id, page, PageQuery, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

export const StyleAuthor = z.object({ id: Id, nickname: z.string(), photoUrl: z.string().nullable() });
export type StyleAuthor = Wire<typeof StyleAuthor>;

/** `followed` says whether the caller follows them. */
const StylePerson = StyleAuthor.extend({ bio: z.string(), followed: z.boolean() });

const StyleProfile = StylePerson.extend({
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  blocked: z.boolean(),
});
export type StyleProfile = Wire<typeof StyleProfile>;

const Following = z.object({ followed: z.boolean(), followerCount: z.int() });
const peopleList = {
  access: 'optional',
  params: ById,
  query: PageQuery,
  response: page(StylePerson),
} as const;

export const peopleEndpoints = {
  'GET /users/:id/profile': {
    summary: "A member's public profile",
    access: 'optional',
    params: ById,
    response: StyleProfile,
  },
  'GET /users/:id/followers': { summary: 'Who follows a member, latest first', ...peopleList },
  'GET /users/:id/following': { summary: 'Whom a member follows, latest first', ...peopleList },
  'PUT /users/:id/follow': {
    summary: 'Follow a member',
    access: 'member',
    params: ById,
    response: Following,
    refusals: ['not_for_oneself', 'follow_limit', 'style_suspended'],
  },
  'DELETE /users/:id/follow': {
    summary: 'Stop following',
    access: 'member',
    params: ById,
    response: Following,
  },
  'PUT /users/:id/block': {
    summary: 'Block a member in the style feed, both ways. Trades are not affected',
    access: 'member',
    params: ById,
    refusals: ['not_for_oneself'],
  },
  'DELETE /users/:id/block': { summary: 'Unblock a member', access: 'member', params: ById },
  'GET /me/blocks': {
    summary: 'The members whom the caller has blocked',
    access: 'member',
    query: PageQuery,
    response: page(StyleAuthor),
  },
  'GET /style/people': {
    summary: 'Members whose nickname starts with `q`',
    access: 'optional',
    query: PageQuery.extend({ q: text(1, 40) }),
    response: page(StylePerson),
  },
  'GET /style/suggested-people': {
    summary: 'Up to 10 authors of popular posts whom the caller does not follow',
    access: 'optional',
    response: z.object({ items: z.array(StylePerson) }),
  },
  'GET /me/style': {
    summary: 'Whether the caller may post',
    access: 'member',
    response: z.object({ termsAccepted: z.boolean(), suspended: z.boolean() }),
  },
} as const satisfies Endpoints;
