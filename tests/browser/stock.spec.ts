import { readFile } from 'node:fs/promises';
import { expect, scan, test } from './fixtures';

const MILK = '8690000000012';
const BREAD = '8690000000029';
const button = (page, name) => page.getByRole('button', { name });
const levelOf = async (shop, { id }) =>
  (await shop.admin.get(`/stock?storeId=${shop.storeId}&productId=${id}`))[0].quantity;

test('Acceptance 5: stock 7 with critical level 8 is listed under Critical', async ({
  page,
  shop,
  visit,
}) => {
  await shop.addProduct({ stock: '7', criticalLevel: '8' });
  await shop.addProduct({ name: 'Tea', stock: '9', criticalLevel: '8' });
  await visit('/stock');
  await page.getByRole('radio', { name: 'Critical 1' }).click();
  await expect(page.getByTestId('stock-row')).toHaveText([/Milk.*7.*Critical/]);

  const download = page.waitForEvent('download');
  await button(page, 'To order').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Milk,,,Piece,Critical,7,8,0,9,');

  await page.getByTestId('stock-row').click();
  await button(page, 'Damage').click();
  await page.getByLabel('Quantity').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByTestId('movement')).toHaveText([/Damage.*−2.*5 left/, /Opening stock.*7 left/]);
});

test("a sale on one till changes the other's Stock screen and critical count", async ({
  page,
  browser,
  shop,
  visit,
}) => {
  await shop.addProduct({ barcodes: [MILK], stock: '9', criticalLevel: '8' });
  await shop.openRegister();
  await visit('/stock');
  await expect(page.getByRole('radio', { name: 'Critical 0' })).toBeVisible();

  const till = await visit('/sale', { as: await shop.addStaff('cashier'), page: await browser.newPage() });
  await till.getByTestId('scan-input').click();
  await scan(till, MILK);
  await till.getByTestId('pay').click();
  await till.getByTestId('confirm-payment').click();
  await expect(page.getByRole('radio', { name: 'Critical 1' })).toBeVisible();
  await expect(page.getByTestId('stock-row')).toHaveText([/8\W*Critical/]);
  await till.close();
});

test('a count takes quick scans, survives a reload and an outage, and allows for later sales', async ({
  page,
  context,
  shop,
  visit,
}) => {
  const milk = await shop.addProduct({ barcodes: [MILK], stock: '12' });
  await shop.addProduct({ name: 'Bread', barcodes: [BREAD], stock: '1' });
  const session = await shop.openRegister();
  await visit('/stock/count');
  await page.getByTestId('sheet-scan').click();
  for (const code of [...Array(9).fill(MILK), BREAD, MILK]) await scan(page, code);
  const line = page.getByTestId('sheet-line').filter({ hasText: 'Milk' });
  await expect(line).toContainText('9 earlier + 1');
  await page.reload();
  await expect(line).toContainText('9 earlier + 1');
  await shop.sell(session, [[milk, '3']]);

  await context.setOffline(true);
  await button(page, 'Review 2 products').click();
  await expect(page.getByText('Saving needs the server')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('review-line').filter({ hasText: 'Milk' })).toContainText(
    /Expected 12 · counted 10[^]*becomes 7/,
  );
  await button(page, 'Save count').click();
  await expect(page).toHaveURL(/\/stock$/);
  expect(await levelOf(shop, milk)).toBe('7');
});

test('a delivery whose reply is lost is saved once, with its new price', async ({ page, shop, visit }) => {
  const milk = await shop.addProduct({ barcodes: [MILK], stock: '10' });
  await visit('/stock/receive');
  await page.getByTestId('sheet-scan').click();
  await scan(page, MILK);
  await page.getByTestId('sheet-line').getByText('Milk').click();
  await page.getByLabel('Quantity').fill('24');
  await page.getByLabel('New price').fill('27,50');
  await button(page, 'Done').click();
  await button(page, 'Review 1 product').click();
  await expect(page.getByTestId('review-line')).toContainText('Price ₺25.00 → ₺27.50');

  await page.route('**/stock/deliveries', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save delivery').click();
  await expect(page.getByTestId('unconfirmed')).toBeAttached();
  await page.reload();
  await button(page, 'Send again').click();
  await expect(page).toHaveURL(/\/stock$/);
  expect(await levelOf(shop, milk)).toBe('34');
  expect((await shop.admin.get(`/products/${milk.id}`)).salePrice).toBe('27.50');
});
