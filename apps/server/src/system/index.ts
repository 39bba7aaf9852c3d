import { Id } from '@hanjeong/contract';
import { after, DAY, HOUR, MINUTE } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { route } from '../platform/http/route.ts';
import { findRequest, storedBodyIn } from '../platform/idempotency.ts';
import type { ServerModule } from '../platform/module.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { siteOf } from '../platform/site.ts';

const KEYS_KEPT = 30 * DAY;

async function dropOldRecords({ db, clock }: Context) {
  const now = clock.now();
  await db.deleteFrom('rateLimits').where('resetsAt', '<', now).execute();
  await db.deleteFrom('requestKeys').where('createdAt', '<', after(now, -KEYS_KEPT)).execute();
}

/** The embedded store has no autovacuum, so this does its job by the same measure. */
async function vacuumEmbedded({ db, settings }: Context) {
  if (settings.DATABASE_URL) return;
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ relname: string }>`
    select relname from pg_stat_user_tables where n_dead_tup + n_mod_since_analyze > 50 + n_live_tup / 10`.execute(
    db,
  );
  for (const { relname } of rows) await sql`vacuum analyze ${sql.table(relname)}`.execute(db);
}

export async function holdsData({ db }: Pick<Context, 'db'>): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('users')
      .select('id')
      .unionAll(db.selectFrom('brands').select('id'))
      .limit(1)
      .executeTakeFirst(),
  );
}

export const systemModule: ServerModule = {
  sweeps: [
    { name: 'drop old records', everyMs: HOUR, run: dropOldRecords },
    { name: 'vacuum', everyMs: MINUTE, run: vacuumEmbedded },
  ],
  routes: [
    route('GET /health', ({ ctx }) => ({ status: 'ok' as const, now: ctx.clock.now() })),
    route('GET /ready', async ({ ctx }) => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ready' as const };
    }),
    route('GET /site', ({ ctx }) => siteOf(ctx)),
    route('GET /requests/:key', async ({ ctx, user, params, language }) => {
      const request = await findRequest(ctx, { userId: user.id, key: params.key });
      if (!request) return { state: 'unknown' as const };
      const { status, body } = request;
      return status === null
        ? { state: 'in_progress' as const }
        : { state: 'answered' as const, status, body: storedBodyIn(language, { status, body }) };
    }),
    route('GET /staff/actions', async ({ ctx, query: { limit, cursor, subjectId } }) => {
      const before = decodeCursor(cursor, Id);
      let actions = ctx.db
        .selectFrom('staffActions')
        .leftJoin('users', 'users.id', 'staffActions.staffId')
        .selectAll('staffActions')
        .select('users.nickname as staffNickname');
      if (subjectId) actions = actions.where('subjectId', '=', subjectId);
      if (before) actions = actions.where('staffActions.id', '<', before);
      return toPage(
        await actions
          .orderBy('staffActions.id', 'desc')
          .limit(limit + 1)
          .execute(),
        limit,
        ({ id }) => id,
      );
    }),
  ],
};
