import { describe, expect, it } from 'vitest';
import { MONDAY, openShop } from '@/tests/support/money';
import { recordsBehind, summaryOf } from '@/tests/support/summary';

describe('a category', () => {
  it('is one line however it is spelt, and opens the records of every spelling', async () => {
    const shop = await openShop();
    const typed = {
      Rent: '10.00',
      rent: '15.00',
      Tea: '20.00',
      'IŞIK  faturası': '1.00',
      'ışık faturası': '2.00',
      Safe: '4.00',
      safe: '8.00',
    };
    for (const [category, amount] of Object.entries(typed)) await shop.enterCash({ category, amount });
    await shop.enterCash({ type: 'income', category: 'RENT', amount: '7.00' });
    expect(await summaryOf(shop, MONDAY)).toMatchObject({
      expensesByCategory: [
        { category: 'Rent', total: '25.00' },
        { category: 'Tea', total: '20.00' },
        { category: 'Safe', total: '4.00' },
        { category: 'IŞIK  faturası', total: '3.00' },
      ],
      incomeByCategory: [{ category: 'RENT', total: '7.00' }],
      toSafe: '8.00',
    });
    const amountsIn = async (category) =>
      (await recordsBehind(shop.admin, { figure: 'expenses', date: MONDAY, category }))
        .map(({ amount }) => amount)
        .sort();
    expect(await amountsIn('Rent')).toEqual(['10.00', '15.00']);
    expect(await amountsIn('Safe')).toEqual(['4.00']);
    expect(await amountsIn('Unused')).toEqual([]);
  });
});
