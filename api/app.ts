import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { ZodType } from 'zod';
import { CLOCK_HEADER } from '@/domain/contract/sync';
import { notFound } from '@/domain/refusal';
import { createThrottle } from './auth/throttle';
import { loadTokens, type Tokens } from './auth/tokens';
import type { Clock, Database } from './db/database';
import { encoderOf } from './http/encode';
import { sendError } from './http/errors';
import { mount } from './http/mount';
import type { Services } from './http/route';
import { describeApi } from './openapi';
import { ROUTES } from './routes';
import { SECURITY_HEADERS } from './security-headers';
import type { Delivery } from './staff/delivery';
import { serveNudges } from './sync/live';

/** Smaller replies cross a shop's network faster than they compress. */
const COMPRESS_FROM_BYTES = 16_384;

export interface AppOptions {
  database: Database;
  clock?: Clock;
  tokens?: Tokens;
  delivery?: Delivery;
  fastify?: FastifyServerOptions;
}

async function serveApi(api: FastifyInstance, services: Services): Promise<void> {
  api.decorateRequest('actor', undefined);
  api.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: result.error };
  });
  api.setSerializerCompiler<ZodType>(({ schema }) => {
    const encode = encoderOf(schema);
    return (reply) => JSON.stringify(encode(reply));
  });
  api.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(notFound('route_not_found'), request, reply));
  api.addHook('onRequest', (_, reply, done) => {
    reply.header(CLOCK_HEADER, services.clock()).header('cache-control', 'no-store');
    done();
  });
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: 1, chunkSize: 65_536 },
    globalDecompression: false,
  });

  let description: string | undefined;
  api.get('/openapi.json', async (_, reply) => {
    description ??= JSON.stringify(describeApi(ROUTES.map((route) => route.endpoint)));
    return reply.type('application/json').send(description);
  });
  api.get('/health', async () => ({ data: { ready: true } }));
  for (const route of ROUTES) mount(api, route, services);
  await serveNudges(api, services);
}

/** The API under /api. It owns neither the database nor a port. */
export async function buildApp({
  database,
  clock = Date.now,
  tokens,
  delivery = {},
  fastify,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify(fastify);
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  const services = {
    database,
    clock,
    tokens: tokens ?? (await loadTokens(database, clock)),
    throttle: createThrottle(clock),
    delivery,
  };
  void app.register((api) => serveApi(api, services), { prefix: '/api' });
  return app;
}
