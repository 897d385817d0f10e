import { expect, it } from 'vitest';
import { testShop } from '@/tests/support/api';

it('stores a batch once, and nothing of one with a refused sale, another store or too many sales', async () => {
  const shop = await testShop();
  const milk = await shop.addProduct({ stock: '10' });
  const session = await shop.openRegister();
  const elsewhere = await shop.openRegister('0.00', shop.admin, (await shop.addStore()).id);
  const cashier = await shop.addStaff('cashier');
  const sale = (product = milk, where = session) => shop.saleBody(where, [[product]]);
  const send = (sales) => cashier.send('POST', '/sales/batch', { sales });

  expect((await send([sale(), sale({ ...milk, salePrice: '1.00' })])).error).toBeDefined();
  expect((await send([sale(), sale(milk, elsewhere)])).status).toBe(403);
  expect((await send(Array.from({ length: 51 }, () => sale()))).status).toBe(422);
  expect(await shop.admin.get('/sales')).toEqual([]);

  const sales = [sale(), sale()];
  const { data } = await send(sales);
  expect((await send(sales)).data).toEqual(data);
  expect(await shop.admin.get(`/stock?storeId=${shop.storeId}`)).toMatchObject([{ quantity: '8' }]);
});
