import { fetchPage, mapPage } from '@/api/db/paging';
import type { Db } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { auditApi, type AuditChange, type AuditEntry } from '@/domain/contract/audit';

const KINDS: Record<string, AuditChange['kind']> = {
  salePrice: 'money',
  costPrice: 'money',
  creditLimit: 'money',
  criticalLevel: 'quantity',
};
const ID_FIELDS = ['storeIds', 'categoryId'];

async function namesById(db: Db): Promise<Map<unknown, string>> {
  const stores = await db.selectFrom('stores').select(['id', 'name']).execute();
  const categories = await db.selectFrom('categories').select(['id', 'name']).execute();
  const deleted = await db
    .selectFrom('auditLog')
    .select(['entityId as id', 'label as name'])
    .where('entity', '=', 'category')
    .where('action', '=', 'delete')
    .execute();
  return new Map([...deleted, ...stores, ...categories].map(({ id, name }) => [id, name]));
}

function presentChanges(stored: string, names: Map<unknown, string>): AuditChange[] {
  const named = (ids: unknown): unknown => (Array.isArray(ids) ? ids.map(named) : (names.get(ids) ?? ids));
  return JSON.parse(stored).map(({ field, from, to }: AuditChange) => ({
    kind: KINDS[field] ?? 'plain',
    field,
    ...(ID_FIELDS.includes(field) ? { from: named(from), to: named(to) } : { from, to }),
  }));
}

export const auditRoutes = [
  route(auditApi.list, ({ database, query }) =>
    database.read(async (db) => {
      const entries = db
        .selectFrom('auditLog')
        .innerJoin('staff', 'staff.id', 'auditLog.userId')
        .selectAll('auditLog')
        .select('displayName as userName')
        .$if(query.entity !== undefined, (all) => all.where('entity', '=', query.entity!));
      const names = await namesById(db);
      return mapPage(
        await fetchPage(entries, query, ['auditLog.id'], 'desc'),
        (row) => ({ ...row, changes: presentChanges(row.changes, names) }) as AuditEntry,
      );
    }),
  ),
];
