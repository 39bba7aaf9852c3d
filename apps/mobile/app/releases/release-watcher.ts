import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reloadReleases } from '../../components/releases/release-cache';
import { onEveryConnect, socket, useLiveEvent } from '../../services/live';
import { openLink } from '../../services/open-link';
import { pushGateway } from '../../services/push-gateway';
import { useUserId } from '../../stores/session';
import { useLanguage } from '../../stores/settings';

const reconcile = () => void pushGateway.reconcile();

function catchUp() {
  void reloadReleases();
  reconcile();
}

/** Keeps every release on screen, and the phone's reminders, true to the server. */
export function ReleaseWatcher(): null {
  const userId = useUserId();
  const language = useLanguage();

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && reconcile());
    const stops = [
      pushGateway.onMessage((message) => {
        if (message.type === 'opened') void openLink(message.link);
        // The one that went off leaves room for the next in line.
        if (message.type === 'reminder') reconcile();
      }),
      pushGateway.watchDevice(),
      onEveryConnect(() => socket.emit('watchReleases', {}, catchUp)),
      () => foreground.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  // Reminders belong to an account and are worded in its language.
  useEffect(reconcile, [userId, language]);

  useLiveEvent('releases', ({ retimed }) => (retimed ? catchUp() : void reloadReleases()));
  useLiveEvent('releaseChoice', catchUp);
  return null;
}
