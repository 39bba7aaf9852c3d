import {
  isFinalAnswer,
  isRefusalCode,
  wordRefusal,
  type Language,
  type RefusalCode,
  type RefusalData,
} from '@hanjeong/rules';

const SILENCE = {
  timeout: {
    ko: '서버 응답이 늦어지고 있어요. 다시 시도해 주세요.',
    en: 'The server is taking too long. Try again.',
  },
  unreachable: {
    ko: '서버에 연결할 수 없어요. 인터넷 연결을 확인해 주세요.',
    en: 'The server cannot be reached. Check your connection.',
  },
};

/** A refusal from the server, or its silence, which has status 0. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: RefusalCode | keyof typeof SILENCE,
    readonly data: Record<string, unknown> = {},
  ) {
    super(`${code}${typeof data.message === 'string' ? `: ${data.message}` : ''}`);
  }

  /** False when a keyed request should be retried under the same key. */
  get isFinal(): boolean {
    return this.status > 0 && isFinalAnswer(this.status, this.code);
  }
}

export const isRefusal = <Code extends RefusalCode>(
  error: unknown,
  code: Code,
): error is ApiError & { data: RefusalData<Code> } => error instanceof ApiError && error.code === code;

/** Words any failure for a person. */
export function explain(error: unknown, language: Language): string {
  if (!(error instanceof ApiError)) return wordRefusal(language, 'server_error', {});
  const { code, data } = error;
  if (code === 'timeout' || code === 'unreachable') return SILENCE[code][language];
  if (isRefusalCode(code)) return wordRefusal(language, code, data);
  // A server newer than this app may refuse in ways that the app has no words for.
  return typeof data.message === 'string' ? data.message : wordRefusal(language, 'server_error', {});
}
