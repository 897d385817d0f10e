import { EVERY_STORE, type Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { notFound } from '@/domain/refusal';

export async function requireCustomer(db: Db, id: string): Promise<Tables['customers']> {
  const customer = await db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst();
  if (!customer) throw notFound('customer_not_found');
  return customer;
}

/** The only way that a balance changes. A positive amount means that the customer owes more. */
export async function postToLedger(
  tx: Tx,
  entry: Omit<Tables['ledgerEntries'], 'id'>,
  id: string = newId(),
): Promise<void> {
  await insertRows(tx.db, 'ledgerEntries', [{ id, ...entry }]);
  await tx.db
    .updateTable('customers')
    .set((eb) => ({ balance: eb('balance', '+', entry.amount), version: tx.version }))
    .where('id', '=', entry.customerId)
    .execute();
  tx.nudge(EVERY_STORE);
}
