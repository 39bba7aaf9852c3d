import { DAY, MINUTE } from '@hanjeong/rules';
import { auditBooks } from '../apps/server/src/operations/index.ts';
import { deleteAccount, tendAccount, visitAndLeave } from './accounts.ts';
import { audit } from './auditor.ts';
import { lookAround, viewProduct } from './browsing.ts';
import { advanceTrade, payDebt, sendPayouts, waivePoint } from './fulfilment.ts';
import { editCalendar, followRelease } from './releases.ts';
import { changeOwnWords, publishPost, reactToPost, relate, reportAndModerate } from './style.ts';
import { changeOrder, placeOrder, takeOrder } from './trading.ts';
import { archiveOrRestore, editHoliday, editProduct } from './upkeep.ts';
import { manageUnit, requestStorage, takeInParcel } from './warehouse.ts';
import type { World } from './world.ts';

const SPAN = 150 * DAY;
const CHECKPOINTS = 5;
/** Longer than a card hold lasts. */
const OUTAGE = 8 * DAY;
const MAX_SETTLING_ROUNDS = 100;

function sweep(world: World) {
  const { server, random } = world;
  world.operations += 1;
  return random.chance(0.2) ? Promise.all([server.sweep(), server.sweep()]) : server.sweep();
}

/** What may happen next, each with its weight. */
const ACTIONS: [number, (world: World) => Promise<unknown>][] = [
  [280, (world) => placeOrder(world, 'ask')],
  [220, (world) => placeOrder(world, 'bid')],
  [220, changeOrder],
  [95, (world) => takeOrder(world, 'ask')],
  [55, (world) => takeOrder(world, 'bid')],
  [750, advanceTrade],
  [15, requestStorage],
  [15, takeInParcel],
  [80, manageUnit],
  [130, (world) => world.repeat()],
  [7, sweep],
  [5, sendPayouts],
  [10, payDebt],
  [8, waivePoint],
  [1200, viewProduct],
  [400, lookAround],
  [8, publishPost],
  [130, reactToPost],
  [8, changeOwnWords],
  [40, relate],
  [5, reportAndModerate],
  [8, editCalendar],
  [50, followRelease],
  [3, archiveOrRestore],
  [3, editProduct],
  [2, editHoliday],
  [30, tendAccount],
  [1, deleteAccount],
  [1, visitAndLeave],
];
const DRAW = ACTIONS.flatMap(([weight, action]) => Array.from({ length: weight }, () => action));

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

async function actUntil(world: World, operations: number, longestPause: number) {
  const { random, server } = world;
  while (world.operations < operations) {
    server.clock.advance(random.int(1, longestPause));
    await random.pick(DRAW)(world);
  }
}

/** Acts one request at a time, so that a seed replays the run. Throws at the first fault. */
export async function simulate(
  world: World,
  operations: number,
  onCheckpoint: () => void = () => undefined,
): Promise<void> {
  const longestPause = Math.ceil((2 * SPAN) / operations);
  try {
    for (let checkpoint = 1; checkpoint <= CHECKPOINTS; checkpoint += 1) {
      await actUntil(world, (operations * (checkpoint - 0.5)) / CHECKPOINTS, longestPause);
      world.server.clock.advance(OUTAGE);
      await actUntil(world, (operations * checkpoint) / CHECKPOINTS, longestPause);
      await check(world);
      onCheckpoint();
    }
  } catch (cause) {
    throw new Error(`Operation ${world.operations}: ${(cause as Error).message}`, { cause });
  }
}
