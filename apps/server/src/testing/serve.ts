// The server behind `launchServer`: the product, plus routes that make fixtures and move its clock.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { printAddresses, stopRequested } from '../cli/serve.ts';
import { userRoom } from '../platform/live/sockets.ts';
import { readSettings } from '../platform/settings.ts';
import { startServer, type RunningServer } from '../start-server.ts';
import { makeMember, makeProduct } from './fixtures.ts';
import { scratchStore } from './scratch-store.ts';

const store = await scratchStore();
let offset = 0;

const server: RunningServer = await startServer({
  settings: readSettings({ DATABASE_POOL_SIZE: '10', ...process.env, ...store.settings }),
  mode: 'sandbox',
  clock: { now: () => new Date(Date.now() + offset) },
  beforeListening(ctx, app) {
    const control = <Body>(action: string, handle: (body: Body) => unknown) =>
      app.post(
        `/test/${action}`,
        { schema: { hide: true } },
        async ({ body }) => (await handle(body as Body)) ?? {},
      );
    control('member', (options: object) => makeMember(ctx, options));
    control('product', async (options: object) => ({ id: await makeProduct(ctx, options) }));
    control('sweep', () => server.sweep());
    control('clock', ({ time, milliseconds = 0 }: { time?: string; milliseconds?: number }) => {
      offset = time ? Date.parse(time) - Date.now() : offset + milliseconds;
    });
    control('push', async ({ userId, count, bytes }: { userId: string; count: number; bytes: number }) => {
      const payload = { notificationId: 'x'.repeat(bytes) };
      for (let sent = 0; sent < count; sent++, await nextTurn())
        ctx.signals.deliver(['emit', { room: userRoom(userId), event: 'inbox', payload }]);
    });
    control(
      'sql',
      async ({ text, values }: { text: string; values: unknown[] }) =>
        (await ctx.db.executeQuery(CompiledQuery.raw(text, values))).rows,
    );
  },
});
printAddresses(server);
await stopRequested();
await server.stop();
await store.remove();
