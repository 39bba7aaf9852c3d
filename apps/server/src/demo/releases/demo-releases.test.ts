import { addDays, after, DAY, kstDay, MINUTE, weekStartOf } from '@hanjeong/rules';
import { afterAll, expect, test } from 'vitest';
import { addProducts } from '../../catalog/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { demoReleases } from './index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function act() {
  for (const actor of demoReleases.actors ?? []) await actor.run(server.ctx);
  const from = addDays(weekStartOf(kstDay(server.clock.now())), -7);
  return (await server.guest.call('GET /releases', { query: { from, to: addDays(from, 34) } })).items;
}

test('the demo keeps five weeks full, starts with a release minutes away, and announces more', async () => {
  const product = { brand: { nameEn: 'Northfield' }, category: 'sneakers' } as const;
  await addProducts(
    server.ctx,
    Array.from({ length: 300 }, (_, index) => ({ ...product, nameEn: `Court ${index}` })),
  );
  const atStart = await act();
  expect(new Set(atStart.map(({ day }) => day)).size).toBe(35);
  expect(atStart.map(({ startsAt }) => startsAt)).toContain(
    after(server.clock.now(), 6 * MINUTE).toISOString(),
  );
  for (let turn = 0; turn < 5; turn++) await act();
  expect((await act()).length).toBeGreaterThan(atStart.length);

  server.clock.advance(100 * DAY);
  expect(new Set((await act()).map(({ day }) => day)).size).toBe(35);
});
