import type { Compilable, CompiledQuery } from 'kysely';
import type { Db, Tables } from './tables';

type Value = string | number | null;
type Row = Record<string, Value>;
type Argument = Value | Row | readonly Value[] | readonly Row[];
type Key = string | number;
type Reader = (values: Argument[]) => unknown;

/** Longer lists are rare, and caching every length would only fill memory. */
const LONGEST_CACHED_LIST = 40;

const isRow = (value: unknown): value is Row => typeof value === 'object' && value !== null;

function shapeOf(argument: Argument | undefined): string {
  if (Array.isArray(argument)) return `${argument.length}[${shapeOf(argument[0])}]`;
  return isRow(argument) ? Object.keys(argument).join() : '';
}

/** The same shape as the argument, with each value replaced by a marker that spells its path. */
function marked(argument: unknown, path: Key[]): unknown {
  if (Array.isArray(argument)) return argument.map((item, index) => marked(item, [...path, index]));
  if (!isRow(argument)) return `\0${JSON.stringify(path)}`;
  return Object.fromEntries(
    Object.entries(argument).map(([key, value]) => [key, marked(value, [...path, key])]),
  );
}

function readerOf(parameter: unknown): Reader {
  if (typeof parameter !== 'string' || !parameter.startsWith('\0')) return () => parameter;
  const [argument, first, second] = JSON.parse(parameter.slice(1)) as [number, Key?, Key?];
  // A sale binds some 250 values, and a loop over each one's path would show.
  if (first === undefined) return (values) => values[argument];
  if (second === undefined) return (values) => (values[argument] as Row)[first];
  return (values) => (values[argument] as unknown as Record<Key, Row>)[first]![second];
}

/**
 * A query for a hot path. Building SQL costs more than running it, so it is built once per shape of its
 * arguments. `build` must hand its arguments to the query untouched: it sees markers, not values.
 */
export function statement<Arguments extends Argument[], Result>(
  build: (db: Db, ...values: Arguments) => Compilable<Result>,
): (db: Db, ...values: Arguments) => Promise<Result[]> {
  // Keyed by adapter class, because each dialect spells its placeholders differently.
  const cache = new Map<string, { query: CompiledQuery<Result>; readers: Reader[] }>();

  return async (db, ...values) => {
    const executor = db.getExecutor();
    if (values.some((value) => Array.isArray(value) && value.length > LONGEST_CACHED_LIST)) {
      return (await executor.executeQuery<Result>(build(db, ...values).compile())).rows;
    }
    const shape = executor.adapter.constructor.name + values.map(shapeOf).join('|');
    let entry = cache.get(shape);
    if (!entry) {
      const query = build(db, ...(marked(values, []) as Arguments)).compile();
      cache.set(shape, (entry = { query, readers: query.parameters.map(readerOf) }));
    }
    const { sql, query, queryId } = entry.query;
    const parameters = entry.readers.map((read) => read(values));
    return (await executor.executeQuery<Result>({ sql, query, queryId, parameters })).rows;
  };
}

export function* batches<Item>(
  items: readonly Item[],
  size: number = LONGEST_CACHED_LIST,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const inserts = new Map<keyof Tables, (db: Db, rows: Row[]) => Promise<unknown>>();

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  let insert = inserts.get(table);
  if (!insert) {
    insert = statement((into, values: Row[]) => into.insertInto(table).values(values as never));
    inserts.set(table, insert);
  }
  for (const batch of batches(rows)) await insert(db, batch as Row[]);
}
