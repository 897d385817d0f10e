import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROUTES } from '@/api/routes';
import { setUpShop, startServer } from '@/tests/support/shop';
import { EXPECTATIONS, NOW } from './expectations';
import { COST_PRICE, makeRecords } from './records';

const ENDPOINTS = new Map(ROUTES.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]));
const STORE_TABLES = [
  'sales',
  'refunds',
  'payments',
  'cashEntries',
  'stockMovements',
  'registerSessions',
  'refusedItems',
];

let shop, callers, cashierElsewhere;

beforeAll(async () => {
  shop = await setUpShop(await startServer({ now: NOW }));
  const [cashier, manager] = [await shop.addStaff('cashier'), await shop.addStaff('manager')];
  callers = { nobody: shop.anonymous, cashier, manager, admin: shop.admin };
  cashierElsewhere = await shop.addStaff('cashier', [(await shop.addStore()).id]);
});
afterAll(() => shop.close());

async function prepare(name) {
  const { own, foreign, shared } = await makeRecords(shop, callers.cashier, cashierElsewhere);
  const cashierId = callers.cashier.user.id;
  return { own, foreign, request: await EXPECTATIONS[name].request({ shop, cashierId, ...own, ...shared }) };
}

function send(role, name, { id, query, body, file }) {
  const [method, path] = name.split(' ');
  const address = `${path.replace(':id', id)}?${new URLSearchParams(query)}`;
  if (!file) return callers[role].send(method, address, body);
  return callers[role].send(method, address, Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });
}

/** The request with each of its store's ids swapped for the other store's, singly and then all together. */
function withForeignIds(request, own, foreign) {
  const text = JSON.stringify(request);
  const keys = Object.keys(own).filter((key) => text.includes(own[key]));
  return [...keys.map((key) => [key]), ...(keys.length > 1 ? [keys] : [])].map((swapped) => ({
    swapped,
    request: JSON.parse(swapped.reduce((result, key) => result.replaceAll(own[key], foreign[key]), text)),
  }));
}

const contentsOf = (storeId) =>
  shop.database.read(async (db) => {
    const rows = [];
    for (const table of STORE_TABLES) {
      rows.push(...(await db.selectFrom(table).selectAll().where('storeId', '=', storeId).execute()));
    }
    return rows.map((row) => JSON.stringify(row)).sort();
  });

function expectNoSecrets(role, reply, foreign) {
  const text = JSON.stringify(reply);
  if (role === 'admin') return;
  for (const [key, id] of Object.entries(foreign))
    expect(text, `${role} sees another ${key}`).not.toContain(id);
  if (role !== 'cashier') return;
  expect(text).not.toMatch(/"\w*(cost|profit|margin)\w*":(?!null)/i);
  expect(text).not.toContain(`"${COST_PRICE}"`);
  expect(text).not.toMatch(new RegExp(`[[,:]${COST_PRICE.replace('.', '')}[\\],}]`));
}

test('every route has a stated permission, and every stated route exists', () => {
  expect(Object.keys(EXPECTATIONS).sort()).toEqual([...ENDPOINTS.keys()].sort());
});

describe.each(Object.entries(EXPECTATIONS))('%s', (name, { callers: allowed, status = 200 }) => {
  test(`is open only to: ${allowed.join(', ')}`, async () => {
    let prepared;
    for (const role of Object.keys(callers)) {
      prepared ??= await prepare(name);
      const reply = await send(role, name, prepared.request);
      const expected = allowed.includes(role) ? status : role === 'nobody' ? 401 : 403;
      expect(reply.status, `${role}: ${reply.error?.message}`).toBe(expected);
      expectNoSecrets(role, reply, prepared.foreign);
      if (allowed.includes(role)) prepared = undefined;
    }
  });

  test("neither shows nor changes another store's records", async () => {
    const { own, foreign, request } = await prepare(name);
    const { query, body } = ENDPOINTS.get(name);
    for (const field of ['storeId', 'sessionId']) {
      if (query?.shape?.[field] ?? body?.shape?.[field]) {
        expect(JSON.stringify(request), `the stated request lacks its ${field}`).toContain(own[field]);
      }
    }

    const before = await contentsOf(foreign.storeId);
    for (const role of ['cashier', 'manager']) {
      for (const attempt of withForeignIds(request, own, foreign)) {
        const reply = await send(role, name, attempt.request);
        // A line is looked for only within the sale that the caller named.
        const refusals = attempt.swapped.join() === 'lineId' ? [403, 422] : [403, 404];
        expect(refusals, `${role} with another ${attempt.swapped}: ${reply.error?.message}`).toContain(
          reply.status,
        );
        expectNoSecrets(role, reply, foreign);
      }
      if (request.query?.storeId) {
        const { storeId: _, ...anyStore } = request.query;
        expectNoSecrets(role, await send(role, name, { ...request, query: anyStore }), foreign);
      }
    }
    expect(await contentsOf(foreign.storeId)).toEqual(before);
  });
});

test("a cashier cannot open the records behind the day's cost or profit", async () => {
  for (const figure of ['costOfGoods', 'grossProfit']) {
    const request = { query: { storeId: shop.storeId, date: NOW.slice(0, 10), figure } };
    expect((await send('manager', 'GET /reports/daily/records', request)).status).toBe(200);
    expect((await send('cashier', 'GET /reports/daily/records', request)).status).toBe(403);
  }
});

test("no read shows a cashier a colleague's sale", async () => {
  const reads = Object.keys(EXPECTATIONS).filter((name) => name.startsWith('GET'));
  const { own, shared } = await makeRecords(shop, callers.manager, cashierElsewhere);
  for (const name of reads) {
    const reply = await send('cashier', name, await EXPECTATIONS[name].request({ shop, ...own, ...shared }));
    expect(JSON.stringify(reply), name).not.toContain(own.saleId);
  }
});
