import type { FastifyRequest } from 'fastify';
import type { Actor } from '@/api/auth/actor';
import type { Throttle } from '@/api/auth/throttle';
import type { Tokens } from '@/api/auth/tokens';
import type { Clock, Database } from '@/api/db/database';
import type { Delivery } from '@/api/staff/delivery';
import type { BodyOf, Endpoint, ParamsOf, QueryOf, ReplyOf } from '@/domain/contract/endpoint';

/** What the server hands to every route. */
export interface Services {
  database: Database;
  clock: Clock;
  tokens: Tokens;
  throttle: Throttle;
  delivery: Delivery;
}

export interface Call<E extends Endpoint> extends Services {
  /** Already holds the endpoint's permission, and may use the `storeId` in the query or body. */
  actor: E['access'] extends 'public' ? undefined : Actor;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
}

export interface Route {
  endpoint: Endpoint;
  handle(call: never): Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ReplyOf<E>>,
): Route {
  return { endpoint, handle };
}
