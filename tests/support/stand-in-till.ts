import { onTestFinished, vi } from 'vitest';
import { authApi } from '@/domain/contract/auth';
import { createTill } from '@/services/till';
import { nodePlatform } from './device';
import { silentSocket } from './inject-fetch';
import { PASSWORD } from './shop';
import { startStandIn } from './stand-in';
import { itemsOf } from './till-writes';
import { virtualTime } from './virtual-time';

export const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** A signed-in till on the stand-in, with Milk at 25.00 (stock 10) and a customer who may owe 50.00. */
export async function standInTill({ role = 'cashier', open = true } = {}) {
  const time = virtualTime(Date.parse('2026-03-09T08:00:00Z'));
  const backend = await startStandIn({ role });
  backend.followClock(() => time.now);
  const milk = await backend.addProduct({ stock: '10' });
  const customer = await backend.admin.post('/customers', { name: 'Test Customer', creditLimit: '50.00' });
  const session = open ? await backend.openRegister('200.00') : undefined;
  const device = { skew: 0 };
  const platform = nodePlatform('http://stand-in', {
    fetch: backend.fetch,
    openSocket: silentSocket,
    later: time.later,
    deviceTime: () => time.now + device.skew,
  });

  const tills = [];
  onTestFinished(async () => {
    for (const started of tills) started.stop();
    await backend.close();
  });
  async function restart() {
    tills.at(-1)?.stop();
    const started = createTill(platform);
    tills.push(started);
    await started.start();
    await started.replica.pull();
    return started;
  }
  async function enter(on, credentials) {
    await on.signIn(credentials);
    await on.chooseStore(backend.storeId);
    await on.replica.pull();
    // The first fetch registers the till, which starts another. Its token would expire if a test moved the clock.
    await on.replica.pull();
  }

  const till = await restart();
  await enter(till, backend.credentials);
  return {
    ...{ backend, till, time, device, platform, milk, customer, session, restart },
    items: itemsOf(till),
    milkLine: (pieces = 1) => [{ productId: milk.id, quantity: pieces * 1000, unitPrice: 2500 }],
    signInAs: async ({ user }, on = till) =>
      enter(on, await on.client.call(authApi.login, { body: { email: user.email, password: PASSWORD } })),
    storedSales: () => backend.admin.get('/sales'),
    unsettled: () => backend.admin.get(`/refused-items?storeId=${backend.storeId}`),
  };
}
