import { fetchPage, mapPage } from '@/api/db/paging';
import { route } from '@/api/http/route';
import { categoriesApi } from '@/domain/contract/categories';
import { countProductsIn, createCategory, deleteCategory, renameCategory } from './save';

export const categoryRoutes = [
  route(categoriesApi.list, ({ database, actor: { businessId }, query }) =>
    database.read(async (db) => {
      const categories = db
        .selectFrom('categories')
        .selectAll()
        .select((eb) =>
          eb
            .selectFrom('products')
            .select(eb.fn.countAll<number>().as('count'))
            .whereRef('categoryId', '=', 'categories.id')
            .$asScalar()
            .$notNull()
            .as('productCount'),
        );
      return mapPage(await fetchPage(categories, query, ['nameKey']), (row) => ({ ...row, businessId }));
    }),
  ),

  route(categoriesApi.create, ({ database, actor, body }) =>
    database.write(async (tx) => ({
      ...(await createCategory(tx, actor.id, body.name)),
      businessId: actor.businessId,
      productCount: 0,
    })),
  ),

  route(categoriesApi.rename, ({ database, actor, params, body }) =>
    database.write(async (tx) => ({
      ...(await renameCategory(tx, actor.id, params.id, body.name)),
      businessId: actor.businessId,
      productCount: await countProductsIn(tx.db, params.id),
    })),
  ),

  route(categoriesApi.remove, async ({ database, actor, params }) => {
    await database.write((tx) => deleteCategory(tx, actor.id, params.id));
    return { id: params.id, deleted: true };
  }),
];
