import { requireCategory } from '@/api/categories/save';
import type { Tx } from '@/api/db/database';
import type { Db } from '@/api/db/tables';
import { barcodeKey } from '@/domain/barcodes';
import type { ProductFields } from '@/domain/contract/products';
import { fitsUnit, quantityText, type Unit } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { codeIsTaken, distinctCodes, holdersOf } from './barcodes';
import { levelsOf } from './find';
import {
  editableOf,
  PRODUCT_DEFAULTS,
  recordOf,
  requireProduct,
  type Editable,
  type ProductRecord,
} from './record';
import { writeProducts, type ProductChange } from './write';

/** Refuses a code that another product holds, unless that one is archived and named in `takeOverFrom`. */
async function releaseCodes(
  tx: Tx,
  id: string,
  codes: string[],
  takeOverFrom: string[],
): Promise<ProductChange[]> {
  const keys = codes.map(barcodeKey);
  const holders = await holdersOf(tx.db, keys);
  const givers = new Map<string, ProductRecord>();
  for (const code of codes) {
    const holder = holders.get(barcodeKey(code));
    if (!holder || holder.id === id) continue;
    if (holder.state !== 'archived' || !takeOverFrom.includes(holder.id)) throw codeIsTaken(code, holder);
    givers.set(holder.id, holder);
  }
  return [...givers.values()].map((before) => {
    const fields = editableOf(before);
    const barcodes = fields.barcodes.filter((code) => !keys.includes(barcodeKey(code)));
    return { before, after: recordOf(tx, before.id, { ...fields, barcodes }, before.state) };
  });
}

/** Half a kilogram on a shelf cannot become half a piece. */
export async function requireStockFits(db: Db, product: ProductRecord, unit: Unit): Promise<void> {
  if (unit === product.unit) return;
  const misfit = (await levelsOf(db, product.id)).find((level) => !fitsUnit(level.quantity, unit));
  if (!misfit) return;
  throw new Refusal('unit_has_fraction', { quantity: quantityText(misfit.quantity) }, { field: 'unit' });
}

async function save(
  tx: Tx,
  userId: string,
  { id, before }: { id: string; before?: ProductRecord },
  fields: Editable,
  takeOverFrom: string[],
): Promise<ProductRecord> {
  if (fields.categoryId) await requireCategory(tx.db, fields.categoryId);
  const barcodes = distinctCodes(fields.barcodes);
  const released = await releaseCodes(tx, id, barcodes, takeOverFrom);
  const after = recordOf(tx, id, { ...fields, barcodes }, before?.state ?? 'active');
  await writeProducts(tx, userId, [...released, { before, after }]);
  return after;
}

export function createProduct(
  tx: Tx,
  userId: string,
  id: string,
  fields: ProductFields,
  takeOverFrom: string[] = [],
): Promise<ProductRecord> {
  return save(tx, userId, { id }, { ...PRODUCT_DEFAULTS, ...fields }, takeOverFrom);
}

export async function updateProduct(
  tx: Tx,
  userId: string,
  id: string,
  changes: Partial<ProductFields>,
  takeOverFrom: string[] = [],
): Promise<ProductRecord> {
  const before = await requireProduct(tx.db, id);
  const fields = { ...editableOf(before), ...changes };
  await requireStockFits(tx.db, before, fields.unit);
  return save(tx, userId, { id, before }, fields, takeOverFrom);
}
