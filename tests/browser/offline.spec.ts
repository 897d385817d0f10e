import { writeFileSync } from 'node:fs';
import bwip from 'bwip-js';
import { DAY, HOUR } from '@/domain/day';
import { cameraFrame, y4mOf } from '@/tests/support/barcodes';
import { chromiumOptions } from '@/tests/support/chromium';
import { expect } from './fixtures';
import {
  banner,
  button,
  confirm,
  MILK,
  scanMilk,
  sellMilk,
  test,
  untilCopySaved,
  untilInstalled,
  untilSent,
} from './outage';

test.use({ serviceWorkers: 'allow' });

const levels = (shop) => shop.admin.get(`/stock?storeId=${shop.storeId}`);

test('Acceptance 10: two sales made offline, with a reload between them, are each stored once', async ({
  shop,
  visit,
  context,
}) => {
  await shop.addProduct({ barcodes: [MILK], stock: '10' });
  await shop.openRegister();
  const page = await visit('/sale', { as: await shop.addStaff('cashier') });
  await untilInstalled(page);
  await untilCopySaved(page, MILK);

  // The browser's own switch can let a request through during a reload.
  shop.goDown();
  await context.setOffline(true);
  await sellMilk(page);
  await expect(banner(page)).toContainText('Offline – 1 item waiting');
  await page.reload();
  await sellMilk(page);
  await expect(banner(page)).toContainText('Offline – 2 items waiting');
  expect(await shop.admin.get('/sales')).toEqual([]);

  shop.comeBack();
  await context.setOffline(false);
  await untilSent(page);
  expect(await shop.admin.get('/sales')).toHaveLength(2);
  expect(await levels(shop)).toMatchObject([{ quantity: '8' }]);
});

test('a till whose clock is a day fast starts from cold with no server, and trades', async ({
  shop,
  visit,
  playwright,
  page: blank,
}) => {
  test.slow();
  await shop.addProduct({ barcodes: [MILK], stock: '10' });
  await shop.admin.post('/customers', { name: 'Test Customer', creditLimit: '30.00' });
  const [profile, video] = ['profile', 'camera.y4m'].map((name) => test.info().outputPath(name));
  const label = await bwip.toBuffer({
    bcid: 'ean13',
    text: MILK,
    scale: 3,
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
  writeFileSync(video, y4mOf([await cameraFrame(blank, label)]));
  async function startBrowser() {
    const flags = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
    const browser = await playwright.chromium.launchPersistentContext(profile, chromiumOptions(flags));
    await browser.clock.setSystemTime(Date.now() + DAY);
    return browser;
  }

  let browser = await startBrowser();
  let page = await visit('/summary', { page: await browser.newPage() });
  await untilInstalled(page);
  await untilCopySaved(page, MILK);
  await untilCopySaved(page, 'byMethod');
  const devTools = await browser.newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await browser.close();

  shop.goDown();
  browser = await startBrowser();
  page = await browser.newPage();
  await page.goto(`${shop.url}/summary`);
  await expect(page.getByTestId('stale')).toBeVisible();
  await page.goto(`${shop.url}/register/open`);
  await page.getByLabel('Opening float').fill('200');
  await page.getByTestId('open-register').click();

  await sellMilk(page, { onCredit: true });
  await scanMilk(page);
  await confirm(page, { onCredit: true });
  await expect(page.getByText('Credit limit exceeded', { exact: true })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: /^Exact cash/ }).click();
  await page.getByTestId('print-receipt').click();
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /K1-0002[^]*Milk/);

  await browser.grantPermissions(['camera']);
  await page.reload();
  await expect(page.getByTestId('cart-line')).toContainText('Milk', { timeout: 60_000 });
  await page.goto(`${shop.url}/products`);
  await expect(page.getByTestId('stale')).toBeVisible();
  await page.goto(`${shop.url}/customers/new`);
  await page.getByRole('textbox', { name: 'Name' }).fill('Second Customer');
  await button(page, 'Save').click();
  await expect(page.getByTestId('form-failure')).toContainText("Can't reach server");
  await expect(banner(page)).toContainText('Offline – 3 items waiting');

  // The server's clock is ahead by now, so it would not hide a sale that was dated tomorrow.
  shop.followClock(() => Date.now() + 2 * DAY);
  shop.comeBack();
  await untilSent(page);
  await button(page, 'Save').click();
  await expect.poll(() => shop.admin.get('/customers')).toHaveLength(2);
  await browser.close();
  const sales = await shop.database.read((db) => db.selectFrom('sales').select('createdAt').execute());
  expect(sales.map(({ createdAt }) => Math.abs(createdAt - Date.now()) < HOUR)).toEqual([true, true]);
  expect(await levels(shop)).toMatchObject([{ quantity: '8' }]);
  expect((await shop.admin.get(`/registers/current?storeId=${shop.storeId}`)).expectedCash).toBe('225.00');
});

test('a new version waits for the sale in hand, then takes over by itself', async ({ shop, visit, page }) => {
  await shop.addProduct({ barcodes: [MILK] });
  await shop.openRegister();
  await page.clock.install();
  // Chromium refuses a lock that falls due during printing. Here it refuses the first of each kind.
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    const refusedModes = new Set();
    navigator.locks.request = async (name, options, use) => {
      if (refusedModes.has(options.mode)) return request(name, options, use);
      refusedModes.add(options.mode);
      throw new Error('The provided callback is no longer runnable.');
    };
  });
  await visit('/sale');
  await untilInstalled(page);
  await scanMilk(page);
  const isWaiting = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  const nextVersion = page.locator('meta[name=next]');

  shop.goDown();
  await expect(banner(page)).toBeVisible();
  shop.upgrade();
  shop.comeBack();
  await expect.poll(isWaiting, { timeout: 45_000 }).toBe(true);
  await page.clock.fastForward('05:00');
  await page.clock.runFor(4000);
  await confirm(page);
  await page.getByTestId('new-sale').click();
  expect([await isWaiting(), await nextVersion.count()]).toEqual([true, 0]);

  await expect.poll(() => shop.admin.get('/sales')).toHaveLength(1);
  await page.clock.fastForward('01:00');
  await expect(nextVersion).toHaveCount(1, { timeout: 45_000 });
  await scanMilk(page);
});
