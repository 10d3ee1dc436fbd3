import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['apps/mobile/test/release/*.test.ts'], testTimeout: 900_000 },
});
