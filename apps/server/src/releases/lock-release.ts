import type { Context } from '../platform/context.ts';
import type { ReleaseRow } from './tables.ts';

/** Edits, alerts and deliveries of one release take turns on its row. */
export const lockRelease = (ctx: Context, id: string): Promise<ReleaseRow | undefined> =>
  ctx.db.selectFrom('releaseEvents').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

/** To members, a draft does not exist. */
export const unlessDraft = <Release extends { status: string }>(release: Release | undefined) =>
  release?.status === 'draft' ? undefined : release;
