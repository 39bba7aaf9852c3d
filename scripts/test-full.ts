import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCluster } from '@hanjeong/testing';

const cluster = process.env.TEST_DATABASE_URL ? undefined : await startCluster();
const bundles = mkdtempSync(join(tmpdir(), 'hanjeong-bundles-'));
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(cluster && { TEST_DATABASE_URL: cluster.url }),
};
const run = (command: string, cwd = '.') => execSync(command, { cwd, env, stdio: 'inherit' });
// The Hermes compiler is not built for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

try {
  run('npx vitest run --project node');
  run('npx vitest run --project browser');
  run(
    `npx expo export --platform ios --platform android ${bytecode} --output-dir "${bundles}"`,
    'apps/mobile',
  );
} finally {
  cluster?.remove();
  rmSync(bundles, { recursive: true, force: true });
}
