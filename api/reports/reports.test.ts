import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { reportsApi } from '@/domain/contract/reports';
import { DAY } from '@/domain/day';
import { testShop } from '@/tests/support/api';

const MONDAY = '2026-03-09T09:00:00Z';
const WEEK = 'from=2026-03-09&to=2026-03-15';
const PATHS = Object.values(reportsApi).map((report) => report.path);

describe.each(PATHS)('%s', (path) => {
  it('has no rows in a new shop, and refuses a reversed or absurd period', async () => {
    const { admin } = await testShop({ now: MONDAY });
    expect(await admin.get(`${path}?from=2010-01-01&to=2029-12-31`)).toEqual([]);
    for (const [period, code] of [
      ['from=2026-03-10&to=2026-03-09', 'period_reversed'],
      ['from=2010-01-01&to=2030-01-01', 'period_too_long'],
      ['from=2026-02-30&to=2026-03-09', 'day_invalid'],
      ['from=2026-03-01&to=9999-12-31', 'day_invalid'],
    ]) {
      expect(await admin.send('GET', `${path}?${period}`)).toMatchObject({ status: 422, error: { code } });
    }
  });

  it("shows a manager nothing of another store's trade or stock", async () => {
    const shop = await testShop({ now: MONDAY });
    await shop.sell(await shop.openRegister(), [[await shop.addProduct({ stock: '5' })]]);
    const manager = await shop.addStaff('manager', [(await shop.addStore()).id]);
    expect(await shop.admin.get(`${path}?${WEEK}`)).toHaveLength(1);
    expect(await manager.get(`${path}?${WEEK}`)).toEqual([]);
    expect((await manager.send('GET', `${path}?${WEEK}&storeId=${shop.storeId}`)).status).toBe(403);
  });
});

it('counts a refund on its own day, at its net share, against whoever made the sale', async () => {
  const shop = await testShop({ now: MONDAY });
  const cashier = await shop.addStaff('cashier');
  const cheese = await shop.addProduct({ name: 'Cheese', salePrice: '60.00', costPrice: '45.00' });
  const olives = await shop.addProduct({ name: 'Olives', salePrice: '40.00', costPrice: '20.00' });
  const sale = await shop.sell(await shop.openRegister(), [[cheese], [olives]], {
    by: cashier,
    cartDiscount: '10.00',
  });
  shop.advance(2 * DAY);
  const lines = [{ lineId: sale.lines[1].id, quantity: '1' }];
  await shop.admin.post(`/sales/${sale.id}/return`, { clientRef: randomUUID(), lines });

  expect(await shop.admin.get(`/reports/sales-by-day?${WEEK}`)).toMatchObject([
    { date: '2026-03-09', salesCount: 1, netSales: '90.00', grossProfit: '25.00' },
    { date: '2026-03-11', salesCount: 0, netSales: '-36.00', grossProfit: '-16.00' },
  ]);
  expect(await shop.admin.get(`/reports/top-products?${WEEK}`)).toMatchObject([
    { name: 'Cheese', quantity: '1', netSales: '54.00', grossProfit: '9.00' },
    { name: 'Olives', quantity: '0', netSales: '0.00', grossProfit: '0.00' },
  ]);
  expect(await shop.admin.get(`/reports/staff?${WEEK}`)).toMatchObject([
    { id: cashier.user.id, netSales: '54.00', averageBasket: '90.00', returns: { count: 1, total: '36.00' } },
  ]);
});

it('values what is on the shelves, archived goods too, but no level below zero and no deleted product', async () => {
  const shop = await testShop({ now: MONDAY });
  const prices = { salePrice: '3.80', costPrice: '2.00' };
  const rice = await shop.addProduct({ name: 'Rice', unit: 'kg', stock: '1.575', ...prices });
  const mistake = await shop.addProduct({ stock: '9', ...prices });
  const elsewhere = await shop.openRegister('0.00', shop.admin, (await shop.addStore()).id);
  await shop.sell(elsewhere, [[rice]]);
  for (const { id } of [rice, mistake]) await shop.admin.delete(`/products/${id}`);

  expect(await shop.admin.get(`/reports/stock-value?${WEEK}`)).toMatchObject([
    { name: 'Rice', archived: true, quantity: '1.575', costValue: '3.15', saleValue: '5.99' },
  ]);
  expect(await shop.admin.get('/reports/stock-value?from=2026-03-01&to=2026-03-08')).toEqual([]);
});

it('stays exact at the largest amounts, and names a product whose stock is worth too much to add up', async () => {
  const shop = await testShop({ now: MONDAY });
  const prices = { salePrice: '999999999.99', costPrice: '999999999.98' };
  const gold = await shop.addProduct({ name: 'Gold', unit: 'kg', stock: '90003.001', ...prices });
  const session = await shop.openRegister();
  for (let count = 0; count < 3; count++) await shop.sell(session, [[gold]]);

  for (const report of ['sales-by-day', 'top-products']) {
    expect(await shop.admin.get(`/reports/${report}?${WEEK}`)).toMatchObject([
      { netSales: '2999999999.97', grossProfit: '0.03' },
    ]);
  }
  expect(await shop.admin.get(`/reports/stock-value?${WEEK}`)).toMatchObject([
    { saleValue: '90000000999100.00' },
  ]);

  await shop.admin.post('/stock/adjust', {
    storeId: shop.storeId,
    productId: gold.id,
    reason: 'receipt',
    delta: '1000',
  });
  const { status, error } = await shop.admin.send('GET', `/reports/stock-value?${WEEK}`);
  expect([status, error.message]).toEqual([422, expect.stringContaining('Gold')]);
});

it('gives every row of a long report, and totals over all of them when only the first are asked for', async () => {
  const shop = await testShop({ now: MONDAY });
  const lines = Array.from({ length: 2500 }, (_, index) => `Item ${index + 1},2.00,1.00,${index + 1}`);
  const file = Buffer.from(['Name,Price,Cost,Stock', ...lines].join('\n'));
  const headers = { 'content-type': 'application/octet-stream' };
  await shop.admin.send('POST', `/products/import?storeId=${shop.storeId}`, file, headers);

  const whole = await shop.admin.send('GET', `/reports/stock-value?${WEEK}`);
  expect(whole.data.map((row) => row.costValue)).toEqual(lines.map((_, index) => `${2500 - index}.00`));
  expect(whole).toMatchObject({ rowCount: 2500, totals: { costValue: '3126250.00' } });
  const first = await shop.admin.send('GET', `/reports/stock-value?${WEEK}&limit=2`);
  expect(first).toEqual({ ...whole, data: whole.data.slice(0, 2) });
});
