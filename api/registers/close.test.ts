import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR } from '@/domain/day';
import { testShop } from '@/tests/support/api';
import { openShop, pay } from '@/tests/support/money';

const close = (by, session, body) => by.send('POST', `/registers/${session.id}/close`, body);

describe('closing the register', () => {
  it('gives expected cash and the difference, for any counted amount', async () => {
    const shop = await openShop({ salePrice: '60.00' });
    await shop.sell(shop.session, [[shop.milk]], { payments: pay({ cash: '100' }) });
    expect(await shop.expectedCash()).toBe('260.00');
    expect(await shop.closeRegister(shop.session, '0.00')).toMatchObject({
      status: 'closed',
      difference: '-260.00',
    });
  });

  it('lets one of two tills win, and tells the other who did', async () => {
    const shop = await openShop();
    const tills = [await shop.addStaff('cashier'), await shop.addStaff('cashier')];
    const replies = await Promise.all(
      tills.map((till, index) =>
        close(till, shop.session, { clientRef: randomUUID(), countedCash: `${index}` }),
      ),
    );
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.error.message).toBe(`The register is already closed. ${won.data.closedByName} closed it`);
    expect((await shop.admin.get(`/registers/last?storeId=${shop.storeId}`)).countedCash).toBe(
      won.data.countedCash,
    );
  });

  it('can be repeated after a lost reply, without touching the next register session', async () => {
    const shop = await openShop();
    const body = { clientRef: randomUUID(), countedCash: '190.00', note: 'Short again' };
    const first = await close(shop.admin, shop.session, body);
    shop.advance(HOUR);
    await shop.openRegister('5.00');
    expect(await close(shop.admin, shop.session, body)).toEqual(first);
    expect(await shop.expectedCash()).toBe('5.00');
  });

  it('is refused if expected cash has moved since the user saw it', async () => {
    const shop = await openShop();
    const body = { clientRef: randomUUID(), countedCash: '225.00' };
    await shop.sell(shop.session, [[shop.milk]]);
    expect((await close(shop.admin, shop.session, { ...body, expectedCash: '200.00' })).error.code).toBe(
      'expected_cash_changed',
    );
    expect((await close(shop.admin, shop.session, { ...body, expectedCash: '225.00' })).data.difference).toBe(
      '0.00',
    );
  });

  it("is refused to another store's staff, and for a negative count", async () => {
    const shop = await openShop();
    const stranger = await shop.addStaff('manager', [(await shop.addStore()).id]);
    expect((await close(stranger, shop.session, { countedCash: '0' })).status).toBe(403);
    expect((await close(shop.admin, shop.session, { countedCash: '-1' })).status).toBe(422);
  });
});

describe('opening the register', () => {
  it('lets one of two tills win, and tells the other who did', async () => {
    const shop = await testShop();
    const body = { storeId: shop.storeId, openingFloat: '100.00' };
    const tills = [shop.admin, await shop.addStaff('cashier')];
    const replies = await Promise.all(tills.map((till) => till.send('POST', '/registers/open', body)));
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.error.message).toBe(`The register is already open. ${won.data.openedByName} opened it`);
  });

  it('joins two queued openings into one register session', async () => {
    const shop = await testShop();
    const open = () =>
      shop.admin.post('/registers/open', {
        storeId: shop.storeId,
        openingFloat: '1',
        clientRef: randomUUID(),
      });
    const [one, other] = await Promise.all([open(), open()]);
    expect(one.id).toBe(other.id);
    expect([one.joined, other.joined].sort()).toEqual([false, true]);
  });

  it('is offered the last count', async () => {
    const shop = await openShop();
    const last = () => shop.admin.get(`/registers/last?storeId=${shop.storeId}`);
    expect(await last()).toBeNull();
    await shop.closeRegister(shop.session, '190.00');
    await shop.closeRegister(await shop.openRegister(), '75.50');
    await shop.openRegister();
    expect(await last()).toMatchObject({ countedCash: '75.50', closedByName: 'Test Admin' });
  });
});
