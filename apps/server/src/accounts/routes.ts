import { route } from '../platform/http/route.ts';
import { addAddress, changeAddress, listAddresses, readAddress, removeAddress } from './addresses.ts';
import { createUser, nicknameKey } from './create-user.ts';
import { logIn } from './log-in.ts';
import { readUser } from './read-user.ts';
import { endSession, refreshSession, startSession } from './sessions.ts';

export const routes = [
  route('POST /auth/signup', async ({ ctx, body, language }) =>
    startSession(ctx, await createUser(ctx, { ...body, language })),
  ),
  route('POST /auth/login', ({ ctx, body }) => logIn(ctx, body)),
  route('POST /auth/refresh', ({ ctx, body }) => refreshSession(ctx, body.refreshToken)),
  route('POST /auth/logout', ({ ctx, user }) => endSession(ctx, user.sessionId)),
  route('GET /users/nickname-available', async ({ ctx, query }) => ({
    available: !(await ctx.db
      .selectFrom('users')
      .select('id')
      .where('nicknameKey', '=', nicknameKey(query.nickname))
      .executeTakeFirst()),
  })),
  route('GET /me', ({ ctx, user }) => readUser(ctx, user.id)),
  route('GET /addresses', async ({ ctx, user }) => ({
    items: await listAddresses(ctx, user.id),
    nextCursor: null,
  })),
  route('POST /addresses', async ({ ctx, user, body }) =>
    readAddress(ctx, user.id, await addAddress(ctx, user.id, body)),
  ),
  route('PUT /addresses/:id', ({ ctx, user, params, body }) => changeAddress(ctx, user.id, params.id, body)),
  route('DELETE /addresses/:id', ({ ctx, user, params }) => removeAddress(ctx, user.id, params.id)),
];
