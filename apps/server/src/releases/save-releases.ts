import { timesProblem } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { violates } from '../platform/database/engine.ts';
import { asJson } from '../platform/database/tables.ts';
import { emitTo } from '../platform/live/sockets.ts';
import { Refusal } from '../platform/refusal.ts';
import { isRetimed, planNotices, type ReleaseChange } from './plan-notices.ts';
import type { ReleaseRow } from './tables.ts';

export const RELEASES_ROOM = 'releases';

const TERMS = [
  'productId',
  'retailerName',
  'drawType',
  'day',
  'startsAt',
  'closesAt',
  'resultsAt',
  'url',
  'banner',
  'status',
  'publishAt',
] as const;

/** What staff decide about a release. The rest of its row follows from its history. */
export type ReleaseTerms = Pick<ReleaseRow, (typeof TERMS)[number]>;

export interface ReleaseEdit {
  /** The row as it is, locked. Left out for a new release. */
  before?: ReleaseRow;
  terms: ReleaseTerms;
}

export const sameTerms = (one: ReleaseTerms, other: ReleaseTerms): boolean =>
  TERMS.every((term) => one[term]?.valueOf() === other[term]?.valueOf());

function nextRow({ before, terms }: ReleaseEdit, now: Date): ReleaseRow {
  const problem = timesProblem(terms);
  if (problem) throw new Refusal('release_times', { problem });
  const move =
    before?.status === 'published' && isRetimed(before, terms)
      ? { movedAt: now, previousDay: before.day, previousStartsAt: before.startsAt }
      : undefined;
  return {
    id: newId(),
    movedAt: null,
    previousDay: null,
    previousStartsAt: null,
    alertCount: 0,
    ...before,
    ...terms,
    ...move,
    publishedAt: before?.publishedAt ?? (terms.status === 'draft' ? null : now),
    revision: before ? before.revision + 1 : 0,
    updatedAt: now,
  };
}

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

async function writeRows(ctx: Context, rows: ReleaseRow[]) {
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([name, value]) => [snakeCase(name), value])),
  );
  const changing = [
    ...TERMS,
    'publishedAt',
    'movedAt',
    'previousDay',
    'previousStartsAt',
    'revision',
    'updatedAt',
  ];
  await sql`
    insert into release_events select * from json_populate_recordset(null::release_events, ${asJson(records)})
    on conflict (id) do update set
      ${sql.join(changing.map((name) => sql`${sql.ref(name)} = ${sql.ref(`excluded.${name}`)}`))}`
    .execute(ctx.db)
    .catch((error: unknown) => {
      throw violates(error, 'release_listed_once') ? new Refusal('release_repeated') : error;
    });
}

/** The one way a release changes: it is written, its notices are planned, and open apps are told. Call it in a transaction. */
export async function saveReleases(ctx: Context, edits: ReleaseEdit[]): Promise<string[]> {
  if (edits.length === 0) return [];
  const now = ctx.clock.now();
  const changes: ReleaseChange[] = edits.map((edit) => ({ before: edit.before, next: nextRow(edit, now) }));
  const rows = changes.map(({ next }) => next);
  await writeRows(ctx, rows);
  const planned = await planNotices(ctx, changes);
  if (rows.some(({ status }) => status !== 'draft')) {
    const retimed = planned && changes.some(({ before }) => before?.status === 'published');
    emitTo(ctx, RELEASES_ROOM, 'releases', { retimed });
  }
  return rows.map(({ id }) => id);
}
