import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

test("managers get the business's day, and cashiers the open register's part of it", async () => {
  const shop = await testShop({ now: '2026-03-10T20:59:59Z' });
  const cashier = await shop.addStaff('cashier');
  const milk = await shop.addProduct();
  const takings = (by) => by.get(`/takings?storeId=${shop.storeId}`);

  const night = await shop.openRegister();
  await shop.sell(night, [[milk, '4']]);
  shop.setTime('2026-03-10T21:00:00Z');
  expect(await takings(cashier)).toEqual({ salesCount: 0, grossSales: '0.00', wholeDay: true });
  await shop.sell(night, [[milk, '2']]);
  await shop.admin.post(`/registers/${night.id}/close`, { countedCash: '150.00' });
  expect(await takings(cashier)).toBeNull();

  shop.setTime('2026-03-11T06:00:00Z');
  await shop.sell(await shop.openRegister(), [[milk]]);
  expect(await takings(cashier)).toEqual({ salesCount: 1, grossSales: '25.00', wholeDay: false });
  expect(await takings(shop.admin)).toEqual({ salesCount: 2, grossSales: '75.00', wholeDay: true });
  expect(await shop.admin.get(`/reports/daily?storeId=${shop.storeId}&date=2026-03-11`)).toMatchObject({
    salesCount: 2,
    grossSales: '75.00',
  });
});
