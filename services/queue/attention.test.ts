import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@/domain/day';
import { standInTill, until } from '@/tests/support/stand-in-till';
import { paidInsteadBy } from './contents';

const stateOf = (till) => till.queue.state.getState();

async function withRefusedCreditSale() {
  const scene = await standInTill();
  const { backend, till, items, milkLine, customer } = scene;
  backend.fault = 'offline';
  await till.queue.addAndAwait(items.sale(milkLine(3), 'credit', customer.id));
  await till.queue.add(items.sale(milkLine()));
  backend.fault = undefined;
  await till.queue.drain();
  await till.attention.review();
  return { ...scene, refused: stateOf(till).needsAttention[0] };
}

describe('a refused item', () => {
  it('is kept whole across a restart, holds up nothing, and is known to the server', async () => {
    const { restart, refused, storedSales, unsettled } = await withRefusedCreditSale();
    expect(refused.refusal.message).toBe('Credit limit exceeded');
    expect(stateOf(await restart())).toMatchObject({ waiting: [], needsAttention: [refused] });
    expect(await storedSales()).toMatchObject([{ total: '25.00' }]);
    expect(await unsettled()).toMatchObject([
      { clientRef: refused.ref, amount: '75.00', body: refused.body },
    ]);
  });

  it('is set aside after a 403 too', async () => {
    const { backend, till, items, milkLine } = await standInTill();
    backend.fault = 403;
    await till.queue.add(items.sale(milkLine()));
    await till.queue.drain();
    expect(stateOf(till)).toMatchObject({
      waiting: [],
      needsAttention: [{ refusal: { code: 'forbidden' } }],
    });
  });

  it('stays until a manager changes its payment, and is then credited to its maker', async () => {
    const { backend, till, refused, signInAs, storedSales, unsettled } = await withRefusedCreditSale();
    await expect(till.attention.discard(refused, 'Oops')).rejects.toMatchObject({ status: 403 });
    await signInAs(await backend.addStaff('manager'));
    await expect(till.attention.resend(refused)).rejects.toThrow('Credit limit exceeded');
    expect(stateOf(till).needsAttention).toHaveLength(1);

    await till.attention.resend(refused, paidInsteadBy(refused, 'card'));
    expect((await storedSales()).find((sale) => sale.clientRef === refused.ref)).toMatchObject({
      cashierId: backend.credentials.user.id,
      payments: [{ method: 'card', amount: '75.00' }],
    });
    expect(stateOf(till).needsAttention).toEqual([]);
    expect(await unsettled()).toEqual([]);
  });

  it('leaves the till once a manager discards it elsewhere, with the reason recorded', async () => {
    const { backend, till, refused } = await withRefusedCreditSale();
    await backend.admin.post(`/refused-items/${refused.ref}/discard`, { reason: 'Goods came back' });
    await till.attention.review();
    expect(stateOf(till).needsAttention).toEqual([]);
    const rows = await backend.database.read((db) => db.selectFrom('refusedItems').selectAll().execute());
    expect(rows).toMatchObject([
      { outcome: 'discarded', reason: 'Goods came back', settledBy: backend.admin.user.id },
    ]);
  });

  it('leaves the till under another cashier too, once it is settled', async () => {
    const { backend, till, refused, signInAs } = await withRefusedCreditSale();
    await till.signOut();
    await signInAs(await backend.addStaff('cashier'));
    await till.attention.review();
    await backend.admin.post(`/refused-items/${refused.ref}/discard`, { reason: 'Goods came back' });
    await till.attention.review();
    expect(stateOf(till).needsAttention).toEqual([]);
  });

  it('can be sent or discarded though a restore lost its register session and its maker', async () => {
    const { backend, till, session, items, milkLine, storedSales } = await standInTill({ role: 'manager' });
    for (const pieces of [1, 2]) {
      const item = items.sale(milkLine(pieces));
      await till.queue.add({
        ...item,
        makerId: till.newId(),
        body: { ...item.body, sessionId: till.newId() },
      });
    }
    await till.queue.drain();
    const [first, second] = stateOf(till).waiting;
    await till.attention.resend(first);
    await till.attention.discard(second, 'Rung up twice');
    expect(await storedSales()).toMatchObject([
      { total: '25.00', sessionId: session.id, cashierId: backend.credentials.user.id },
    ]);
    expect(stateOf(till)).toEqual({ waiting: [], needsAttention: [], stalled: false });
  });

  it('cannot name a route other than that of its kind', async () => {
    const { backend, unsettled } = await withRefusedCreditSale();
    const [item] = await unsettled();
    expect((await backend.admin.send('POST', '/refused-items', { ...item, path: '/staff' })).status).toBe(
      422,
    );
  });
});

describe("an item's maker", () => {
  it('is signed out by a 401, and the item waits for their return', async () => {
    const { backend, till, items, milkLine, signInAs, storedSales } = await standInTill();
    backend.fault = 401;
    await till.queue.add(items.sale(milkLine()));
    await till.queue.drain();
    expect(till.account.getState().user).toBeUndefined();
    expect(stateOf(till)).toMatchObject({ stalled: 'signIn', waiting: [{}] });
    backend.fault = undefined;
    await signInAs(backend.credentials);
    await till.queue.drain();
    expect(await storedSales()).toHaveLength(1);
  });

  it('keeps a credential after signing out only until their items are sent', async () => {
    const { backend, till, time, platform, items, milkLine, signInAs, storedSales } = await standInTill();
    const maker = await backend.addStaff('cashier');
    await signInAs(maker);
    backend.fault = 'offline';
    await till.queue.add(items.sale(milkLine()));
    await till.signOut();
    expect(platform.vault.entries.has(`tokens.${maker.user.id}`)).toBe(true);

    time.now += HOUR;
    backend.fault = undefined;
    await till.queue.drain();
    expect(await storedSales()).toMatchObject([{ cashierId: maker.user.id }]);
    await until(() => expect(platform.vault.entries.has(`tokens.${maker.user.id}`)).toBe(false));
  });

  it("holds up nobody once lapsed, though others' sales need their opening, and a manager sends the rest", async () => {
    const { backend, till, time, items, milkLine, signInAs, storedSales } = await standInTill({
      open: false,
    });
    const [maker, next] = [await backend.addStaff('cashier'), await backend.addStaff('cashier')];
    await signInAs(maker);
    backend.fault = 'offline';
    await till.queue.addAndAwait(items.register(0));
    await till.queue.add(items.sale(milkLine(1)));
    await till.signOut();

    time.now += 61 * DAY;
    backend.fault = undefined;
    await signInAs(next);
    await till.queue.drain();
    await till.queue.add(items.sale(milkLine(2)));
    await till.queue.drain();
    expect(await storedSales()).toMatchObject([{ total: '50.00', cashierId: next.user.id }]);
    expect((await backend.admin.get(`/registers/current?storeId=${backend.storeId}`)).openedBy).toBe(
      maker.user.id,
    );

    await signInAs(backend.admin);
    await till.attention.resend(stateOf(till).waiting[0]);
    expect((await storedSales()).at(-1)).toMatchObject({ total: '25.00', cashierId: maker.user.id });
    expect(stateOf(till).waiting).toEqual([]);
  });
});
