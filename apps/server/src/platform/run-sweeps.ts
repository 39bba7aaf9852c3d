import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context.ts';
import type { Sweep } from './module.ts';

/** Runs each sweep in its own loop, so that a slow one delays no other. Returns how to stop them. */
export function runSweeps(ctx: Context, sweeps: Sweep[]): () => Promise<void> {
  const stopping = new AbortController();
  const loops = sweeps.map(async (sweep) => {
    const signal = AbortSignal.any([stopping.signal]);
    while (!stopping.signal.aborted) {
      await sweep.run(ctx).catch((err: unknown) => ctx.log.error({ err, sweep: sweep.name }, 'sweep failed'));
      await sleep(sweep.everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
