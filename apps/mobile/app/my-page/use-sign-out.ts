import { confirm } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useWrite } from '../../services/api';
import { leaveAccount } from './leave-account';

export function useSignOut(from: 'this device' | 'every device') {
  const t = useMyPageText();
  const isEverywhere = from === 'every device';
  const signOut = useWrite(isEverywhere ? 'POST /auth/logout-everywhere' : 'POST /auth/logout', {
    onSuccess: leaveAccount,
    // Without a connection this device can still forget the account, and with it the only copy of its tokens.
    onError: isEverywhere ? undefined : () => void leaveAccount(),
  });
  async function ask() {
    const sure = await confirm({
      title: t(isEverywhere ? 'signOutEverywhereQuestion' : 'signOutQuestion'),
      text: t('signOutHint'),
      confirmLabel: t('signOut'),
      tone: 'danger',
      icon: 'log-out',
    });
    if (sure) signOut.mutate({});
  }
  return { ask, busy: signOut.isPending };
}
