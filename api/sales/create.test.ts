import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY } from '@/domain/day';
import { testShop } from '@/tests/support/api';

const pay = (amounts) => Object.entries(amounts).map(([method, amount]) => ({ method, amount }));

async function openShop(product = {}, float = '200.00') {
  const shop = await testShop({ now: '2026-03-09T08:00:00Z' });
  const milk = await shop.addProduct({ stock: '10', ...product });
  const session = await shop.openRegister(float);
  const rows = (table) => shop.database.read((db) => db.selectFrom(table).selectAll().execute());
  const attempt = (lines, extra) => shop.admin.send('POST', '/sales', shop.saleBody(session, lines, extra));
  const drawer = () => shop.admin.get(`/registers/current?storeId=${shop.storeId}`);
  return { shop, milk, session, rows, attempt, drawer };
}

describe('POST /sales', () => {
  it('stores 40 cash and gives 10 change when 100 is paid with 60 card and 50 cash', async () => {
    const { shop, milk, session } = await openShop();
    const sale = await shop.sell(session, [[milk, '4']], { payments: pay({ card: '60.00', cash: '50.00' }) });
    expect(sale).toMatchObject({ total: '100.00', change: '10.00', status: 'completed' });
    expect(sale.payments).toMatchObject(pay({ card: '60.00', cash: '40.00' }));
  });

  it('keeps change out of the drawer', async () => {
    const { shop, milk, session, drawer } = await openShop({ salePrice: '60.00' });
    await shop.sell(session, [[milk]], { payments: pay({ cash: '100.00' }) });
    expect((await drawer()).expectedCash).toBe('260.00');
  });

  it.each([
    [{ card: '100.00' }, 'only_cash_exceeds'],
    [{ card: '70.00', cash: '10.00' }, 'only_cash_exceeds'],
    [{ cash: '59.99' }, 'payments_short'],
    [{ credit: '60.00' }, 'credit_needs_customer'],
  ])('refuses %o on a sale of 60 and stores nothing', async (amounts, code) => {
    const { milk, attempt, rows } = await openShop({ salePrice: '60.00' });
    expect(await attempt([[milk]], { payments: pay(amounts) })).toMatchObject({
      status: 422,
      error: { code },
    });
    expect(await rows('clientRefs')).toEqual([]);
    expect(await rows('stockLevels')).toMatchObject([{ quantity: 10_000 }]);
  });

  it('completes a total of zero with no payment, and still moves stock', async () => {
    const { shop, milk, session, rows } = await openShop();
    const sale = await shop.sell(session, [[milk]], { cartDiscount: '25.00', payments: [] });
    expect(sale).toMatchObject({ total: '0.00', payments: [] });
    expect(await rows('stockLevels')).toMatchObject([{ quantity: 9000 }]);
  });

  it('stores one sale for a clientRef sent many times at once, and returns it unchanged', async () => {
    const { shop, milk, session, rows } = await openShop();
    const body = shop.saleBody(session, [[milk, '3']]);
    const replies = await Promise.all([1, 2, 3, 4].map(() => shop.admin.post('/sales', body)));
    for (const reply of replies) expect(reply).toEqual(replies[0]);
    expect(await rows('stockLevels')).toMatchObject([{ quantity: 7000 }]);
  });

  it('keeps the good sales of a group in which one is refused', async () => {
    const { milk, attempt, rows } = await openShop();
    const replies = await Promise.all(
      [[[milk]], [[{ ...milk, salePrice: '1.00' }]], [[milk]]].map((lines) => attempt(lines)),
    );
    expect(replies.map((reply) => reply.status)).toEqual([200, 422, 200]);
    expect(await rows('sales')).toHaveLength(2);
  });

  it('takes a former price for 30 days and flags it', async () => {
    const { shop, milk, attempt } = await openShop();
    await shop.admin.put(`/products/${milk.id}`, { salePrice: '30.00' });
    shop.advance(30 * DAY);
    expect((await attempt([[milk]])).data).toMatchObject({ total: '25.00', stalePrice: true });
    shop.advance(1);
    expect((await attempt([[milk]])).error.code).toBe('price_not_allowed');
  });

  it('keeps the name, unit, cost and VAT rate of its moment, however late it arrives', async () => {
    const first = { name: 'Olives', unit: 'kg', costPrice: '10.00', vatRate: 1 };
    const { shop, milk: olives, session, rows } = await openShop(first);
    const moments = [];
    for (const change of [
      { costPrice: '12.00', vatRate: 10 },
      { name: 'Olives, jar', unit: 'piece' },
      { criticalLevel: '2' },
    ]) {
      moments.push(new Date(shop.clock()).toISOString());
      shop.advance(1000);
      await shop.admin.put(`/products/${olives.id}`, change);
    }
    for (const [index, quantity] of ['0.500', '1.500', '2'].entries())
      await shop.sell(session, [[olives, quantity]], { createdAt: moments[index] });

    expect((await rows('saleLines')).sort((a, b) => a.quantity - b.quantity)).toMatchObject([
      { nameSnapshot: 'Olives', unit: 'kg', cost: 500, vatRate: 1 },
      { nameSnapshot: 'Olives', unit: 'kg', cost: 1800, vatRate: 10 },
      { nameSnapshot: 'Olives, jar', unit: 'piece', cost: 2400, vatRate: 10 },
    ]);
  });

  it('takes a weight from a till that has not heard of a change to pieces, for 30 days', async () => {
    const { shop, milk: olives, attempt, rows } = await openShop({ unit: 'kg', costPrice: '10.00' });
    await shop.admin.put(`/products/${olives.id}`, { unit: 'piece', costPrice: '4.00' });
    shop.advance(29 * DAY);
    await attempt([[olives, '0.500']]);
    expect(await rows('saleLines')).toMatchObject([{ unit: 'kg', quantity: 500, cost: 500 }]);
    shop.advance(2 * DAY);
    expect((await attempt([[olives, '0.500']])).error.code).toBe('sold_by_piece');
  });

  it('takes any price for a product whose price is asked at the till', async () => {
    const { milk, attempt } = await openShop({ askPrice: true });
    expect((await attempt([[{ ...milk, salePrice: '7.77' }]])).data).toMatchObject({
      total: '7.77',
      stalePrice: false,
    });
  });

  it('names the field and the cause of bad input', async () => {
    const { milk, attempt } = await openShop();
    const payments = pay({ cash: '999.00' });
    expect((await attempt([[milk, '0']], { payments })).error.fields).toEqual({
      'lines.0.quantity': 'Enter more than 0',
    });
    expect((await attempt([[milk, '1.5']], { payments })).error.code).toBe('sold_by_piece');
    expect((await attempt([[milk, '1000001']], { payments })).error.code).toBe('quantity_too_large');
    expect((await attempt(Array(2001).fill([milk]), { payments })).error.code).toBe('sale_too_long');
    expect((await attempt([[{ ...milk, id: randomUUID() }]])).error.code).toBe('product_not_found');
  });

  it("keeps a sale's time between the opening and now", async () => {
    const { shop, milk, attempt } = await openShop();
    shop.setTime('2026-03-10T08:00:00Z');
    const timeOf = async (createdAt) => (await attempt([[milk]], { createdAt })).data.createdAt;
    expect(await timeOf('2026-03-09T20:50:00Z')).toBe('2026-03-09T20:50:00.000Z');
    expect(await timeOf('2001-01-01T00:00:00Z')).toBe('2026-03-09T08:00:00.000Z');
    expect(await timeOf('2030-01-01T00:00:00Z')).toBe('2026-03-10T08:00:00.000Z');
  });

  it("credits a sale that a manager sends to its maker, and lets no cashier use another's name", async () => {
    const { shop, milk, session } = await openShop();
    const cashier = await shop.addStaff('cashier');
    expect((await shop.sell(session, [[milk]], { madeBy: cashier.user.id })).cashierId).toBe(cashier.user.id);
    await expect(
      shop.sell(session, [[milk]], { by: cashier, madeBy: shop.admin.user.id }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
