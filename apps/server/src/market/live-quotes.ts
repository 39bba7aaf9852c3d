import { setTimeout as sleep } from 'node:timers/promises';
import { Id } from '@hanjeong/contract';
import { z } from 'zod';
import { perServer, type Context } from '../platform/context.ts';
import { onEvent, type LiveServer, type LiveSocket } from '../platform/live/sockets.ts';
import { readQuotes } from './read-product.ts';

const ROOM = 'product:';
const MAX_WATCHES = 20;
const SHORTEST_PAUSE = 100;

const Watch = z.object({ productId: Id.toLowerCase() });

const serving = perServer<{ io?: LiveServer }>(() => ({}));

/** The products that someone connected to this process has open. */
export const watchedProductIds = (ctx: Context): string[] =>
  [...(serving(ctx).io?.sockets.adapter.rooms.keys() ?? [])]
    .filter((room) => room.startsWith(ROOM))
    .map((room) => room.slice(ROOM.length));

async function watch(ctx: Context, socket: LiveSocket, productId: string) {
  const room = ROOM + productId;
  const others = [...socket.rooms].filter((joined) => joined.startsWith(ROOM) && joined !== room);
  for (const oldest of others.slice(0, 1 - MAX_WATCHES)) void socket.leave(oldest);
  // Joining before reading leaves no gap in which a change could be missed.
  await socket.join(room);
  const snapshot = await readQuotes(ctx, productId);
  if (snapshot) socket.emit('quotes', snapshot);
  else await socket.leave(room);
}

export function serveQuotes(io: LiveServer, ctx: Context): void {
  serving(ctx).io = io;
  const changedAgain = new Map<string, boolean>();
  const isWatched = (productId: string) => io.sockets.adapter.rooms.has(ROOM + productId);

  /** The first change goes at once. Those that follow go together, after a pause that grows with the audience. */
  async function broadcast(productId: string) {
    do {
      changedAgain.set(productId, false);
      const quotes = await readQuotes(ctx, productId);
      const start = performance.now();
      if (quotes) io.to(ROOM + productId).emit('quotes', quotes);
      await sleep(Math.max(SHORTEST_PAUSE, 3 * (performance.now() - start)), undefined, { ref: false });
    } while (changedAgain.get(productId) && isWatched(productId));
  }

  ctx.signals.on('quotes', (productId) => {
    if (!isWatched(productId)) return;
    if (changedAgain.has(productId)) return void changedAgain.set(productId, true);
    broadcast(productId)
      .catch((err: unknown) => ctx.log.warn({ err, productId }, 'quotes were not broadcast'))
      .finally(() => changedAgain.delete(productId));
  });
  io.on('connection', (socket) => {
    onEvent(ctx, socket, 'watch', Watch, ({ productId }) => watch(ctx, socket, productId));
    onEvent(ctx, socket, 'unwatch', Watch, ({ productId }) => socket.leave(ROOM + productId));
  });
}
