import { sql } from 'kysely';
import type { Db } from '@/api/db/tables';
import { QUICK_KEY_COUNT } from '@/domain/quick-keys';

/** A fixed number of sales keeps the cost the same however long the history is. */
const LATEST_SALES = 500;

export async function bestSellers(db: Db, storeId: string): Promise<string[]> {
  const latest = db
    .selectFrom('sales')
    .select('id')
    .where('storeId', '=', storeId)
    .orderBy('createdAt', 'desc')
    .limit(LATEST_SALES);
  const sold = db
    .selectFrom('saleLines')
    .select((eb) => ['productId', eb.fn.countAll().as('times')])
    .where('saleId', 'in', latest)
    .groupBy('productId');
  const rows = await db
    .selectFrom(sold.as('sold'))
    .innerJoin('products', 'products.id', 'sold.productId')
    .select('productId')
    .where('state', '=', 'active')
    .orderBy(sql`${sql.ref('barcodes')} <> '[]'`)
    .orderBy('times', 'desc')
    .orderBy('productId')
    .limit(QUICK_KEY_COUNT)
    .execute();
  return rows.map((row) => row.productId);
}
