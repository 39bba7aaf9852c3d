import { createClient, explain } from '@hanjeong/client';
import { createQueryHooks } from '@hanjeong/client/query';
import { SERVER_URL } from '../config/server';
import { useConnection } from '../stores/connection';
import { currentUserId, saveTokens, useAccessToken, useSession, useUserId } from '../stores/session';
import { currentLanguage, useSettings } from '../stores/settings';
import { toast } from './toast';

export const api = createClient({
  baseUrl: SERVER_URL,
  language: currentLanguage,
  onReachable: (online) => useConnection.setState({ online }),
  tokens: {
    accessToken: () => useAccessToken.getState().accessToken,
    refreshToken: () => useSession.getState().refreshToken,
    save: saveTokens,
  },
});

export const showFailure = (error: unknown): void => toast.error(explain(error, currentLanguage()));

export const { queryClient, refetch, useRead, usePages, useWrite } = createQueryHooks(api, showFailure);

/** The signed-in user. For a guest it never loads. */
export const useMe = () => useRead('GET /me', {}, { enabled: useUserId() !== null });

export const useSite = () => useRead('GET /site', {}, { staleTime: Infinity }).data;

/** Photo addresses in answers are paths on our server. A local file's address passes through. */
export const absoluteUrl = (url: string): string => (url.startsWith('/') ? SERVER_URL + url : url);

let cachedFor = currentUserId();
useSession.subscribe(() => {
  if (cachedFor === currentUserId()) return;
  cachedFor = currentUserId();
  queryClient.removeQueries({ type: 'inactive' });
  // After screens have rendered for the new user, so that a guest's does not ask for a member's data.
  setTimeout(() => void queryClient.resetQueries());
});

// Some answers are worded by the server.
useSettings.subscribe(
  (next, previous) => void (next.language !== previous.language && queryClient.invalidateQueries()),
);
