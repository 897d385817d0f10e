import { audit } from '@/api/audit/record';
import { settingsChanged } from '@/api/business/business';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows, statement } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { conflict, notFound } from '@/domain/refusal';
import { categoryKey } from '@/domain/search';

type CategoryRecord = Tables['categories'];

const selectByKey = statement((db, key: string) =>
  db.selectFrom('categories').selectAll().where('nameKey', '=', key),
);

export async function findCategoryNamed(db: Db, name: string): Promise<CategoryRecord | undefined> {
  return (await selectByKey(db, categoryKey(name)))[0];
}

export async function requireCategory(db: Db, id: string): Promise<CategoryRecord> {
  const row = await db.selectFrom('categories').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('category_not_found');
  return row;
}

export async function countProductsIn(db: Db, categoryId: string): Promise<number> {
  const { count } = await db
    .selectFrom('products')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('categoryId', '=', categoryId)
    .executeTakeFirstOrThrow();
  return count;
}

async function rowNamed(tx: Tx, id: string, name: string): Promise<CategoryRecord> {
  const namesake = await findCategoryNamed(tx.db, name);
  if (namesake && namesake.id !== id) throw conflict('category_name_taken', { name: namesake.name }, 'name');
  return { id, name, nameKey: categoryKey(name) };
}

export async function createCategory(tx: Tx, userId: string, name: string): Promise<CategoryRecord> {
  const row = await rowNamed(tx, newId(), name);
  await insertRows(tx.db, 'categories', [row]);
  await audit(tx, userId, {
    entity: 'category',
    entityId: row.id,
    label: name,
    action: 'create',
    after: { name },
  });
  await settingsChanged(tx);
  return row;
}

export async function renameCategory(
  tx: Tx,
  userId: string,
  id: string,
  name: string,
): Promise<CategoryRecord> {
  const before = await requireCategory(tx.db, id);
  const row = await rowNamed(tx, id, name);
  await tx.db.updateTable('categories').set(row).where('id', '=', id).execute();
  await audit(tx, userId, {
    entity: 'category',
    entityId: id,
    label: name,
    action: 'update',
    before,
    after: { name },
  });
  await settingsChanged(tx);
  return row;
}

export async function deleteCategory(tx: Tx, userId: string, id: string): Promise<void> {
  const { name } = await requireCategory(tx.db, id);
  const count = await countProductsIn(tx.db, id);
  if (count > 0) throw conflict('category_not_empty', { name, count });
  await tx.db.deleteFrom('categories').where('id', '=', id).execute();
  await audit(tx, userId, { entity: 'category', entityId: id, label: name, action: 'delete' });
  await settingsChanged(tx);
}
