import type { Server as HttpServer } from 'node:http';
import type { ClientEvents, ServerEvents } from '@hanjeong/contract';
import { Server, type Socket } from 'socket.io';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Topics } from './signals.ts';

export type LiveServer = Server<ClientEvents, ServerEvents>;
export type LiveSocket = Socket<ClientEvents, ServerEvents>;

const MAX_MESSAGE_BYTES = 4_096;
const MAX_MESSAGES_PER_WINDOW = 200;
const MAX_UNSENT_PACKETS = 500;
const WINDOW = 10_000;

export const userRoom = (userId: string) => `user:${userId}`;

/** Tells every process, after the transaction commits. */
export function signal<Topic extends keyof Topics>(ctx: Context, topic: Topic, payload: Topics[Topic]): void {
  ctx.afterCommit(() => ctx.signals.send([topic, payload]));
}

/** Sends an event to a room's sockets on every process, after the transaction commits. */
export function emitTo<Event extends keyof ServerEvents>(
  ctx: Context,
  room: string,
  event: Event,
  payload: Parameters<ServerEvents[Event]>[0],
): void {
  signal(ctx, 'emit', { room, event, payload });
}

/** Handles a client's event. A malformed one is ignored; the handler's result goes to the acknowledgement, if any. */
export function onEvent<Shape extends z.ZodType>(
  ctx: Context,
  socket: LiveSocket,
  event: keyof ClientEvents,
  shape: Shape,
  handle: (request: z.output<Shape>) => unknown,
): void {
  (socket as Socket).on(event, (sent: unknown, reply: unknown) => {
    const request = shape.safeParse(sent);
    if (!request.success) return;
    Promise.resolve()
      .then(() => handle(request.data))
      .then((result) => void (typeof reply === 'function' && (reply as (result: unknown) => void)(result)))
      .catch((err: unknown) => ctx.log.error({ err, event }, 'socket event failed'));
  });
}

/** Drops a socket that floods the server or stops reading. A well-behaved client reconnects and gets a snapshot. */
function bound(connection: LiveSocket['conn']) {
  function drop() {
    connection.close(true);
    // Closing alone waits for an answer that such a client does not give.
    connection.request.socket.destroy();
  }
  let windowStart = 0;
  let messages = 0;
  connection.on('packet', () => {
    if (performance.now() - windowStart > WINDOW) [windowStart, messages] = [performance.now(), 0];
    if (++messages > MAX_MESSAGES_PER_WINDOW) drop();
  });
  let unsent = 0;
  connection.on('drain', () => (unsent = 0));
  connection.on('packetCreate', () => {
    if (++unsent > MAX_UNSENT_PACKETS) drop();
  });
}

export function serveSockets(
  ctx: Context,
  http: HttpServer,
  userIdOf: (accessToken: string) => Promise<string | undefined>,
): LiveServer {
  const io: LiveServer = new Server(http, {
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });
  io.engine.on('connection', bound);
  io.on('connection', (socket) => {
    let latest = 0;
    onEvent(
      ctx,
      socket,
      'identify',
      z.object({ accessToken: z.string().max(200).nullable() }),
      async ({ accessToken }) => {
        const turn = ++latest;
        for (const room of socket.rooms) if (room.startsWith(userRoom(''))) void socket.leave(room);
        const userId = accessToken ? await userIdOf(accessToken) : undefined;
        if (userId && turn === latest) await socket.join(userRoom(userId));
        return userId !== undefined;
      },
    );
  });
  ctx.signals.on('emit', ({ room, event, payload }) => {
    if (io.sockets.adapter.rooms.has(room)) (io as Server).to(room).emit(event, payload);
  });
  // Clients reconnect by themselves, and every subscription starts with a snapshot.
  ctx.signals.on('resync', () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });
  return io;
}
