import { PASSWORD } from '@/tests/support/shop';
import { expect, PHONE, test } from './fixtures';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const dialog = (page, name) => page.getByRole('dialog', { name });

async function fill(within, fields) {
  for (const [label, text] of Object.entries(fields)) await within.getByLabel(label).fill(text);
}

async function signIn(page, email, password = PASSWORD) {
  await fill(page, { Email: email, Password: password });
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test.describe('on a new server', () => {
  test.use({ timezoneId: 'Europe/Berlin', permissions: ['clipboard-read', 'clipboard-write'] });

  test('a newcomer sets up and invites a colleague, who waits for a store', async ({ page, browser }) => {
    await page.goto('/');
    await expect(page.getByLabel('Time zone')).toHaveValue('Europe/Berlin');
    await expect(page.getByLabel('Set-up code')).toHaveCount(0);
    await fill(page, {
      'Business name': 'Corner Shop',
      'First store': 'Harbour',
      Currency: 'eur',
      'Your name': 'Shop Owner',
      Email: 'owner@example.com',
      Password: 'short',
    });
    await button(page, 'Create business').click();
    await expect(page.getByLabel('Password')).toHaveAttribute('aria-invalid', 'true');
    await fill(page, { Password: PASSWORD });
    await button(page, 'Create business').click();
    await page.getByTestId('store-option').click();
    await expect(page.getByTestId('home-total')).toHaveText('Register closed');

    await page.getByText('Invite your staff').click();
    await button(page, 'Invite').click();
    await fill(dialog(page, 'Invite a staff member'), { Name: 'New Cashier', Email: 'new@example.com' });
    await page.getByRole('checkbox', { name: 'Harbour' }).click();
    await button(page, 'Create invitation').click();
    // A shop's network is often plain HTTP, where copying is hardest.
    await page.evaluate(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
    await button(page, 'Copy link').click();
    await expect(button(page, 'Copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());
    await expect(page.getByTestId('invitation-link')).toHaveText(link);
    await button(page, 'Done').click();
    await expect(page.getByText('Invited', { exact: true })).toBeVisible();

    const phone = await browser.newPage({ viewport: PHONE });
    await phone.goto(link);
    await fill(phone, { Password: PASSWORD });
    await button(phone, 'Accept invitation').click();
    await expect(phone.getByText('No store assigned, ask your admin')).toBeVisible();

    await page.getByText('New Cashier').click();
    await page.getByRole('checkbox', { name: 'Harbour' }).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(phone, 'Check again').click();
    await phone.getByTestId('store-option').click();
    await expect(button(phone, 'Open register')).toBeVisible();

    await page.getByText('New Cashier').click();
    await button(page, 'Deactivate').click();
    await button(dialog(page, 'Deactivate New Cashier?'), 'Deactivate').click();
    await expect(button(phone, 'Sign in')).toBeVisible();
    await phone.close();
  });
});

test('sign-in shows refusals, and leads to a live Home that works offline', async ({
  page,
  context,
  shop,
}) => {
  await shop.addStore();
  const milk = await shop.addProduct({ stock: '10', criticalLevel: '8' });
  const session = await shop.openRegister();
  await page.goto('/');
  await signIn(page, 'admin@example.com', 'not the password');
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await context.setOffline(true);
  await signIn(page, 'admin@example.com');
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await context.setOffline(false);
  await signIn(page, 'admin@example.com');

  await page.getByTestId('store-option').filter({ hasText: 'Store A' }).click();
  await expect(page.getByTestId('home-total')).toHaveText('₺0.00');
  await shop.sell(session, [[milk, '3']]);
  await expect(page.getByTestId('home-total')).toHaveText('₺75.00');
  await expect(page.getByTestId('home-sales-count')).toHaveText('1');
  await expect(page.getByTestId('home-critical')).toHaveText('1');

  await context.setOffline(true);
  await button(page, 'Store A, switch store').click();
  await expect(page.getByTestId('store-option')).toHaveCount(2);
  await page.getByTestId('store-option').filter({ hasText: 'Store A' }).click();
  await expect(page.getByTestId('home-total')).toHaveText('₺75.00');
  await context.setOffline(false);

  await page.goto('/sign-in');
  await button(page, 'Sign out').click();
  await button(dialog(page, 'Sign out of this device?'), 'Sign out').click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(button(page, 'Giriş yap')).toBeVisible();
});

test("Acceptance 9: a cashier's menu lacks Staff, Product edit and Reports, and the server refuses them", async ({
  page,
  shop,
  visit,
}) => {
  const cashier = await shop.addStaff('cashier');
  const milk = await shop.addProduct();
  await visit('/', { as: cashier });
  await expect(page.getByRole('navigation').locator('[data-testid^=nav-]')).toHaveText(
    [
      'Home',
      'Sale',
      'Stock',
      'Daily summary',
      'Products',
      'Customers',
      'Income/Expense',
      'History',
      'Settings',
    ].map((name) => new RegExp(`${name}$`)),
  );

  await page.setViewportSize(PHONE);
  await page.getByTestId('nav-more').click();
  await expect(page.getByTestId('more-products')).toBeVisible();
  await expect(page.getByText(/^(Staff|Reports|Audit log)$/)).toHaveCount(0);
  await page.getByTestId('more-products').click();
  await expect(page.getByText('Milk')).toBeVisible();
  await expect(page.getByRole('button', { name: /add|new product/i })).toHaveCount(0);
  for (const route of ['/staff', '/audit', '/reports', '/products/new', `/products/${milk.id}`]) {
    await page.goto(route);
    await expect(page).toHaveURL('/');
  }

  async function headersOf({ user }) {
    const { accessToken } = await shop.anonymous.post('/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    return { authorization: `Bearer ${accessToken}` };
  }
  const headers = await headersOf(cashier);
  const replies = [
    await page.request.get('/api/staff', { headers }),
    await page.request.put(`/api/products/${milk.id}`, { headers, data: { salePrice: '1.00' } }),
    await page.request.get('/api/reports/daily/records?figure=grossProfit&date=2026-03-10', { headers }),
  ];
  expect(replies.map((reply) => reply.status())).toEqual([403, 403, 403]);

  const manager = await shop.addStaff('manager');
  const managerHeaders = await headersOf(manager);
  for (const report of ['sales-by-day', 'top-products', 'stock-value', 'registers', 'staff']) {
    const address = `/api/reports/${report}?from=2026-03-01&to=2026-03-10&storeId=${shop.storeId}`;
    expect((await page.request.get(address, { headers })).status()).toBe(403);
    expect((await page.request.get(address, { headers: managerHeaders })).status()).toBe(200);
  }
  await visit('/more', { as: manager });
  await page.getByTestId('more-reports').click();
  await expect(page.getByText('No sales in this period')).toBeVisible();
});

test('an admin changes settings, stores and their password, and the audit log shows it', async ({
  page,
  shop,
  visit,
}) => {
  await visit('/settings');
  await fill(page, { 'Receipt footer': 'Thank you', Currency: 'EUR' });
  await button(page, 'Add store').click();
  await fill(page, { 'Store name': 'Harbour' });
  await button(dialog(page, 'Add store'), 'Save').click();
  await expect(page.getByTestId('store-row')).toHaveText([/Store A/, /Harbour/]);
  await page.getByRole('checkbox', { name: '21' }).click();
  await page.getByTestId('save-business').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await shop.admin.get('/business')).toMatchObject({
    currency: 'EUR',
    receiptFooter: 'Thank you',
    scalePrefixes: ['21', '27', '28'],
  });

  await button(page, 'Change password').click();
  await fill(page, { 'Current password': PASSWORD, 'New password': 'another long password' });
  await button(dialog(page, 'Change password'), 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  // The access token lapses, so the next screen depends on the refresh token that the change gave.
  shop.advance(20 * 60_000);

  await page.getByTestId('nav-audit').click();
  await expect(page.getByTestId('audit-entry')).toHaveCount(3);
  await page.getByRole('radio', { name: 'Settings' }).click();
  await expect(page.getByTestId('audit-entry')).toHaveText([
    /Test Admin.*Currency: TRY → EUR.*Receipt footer: None → Thank you/,
  ]);

  await page.getByTestId('nav-settings').click();
  await page.getByTestId('store-row').first().click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(dialog(page, 'Edit store'), 'Save').click();
  await expect(page.getByTestId('store-option')).toHaveText([/Harbour/]);
});
