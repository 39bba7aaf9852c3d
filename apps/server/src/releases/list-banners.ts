import { addDays, kstDay } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { selectReleases, showReleases } from './show-releases.ts';

const MAX_BANNERS = 6;
const CANDIDATES = 60;
const LONGEST_OPEN_DAYS = 14;
const DAYS_AHEAD = 90;

export async function listBanners(ctx: Context) {
  const now = ctx.clock.now();
  const today = kstDay(now);
  const coming = selectReleases(ctx, null)
    .where('status', '=', 'published')
    .where('day', '>=', addDays(today, -LONGEST_OPEN_DAYS))
    .where('day', '<=', addDays(today, DAYS_AHEAD))
    .where(sql<boolean>`coalesce(closes_at > ${now}, day >= ${today})`)
    .orderBy('day')
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(CANDIDATES));
  const featured = await coming.where(sql<boolean>`banner`).execute();
  const chosen = await showReleases(ctx, featured.length > 0 ? featured : await coming.execute());
  const oneEach = chosen.filter(
    (release) => chosen.find(({ productId }) => productId === release.productId) === release,
  );
  return { items: oneEach.slice(0, MAX_BANNERS) };
}
