import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { sql } from 'kysely';
import { pino, type DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock.ts';
import type { Context, Mode } from './context.ts';
import { createDatabase } from './database/engine.ts';
import { lockDirectory } from './database/lock-directory.ts';
import { migrate, type Migrations } from './database/migrate.ts';
import { openPostgres } from './database/postgres.ts';
import { readFact, settleFact } from './database/store-facts.ts';
import { diskStore } from './files/disk-store.ts';
import { relaySignals } from './live/relay.ts';
import { Signals } from './live/signals.ts';
import { OperatorError } from './operator-error.ts';
import { deriveKey, randomToken } from './secrets.ts';
import type { Settings } from './settings.ts';

export interface StoreOptions {
  settings: Settings;
  /** The mode to serve in. A command that only opens the store leaves it out and gets the store's own. */
  mode?: Mode;
  clock?: Clock;
  logTo?: DestinationStream;
  /** Whether a store that was never served may be marked with `mode`. */
  checkUnmarked?: (store: Pick<Context, 'db'>) => Promise<void>;
}

export const dataDirOf = (settings: Settings, mode?: Mode): string =>
  resolve(settings.DATA_DIR ?? join('.hanjeong', mode === 'demo' ? 'demo' : 'data'));

function embeddedSecret(dataDir: string): string {
  const path = join(dataDir, 'secret.key');
  if (!existsSync(path)) writeFileSync(path, randomToken(), { mode: 0o600, flush: true });
  return readFileSync(path, 'utf8').trim();
}

async function settleMode(store: Pick<Context, 'db'>, { mode, checkUnmarked }: StoreOptions): Promise<Mode> {
  const marked = (await readFact(store, 'mode')) as Mode | undefined;
  if (!mode) return marked ?? 'live';
  if (!marked) await checkUnmarked?.(store);
  const standing = await settleFact(store, 'mode', mode);
  if (standing !== mode) {
    throw new OperatorError(
      `This is a ${standing} database and never opens as ${mode}. Choose another DATA_DIR or DATABASE_URL.`,
    );
  }
  return mode;
}

async function checkLocale({ db }: Pick<Context, 'db'>) {
  const { rows } = await sql<{
    seesHangul: boolean;
  }>`select show_trgm('한정') <> '{}' as sees_hangul`.execute(db);
  if (!rows[0]?.seesHangul) {
    throw new OperatorError(
      'Setting DATABASE_URL: search needs a UTF-8 database whose LC_CTYPE is not C. C.UTF-8 will do.',
    );
  }
}

/** Locks, opens and migrates the store. */
export async function openContext(
  migrations: Migrations,
  options: StoreOptions,
): Promise<{ ctx: Context; close: () => Promise<void> }> {
  const { settings, mode, clock = systemClock } = options;
  const { DATABASE_URL } = settings;
  if (mode && DATABASE_URL && !settings.SECRET_KEY) {
    throw new OperatorError(
      'Setting SECRET_KEY: needed with DATABASE_URL. Make one with `openssl rand -base64 32`.',
    );
  }
  const dataDir = dataDirOf(settings, mode);
  // A database error's detail quotes the row, which may hold personal data.
  const log = pino(
    { level: settings.LOG_LEVEL, redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true } },
    options.logTo ?? process.stderr,
  );
  const closers: (() => Promise<void> | void)[] = [];
  const close = async () => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  try {
    if (!DATABASE_URL) closers.push(lockDirectory(dataDir));
    const db = createDatabase(
      DATABASE_URL
        ? openPostgres(DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
        : await (await import('./database/embedded.ts')).openEmbedded(join(dataDir, 'database')),
    );
    closers.push(() => db.destroy());
    await sql`select 1`.execute(db).catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Setting DATABASE_URL: cannot connect (${error.message || error.code}).`);
    });
    await migrate(db, migrations);
    await checkLocale({ db });

    const secret = settings.SECRET_KEY ?? (DATABASE_URL ? undefined : embeddedSecret(dataDir));
    const fingerprint = secret && deriveKey(secret, 'fingerprint').toString('hex');
    if (fingerprint && (await settleFact({ db }, 'secret', fingerprint)) !== fingerprint) {
      throw new OperatorError('Setting SECRET_KEY: this database was created with another secret.');
    }
    const signals = new Signals();
    if (DATABASE_URL) closers.push(await relaySignals(signals, DATABASE_URL, log));
    const ctx = {
      db,
      clock,
      mode: await settleMode({ db }, options),
      settings,
      dataDir,
      log,
      signals,
      files: diskStore(join(dataDir, 'media')),
      afterCommit: (action) => action(),
      keyFor(purpose) {
        if (!secret) throw new OperatorError('Setting SECRET_KEY: needed for this command.');
        return deriveKey(secret, purpose);
      },
    } as Context;
    ctx.root = ctx;
    return { ctx, close };
  } catch (error) {
    await close();
    throw error;
  }
}
