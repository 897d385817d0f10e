import { route } from '@/api/http/route';
import { cashApi } from '@/domain/contract/cash';
import { createEntry, listEntries, reverseEntry } from './entries';

export const cashRoutes = [
  route(cashApi.list, ({ database, actor, query }) => database.read((db) => listEntries(db, actor, query))),
  route(cashApi.create, ({ database, actor, body }) => database.write((tx) => createEntry(tx, actor, body))),
  route(cashApi.reverse, ({ database, actor, params, body }) =>
    database.write((tx) => reverseEntry(tx, actor, params.id, body)),
  ),
];
