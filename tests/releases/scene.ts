import { createCarts } from '@/services/carts';
import { cartsKey } from '@/services/other-carts';
import { createTill } from '@/services/till';
import { memoryStore, nodePlatform } from '@/tests/support/device';
import { injectFetch, silentSocket } from '@/tests/support/inject-fetch';

export const DATE = '2026-03-09';
export const TILL_STORES = ['keyValue', 'vault', 'bulk'];

/** Starts a till and its carts on a device that holds `saved`. It reaches the server while `link.up` is set. */
export async function startTill(server, time, saved = {}) {
  const link = { up: false };
  const reach = injectFetch(server.app);
  const stores = TILL_STORES.map((name) => [name, memoryStore(Object.entries(saved[name] ?? {}))]);
  const platform = nodePlatform('http://release', {
    ...Object.fromEntries(stores),
    fetch: (url, init) => (link.up ? reach(url, init) : Promise.reject(new TypeError('Failed to fetch'))),
    openSocket: silentSocket,
    later: time.later,
    deviceTime: () => time.now,
  });
  const till = createTill(platform);
  await till.start();
  await till.replica.pull();

  async function openCarts() {
    const { user, storeId } = till.account.getState();
    const carts = createCarts(platform);
    await carts.open(cartsKey(user.id, storeId));
    return carts;
  }
  return { till, platform, link, openCarts };
}

/** What the owner reads. A later version may add fields, but may change none of these. */
export async function booksOf(admin, storeId) {
  return {
    summary: await admin.get(`/reports/daily?storeId=${storeId}&date=${DATE}`),
    levels: (await admin.get(`/stock?storeId=${storeId}`)).map(({ productId, quantity }) => [
      productId,
      quantity,
    ]),
    balances: (await admin.get('/customers')).map(({ name, balance }) => [name, balance]),
    sales: (await admin.get('/sales')).map(({ clientRef, total, status }) => [clientRef, total, status]),
  };
}
