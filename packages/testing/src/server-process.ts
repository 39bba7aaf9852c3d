import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const REPOSITORY = join(
  createRequire(join(process.cwd(), 'package.json')).resolve('@hanjeong/server/package.json'),
  '../../..',
);

/** The script of the `hanjeong` command. The test runners build it before they start. */
export const HANJEONG = join(REPOSITORY, 'bin', 'hanjeong.js');

/** Starts a server in a process of its own, and waits until it has printed `ready`. */
export async function spawnServer(
  nodeArguments: string[],
  settings: Record<string, string>,
  ready = /openapi\.json/,
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY,
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'error', DATABASE_URL: '', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  const endWithParent = () => child.kill('SIGKILL');
  process.once('exit', endWithParent);
  let output = '';
  let log = '';
  child.stderr.on('data', (chunk: Buffer) => {
    log += chunk.toString();
    if (!settings.LOG_LEVEL) process.stderr.write(chunk);
  });
  await new Promise((resolve, reject) => {
    child.stdout.on(
      'data',
      (chunk: Buffer) => ready.test((output += chunk.toString())) && resolve(undefined),
    );
    void exited.then(() => reject(new Error(`The server ended before it was ready:\n${log}`)));
  });
  return {
    url: `http://127.0.0.1:${/:(\d+)\/openapi/.exec(output)?.[1]}`,
    pid: child.pid,
    output: () => output,
    log: () => log,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      process.off('exit', endWithParent);
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
