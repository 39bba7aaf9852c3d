import { join } from 'node:path';
import type { Category, StaffRole } from '@hanjeong/rules';
import axios from 'axios';
import { clientOf, type Member, type MemberOptions, type MemberRecord } from './member.ts';
import { REPOSITORY, spawnServer } from './server-process.ts';

export interface ProductOptions {
  brand?: { nameKo?: string; nameEn: string };
  nameKo?: string;
  nameEn?: string;
  modelNumbers?: string[];
  category?: Category;
  releasePrice?: number;
  releaseDate?: string;
  sizes?: string[];
}

/** The real server in its own process, for app and browser tests. Its clock runs, and can be moved. */
export async function launchServer(settings: Record<string, string> = {}) {
  const { url, pid, stop, log } = await spawnServer(
    [join(REPOSITORY, 'dist', 'test-server', 'serve.js')],
    settings,
  );
  const control = async <T>(action: string, body: object = {}) =>
    (await axios.post<T>(`${url}/test/${action}`, body)).data;
  const member = async (options: MemberOptions = {}): Promise<Member> => {
    const record = await control<MemberRecord>('member', options);
    return { ...record, api: clientOf(url, record.tokens) };
  };
  return {
    url,
    pid,
    log,
    stop: () => stop(),
    guest: clientOf(url),
    member,
    staff: (...roles: StaffRole[]) => member({ roles: roles.length > 0 ? roles : ['admin'] }),
    product: async (options: ProductOptions = {}) => (await control<{ id: string }>('product', options)).id,
    setClock: (time: Date | string) => control('clock', { time }),
    advanceClock: (milliseconds: number) => control('clock', { milliseconds }),
    sweep: () => control('sweep'),
    /** Sends a member's sockets this many events of this size. */
    push: (userId: string, count: number, bytes: number) => control('push', { userId, count, bytes }),
    /** Rows come back with camelCase names. */
    sql: <Row = Record<string, unknown>>(text: string, ...values: unknown[]) =>
      control<Row[]>('sql', { text, values }),
  };
}

export type LaunchedServer = Awaited<ReturnType<typeof launchServer>>;
