import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@/tests/support/shop';
import { refusedItem, signIn } from './records';

// Who may call each route, written from the roles' jobs rather than from the app's own permission table, and
// a request that succeeds for them. `r` holds fresh ids from the caller's store.

export const NOW = '2026-03-10T09:00:00Z';
const date = NOW.slice(0, 10);

const allowing =
  (...callers) =>
  (request = (_) => ({}), extra = {}) => ({ callers, request, ...extra });
const anyone = allowing('nobody', 'cashier', 'manager', 'admin');
const staff = allowing('cashier', 'manager', 'admin');
const managers = allowing('manager', 'admin');
const admins = allowing('admin');

const ref = () => ({ clientRef: randomUUID() });
const inStore = ({ storeId }) => ({ query: { storeId } });
const ofProduct = ({ storeId, productId }) => ({ query: { storeId, productId } });
const period = ({ storeId }) => ({ query: { storeId, from: date, to: date } });
const cash = { amount: '1.00', method: 'cash' };
const withToken = async ({ shop }) => ({ body: { refreshToken: (await signIn(shop)).refreshToken } });
const sheet = (line) => (r) => ({
  body: { ...ref(), storeId: r.storeId, lines: [{ productId: r.productId, ...line }] },
});
const saleIn = (r) =>
  r.shop.saleBody({ id: r.sessionId, storeId: r.storeId }, [[{ id: r.productId, salePrice: '25.00' }]]);

