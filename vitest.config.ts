import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/{server,cli,admin}}/src/**/*.test.ts', '{eval,scripts}/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 120_000,
  },
});
