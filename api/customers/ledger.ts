import type { Actor } from '@/api/auth/actor';
import { EVERY_STORE, type Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { once } from '@/api/sync/once';
import type { AdjustmentInput } from '@/domain/contract/customers';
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

export async function adjustBalance(
  tx: Tx,
  actor: Actor,
  customerId: string,
  input: AdjustmentInput,
): Promise<Tables['customers']> {
  const { clientRef, amount, note } = input;
  await requireCustomer(tx.db, customerId);
  await once(tx, actor, {
    clientRef,
    kind: `adjustment:${customerId}`,
    storeId: null,
    create: (id) =>
      postToLedger(
        tx,
        { customerId, type: 'adjustment', amount, refId: null, note, userId: actor.id, at: tx.now },
        id,
      ),
    load: async () => undefined,
  });
  return requireCustomer(tx.db, customerId);
}
