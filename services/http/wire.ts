import type { BodyOf, Endpoint, ParamsOf, QueryOf, ReplyOf } from '@/domain/contract/endpoint';
import type { WireRequest } from './transport';

/** The parts that the endpoint takes, with money, quantities and times as integers. */
export type CallInput<E extends Endpoint> = ([keyof ParamsOf<E>] extends [never]
  ? unknown
  : { params: ParamsOf<E> }) &
  (QueryOf<E> extends undefined ? unknown : { query: QueryOf<E> }) &
  (BodyOf<E> extends undefined ? unknown : { body: BodyOf<E> }) & { timeoutMs?: number };

export function toWire<E extends Endpoint>(endpoint: E, input: CallInput<E>): WireRequest {
  const { params, query, body } = input as {
    params?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const search = Object.entries(endpoint.query?.encode(query) ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return {
    method: endpoint.method,
    path: search ? `${path}?${search}` : path,
    body: endpoint.body ? endpoint.body.encode(body) : body,
    timeoutMs: input.timeoutMs,
  };
}

export function fromWire<E extends Endpoint>(endpoint: E, envelope: { data: unknown }): ReplyOf<E> {
  return endpoint.reply.parse(endpoint.paged ? envelope : envelope.data) as ReplyOf<E>;
}
