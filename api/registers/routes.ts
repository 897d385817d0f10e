import { route } from '@/api/http/route';
import { tallyOf } from '@/api/summary/parts';
import { registersApi } from '@/domain/contract/registers';
import { ALL_TIME } from '@/domain/day';
import { closeRegister } from './close';
import { openRegister } from './open';
import { findOpenSession } from './placement';
import { lastCount, loadSession } from './sessions';

export const registerRoutes = [
  route(registersApi.open, ({ database, actor, body }) =>
    database.write((tx) => openRegister(tx, actor, body)),
  ),

  route(registersApi.current, ({ database, query: { storeId } }) =>
    database.read(async (db) => {
      const open = await findOpenSession(db, storeId);
      if (!open) return null;
      const unsettled = await tallyOf(db, { storeIds: [storeId], span: ALL_TIME }, { figure: 'unsettled' });
      return { ...(await loadSession(db, open.id)), unsettled };
    }),
  ),

  route(registersApi.last, ({ database, query }) => database.read((db) => lastCount(db, query.storeId))),

  route(registersApi.close, ({ database, actor, params, body }) =>
    database.write((tx) => closeRegister(tx, actor, params.id, body)),
  ),
];
