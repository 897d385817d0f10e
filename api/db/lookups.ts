import type { Db } from './tables';

type Id = string | null;

const distinct = (ids: readonly Id[]): string[] => [...new Set(ids)].filter((id) => id !== null);

export function groupedBy<Row>(rows: Row[], keyOf: (row: Row) => Id): (id: Id) => Row[] {
  const groups = new Map<Id, Row[]>();
  for (const row of rows) {
    if (!groups.get(keyOf(row))?.push(row)) groups.set(keyOf(row), [row]);
  }
  return (id) => groups.get(id) ?? [];
}

/** Loads the rows that some ids point to, by the key that `keyOf` gives, and skips the query if there are none. */
export async function lookUp<Row>(
  ids: readonly Id[],
  load: (ids: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => Id,
): Promise<(id: Id) => Row[]> {
  const wanted = distinct(ids);
  return groupedBy(wanted.length > 0 ? await load(wanted) : [], keyOf);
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

export async function receiptsOf(
  db: Db,
  saleIds: readonly Id[],
): Promise<(id: Id) => { id: string; receiptNo: string } | null> {
  const sales = await lookUp(
    saleIds,
    (ids) => db.selectFrom('sales').select(['id', 'receiptNo']).where('id', 'in', ids).execute(),
    (sale) => sale.id,
  );
  return (id) => sales(id)[0] ?? null;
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
