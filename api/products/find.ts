import { loadBusiness } from '@/api/business/business';
import { fetchPage, holdsWords } from '@/api/db/paging';
import type { Db } from '@/api/db/tables';
import { readingsOf } from '@/domain/barcodes';
import type { Page, QueryOf } from '@/domain/contract/endpoint';
import type { productsApi, ProductWithLevels } from '@/domain/contract/products';
import type { Milli } from '@/domain/quantity';
import { holdersOf } from './barcodes';
import type { ProductRecord } from './record';

type Found = ProductRecord & { weight?: Milli };

async function lookUp(db: Db, scan: string, state: ProductRecord['state']): Promise<Found | undefined> {
  const readings = readingsOf(scan, (await loadBusiness(db)).scalePrefixes);
  const holders = await holdersOf(
    db,
    readings.map(({ key }) => key),
  );
  for (const { key, weight } of readings) {
    const holder = holders.get(key);
    if (holder?.state === state) return { ...holder, weight };
  }
  return undefined;
}

export async function findProducts(db: Db, query: QueryOf<typeof productsApi.list>): Promise<Page<Found>> {
  const state = query.archived ? 'archived' : 'active';
  let products = db.selectFrom('products').selectAll().where('state', '=', state);
  // Few are archived, so finding them all and sorting them beats looking up every product in name order.
  if (query.archived) products = products.where('id', 'in', products.clearSelect().select('id'));
  if (query.q) products = products.where(holdsWords('searchText', query.q));
  if (query.categoryId) products = products.where('categoryId', '=', query.categoryId);
  if (!query.barcode) return fetchPage(products, query, ['searchText', 'id']);

  const scanned = await lookUp(db, query.barcode, state);
  const passesFilters = scanned && (await products.where('id', '=', scanned.id).executeTakeFirst());
  return { data: passesFilters ? [scanned] : [], nextCursor: null };
}

export function levelsOf(db: Db, productId: string): Promise<ProductWithLevels['levels']> {
  return db
    .selectFrom('stockLevels')
    .select(['storeId', 'quantity'])
    .where('storeId', 'in', db.selectFrom('stores').select('id'))
    .where('productId', '=', productId)
    .orderBy('storeId')
    .execute();
}
