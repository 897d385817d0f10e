import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY } from '@/domain/day';
import { openShop, pay } from '@/tests/support/money';

async function shopWithRefunds(product = {}) {
  const shop = await openShop({ stock: '15', ...product });
  const giveBack = (sale, lines, clientRef = randomUUID(), by = shop.admin) =>
    by.send('POST', `/sales/${sale.id}/return`, {
      clientRef,
      lines: lines.map(([position, quantity]) => ({ lineId: sale.lines[position].id, quantity })),
    });
  const voidSale = (sale, clientRef = randomUUID(), by = shop.admin) =>
    by.send('POST', `/sales/${sale.id}/void`, { clientRef });
  const stock = async () =>
    (await shop.rows('stockLevels')).find((level) => level.productId === shop.milk.id).quantity / 1000;
  return { ...shop, giveBack, voidSale, stock };
}

describe('what a refund is worth', () => {
  it('refunds 36 and 54 for lines of 60 and 40 with a cart discount of 10', async () => {
    const shop = await shopWithRefunds({ salePrice: '60.00' });
    const bread = await shop.addProduct({ name: 'Bread', salePrice: '40.00' });
    const sale = await shop.sell(shop.session, [[shop.milk], [bread]], { cartDiscount: '10.00' });
    expect((await shop.giveBack(sale, [[1, '1']])).data).toMatchObject({
      refunds: pay({ cash: '36.00' }),
      sale: { status: 'returned_partial' },
    });
    expect((await shop.giveBack(sale, [[0, '1']])).data).toMatchObject({
      refunds: pay({ cash: '54.00' }),
      sale: { status: 'returned' },
    });
  });

  it('rounds the running total: 6.67, 6.66, 6.67', async () => {
    const shop = await shopWithRefunds({ salePrice: '10.00' });
    const sale = await shop.sell(shop.session, [[shop.milk, '3', '10.00']]);
    for (const cash of ['6.67', '6.66', '6.67']) {
      expect((await shop.giveBack(sale, [[0, '1']])).data.refunds).toEqual(pay({ cash }));
    }
  });

  it('splits 25 as card 15 and cash 10, and never refunds the change', async () => {
    const shop = await shopWithRefunds();
    const sale = await shop.sell(shop.session, [[shop.milk, '4']], {
      payments: pay({ card: '60.00', cash: '50.00' }),
    });
    expect((await shop.giveBack(sale, [[0, '1']])).data.refunds).toEqual(
      pay({ card: '15.00', cash: '10.00' }),
    );
    expect((await shop.voidSale(sale)).data.refunds).toEqual(pay({ card: '45.00', cash: '30.00' }));
    expect(await shop.expectedCash()).toBe('200.00');
  });

  it('takes back part of a weight, with its share of the takings and the cost', async () => {
    const shop = await shopWithRefunds({ unit: 'kg', salePrice: '40.00', costPrice: '30.00' });
    const sale = await shop.sell(shop.session, [[shop.milk, '0.750']]);
    expect((await shop.giveBack(sale, [[0, '0.125']])).data.refunds).toEqual(pay({ cash: '5.00' }));
    expect((await shop.rows('stockMovements')).filter((row) => row.reason === 'return')).toMatchObject([
      { delta: 125, revenue: -500, cost: -375, refId: sale.id },
    ]);
  });

  it('lowers the balance for a credit share, below zero if the debt was collected, and pays no cash', async () => {
    const shop = await shopWithRefunds();
    const customer = await shop.addCustomer();
    const sale = await shop.sell(shop.session, [[shop.milk, '2']], {
      customerId: customer.id,
      payments: pay({ credit: '50.00' }),
    });
    await shop.collect(customer, '50.00');
    expect((await shop.voidSale(sale)).data.refunds).toEqual(pay({ credit: '50.00' }));
    expect(await shop.balanceOf(customer)).toBe('-50.00');
    expect(await shop.expectedCash()).toBe('250.00');
  });

  it('voids a sale of 0.00 with no payment, and restocks it', async () => {
    const shop = await shopWithRefunds();
    const sale = await shop.sell(shop.session, [[shop.milk, '1', '25.00']], { payments: [] });
    expect((await shop.voidSale(sale)).data).toMatchObject({ refunds: [], sale: { status: 'voided' } });
    expect(await shop.stock()).toBe(15);
  });
});

