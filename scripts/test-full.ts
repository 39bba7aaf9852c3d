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

const commands = [
  { command: 'npx vitest run --project node && npx vitest run --project browser', env },
  {
    command: `npx expo export --platform ios --platform android ${bytecode} --output-dir "${bundles}"`,
    cwd: 'apps/mobile',
    env,
  },
];

try {
  await concurrently(commands, { raw: true }).result;
} catch {
  // The command that failed has printed why.
  process.exitCode = 1;
} finally {
  cluster?.remove();
  rmSync(bundles, { recursive: true, force: true });
}
