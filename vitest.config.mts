import { defineConfig } from 'vitest/config';

const REAL_MODEL_TESTS = 'server/**/*.model.test.ts';

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: {
      '@shared': new URL('./shared', import.meta.url).pathname,
      '@': new URL('./client', import.meta.url).pathname,
    },
  },
  test:
    mode === 'model'
      ? { include: [REAL_MODEL_TESTS], testTimeout: 600_000, hookTimeout: 600_000 }
      : {
          // Files that render screens end in .test.tsx and run under Jest's phone presets instead.
          include: ['{client,native,server,shared}/**/*.test.ts'],
          exclude: [REAL_MODEL_TESTS],
          testTimeout: 180_000,
        },
}));
