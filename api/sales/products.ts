import type { Tx } from '@/api/db/database';
import { batches, statement } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import { COPIED_BY_SALES } from '@/api/products/record';
import { DAY, type Instant } from '@/domain/day';
import { moneyText, type Minor } from '@/domain/money';
import { fitsUnit, requireFitsUnit, type Milli } from '@/domain/quantity';
import { notFound, Refusal } from '@/domain/refusal';

/** How long a till that has been offline may go on using a former price or unit. */
const FORMER_TERMS_LIFE = 30 * DAY;

const COLUMNS = ['id', ...COPIED_BY_SALES, 'salePrice', 'askPrice', 'state', 'updatedAt'] as const;
export type SoldProduct = Pick<Tables['products'], (typeof COLUMNS)[number]>;

const selectProducts = statement((db, ids: string[]) =>
  db.selectFrom('products').select(COLUMNS).where('id', 'in', ids),
);

const selectFormer = statement((db, productId: string, at: Instant) =>
  db
    .selectFrom('formerProducts')
    .select(COPIED_BY_SALES)
    .where('productId', '=', productId)
    .where('replacedAt', '>', at)
    .orderBy('replacedAt')
    .orderBy('version')
    .limit(1),
);

/** A fraction of a piece is refused, unless the product was sold by weight or volume until lately. */
async function inUnitFor(tx: Tx, product: SoldProduct, quantity: Milli): Promise<SoldProduct> {
  if (fitsUnit(quantity, product.unit)) return product;
  const former = await tx.db
    .selectFrom('formerProducts')
    .select(['unit', 'costPrice'])
    .where('productId', '=', product.id)
    .where('replacedAt', '>=', tx.now - FORMER_TERMS_LIFE)
    .where('unit', '!=', 'piece')
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  const asSold = { ...product, ...former };
  requireFitsUnit(quantity, asSold);
  return asSold;
}

/** Pairs each line with its product as it was at the sale, archived or not: the goods have already left the shop. */
export async function withProducts<Line extends { productId: string; quantity: Milli }>(
  tx: Tx,
  lines: Line[],
  at: Instant,
): Promise<(Line & { product: SoldProduct })[]> {
  const products = new Map<string, SoldProduct>();
  for (const ids of batches(lines.map((line) => line.productId))) {
    for (const product of await selectProducts(tx.db, ids)) {
      const [former] = product.updatedAt > at ? await selectFormer(tx.db, product.id, at) : [];
      products.set(product.id, former ? { ...product, ...former } : product);
    }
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
  const paired = [];
  for (const line of lines) {
    const product = products.get(line.productId);
    if (!product) throw notFound('product_not_found');
    paired.push({ product: await inUnitFor(tx, product, line.quantity), ...line });
  }
  return paired;
}

/** Whether the price is out of date. One that the product has not had lately is refused. */
export async function isFormerPrice(tx: Tx, product: SoldProduct, price: Minor): Promise<boolean> {
  if (product.askPrice || price === product.salePrice) return false;
  const former = await tx.db
    .selectFrom('formerPrices')
    .select('replacedAt')
    .where('productId', '=', product.id)
    .where('replacedAt', '>=', tx.now - FORMER_TERMS_LIFE)
    .where((eb) => eb('price', '=', price).or('price', 'is', null))
    .executeTakeFirst();
  if (!former) throw new Refusal('price_not_allowed', { name: product.name, price: moneyText(price) });
  return true;
}
