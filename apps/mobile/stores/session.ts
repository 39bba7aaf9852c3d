import type { Tokens } from '@hanjeong/contract';
import { create } from 'zustand';
import { clearAccountState, createDeviceStore } from './device-store';

interface Session {
  /** Whose state is on this device. It outlasts an expired sign-in, so that their drafts do. */
  ownerId: string | null;
  refreshToken: string | null;
}

export const useSession = createDeviceStore<Session>({
  name: 'session',
  belongsTo: 'device',
  initial: { ownerId: null, refreshToken: null },
});

/** Kept in memory only. */
export const useAccessToken = create<{ accessToken: string | null }>(() => ({ accessToken: null }));

const userIdOf = ({ ownerId, refreshToken }: Session) => (refreshToken ? ownerId : null);

export const currentUserId = (): string | null => userIdOf(useSession.getState());

/** Null for a guest. */
export const useUserId = (): string | null => useSession(userIdOf);

/** Stores a sign-in or a refresh. Null means that the server ended the sign-in. */
export async function saveTokens(tokens: Tokens | null): Promise<void> {
  const { ownerId } = useSession.getState();
  if (tokens && ownerId && ownerId !== tokens.userId) await clearAccountState();
  useAccessToken.setState({ accessToken: tokens?.accessToken ?? null });
  await useSession.setState({
    ownerId: tokens?.userId ?? ownerId,
    refreshToken: tokens?.refreshToken ?? null,
  });
}

/** Leaves nothing of the account on the device. */
export async function forgetAccount(): Promise<void> {
  useAccessToken.setState({ accessToken: null });
  await useSession.setState({ ownerId: null, refreshToken: null });
  await clearAccountState();
}
