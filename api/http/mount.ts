import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { authenticate, requirePermission, requireStore, type Actor } from '@/api/auth/actor';
import type { Endpoint } from '@/domain/contract/endpoint';
import { id } from '@/domain/contract/fields';
import { TILL_HEADER } from '@/domain/contract/sync';
import { isLongList, streamList } from './long-list';
import type { Route, Services } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | undefined;
  }
}

function schemaOf(endpoint: Endpoint): object {
  const params = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  return {
    summary: endpoint.summary,
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { 200: endpoint.paged ? endpoint.reply : z.object({ data: endpoint.reply }) },
  };
}

const storeIdIn = (input: unknown): string | undefined =>
  (input as { storeId?: string } | undefined)?.storeId;

/** Serves a route behind its stated permission, which is checked before the body is read. */
export function mount(app: FastifyInstance, { endpoint, handle }: Route, services: Services): void {
  const { access } = endpoint;

  async function admit(request: FastifyRequest): Promise<void> {
    if (access === 'public') return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const tillId = request.headers[TILL_HEADER];
    request.actor = await authenticate(services, token, tillId ? id.safeParse(tillId).data : undefined);
    if (access !== 'signedIn') requirePermission(request.actor, access);
  }

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    bodyLimit: endpoint.uploadLimit,
    onRequest: admit,
    async handler(request, response) {
      const { actor, params, query, body } = request;
      for (const storeId of [endpoint.query && storeIdIn(query), endpoint.body && storeIdIn(body)]) {
        if (actor && storeId) requireStore(actor, storeId);
      }
      const reply = await handle({ actor, params, query, body, request, ...services } as never);
      if (endpoint.paged && isLongList(reply))
        return response.type('application/json').send(streamList(endpoint, reply));
      return endpoint.paged ? reply : { data: reply };
    },
  });
}
