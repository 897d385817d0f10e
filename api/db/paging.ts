import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Page } from '@/domain/contract/endpoint';
import { Refusal } from '@/domain/refusal';
import { searchWords } from '@/domain/search';

export const DEFAULT_PAGE_SIZE = 100;

export interface PageRequest {
  limit?: number;
  cursor?: string;
}
type KeyValue = string | number;

export function writeCursor(key: unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Every other key that lists are ordered by is text. */
const INTEGER_KEYS = ['at', 'createdAt', 'turn'];

const columnOf = (key: string): string => key.slice(key.indexOf('.') + 1);

/** PostgreSQL fails on text compared with a number, and on NUL. */
function fits(key: string, value: unknown): boolean {
  if (INTEGER_KEYS.includes(columnOf(key))) return Number.isSafeInteger(value);
  return typeof value === 'string' && !value.includes('\0');
}

export function readCursor(cursor: string, keys: string[]): KeyValue[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const hasEachKey = Array.isArray(values) && values.length === keys.length;
    if (hasEachKey && keys.every((key, index) => fits(key, values[index]))) return values;
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  throw new Refusal('cursor_invalid', {}, { field: 'cursor' });
}

/**
 * One page of a query, by key rather than by offset, so that it costs the same at any depth. `keys` are
 * selected columns, as `column` or `table.column`, that together are unique and never null.
 */
export async function fetchPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageRequest,
  keys: string[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = keys.map((key) => sql.ref(key));
  let page = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query);
  if (cursor) {
    const past = sql.raw(direction === 'asc' ? '>' : '<');
    const reached = readCursor(cursor, keys).map((value) =>
      typeof value === 'number' ? sql`cast(${value} as bigint)` : value,
    );
    page = page.where(sql<SqlBool>`(${sql.join(columns)}) ${past} (${sql.join(reached)})`);
  }
  const rows = await page.limit(limit + 1).execute();
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, KeyValue>) : undefined;
  const next = last && keys.map((key) => last[columnOf(key)]);
  return {
    data: rows.slice(0, limit),
    nextCursor: next ? writeCursor(next) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { data: page.data.map(present), nextCursor: page.nextCursor };
}

/** True where a folded search column holds every word of the query. */
export function holdsWords(column: string, query: string): Expression<SqlBool> {
  const tests = searchWords(query).map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql<SqlBool>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}
