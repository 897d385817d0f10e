import type { Tx } from '@/api/db/database';
import { batches, statement } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import { DAY } from '@/domain/day';
import { moneyText, type Minor } from '@/domain/money';
import { notFound, Refusal } from '@/domain/refusal';

/** How long a till that has been offline may go on charging a former price. */
const FORMER_PRICE_LIFE = 30 * DAY;

const COLUMNS = ['id', 'name', 'unit', 'salePrice', 'costPrice', 'vatRate', 'askPrice', 'state'] as const;
export type SoldProduct = Pick<Tables['products'], (typeof COLUMNS)[number]>;

const selectProducts = statement((db, ids: string[]) =>
  db.selectFrom('products').select(COLUMNS).where('id', 'in', ids),
);

/** Pairs each line with its product, archived or not: the goods have already left the shop. */
export async function withProducts<Line extends { productId: string }>(
  tx: Tx,
  lines: Line[],
): Promise<(Line & { product: SoldProduct })[]> {
  const products = new Map<string, SoldProduct>();
  for (const ids of batches(lines.map((line) => line.productId))) {
    for (const product of await selectProducts(tx.db, ids)) products.set(product.id, product);
  }
  for (const { id, state } of products.values()) {
    if (state !== 'deleted') continue;
    // A sale now refers to it, which is when a delete archives instead.
    await tx.db
      .updateTable('products')
      .set({ state: 'archived', version: tx.version })
      .where('id', '=', id)
      .execute();
  }
  return lines.map((line) => {
    const product = products.get(line.productId);
    if (!product) throw notFound('product_not_found');
    return { ...line, product };
  });
}

/** Whether the price is out of date. One that the product has not had lately is refused. */
export async function isFormerPrice(tx: Tx, product: SoldProduct, price: Minor): Promise<boolean> {
  if (product.askPrice || price === product.salePrice) return false;
  const former = await tx.db
    .selectFrom('formerPrices')
    .select('replacedAt')
    .where('productId', '=', product.id)
    .where('replacedAt', '>=', tx.now - FORMER_PRICE_LIFE)
    .where((eb) => eb('price', '=', price).or('price', 'is', null))
    .executeTakeFirst();
  if (!former) throw new Refusal('price_not_allowed', { name: product.name, price: moneyText(price) });
  return true;
}
