import type { Tx } from '@/api/db/database';
import { moveStock } from '@/api/stock/move';
import { movementsOf } from '@/api/stock/timeline';
import { sumOf } from '@/domain/fixed-point';
import { requireFitsUnit, type Milli } from '@/domain/quantity';
import type { ProductRecord } from './record';

/** Moves only what differs from the opening stock already stored, so a form that is sent again doubles nothing. */
export async function setOpeningStock(
  tx: Tx,
  userId: string,
  product: ProductRecord,
  levels: { storeId: string; quantity: Milli }[],
): Promise<void> {
  for (const { quantity } of levels) requireFitsUnit(quantity, product);
  for (const storeId of new Set(levels.map((level) => level.storeId))) {
    const stored = await movementsOf(tx.db, { storeId, productId: product.id })
      .select('delta')
      .where('origin', '=', 'opening')
      .execute();
    const wanted = sumOf(levels, (level) => (level.storeId === storeId ? level.quantity : 0));
    const delta = wanted - sumOf(stored, (movement) => movement.delta);
    if (delta === 0) continue;
    await moveStock(tx, { storeId, userId, refId: null }, [
      { productId: product.id, delta, reason: 'receipt', origin: 'opening', at: tx.now },
    ]);
  }
}
