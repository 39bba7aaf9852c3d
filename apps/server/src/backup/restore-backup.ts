import { createReadStream, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql, type Kysely } from 'kysely';
import { migrations } from '../migrations/index.ts';
import { migrate } from '../platform/database/migrate.ts';
import type { Tables } from '../platform/database/tables.ts';
import { diskStore } from '../platform/files/disk-store.ts';
import { openStore } from '../platform/open-store.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { readSecret, secretPath, writeSecret } from '../platform/server-secret.ts';
import type { Settings } from '../platform/settings.ts';
import { listTables, Manifest, manifestPath, mediaPath, tablePath } from './layout.ts';

const ROWS_PER_INSERT = 2_000;

function readBackup(folder: string) {
  try {
    return {
      manifest: Manifest.parse(JSON.parse(readFileSync(manifestPath(folder), 'utf8'))),
      secret: readSecret(folder),
    };
  } catch {
    throw new OperatorError(
      `${folder} is not a whole backup: its manifest.json or secret.key is missing or unreadable.`,
    );
  }
}

async function loadTable(
  db: Kysely<Tables>,
  { name, columns }: { name: string; columns: string },
  path: string,
): Promise<number> {
  const table = sql.table(name);
  let count = 0;
  async function insert(lines: string[]) {
    count += lines.length;
    await sql`
      insert into ${table} (${sql.raw(columns)}) overriding system value
      select ${sql.raw(columns)} from jsonb_populate_recordset(null::${table}, ${`[${lines.join()}]`})`.execute(
      db,
    );
  }
  // The rows already show what the triggers did.
  await sql`alter table ${table} disable trigger user`.execute(db);
  await sql`truncate ${table}`.execute(db);
  await pipeline(createReadStream(path), createGunzip(), async (text) => {
    const batch: string[] = [];
    for await (const line of createInterface({ input: Readable.from(text) })) {
      if (batch.push(line) === ROWS_PER_INSERT) await insert(batch.splice(0));
    }
    await insert(batch);
  });
  await sql`alter table ${table} enable trigger user`.execute(db);
  return count;
}

/** Foreign keys are dropped for the load, and adding them again checks every row. */
async function loadTables(db: Kysely<Tables>, folder: string, manifest: Manifest) {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  for (const { drop } of keys) await sql.raw(drop).execute(db);
  for (const table of await listTables(db)) {
    const count = await loadTable(db, table, tablePath(folder, table.name)).catch(
      (error: Error) => error.message,
    );
    if (count !== manifest.rowCounts[table.name]) {
      throw new OperatorError(
        `The backup is damaged in the table ${table.name} (${typeof count === 'string' ? count : 'rows are missing'}). Nothing was restored.`,
      );
    }
  }
  for (const { add } of keys) await sql.raw(add).execute(db);
  for (const [name, value] of Object.entries(manifest.sequences))
    await sql`select setval(${name}, ${value})`.execute(db);
}

/** Fills a store that was never used. A failed restore leaves it so, and can be run again. */
export async function restoreBackup(settings: Settings, folder: string): Promise<Manifest> {
  const { manifest, secret } = readBackup(folder);
  if (manifest.migrations.some((name) => !(name in migrations)))
    throw new OperatorError('This backup was written by a newer hanjeong. Upgrade to restore it.');
  if ((settings.DATABASE_URL || settings.SECRET_KEY) && settings.SECRET_KEY !== secret) {
    throw new OperatorError(
      `Setting SECRET_KEY: set it to the contents of ${secretPath(folder)}, and keep it for the server.`,
    );
  }
  const { db, files, dataDir, close } = await openStore(settings);
  try {
    for (const { name } of await listTables(db)) {
      const isUsed =
        ['store_facts', 'users', 'products'].includes(name) &&
        (await sql`select from ${sql.table(name)} limit 1`.execute(db)).rows.length > 0;
      if (isUsed)
        throw new OperatorError(
          'A restore needs a new database, and this one is in use. Choose another DATA_DIR or DATABASE_URL.',
        );
    }
    const copies = diskStore(mediaPath(folder));
    for (const name of manifest.files) {
      const bytes = await copies.get(name);
      if (!bytes)
        throw new OperatorError(`The backup is damaged: media/${name} is missing. Nothing was restored.`);
      await files.put(name, bytes);
    }
    if (!settings.SECRET_KEY) writeSecret(dataDir, secret);
    // Rows load into the schema that they were written in, and are then migrated like any store.
    await migrate(
      db,
      Object.fromEntries(Object.entries(migrations).filter(([name]) => manifest.migrations.includes(name))),
    );
    await db
      .withoutPlugins()
      .transaction()
      .execute((db) => loadTables(db, folder, manifest));
    await migrate(db, migrations);
    await sql`analyze`.execute(db);
    return manifest;
  } finally {
    await close();
  }
}
