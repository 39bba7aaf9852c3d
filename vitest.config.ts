import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 120_000, hookTimeout: 180_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    projects: [
      { test: { ...patient, name: 'node', include: ['{apps/server,packages,simulation}/**/*.test.ts'] } },
      { test: { ...patient, name: 'browser', include: ['e2e/**/*.e2e.ts'], testTimeout: 240_000 } },
    ],
  },
});
