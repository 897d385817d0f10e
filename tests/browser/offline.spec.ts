import { expect, scan, test } from './fixtures';

const MILK = '8690000000012';

async function sellMilk(page) {
  await expect(page.getByTestId('scan-input')).toBeVisible();
  await scan(page, MILK);
  await expect(page.getByTestId('cart-total')).toHaveText('₺25.00');
  await page.getByTestId('pay').click();
  await page.getByTestId('confirm-payment').click();
  await page.getByTestId('new-sale').click();
}

test.use({ serviceWorkers: 'allow' });

test('Acceptance 10: two sales made offline, with a reload between them, are each stored once', async ({
  shop,
  visit,
  context,
}) => {
  await shop.addProduct({ barcodes: [MILK], stock: '10' });
  await shop.openRegister();
  const page = await visit('/sale', { as: await shop.addStaff('cashier') });
  const banner = page.getByTestId('offline-banner');
  await expect(page.getByTestId('scan-input')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)), { timeout: 45_000 })
    .toBe(true);

  await context.setOffline(true);
  await sellMilk(page);
  await expect(banner).toContainText('Offline – 1 item waiting');
  await page.reload();
  await sellMilk(page);
  await expect(banner).toContainText('Offline – 2 items waiting');
  expect(await shop.admin.get('/sales')).toEqual([]);

  await context.setOffline(false);
  await expect(banner).toContainText('0 items waiting', { timeout: 45_000 });
  await expect(banner).toHaveCount(0);
  expect(await shop.admin.get('/sales')).toHaveLength(2);
  expect(await shop.admin.get(`/stock?storeId=${shop.storeId}`)).toMatchObject([{ quantity: '8' }]);
});
