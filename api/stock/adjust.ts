import type { Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import { requireProduct } from '@/api/products/record';
import { once } from '@/api/sync/once';
import type { Adjustment, CountLine } from '@/domain/contract/stock';
import { requireFitsUnit } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { moveStock, type Movement, type StockChange } from './move';
import { levelAt, plausibleTime } from './timeline';

/** What was counted, less the movements dated up to that moment. Whatever moved afterwards stays on top. */
export async function countChange(tx: Tx, storeId: string, line: CountLine): Promise<StockChange> {
  const { productId, counted } = line;
  const shelf = { storeId, productId };
  const at = await plausibleTime(tx.db, shelf, line.countedAt, tx.now);
  const delta = counted - (await levelAt(tx.db, shelf, at));
  return { productId, reason: 'adjust_count', counted, delta, at };
}

async function changeFor(tx: Tx, input: Adjustment): Promise<StockChange> {
  const { storeId, productId, reason, delta, counted, countedAt } = input;
  const product = await requireProduct(tx.db, productId);
  if (counted !== undefined || countedAt !== undefined) {
    if (reason !== 'count') throw new Refusal('counted_needs_count', {}, { field: 'counted' });
    if (delta !== undefined) throw new Refusal('adjustment_ambiguous', {}, { field: 'delta' });
  }
  if (counted !== undefined) {
    requireFitsUnit(counted, product);
    return countChange(tx, storeId, { productId, counted, countedAt: countedAt ?? tx.now });
  }

  if (delta === undefined) throw new Refusal('adjustment_needs_quantity', {}, { field: 'delta' });
  requireFitsUnit(delta, product);
  if (reason === 'count') {
    const found = (await levelAt(tx.db, input, tx.now)) + delta;
    return { productId, reason: 'adjust_count', counted: found, delta, at: tx.now };
  }
  if (delta === 0) throw new Refusal('adjustment_zero', {}, { field: 'delta' });
  // The sign is taken as sent: a negative receipt went back to the supplier, a positive damage undoes a write-off.
  return { productId, reason: reason === 'damage' ? 'adjust_damage' : 'receipt', delta, at: tx.now };
}

export function adjustStock(tx: Tx, actor: Actor, input: Adjustment): Promise<Movement> {
  const { clientRef, storeId, productId } = input;
  return once(tx, actor, {
    clientRef,
    kind: `adjustment:${productId}`,
    storeId,
    async create(id) {
      const change = { ...(await changeFor(tx, input)), id, note: input.note || null };
      const [movement] = await moveStock(tx, { storeId, userId: actor.id, refId: null }, [change]);
      return movement!;
    },
    load: (id) =>
      tx.db.selectFrom('stockMovements').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  });
}
