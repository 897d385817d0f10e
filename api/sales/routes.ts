import { route } from '@/api/http/route';
import { quickKeysApi } from '@/domain/contract/quick-keys';
import { salesApi } from '@/domain/contract/sales';
import { createSale } from './create';
import { bestSellers } from './quick-keys';

export const saleRoutes = [
  route(salesApi.create, ({ database, actor, body }) => database.write((tx) => createSale(tx, actor, body))),

  route(quickKeysApi.list, async ({ database, query }) => ({
    productIds: await database.readInBackground((db) => bestSellers(db, query.storeId)),
  })),
];
