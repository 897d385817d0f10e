import { requireStore } from '@/api/auth/actor';
import { route } from '@/api/http/route';
import { registersApi } from '@/domain/contract/registers';
import { conflict } from '@/domain/refusal';
import { openRegister } from './open';
import { findOpenSession, requireOpening } from './placement';
import { lastCount, loadSession } from './sessions';

export const registerRoutes = [
  route(registersApi.open, ({ database, actor, body }) =>
    database.write((tx) => openRegister(tx, actor, body)),
  ),

  route(registersApi.current, ({ database, query }) =>
    database.read(async (db) => {
      const open = await findOpenSession(db, query.storeId);
      return open ? loadSession(db, open.id) : null;
    }),
  ),

  route(registersApi.last, ({ database, query }) => database.read((db) => lastCount(db, query.storeId))),

  route(registersApi.close, ({ database, actor, params, body }) =>
    database.write(async (tx) => {
      const { sessionId, storeId } = await requireOpening(tx.db, params.id);
      requireStore(actor, storeId);
      const session = await loadSession(tx.db, sessionId);
      if (session.status === 'closed')
        throw conflict('register_already_closed', { name: session.closedByName ?? '' });

      await tx.db
        .updateTable('registerSessions')
        .set({
          status: 'closed',
          closedBy: actor.id,
          closedAt: Math.max(tx.now, session.openedAt),
          countedCash: body.countedCash,
          expectedAtClose: session.expectedCash,
          note: body.note ?? '',
        })
        .where('id', '=', sessionId)
        .execute();
      tx.nudge(storeId);
      return loadSession(tx.db, sessionId);
    }),
  ),
];
