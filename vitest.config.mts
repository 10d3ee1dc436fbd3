import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/core/src/**/*.test.ts', 'apps/mobile/{src,test}/**/*.test.ts'],
    exclude: ['apps/mobile/test/release/**'],
    testTimeout: 120_000,
  },
});
