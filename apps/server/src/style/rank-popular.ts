import { isDeepStrictEqual } from 'node:util';
import { after, HOUR, spreadAuthors } from '@hanjeong/rules';
import { sql } from 'kysely';
import { inTransaction, perServer, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';

const RANKED_POSTS = 500;
const REPLACED_EDITION_KEPT = 12 * HOUR;

interface Edition {
  id: number;
  postSeqs: number[];
}

const latestEdition = ({ db }: Context) => db.selectFrom('popularEditions').orderBy('id', 'desc').limit(1);

/** Freezes the present ranking as a new edition, if it differs from the last. */
export function rankPopular(ctx: Context): Promise<Edition> {
  return inTransaction(ctx, async (ctx) => {
    const { db, clock } = ctx;
    await sql`select pg_advisory_xact_lock(hashtext('rank popular'))`.execute(db);
    const hottest = await db
      .selectFrom('posts')
      .select(['seq', 'authorId'])
      .where(sql<boolean>`not hidden`)
      .orderBy('heat', 'desc')
      .orderBy('seq', 'desc')
      .limit(sql.lit(RANKED_POSTS))
      .execute();
    const postSeqs = spreadAuthors(hottest).map(({ seq }) => seq);
    const last = await latestEdition(ctx).selectAll().executeTakeFirst();
    if (last && isDeepStrictEqual(last.postSeqs, postSeqs)) return last;
    await db
      .deleteFrom('popularEditions')
      .where('replacedAt', '<', after(clock.now(), -REPLACED_EDITION_KEPT))
      .execute();
    if (last)
      await db
        .updateTable('popularEditions')
        .set({ replacedAt: clock.now() })
        .where('id', '=', last.id)
        .execute();
    return db.insertInto('popularEditions').values({ postSeqs }).returningAll().executeTakeFirstOrThrow();
  });
}

// An edition never changes, and nearly every reader is on the latest.
const remembered = perServer((): { latest?: Edition } => ({}));

/** The edition that a cursor names, or else the latest. */
export async function findEdition(ctx: Context, wanted?: number): Promise<Edition> {
  const id = wanted ?? (await latestEdition(ctx).select('id').executeTakeFirst())?.id;
  if (id === undefined) return rankPopular(ctx);
  const memory = remembered(ctx);
  if (memory.latest?.id === id) return memory.latest;
  const edition = await ctx.db
    .selectFrom('popularEditions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!edition) throw new Refusal('feed_expired');
  if (!edition.replacedAt) memory.latest = edition;
  return edition;
}
