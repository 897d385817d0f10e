import type { Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import { bit, type Db, type Tables } from '@/api/db/tables';
import type { Product, ProductFields } from '@/domain/contract/products';
import { can } from '@/domain/permissions';
import { notFound } from '@/domain/refusal';
import { productSearchText } from '@/domain/search';

export type ProductRecord = Tables['products'];
export type Editable = Required<ProductFields>;

export const COPIED_BY_SALES = ['name', 'unit', 'costPrice', 'vatRate'] as const;

export const PRODUCT_DEFAULTS = {
  costPrice: 0,
  vatRate: 0,
  criticalLevel: 0,
  categoryId: null,
  askPrice: false,
};

export function editableOf(row: ProductRecord): Editable {
  const { name, unit, salePrice, costPrice, vatRate, criticalLevel, categoryId } = row;
  const [barcodes, askPrice] = [JSON.parse(row.barcodes), row.askPrice === 1];
  return { name, barcodes, unit, salePrice, costPrice, vatRate, criticalLevel, categoryId, askPrice };
}

/** The row as this write leaves it. Its version is what makes tills fetch it. */
export function recordOf(tx: Tx, id: string, fields: Editable, state: ProductRecord['state']): ProductRecord {
  const { name, unit, salePrice, costPrice, vatRate, criticalLevel, categoryId } = fields;
  return {
    id,
    categoryId,
    name,
    searchText: productSearchText(fields),
    barcodes: JSON.stringify(fields.barcodes),
    unit,
    salePrice,
    costPrice,
    vatRate,
    criticalLevel,
    askPrice: bit(fields.askPrice),
    state,
    updatedAt: tx.now,
    version: tx.version,
  };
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
