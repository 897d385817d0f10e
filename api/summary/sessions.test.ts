import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '@/domain/day';
import { MONDAY, openShop, pay } from '@/tests/support/money';
import { summaryOf } from '@/tests/support/summary';

describe('the drawer', () => {
  it('is followed through the register sessions of the day', async () => {
    const shop = await openShop({ salePrice: '100.00' });
    await shop.sell(shop.session, [[shop.milk, '3']]);
    await shop.closeRegister(shop.session, '490.00');
    shop.advance(HOUR);
    const second = await shop.openRegister('200.00');
    await shop.sell(second, [[shop.milk]]);
    const followed = { openingCash: '200.00', removedBetweenSessions: '290.00', expectedCash: '310.00' };
    expect(await summaryOf(shop, MONDAY)).toMatchObject({ ...followed, countedCash: null, difference: null });
    await shop.closeRegister(second, '300.00');
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      ...followed,
      countedCash: '300.00',
      difference: '-10.00',
    });
  });

  it('is corrected by a late sale, and keeps its figures at close', async () => {
    const shop = await openShop({ salePrice: '50.00' });
    const createdAt = new Date(shop.clock() + MINUTE).toISOString();
    shop.advance(HOUR);
    expect((await shop.closeRegister(shop.session, '250.00')).difference).toBe('50.00');
    await shop.sell(shop.session, [[shop.milk]], { createdAt });
    const late = { count: 1, total: '50.00' };
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      expectedCash: '250.00',
      difference: '0.00',
      late,
      takenAfterClosing: { count: 0 },
      sessions: [{ expectedAtClose: '200.00', late }],
    });
  });

  it('does not hold a sale taken after closing, which still counts in its day', async () => {
    const shop = await openShop();
    await shop.closeRegister(shop.session, '200.00');
    shop.advance(HOUR);
    await shop.sell(shop.session, [[shop.milk]], { payments: pay({ cash: '20', card: '5' }) });
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      grossSales: '25.00',
      difference: '0.00',
      takenAfterClosing: { count: 1, total: '25.00' },
    });
  });

  it('moves only with cash, shows the safe apart, and nets a reversal', async () => {
    const shop = await openShop();
    await shop.sell(shop.session, [[shop.milk]], { payments: pay({ card: '25' }) });
    await shop.enterCash({ method: 'transfer', amount: '7.00' });
    await shop.enterCash({ outsideDrawer: true, amount: '3.00' });
    await shop.enterCash({ category: 'safe', amount: '120.00' });
    const { data: mistake } = await shop.enterCash();
    await shop.admin.post(`/cash-entries/${mistake.id}/reverse`, { clientRef: randomUUID() });
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      expectedCash: '80.00',
      income: '0.00',
      expenses: '10.00',
      expensesByCategory: [{ category: 'Cleaning', total: '10.00' }],
      toSafe: '120.00',
    });
  });
});
