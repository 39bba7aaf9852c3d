import { useEffect } from 'react';
import { confirm } from '../../components/kit';
import { useRequestText } from '../../locales/requests';
import { navigationRef } from '../../services/navigation';
import { openLink } from '../../services/open-link';
import { whenHydrated } from '../../stores/device-store';
import { usePendingRequests } from '../../stores/pending-requests';
import { currentUserId } from '../../stores/session';

async function offerToCheck() {
  await whenHydrated(usePendingRequests);
  const pending = Object.values(usePendingRequests.getState().byIntent).find(Boolean);
  if (!pending || !currentUserId()) return;
  const [path = ''] = pending.link.split('?');
  // A reloaded web page may be that very screen.
  if (navigationRef.getCurrentRoute()?.path?.includes(path.slice(1))) return;
  const t = useRequestText.now;
  const question = {
    title: t('leftOpen'),
    text: t('leftOpenHint'),
    confirmLabel: t('check'),
    cancelLabel: t('later'),
  };
  if (await confirm({ ...question, tone: 'warning', icon: 'time' })) await openLink(pending.link);
}

/** At launch, leads back to a request that the last run sent without getting an answer. */
export function UnconfirmedRequests() {
  useEffect(() => {
    if (navigationRef.isReady()) return void offerToCheck();
    return navigationRef.addListener('ready', () => void offerToCheck());
  }, []);
  return null;
}
