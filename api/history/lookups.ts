import type { Db } from '@/api/db/tables';

type Id = string | null;

const distinct = (ids: readonly Id[]): string[] => [...new Set(ids)].filter((id) => id !== null);

/** Loads the rows that some ids point to, by the key that `keyOf` gives, and skips the query if there are none. */
export async function lookUp<Row>(
  ids: readonly Id[],
  load: (ids: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => Id,
): Promise<(id: Id) => Row[]> {
  const wanted = distinct(ids);
  const groups = new Map<Id, Row[]>();
  for (const row of wanted.length > 0 ? await load(wanted) : []) {
    if (!groups.get(keyOf(row))?.push(row)) groups.set(keyOf(row), [row]);
  }
  return (id) => groups.get(id) ?? [];
}

const NAME_COLUMNS = { staff: 'displayName', customers: 'name', stores: 'name' } as const;

export async function namesIn(
  db: Db,
  table: keyof typeof NAME_COLUMNS,
  ids: readonly Id[],
): Promise<(id: Id) => string | null> {
  const rows = await lookUp(
    ids,
    (wanted) =>
      db
        .selectFrom(table)
        .select(['id', `${NAME_COLUMNS[table]} as name`])
        .where('id', 'in', wanted)
        .execute(),
    (row) => row.id,
  );
  return (id) => rows(id)[0]?.name ?? null;
}

export async function reversedIn(
  db: Db,
  table: 'payments' | 'cashEntries',
  ids: readonly Id[],
): Promise<(id: Id) => boolean> {
  const reversals = await lookUp(
    ids,
    (wanted) => db.selectFrom(table).select('reversesId').where('reversesId', 'in', wanted).execute(),
    (row) => row.reversesId,
  );
  return (id) => reversals(id).length > 0;
}
