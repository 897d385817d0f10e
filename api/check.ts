import { sql } from 'kysely';
import type { Minor } from '@/domain/money';
import type { Milli } from '@/domain/quantity';
import type { Database } from './db/database';
import type { Db } from './db/tables';

export interface LevelDifference {
  storeId: string;
  storeName: string;
  productId: string;
  productName: string;
  stored: Milli;
  recomputed: Milli;
}

export interface BalanceDifference {
  customerId: string;
  customerName: string;
  stored: Minor;
  recomputed: Minor;
}

/** Both lists are empty when the books agree. */
export interface Differences {
  levels: LevelDifference[];
  balances: BalanceDifference[];
}

/** A union rather than a join, so that a level without movements and movements without a level both show. */
function levelDifferences(db: Db): Promise<LevelDifference[]> {
  const zero = sql.lit<number>(0);
  const figures = db
    .selectFrom('stockLevels')
    .select(['storeId', 'productId', 'quantity as level', zero.as('moved')])
    .unionAll(
      db
        .selectFrom('stockMovements')
        .select((eb) => ['storeId', 'productId', zero.as('level'), eb.fn.sum<Milli>('delta').as('moved')])
        .groupBy(['storeId', 'productId']),
    );
  const sums = db
    .selectFrom(figures.as('figures'))
    .select(['storeId', 'productId'])
    .select((eb) => [eb.fn.sum<Milli>('level').as('stored'), eb.fn.sum<Milli>('moved').as('recomputed')])
    .groupBy(['storeId', 'productId']);
  return db
    .selectFrom(sums.as('sums'))
    .leftJoin('stores', 'stores.id', 'storeId')
    .leftJoin('products', 'products.id', 'productId')
    .select(['storeId', 'productId', 'stored', 'recomputed'])
    .select((eb) => [
      eb.fn.coalesce('stores.name', 'storeId').as('storeName'),
      eb.fn.coalesce('products.name', 'productId').as('productName'),
    ])
    .whereRef('stored', '!=', 'recomputed')
    .orderBy('storeId')
    .orderBy('productId')
    .execute();
}

function balanceDifferences(db: Db): Promise<BalanceDifference[]> {
  const sums = db
    .selectFrom('customers')
    .leftJoin('ledgerEntries', 'customerId', 'customers.id')
    .select(['customers.id as customerId', 'name as customerName', 'balance as stored'])
    .select(sql<Minor>`coalesce(sum(amount), 0)`.as('recomputed'))
    .groupBy('customers.id');
  return db
    .selectFrom(sums.as('sums'))
    .selectAll()
    .whereRef('stored', '!=', 'recomputed')
    .orderBy('customerId')
    .execute();
}

/** Recomputes every level from its movements and every balance from its ledger. Selling can go on meanwhile. */
export function findDifferences(database: Database): Promise<Differences> {
  return database.readInBackground(async (db) => ({
    levels: await levelDifferences(db),
    balances: await balanceDifferences(db),
  }));
}
