import { hash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '@hanjeong/testing';
import { migrations } from '../migrations/index.ts';
import { openEmbedded } from '../platform/database/embedded.ts';
import { createDatabase } from '../platform/database/engine.ts';
import { migrate } from '../platform/database/migrate.ts';
import { PACKAGE_ROOT } from '../platform/package-root.ts';

const CACHE = join(PACKAGE_ROOT, 'node_modules', '.cache');
const EMPTY_DATABASE = join(CACHE, `hanjeong-database-${hash('sha1', JSON.stringify(migrations))}`);

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Creating and migrating an embedded database takes seconds, so tests copy an empty one. */
async function emptyDatabase(): Promise<string> {
  if (!existsSync(EMPTY_DATABASE)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(join(CACHE, 'draft-'));
    const db = createDatabase(await openEmbedded(draft));
    await migrate(db, migrations).finally(() => db.destroy());
    if (existsSync(EMPTY_DATABASE)) rmSync(draft, { recursive: true });
    else renameSync(draft, EMPTY_DATABASE);
  }
  return EMPTY_DATABASE;
}

/** Settings for an empty store: on the PostgreSQL of TEST_DATABASE_URL, or else embedded. */
export async function scratchStore(clusterUrl = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hanjeong-test-'));
  const database = clusterUrl ? await scratchDatabase(clusterUrl) : undefined;
  if (!database) cpSync(await emptyDatabase(), join(DATA_DIR, 'database'), { recursive: true });
  return {
    settings: { DATA_DIR, ...database?.settings },
    async remove() {
      await database?.drop();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
