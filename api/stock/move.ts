import { sql } from 'kysely';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { batches, insertRows, statement } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import type { Instant } from '@/domain/day';
import type { Milli } from '@/domain/quantity';
import { noteLevelChanges } from './changes';

export type Movement = Tables['stockMovements'];
type Level = Tables['stockLevels'];

/** What the movements of one sale, refund or sheet share. */
export type MovementCause = Pick<Movement, 'storeId' | 'userId' | 'refId'>;
export type StockChange = Pick<Movement, 'productId' | 'delta' | 'reason' | 'at'> &
  Partial<Pick<Movement, 'id' | 'origin' | 'counted' | 'revenue' | 'cost' | 'note'>>;

const addToLevels = statement((db, levels: Level[]) =>
  db
    .insertInto('stockLevels')
    .values(levels)
    .onConflict((clash) =>
      clash.columns(['storeId', 'productId']).doUpdateSet((eb) => ({
        quantity: sql`${eb.ref('stockLevels.quantity')} + ${eb.ref('excluded.quantity')}`,
        lastCountAt: sql`case when ${eb.ref('excluded.lastCountAt')} > coalesce(${eb.ref('stockLevels.lastCountAt')}, 0)
          then ${eb.ref('excluded.lastCountAt')} else ${eb.ref('stockLevels.lastCountAt')} end`,
        updatedAt: eb.ref('excluded.updatedAt'),
        version: eb.ref('excluded.version'),
      })),
    )
    .returning(['productId', 'lastCountAt']),
);

const selectNextCount = statement((db, storeId: string, productId: string, after: Instant) =>
  db
    .selectFrom('stockMovements')
    .select('at')
    .where('storeId', '=', storeId)
    .where('productId', '=', productId)
    .where('at', '>', after)
    .where('counted', 'is not', null)
    .orderBy('at')
    .limit(1),
);

function movementOf(cause: MovementCause, change: StockChange): Movement {
  return {
    id: change.id ?? newId(),
    storeId: cause.storeId,
    productId: change.productId,
    delta: change.delta,
    reason: change.reason,
    origin: change.origin ?? null,
    counted: change.counted ?? null,
    refId: cause.refId,
    revenue: change.revenue ?? 0,
    cost: change.cost ?? 0,
    note: change.note ?? null,
    userId: cause.userId,
    at: change.at,
  };
}

/** Appends movements and adds them to their levels. Returns when each product was last counted. */
async function append(tx: Tx, movements: Movement[]): Promise<Map<string, Instant | null>> {
  const levels = new Map<string, Level>();
  for (const { storeId, productId, delta, counted, at } of movements) {
    const level = levels.get(productId);
    const quantity: Milli = (level?.quantity ?? 0) + delta;
    const lastCountAt =
      counted === null ? (level?.lastCountAt ?? null) : Math.max(at, level?.lastCountAt ?? 0);
    levels.set(productId, {
      storeId,
      productId,
      quantity,
      lastCountAt,
      updatedAt: tx.now,
      version: tx.version,
    });
  }
  await insertRows(tx.db, 'stockMovements', movements);
  const lastCounts = new Map<string, Instant | null>();
  for (const batch of batches([...levels.values()])) {
    for (const level of await addToLevels(tx.db, batch)) lastCounts.set(level.productId, level.lastCountAt);
  }
  return lastCounts;
}

/**
 * The only way that stock changes. A movement dated before a count that is already stored was seen on the
 * shelf by that count, so an offsetting movement goes in with it, dated at the count.
 */
export async function moveStock(tx: Tx, cause: MovementCause, changes: StockChange[]): Promise<Movement[]> {
  const movements = changes.map((change) => movementOf(cause, change));
  const lastCounts = await append(tx, movements);

  const offsets: Movement[] = [];
  for (const { productId, delta, at } of movements) {
    if (delta === 0 || (lastCounts.get(productId) ?? 0) <= at) continue;
    const [count] = await selectNextCount(tx.db, cause.storeId, productId, at);
    offsets.push(
      movementOf(cause, {
        productId,
        delta: -delta,
        reason: 'adjust_count',
        origin: 'offset',
        at: count!.at,
      }),
    );
  }
  await append(tx, offsets);
  await noteLevelChanges(tx, cause.storeId, [...lastCounts.keys()]);
  tx.nudge(cause.storeId);
  return movements;
}
