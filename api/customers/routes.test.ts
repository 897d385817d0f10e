import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '@/domain/day';
import { openShop, pay } from '@/tests/support/money';

const post = (by, path, body = {}) => by.send('POST', path, { clientRef: randomUUID(), ...body });

describe('customers', () => {
  it('changes only the fields sent, audits them, and tells the tills', async () => {
    const shop = await openShop();
    const customer = await shop.addCustomer({ phone: '555 01 00', creditLimit: '50.00' });
    const { cursor } = await shop.admin.get(`/sync/changes?storeId=${shop.storeId}`);
    expect(await shop.admin.put(`/customers/${customer.id}`, { creditLimit: null, balance: '9.00' })).toEqual(
      { ...customer, creditLimit: null },
    );
    const changes = await shop.admin.get(`/sync/changes?storeId=${shop.storeId}&cursor=${cursor}`);
    expect(changes.customers).toEqual([[customer.id, 'Test Customer', '555 01 00', 0, null]]);
    const [update] = (await shop.rows('auditLog')).filter(
      (row) => row.entity === 'customer' && row.action === 'update',
    );
    expect(JSON.parse(update.changes)).toEqual([{ field: 'creditLimit', from: 5000, to: null }]);
  });

  it('keeps a correction made before a create is sent again', async () => {
    const shop = await openShop();
    const clientRef = randomUUID();
    const { id } = await shop.addCustomer({ clientRef, creditLimit: '5000.00' });
    await shop.addCustomer({ clientRef, creditLimit: '500.00' });
    expect(await shop.admin.get('/customers')).toMatchObject([{ id, creditLimit: '500.00' }]);
  });

  it('finds them by folded name, phone digits or tax number', async () => {
    const shop = await openShop();
    await shop.addCustomer({ name: 'IŞIK Büfe', phone: '555 01 00', taxNo: '9876' });
    await shop.addCustomer({ name: 'Other' });
    for (const q of ['bufe isik', '5550100', '9876']) {
      expect(await shop.admin.get(`/customers?q=${encodeURIComponent(q)}`)).toMatchObject([
        { name: 'IŞIK Büfe' },
      ]);
    }
  });

  it('lets a cashier read and collect, and nothing more', async () => {
    const shop = await openShop();
    const cashier = await shop.addStaff('cashier');
    const customer = await shop.addCustomer({ owes: '40.00' });
    const path = `/customers/${customer.id}`;
    const taken = await shop.collect(customer, '5.00', { by: cashier });
    const replies = [
      await post(cashier, '/customers', { name: 'New' }),
      await cashier.send('PUT', path, { creditLimit: null }),
      await post(cashier, `${path}/adjustments`, { amount: '-5.00', note: 'No' }),
      await post(cashier, `${path}/payouts`, { storeId: shop.storeId, amount: '5.00', method: 'cash' }),
      await post(cashier, `/collections/${taken.data.id}/reverse`),
    ];
    expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403, 403, 403]);
    expect(await cashier.get('/customers')).toMatchObject([{ balance: '35.00' }]);
  });
});

describe('credit', () => {
  const onCredit = (shop, customer, by = shop.admin) =>
    by.send(
      'POST',
      '/sales',
      shop.saleBody(shop.session, [[shop.milk]], {
        customerId: customer.id,
        payments: pay({ credit: '20.00' }),
      }),
    );

  it('Acceptance 6: refuses 20 on a balance of 40 with a limit of 50', async () => {
    const shop = await openShop({ salePrice: '20.00' });
    const customer = await shop.addCustomer({ creditLimit: '50.00', owes: '40.00' });
    expect(await onCredit(shop, customer)).toMatchObject({
      status: 422,
      error: { message: 'Credit limit exceeded' },
    });
    expect(await shop.balanceOf(customer)).toBe('40.00');
  });

  it('gives the last of a limit to one of two tills that race', async () => {
    const shop = await openShop({ salePrice: '20.00' });
    const customer = await shop.addCustomer({ creditLimit: '50.00', owes: '30.00' });
    const tills = [await shop.addStaff('cashier'), await shop.addStaff('cashier')];
    const replies = await Promise.all(tills.map((till) => onCredit(shop, customer, till)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422]);
    expect(await shop.balanceOf(customer)).toBe('50.00');
  });

  it("keeps the running balance across pages, and hides others' receipts from a cashier", async () => {
    const shop = await openShop({ salePrice: '20.00' });
    const cashier = await shop.addStaff('cashier');
    const customer = await shop.addCustomer({ owes: '40.00' });
    const { data: sale } = await onCredit(shop, customer);
    await shop.collect(customer, '15.00', { by: cashier });
    await post(shop.admin, `/sales/${sale.id}/void`);

    const path = `/customers/${customer.id}/ledger?limit=2`;
    const first = await cashier.send('GET', path);
    expect([...first.data, ...(await cashier.get(`${path}&cursor=${first.nextCursor}`))]).toMatchObject([
      { kind: 'refund', amount: '-20.00', balanceAfter: '25.00', refId: null },
      { kind: 'collection', amount: '-15.00', balanceAfter: '45.00', userName: cashier.user.displayName },
      {
        kind: 'creditSale',
        amount: '20.00',
        balanceAfter: '60.00',
        refId: null,
        receiptNo: null,
        userName: null,
      },
      { kind: 'adjustment', amount: '40.00', balanceAfter: '40.00' },
    ]);
    expect((await shop.admin.get(path))[0]).toMatchObject({ refId: sale.id, receiptNo: sale.receiptNo });
  });

  it('enters a resent adjustment once', async () => {
    const shop = await openShop();
    const customer = await shop.addCustomer();
    const body = { clientRef: randomUUID(), amount: '40.00', note: 'Paper book' };
    await Promise.all([1, 2].map(() => post(shop.admin, `/customers/${customer.id}/adjustments`, body)));
    expect(await shop.balanceOf(customer)).toBe('40.00');
  });
});

