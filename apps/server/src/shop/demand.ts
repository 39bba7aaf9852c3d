import { Id } from '@hanjeong/contract';
import { after, DAY } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { z } from 'zod';
import { compact } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { limitRate } from '../platform/rate-limit.ts';
import { found, invalidInput } from '../platform/refusal.ts';

type Kind = 'search' | 'request';

const SEARCHES_KEPT = 30 * DAY;
const REQUESTS_PER_DAY = 20;
const MAX_KEY_LENGTH = 300;

/** Texts that differ only in case, spacing and punctuation count as one. */
export async function recordDemand({ db, clock }: Context, kind: Kind, text: string): Promise<void> {
  const key = compact(text).slice(0, MAX_KEY_LENGTH).toWellFormed();
  if (!key) return;
  const lastAt = clock.now();
  await db
    .insertInto('demand')
    .values({ id: newId(), kind, key, text, count: 1, lastAt })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'key']).doUpdateSet({ count: sql`demand.count + 1`, lastAt }),
    )
    .execute();
}

export async function requestProduct(ctx: Context, userId: string, text: string): Promise<void> {
  if (!compact(text)) throw invalidInput('text', 'must hold a letter or digit');
  await limitRate(ctx, `product request:${userId}`, REQUESTS_PER_DAY, DAY);
  await recordDemand(ctx, 'request', text);
}

export async function listDemand(
  { db }: Context,
  { kind, limit, cursor }: { kind: Kind; limit: number; cursor?: string },
) {
  let rows = db.selectFrom('demand').selectAll().where('kind', '=', kind);
  const last = decodeCursor(cursor, z.tuple([z.int32(), Id]));
  if (last) rows = rows.where(sql<boolean>`(count, id) < (${last[0]}::int, ${last[1]}::uuid)`);
  const page = await rows
    .orderBy('count', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(page, limit, ({ count, id }) => [count, id]);
}

export async function clearDemand({ db }: Context, id: string): Promise<void> {
  found(await db.deleteFrom('demand').where('id', '=', id).returning('id').executeTakeFirst());
}

export async function forgetOldSearches({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('demand')
    .where('kind', '=', 'search')
    .where('lastAt', '<', after(clock.now(), -SEARCHES_KEPT))
    .execute();
}
