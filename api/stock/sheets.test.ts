import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '@/domain/day';
import { stockShop } from '@/tests/support/stock';

test('a delivery saves once, with its prices, whole or not at all', async () => {
  const shop = await stockShop();
  const bread = await shop.addProduct({ name: 'Bread' });
  const clientRef = randomUUID();
  const send = (...lines) =>
    shop.admin.post('/stock/deliveries', { clientRef, storeId: shop.storeId, lines });
  const milk = { productId: shop.milk.id, quantity: '12', costPrice: '19.00', salePrice: '27.00' };
  const stored = () => shop.admin.get(`/products/${shop.milk.id}`);

  await expect(send(milk, { productId: bread.id, quantity: '0.5' })).rejects.toThrow(
    /Bread is counted in pieces/,
  );
  await expect(send(milk, milk)).rejects.toMatchObject({ code: 'sheet_repeats_product' });
  await expect(send(...Array(2001).fill(milk))).rejects.toMatchObject({ code: 'sheet_too_long' });
  expect(await stored()).toMatchObject({ costPrice: '18.00', salePrice: '25.00' });
  expect(await shop.level()).toBe('10');

  expect(await send(milk)).toEqual(await send(milk));
  await expect(send({ ...milk, quantity: '13' })).rejects.toMatchObject({ code: 'client_ref_reused' });
  expect(await stored()).toMatchObject({ costPrice: '19.00', salePrice: '27.00' });
  expect(await shop.level()).toBe('22');
});

test('the order list and the trend go by the last 28 days of sales', async () => {
  const shop = await stockShop();
  await shop.addProduct({ name: 'Plenty', stock: '50' });
  const tea = await shop.addProduct({ name: 'Tea', stock: '163', criticalLevel: '8' });
  await shop.sell(shop.session, [
    [tea, '100'],
    [shop.milk, '13'],
  ]);
  shop.advance(30 * DAY);
  await shop.sell(shop.session, [[tea, '56']]);

  expect(await shop.admin.get(`/stock/to-order?storeId=${shop.storeId}`)).toMatchObject([
    { name: 'Milk', quantity: '-3', sold: '0', suggested: '1' },
    { name: 'Tea', quantity: '7', sold: '56', days: 28, suggested: '29' },
  ]);
  const { levels } = await shop.admin.get(`/stock/trend?storeId=${shop.storeId}&productId=${tea.id}`);
  expect(levels.map((day) => day.quantity)).toEqual([...Array(27).fill('63'), '7']);
});
