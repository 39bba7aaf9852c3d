import { addDays, HOUR, kstDay } from '@hanjeong/rules';
import { Fragment } from 'react';
import { useReleasePartText } from '../../locales/release-parts';
import { useRead } from '../../services/api';
import { useNow } from '../../services/server-time';
import { Band, Column, Divider } from '../kit';
import { ReleaseLine } from './release-line';

const DAYS_BACK = 7;
const DAYS_AHEAD = 365;
const MAX_LINES = 20;

/** A product's recent and coming releases, or nothing if it has none. */
export function ProductReleases({ productId, exceptId }: { productId: string; exceptId?: string }) {
  const t = useReleasePartText();
  const today = kstDay(useNow(HOUR));
  const { data } = useRead('GET /releases', {
    query: { productId, from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD), limit: MAX_LINES },
  });
  const releases = data?.items.filter(({ id }) => id !== exceptId) ?? [];
  if (releases.length === 0) return null;
  return (
    <Band title={t(exceptId ? 'otherReleases' : 'releases')}>
      <Column>
        {releases.map((release, index) => (
          <Fragment key={release.id}>
            {index > 0 && <Divider />}
            <ReleaseLine release={release} dated />
          </Fragment>
        ))}
      </Column>
    </Band>
  );
}
