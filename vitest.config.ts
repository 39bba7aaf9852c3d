import { defineConfig } from 'vitest/config';

const shared = {
  testTimeout: 120_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 20_000 } },
  // Each file starts its own server and store, so files may share a process and load the code once.
  isolate: false,
  maxWorkers: '100%',
};

export default defineConfig({
  test: {
    globalSetup: 'scripts/before-tests.cjs',
    projects: [
      { test: { ...shared, name: 'node', include: ['{apps/server,packages,simulation}/**/*.test.ts'] } },
      { test: { ...shared, name: 'browser', include: ['e2e/**/*.e2e.ts'], testTimeout: 240_000 } },
    ],
  },
});
