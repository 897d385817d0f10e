import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of each script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app. Any address without a file of its own is one of the app's routes. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz'],
    etag: false,
    lastModified: false,
    setHeaders(reply, file) {
      const lasting = HASHED_NAME.test(path.basename(file));
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-store');
    },
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.status(404).send('Not found'),
  );
}
