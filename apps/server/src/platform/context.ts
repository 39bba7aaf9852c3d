import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Tables } from './database/tables.ts';
import type { FileStore } from './files/file-store.ts';
import type { Signals } from './live/signals.ts';
import type { Settings } from './settings.ts';

export type Mode = 'demo' | 'sandbox' | 'live';

/** What every use case works with. Inside `inTransaction`, `db` is that transaction. */
export interface Context {
  db: Kysely<Tables>;
  clock: Clock;
  mode: Mode;
  settings: Settings;
  dataDir: string;
  log: Logger;
  files: FileStore;
  signals: Signals;
  /** A 32-byte key for one purpose, derived from the server's secret. */
  keyFor(purpose: string): Buffer;
  /** Runs the action once the transaction has committed, or at once outside one. */
  afterCommit(action: () => void): void;
  /** The server's own context, outside any transaction. */
  root: Context;
}

/** Joins the caller's transaction if there is one. */
export async function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);
  const actions: (() => void)[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, afterCommit: (action) => void actions.push(action) }));
  for (const action of actions) action();
  return result;
}

/** State that one server keeps in memory, such as a queue or a gateway, made on first use. */
export function perServer<T>(create: (root: Context) => T): (ctx: Context) => T {
  const made = new WeakMap<Context, T>();
  return ({ root }) => {
    if (!made.has(root)) made.set(root, create(root));
    return made.get(root) as T;
  };
}
