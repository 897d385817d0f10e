import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import type { Permission } from '@/domain/permissions';

export type Access = Permission | 'signedIn' | 'public';

/** One route of the API. The server serves it and the app calls it from this same description. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Under /api. Each `:name` is a UUID. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file of at most this many bytes, sent as application/octet-stream. */
  uploadLimit?: number;
  /** A POST only because its input is too long for an address. */
  readOnly?: true;
  reply: z.ZodType;
  /** A list's reply is already the whole `{ data, nextCursor }` envelope. */
  paged?: true;
}

export interface Page<Item> {
  data: Item[];
  nextCursor: string | null;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType } ? z.output<E['query']> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.output<E['body']>
  : E extends { uploadLimit: number }
    ? Uint8Array
    : undefined;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export function endpoint<const E extends Endpoint>(description: E): E {
  return description;
}

const pageSize = z.codec(z.string(), z.number().int().min(1).max(LIMITS.pageSize), {
  decode: Number,
  encode: String,
});

/** Spread into a list's query. */
export const pageFields = { limit: pageSize.optional(), cursor: z.string().max(20_000).optional() };

type PageSchema<Item extends z.ZodType> = z.ZodObject<{
  data: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

/** Spread into a list endpoint in place of `reply`. */
export function pageOf<Item extends z.ZodType>(item: Item): { paged: true; reply: PageSchema<Item> } {
  return { paged: true, reply: z.object({ data: z.array(item), nextCursor: z.string().nullable() }) };
}
