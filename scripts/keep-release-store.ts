// Run once for each release: keeps a small store and its backup, which every later version must open.
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { create } from 'tar';
import { writeBackup } from '../apps/server/src/backup/write-backup.ts';
import { startTestServer } from '../apps/server/src/testing/index.ts';
import { fillStore, readBack } from '../apps/server/src/testing/sample-store.ts';
import manifest from '../package.json' with { type: 'json' };

const file = `apps/server/src/testing/released/${manifest.version}.tar.br`;
if (existsSync(file)) throw new Error(`${file} is kept already`);

const folder = mkdtempSync(join(tmpdir(), 'hanjeong-release-'));
const server = await startTestServer({
  settings: { DATA_DIR: join(folder, 'store'), DATABASE_URL: '', SECRET_KEY: '' },
});
const people = await fillStore(server);
writeFileSync(
  join(folder, 'contents.json'),
  JSON.stringify({ people, seen: await readBack(server, people) }),
);
await writeBackup(server.ctx, join(folder, 'backup'));
await server.stop();

mkdirSync(dirname(file), { recursive: true });
await create({ file, cwd: folder, portable: true, brotli: true }, ['contents.json', 'store', 'backup']);
rmSync(folder, { recursive: true });
