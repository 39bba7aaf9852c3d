import { createClient, explain } from '@hanjeong/client';
import { createQueryHooks } from '@hanjeong/client/query';
import type { Tokens } from '@hanjeong/contract';
import { notifications } from '@mantine/notifications';
import { language } from './language.ts';

const STORED = 'console/refresh-token';
let accessToken: string | null = null;

export const isSignedIn = (): boolean => localStorage.getItem(STORED) !== null;

export function saveTokens(tokens: Tokens | null): void {
  const wasSignedIn = isSignedIn();
  accessToken = tokens?.accessToken ?? null;
  if (tokens) localStorage.setItem(STORED, tokens.refreshToken);
  else localStorage.removeItem(STORED);
  // A fresh page keeps nothing that the last person saw.
  if (wasSignedIn !== isSignedIn()) location.reload();
}

export const api = createClient({
  baseUrl: location.origin,
  language: () => language,
  tokens: {
    accessToken: () => accessToken,
    refreshToken: () => localStorage.getItem(STORED),
    save: saveTokens,
  },
});

export const showFailure = (error: unknown): void =>
  void notifications.show({ color: 'red', message: explain(error, language) });
export const showSuccess = (message: string): void => void notifications.show({ message });

export const { queryClient, refetch, useRead, usePages, useWrite } = createQueryHooks(api, showFailure);

export function saveFile(bytes: ArrayBuffer, name: string): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([bytes])),
    download: name,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}
