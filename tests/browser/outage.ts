import { once } from 'node:events';
import { mkdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { backUpAs } from '@/api/backups/back-up';
import { restore } from '@/api/backups/restore';
import { serveWebApp } from '@/api/web';
import { PASSWORD, startServer } from '@/tests/support/shop';
import { test as base, expect, scan } from './fixtures';

export const MILK = '8690000000012';
const WEB = path.resolve('dist/web');

/** The next release differs by a tag in its page, which its service worker therefore fetches again. */
function nextRelease(url) {
  const built = (name) => readFileSync(path.join(WEB, name), 'utf8');
  if (url === '/sw.js')
    return ['text/javascript', built('sw.js').replace(/(url:"index.html",revision:")/, '$1next')];
  if (url === '/index.html')
    return ['text/html', built('index.html').replace('<head>', '<head><meta name="next">')];
}

export const test = base.extend({
  /** A server on a real file, behind an address that outlives it, so that it can go away, upgrade or be restored. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide, { outputDir }) => {
    mkdirSync(outputDir, { recursive: true });
    const [file, backup] = ['shop.db', 'backup.db'].map((name) => path.join(outputDir, name));
    const sockets = new Set();
    let [running, up, upgraded] = [undefined, true, false];

    async function start() {
      running = await startServer({ location: { file } });
      await serveWebApp(running.app, WEB);
      await running.app.ready();
      return running;
    }
    function setUp(value) {
      up = value;
      if (!up) for (const socket of sockets) socket.destroy();
    }

    const door = createServer((request, response) => {
      const [type, body] = (upgraded && nextRelease(request.url.split('?')[0])) || [];
      if (body) response.setHeader('content-type', type).end(body);
      else running.app.server.emit('request', request, response);
    });
    door.on('upgrade', (...handshake) => running.app.server.emit('upgrade', ...handshake));
    door.on('connection', (socket) => (up ? sockets.add(socket) : socket.destroy()));
    const first = await start();
    await once(door.listen(0, '127.0.0.1'), 'listening');

    await provide({
      ...first,
      url: `http://127.0.0.1:${door.address().port}`,
      goDown: () => setUp(false),
      comeBack: () => setUp(true),
      upgrade: () => (upgraded = true),
      backUp: () => backUpAs(file, backup),
      /** Returns the server that then runs. */
      async restore() {
        await running.close();
        await restore(file, backup);
        return start();
      },
    });
    setUp(false);
    door.close();
    await running.close();
  },
});

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const banner = (page) => page.getByTestId('offline-banner');

export async function untilInstalled(page) {
  await expect
    .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)), { timeout: 45_000 })
    .toBe(true);
}

/** Copies of the server's data are written to the device a moment after they are shown. */
export async function untilCopySaved(page, text) {
  const readAll = () =>
    new Promise((resolve) => {
      const opening = indexedDB.open('keyval-store');
      // Creating it before the app does would leave it with no store.
      opening.onupgradeneeded = () => opening.transaction.abort();
      opening.onerror = () => resolve('');
      opening.onsuccess = ({ target: { result } }) => {
        result.transaction('keyval').objectStore('keyval').getAll().onsuccess = ({ target }) =>
          resolve(target.result.join());
      };
    });
  await expect.poll(() => page.evaluate(readAll)).toContain(text);
}

/** The back-off can hold a till for 15 seconds. */
export const untilSent = (page) => expect(banner(page)).toHaveCount(0, { timeout: 45_000 });

export async function scanMilk(page) {
  await expect(page.getByTestId('scan-input')).toBeVisible();
  await scan(page, MILK);
  await expect(page.getByTestId('cart-total')).toHaveText('₺25.00');
}

export async function confirm(page, { onCredit = false } = {}) {
  await page.getByTestId('pay').click();
  if (onCredit) {
    await page.getByTestId('method-credit').click();
    await page.getByRole('radio', { name: /Test Customer/ }).click();
  }
  await page.getByTestId('confirm-payment').click();
}

export async function sellMilk(page, options = {}) {
  await scanMilk(page);
  await confirm(page, options);
  await page.getByTestId('new-sale').click();
}

export async function signIn(page, { user }) {
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

export async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog').or(page.getByRole('alertdialog')), 'Sign out').click();
}
