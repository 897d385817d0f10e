import { requireStore } from '@/api/auth/actor';
import { newId } from '@/api/db/ids';
import { route } from '@/api/http/route';
import { moveStock } from '@/api/stock/move';
import { productsApi } from '@/domain/contract/products';
import { requireFitsUnit } from '@/domain/quantity';
import { createProduct, presentProduct, updateProduct } from './save';

export const productRoutes = [
  route(productsApi.create, ({ database, actor, body: { openingStock = [], ...fields } }) =>
    database.write(async (tx) => {
      const product = await createProduct(tx, actor.id, newId(), fields);
      for (const { storeId, quantity } of openingStock) {
        requireStore(actor, storeId);
        requireFitsUnit(quantity, product);
        if (quantity === 0) continue;
        await moveStock(tx, { storeId, userId: actor.id, refId: null }, [
          { productId: product.id, delta: quantity, reason: 'receipt', origin: 'opening', at: tx.now },
        ]);
      }
      return presentProduct(product, actor);
    }),
  ),

  route(productsApi.update, ({ database, actor, params, body }) =>
    database.write(async (tx) => presentProduct(await updateProduct(tx, actor.id, params.id, body), actor)),
  ),
];