describe('nothing comes back twice', () => {
  it('gives 13, 14, a refusal and 15', async () => {
    const shop = await shopWithRefunds();
    const sale = await shop.sell(shop.session, [[shop.milk, '3']]);
    const clientRef = randomUUID();
    const first = await shop.giveBack(sale, [[0, '1']], clientRef);
    expect(await shop.giveBack(sale, [[0, '1']], clientRef)).toEqual(first);
    expect(await shop.stock()).toBe(13);
    await shop.giveBack(sale, [[0, '1']]);
    expect(await shop.stock()).toBe(14);
    expect(await shop.giveBack(sale, [[0, '2']])).toMatchObject({
      status: 422,
      error: { message: 'Only 1 of Milk is left to return' },
    });
    expect((await shop.voidSale(sale)).data).toMatchObject({
      refunds: pay({ cash: '25.00' }),
      sale: { status: 'voided' },
    });
    expect(await shop.stock()).toBe(15);
    expect(await shop.voidSale(sale)).toMatchObject({
      status: 409,
      error: { code: 'nothing_left_to_refund' },
    });
  });

  it('lets one of two voids at once through', async () => {
    const shop = await shopWithRefunds();
    const sale = await shop.sell(shop.session, [[shop.milk]]);
    const replies = await Promise.all([shop.voidSale(sale), shop.voidSale(sale)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
    expect(await shop.stock()).toBe(15);
  });

  it('adds up a line that is named twice', async () => {
    const shop = await shopWithRefunds();
    const sale = await shop.sell(shop.session, [[shop.milk, '3']]);
    expect(
      (
        await shop.giveBack(sale, [
          [0, '2'],
          [0, '2'],
        ])
      ).error.code,
    ).toBe('return_too_many');
    expect(
      (
        await shop.giveBack(sale, [
          [0, '1'],
          [0, '1'],
        ])
      ).data.refunds,
    ).toEqual(pay({ cash: '50.00' }));
    expect(await shop.stock()).toBe(14);
  });

  it("refuses half a piece, another sale's line and another sale's clientRef", async () => {
    const shop = await shopWithRefunds();
    const [sale, other] = [
      await shop.sell(shop.session, [[shop.milk]]),
      await shop.sell(shop.session, [[shop.milk]]),
    ];
    expect((await shop.giveBack(sale, [[0, '0.5']])).error.code).toBe('sold_by_piece');
    expect((await shop.giveBack({ ...other, id: sale.id }, [[0, '1']])).error.code).toBe('line_not_in_sale');
    const clientRef = randomUUID();
    await shop.voidSale(sale, clientRef);
    expect((await shop.voidSale(other, clientRef)).error.code).toBe('client_ref_reused');
    expect(await shop.stock()).toBe(14);
  });
});

describe('where a refund counts', () => {
  it("puts Monday's sale, returned on Tuesday, in Tuesday's drawer, and needs that drawer open", async () => {
    const shop = await shopWithRefunds({ salePrice: '100.00' });
    const sale = await shop.sell(shop.session, [[shop.milk]]);
    await shop.closeRegister(shop.session, '300.00');
    shop.advance(DAY);
    expect(await shop.voidSale(sale)).toMatchObject({ status: 409, error: { code: 'register_not_open' } });

    const tuesday = await shop.openRegister('200.00');
    await shop.giveBack(sale, [[0, '1']]);
    expect(await shop.expectedCash()).toBe('100.00');
    expect(await shop.drawerOf(shop.session)).toMatchObject({ expectedCash: 30000, difference: 0 });
    expect(await shop.admin.get('/history?from=2026-03-10')).toMatchObject([
      { kind: 'return', amount: '-100.00', sessionId: tuesday.id },
    ]);
  });

  it('answers a resent void after the register has closed', async () => {
    const shop = await shopWithRefunds();
    const sale = await shop.sell(shop.session, [[shop.milk]]);
    const clientRef = randomUUID();
    const first = await shop.voidSale(sale, clientRef);
    await shop.closeRegister(shop.session);
    expect(await shop.voidSale(sale, clientRef)).toEqual(first);
  });

  it("is refused to a cashier, and to another store's manager", async () => {
    const shop = await shopWithRefunds();
    const cashier = await shop.addStaff('cashier');
    const stranger = await shop.addStaff('manager', [(await shop.addStore()).id]);
    const sale = await shop.sell(shop.session, [[shop.milk]], { by: cashier });
    for (const by of [cashier, stranger]) {
      expect((await shop.voidSale(sale, randomUUID(), by)).status).toBe(403);
      expect((await shop.giveBack(sale, [[0, '1']], randomUUID(), by)).status).toBe(403);
    }
    expect(await shop.stock()).toBe(14);
  });
});
