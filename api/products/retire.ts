import type { Tx } from '@/api/db/database';
import type { Db } from '@/api/db/tables';
import { editableOf, recordOf, requireProduct, type ProductRecord } from './record';
import { writeProducts } from './write';

/** Each sale line has a movement, and movements are indexed by store and product. */
async function wasSold(db: Db, productId: string): Promise<boolean> {
  const sale = await db
    .selectFrom('stockMovements')
    .select('at')
    .where('storeId', 'in', db.selectFrom('stores').select('id'))
    .where('productId', '=', productId)
    .where('reason', '=', 'sale')
    .limit(1)
    .executeTakeFirst();
  return sale !== undefined;
}

/** An archived product keeps its barcodes and category. A deleted one frees both. */
export async function removeProduct(tx: Tx, userId: string, id: string): Promise<ProductRecord> {
  const before = await requireProduct(tx.db, id);
  const fields = editableOf(before);
  const after = (await wasSold(tx.db, id))
    ? recordOf(tx, id, fields, 'archived')
    : recordOf(tx, id, { ...fields, barcodes: [], categoryId: null }, 'deleted');
  await writeProducts(tx, userId, [{ before, after }]);
  return after;
}

export async function restoreProduct(tx: Tx, userId: string, id: string): Promise<ProductRecord> {
  const before = await requireProduct(tx.db, id);
  const after = recordOf(tx, id, editableOf(before), 'active');
  await writeProducts(tx, userId, [{ before, after }]);
  return after;
}
