import type { ClientEvents, ServerEvents } from '@hanjeong/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '../config/server';
import { useConnection } from '../stores/connection';
import { useAccessToken } from '../stores/session';
import { api } from './api';

export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  transports: ['websocket'],
  autoConnect: false,
  reconnectionDelayMax: 4_000,
});

/** Asks the server whether it is there, and what time it is. */
async function probe() {
  const sentAt = Date.now();
  const health = await api.call('GET /health', { timeout: 5_000 }).catch(() => null);
  useConnection.setState(
    health
      ? { online: true, clockOffset: Date.parse(health.now) - (sentAt + Date.now()) / 2 }
      : { online: false },
  );
}

function identify() {
  const { accessToken } = useAccessToken.getState();
  if (!socket.connected) return;
  socket.emit('identify', { accessToken }, (accepted) => {
    if (accessToken && !accepted) api.refresh().catch(() => undefined);
  });
}

/** Opens the app's one connection and keeps `useConnection` true to it. Returns how to close it. */
export function connect(): () => void {
  const check = () => void probe();
  // Its default probe goes to a third party, and ours makes it needless.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });
  socket
    .on('connect', identify)
    .on('connect', check)
    .on('disconnect', check)
    .on('connect_error', check)
    .connect();
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [
    NetInfo.addEventListener(check),
    useAccessToken.subscribe(identify),
    useConnection.subscribe(({ online }, before) => {
      onlineManager.setOnline(online);
      // A socket notices a dead network late, and a new one brings fresh snapshots.
      if (!online && before.online && socket.connected) socket.io.engine.close();
    }),
    () => appState.remove(),
  ];
  return () => {
    for (const stop of stops) stop();
    socket
      .off('connect', identify)
      .off('connect', check)
      .off('disconnect', check)
      .off('connect_error', check)
      .disconnect();
  };
}

export function useLiveEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: Parameters<ServerEvents[Event]>[0]) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Parameters<ServerEvents[Event]>[0]) => handle(payload);
    (socket as Socket).on(event as string, listener);
    return () => void (socket as Socket).off(event as string, listener);
  }, [event]);
}

/** Calls `join` now if connected, and after every reconnect. Returns how to stop. */
export function onEveryConnect(join: () => void): () => void {
  if (socket.connected) join();
  socket.on('connect', join);
  return () => void socket.off('connect', join);
}