describe('collections', () => {
  it('leaves 25 when 15 is sent twice against 40, and only cash reaches the drawer', async () => {
    const shop = await openShop();
    const customer = await shop.addCustomer({ owes: '40.00' });
    const clientRef = randomUUID();
    const [first, second] = await Promise.all(
      [1, 2].map(() => shop.collect(customer, '15.00', { clientRef })),
    );
    expect(first.data).toMatchObject({ kind: 'collection', amount: '15.00', customerId: customer.id });
    expect(second).toEqual(first);
    expect(await shop.balanceOf(customer)).toBe('25.00');
    await shop.collect(customer, '5.00', { method: 'card' });
    expect(await shop.expectedCash()).toBe('215.00');
  });

  it("refuses 0, credit, an unknown customer, a reused clientRef and another store's register", async () => {
    const shop = await openShop();
    const [customer, other] = [await shop.addCustomer(), await shop.addCustomer()];
    const stranger = await shop.addStaff('cashier', [(await shop.addStore()).id]);
    const clientRef = randomUUID();
    await shop.collect(other, '1.00', { clientRef });
    const replies = [
      await shop.collect(customer, '0.00'),
      await shop.collect(customer, '1.00', { method: 'credit' }),
      await shop.collect({ id: randomUUID() }, '1.00'),
      await shop.collect(customer, '1.00', { clientRef }),
      await shop.collect(customer, '1.00', { by: stranger }),
    ];
    expect(replies.map((reply) => reply.status)).toEqual([422, 422, 404, 409, 403]);
    expect(await shop.balanceOf(customer)).toBe('0.00');
  });

  it('puts a late one in the drawer of its time, credited to its maker', async () => {
    const shop = await openShop();
    const cashier = await shop.addStaff('cashier');
    const customer = await shop.addCustomer({ owes: '40.00' });
    const createdAt = new Date(shop.clock() + MINUTE).toISOString();
    shop.advance(HOUR);
    await shop.closeRegister(shop.session, '215.00');
    await shop.collect(customer, '15.00', { createdAt, madeBy: cashier.user.id });
    expect((await shop.drawerOf(shop.session)).difference).toBe(0);
    expect(await cashier.get('/history')).toMatchObject([{ kind: 'collection', at: createdAt, late: true }]);
  });

  it('is reversed once, against the same total', async () => {
    const shop = await openShop();
    const customer = await shop.addCustomer({ owes: '40.00' });
    const path = `/collections/${(await shop.collect(customer, '15.00')).data.id}/reverse`;
    const clientRef = randomUUID();
    const reversal = await post(shop.admin, path, { clientRef });
    expect(await post(shop.admin, path, { clientRef })).toEqual(reversal);
    expect((await post(shop.admin, path)).error.code).toBe('already_reversed');
    expect((await post(shop.admin, `/collections/${reversal.data.id}/reverse`)).error.code).toBe(
      'reversal_is_final',
    );
    expect(await shop.balanceOf(customer)).toBe('40.00');
    expect((await shop.drawerOf(shop.session)).flows).toMatchObject({ cashCollections: 0, cashExpenses: 0 });
  });

  it("does not reverse a sale's payment", async () => {
    const shop = await openShop();
    const sale = await shop.sell(shop.session, [[shop.milk]]);
    expect((await post(shop.admin, `/collections/${sale.payments[0].id}/reverse`)).status).toBe(404);
  });

  it('pays out what is owed, and no more', async () => {
    const shop = await openShop();
    const customer = await shop.addCustomer({ owes: '-30.00' });
    const payOut = (amount) =>
      post(shop.admin, `/customers/${customer.id}/payouts`, {
        storeId: shop.storeId,
        amount,
        method: 'cash',
      });
    expect((await payOut('30.01')).error.message).toBe('The customer is owed only 30.00');
    const replies = await Promise.all([payOut('30.00'), payOut('30.00')]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422]);
    expect(await shop.balanceOf(customer)).toBe('0.00');
    expect(await shop.expectedCash()).toBe('170.00');
  });
});