export const EXPECTATIONS = {
  'GET /auth/status': anyone(),
  'POST /auth/setup': anyone(
    () => ({
      body: {
        businessName: 'B',
        storeName: 'S',
        displayName: 'D',
        email: 'd@example.com',
        password: PASSWORD,
        timeZone: 'UTC',
      },
    }),
    { status: 409 },
  ),
  'POST /auth/login': anyone(() => ({ body: { email: 'admin@example.com', password: PASSWORD } })),
  'POST /auth/refresh': anyone(withToken),
  'POST /auth/logout': anyone(withToken),
  'POST /auth/accept-invite': anyone(({ inviteCode }) => ({ body: { inviteCode, password: PASSWORD } })),
  'PUT /auth/password': staff(() => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } })),

  'GET /business': staff(),
  'PUT /business': admins(() => ({ body: { receiptFooter: 'Thank you' } })),
  'GET /audit': admins(),
  'GET /stores': staff(),
  'POST /stores': admins(() => ({ body: { name: 'Store C' } })),
  'PUT /stores/:id': admins((r) => ({ id: r.storeId, body: { name: 'Store A' } })),
  'GET /staff': admins(),
  'POST /staff': admins((r) => ({
    body: { displayName: 'D', email: 'd@example.com', role: 'admin', storeIds: [r.storeId] },
  })),
  'PUT /staff/:id': admins((r) => ({ id: r.staffId, body: { role: 'admin', storeIds: [r.storeId] } })),
  'POST /staff/:id/invite': admins((r) => ({ id: r.staffId })),

  'GET /categories': staff(),
  'POST /categories': managers(() => ({ body: { name: randomUUID() } })),
  'PUT /categories/:id': managers((r) => ({ id: r.categoryId, body: { name: randomUUID() } })),
  'DELETE /categories/:id': managers((r) => ({ id: r.categoryId })),
  'GET /products': staff(),
  'GET /products/:id': staff((r) => ({ id: r.productId })),
  'POST /products': managers(({ storeId }) => ({
    body: {
      name: 'Tea',
      barcodes: [],
      unit: 'piece',
      salePrice: '1.00',
      openingStock: [{ storeId, quantity: '1' }],
    },
  })),
  'PUT /products/:id': managers((r) => ({ id: r.productId, body: { salePrice: '1.00' } })),
  'DELETE /products/:id': managers((r) => ({ id: r.productId })),
  'POST /products/:id/restore': managers(async ({ shop, productId }) => {
    await shop.admin.delete(`/products/${productId}`);
    return { id: productId };
  }),
  'POST /products/import': managers(({ storeId }) => ({
    query: { storeId },
    file: 'Name,Price,Stock\nTea,1.00,4\n',
  })),
  'GET /products/import/:id': managers(() => ({ id: randomUUID() })),
  'POST /products/internal-code': managers(),

  'GET /stock': staff(inStore),
  'GET /stock/by-store': staff(({ productId }) => ({ query: { productId } })),
  'GET /stock/movements': managers(ofProduct),
  'GET /stock/trend': managers(ofProduct),
  'GET /stock/to-order': managers(inStore),
  'POST /stock/adjust': managers(({ storeId, productId }) => ({
    body: { storeId, productId, reason: 'damage', delta: '-1' },
  })),
  'POST /stock/standings': managers(sheet({ at: NOW })),
  'POST /stock/counts': managers(sheet({ counted: '4', countedAt: NOW })),
  'POST /stock/deliveries': managers(sheet({ quantity: '4' })),

  'POST /registers/open': staff(({ storeId }) => ({ body: { ...ref(), storeId, openingFloat: '0.00' } })),
  'GET /registers/current': staff(inStore),
  'GET /registers/last': staff(inStore),
  'POST /registers/:id/close': staff((r) => ({ id: r.sessionId, body: { countedCash: '0.00' } })),
  'GET /quick-keys': staff(inStore),
  'GET /takings': staff(inStore),

  'POST /sales': staff((r) => ({ body: saleIn(r) })),
  'POST /sales/batch': staff((r) => ({ body: { sales: [saleIn(r)] } })),
  'GET /sales': staff(period),
  'GET /sales/:id': staff((r) => ({ id: r.saleId })),
  'POST /sales/:id/void': managers((r) => ({ id: r.saleId, body: ref() })),
  'POST /sales/:id/return': managers((r) => ({
    id: r.saleId,
    body: { ...ref(), lines: [{ lineId: r.lineId, quantity: '1' }] },
  })),
  'GET /history': staff(period),
  'GET /history/staff': staff(),

  'GET /customers': staff(),
  'GET /customers/:id': staff((r) => ({ id: r.customerId })),
  // A customer has one account for the whole business.
  'GET /customers/:id/ledger': staff((r) => ({ id: r.customerId })),
  'POST /customers': managers(() => ({ body: { name: 'Customer' } })),
  'PUT /customers/:id': managers((r) => ({ id: r.customerId, body: { creditLimit: '900.00' } })),
  'POST /customers/:id/adjustments': managers((r) => ({
    id: r.customerId,
    body: { ...ref(), amount: '1.00', note: 'Old debt' },
  })),
  'POST /customers/:id/collections': staff((r) => ({
    id: r.customerId,
    body: { ...ref(), ...cash, sessionId: r.sessionId },
  })),
  'POST /customers/:id/payouts': managers(async ({ shop, customerId, storeId }) => {
    await shop.admin.post(`/customers/${customerId}/adjustments`, {
      ...ref(),
      amount: '-50.00',
      note: 'Owed',
    });
    return { id: customerId, body: { ...ref(), ...cash, storeId } };
  }),
  'POST /collections/:id/reverse': managers((r) => ({ id: r.collectionId, body: ref() })),
  'GET /cash-entries': staff(period),
  'POST /cash-entries': staff(({ storeId, sessionId }) => ({
    body: { ...ref(), ...cash, storeId, sessionId, type: 'expense', category: 'Tea' },
  })),
  'POST /cash-entries/:id/reverse': managers((r) => ({ id: r.entryId, body: ref() })),

  'GET /reports/daily': staff(({ storeId }) => ({ query: { storeId, date } })),
  'GET /reports/daily/records': staff(({ storeId, sessionId }) => ({
    query: { storeId, sessionId, date, figure: 'sales' },
  })),
  'GET /reports/sales-by-day': managers(period),
  'GET /reports/top-products': managers(period),
  'GET /reports/stock-value': managers(period),
  'GET /reports/registers': managers(period),
  'GET /reports/staff': managers(period),

  'GET /sync/changes': staff(inStore),
  'GET /sync/catalogue': staff(inStore),
  'PUT /tills/:id': staff(() => ({ id: randomUUID() })),
  'POST /refused-items': staff((r) => ({ body: refusedItem(r.shop, r.storeId, r.cashierId) })),
  'GET /refused-items': managers(inStore),
  'POST /refused-items/:id/discard': managers((r) => ({
    id: r.refusedRef,
    body: { reason: 'Rung up twice' },
  })),
};
