import type { Tx } from '@/api/db/database';
import { batches, statement } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import type { Milli } from '@/domain/quantity';

// Which levels changed lately. An index on the levels' version would answer that too, but a sale would rewrite
// one scattered page of it for each line, where this list only grows at its end.

/** A till that is further behind than so many writes has every level checked. */
export const LISTED_VERSIONS = 5000;
const PRUNE_EVERY = 100;

const list = statement((db, rows: Tables['levelChanges'][]) =>
  db
    .insertInto('levelChanges')
    .values(rows)
    .onConflict((clash) => clash.doNothing()),
);

const prune = statement((db, upTo: number) => db.deleteFrom('levelChanges').where('version', '<=', upTo));

const levelsIn = (db: Db, storeId: string, limit: number) =>
  db.selectFrom('stockLevels').select(['productId', 'quantity']).where('storeId', '=', storeId).limit(limit);

const selectListed = statement((db, storeId: string, after: number, limit: number) =>
  levelsIn(db, storeId, limit).where(
    'productId',
    'in',
    db
      .selectFrom('levelChanges')
      .select('productId')
      .where('version', '>', after)
      .where('storeId', '=', storeId),
  ),
);

const selectAmongAll = statement((db, storeId: string, after: number, limit: number) =>
  levelsIn(db, storeId, limit).where('version', '>', after),
);

export async function noteLevelChanges(tx: Tx, storeId: string, productIds: string[]): Promise<void> {
  const { db, version } = tx;
  for (const batch of batches(productIds.map((productId) => ({ version, storeId, productId }))))
    await list(db, batch);
  if (version % PRUNE_EVERY === 0) await prune(db, version - LISTED_VERSIONS);
}

export function levelsChangedAfter(
  db: Db,
  storeId: string,
  versions: { after: number; latest: number },
  limit: number,
): Promise<{ productId: string; quantity: Milli }[]> {
  const select = versions.latest - versions.after <= LISTED_VERSIONS ? selectListed : selectAmongAll;
  return select(db, storeId, versions.after, limit);
}
