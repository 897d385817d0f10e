import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Files ending in .test.ts run here, on Node. Those ending in .test.tsx run in jest-expo.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)).replace(/[\\/]$/, '') } },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['node_modules', 'dist', '.cache'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
