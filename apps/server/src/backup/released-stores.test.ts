import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../platform/settings.ts';
import { onPostgres, scratchStore, startTestServer } from '../testing/index.ts';
import { readBack } from '../testing/sample-store.ts';
import { restoreBackup } from './restore-backup.ts';

// Each archive is what a release really wrote, made by scripts/keep-release-store.ts. Never make one again.
const RELEASES = join(import.meta.dirname, '..', 'testing', 'released');

test.each(readdirSync(RELEASES))(
  `the ${onPostgres ? 'backup' : 'embedded store'} in %s opens whole`,
  async (archive) => {
    const folder = mkdtempSync(join(tmpdir(), 'hanjeong-released-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    await extract({ file: join(RELEASES, archive), cwd: folder });
    const { people, seen } = JSON.parse(readFileSync(join(folder, 'contents.json'), 'utf8'));

    let settings: Record<string, string> = { DATA_DIR: join(folder, 'store') };
    if (onPostgres) {
      const store = await scratchStore();
      onTestFinished(store.remove);
      settings = {
        ...store.settings,
        SECRET_KEY: readFileSync(join(folder, 'backup', 'secret.key'), 'utf8'),
      };
      await restoreBackup(readSettings(settings), join(folder, 'backup'));
    }
    const server = await startTestServer({ settings });
    onTestFinished(server.stop);
    // A notification is worded when it is read, so only the facts in it have to stay.
    const inbox = seen.inbox.map(({ title: _, body, ...stored }) => ({
      ...stored,
      body: expect.stringContaining(/₩[\d,]+|Northfield/.exec(body)?.[0] ?? body),
    }));
    expect(await readBack(server, people)).toMatchObject({ ...seen, inbox });
    const { api } = await server.staff();
    const [batch] = (await api.call('GET /staff/payout-batches')).items;
    const { items: transfers } = await api.call('GET /staff/payout-batches/:id/transfers', { params: batch });
    expect(transfers).toMatchObject([{ amount: batch.total }]);
    expect(batch.count).toBe(1);
  },
);
