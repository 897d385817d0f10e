import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

test('goods without a barcode lead the best sellers', async () => {
  const shop = await testShop();
  const milk = await shop.addProduct({ barcodes: ['8690000000012'] });
  const [bread, bag] = [await shop.addProduct({ name: 'Bread' }), await shop.addProduct({ name: 'Bag' })];
  const session = await shop.openRegister();
  for (const basket of [[milk, bread, bag], [milk, bread], [milk]]) {
    await shop.sell(
      session,
      basket.map((product) => [product]),
    );
  }
  const cashier = await shop.addStaff('cashier');
  expect(await cashier.get(`/quick-keys?storeId=${shop.storeId}`)).toEqual({
    productIds: [bread.id, bag.id, milk.id],
  });
});
