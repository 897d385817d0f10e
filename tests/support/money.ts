import { randomUUID } from 'node:crypto';
import { loadSession } from '@/api/registers/sessions';
import { testShop } from './api';

export const MONDAY = '2026-03-09';

export const pay = (amounts) => Object.entries(amounts).map(([method, amount]) => ({ method, amount }));

/** Monday morning in a shop with one product and a float of 200. `collect` and `enterCash` give the whole reply. */
export async function openShop(product = {}) {
  const shop = await testShop({ now: `${MONDAY}T08:00:00Z` });
  const { admin, storeId, database } = shop;
  const milk = await shop.addProduct(product);
  const session = await shop.openRegister('200.00');
  return {
    ...shop,
    milk,
    session,
    rows: (table) => database.read((db) => db.selectFrom(table).selectAll().execute()),
    drawerOf: ({ id }) => database.read((db) => loadSession(db, id)),
    expectedCash: async () => (await admin.get(`/registers/current?storeId=${storeId}`)).expectedCash,
    closeRegister: ({ id }, countedCash = '0.00') => admin.post(`/registers/${id}/close`, { countedCash }),
    balanceOf: async ({ id }) => (await admin.get(`/customers/${id}`)).balance,
    async addCustomer({ owes = undefined, ...fields } = {}) {
      const customer = await admin.post('/customers', { name: 'Test Customer', ...fields });
      if (!owes) return customer;
      return admin.post(`/customers/${customer.id}/adjustments`, {
        clientRef: randomUUID(),
        amount: owes,
        note: 'Opening debt',
      });
    },
    collect: ({ id }, amount, { by = admin, ...extra } = {}) =>
      by.send('POST', `/customers/${id}/collections`, {
        clientRef: randomUUID(),
        sessionId: session.id,
        amount,
        method: 'cash',
        ...extra,
      }),
    enterCash: ({ by = admin, ...extra } = {}) =>
      by.send('POST', '/cash-entries', {
        clientRef: randomUUID(),
        storeId,
        type: 'expense',
        category: 'Cleaning',
        amount: '50.00',
        method: 'cash',
        ...extra,
      }),
  };
}
