import type { ReleaseEvent } from '@hanjeong/contract';
import { closeOf, DAY, DRAW_TYPE_NAMES, MINUTE } from '@hanjeong/rules';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useNow } from '../../services/server-time';
import { Badge } from '../kit';

const NEW_FOR = DAY;
const OUTCOME_TONES = { entered: 'blue', won: 'green', lost: 'neutral' } as const;

/** The draw type, then what changed lately and what the user marked. */
export function ReleaseBadges({ release }: { release: ReleaseEvent }) {
  const t = useReleasePartText();
  const { language } = useFormat();
  const now = useNow(MINUTE);
  const { drawType, status, moved, publishedAt, outcome } = release;
  const isAhead = status === 'published' && now < closeOf(release);
  const isNew = publishedAt !== null && now.getTime() - Date.parse(publishedAt) < NEW_FOR;
  return (
    <>
      <Badge label={DRAW_TYPE_NAMES[drawType][language]} />
      {isAhead && moved && <Badge label={t('moved')} tone="warning" />}
      {isAhead && !moved && isNew && <Badge label={t('new')} tone="green" />}
      {outcome && <Badge label={t(outcome)} tone={OUTCOME_TONES[outcome]} />}
    </>
  );
}
