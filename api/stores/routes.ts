import { audit } from '@/api/audit/record';
import { settingsChanged } from '@/api/business/business';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import { bit } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { storesApi } from '@/domain/contract/stores';
import { listStores, presentStore } from './list';

export const storeRoutes = [
  route(storesApi.list, ({ database, actor, query }) => database.read((db) => listStores(db, actor, query))),

  route(storesApi.create, ({ database, actor, body }) =>
    database.write(async (tx) => {
      const row = { id: newId(), name: body.name, active: bit(true) };
      await insertRows(tx.db, 'stores', [row]);
      await audit(tx, actor.id, {
        entity: 'store',
        entityId: row.id,
        label: row.name,
        action: 'create',
        after: body,
      });
      await settingsChanged(tx);
      return presentStore(row, actor);
    }),
  ),
];
