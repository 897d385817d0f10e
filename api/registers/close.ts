import { requireStore, type Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import { once } from '@/api/sync/once';
import type { CloseRegisterInput, RegisterSession } from '@/domain/contract/registers';
import { conflict } from '@/domain/refusal';
import { requireOpening } from './placement';
import { loadSession } from './sessions';

export async function closeRegister(
  tx: Tx,
  actor: Actor,
  openingId: string,
  input: CloseRegisterInput,
): Promise<RegisterSession> {
  const { sessionId, storeId } = await requireOpening(tx.db, openingId);
  requireStore(actor, storeId);
  const load = (): Promise<RegisterSession> => loadSession(tx.db, sessionId);

  async function create(): Promise<RegisterSession> {
    const { status, closedByName, openedAt, expectedCash } = await load();
    if (status === 'closed') throw conflict('register_already_closed', { name: closedByName ?? '' });
    if ((input.expectedCash ?? expectedCash) !== expectedCash) throw conflict('expected_cash_changed');

    await tx.db
      .updateTable('registerSessions')
      .set({
        status: 'closed',
        closedBy: actor.id,
        closedAt: Math.max(tx.now, openedAt),
        countedCash: input.countedCash,
        expectedAtClose: expectedCash,
        note: input.note ?? '',
      })
      .where('id', '=', sessionId)
      .execute();
    tx.nudge(storeId);
    return load();
  }

  return once(tx, actor, { clientRef: input.clientRef, kind: `close:${sessionId}`, storeId, create, load });
}
