import { parseArgs } from 'node:util';
import { MINUTE } from '@hanjeong/rules';
import { queryOnce, startCluster } from '@hanjeong/testing';
import { startTestServer } from '../apps/server/src/testing/index.ts';
import { simulate } from './simulate.ts';
import { World } from './world.ts';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(Date.now() % 1e6) },
    operations: { type: 'string', default: '20000' },
  },
});
const [seed, operations] = [Number(values.seed), Number(values.operations)];
if (!Number.isInteger(seed) || !Number.isInteger(operations) || operations < 1) {
  console.error('--seed and --operations take whole numbers.');
  process.exit(1);
}

const cluster = await startCluster();
// Nothing crashes here, so waiting for the disk would only slow the run.
for (const setting of ['synchronous_commit', 'fsync', 'full_page_writes'])
  await queryOnce(cluster.url, `alter system set ${setting} = off`);
await queryOnce(cluster.url, 'select pg_reload_conf()');
process.env.TEST_DATABASE_URL = cluster.socketUrl;
const server = await startTestServer();
const world = new World(server, seed);
const started = performance.now();
const elapsed = () => `after ${Math.round((performance.now() - started) / 1000)} s`;
const progress = setInterval(() => console.error(`${world.operations} operations ${elapsed()}`), MINUTE);
try {
  console.log(`Seed ${seed}`);
  await world.populate(300 + Math.floor(operations / 2_000), Math.ceil(operations / 5_000) + 4);
  await simulate(world, operations, () =>
    console.log(`Every promise holds at ${world.operations} operations, ${elapsed()}`),
  );
  for (const [outcome, count] of [...world.tally].sort()) console.log(String(count).padStart(9), outcome);
} catch (error) {
  console.error(error, `\nReplay it with: npm run simulate -- --seed ${seed} --operations ${operations}`);
  process.exitCode = 1;
} finally {
  clearInterval(progress);
  await world.close();
  await server.stop();
  cluster.remove();
}
