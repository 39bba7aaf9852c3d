import { ApiError } from '@hanjeong/client';
import type { StaffRole } from '@hanjeong/rules';
import { clientOf, type Member, type MemberOptions } from '@hanjeong/testing';
import sharp from 'sharp';
import { io, type Socket } from 'socket.io-client';
import type { NewProduct } from '../catalog/index.ts';
import { ManualClock } from '../platform/clock.ts';
import type { Mode } from '../platform/context.ts';
import { readSettings } from '../platform/settings.ts';
import { startServer } from '../start-server.ts';
import { makeMember, makeProduct } from './fixtures.ts';
import { scratchStore } from './scratch-store.ts';

export { onPostgres, scratchStore } from './scratch-store.ts';

/** A Wednesday, 14:00 KST. */
const START = '2027-03-10T14:00:00+09:00';
const PINO_ERROR = 50;

/** The real server on loopback over an empty store. Its clock stands still, and sweeps run when called. */
export async function startTestServer({
  mode = 'sandbox',
  settings = {},
}: { mode?: Mode; settings?: Record<string, string> } = {}) {
  const store = await scratchStore();
  const clock = new ManualClock(new Date(START));
  const logLines: string[] = [];
  const sockets: Socket[] = [];
  const server = await startServer({
    settings: readSettings({ PORT: '0', DATABASE_POOL_SIZE: '10', ...store.settings, ...settings }),
    mode,
    clock,
    timedSweeps: false,
    logTo: {
      write(line) {
        logLines.push(line);
        if ((JSON.parse(line) as { level: number }).level >= PINO_ERROR) process.stderr.write(line);
      },
    },
  });
  const member = async (options?: MemberOptions): Promise<Member> => {
    const record = await makeMember(server.ctx, options);
    return { ...record, api: clientOf(server.url, record.tokens) };
  };
  return {
    ...server,
    clock,
    logLines,
    guest: clientOf(server.url),
    member,
    staff: (...roles: StaffRole[]) => member({ roles: roles.length > 0 ? roles : ['admin'] }),
    product: (chosen?: Partial<NewProduct>) => makeProduct(server.ctx, chosen),
    socket(): Socket {
      const socket = io(server.url, { transports: ['websocket'], forceNew: true });
      sockets.push(socket);
      return socket;
    },
    async stop() {
      for (const socket of sockets) socket.close();
      await server.stop();
      await store.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The body of the refusal that a request gets, with its HTTP status as `httpStatus`. */
export async function refusalOf(request: Promise<unknown>): Promise<Record<string, unknown>> {
  const outcome = await request.catch((error: unknown) => error);
  if (!(outcome instanceof ApiError))
    throw new Error(`Expected a refusal, got ${JSON.stringify(outcome)}`, { cause: outcome });
  return { httpStatus: outcome.status, ...outcome.data, code: outcome.code };
}

export function formWith(bytes: Uint8Array | string, name = 'file'): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes as BlobPart]), name);
  return form;
}

/** Uploads a small plain photo and returns its URL. */
export async function uploadPhoto({ api }: Pick<Member, 'api'>, background = '#367C39'): Promise<string> {
  const bytes = await sharp({ create: { width: 480, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return (await api.call('POST /media', { form: formWith(bytes) })).url;
}
