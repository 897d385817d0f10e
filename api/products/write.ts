import { audit, type AuditEvent } from '@/api/audit/record';
import { EVERY_STORE, type Tx } from '@/api/db/database';
import { insertRows, statement } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import { barcodeKey } from '@/domain/barcodes';
import { COPIED_BY_SALES, editableOf, type ProductRecord } from './record';

export interface ProductChange {
  /** Absent for a new product. */
  before?: ProductRecord;
  after: ProductRecord;
}

const ACTION_TO_REACH = { active: 'restore', archived: 'archive', deleted: 'delete' } as const;

const overwrite = statement((db, { id, ...row }: ProductRecord) =>
  db.updateTable('products').set(row).where('id', '=', id),
);
const freeCodes = statement((db, id: string) => db.deleteFrom('barcodes').where('productId', '=', id));

/** A sale that is still on its way keeps the name, unit, cost and VAT rate of its moment. */
function formerOf(tx: Tx, { before, after }: ProductChange): Tables['formerProducts'][] {
  if (!before || COPIED_BY_SALES.every((column) => before[column] === after[column])) return [];
  const { id: productId, name, unit, costPrice, vatRate } = before;
  return [{ productId, name, unit, costPrice, vatRate, replacedAt: tx.now, version: tx.version }];
}

function auditEventOf({ before, after }: ProductChange): AuditEvent {
  const { id: entityId, name: label, salePrice, state } = after;
  // Each later change records the value that it replaced, so a new product's entry can be short.
  if (!before) return { entity: 'product', entityId, label, action: 'create', after: { salePrice } };
  const action = before.state === state ? 'update' : ACTION_TO_REACH[state];
  return { entity: 'product', entityId, label, action, before: editableOf(before), after: editableOf(after) };
}

/** Every change to a product ends here. The caller has checked that no other product holds its barcodes. */
export async function writeProducts(tx: Tx, userId: string, changes: ProductChange[]): Promise<void> {
  if (changes.length === 0) return;
  for (const { before, after } of changes) {
    if (!before) continue;
    await overwrite(tx.db, after);
    if (before.barcodes !== after.barcodes) await freeCodes(tx.db, after.id);
    // A till that is offline goes on selling at the price that it has.
    if (before.salePrice !== after.salePrice || before.askPrice !== after.askPrice) {
      const price = before.askPrice ? null : before.salePrice;
      await insertRows(tx.db, 'formerPrices', [{ productId: after.id, price, replacedAt: tx.now }]);
    }
  }
  const added = changes.filter(({ before }) => !before).map(({ after }) => after);
  const codes = changes
    .filter(({ before, after }) => before?.barcodes !== after.barcodes)
    .flatMap(({ after }) =>
      editableOf(after).barcodes.map((code) => ({ key: barcodeKey(code), productId: after.id })),
    );
  await insertRows(
    tx.db,
    'formerProducts',
    changes.flatMap((change) => formerOf(tx, change)),
  );
  await insertRows(tx.db, 'products', added);
  await insertRows(tx.db, 'barcodes', codes);
  await audit(tx, userId, ...changes.map(auditEventOf));
  tx.nudge(EVERY_STORE);
}
