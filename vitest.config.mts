import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@shared': new URL('./shared', import.meta.url).pathname,
      '@': new URL('./client', import.meta.url).pathname,
    },
  },
  // Files that render screens end in .test.tsx and run under Jest's phone presets instead.
  test: { include: ['{client,server,shared}/**/*.test.ts'], testTimeout: 180_000 },
});
