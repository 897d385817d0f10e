import { createHash } from 'node:crypto';
import { requirePermission, type Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import type { Db, Tables } from '@/api/db/tables';
import { requireProduct } from '@/api/products/record';
import { updateProduct } from '@/api/products/save';
import { once } from '@/api/sync/once';
import type { CountSheet, DeliverySheet, Standing } from '@/domain/contract/stock';
import type { Instant } from '@/domain/day';
import { requireFitsUnit } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { countChange } from './adjust';
import { moveStock, type StockChange } from './move';
import { currentLevel, levelAt, plausibleTime } from './timeline';

interface Sheet<Line> {
  clientRef: string;
  storeId: string;
  note?: string;
  lines: Line[];
}

function saveSheet<Line extends { productId: string }>(
  tx: Tx,
  actor: Actor,
  { clientRef, storeId, note, lines }: Sheet<Line>,
  changeFor: (line: Line, product: Tables['products']) => Promise<StockChange>,
): Promise<{ id: string }> {
  // A saved sheet that comes again with other lines must be refused, or those lines would vanish as a repeat.
  const digest = createHash('sha256').update(JSON.stringify(lines)).digest('base64url');
  return once(tx, actor, {
    clientRef,
    kind: `sheet:${digest}`,
    storeId,
    async create(id) {
      const changes = new Map<string, StockChange>();
      for (const line of lines) {
        const product = await requireProduct(tx.db, line.productId);
        if (changes.has(product.id)) throw new Refusal('sheet_repeats_product', { name: product.name });
        changes.set(product.id, { ...(await changeFor(line, product)), note: note || null });
      }
      await moveStock(tx, { storeId, userId: actor.id, refId: id }, [...changes.values()]);
      return { id };
    },
    load: async (id) => ({ id }),
  });
}

export function saveCount(tx: Tx, actor: Actor, sheet: CountSheet): Promise<{ id: string }> {
  return saveSheet(tx, actor, sheet, (line, product) => {
    requireFitsUnit(line.counted, product);
    return countChange(tx, sheet.storeId, line);
  });
}

export function saveDelivery(tx: Tx, actor: Actor, sheet: DeliverySheet): Promise<{ id: string }> {
  return saveSheet(tx, actor, sheet, async (line, product) => {
    const { productId, quantity, receivedAt = tx.now } = line;
    const { costPrice = product.costPrice, salePrice = product.salePrice } = line;
    requireFitsUnit(quantity, product);
    if (costPrice !== product.costPrice || salePrice !== product.salePrice) {
      requirePermission(actor, 'editProducts');
      await updateProduct(tx, actor.id, productId, { costPrice, salePrice });
    }
    const at = await plausibleTime(tx.db, { storeId: sheet.storeId, productId }, receivedAt, tx.now);
    return { productId, reason: 'receipt', delta: quantity, at };
  });
}

/** A deleted product is left out, so that the sheet can show which of its lines cannot be saved. */
export async function standingsOf(
  db: Db,
  storeId: string,
  lines: { productId: string; at: Instant }[],
  now: Instant,
): Promise<Standing[]> {
  const products = await db
    .selectFrom('products')
    .select(['id', 'costPrice', 'salePrice'])
    .where(
      'id',
      'in',
      lines.map((line) => line.productId),
    )
    .where('state', '!=', 'deleted')
    .execute();
  const times = new Map(lines.map((line) => [line.productId, line.at]));
  const standings: Standing[] = [];
  for (const { id: productId, ...prices } of products) {
    const shelf = { storeId, productId };
    const at = await plausibleTime(db, shelf, times.get(productId)!, now);
    const { quantity, lastCountAt } = await currentLevel(db, shelf);
    const levelThen = await levelAt(db, shelf, at);
    standings.push({
      productId,
      ...prices,
      level: quantity,
      levelThen,
      countedSince: (lastCountAt ?? 0) > at,
    });
  }
  return standings;
}
