import { expect, it, onTestFinished, vi } from 'vitest';
import { authApi } from '@/domain/contract/auth';
import { salesApi } from '@/domain/contract/sales';
import { testShop } from '@/tests/support/api';
import { nodePlatform } from '@/tests/support/device';
import { PASSWORD } from '@/tests/support/shop';
import { createTill } from './till';

async function shopWithTill() {
  const shop = await testShop();
  const milk = await shop.addProduct({ stock: '10', barcodes: ['8690000000012'] });
  const session = await shop.openRegister();
  const network = { fetch };
  const platform = nodePlatform(await shop.app.listen({ port: 0, host: '127.0.0.1' }), {
    fetch: (url, init) => network.fetch(url, init),
  });
  async function startTill() {
    const started = createTill(platform);
    onTestFinished(started.stop);
    await started.start();
    await started.replica.pull();
    return started;
  }
  const till = await startTill();
  await till.signIn(
    await till.client.call(authApi.login, { body: { email: shop.admin.user.email, password: PASSWORD } }),
  );
  await till.chooseStore(shop.storeId);
  await till.replica.pull();

  function sellOne() {
    const lines = [{ productId: milk.id, quantity: 1000, unitPrice: 2500 }];
    const payments = [{ method: 'cash', amount: 2500 }];
    const body = { clientRef: till.newId(), storeId: shop.storeId, sessionId: session.id, lines, payments };
    return till.queue.add(till.itemFor('sale', salesApi.create, { body }, 2500));
  }
  return { shop, milk, session, network, platform, till, startTill, sellOne };
}

it("follows another till's sale and a new price without being asked", async () => {
  const { shop, milk, session, till } = await shopWithTill();
  await shop.sell(session, [[milk, '3']]);
  await shop.admin.put(`/products/${milk.id}`, { salePrice: '30.00' });
  const scanned = () => till.replica.state.getState().catalogue.lookUp('8690000000012', []).product;
  await vi.waitFor(() => expect(scanned().salePrice).toBe(3000), 10_000);
  expect(till.replica.levelOf(milk.id)).toBe(7000);
});

it("lists each user's own stores, though they share the till's copy", async () => {
  const { shop, platform, till } = await shopWithTill();
  await shop.addStore('Harbour');
  const cashier = await shop.addStaff('cashier');
  await till.replica.pull();
  async function storesShownTo({ user }) {
    const { cursor } = till.replica.state.getState();
    await vi.waitFor(() => expect([...platform.bulk.entries.values()].join()).toContain(cursor), 10_000);
    await till.signOut();
    const shown = new Set();
    const stop = till.replica.state.subscribe(
      ({ settings }) => settings && shown.add(settings.stores.map(({ name }) => name).join()),
    );
    await till.signIn(
      await till.client.call(authApi.login, { body: { email: user.email, password: PASSWORD } }),
    );
    await till.chooseStore(shop.storeId);
    await till.replica.pull();
    stop();
    return [...shown];
  }
  expect(await storesShownTo(cashier)).toEqual(['Store A']);
  expect(await storesShownTo(shop.admin)).toEqual(['Store A', 'Store A,Harbour']);
});

it('counts a sale once while its reply is lost, also after a restart with no network', async () => {
  const { milk, network, platform, till, startTill, sellOne } = await shopWithTill();
  const shown = new Set();
  network.fetch = async (url, init) => {
    const reply = await fetch(url, init);
    if (url.endsWith('/sales')) throw new Error('reply lost');
    return reply;
  };
  await sellOne();
  till.replica.state.subscribe(({ ready }) => ready && shown.add(till.replica.levelOf(milk.id)));
  await till.queue.drain();
  await till.replica.pull();
  expect(till.replica.state.getState().catalogue.levels.get(milk.id)).toBe(9000);
  expect([...shown]).toEqual([9000]);

  const { cursor } = till.replica.state.getState();
  await vi.waitFor(() => expect([...platform.bulk.entries.values()].join()).toContain(cursor), 10_000);
  till.stop();
  network.fetch = () => Promise.reject(new Error('offline'));
  const restarted = await startTill();
  expect(restarted.queue.state.getState().waiting).toHaveLength(1);
  expect(restarted.replica.levelOf(milk.id)).toBe(9000);
});
