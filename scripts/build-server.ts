import path from 'node:path';
import type { Product } from './freshness';

/** CommonJS with its packages left outside, because some are native and the sources use require.resolve. */
export async function bundleServer(outfile: string): Promise<void> {
  const { build } = await import('esbuild');
  await build({
    entryPoints: ['api/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'error',
  });
}

export const SERVER_FILE = 'dist/server/main.cjs';

export const server: Product = {
  folder: path.dirname(SERVER_FILE),
  sources: ['api', 'domain', 'locales', 'package.json', 'package-lock.json', 'scripts/build-server.ts'],
  async make(folder) {
    console.error('Building the server…');
    await bundleServer(path.join(folder, path.basename(SERVER_FILE)));
  },
};
