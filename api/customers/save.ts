import { audit } from '@/api/audit/record';
import { EVERY_STORE, type Tx } from '@/api/db/database';
import { insertRows } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import type { CustomerInput } from '@/domain/contract/customers';
import { customerSearchText } from '@/domain/customers';
import { requireCustomer } from './ledger';

type CustomerRow = Tables['customers'];
type Details = Pick<CustomerRow, keyof CustomerInput>;

const BLANK: Details = { name: '', phone: '', taxNo: '', note: '', creditLimit: null };

/** A field that is left out stays as it was, and null clears it. */
function changed(before: Details, input: Partial<CustomerInput>): Details {
  const {
    name = before.name,
    phone = before.phone,
    taxNo = before.taxNo,
    note = before.note,
    creditLimit = before.creditLimit,
  } = input;
  return { name, phone: phone ?? '', taxNo: taxNo ?? '', note: note ?? '', creditLimit };
}

export async function createCustomer(
  tx: Tx,
  id: string,
  userId: string,
  input: CustomerInput,
): Promise<CustomerRow> {
  const after = changed(BLANK, input);
  const row = { id, ...after, searchText: customerSearchText(after), balance: 0, version: tx.version };
  await insertRows(tx.db, 'customers', [row]);
  await audit(tx, userId, {
    entity: 'customer',
    entityId: id,
    label: row.name,
    action: 'create',
    before: BLANK,
    after,
  });
  tx.nudge(EVERY_STORE);
  return row;
}

export async function updateCustomer(
  tx: Tx,
  id: string,
  userId: string,
  input: Partial<CustomerInput>,
): Promise<CustomerRow> {
  const before = await requireCustomer(tx.db, id);
  const after = changed(before, input);
  await tx.db
    .updateTable('customers')
    .set({ ...after, searchText: customerSearchText(after), version: tx.version })
    .where('id', '=', id)
    .execute();
  await audit(tx, userId, {
    entity: 'customer',
    entityId: id,
    label: after.name,
    action: 'update',
    before,
    after,
  });
  tx.nudge(EVERY_STORE);
  return { ...before, ...after };
}
