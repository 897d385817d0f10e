import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type * as z from 'zod';
import { batches } from '@/api/db/statement';
import type { Endpoint, Page } from '@/domain/contract/endpoint';
import { LIMITS } from '@/domain/limits';
import { encoderOf } from './encode';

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
      yield lead + JSON.stringify(rows.map((row) => encodeRow(row))).slice(1, -1);
      lead = ',';
      await nextTurn();
    }
    yield `],${envelope.slice(1)}`;
  }
  return Readable.from(parts(), { objectMode: false });
}
