import { HOUR } from '@/domain/day';
import { expect } from './fixtures';
import {
  banner,
  button,
  confirm,
  MILK,
  scanMilk,
  sellMilk,
  signIn,
  signOut,
  test,
  untilCopySaved,
  untilSent,
} from './outage';

const item = (page, text) => page.getByTestId('queue-item').filter({ hasText: text });
const attention = (page) => page.getByTestId('attention-banner');

async function changeUser(page, next) {
  await signOut(page);
  await signIn(page, next);
  await page.getByTestId('store-option').filter({ hasText: 'Store A' }).click();
}

test('refused sales wait for a manager, who resends one, changes one and discards one', async ({
  shop,
  visit,
  page,
}) => {
  test.slow();
  await shop.addProduct({ barcodes: [MILK], stock: '10' });
  const customer = await shop.admin.post('/customers', { name: 'Test Customer' });
  const setLimit = (creditLimit) =>
    shop.admin.put(`/customers/${customer.id}`, { name: customer.name, creditLimit });
  await shop.openRegister();
  const [cashier, manager] = [await shop.addStaff('cashier'), await shop.addStaff('manager')];
  // As over plain HTTP.
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await visit('/sale', { as: cashier });

  await page.evaluate(() => {
    const look = () => (window.sawBanner ||= Boolean(document.querySelector('[data-testid=offline-banner]')));
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
  });
  await sellMilk(page);
  await expect.poll(() => shop.admin.get('/sales')).toHaveLength(1);
  expect(await page.evaluate(() => window.sawBanner)).toBe(false);

  shop.goDown();
  for (let count = 0; count < 3; count++) await sellMilk(page, { onCredit: true });
  await sellMilk(page);
  await banner(page).click();
  await expect(item(page, 'Waiting')).toHaveCount(4);
  await button(page, 'Send now').click();
  await expect(page.getByTestId('toast')).toContainText("Can't reach server");
  await setLimit('0.00');
  shop.comeBack();
  await untilSent(page);
  await page.reload();
  await expect(attention(page)).toContainText('3 items need attention');
  await item(page, 'K1-0002').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Ask a manager');
  await expect(button(sheet, 'Send again')).toHaveCount(0);
  await button(sheet, 'Close').click();

  await changeUser(page, manager);
  await button(page.getByRole('navigation'), 'Daily summary').click();
  await expect(page.getByText(/3 records · Refused by the server/)).toBeVisible();
  await attention(page).click();
  await item(page, 'K1-0002').click();
  await button(sheet, 'Change payment').click();
  await sheet.getByText('Card', { exact: true }).click();
  await button(sheet, 'Send again').click();
  await expect(sheet).toHaveCount(0);
  await item(page, 'K1-0003').click();
  await button(sheet, 'Discard').click();
  await sheet.getByLabel('Reason').fill('Goods came back');
  await button(sheet, 'Discard').click();
  await expect(sheet).toHaveCount(0);
  await setLimit('25.00');
  await item(page, 'K1-0004').click();
  await button(sheet, 'Send again').click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await expect(attention(page)).toHaveCount(0);

  const sales = await shop.admin.get('/sales');
  expect(new Set(sales.map((sale) => sale.cashierId))).toEqual(new Set([cashier.user.id]));
  expect(Object.fromEntries(sales.map((sale) => [sale.receiptNo, sale.payments[0].method]))).toEqual({
    'K1-0001': 'cash',
    'K1-0002': 'card',
    'K1-0004': 'credit',
    'K1-0005': 'cash',
  });
  expect(JSON.stringify(await shop.admin.get('/audit'))).toContain('Goods came back');
});

test('two tabs, full storage, an expired token and a change of user lose and leak nothing', async ({
  shop,
  visit,
  context,
}) => {
  test.slow();
  const milk = await shop.addProduct({ barcodes: [MILK] });
  await shop.addStore('Harbour');
  await shop.sell(await shop.openRegister(), [[milk]]);
  const cashier = await shop.addStaff('cashier');
  const page = await visit('/summary');
  await expect(page.getByText('Gross profit')).toBeVisible();
  await untilCopySaved(page, 'grossProfit');
  await page.goto('/sale');
  const tab = await context.newPage();
  await tab.goto('/sale');
  for (const each of [page, tab]) await expect(each.getByTestId('scan-input')).toBeVisible();

  shop.goDown();
  await sellMilk(tab);
  await expect(banner(page)).toContainText('Offline – 1 item waiting');
  await scanMilk(page);
  await expect(tab.getByTestId('cart-total')).toHaveText('₺25.00');
  await page.evaluate(() => {
    for (let size = 2 ** 22, index = 0; size >= 1; index++) {
      try {
        localStorage.setItem(`filler${index}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await confirm(page);
  await expect(page.getByText(/This device could not save it/)).toBeVisible();
  await expect(page.getByTestId('new-sale')).toHaveCount(0);
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await page.getByTestId('confirm-payment').click();
  await page.getByTestId('new-sale').click();
  for (const each of [page, tab]) await expect(banner(each)).toContainText('Offline – 2 items waiting');

  await signOut(page);
  await expect(button(tab, 'Sign in')).toBeVisible();
  shop.followClock(() => Date.now() + HOUR);
  shop.comeBack();
  await signIn(page, cashier);
  await page.getByTestId('store-option').click();
  await expect.poll(() => shop.admin.get('/sales'), { timeout: 45_000 }).toHaveLength(3);
  await expect(tab.getByText(cashier.user.displayName).first()).toBeVisible();
  for (const each of [page, tab]) await untilSent(each);
  expect(await shop.admin.get('/sales')).toMatchObject(Array(3).fill({ cashierId: shop.admin.user.id }));
  await expect
    .poll(() => page.evaluate((id) => localStorage.getItem(`tokens.${id}`), shop.admin.user.id))
    .toBeNull();

  await context.route('**/api/**', (route) => route.abort());
  for (const route of ['/summary', '/pick-store']) {
    await page.goto(route);
    await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
    await expect(page.getByText(/Gross profit|Harbour/)).toHaveCount(0);
  }
});

test('after a restore the till reloads its copy, and its waiting sales go once the register is open again', async ({
  shop,
  visit,
}) => {
  test.slow();
  await shop.addProduct({ barcodes: [MILK], stock: '10' });
  await shop.backUp();
  await shop.addProduct({ name: 'Bread' });
  await shop.openRegister();
  const page = await visit('/sale');
  await expect(page.getByTestId('quick-key')).toHaveCount(2);
  shop.goDown();
  await sellMilk(page);
  await sellMilk(page);

  const restored = await shop.restore();
  shop.comeBack();
  await expect(attention(page)).toContainText('2 items need attention', { timeout: 45_000 });
  await attention(page).click();
  await page.getByText('Open the register first').click();
  await page.getByLabel('Opening float').fill('100');
  await page.getByTestId('open-register').click();
  await expect(page.getByTestId('quick-key')).toHaveText([/Milk/]);
  await attention(page).click();
  await button(page, 'Send all again').click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();

  const admin = restored.as(shop.admin.user);
  expect(await admin.get(`/stock?storeId=${shop.storeId}`)).toMatchObject([{ quantity: '8' }]);
  expect((await admin.get(`/registers/current?storeId=${shop.storeId}`)).expectedCash).toBe('150.00');
});
