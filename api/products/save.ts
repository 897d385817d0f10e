import { audit } from '@/api/audit/record';
import type { Actor } from '@/api/auth/actor';
import { EVERY_STORE, type Tx } from '@/api/db/database';
import { insertRows } from '@/api/db/statement';
import { bit, type Db, type Tables } from '@/api/db/tables';
import { barcodeKey } from '@/domain/barcodes';
import type { Product, ProductFields } from '@/domain/contract/products';
import { can } from '@/domain/permissions';
import { conflict, notFound } from '@/domain/refusal';
import { productSearchText } from '@/domain/search';

type ProductRecord = Tables['products'];
type Editable = Required<ProductFields>;

const DEFAULTS = { costPrice: 0, vatRate: 0, criticalLevel: 0, categoryId: null, askPrice: false };

function editableOf(row: ProductRecord): Editable {
  const { name, unit, salePrice, costPrice, vatRate, criticalLevel, categoryId } = row;
  const [barcodes, askPrice] = [JSON.parse(row.barcodes), row.askPrice === 1];
  return { name, barcodes, unit, salePrice, costPrice, vatRate, criticalLevel, categoryId, askPrice };
}

export function presentProduct(row: ProductRecord, actor: Actor): Product {
  return {
    ...editableOf(row),
    id: row.id,
    businessId: actor.businessId,
    costPrice: can(actor.role, 'viewCosts') ? row.costPrice : undefined,
    archived: row.state === 'archived',
    updatedAt: row.updatedAt,
  };
}

export async function requireProduct(db: Db, id: string): Promise<ProductRecord> {
  const row = await db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || row.state === 'deleted') throw notFound('product_not_found');
  return row;
}

/** Gives the product exactly these codes, and returns them without repeats. */
async function claimBarcodes(tx: Tx, productId: string, codes: string[]): Promise<string[]> {
  const byKey = new Map<string, string>();
  for (const code of codes) if (!byKey.has(barcodeKey(code))) byKey.set(barcodeKey(code), code);
  await tx.db.deleteFrom('barcodes').where('productId', '=', productId).execute();
  for (const [key, code] of byKey) {
    const holder = await tx.db
      .selectFrom('barcodes')
      .innerJoin('products', 'products.id', 'barcodes.productId')
      .select(['productId', 'name', 'state'])
      .where('key', '=', key)
      .executeTakeFirst();
    if (holder) {
      const refusal = holder.state === 'active' ? 'barcode_taken' : 'barcode_archived';
      throw conflict(refusal, { code, name: holder.name, productId: holder.productId }, 'barcodes');
    }
  }
  await insertRows(
    tx.db,
    'barcodes',
    [...byKey.keys()].map((key) => ({ key, productId })),
  );
  return [...byKey.values()];
}

async function rowFor(
  tx: Tx,
  id: string,
  fields: Editable,
  state: ProductRecord['state'],
): Promise<ProductRecord> {
  if (fields.categoryId) {
    const category = await tx.db
      .selectFrom('categories')
      .select('id')
      .where('id', '=', fields.categoryId)
      .executeTakeFirst();
    if (!category) throw notFound('category_not_found');
  }
  const barcodes = await claimBarcodes(tx, id, fields.barcodes);
  tx.nudge(EVERY_STORE);
  return {
    ...fields,
    id,
    searchText: productSearchText({ name: fields.name, barcodes }),
    barcodes: JSON.stringify(barcodes),
    askPrice: bit(fields.askPrice),
    state,
    updatedAt: tx.now,
    version: tx.version,
  };
}

export async function createProduct(
  tx: Tx,
  userId: string,
  id: string,
  fields: ProductFields,
): Promise<ProductRecord> {
  const row = await rowFor(tx, id, { ...DEFAULTS, ...fields }, 'active');
  await insertRows(tx.db, 'products', [row]);
  await audit(tx, userId, {
    entity: 'product',
    entityId: id,
    label: row.name,
    action: 'create',
    after: fields,
  });
  return row;
}

export async function updateProduct(
  tx: Tx,
  userId: string,
  id: string,
  changes: Partial<ProductFields>,
): Promise<ProductRecord> {
  const stored = await requireProduct(tx.db, id);
  const before = editableOf(stored);
  const row = await rowFor(tx, id, { ...before, ...changes }, stored.state);
  await tx.db.updateTable('products').set(row).where('id', '=', id).execute();
  // A till that is offline goes on selling at the price that it has.
  if (row.salePrice !== stored.salePrice || row.askPrice !== stored.askPrice) {
    const price = stored.askPrice ? null : stored.salePrice;
    await insertRows(tx.db, 'formerPrices', [{ productId: id, price, replacedAt: tx.now }]);
  }
  await audit(tx, userId, {
    entity: 'product',
    entityId: id,
    label: row.name,
    action: 'update',
    before,
    after: editableOf(row),
  });
  return row;
}
