import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import { saveReleases } from './save-releases.ts';

const BATCH = 500;

export const publishDueDrafts = (outer: Context) =>
  inTransaction(outer, async (ctx) => {
    const due = await ctx.db
      .selectFrom('releaseEvents')
      .selectAll()
      .where('status', '=', sql.lit('draft'))
      .where('publishAt', '<=', ctx.clock.now())
      .limit(BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await saveReleases(
      ctx,
      due.map((before) => ({ before, terms: { ...before, status: 'published', publishAt: null } })),
    );
  });
