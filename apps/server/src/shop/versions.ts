import { sql } from 'kysely';
import { perServer, type Context } from '../platform/context.ts';

/** What the shop remembers is filed under these: the catalog's version, and popularity's. */
export interface Versions {
  version: number;
  popularityVersion: number;
}

export const VERSION_COLUMNS = sql`
  (select version from catalog_version) version, (select version from popularity_version) popularity_version`;

export const readVersions = async ({ db }: Context): Promise<Versions> =>
  (await sql<Versions>`select ${VERSION_COLUMNS}`.execute(db)).rows[0] as Versions;

const lastSeen = perServer((): { versions?: Versions } => ({}));

/**
 * Saves asking for the versions first. `work` runs on those last seen and reports the true ones, which it selects
 * along with its quotes. If they have moved, it runs again on the true ones.
 */
export async function onCurrentVersions<Result extends { quotes: Versions }>(
  ctx: Context,
  work: (versions: Versions) => Promise<Result>,
): Promise<Result> {
  const memory = lastSeen(ctx);
  const assumed = memory.versions ?? (await readVersions(ctx));
  const result = await work(assumed);
  const { version, popularityVersion } = result.quotes;
  memory.versions = { version, popularityVersion };
  const haveHeld = version === assumed.version && popularityVersion === assumed.popularityVersion;
  return haveHeld ? result : work({ version, popularityVersion });
}
