import { EVERY_STORE, type Tx } from '@/api/db/database';
import { statement } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import type { Business } from '@/domain/contract/business';

const selectBusiness = statement((db) => db.selectFrom('business').selectAll());

export async function findBusiness(db: Db): Promise<Business | undefined> {
  const [row] = await selectBusiness(db);
  return row && { ...row, scalePrefixes: JSON.parse(row.scalePrefixes) };
}

/** For signed-in routes, where set-up has happened. */
export async function loadBusiness(db: Db): Promise<Business> {
  return (await findBusiness(db))!;
}

/** Call after changing the business, a store, a category or a staff member, so that tills fetch them again. */
export async function settingsChanged(tx: Tx): Promise<void> {
  await tx.db.updateTable('serverState').set({ settingsVersion: tx.version }).execute();
  tx.nudge(EVERY_STORE);
}
