import { existsSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { buildApp } from '@/api/app';
import { pendingSetupCode } from '@/api/auth/setup';
import { serveWebApp } from '@/api/web';
import { urlsOf } from './addresses';
import { startHourlyBackups } from './backups';
import { openToServe, prepareFolder } from './data';
import { attempt, causeOf } from './failure';
import type { Settings } from './settings';
import { drainer, stopRequested } from './shutdown';
import { welcome } from './welcome';

/** The build puts this code in dist/server, beside dist/web. */
const WEB_ROOT = path.join(__dirname, '..', 'web');

/** Only faults are logged, and only these parts: a driver's error can carry a whole row or a connection's password. */
const LOGGER: FastifyServerOptions['logger'] = {
  level: 'warn',
  stream: process.stderr,
  serializers: {
    err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    req: ({ method, routeOptions }) => ({ method, url: routeOptions?.url }),
  },
};

async function loadCertificate(tls: NonNullable<Settings['tls']>): Promise<{ cert: Buffer; key: Buffer }> {
  const read = (file: string): Promise<Buffer> => attempt(`read ${file}`, () => readFileSync(file));
  const pair = { cert: await read(tls.certFile), key: await read(tls.keyFile) };
  await attempt(`use ${tls.certFile} and ${tls.keyFile} as a PEM certificate and its key`, () =>
    createSecureContext(pair),
  );
  return pair;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that has it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${causeOf(error)}.`,
    );
  });
  return (app.server.address() as AddressInfo).port;
}

export async function serveCommand(settings: Settings): Promise<void> {
  const { location, backupDir, host, tls, trustedProxies } = settings;
  if (!existsSync(path.join(WEB_ROOT, 'index.html'))) {
    throw new Error(`The web app is missing from ${WEB_ROOT}. Build it with npm run build.`);
  }
  const https = tls && (await loadCertificate(tls));
  const database = await openToServe(settings);
  try {
    const trustProxy = trustedProxies.length > 0 && trustedProxies;
    const app = await buildApp({
      database,
      delivery: settings.delivery,
      fastify: { logger: LOGGER, trustProxy, ...(https && { https }) },
    });
    await serveWebApp(app, WEB_ROOT);
    await app.ready();
    const drain = drainer(app);
    const stopping = stopRequested();
    const port = await listen(app, settings);

    // A backup disk that is unplugged must not keep the shop from selling.
    if ('file' in location)
      await prepareFolder(backupDir, 'backup').catch((error) => console.error(causeOf(error)));
    const urls = urlsOf({ scheme: https ? 'https' : 'http', host, port });
    console.log(await welcome(settings, urls, await database.read(pendingSetupCode)));
    const stopBackups =
      'file' in location ? startHourlyBackups(database, location.file, backupDir) : undefined;

    await stopping;
    stopBackups?.();
    await drain();
  } finally {
    await database.close();
  }
}
