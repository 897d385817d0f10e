import { audit } from '@/api/audit/record';
import type { Actor } from '@/api/auth/actor';
import { settingsChanged } from '@/api/business/business';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import { bit } from '@/api/db/tables';
import { findOpenSession } from '@/api/registers/placement';
import type { Store } from '@/domain/contract/stores';
import { conflict, notFound } from '@/domain/refusal';
import { presentStore } from './list';

export async function createStore(tx: Tx, actor: Actor, name: string): Promise<Store> {
  const row = { id: newId(), name, active: bit(true) };
  await insertRows(tx.db, 'stores', [row]);
  await audit(tx, actor.id, {
    entity: 'store',
    entityId: row.id,
    label: name,
    action: 'create',
    after: { name },
  });
  await settingsChanged(tx);
  return presentStore(row, actor);
}

export async function updateStore(
  tx: Tx,
  actor: Actor,
  id: string,
  input: Partial<Pick<Store, 'name' | 'active'>>,
): Promise<Store> {
  const stores = await tx.db.selectFrom('stores').selectAll().execute();
  const row = stores.find((store) => store.id === id);
  if (!row) throw notFound('store_not_found');
  const before = presentStore(row, actor);
  const after = { ...before, ...input };

  if (before.active && !after.active) {
    if (!stores.some((store) => store.active && store.id !== id)) throw conflict('last_store');
    if (await findOpenSession(tx.db, id)) throw conflict('store_register_open');
  }
  await tx.db
    .updateTable('stores')
    .set({ name: after.name, active: bit(after.active) })
    .where('id', '=', id)
    .execute();
  await audit(tx, actor.id, {
    entity: 'store',
    entityId: id,
    label: after.name,
    action: 'update',
    before,
    after,
  });
  await settingsChanged(tx);
  return after;
}
