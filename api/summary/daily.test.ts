import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@/domain/day';
import { testShop } from '@/tests/support/api';
import { MONDAY, openShop, pay } from '@/tests/support/money';
import { hasRetailDay, replayRetailDay } from '@/tests/support/retail-day';
import { recordsBehind, summaryOf } from '@/tests/support/summary';

const TUESDAY = '2026-03-10';
const iso = (at) => new Date(at).toISOString();
const refund = (shop, sale) => shop.admin.post(`/sales/${sale.id}/void`, { clientRef: randomUUID() });

describe('the day', () => {
  it('is empty without records', async () => {
    const shop = await testShop();
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      salesCount: 0,
      grossSales: '0.00',
      salesByMethod: { cash: '0.00', card: '0.00', transfer: '0.00', credit: '0.00' },
      returns: { count: 0, total: '0.00' },
      averageBasket: '0.00',
      openingCash: '0.00',
      countedCash: null,
      difference: null,
      sessions: [],
    });
  });

  it("ends at midnight in the business's zone, and lists the register session on both sides", async () => {
    const shop = await openShop();
    shop.setTime('2026-03-10T20:59:59Z');
    await shop.sell(shop.session, [[shop.milk, '1']]);
    shop.setTime('2026-03-10T21:00:00Z');
    await shop.sell(shop.session, [[shop.milk, '2']]);
    const sessions = [{ id: shop.session.id, expectedCash: '275.00' }];
    expect(await summaryOf(shop, '2026-03-10')).toMatchObject({ grossSales: '25.00', sessions });
    expect(await summaryOf(shop, '2026-03-11')).toMatchObject({
      grossSales: '50.00',
      sessions,
      openingCash: '0.00',
    });
  });

  it.each([
    ['Europe/Berlin', '2026-03-29', '2026-03-28T23:00:00Z', 23],
    ['Europe/Berlin', '2026-10-25', '2026-10-24T22:00:00Z', 25],
    ['Asia/Kolkata', '2026-03-10', '2026-03-09T18:30:00Z', 24],
    ['Asia/Kathmandu', '2026-03-10', '2026-03-09T18:15:00Z', 24],
  ])('has each of its hours in %s on %s', async (timeZone, date, start, length) => {
    const shop = await testShop({ timeZone, now: start });
    const [milk, session] = [await shop.addProduct(), await shop.openRegister()];
    for (let hour = 0; hour <= length; hour++) {
      shop.setTime(Date.parse(start) + hour * HOUR);
      await shop.sell(session, [[milk]]);
      shop.advance(HOUR - 1);
      await shop.sell(session, [[milk]]);
    }
    const { hours } = await summaryOf(shop, date);
    expect(hours.map(({ count }) => count)).toEqual(Array(length).fill(2));
    expect(await recordsBehind(shop.admin, { figure: 'sales', date, hour: hours[2].start })).toHaveLength(2);
  });

  it('holds a sale made on Monday at 23:50 and sent on Tuesday', async () => {
    const shop = await openShop();
    shop.advance(DAY);
    await shop.sell(shop.session, [[shop.milk]], { createdAt: '2026-03-09T20:50:00Z' });
    expect((await summaryOf(shop, MONDAY)).salesCount).toBe(1);
    expect((await summaryOf(shop, TUESDAY)).salesCount).toBe(0);
  });

  it("keeps a till's time between the opening and now", async () => {
    const shop = await openShop();
    for (const createdAt of ['2020-01-01T00:00:00Z', '2030-01-01T00:00:00Z'])
      await shop.sell(shop.session, [[shop.milk]], { createdAt });
    expect((await summaryOf(shop, MONDAY)).salesCount).toBe(2);
  });

  it('is compared with the same weekday a week before, only as far as today has got', async () => {
    const shop = await openShop();
    await shop.sell(shop.session, [[shop.milk]]);
    shop.advance(2 * HOUR);
    await shop.sell(shop.session, [[shop.milk]]);
    shop.advance(7 * DAY - HOUR);
    const compared = async () => (await summaryOf(shop, '2026-03-16')).weekBefore;
    expect(await compared()).toEqual({ date: MONDAY, netSales: '25.00', soFar: true });
    const until = iso(shop.clock() - 7 * DAY);
    expect(await recordsBehind(shop.admin, { figure: 'netSales', date: MONDAY, until })).toMatchObject([
      { amount: '25.00' },
    ]);
    shop.advance(DAY);
    expect(await compared()).toEqual({ date: MONDAY, netSales: '50.00', soFar: false });
  });

  it.skipIf(!hasRetailDay)('totals the replayed retail day', { timeout: 60_000 }, async () => {
    const shop = await openShop();
    await replayRetailDay(shop, shop.session);
    expect(await summaryOf(shop, MONDAY)).toMatchObject({ salesCount: 127, grossSales: '58960.79' });
  });
});

describe('refunds', () => {
  it('count on their own day and in their own drawer', async () => {
    const shop = await openShop({ salePrice: '100.00' });
    const sale = await shop.sell(shop.session, [[shop.milk]]);
    await shop.closeRegister(shop.session, '300.00');
    shop.advance(DAY);
    await shop.openRegister('200.00');
    const monday = await summaryOf(shop, MONDAY);
    await refund(shop, sale);
    expect(await summaryOf(shop, MONDAY)).toEqual(monday);
    expect(await summaryOf(shop, TUESDAY)).toMatchObject({ expectedCash: '100.00', netSales: '-100.00' });
  });

  it('subtract a voided sale once, in its original methods', async () => {
    const shop = await openShop({ salePrice: '100.00', costPrice: '70.00' });
    await refund(
      shop,
      await shop.sell(shop.session, [[shop.milk]], { payments: pay({ card: '60', cash: '50' }) }),
    );
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      salesCount: 1,
      grossSales: '100.00',
      returns: { count: 1, total: '100.00', byMethod: { card: '60.00', cash: '40.00' } },
      voids: { count: 1 },
      netSales: '0.00',
      grossProfit: '0.00',
      topProducts: [],
      expectedCash: '200.00',
    });
  });
});

describe('an unsettled item', () => {
  it('shows at the close and on each day from its own, until it is settled', async () => {
    const shop = await openShop();
    const clientRef = randomUUID();
    await shop.admin.post('/refused-items', {
      clientRef,
      kind: 'sale',
      storeId: shop.storeId,
      madeBy: shop.admin.user.id,
      at: iso(shop.clock()),
      amount: '20.00',
      path: '/sales',
      body: {},
      errorCode: 'credit_limit_exceeded',
      errorMessage: 'Credit limit exceeded',
    });
    const unsettled = { count: 1, total: '20.00' };
    expect(await shop.admin.get(`/registers/current?storeId=${shop.storeId}`)).toMatchObject({ unsettled });
    expect(await summaryOf(shop, TUESDAY)).toMatchObject({ unsettled, salesCount: 0 });
    expect((await summaryOf(shop, '2026-03-08')).unsettled.count).toBe(0);
    expect(await recordsBehind(shop.admin, { figure: 'unsettled', date: MONDAY })).toMatchObject([
      { kind: 'sale', amount: '20.00', note: 'Credit limit exceeded' },
    ]);
    await shop.admin.post(`/refused-items/${clientRef}/discard`, { reason: 'Goods came back' });
    expect((await summaryOf(shop, MONDAY)).unsettled.count).toBe(0);
  });
});
