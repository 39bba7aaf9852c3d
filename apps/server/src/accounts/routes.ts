import { sendersOf } from '../messaging/index.ts';
import { route } from '../platform/http/route.ts';
import { addAddress, changeAddress, listAddresses, readAddress, removeAddress } from './addresses.ts';
import { changeProfile } from './change-profile.ts';
import { confirmIdentity } from './confirm-identity.ts';
import { createUser, nicknameKey } from './create-user.ts';
import { findMembers } from './find-members.ts';
import { limitClient } from './limit-client.ts';
import { logIn } from './log-in.ts';
import { findUserId, readUser } from './read-user.ts';
import { sendCode } from './send-code.ts';
import { endSession, endSessionsOf, refreshSession, startSession } from './sessions.ts';
import { requestPasswordReset, resetPassword, setPassword } from './set-password.ts';
import { setRoles } from './set-roles.ts';
import { signInByPhone, signUpByPhone } from './sign-in-by-phone.ts';

const signInRoutes = [
  route('GET /auth/methods', ({ ctx }) => {
    const { sms, mail } = sendersOf(ctx);
    return { phone: Boolean(sms), passwordReset: Boolean(mail) };
  }),
  route('POST /auth/signup', async ({ ctx, body, language, request }) => {
    await limitClient(ctx, request, 'sign-up');
    return startSession(ctx, await createUser(ctx, { ...body, language }));
  }),
  route('POST /auth/login', async ({ ctx, body, request }) => {
    await limitClient(ctx, request, 'guess');
    return logIn(ctx, body);
  }),
  route('POST /auth/otp/request', async ({ ctx, body, language, request }) => {
    await limitClient(ctx, request, 'code');
    return sendCode(ctx, { purpose: 'sign-in', holder: body.phone }, body, language);
  }),
  route('POST /auth/otp/verify', async ({ ctx, body, request }) => {
    await limitClient(ctx, request, 'guess');
    return signInByPhone(ctx, body);
  }),
  route('POST /auth/otp/signup', async ({ ctx, body, language, request }) => {
    await limitClient(ctx, request, 'sign-up');
    return signUpByPhone(ctx, { ...body, language });
  }),
  route('POST /auth/password/request', async ({ ctx, body, language, request }) => {
    await limitClient(ctx, request, 'code');
    return requestPasswordReset(ctx, body.email, language);
  }),
  route('POST /auth/password/reset', async ({ ctx, body, request }) => {
    await limitClient(ctx, request, 'guess');
    return resetPassword(ctx, body);
  }),
  route('POST /auth/refresh', ({ ctx, body }) => refreshSession(ctx, body.refreshToken)),
  route('POST /auth/logout', ({ ctx, user }) => endSession(ctx, user.sessionId)),
  route('POST /auth/logout-everywhere', ({ ctx, user }) => endSessionsOf(ctx, user.id)),
  route('GET /users/nickname-available', async ({ ctx, query }) => ({
    available: !(await findUserId(ctx, 'nicknameKey', nicknameKey(query.nickname))),
  })),
];

const ownRoutes = [
  route('GET /me', ({ ctx, user }) => readUser(ctx, user.id)),
  route('PATCH /me', ({ ctx, user, body }) => changeProfile(ctx, user.id, body)),
  route('PUT /me/password', async ({ ctx, user, body }) => {
    await confirmIdentity(ctx, user.id, { password: body.currentPassword });
    await setPassword(ctx, user.id, body.password, user.sessionId);
  }),
  route('POST /me/confirmation-code', async ({ ctx, user, language, request }) => {
    await limitClient(ctx, request, 'code');
    return sendCode(ctx, { purpose: 'confirm', holder: user.id }, await readUser(ctx, user.id), language);
  }),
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

const staffRoutes = [
  route('GET /staff/members', ({ ctx, query }) => findMembers(ctx, query)),
  route('GET /staff/members/:id', ({ ctx, params }) => readUser(ctx, params.id)),
  route('PUT /staff/members/:id/roles', ({ ctx, params, body }) => setRoles(ctx, params.id, body.roles)),
];

export const routes = [...signInRoutes, ...ownRoutes, ...staffRoutes];
