import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { serveWebApp } from '@/api/web';
import { PASSWORD, setUpShop, startServer } from '@/tests/support/shop';

export { expect };
export const PHONE = { width: 390, height: 844 };

/** Leaves a sign-in in the browser's storage, for the next page that it opens. */
export async function signIn(page, shop, { as = shop.admin, storeId = shop.storeId } = {}) {
  const { user, ...tokens } = await shop.anonymous.post('/auth/login', {
    email: as.user.email,
    password: PASSWORD,
  });
  await page.goto(`${shop.url}/api/health`);
  await page.evaluate(
    (entries) =>
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    { account: { user, storeId }, [`tokens.${user.id}`]: tokens },
  );
}

export const test = base.extend({
  /** The real server and the exported web app, on an empty database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startServer();
    await serveWebApp(server.app, path.resolve('dist/web'));
    const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
    await provide({ ...server, url });
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  shop: async ({ server }, provide) => provide(await setUpShop(server)),

  /** `visit('/sale', { as: cashier })` signs in, by default as the admin in the first store, and opens a route. */
  visit: async ({ page: firstPage, shop }, provide) => {
    const faults = [];
    await provide(async (route, { page = firstPage, ...who } = {}) => {
      page.on('pageerror', (error) => faults.push(error.message));
      await signIn(page, shop, who);
      await page.goto(shop.url + route);
      return page;
    });
    expect(faults).toEqual([]);
  },
});

/** Types a code as a hardware scanner does, into whatever has the focus. */
export async function scan(page, code, { delay = 0, ending = 'Enter' } = {}) {
  await page.keyboard.type(code, { delay });
  await page.keyboard.press(ending);
}
