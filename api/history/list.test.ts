import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SAFE_CATEGORY } from '@/domain/drawer';
import { openShop } from '@/tests/support/money';

/** One of everything in the first store, and a sale in a second, all at the same instant. */
async function busyShop() {
  const shop = await openShop();
  const cashier = await shop.addStaff('cashier');
  const manager = await shop.addStaff('manager');
  const customer = await shop.addCustomer({ owes: '40.00' });
  const sale = await shop.sell(shop.session, [[shop.milk, '2']], {
    by: cashier,
    receiptNo: 'a1-7',
    customerId: customer.id,
  });
  await manager.post(`/sales/${sale.id}/return`, {
    clientRef: randomUUID(),
    lines: [{ lineId: sale.lines[0].id, quantity: '1' }],
  });
  await shop.collect(customer, '15.00', { by: cashier });
  await shop.enterCash();
  await shop.enterCash({ type: 'income', amount: '5.00' });
  await shop.enterCash({ category: SAFE_CATEGORY, amount: '70.00' });
  const storeB = await shop.addStore();
  const saleB = await shop.sell(await shop.openRegister('0.00', shop.admin, storeB.id), [[shop.milk]]);
  const kinds = async (query, by = shop.admin) =>
    (await by.get(`/history?${query}`)).map((item) => item.kind);
  return { shop, cashier, manager, sale, saleB, storeB, kinds };
}

describe('GET /history', () => {
  it('pages through every kind and store, newest first, with each record once', async () => {
    const { shop } = await busyShop();
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await shop.admin.send('GET', `/history?limit=2&cursor=${cursor}`);
      items.push(...page.data);
      cursor = page.nextCursor;
    }
    expect(items).toMatchObject([
      { kind: 'sale', amount: '25.00', status: 'completed' },
      { kind: 'toSafe', amount: '-70.00' },
      { kind: 'income', amount: '5.00' },
      { kind: 'expense', amount: '-50.00', category: 'Cleaning' },
      { kind: 'collection', amount: '15.00', customerName: 'Test Customer' },
      { kind: 'return', amount: '-25.00', receiptNo: 'A1-7', methods: ['cash'], userName: 'Test manager 2' },
      { kind: 'sale', amount: '50.00', status: 'returned_partial' },
    ]);
  });

  it("refuses another list's cursor", async () => {
    const shop = await openShop();
    const [customer] = [await shop.addCustomer(), await shop.addCustomer()];
    const { nextCursor } = await shop.admin.send('GET', '/customers?limit=1');
    for (const path of ['/history', `/customers/${customer.id}/ledger`]) {
      expect((await shop.admin.send('GET', `${path}?cursor=${nextCursor}`)).status).toBe(422);
    }
  });

  it('filters by type, store and cashier, and finds a receipt', async () => {
    const { cashier, storeB, kinds } = await busyShop();
    expect(await kinds('type=expense')).toEqual(['expense']);
    expect(await kinds('type=safe')).toEqual(['toSafe']);
    expect(await kinds('type=refund')).toEqual(['return']);
    expect(await kinds(`storeId=${storeB.id}`)).toEqual(['sale']);
    expect(await kinds(`cashierId=${cashier.user.id}`)).toEqual(['collection', 'sale']);
    expect(await kinds('receiptNo=a1-7')).toEqual(['return', 'sale']);
  });

  it('keeps a cashier to their own records, and a manager to their stores', async () => {
    const { shop, cashier, manager, sale, saleB, kinds } = await busyShop();
    const others = await shop.sell(shop.session, [[shop.milk]]);
    expect(await kinds('', cashier)).toEqual(['collection', 'sale']);
    expect(await kinds(`receiptNo=${others.receiptNo}`, cashier)).toEqual([]);
    expect(await kinds(`receiptNo=${saleB.receiptNo}`, manager)).toEqual([]);
    expect(await cashier.get('/sales')).toMatchObject([{ id: sale.id }]);
    expect(await manager.get('/sales')).toMatchObject([{ id: others.id }, { id: sale.id }]);
    const replies = [
      await cashier.send('GET', `/sales/${others.id}`),
      await cashier.send('GET', `/sales?cashierId=${shop.admin.user.id}`),
      await manager.send('GET', `/sales/${saleB.id}`),
    ];
    expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403]);
  });

  it("names a manager's colleagues, and a cashier only themselves", async () => {
    const { shop, cashier, manager, storeB } = await busyShop();
    await shop.addStaff('cashier', [storeB.id]);
    const named = ({ user }) => ({ id: user.id, displayName: user.displayName });
    expect(await manager.get('/history/staff')).toEqual([shop.admin, cashier, manager].map(named));
    expect(await cashier.get('/history/staff')).toEqual([named(cashier)]);
  });
});

describe('GET /sales', () => {
  it('gives names and refunds, and no cost', async () => {
    const { cashier, sale } = await busyShop();
    const detail = await cashier.get(`/sales/${sale.id}`);
    expect(detail).toMatchObject({
      storeName: 'Store A',
      cashierName: 'Test cashier 1',
      customerName: 'Test Customer',
      lines: [{ returnedQuantity: '1' }],
      refunds: [{ kind: 'return', total: '25.00', lines: [{ lineId: sale.lines[0].id, quantity: '1' }] }],
    });
    expect(JSON.stringify(detail)).not.toMatch(/cost/i);
  });

  it("ends a day at the business's midnight", async () => {
    const shop = await openShop();
    const sellAt = (time) => (shop.setTime(time), shop.sell(shop.session, [[shop.milk]]));
    const [tenth, eleventh] = [await sellAt('2026-03-10T20:59:59Z'), await sellAt('2026-03-10T21:00:00Z')];
    expect(await shop.admin.get('/sales?from=2026-03-10&to=2026-03-10')).toMatchObject([{ id: tenth.id }]);
    expect(await shop.admin.get('/sales?from=2026-03-11')).toMatchObject([{ id: eleventh.id }]);
  });
});
