import { refusalKind } from './kind.ts';

export const accountRefusals = {
  email_taken: refusalKind(409, '이미 가입된 이메일이에요.', 'This email already has an account.'),
  nickname_taken: refusalKind(409, '이미 사용 중인 닉네임이에요.', 'This nickname is taken.'),
  wrong_credentials: refusalKind(
    403,
    '이메일 또는 비밀번호가 맞지 않아요.',
    'The email or password is not right.',
  ),
  refresh_rejected: refusalKind(
    401,
    '로그인이 만료되었어요. 다시 로그인해 주세요.',
    'Your sign-in has ended. Sign in again.',
  ),
};
