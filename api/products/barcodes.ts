import type { Tx } from '@/api/db/database';
import { batches, statement } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import { barcodeKey, internalCode } from '@/domain/barcodes';
import { conflict, type Refusal } from '@/domain/refusal';
import type { ProductRecord } from './record';

const selectHolders = statement((db, keys: string[]) =>
  db
    .selectFrom('barcodes')
    .innerJoin('products', 'products.id', 'barcodes.productId')
    .selectAll('products')
    .select('key')
    .where('key', 'in', keys),
);

/** The product, on sale or archived, that holds each of these barcode keys. */
export async function holdersOf(db: Db, keys: string[]): Promise<Map<string, ProductRecord>> {
  const holders = new Map<string, ProductRecord>();
  for (const batch of batches(keys)) {
    for (const { key, ...product } of await selectHolders(db, batch)) holders.set(key, product);
  }
  return holders;
}

/** Keeps the first spelling of each code. */
export function distinctCodes(codes: readonly string[]): string[] {
  const keys = codes.map(barcodeKey);
  return codes.filter((_, index) => keys.indexOf(keys[index]!) === index);
}

export function codeIsTaken(code: string, holder: ProductRecord): Refusal {
  const refusal = holder.state === 'active' ? 'barcode_taken' : 'barcode_archived';
  return conflict(refusal, { code, name: holder.name, productId: holder.id }, 'barcodes');
}

/** The counter only rises, so two open forms never get the same code. */
export async function takeInternalCode(tx: Tx): Promise<string> {
  const state = await tx.db.selectFrom('serverState').select('internalCodeCounter').executeTakeFirstOrThrow();
  let counter = state.internalCodeCounter + 1;
  while ((await selectHolders(tx.db, [barcodeKey(internalCode(counter))])).length > 0) counter++;
  await tx.db.updateTable('serverState').set({ internalCodeCounter: counter }).execute();
  return internalCode(counter);
}
