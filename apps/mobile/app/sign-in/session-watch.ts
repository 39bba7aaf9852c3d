import { wordRefusal } from '@hanjeong/rules';
import { useEffect } from 'react';
import { api, refetch, useMe } from '../../services/api';
import { navigationRef } from '../../services/navigation';
import { openLink } from '../../services/open-link';
import { toast } from '../../services/toast';
import { whenHydrated } from '../../stores/device-store';
import { useSession } from '../../stores/session';
import { currentLanguage, useLanguage } from '../../stores/settings';
import { useWelcome } from '../../stores/welcome';

/** A link that opened the app is left alone. */
async function offerSignInOnce() {
  await whenHydrated(useWelcome);
  if (useWelcome.getState().seen || !navigationRef.isReady()) return;
  useWelcome.setState({ seen: true });
  if (!useSession.getState().ownerId && navigationRef.getCurrentRoute()?.name === 'Home')
    navigationRef.navigate('SignIn');
}

/** Signing out also forgets the owner, so a token that goes alone was ended by the server. */
const watchForEndedSignIn = () =>
  useSession.subscribe(({ ownerId, refreshToken }, before) => {
    if (!ownerId || refreshToken || !before.refreshToken) return;
    toast.info(wordRefusal(currentLanguage(), 'refresh_rejected', {}));
    void openLink('/sign-in');
  });

export function SessionWatch(): null {
  useEffect(watchForEndedSignIn, []);
  useEffect(() => {
    void offerSignInOnce();
    return navigationRef.addListener('ready', () => void offerSignInOnce());
  }, []);

  // Mail and SMS follow the app's language. After a failure, the next launch tries again.
  const language = useLanguage();
  const stored = useMe().data?.language;
  useEffect(() => {
    if (!stored || stored === language) return;
    api.call('PATCH /me', { body: { language } }).then(
      () => refetch('GET /me'),
      () => undefined,
    );
  }, [language, stored]);
  return null;
}
