import { route } from '@/api/http/route';
import { storesApi } from '@/domain/contract/stores';
import { listStores } from './list';
import { createStore, updateStore } from './save';

export const storeRoutes = [
  route(storesApi.list, ({ database, actor, query }) => database.read((db) => listStores(db, actor, query))),

  route(storesApi.create, ({ database, actor, body }) =>
    database.write((tx) => createStore(tx, actor, body.name)),
  ),

  route(storesApi.update, ({ database, actor, params, body }) =>
    database.write((tx) => updateStore(tx, actor, params.id, body)),
  ),
];
