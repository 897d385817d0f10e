import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import * as z from 'zod';
import { batches } from '@/api/db/statement';
import type { Endpoint, Page } from '@/domain/contract/endpoint';
import { LIMITS } from '@/domain/limits';

type Encode = (value: never) => unknown;

const SENT_AS_THEY_ARE = new Set(['string', 'number', 'boolean', 'enum']);

/** Gives what `schema.encode` gives for a valid value, without the checks that take most of its time. */
function encoderOf(schema: z.ZodType): Encode {
  if (SENT_AS_THEY_ARE.has(schema.type)) return (value) => value;
  if (schema instanceof z.ZodCodec)
    return (value) => schema.def.reverseTransform(value, { value, issues: [] });
  if (schema instanceof z.ZodNullable) {
    const encode = encoderOf(schema.unwrap() as z.ZodType);
    return (value) => (value === null ? null : encode(value));
  }
  if (!(schema instanceof z.ZodObject)) return (value) => schema.encode(value);
  const fields = Object.entries(schema.shape).map(([key, field]) => [key, encoderOf(field)] as const);
  return (value) => {
    const encoded: Record<string, unknown> = {};
    for (const [key, encode] of fields) encoded[key] = encode(value[key]);
    return encoded;
  };
}

/** Longer than any page, as a whole report may be. */
export const isLongList = (reply: unknown): reply is Page<never> =>
  (reply as Page<never>).data.length > LIMITS.pageSize;

/** Writes the reply a page's worth at a time, so that sales are served in between. */
export function streamList(endpoint: Endpoint, { data, ...rest }: Page<never>): Readable {
  const schema = endpoint.reply as z.ZodObject<{ data: z.ZodArray<z.ZodType> }>;
  const encodeRow = encoderOf(schema.shape.data.element);
  const envelope = JSON.stringify(schema.omit({ data: true }).encode(rest as never));

  async function* parts(): AsyncGenerator<string> {
    let lead = '{"data":[';
    for (const rows of batches(data, LIMITS.pageSize)) {
      yield lead + JSON.stringify(rows.map(encodeRow)).slice(1, -1);
      lead = ',';
      await nextTurn();
    }
    yield `],${envelope.slice(1)}`;
  }
  return Readable.from(parts(), { objectMode: false });
}
