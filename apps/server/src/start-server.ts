import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { authenticate } from './accounts/index.ts';
import { migrations } from './migrations/index.ts';
import { modules } from './modules.ts';
import type { Context, Mode } from './platform/context.ts';
import { createHttp } from './platform/http/create-http.ts';
import { serveSockets, type LiveServer } from './platform/live/sockets.ts';
import { openContext, type StoreOptions } from './platform/open-context.ts';
import { OperatorError } from './platform/operator-error.ts';
import { runSweeps } from './platform/run-sweeps.ts';

export interface ServerOptions extends StoreOptions {
  mode: Mode;
  host?: string;
  /** Tests turn the timers off and call `sweep` when they choose. */
  timedSweeps?: boolean;
  beforeListening?: (ctx: Context, app: FastifyInstance) => Promise<void> | void;
}

export interface RunningServer {
  ctx: Context;
  url: string;
  sockets: LiveServer['sockets'];
  /** Runs every sweep once, or those with these names. */
  sweep: (...names: string[]) => Promise<void>;
  /** Finishes the requests and sweeps under way, then closes the store. */
  stop: () => Promise<void>;
}

const sweeps = modules.flatMap((module) => module.sweeps ?? []);

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { ctx, close } = await openContext(migrations, options);
  try {
    for (const module of modules) await module.start?.(ctx);
    const app = await createHttp(
      ctx,
      modules.flatMap((module) => module.routes ?? []),
      authenticate,
    );
    const io = serveSockets(ctx, app.server, async (token) => (await authenticate(ctx, token))?.id);
    for (const module of modules) module.live?.(io, ctx);
    await options.beforeListening?.(ctx, app);
    await app
      .listen({ port: ctx.settings.PORT, host: options.host ?? '127.0.0.1' })
      .catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE'
          ? new OperatorError(`Setting PORT: ${ctx.settings.PORT} is in use. Choose another.`)
          : error;
      });
    ctx.settings.PORT = (app.server.address() as AddressInfo).port;
    const stopSweeps = options.timedSweeps === false ? undefined : runSweeps(ctx, sweeps);
    return {
      ctx,
      url: `http://127.0.0.1:${ctx.settings.PORT}`,
      sockets: io.sockets,
      async sweep(...names) {
        for (const sweep of sweeps)
          if (names.length === 0 || names.includes(sweep.name)) await sweep.run(ctx);
      },
      async stop() {
        io.engine.close();
        // A keep-alive connection that falls idle during the drain would otherwise hold it open.
        const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
        await Promise.all([app.close(), stopSweeps?.()]).finally(() => clearInterval(closingIdle));
        for (const module of modules.toReversed()) await module.stop?.(ctx);
        await close();
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
