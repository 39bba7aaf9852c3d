import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Signal, Signals } from './signals.ts';

const CHANNEL = 'hanjeong';
const NOTIFY_BYTES = 7_500;
const BATCH_PAUSE = 15;
const RECONNECT_PAUSE = 500;

/** Packs signals into as few NOTIFY payloads as fit. */
function pack(sender: string, signals: Iterable<string>): string[] {
  const batches: string[][] = [];
  let bytes = Infinity;
  for (const signal of signals) {
    const size = Buffer.byteLength(signal) + 1;
    if (bytes + size > NOTIFY_BYTES) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1)?.push(signal);
    bytes += size;
  }
  return batches.map((batch) => `["${sender}",${batch.join(',')}]`);
}

/** Carries signals between processes over LISTEN and NOTIFY, on a connection of its own. */
export async function relaySignals(
  signals: Signals,
  connectionString: string,
  log: Logger,
): Promise<() => Promise<void>> {
  const self = randomUUID();
  let client: pg.Client | null = null;
  let waiting = new Set<string>();
  let flushing: Promise<void> | null = null;
  let stopped = false;

  async function listen() {
    const next = new pg.Client({ connectionString, keepAlive: true });
    next.on('error', (err) => log.warn({ err }, 'signal connection lost'));
    next.on('notification', ({ payload = '[]' }) => {
      const [sender, ...received] = JSON.parse(payload) as [string, ...Signal[]];
      if (sender !== self) for (const signal of received) signals.deliver(signal);
    });
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    next.once('end', () => void reconnect());
    client = next;
    if (stopped) await next.end();
  }

  async function reconnect() {
    client = null;
    while (!stopped && !client) await listen().catch(() => sleep(RECONNECT_PAUSE));
    if (!stopped) signals.send(['resync', null]);
  }

  async function flush() {
    await Promise.resolve();
    while (waiting.size > 0) {
      const payloads = pack(self, waiting);
      waiting = new Set();
      await client
        ?.query(`select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`, [payloads])
        .catch((err: unknown) => log.warn({ err }, 'signals were not relayed'));
      await sleep(BATCH_PAUSE);
    }
    flushing = null;
  }

  await listen();
  signals.relay = (signal) => {
    waiting.add(JSON.stringify(signal));
    flushing ??= flush();
  };
  return async () => {
    await flushing;
    stopped = true;
    await client?.end();
  };
}
