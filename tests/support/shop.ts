import { randomUUID } from 'node:crypto';
import { buildApp } from '@/api/app';
import { loadTokens } from '@/api/auth/tokens';
import { openDatabase } from '@/api/db/open';
import { moneyText } from '@/domain/money';
import { priceSale } from '@/domain/totals';
import { readMoney, readQuantity } from '@/domain/typed-number';
import { scratchDatabase } from './database';

export const PASSWORD = 'correct horse battery';

/** Calls the API as one user, in wire format. `send` gives the whole reply; the verbs give `data` or throw. */
export function clientOf(app, token) {
  async function send(method, path, payload?, headers = {}) {
    const bearer = await token();
    const reply = await app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: { ...(bearer && { authorization: `Bearer ${bearer}` }), ...headers },
    });
    return { status: reply.statusCode, ...reply.json() };
  }
  const verb = (method) => async (path, payload?) => {
    const { status, data, error } = await send(method, path, payload);
    if (error)
      throw Object.assign(new Error(`${method} ${path}: ${error.message}`), { status, code: error.code });
    return data;
  };
  return { send, get: verb('GET'), post: verb('POST'), put: verb('PUT'), delete: verb('DELETE') };
}

/** The real routes on an empty database. Without `now`, the clock is the real one. */
export async function startServer({
  now = undefined,
  location = undefined,
  delivery = undefined,
  log = undefined,
} = {}) {
  const scratch = location ? { location, drop: async () => {} } : await scratchDatabase();
  let source = Date.now;
  const clock = () => source();
  const freezeAt = (time) => void (source = () => time);
  if (now) freezeAt(Date.parse(now));
  const database = await openDatabase(scratch.location, clock);
  const tokens = await loadTokens(database, clock);
  const app = await buildApp({
    database,
    clock,
    tokens,
    delivery,
    fastify: { logger: { level: 'error', stream: log } },
  });
  return {
    app,
    database,
    clock,
    tokens,
    setTime: (time) => freezeAt(new Date(time).getTime()),
    advance: (milliseconds) => freezeAt(clock() + milliseconds),
    followClock: (other) => void (source = other),
    anonymous: clientOf(app, () => undefined),
    withToken: (token) => clientOf(app, () => token),
    /** Its token is always fresh, so that a test can move the clock by days. */
    as: (user) => ({ ...clientOf(app, () => tokens.issue(user.id)), user }),
    async close() {
      app.server.close().closeAllConnections();
      await app.close();
      await database.close();
      await scratch.drop();
    },
  };
}

/** Sets a business up on a started server, with one store, and adds shorthands for common steps. */
export async function setUpShop(server, { timeZone = 'Europe/Istanbul' } = {}) {
  const { user } = await server.anonymous.post('/auth/setup', {
    businessName: 'Test Market',
    storeName: 'Store A',
    displayName: 'Test Admin',
    email: 'admin@example.com',
    password: PASSWORD,
    timeZone,
  });
  const admin = server.as(user);
  const [storeId] = user.storeIds;
  let staffCount = 0;

  /** Lines are [product, quantity?, lineDiscount?]. It is paid in exact cash unless `extra` says otherwise. */
  function saleBody(session, entries, extra = {}) {
    const lines = entries.map(([product, quantity = '1', lineDiscount]) => ({
      productId: product.id,
      quantity,
      unitPrice: product.salePrice,
      lineDiscount,
    }));
    const exactTotal = () =>
      priceSale(
        lines.map((line) => ({
          quantity: readQuantity(line.quantity, 'kg'),
          unitPrice: readMoney(line.unitPrice),
          lineDiscount: readMoney(line.lineDiscount ?? '0'),
        })),
        readMoney(extra.cartDiscount ?? '0'),
      ).total;
    const payments = extra.payments ?? [{ method: 'cash', amount: moneyText(exactTotal()) }];
    return {
      clientRef: randomUUID(),
      storeId: session.storeId,
      sessionId: session.id,
      lines,
      payments,
      ...extra,
    };
  }

  return {
    ...server,
    admin,
    storeId,
    saleBody,
    addStore: (name = 'Store B') => admin.post('/stores', { name }),
    /** A signed-in client whose `user.email` and PASSWORD also work on the sign-in screen. */
    async addStaff(role, storeIds = [storeId]) {
      const number = ++staffCount;
      const email = `${role}${number}@example.com`;
      const { inviteCode } = await admin.post('/staff', {
        displayName: `Test ${role} ${number}`,
        email,
        role,
        storeIds,
      });
      return server.as(
        (await server.anonymous.post('/auth/accept-invite', { inviteCode, password: PASSWORD })).user,
      );
    },
    addProduct: ({ stock = undefined, ...fields } = {}) =>
      admin.post('/products', {
        name: 'Milk',
        barcodes: [],
        unit: 'piece',
        salePrice: '25.00',
        openingStock: stock === undefined ? [] : [{ storeId, quantity: stock }],
        ...fields,
      }),
    openRegister: (openingFloat = '0.00', by = admin, inStore = storeId) =>
      by.post('/registers/open', { storeId: inStore, openingFloat }),
    sell: (session, entries, { by = admin, ...extra } = {}) =>
      by.post('/sales', saleBody(session, entries, extra)),
  };
}
