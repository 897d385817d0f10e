import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Product } from './freshness';
import { addServiceWorker } from './service-worker';
import { EXPO_ENV, runNode, tool } from './tools';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|wasm|wav|ico)$/;

async function exportApp(folder: string): Promise<void> {
  const args = [tool('expo'), 'export', '--platform', 'web', '--output-dir', folder];
  // Progress goes to stderr, which keeps the output of `npm pack` usable.
  if (await runNode(args, { env: EXPO_ENV, stdio: ['ignore', 2, 2] }))
    throw new Error('The web app did not build.');
}

/** Browsers accept Brotli only over HTTPS and on localhost, so there is gzip too. */
async function precompress(folder: string): Promise<void> {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

/** In order, each given the output folder. Compression is last, so that it covers every file. */
const STEPS = [exportApp, addServiceWorker, precompress];

export const web: Product = {
  folder: 'dist/web',
  sources: [
    ...['app', 'components', 'hooks', 'stores', 'repositories', 'services', 'domain', 'theme', 'locales'],
    ...['assets', 'public', 'app.json', 'metro.config.js', 'package-lock.json'],
    ...['scripts/build-web.ts', 'scripts/service-worker.ts'],
  ],
  async make(folder) {
    console.error('Building the web app. This takes a minute or two…');
    for (const step of STEPS) await step(folder);
  },
};
