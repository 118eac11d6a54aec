import { defineConfig, type TestUserConfig } from 'vitest/config';

const REAL_MODEL_TESTS = 'server/**/*.model.test.ts';
const SHARED_STORE_TESTS = 'server/**/*.shared.test.ts';
/** Every test of the HTTP API, which then runs against two servers on PostgreSQL and S3. */
const API_TESTS = ['server/*.test.ts', 'server/{commands,routes,services/deletion}/*.test.ts'];

const MODES: Record<string, TestUserConfig> = {
  model: { include: [REAL_MODEL_TESTS], testTimeout: 600_000, hookTimeout: 600_000 },
  'shared-stores': {
    include: API_TESTS,
    exclude: [REAL_MODEL_TESTS],
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
};

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: {
      '@shared': new URL('./shared', import.meta.url).pathname,
      '@': new URL('./client', import.meta.url).pathname,
    },
  },
  test: MODES[mode] ?? {
    // Files that render screens end in .test.tsx and run under Jest's phone presets instead.
    include: ['{client,native,scripts,server,shared}/**/*.test.ts'],
    exclude: [REAL_MODEL_TESTS, SHARED_STORE_TESTS],
    testTimeout: 180_000,
  },
}));
