import { requireStore } from '@/api/auth/actor';
import { mapPage } from '@/api/db/paging';
import { route } from '@/api/http/route';
import { once } from '@/api/sync/once';
import { productsApi } from '@/domain/contract/products';
import { takeInternalCode } from './barcodes';
import { findProducts, levelsOf } from './find';
import { setOpeningStock } from './opening-stock';
import { presentProduct, requireProduct } from './record';
import { removeProduct, restoreProduct } from './retire';
import { createProduct, updateProduct } from './save';

export const productRoutes = [
  route(productsApi.list, async ({ database, actor, query }) => {
    // Anything but a look-up may walk the whole catalogue.
    const read = query.barcode ? database.read : database.readInBackground;
    const page = await read((db) => findProducts(db, query));
    return mapPage(page, (row) => ({ ...presentProduct(row, actor), weight: row.weight }));
  }),

  route(productsApi.get, ({ database, actor, params }) =>
    database.read(async (db) => ({
      ...presentProduct(await requireProduct(db, params.id), actor),
      levels: (await levelsOf(db, params.id)).filter(({ storeId }) =>
        actor.allowedStoreIds.includes(storeId),
      ),
    })),
  ),

  route(productsApi.create, async ({ database, actor, body }) => {
    const { clientRef, openingStock = [], takeOverFrom, ...fields } = body;
    for (const { storeId } of openingStock) requireStore(actor, storeId);
    return database.write(async (tx) => {
      const product = await once(tx, actor, {
        clientRef,
        kind: 'product',
        storeId: null,
        create: (id) => createProduct(tx, actor.id, id, fields, takeOverFrom),
        // The first reply was lost, and the form may have been corrected since.
        load: (id) => updateProduct(tx, actor.id, id, fields, takeOverFrom),
      });
      await setOpeningStock(tx, actor.id, product, openingStock);
      return presentProduct(product, actor);
    });
  }),

  route(productsApi.update, ({ database, actor, params, body: { takeOverFrom, ...changes } }) =>
    database.write(async (tx) =>
      presentProduct(await updateProduct(tx, actor.id, params.id, changes, takeOverFrom), actor),
    ),
  ),

  route(productsApi.remove, async ({ database, actor, params }) => {
    const { id, state } = await database.write((tx) => removeProduct(tx, actor.id, params.id));
    return { id, deleted: state === 'deleted', archived: state === 'archived' };
  }),

  route(productsApi.restore, ({ database, actor, params }) =>
    database.write(async (tx) => presentProduct(await restoreProduct(tx, actor.id, params.id), actor)),
  ),

  route(productsApi.internalCode, async ({ database }) => ({
    barcode: await database.write(takeInternalCode),
  })),
];
