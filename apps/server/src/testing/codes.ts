import { ONE_TIME_CODE } from '@hanjeong/rules';
import { clientOf, type Member } from '@hanjeong/testing';
import { refusalOf, type TestServer } from './index.ts';

export const codeIn = (text = ''): string => /\b\d{6}\b/.exec(text)?.[0] ?? 'no code';

/** The latest code that the sandbox wrote to its log for an email or an E.164 number. */
export const codeSentTo = ({ logLines }: TestServer, to: string): string =>
  codeIn(
    logLines
      .map((line) => JSON.parse(line) as { to?: string; msg: string })
      .findLast((line) => line.to === to)?.msg,
  );

/** Asks for a sign-in code, after the pause between two codes, and returns it. */
export async function requestCode(server: TestServer, phone: string): Promise<string> {
  server.clock.advance(ONE_TIME_CODE.resendAfter);
  await server.guest.call('POST /auth/otp/request', { body: { phone } });
  return codeSentTo(server, phone);
}

export async function signUpByPhone(server: TestServer, phone: string, nickname: string): Promise<Member> {
  const code = await requestCode(server, phone);
  const { ticket } = await refusalOf(server.guest.call('POST /auth/otp/verify', { body: { phone, code } }));
  const tokens = await server.guest.call('POST /auth/otp/signup', {
    body: { phone, nickname, ticket: String(ticket) },
  });
  return {
    id: tokens.userId,
    email: '',
    nickname,
    tokens,
    deviceTokens: tokens,
    api: clientOf(server.url, tokens),
  };
}
