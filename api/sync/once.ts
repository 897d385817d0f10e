import { requireStore, type Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows, statement } from '@/api/db/statement';
import { can } from '@/domain/permissions';
import { conflict } from '@/domain/refusal';

interface Write<Result> {
  /** Without one, the write cannot be repeated safely and is simply made. */
  clientRef: string | undefined;
  /** What the clientRef stands for. Include the target's id where the route has one. */
  kind: string;
  storeId: string | null;
  /** The maker, when a manager sends someone else's write. */
  makerId?: string;
  create(id: string): Promise<Result>;
  load(id: string): Promise<Result>;
}

const selectRef = statement((db, clientRef: string) =>
  db
    .selectFrom('clientRefs')
    .select(['kind', 'recordId', 'userId', 'storeId'])
    .where('clientRef', '=', clientRef),
);

const settleIfRefusedBefore = statement((db, clientRef: string, settledBy: string, settledAt: number) =>
  db
    .updateTable('refusedItems')
    .set({ settledAt, settledBy, outcome: 'stored' })
    .where('clientRef', '=', clientRef),
);

/** Makes a record the first time that its clientRef is seen, and returns that same record ever after. */
export async function once<Result>(tx: Tx, actor: Actor, write: Write<Result>): Promise<Result> {
  const { clientRef, kind, storeId } = write;
  const recordId = newId();
  if (!clientRef) return write.create(recordId);

  const userId = write.makerId ?? actor.id;
  const [seen] = await selectRef(tx.db, clientRef);
  if (seen) {
    const mayRead = seen.userId === userId || can(actor.role, 'viewOthersRecords');
    if (seen.kind !== kind || !mayRead) throw conflict('client_ref_reused');
    if (seen.storeId) requireStore(actor, seen.storeId);
    return write.load(seen.recordId);
  }
  await insertRows(tx.db, 'clientRefs', [
    { clientRef, kind, recordId, userId, storeId, tillId: actor.tillId, version: tx.version },
  ]);
  await settleIfRefusedBefore(tx.db, clientRef, actor.id, tx.now);
  return write.create(recordId);
}
