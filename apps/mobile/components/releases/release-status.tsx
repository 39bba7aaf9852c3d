import type { ReleaseEvent } from '@hanjeong/contract';
import { DAY, kstDay, phaseOf, startOfKstDay, type ReleasePhase } from '@hanjeong/rules';
import type { Palette, TYPE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useNow } from '../../services/server-time';
import { Text } from '../kit';

const COLOURS: Record<ReleasePhase, keyof Palette> = {
  unannounced: 'secondary',
  upcoming: 'blue',
  open: 'green',
  closing: 'warning',
  closed: 'secondary',
  results: 'secondary',
  cancelled: 'danger',
};

/** Where a release stands on the server's clock. It counts down by itself. */
export function ReleaseStatus({
  release,
  variant = 'chip',
}: {
  release: ReleaseEvent;
  variant?: keyof typeof TYPE;
}) {
  const t = useReleasePartText();
  const format = useFormat();
  const now = useNow();
  const phase = phaseOf(release, now);
  const until = (moment: string | null) => Date.parse(moment ?? '') - now.getTime();

  function words() {
    if (phase === 'closing') return t('closing', { clock: format.countdown(until(release.closesAt)) });
    if (phase !== 'upcoming') return t(phase);
    if (until(release.startsAt) < DAY)
      return t('startsIn', { clock: format.countdown(until(release.startsAt)) });
    const days = (startOfKstDay(release.day).getTime() - startOfKstDay(kstDay(now)).getTime()) / DAY;
    return t('startsInDays', { count: days });
  }

  return (
    <Text variant={variant} colour={COLOURS[phase]} figures>
      {words()}
    </Text>
  );
}
