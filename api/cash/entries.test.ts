import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR } from '@/domain/day';
import { SAFE_CATEGORY } from '@/domain/drawer';
import { openShop } from '@/tests/support/money';

const reverse = (by, entry, body = {}) =>
  by.send('POST', `/cash-entries/${entry.data.id}/reverse`, { clientRef: randomUUID(), ...body });

async function cashiersShift() {
  const shop = await openShop();
  const cashier = await shop.addStaff('cashier');
  await shop.enterCash({ category: 'Before the shift' });
  await shop.closeRegister(shop.session);
  shop.advance(HOUR);
  return { shop, cashier, shift: await shop.openRegister('200.00', cashier) };
}

describe('cash entries', () => {
  it('joins the open register session with no sessionId, once', async () => {
    const shop = await openShop();
    const clientRef = randomUUID();
    const entry = await shop.enterCash({ clientRef });
    expect(entry.data).toMatchObject({ sessionId: shop.session.id, amount: '50.00' });
    expect(await shop.enterCash({ clientRef })).toEqual(entry);
    await shop.enterCash({ type: 'income', amount: '5.00' });
    expect(await shop.expectedCash()).toBe('155.00');
  });

  it('leaves the drawer alone for a card, or when a manager says so', async () => {
    const shop = await openShop();
    await shop.enterCash({ method: 'card', sessionId: shop.session.id });
    expect((await shop.enterCash({ outsideDrawer: true })).data.sessionId).toBeNull();
    expect(await shop.expectedCash()).toBe('200.00');
  });

  it('keeps safe moves apart, in cash and through an open drawer only', async () => {
    const shop = await openShop();
    const move = (extra) => shop.enterCash({ category: SAFE_CATEGORY, ...extra });
    await move({ amount: '120.00' });
    await move({ type: 'income', amount: '20.00' });
    expect(await shop.drawerOf(shop.session)).toMatchObject({
      expectedCash: 10000,
      flows: { toSafe: 12000, fromSafe: 2000, cashExpenses: 0, cashIncome: 0 },
    });
    expect((await move({ method: 'card' })).error.code).toBe('safe_needs_drawer_cash');
    expect((await move({ outsideDrawer: true })).error.code).toBe('safe_needs_drawer_cash');
    await shop.closeRegister(shop.session);
    expect((await move()).error.code).toBe('register_not_open');
  });

  it("refuses another store's register session, and an amount of 0", async () => {
    const shop = await openShop();
    const elsewhere = await shop.openRegister('0.00', shop.admin, (await shop.addStore()).id);
    expect((await shop.enterCash({ sessionId: elsewhere.id })).status).toBe(404);
    expect((await shop.enterCash({ amount: '0.00' })).status).toBe(422);
  });
});

describe('a reversal', () => {
  it('is linked, nets against the same total, and happens once', async () => {
    const shop = await openShop();
    const entry = await shop.enterCash();
    const replies = await Promise.all([1, 2].map(() => reverse(shop.admin, entry, { outsideDrawer: true })));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
    expect((await shop.drawerOf(shop.session)).flows).toMatchObject({ cashExpenses: 0, cashIncome: 0 });
    expect(await shop.admin.get('/cash-entries')).toMatchObject([
      { type: 'expense', category: 'Cleaning', amount: '-50.00', reversesId: entry.data.id },
      { amount: '50.00', reversed: true },
    ]);
  });

  it('never changes a counted drawer, and touches the open one only if the cash does', async () => {
    const shop = await openShop();
    const [returned, mistyped, outside] = [
      await shop.enterCash(),
      await shop.enterCash(),
      await shop.enterCash({ outsideDrawer: true }),
    ];
    await shop.closeRegister(shop.session, '100.00');
    await shop.openRegister('200.00');
    await reverse(shop.admin, mistyped, { outsideDrawer: true });
    await reverse(shop.admin, outside);
    expect(await shop.expectedCash()).toBe('200.00');
    await reverse(shop.admin, returned);
    expect(await shop.expectedCash()).toBe('250.00');
    expect((await shop.drawerOf(shop.session)).difference).toBe(0);
  });
});

describe('a cashier', () => {
  it('records and reads only within a register session that they opened', async () => {
    const { shop, cashier } = await cashiersShift();
    const other = await shop.addStaff('cashier');
    const entry = await shop.enterCash({ by: cashier });
    const refused = [
      await shop.enterCash({ by: other }),
      await shop.enterCash({ by: other, method: 'card' }),
      await shop.enterCash({ by: cashier, outsideDrawer: true }),
      await reverse(cashier, entry),
    ];
    expect(refused.map((reply) => reply.status)).toEqual([403, 403, 403, 403]);
    expect(await cashier.get('/cash-entries')).toEqual([entry.data]);
    expect(await other.get('/cash-entries')).toEqual([]);
  });

  it("cannot add to someone else's closed register session", async () => {
    const { shop, cashier } = await cashiersShift();
    expect(
      (
        await shop.enterCash({
          by: cashier,
          type: 'income',
          sessionId: shop.session.id,
          at: shop.session.openedAt,
        })
      ).error.code,
    ).toBe('not_own_session');
  });

  it.each([{}, { category: SAFE_CATEGORY }, { category: SAFE_CATEGORY, type: 'income' }])(
    'needs a manager to send a late %o',
    async (fields) => {
      const { shop, cashier, shift } = await cashiersShift();
      const body = {
        ...fields,
        clientRef: randomUUID(),
        sessionId: shift.id,
        at: new Date(shop.clock()).toISOString(),
      };
      shop.advance(HOUR);
      await shop.closeRegister(shift);
      expect((await shop.enterCash({ ...body, by: cashier })).error.code).toBe('late_cash_needs_manager');
      expect((await shop.enterCash({ ...body, madeBy: cashier.user.id })).data).toMatchObject({
        userId: cashier.user.id,
        sessionId: shift.id,
        late: true,
      });
    },
  );

  it('may send late income, and resend an expense that was stored in time', async () => {
    const { shop, cashier, shift } = await cashiersShift();
    const body = { by: cashier, clientRef: randomUUID(), sessionId: shift.id };
    const stored = await shop.enterCash(body);
    await shop.closeRegister(shift);
    expect(await shop.enterCash(body)).toEqual(stored);
    expect((await shop.enterCash({ by: cashier, sessionId: shift.id, type: 'income' })).data.late).toBe(true);
  });
});
