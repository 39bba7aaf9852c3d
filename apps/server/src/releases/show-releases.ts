import type { ReleaseEvent } from '@hanjeong/contract';
import type { RaffleOutcome } from '@hanjeong/rules';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';

/** "A x B", for partners that are no brand of the catalog. A console's "Series X" is not one. */
const CROSSED_NAMES = /(?<!series|시리즈)\s[x×]\s/i;

type Figures = [
  position: [day: string, startsAt: string | null, id: string],
  alertCount: number,
  lowestAsk: number | null,
  highestBid: number | null,
  alert: boolean,
  outcome: RaffleOutcome | null,
];

/** The JSON of a release's Figures, then of its versions. Whatever else a release shows changes one of those. */
export interface ReleaseFigures {
  figures: string;
}

export const readFigures = ({ figures }: ReleaseFigures) => JSON.parse(figures) as Figures;

/** Narrow it, and pass the rows to `showReleases`. */
export const selectReleases = (ctx: Context, userId: string | null) =>
  ctx.db
    .selectFrom('releaseEvents')
    .leftJoin('productListings', 'productListings.productId', 'releaseEvents.productId')
    .select(
      sql<string>`json_build_array(
        json_build_array(day, starts_at, id), alert_count, lowest_ask, highest_bid,
        exists (select from release_alerts where release_event_id = release_events.id and user_id = ${userId}),
        (select outcome from raffle_entries where release_event_id = release_events.id and user_id = ${userId}),
        revision, (select version from catalog_version))::text`.as('figures'),
    );

export type ReleaseQuery = ReturnType<typeof selectReleases>;

const iso = (moment: Date | null) => moment?.toISOString() ?? null;

async function readFacts(ctx: Context, ids: string[]) {
  const rows = await ctx.db
    .selectFrom('releaseEvents')
    .innerJoin('products', 'products.id', 'releaseEvents.productId')
    .selectAll('releaseEvents')
    .select(['releasePrice', 'brandIds', productBrief('releaseEvents.productId').as('product')])
    .where(sql<boolean>`release_events.id = any(${ids})`)
    .execute();
  return rows.map(({ movedAt, previousDay, previousStartsAt, ...row }) => ({
    ...row,
    collaboration: row.brandIds.length > 1 || CROSSED_NAMES.test(row.product.name),
    startsAt: iso(row.startsAt),
    closesAt: iso(row.closesAt),
    resultsAt: iso(row.resultsAt),
    publishedAt: iso(row.publishedAt),
    moved:
      movedAt && previousDay
        ? { at: movedAt.toISOString(), day: previousDay, startsAt: iso(previousStartsAt) }
        : null,
  }));
}

/** Completes the rows, in their order. Only a draft that was deleted meanwhile is left out. */
export async function showReleases(ctx: Context, rows: ReleaseFigures[]) {
  const figures = rows
    .map(readFigures)
    .map(([[, , id], alertCount, lowestAsk, highestBid, alert, outcome]) => ({
      id,
      alertCount,
      lowestAsk,
      highestBid,
      alert,
      outcome,
    }));
  const facts = await readFacts(
    ctx,
    figures.map(({ id }) => id),
  );
  const byId = new Map(facts.map((release) => [release.id, release]));
  return figures.flatMap((current) => {
    const known = byId.get(current.id);
    return known ? [{ ...known, ...current } satisfies ReleaseEvent] : [];
  });
}

export async function showRelease(ctx: Context, id: string, userId: string | null) {
  const [release] = await showReleases(ctx, await selectReleases(ctx, userId).where('id', '=', id).execute());
  return found(release);
}
