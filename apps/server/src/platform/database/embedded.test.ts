import fs from 'node:fs';
import { join } from 'node:path';
import { clientOf, HANJEONG, spawnServer } from '@hanjeong/testing';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { onPostgres, scratchStore, startTestServer } from '../../testing/index.ts';
import { inTransaction } from '../context.ts';

const server = await startTestServer();
afterAll(server.stop);
const { db } = server.ctx;

test('values read alike on both engines', async () => {
  const { rows } = await sql`
    select count(*) as count, sum(5::bigint) as total, '2027-01-06'::date as day, ${['a', 'b,"']}::text[] as list,
      ${Buffer.from([0, 255])}::bytea as bytes, ${new Date(0)}::timestamptz as moment`.execute(db);
  expect(rows).toEqual([
    {
      count: 1,
      total: 5,
      day: '2027-01-06',
      list: ['a', 'b,"'],
      bytes: Buffer.from([0, 255]),
      moment: new Date(0),
    },
  ]);
});

test('a query never joins the open transaction of another request', async () => {
  const failing = inTransaction(server.ctx, async ({ db }) => {
    await db.insertInto('storeFacts').values({ name: 'undone', value: '' }).execute();
    await sql`select 1 / ${0}::int`.execute(db);
  });
  const other = db.insertInto('storeFacts').values({ name: 'kept', value: '' }).execute();
  await Promise.all([expect(failing).rejects.toThrow('division by zero'), other]);
  expect(await db.selectFrom('storeFacts').select('name').where('value', '=', '').execute()).toEqual([
    { name: 'kept' },
  ]);
});

describe.skipIf(onPostgres)('the embedded store', () => {
  test('a commit reaches the disk before it is acknowledged', async () => {
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsync.mockRestore());
    await db.insertInto('storeFacts').values({ name: 'durable', value: 'yes' }).execute();
    expect(fsync).toHaveBeenCalled();
  });

  test('a loop of queries lets timers run', async () => {
    let fired = false;
    setTimeout(() => (fired = true), 1);
    for (let turn = 0; turn < 200 && !fired; turn += 1) await sql`select 1`.execute(db);
    expect(fired).toBe(true);
  });

  test('the sweep vacuums a table with many dead rows', async () => {
    await sql`insert into rate_limits select n::text, 1, 'epoch' from generate_series(1, 500) n`.execute(db);
    await server.sweep('drop old records', 'vacuum');
    const { rows } =
      await sql`select vacuum_count, n_dead_tup from pg_stat_user_tables where relname = 'rate_limits'`.execute(
        db,
      );
    expect(rows).toEqual([{ vacuumCount: 1, nDeadTup: 0 }]);
  });

  test('a second process is refused, and after a kill the next start opens the data by itself', async () => {
    const store = await scratchStore();
    onTestFinished(store.remove);
    const serve = () =>
      spawnServer([HANJEONG, 'serve', '--sandbox'], { ...store.settings, LOG_LEVEL: 'error' });
    const first = await serve();
    const tokens = await clientOf(first.url).call('POST /sandbox/accounts');
    await expect(serve()).rejects.toThrow('in use by another hanjeong process');
    await first.stop('SIGKILL');
    const second = await serve();
    const me = await clientOf(second.url, tokens).call('GET /me').finally(second.stop);
    expect(me.id).toBe(tokens.userId);
    expect(fs.statSync(join(store.settings.DATA_DIR, 'secret.key')).mode & 0o077).toBe(0);
  });
});
