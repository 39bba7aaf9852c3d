import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCluster } from '@hanjeong/testing';
import concurrently from 'concurrently';

const cluster = process.env.TEST_DATABASE_URL ? undefined : await startCluster();
const bundles = mkdtempSync(join(tmpdir(), 'hanjeong-bundles-'));
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(cluster && { TEST_DATABASE_URL: cluster.url }),
};
// The Hermes compiler is not built for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

const run = (...commands: string[]) =>
  concurrently(
    commands.map((command) => ({ command, env })),
    { raw: true },
  ).result;
const exportBundles = `cd apps/mobile && npx expo export --platform ios --platform android ${bytecode} --output-dir "${bundles}"`;

try {
  await run('npx vitest run --project node', 'npm run -s build');
  await run('npx vitest run --project browser', exportBundles);
} catch {
  // The command that failed has printed why.
  process.exitCode = 1;
} finally {
  cluster?.remove();
  rmSync(bundles, { recursive: true, force: true });
}
