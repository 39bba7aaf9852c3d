import type { ReleaseEvent } from '@hanjeong/contract';
import { isOver } from '@hanjeong/rules';
import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { showFailure } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { pushGateway } from '../../services/push-gateway';
import { useNow } from '../../services/server-time';
import { useOnline } from '../../stores/connection';
import { useUserId } from '../../stores/session';
import { confirm, Toggle } from '../kit';
import { showEverywhere } from './release-cache';

let hasExplained = false;

/** Once a launch is enough: the alert works either way. */
async function explainIfBlocked() {
  const permission = await pushGateway.permission();
  if (hasExplained || permission === 'granted' || permission === 'unavailable') return;
  hasExplained = true;
  const wantsSettings = await confirm({
    title: useReleasePartText.now('blockedTitle'),
    text: useReleasePartText.now('blockedText'),
    icon: 'notifications-off',
    confirmLabel: useCommonText.now('openSettings'),
    cancelLabel: useReleasePartText.now('notNow'),
  });
  if (wantsSettings) await openSettings();
}

/** The notify switch. It is gone once the release is over. */
export function AlertToggle({ release }: { release: ReleaseEvent }) {
  const t = useReleasePartText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const online = useOnline();
  const now = useNow();
  const change = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `alert ${release.id}` },
    mutationFn: (on: boolean) => pushGateway.setReleaseAlert(release.id, on),
    onSuccess(changed) {
      showEverywhere(changed);
      if (changed.alert) void explainIfBlocked();
    },
    onError: showFailure,
  });
  if (isOver(release, now)) return null;
  return (
    <Toggle
      label={t('toggle', { product: format.name(release.product), retailer: release.retailerName })}
      value={change.isPending ? change.variables : release.alert}
      disabled={!online}
      onChange={(on) => (isGuest ? navigation.navigate('SignIn') : change.mutate(on))}
    />
  );
}
