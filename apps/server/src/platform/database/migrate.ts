import { Migrator, sql, type Kysely } from 'kysely';
import { OperatorError } from '../operator-error.ts';
import type { Tables } from './tables.ts';

/** SQL by migration name. Kysely runs them in name order, in one transaction, under an advisory lock. */
export type Migrations = Record<string, string>;

export async function migrate(database: Kysely<Tables>, migrations: Migrations): Promise<void> {
  const db = database.withoutPlugins();
  const steps = Object.fromEntries(
    Object.entries(migrations).map(([name, statements]) => [
      name,
      { up: async (step: Kysely<unknown>) => void (await sql.raw(statements).execute(step)) },
    ]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(steps) },
  }).migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new OperatorError('This database was written by a newer hanjeong. Upgrade to open it.');
  }
  if (error) throw error as Error;
}
