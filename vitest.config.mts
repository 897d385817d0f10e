import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const INSTALL_TESTS = 'tests/install/*.test.ts';

// Files ending in .test.ts run here, on Node. Those ending in .test.tsx run in jest-expo.
export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)).replace(/[\\/]$/, '') } },
  test: {
    include: [mode === 'install' ? INSTALL_TESTS : '**/*.test.ts'],
    exclude: ['node_modules', 'dist', '.cache', ...(mode === 'install' ? [] : [INSTALL_TESTS])],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
}));
