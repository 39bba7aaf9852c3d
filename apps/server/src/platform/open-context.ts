import { sql } from 'kysely';
import type { DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock.ts';
import type { Context, Mode } from './context.ts';
import { migrate, type Migrations } from './database/migrate.ts';
import { readFact, settleFact } from './database/store-facts.ts';
import { relaySignals } from './live/relay.ts';
import { Signals } from './live/signals.ts';
import { openStore } from './open-store.ts';
import { OperatorError } from './operator-error.ts';
import { deriveKey } from './secrets.ts';
import { serverSecret } from './server-secret.ts';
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
  const { close: closeStore, ...store } = await openStore(settings, mode, options.logTo);
  const { db, dataDir, log } = store;
  let stopRelay: (() => Promise<void>) | undefined;
  const close = async () => {
    await stopRelay?.();
    await closeStore();
  };
  try {
    await migrate(db, migrations);
    await checkLocale({ db });

    const secret = serverSecret(settings, dataDir);
    const fingerprint = secret && deriveKey(secret, 'fingerprint').toString('hex');
    if (fingerprint && (await settleFact({ db }, 'secret', fingerprint)) !== fingerprint) {
      throw new OperatorError('Setting SECRET_KEY: this database was created with another secret.');
    }
    const signals = new Signals();
    if (DATABASE_URL) stopRelay = await relaySignals(signals, DATABASE_URL, log);
    const ctx = {
      ...store,
      clock,
      mode: await settleMode({ db }, options),
      settings,
      signals,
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
