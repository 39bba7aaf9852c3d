import { Mutex } from 'async-mutex';
import { perServer, type Context } from '../platform/context.ts';
import type { Sweep } from '../platform/module.ts';

/** A sweep that can also be started right after a commit, so that money goes back without waiting for its timer. */
export function eagerSweep({ name, everyMs, run }: Sweep) {
  const stateOf = perServer(() => ({ turn: new Mutex(), serving: false, kicked: false }));
  return {
    name,
    everyMs,
    run: (ctx: Context) => stateOf(ctx).turn.runExclusive(() => run(ctx)),
    kick(ctx: Context): void {
      const state = stateOf(ctx);
      ctx.afterCommit(() => {
        if (!state.serving || state.kicked) return;
        state.kicked = true;
        state.turn
          .runExclusive(() => {
            state.kicked = false;
            return run(ctx.root);
          })
          .catch((err: unknown) => ctx.log.error({ err, sweep: name }, 'sweep failed'));
      });
    },
    /** A command closes its store when it is done, so only a server kicks. Stopping waits for a run under way. */
    async setServing(ctx: Context, serving: boolean): Promise<void> {
      stateOf(ctx).serving = serving;
      await stateOf(ctx).turn.runExclusive(() => undefined);
    },
  };
}
