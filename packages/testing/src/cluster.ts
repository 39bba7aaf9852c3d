import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** A PostgreSQL program: from Debian's folder, which is not on PATH, or else from PATH. */
export function postgresProgram(name: string): string {
  const newest = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().at(-1) : undefined;
  return newest ? join(DEBIAN_VERSIONS, newest, 'bin', name) : name;
}

export function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/** Starts a throwaway PostgreSQL on loopback, with default durability. */
export async function startCluster() {
  const directory = mkdtempSync(join(tmpdir(), 'hanjeong-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(directory, owner.uid, owner.gid);
  const run = (program: string, ...options: string[]) =>
    void execFileSync(postgresProgram(program), ['-D', join(directory, 'data'), ...options], {
      ...owner,
      cwd: directory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  const settings = `-p ${port} -k ${directory} -c listen_addresses=127.0.0.1 -c max_connections=300 -c shared_buffers=512MB`;
  const logFile = join(directory, 'log');
  const start = () => run('pg_ctl', 'start', '-w', '-l', logFile, '-o', settings);
  const stop = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  start();
  function remove() {
    process.off('SIGINT', interrupted).off('SIGTERM', interrupted);
    stop();
    rmSync(directory, { recursive: true, force: true });
  }
  // PostgreSQL detaches, so it would outlive an interrupted run.
  function interrupted() {
    remove();
    process.exit(1);
  }
  process.once('SIGINT', interrupted).once('SIGTERM', interrupted);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return { url, socketUrl: `${url}?host=${directory}`, logFile, start, stop, remove };
}
