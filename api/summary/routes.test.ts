import { describe, expect, it } from 'vitest';
import { MONDAY, openShop } from '@/tests/support/money';
import { recordsBehind, summaryOf } from '@/tests/support/summary';

describe("a cashier's version", () => {
  it('holds their own sales, and no cost, profit or drawer of others', async () => {
    const shop = await openShop({ costPrice: '10.00' });
    const cashier = await shop.addStaff('cashier');
    await shop.sell(shop.session, [[shop.milk, '4']]);
    const own = await shop.sell(shop.session, [[shop.milk]], { by: cashier });
    const summary = await summaryOf(shop, MONDAY, cashier);
    expect(summary).toMatchObject({ ownOnly: true, grossSales: '25.00', sessions: [], expectedCash: '0.00' });
    expect(Object.keys(summary).filter((key) => /cost|profit/i.test(key))).toEqual([]);

    await cashier.post(`/registers/${shop.session.id}/close`, { countedCash: '325.00' });
    expect(await summaryOf(shop, MONDAY, cashier)).toMatchObject({
      grossSales: '25.00',
      expectedCash: '325.00',
    });
    const drawer = { figure: 'sales', date: MONDAY, method: 'cash', sessionId: shop.session.id };
    expect(await recordsBehind(cashier, drawer)).toMatchObject([
      { saleId: own.id, amount: '25.00' },
      { kind: 'others', saleId: null, userName: null, amount: '100.00' },
    ]);
  });

  it('opens no records that it does not hold', async () => {
    const shop = await openShop();
    const cashier = await shop.addStaff('cashier');
    await shop.closeRegister(shop.session);
    for (const query of [
      'figure=grossProfit',
      'figure=costOfGoods',
      `figure=sales&cashierId=${shop.admin.user.id}`,
      `figure=sales&sessionId=${shop.session.id}`,
      `figure=sales&storeId=${(await shop.addStore()).id}`,
    ]) {
      expect((await cashier.send('GET', `/reports/daily/records?date=${MONDAY}&${query}`)).status).toBe(403);
    }
  });
});

it('names the cause of a bad request', async () => {
  const shop = await openShop();
  for (const [path, field] of [
    ['?date=2026-02-30', 'date'],
    [`/records?date=${MONDAY}&figure=tips`, 'figure'],
    [`/records?date=${MONDAY}&figure=sales&hour=2026-03-09T08:10:00Z`, 'hour'],
    [`/records?date=${MONDAY}&figure=sales&cursor=x`, 'cursor'],
  ]) {
    const { status, error } = await shop.admin.send('GET', `/reports/daily${path}`);
    expect([status, Object.keys(error.fields)]).toEqual([422, [field]]);
  }
});
