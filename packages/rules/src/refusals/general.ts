import { refusalKind } from './kind.ts';

export const generalRefusals = {
  invalid_input: refusalKind<{ problems: { field: string; problem: string }[] }>(
    400,
    ({ problems }) => `입력한 내용을 확인해 주세요. (${problems.map(({ field }) => field).join(', ')})`,
    ({ problems }) =>
      `Check the input. ${problems.map(({ field, problem }) => `${field}: ${problem}`).join('; ')}`,
  ),
  unauthenticated: refusalKind(401, '로그인이 필요해요.', 'Sign in to continue.'),
  forbidden: refusalKind(403, '이 작업을 할 권한이 없어요.', 'You are not allowed to do this.'),
  not_found: refusalKind(
    404,
    '찾을 수 없어요. 삭제되었거나 주소가 바뀌었을 수 있어요.',
    'This could not be found. It may have been removed.',
  ),
  too_large: refusalKind(413, '보낸 내용이 너무 커요.', 'What was sent is too large.'),
  in_progress: refusalKind(
    409,
    '아직 처리 중이에요. 잠시 후 다시 확인해 주세요.',
    'This is still being processed. Check again in a moment.',
  ),
  key_reused: refusalKind(
    422,
    '이미 다른 요청에 쓰인 요청 키예요.',
    'This idempotency key was already used for a different request.',
  ),
  wrong_state: refusalKind<{ status: string }>(
    409,
    '상태가 바뀌어 지금은 할 수 없어요.',
    'Its status has changed, so this can no longer be done.',
  ),
  rate_limited: refusalKind<{ retryAfterSeconds: number }>(
    429,
    ({ retryAfterSeconds }) =>
      `시도가 너무 많아요. ${Math.ceil(retryAfterSeconds / 60)}분 후에 다시 해 주세요.`,
    ({ retryAfterSeconds }) => `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  ),
  unavailable: refusalKind(
    503,
    '서버가 잠시 응답할 수 없어요. 곧 다시 시도해 주세요.',
    'The service is briefly unavailable. Try again shortly.',
  ),
  server_error: refusalKind(
    500,
    '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    'Something went wrong on our side. Try again shortly.',
  ),
};
