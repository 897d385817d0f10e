import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { till } from '@/services/device';
import { chooseServerAddress } from '@/stores/account';
import { serverCache } from '@/stores/server-cache';
import { addressOf, routesInApp } from '@/tests/support/routes';

jest.mock('@/services/scanner/sound', () => ({ playSound: async () => undefined }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('@/services/storage/vault', () => ({
  vault: jest.requireActual('@/tests/support/device').memoryStore(),
}));
jest.mock('@/services/storage/bulk', () => ({
  bulkStore: jest.requireActual('@/tests/support/device').memoryStore(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: false, status: 'denied' }) },
}));

// The first route to be shown compiles the whole app.
jest.setTimeout(180_000);

/** Something that each route shows once its data has arrived. */
const SIGNED_IN = {
  '/': '₺1,235,035.00',
  '/+not-found': 'There is no such page',
  '/audit': 'Çay 500 g',
  '/cash': 'Temizlik',
  '/categories': '5 products',
  '/customers': '₺1,219,000.00',
  '/customers/[id]': 'K9-0002',
  '/customers/[id]/edit': 'Tax number',
  '/customers/new': 'Tax number',
  '/history': 'K9-0003',
  '/history/[saleId]': 'Domates',
  '/labels': 'No products picked',
  '/more': 'Audit log',
  '/pick-store': '2 stores',
  '/products': 'Domates',
  '/products/[id]': '2900000000049',
  '/products/import': 'Choose file',
  '/products/new': 'Stock in Store A',
  '/queue': 'K9-0005',
  '/register/close': '₺15,440.00',
  '/register/open': 'The cart is empty',
  '/reports': '₺1,234,900.00',
  '/sale': 'The cart is empty',
  '/settings': 'Organize Sanayi',
  '/staff': 'Test cashier 1',
  '/stock': 'Domates',
  '/stock/[productId]': 'K9-0001',
  '/stock/count': 'Scan what is on the shelf',
  '/stock/receive': 'Scan what arrived',
  '/summary': '₺1,234,900.00',
};
const SIGNED_OUT = {
  '/invite': 'Accept invitation',
  '/setup': 'I have an invitation',
  '/sign-in': 'I have an invitation',
};

let backend;
let shop;

beforeAll(async () => {
  backend = fork('tests/phone/backend.ts', { execArgv: ['--import', 'tsx'] });
  [shop] = await once(backend, 'message');
  const waiting = [];
  backend.on('message', (reply) => waiting[reply.id](reply));
  globalThis.fetch = async (url, { method, headers, body }) => {
    const reply = await new Promise((resolve) =>
      backend.send({ id: waiting.push(resolve) - 1, url, init: { method, headers, body } }),
    );
    const { status, text } = reply;
    return { ok: status < 300, status, headers: new Map(reply.headers), json: async () => JSON.parse(text) };
  };
  globalThis.WebSocket = class {
    close() {}
  };
  await chooseServerAddress('http://stand-in');
});

afterAll(() => {
  till.stop();
  serverCache.clear();
  backend.disconnect();
});

async function expectToShow(route, text) {
  renderRouter('app', { initialUrl: addressOf(route, shop.ids) });
  // The router's helper fakes the timers, so the wait for the backend has to use real ones.
  const found = () => screen.queryAllByText(text, { exact: false, includeHiddenElements: true });
  const giveUpAt = jest.getRealSystemTime() + 30_000;
  do {
    await act(async () => {
      await pause(10);
      jest.advanceTimersByTime(1);
    });
  } while (found().length === 0 && jest.getRealSystemTime() < giveUpAt);
  expect(found()).not.toHaveLength(0);
}

test('every route is listed here', () => {
  expect(Object.keys({ ...SIGNED_IN, ...SIGNED_OUT }).sort()).toEqual(routesInApp());
});

describe('signed out', () => {
  test.each(Object.entries(SIGNED_OUT))('%s shows "%s"', expectToShow);
});

describe('signed in', () => {
  beforeAll(async () => {
    await till.signIn(shop.credentials);
    await till.chooseStore(shop.storeId);
    await till.replica.pull();
  });
  test.each(Object.entries(SIGNED_IN))('%s shows "%s"', expectToShow);
});
