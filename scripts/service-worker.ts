import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Adds what lets the exported web app start with no network. */
export async function addServiceWorker(webRoot: string): Promise<void> {
  // Slow to load, and most starts build nothing.
  const { generateSW, getManifest } = await import('workbox-build');
  // Workbox's defaults skip everything under assets/node_modules, and any large file.
  const files = {
    globDirectory: webRoot,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz,map}', 'sw.js', 'metadata.json', 'app-files.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  };
  const { manifestEntries } = await getManifest(files);
  await writeFile(
    path.join(webRoot, 'app-files.json'),
    JSON.stringify(manifestEntries.map(({ url }) => `/${url}`)),
  );

  await generateSW({
    ...files,
    swDest: path.join(webRoot, 'sw.js'),
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
