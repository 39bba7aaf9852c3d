import type { Operation, RequestOf, ResponseOf, Tokens } from '@hanjeong/contract';
import type { Language, RefusalCode } from '@hanjeong/rules';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError, isRefusal } from './api-error.ts';

/** Where a client keeps its sign-in. */
export interface TokenStore {
  accessToken(): string | null;
  refreshToken(): Promise<string | null> | string | null;
  /** Called with null when the server has ended the sign-in. */
  save(tokens: Tokens | null): Promise<void> | void;
}

export interface ClientOptions {
  baseUrl: string;
  tokens: TokenStore;
  language?: () => Language;
  onReachable?: (reachable: boolean) => void;
}

interface Transfer {
  signal?: AbortSignal;
  timeout?: number;
  onProgress?: (fraction: number) => void;
}

interface AnyRequest extends Transfer {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  key?: string;
  form?: FormData;
}

export type RequestArguments<Op extends Operation> =
  Record<never, never> extends RequestOf<Op>
    ? [request?: RequestOf<Op> & Transfer]
    : [request: RequestOf<Op> & Transfer];

const TIMEOUT = 10_000;
const UPLOAD_TIMEOUT = 120_000;

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError<unknown>(error)) return error;
  if (!error.response) return new ApiError(0, error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  const { status, data } = error.response;
  // A proxy's own error page carries no code.
  if (typeof data !== 'object' || data === null || !('code' in data))
    return new ApiError(status, 'unavailable');
  return new ApiError(status, data.code as RefusalCode, data);
}

export function createClient({ baseUrl, tokens, language, onReachable }: ClientOptions) {
  const http = create({
    baseURL: baseUrl,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
  let refreshing: Promise<void> | null = null;

  async function sendOnce(
    operation: string,
    request: AnyRequest,
    accessToken: string | null,
    extra?: AxiosRequestConfig,
  ) {
    const [method, path = ''] = operation.split(' ');
    const data = request.form ?? request.body;
    try {
      const response = await http.request<unknown>({
        method,
        url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(request.params?.[name] ?? '')),
        params: request.query,
        data,
        signal: request.signal,
        timeout: request.timeout ?? (request.form ? UPLOAD_TIMEOUT : TIMEOUT),
        onUploadProgress: request.onProgress && (({ progress }) => request.onProgress?.(progress ?? 0)),
        headers: {
          Authorization: accessToken ? `Bearer ${accessToken}` : undefined,
          'Accept-Language': language?.(),
          'Idempotency-Key': request.key,
          // Left alone, axios labels an empty POST, and a phone's multipart form, as URL-encoded.
          'Content-Type': request.form
            ? 'multipart/form-data'
            : data === undefined
              ? false
              : 'application/json',
        },
        ...extra,
      });
      onReachable?.(true);
      return response.status === 204 ? undefined : response.data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error instanceof ApiError && error.code !== 'timeout') onReachable?.(error.code !== 'unreachable');
      throw error;
    }
  }

  async function rotateTokens() {
    const refreshToken = await tokens.refreshToken();
    if (!refreshToken) return;
    let next: Tokens | null = null;
    try {
      next = (await sendOnce('POST /auth/refresh', { body: { refreshToken } }, null)) as Tokens;
    } catch (error) {
      if (!isRefusal(error, 'refresh_rejected')) throw error;
    }
    // The user may have signed out, or in as someone else, while the request was under way.
    if ((await tokens.refreshToken()) === refreshToken) await tokens.save(next);
  }

  /** Requests that need a new token at the same time share one refresh. */
  const refresh = () => (refreshing ??= rotateTokens().finally(() => (refreshing = null)));

  async function send(operation: string, request: AnyRequest, extra?: AxiosRequestConfig) {
    if (!tokens.accessToken()) await refresh();
    const used = tokens.accessToken();
    try {
      return await sendOnce(operation, request, used, extra);
    } catch (error) {
      if (!used || !isRefusal(error, 'unauthenticated')) throw error;
      if (tokens.accessToken() === used) await refresh();
      return sendOnce(operation, request, tokens.accessToken(), extra);
    }
  }

  return {
    call: <Op extends Operation>(operation: Op, ...[request]: RequestArguments<Op>) =>
      send(operation, request ?? {}) as Promise<ResponseOf<Op>>,
    /** Fetches an endpoint that answers with a file. */
    download: <Op extends Operation>(operation: Op, ...[request]: RequestArguments<Op>) =>
      send(
        operation,
        { timeout: UPLOAD_TIMEOUT, ...request },
        {
          responseType: 'arraybuffer',
          transformResponse: (data: ArrayBuffer, headers): unknown =>
            String(headers['content-type']).startsWith('application/json')
              ? JSON.parse(new TextDecoder().decode(data))
              : data,
        },
      ) as Promise<ArrayBuffer>,
    refresh,
  };
}

export type Client = ReturnType<typeof createClient>;

export function tokensInMemory(initial: Tokens | null = null): TokenStore {
  let current = initial;
  return {
    accessToken: () => current?.accessToken ?? null,
    refreshToken: () => current?.refreshToken ?? null,
    save: (tokens) => void (current = tokens),
  };
}
