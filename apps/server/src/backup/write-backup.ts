import { createWriteStream, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql, type Kysely } from 'kysely';
import { photoFileName } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import { diskStore } from '../platform/files/disk-store.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { serverSecret, writeSecret } from '../platform/server-secret.ts';
import { holdsData } from '../system/index.ts';
import { listTables, manifestPath, mediaPath, tablePath, type Manifest } from './layout.ts';

async function writeTable(db: Kysely<Tables>, table: string, path: string): Promise<number> {
  let count = 0;
  async function* lines() {
    await sql`declare dump cursor for select to_jsonb(stored.*)::text as line from ${sql.table(table)} stored`.execute(
      db,
    );
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch 2000 from dump`.execute(db);
      if (rows.length === 0) break;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
    await sql`close dump`.execute(db);
  }
  mkdirSync(dirname(path), { recursive: true });
  await pipeline(lines, createGzip(), createWriteStream(path, { flush: true }));
  return count;
}

/** Reads every table as of one moment, so PostgreSQL can go on serving meanwhile. */
function writeTables(ctx: Context, folder: string) {
  return ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const rowCounts: Manifest['rowCounts'] = {};
      for (const { name } of await listTables(db))
        rowCounts[name] = await writeTable(db.withoutPlugins(), name, tablePath(folder, name));
      const migrations = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(
        db,
      );
      const sequences = await sql<{ name: string; value: number }>`
      select sequencename as name, last_value as value from pg_sequences
      where schemaname = current_schema() and last_value is not null`.execute(db);
      const photos = await db
        .selectFrom('photos')
        .select('id')
        .where('visibility', '!=', 'discarded')
        .execute();
      return {
        rowCounts,
        migrations: migrations.rows.map(({ name }) => name),
        sequences: Object.fromEntries(sequences.rows.map(({ name, value }) => [name, value])),
        files: photos.map(({ id }) => photoFileName(id)),
      };
    });
}

export async function writeBackup(
  ctx: Context,
  folder: string,
): Promise<Manifest & { missingFiles: string[] }> {
  if (!(await holdsData(ctx))) {
    throw new OperatorError(
      `${ctx.settings.DATABASE_URL ? 'DATABASE_URL' : ctx.dataDir} holds no store to back up.`,
    );
  }
  const secret = serverSecret(ctx.settings, ctx.dataDir);
  if (!secret)
    throw new OperatorError('Setting SECRET_KEY: needed, because a backup is of no use without it.');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);

  const { files: wanted, ...database } = await writeTables(ctx, folder);
  const copies = diskStore(mediaPath(folder));
  const [files, missingFiles]: [string[], string[]] = [[], []];
  for (const name of wanted) {
    const bytes = await ctx.files.get(name);
    if (bytes) await copies.put(name, bytes);
    (bytes ? files : missingFiles).push(name);
  }
  writeSecret(folder, secret);
  const manifest: Manifest = { format: 1, createdAt: ctx.clock.now().toISOString(), ...database, files };
  writeFileSync(manifestPath(folder), JSON.stringify(manifest, null, 1), { flush: true });
  return { ...manifest, missingFiles };
}
