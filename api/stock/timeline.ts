import type { SelectQueryBuilder } from 'kysely';
import { statement } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import type { Instant } from '@/domain/day';
import type { Milli } from '@/domain/quantity';

/** One product in one store. */
export interface Shelf {
  storeId: string;
  productId: string;
}

export function movementsOf(db: Db, shelf: Shelf): SelectQueryBuilder<Tables, 'stockMovements', object> {
  return db
    .selectFrom('stockMovements')
    .where('stockMovements.storeId', '=', shelf.storeId)
    .where('stockMovements.productId', '=', shelf.productId);
}

const selectLevel = statement((db, storeId: string, productId: string) =>
  db
    .selectFrom('stockLevels')
    .select(['quantity', 'lastCountAt'])
    .where('storeId', '=', storeId)
    .where('productId', '=', productId),
);

const selectMovedAfter = statement((db, storeId: string, productId: string, after: Instant) =>
  movementsOf(db, { storeId, productId })
    .select((eb) => eb.fn.sum<Milli | null>('delta').as('moved'))
    .where('at', '>', after),
);

const selectOpeningAfter = statement((db, storeId: string, productId: string, after: Instant) =>
  movementsOf(db, { storeId, productId })
    .select('at')
    .where('at', '>', after)
    .where('reason', '=', 'receipt')
    .where('origin', '=', 'opening')
    .limit(1),
);

export async function currentLevel(
  db: Db,
  { storeId, productId }: Shelf,
): Promise<{ quantity: Milli; lastCountAt: Instant | null }> {
  const [level] = await selectLevel(db, storeId, productId);
  return level ?? { quantity: 0, lastCountAt: null };
}

/** The sum of the movements dated up to a moment. It works back from the level, so recent moments cost least. */
export async function levelAt(db: Db, shelf: Shelf, at: Instant): Promise<Milli> {
  const [later] = await selectMovedAfter(db, shelf.storeId, shelf.productId, at);
  return (await currentLevel(db, shelf)).quantity - (later?.moved ?? 0);
}

/**
 * Keeps a till's time between the opening stock and now. A count dated before the opening stock would
 * otherwise be added to it.
 */
export async function plausibleTime(db: Db, shelf: Shelf, at: Instant, now: Instant): Promise<Instant> {
  if (at >= now) return now;
  const [opening] = await selectOpeningAfter(db, shelf.storeId, shelf.productId, at);
  return opening?.at ?? at;
}
