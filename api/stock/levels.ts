import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '@/api/auth/actor';
import { fetchPage, mapPage, type PageRequest } from '@/api/db/paging';
import type { Db } from '@/api/db/tables';
import { requireProduct } from '@/api/products/record';
import type { Page } from '@/domain/contract/endpoint';
import type { OrderLine, StockLevel, StoreLevel } from '@/domain/contract/stock';
import type { Instant } from '@/domain/day';
import type { Milli } from '@/domain/quantity';
import { salesRate, suggestedOrder } from '@/domain/restock';
import { stockStatus, type StockStatus } from '@/domain/stock';
import { recentSales, stockedSince } from './trend';

const QUANTITY = sql<Milli>`coalesce(${sql.ref('stockLevels.quantity')}, 0)`;
const LOW = sql<SqlBool>`${QUANTITY} <= ${sql.ref('criticalLevel')}`;
const HAS_STATUS: Record<StockStatus, Expression<SqlBool>> = {
  normal: sql`not (${LOW})`,
  critical: sql`${QUANTITY} > 0 and ${LOW}`,
  out: sql`${QUANTITY} <= 0`,
};
const BY_NAME = ['searchText', 'products.id'];

const levelsIn = (db: Db, storeId: string) =>
  db
    .selectFrom('products')
    .leftJoin('stockLevels', (join) =>
      join.onRef('stockLevels.productId', '=', 'products.id').on('stockLevels.storeId', '=', storeId),
    )
    .select(['products.id', 'searchText', 'name', 'unit', 'criticalLevel', 'stockLevels.updatedAt'])
    .select(QUANTITY.as('quantity'));

type LevelRow = Omit<StockLevel, 'productId' | 'storeId' | 'status'> & { id: string };

function presentLevel(storeId: string, row: LevelRow): StockLevel {
  const { id, name, unit, quantity, criticalLevel, updatedAt } = row;
  const status = stockStatus(quantity, criticalLevel);
  return { productId: id, storeId, name, unit, quantity, criticalLevel, status, updatedAt };
}

/** Lists the products on sale. An archived one is given only when asked for by its id. */
export async function listLevels(
  db: Db,
  query: PageRequest & { storeId: string; productId?: string; status?: StockStatus },
): Promise<Page<StockLevel>> {
  const { storeId, productId, status } = query;
  let levels = levelsIn(db, storeId);
  levels = productId
    ? levels.where('products.id', '=', (await requireProduct(db, productId)).id)
    : levels.where('state', '=', 'active');
  if (status) levels = levels.where(HAS_STATUS[status]);
  // Few are low, so finding them all and sorting them beats looking up every product in name order.
  if (status && status !== 'normal')
    levels = levels.where('products.id', 'in', levels.clearSelect().select('products.id'));
  return mapPage(await fetchPage(levels, query, BY_NAME), (row) => presentLevel(storeId, row));
}

export async function listToOrder(
  db: Db,
  query: PageRequest & { storeId: string },
  now: Instant,
): Promise<Page<OrderLine>> {
  const { storeId } = query;
  const product = sql.ref<string>('products.id');
  const low = levelsIn(db, storeId)
    .select(['barcodes', 'categoryId', 'costPrice'])
    .select([recentSales(storeId, product, now).as('sold'), stockedSince(storeId, product).as('since')])
    .where('state', '=', 'active')
    .where(LOW);
  return mapPage(await fetchPage(low, query, BY_NAME), (row) => {
    const rate = salesRate(row.sold, row.since, now);
    return {
      ...presentLevel(storeId, row),
      ...rate,
      barcode: (JSON.parse(row.barcodes) as string[])[0] ?? null,
      categoryId: row.categoryId,
      costPrice: row.costPrice,
      suggested: suggestedOrder(row.quantity, row.criticalLevel, rate),
    };
  });
}

export async function levelsByStore(db: Db, actor: Actor, productId: string): Promise<StoreLevel[]> {
  const { criticalLevel } = await requireProduct(db, productId);
  const stores = await db
    .selectFrom('stores')
    .leftJoin('stockLevels', (join) =>
      join.onRef('storeId', '=', 'stores.id').on('productId', '=', productId),
    )
    .select(['stores.id as storeId', 'name as storeName', QUANTITY.as('quantity')])
    .where('active', '=', 1)
    .orderBy('stores.id')
    .execute();
  return stores
    .filter((store) => actor.allowedStoreIds.includes(store.storeId))
    .map((store) => ({ ...store, status: stockStatus(store.quantity, criticalLevel) }));
}
