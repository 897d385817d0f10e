import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@/tests/support/shop';

/** Found nowhere else in the shop, so that it can be searched for in replies. */
export const COST_PRICE = '7.77';

/** One of each record that belongs to a store, made by one of its cashiers. */
async function storeRecords(shop, cashier, product, customer) {
  const [storeId] = cashier.user.storeIds;
  const session =
    (await cashier.get(`/registers/current?storeId=${storeId}`)) ??
    (await shop.openRegister('500.00', cashier, storeId));
  const sale = await shop.sell(session, [[product]], {
    by: cashier,
    customerId: customer.id,
    payments: [{ method: 'credit', amount: product.salePrice }],
  });
  const money = () => ({ clientRef: randomUUID(), sessionId: session.id, amount: '20.00', method: 'cash' });
  const entry = await cashier.post('/cash-entries', {
    ...money(),
    storeId,
    type: 'income',
    category: 'Other',
  });
  const collection = await cashier.post(`/customers/${customer.id}/collections`, money());
  const refused = refusedItem(shop, storeId, cashier.user.id);
  await cashier.post('/refused-items', refused);
  return {
    storeId,
    sessionId: session.id,
    saleId: sale.id,
    lineId: sale.lines[0].id,
    entryId: entry.id,
    collectionId: collection.id,
    refusedRef: refused.clientRef,
  };
}

export function refusedItem(shop, storeId, madeBy) {
  const clientRef = randomUUID();
  return {
    clientRef,
    kind: 'sale',
    storeId,
    madeBy,
    at: new Date(shop.clock()).toISOString(),
    amount: '25.00',
    path: '/sales',
    body: { clientRef },
    errorCode: 'credit_limit_exceeded',
    errorMessage: 'Credit limit exceeded',
  };
}

/** Fresh records for one call, since a call may close, void or delete them. */
export async function makeRecords(shop, cashier, cashierElsewhere) {
  const { admin } = shop;
  const product = await shop.addProduct({ costPrice: COST_PRICE, stock: '10' });
  const customer = await admin.post('/customers', { name: 'Customer' });
  const invited = await admin.post('/staff', {
    displayName: 'Newcomer',
    email: `${randomUUID()}@example.com`,
    role: 'cashier',
    storeIds: [],
  });
  return {
    own: await storeRecords(shop, cashier, product, customer),
    foreign: await storeRecords(shop, cashierElsewhere, product, customer),
    shared: {
      productId: product.id,
      customerId: customer.id,
      categoryId: (await admin.post('/categories', { name: randomUUID() })).id,
      staffId: invited.id,
      inviteCode: invited.inviteCode,
    },
  };
}

export const signIn = (shop) =>
  shop.anonymous.post('/auth/login', { email: shop.admin.user.email, password: PASSWORD });
