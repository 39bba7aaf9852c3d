import type { DeletionBlocker } from '../accounts/profile.ts';
import { refusalKind } from './kind.ts';

export const accountRefusals = {
  email_taken: refusalKind(409, '이미 가입된 이메일이에요.', 'This email already has an account.'),
  nickname_taken: refusalKind(409, '이미 사용 중인 닉네임이에요.', 'This nickname is taken.'),
  wrong_credentials: refusalKind(
    403,
    '이메일 또는 비밀번호가 맞지 않아요.',
    'The email or password is not right.',
  ),
  wrong_password: refusalKind(403, '비밀번호가 맞지 않아요.', 'The password is not right.'),
  wrong_code: refusalKind<{ triesLeft: number }>(
    403,
    ({ triesLeft }) => `인증번호가 맞지 않아요. ${triesLeft}번 더 입력할 수 있어요.`,
    ({ triesLeft }) => `The code is not right. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`,
  ),
  code_expired: refusalKind(
    403,
    '인증번호가 만료되었어요. 새 인증번호를 받아 주세요.',
    'This code no longer works. Ask for a new one.',
  ),
  code_not_sent: refusalKind(
    503,
    '인증번호를 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
    'The code could not be sent. Try again shortly.',
  ),
  method_unavailable: refusalKind(
    409,
    '지금은 이 방법으로 인증할 수 없어요. 고객센터에 문의해 주세요.',
    'Codes cannot be sent this way. Contact support.',
  ),
  nickname_needed: refusalKind<{ ticket: string }>(
    409,
    '처음 오셨네요. 닉네임을 정해 주세요.',
    'You are new here. Choose a nickname.',
  ),
  account_deleted: refusalKind(410, '탈퇴한 계정이에요.', 'This account has been deleted.'),
  too_many_addresses: refusalKind<{ max: number }>(
    409,
    ({ max }) => `주소는 ${max}개까지 저장할 수 있어요.`,
    ({ max }) => `You can save at most ${max} addresses.`,
  ),
  deletion_blocked: refusalKind<{ blockers: DeletionBlocker[] }>(
    409,
    '아직 끝나지 않은 일이 있어 탈퇴할 수 없어요.',
    'The account cannot be deleted while something is still open.',
  ),
  last_admin: refusalKind(
    409,
    '마지막 관리자예요. 다른 관리자를 먼저 지정해 주세요.',
    'This is the last admin. Make someone else an admin first.',
  ),
  refresh_rejected: refusalKind(
    401,
    '로그인이 만료되었어요. 다시 로그인해 주세요.',
    'Your sign-in has ended. Sign in again.',
  ),
};
