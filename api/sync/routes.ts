import { route } from '@/api/http/route';
import { syncApi } from '@/domain/contract/sync';
import { cataloguePage, changesAfter } from './feed';

export const syncRoutes = [
  route(syncApi.changes, ({ database, actor, query }) =>
    database.read((db) => changesAfter(db, actor, query.storeId, query.cursor)),
  ),

  route(syncApi.catalogue, ({ database, query }) =>
    database.read((db) => cataloguePage(db, query.storeId, query.cursor)),
  ),

  route(syncApi.registerTill, ({ database, params: { id } }) =>
    database.write(async ({ db }) => {
      const known = await db.selectFrom('tills').select('number').where('id', '=', id).executeTakeFirst();
      if (known) return known;
      const last = await db
        .selectFrom('tills')
        .select('number')
        .orderBy('number', 'desc')
        .limit(1)
        .executeTakeFirst();
      const number = (last?.number ?? 0) + 1;
      await db.insertInto('tills').values({ id, number }).execute();
      return { number };
    }),
  ),
];
