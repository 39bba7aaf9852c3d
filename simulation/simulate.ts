import { DAY, MINUTE } from '@hanjeong/rules';
import { auditBooks } from '../apps/server/src/operations/index.ts';
import { audit } from './auditor.ts';
import { advanceTrade, deleteAccount, payDebt, sendPayouts, waivePoint } from './fulfilment.ts';
import { changeOrder, placeOrder, takeOrder } from './trading.ts';
import { manageUnit, requestStorage, takeInParcel } from './warehouse.ts';
import type { World } from './world.ts';

const SPAN = 150 * DAY;
const CHECKPOINTS = 5;
/** Longer than a card hold lasts. */
const OUTAGE = 8 * DAY;
const MAX_SETTLING_ROUNDS = 100;

const sweep = ({ server, random }: World) =>
  random.chance(0.2) ? Promise.all([server.sweep(), server.sweep()]) : server.sweep();

/** Each operation with its share, in thousandths. */
const OPERATIONS: [number, (world: World) => Promise<unknown>][] = [
  [140, (world) => placeOrder(world, 'ask')],
  [120, (world) => placeOrder(world, 'bid')],
  [130, changeOrder],
  [55, (world) => takeOrder(world, 'ask')],
  [30, (world) => takeOrder(world, 'bid')],
  [376, advanceTrade],
  [10, requestStorage],
  [10, takeInParcel],
  [50, manageUnit],
  [60, (world) => world.repeat()],
  [6, sweep],
  [3, sendPayouts],
  [5, payDebt],
  [4, waivePoint],
  [1, deleteAccount],
];
const DRAW = OPERATIONS.flatMap(([share, operation]) => Array.from({ length: share }, () => operation));

const STILL_DUE = `
  select 'checkouts' as work from checkouts
  union all select 'refunds' from refunds where refunded_at is null
  union all select 'last sales' from unquoted_sales
  union all select 'returns' from pending_returns
  union all select 'expiries' from orders where status = 'active' and expires_at <= $1
  limit 1`;

/** Lets every card call, refund and expiry be followed up, which is when the auditor's promises must hold. */
async function settle(world: World): Promise<void> {
  for (let round = 0, quiet = 0; quiet < 3; round += 1) {
    world.server.clock.advance(10 * MINUTE);
    await world.server.sweep();
    const [due] = await world.rows<{ work: string }>(STILL_DUE, world.server.clock.now());
    if (due && round >= MAX_SETTLING_ROUNDS) throw new Error(`The sweeps never caught up with ${due.work}`);
    quiet = due ? 0 : quiet + 1;
  }
}

async function check(world: World) {
  await settle(world);
  const { server, database } = world;
  const broken = await audit(database, server.clock.now());
  const ownAudit = await auditBooks(server.ctx);
  const errors = server.logLines.splice(0).filter((line) => line.includes('"level":50'));
  if (Object.keys(broken).length + ownAudit.length + errors.length > 0) {
    throw new Error(
      JSON.stringify({ broken, ownAudit: ownAudit.slice(0, 5), errors: errors.slice(0, 2) }, null, 1),
    );
  }
}

/** Runs the operations one after another, so that a seed replays them. Throws at the first fault. */
export async function simulate(
  world: World,
  operations: number,
  onCheckpoint: (done: number) => void = () => undefined,
): Promise<void> {
  const { random, server } = world;
  const stretch = Math.ceil(operations / CHECKPOINTS);
  for (let done = 1; done <= operations; done += 1) {
    try {
      server.clock.advance(random.int(1, Math.ceil((2 * SPAN) / operations)));
      if (done % stretch === Math.floor(stretch / 2)) server.clock.advance(OUTAGE);
      await random.pick(DRAW)(world);
      if (done % stretch > 0 && done < operations) continue;
      await check(world);
      onCheckpoint(done);
    } catch (cause) {
      throw new Error(`Operation ${done}: ${(cause as Error).message}`, { cause });
    }
  }
}
