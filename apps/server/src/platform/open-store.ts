import { join, resolve } from 'node:path';
import { sql } from 'kysely';
import { pino, type DestinationStream } from 'pino';
import type { Mode } from './context.ts';
import { createDatabase } from './database/engine.ts';
import { lockDirectory } from './database/lock-directory.ts';
import { openPostgres } from './database/postgres.ts';
import { diskStore } from './files/disk-store.ts';
import { OperatorError } from './operator-error.ts';
import type { Settings } from './settings.ts';

/** Locks and connects to the database and files that the settings name, and changes nothing in them. */
export async function openStore(settings: Settings, mode?: Mode, logTo: DestinationStream = process.stderr) {
  const { DATABASE_URL } = settings;
  const dataDir = resolve(settings.DATA_DIR ?? join('.hanjeong', mode === 'demo' ? 'demo' : 'data'));
  // A database error's detail quotes the row, which may hold personal data.
  const log = pino(
    { level: settings.LOG_LEVEL, redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true } },
    logTo,
  );
  const files = settings.S3_URL
    ? await (await import('./files/s3-store.ts')).s3Store(settings)
    : diskStore(join(dataDir, 'media'));
  if (DATABASE_URL) {
    const db = createDatabase(openPostgres(DATABASE_URL, settings.DATABASE_POOL_SIZE, log));
    await sql`select 1`.execute(db).catch(async (error: NodeJS.ErrnoException) => {
      await db.destroy();
      throw new OperatorError(`Setting DATABASE_URL: cannot connect (${error.message || error.code}).`);
    });
    return { db, files, dataDir, log, close: () => db.destroy() };
  }
  const { openEmbedded } = await import('./database/embedded.ts');
  const unlock = lockDirectory(dataDir);
  const db = createDatabase(await openEmbedded(join(dataDir, 'database')));
  return { db, files, dataDir, log, close: () => db.destroy().finally(unlock) };
}
