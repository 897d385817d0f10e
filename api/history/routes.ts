import type { Actor } from '@/api/auth/actor';
import type { Db } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { historyApi } from '@/domain/contract/history';
import { can } from '@/domain/permissions';
import { listHistory } from './list';
import { refundSale } from './refund';
import { listSales, loadSaleFor } from './sales';

async function colleaguesOf(db: Db, actor: Actor): Promise<{ id: string; displayName: string }[]> {
  if (!can(actor.role, 'viewOthersRecords')) return [actor];
  const staff = await db
    .selectFrom('staff')
    .select(['id', 'displayName', 'role', 'storeIds'])
    .orderBy('displayName')
    .execute();
  const sharesStore = (storeIds: string[]): boolean =>
    storeIds.some((id) => actor.allowedStoreIds.includes(id));
  return staff.filter(
    (user) =>
      can(actor.role, 'useEveryStore') ||
      can(user.role, 'useEveryStore') ||
      sharesStore(JSON.parse(user.storeIds)),
  );
}

export const historyRoutes = [
  route(historyApi.list, ({ database, actor, query }) =>
    database.readInBackground((db) => listHistory(db, actor, query)),
  ),
  route(historyApi.staff, ({ database, actor }) => database.read((db) => colleaguesOf(db, actor))),
  route(historyApi.sales, ({ database, actor, query }) =>
    database.readInBackground((db) => listSales(db, actor, query)),
  ),
  route(historyApi.sale, ({ database, actor, params }) =>
    database.read((db) => loadSaleFor(db, actor, params.id)),
  ),

  route(historyApi.voidSale, ({ database, actor, params, body }) =>
    database.write((tx) => refundSale(tx, actor, params.id, body)),
  ),
  route(historyApi.returnLines, ({ database, actor, params, body }) =>
    database.write((tx) => refundSale(tx, actor, params.id, body)),
  ),
];
