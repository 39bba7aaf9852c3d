import type { Language } from '@hanjeong/rules';
import { launchServer, type LaunchedServer, type Member } from '@hanjeong/testing';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../app/app';
import { queryClient } from '../services/api';
import { navigationRef } from '../services/navigation';
import { openLink } from '../services/open-link';
import { useConnection } from '../stores/connection';
import { forgetAccount, saveTokens, useAccessToken } from '../stores/session';
import { useSettings } from '../stores/settings';
import { useWelcome } from '../stores/welcome';
import { dropConnections, network, relay, startRelay } from './network';

/** Runs the real server for this test file. Call it at the top level; the result gives the server inside tests. */
export function serverForTests(settings?: Record<string, string>) {
  let server: LaunchedServer;
  beforeAll(async () => {
    server = await launchServer(settings);
    network.serverPort = Number(server.url.split(':').at(-1));
    await startRelay();
  });
  afterEach(async () => {
    closeApp();
    network.connected = true;
    await forgetAccount();
  });
  afterAll(async () => {
    dropConnections();
    relay.close();
    await server.stop();
  });
  return Object.assign(() => server, {
    /** Takes the phone off the network. */
    disconnect() {
      network.connected = false;
      dropConnections();
    },
    reconnect: () => void (network.connected = true),
  });
}

let unmount: (() => void) | undefined;

/** Ends the app as a kill would: what is stored on the device stays. */
export function closeApp(): void {
  unmount?.();
  unmount = undefined;
  queryClient.clear();
  useAccessToken.setState({ accessToken: null });
  useConnection.setState(useConnection.getInitialState());
}

/** Starts the whole app, in English unless told otherwise. Without `as`, the device keeps whoever is signed in. */
export async function openApp({
  as,
  path,
  language = 'en',
  firstLaunch = false,
}: { as?: Member; path?: string; language?: Language; firstLaunch?: boolean } = {}): Promise<void> {
  useSettings.setState({ language });
  useWelcome.setState({ seen: !firstLaunch });
  // Cached answers would otherwise leave timers that keep Jest alive.
  queryClient.setDefaultOptions({
    queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  if (as) await saveTokens(as.deviceTokens);
  ({ unmount } = render(<App />));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (path) await act(() => openLink(path));
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Tries to leave typed text behind, which must raise the question, and answers it. */
export async function leaveAnd(answer: 'Keep editing' | 'Discard', leaveBy = 'Back'): Promise<void> {
  // A sheet's backdrop has the same name as its button.
  const [exit] = await screen.findAllByRole('button', { name: leaveBy });
  fireEvent.press(exit!);
  await screen.findByText('Discard what you typed?');
  await press(answer);
}
