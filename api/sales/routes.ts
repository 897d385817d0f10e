import { requireStore } from '@/api/auth/actor';
import { route } from '@/api/http/route';
import { quickKeysApi } from '@/domain/contract/quick-keys';
import { salesApi } from '@/domain/contract/sales';
import { createSale } from './create';
import { bestSellers } from './quick-keys';

export const saleRoutes = [
  route(salesApi.create, ({ database, actor, body }) => database.write((tx) => createSale(tx, actor, body))),

  route(salesApi.createMany, ({ database, actor, body: { sales } }) => {
    for (const { storeId } of sales) requireStore(actor, storeId);
    return database.write(async (tx) => {
      const saleIds: string[] = [];
      for (const sale of sales) saleIds.push((await createSale(tx, actor, sale)).id);
      return { saleIds };
    });
  }),

  route(quickKeysApi.list, async ({ database, query }) => ({
    productIds: await database.readInBackground((db) => bestSellers(db, query.storeId)),
  })),
];
