import type { ReleaseEvent } from '@hanjeong/contract';
import { isOver, MINUTE } from '@hanjeong/rules';
import { Band, Column, Figure, Notice, Text } from '../../components/kit';
import { phoneTime, startInKorea } from '../../components/releases/release-time';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useReleaseText } from '../../locales/releases';
import { useNow } from '../../services/server-time';

function Moment({ label, moment }: { label: string; moment: string }) {
  const part = useReleasePartText();
  const format = useFormat();
  const ownTime = phoneTime(format, moment);
  return (
    <Column>
      <Figure label={label} value={`${format.dayAndTime(moment)} KST`} />
      {ownTime && (
        <Text variant="caption" colour="secondary" align="right" figures>
          {part('yourTime', { when: ownTime })}
        </Text>
      )}
    </Column>
  );
}

export function ReleaseSchedule({ release }: { release: ReleaseEvent }) {
  const t = useReleaseText();
  const part = useReleasePartText();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { day, startsAt, closesAt, resultsAt, moved } = release;
  const startLabel = t(release.drawType === 'raffle' ? 'entryOpens' : 'starts');

  function whatMoved(before: NonNullable<typeof moved>) {
    if (before.day === day && before.startsAt === startsAt) return t('movedLater');
    if (before.day === day && !before.startsAt) return t('timeAnnounced');
    return t('movedFrom', { when: startInKorea(format, before) });
  }

  return (
    <Band title={t('schedule')}>
      {moved && !isOver(release, now) && (
        <Notice tone="warning" title={t('movedTitle')} text={whatMoved(moved)} />
      )}
      <Figure label={t('retailer')} value={release.retailerName} />
      {startsAt ? (
        <Moment label={startLabel} moment={startsAt} />
      ) : (
        <Figure label={startLabel} value={`${format.day(day)} · ${part('unannounced')}`} />
      )}
      {closesAt && <Moment label={t('closes')} moment={closesAt} />}
      {resultsAt && <Moment label={t('resultsAt')} moment={resultsAt} />}
    </Band>
  );
}
