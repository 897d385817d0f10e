import { randomUUID } from 'node:crypto';
import { dayOf } from '@/domain/day';
import { expect, PHONE, test } from './fixtures';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const choose = (page, name) => page.getByRole('dialog').getByText(name, { exact: true }).click();
const fill = (page, label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
const record = (page, text) => page.getByTestId('record').filter({ hasText: text });
const expectedCash = async (shop) =>
  (await shop.admin.get(`/registers/current?storeId=${shop.storeId}`)).expectedCash;
const level = async (shop, product) =>
  (await shop.admin.get(`/stock?storeId=${shop.storeId}&productId=${product.id}`))[0].quantity;
const CARD_AND_CASH = [
  { method: 'card', amount: '60.00' },
  { method: 'cash', amount: '50.00' },
];

async function finish(page, action) {
  await button(page.getByRole('dialog'), action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function debtor(shop, amount) {
  const { id } = await shop.admin.post('/customers', { name: 'Test Customer' });
  return shop.admin.post(`/customers/${id}/adjustments`, {
    clientRef: randomUUID(),
    amount,
    note: 'Opening debt',
  });
}

test('Acceptance 7: a cash collection of 15 leaves 25 owed and adds 15 to the drawer', async ({
  shop,
  visit,
}) => {
  const cashier = await shop.addStaff('cashier');
  await shop.openRegister('200.00', cashier);
  await debtor(shop, '40.00');
  const page = await visit('/customers', { as: cashier });
  await page.getByTestId('customer').click();
  await expect(page.getByTestId('customer-balance')).toHaveText('₺40.00');
  await expect(button(page, 'Adjust balance')).toHaveCount(0);

  await button(page, 'Take collection').click();
  await fill(page, 'Amount', '15');
  await finish(page, 'Confirm');
  await expect(page.getByTestId('ledger-entry').first()).toContainText('Balance ₺25.00');
  await expect(page.getByTestId('customer-balance')).toHaveText('₺25.00');
  expect(await expectedCash(shop)).toBe('215.00');
});

test('Acceptance 12: a void restores stock, and the summary shows the refund in the original methods', async ({
  shop,
  visit,
}) => {
  const milk = await shop.addProduct({ stock: '10' });
  await shop.sell(await shop.openRegister('200.00'), [[milk, '4']], {
    receiptNo: 'K9-0001',
    payments: CARD_AND_CASH,
  });
  const page = await visit('/history', { as: await shop.addStaff('manager') });
  await fill(page, 'Find by receipt number', 'k9-0001');
  await expect(page).toHaveURL(/receiptNo=/);
  await record(page, 'K9-0001').click();
  await button(page, 'Void sale').click();
  await expect(page.getByTestId('refund-card')).toHaveText('₺60.00');
  await expect(page.getByTestId('refund-cash')).toHaveText('₺40.00');
  await button(page, 'Void and refund').click();
  await finish(page, 'Done');
  await expect(page.getByText('Voided', { exact: true })).toBeVisible();
  await expect(button(page, 'Void sale')).toHaveCount(0);
  expect(await level(shop, milk)).toBe('10');

  const today = dayOf(shop.clock(), 'Europe/Istanbul');
  const { returns } = await shop.admin.get(`/reports/daily?storeId=${shop.storeId}&date=${today}`);
  expect(returns.byMethod).toMatchObject({ card: '60.00', cash: '40.00' });
  await page.goto('/summary');
  await expect(page.getByTestId('methods-card-1')).toContainText('60.00');
  await expect(page.getByTestId('methods-cash-1')).toContainText('40.00');
});

test('a manager takes back part of a weight once, though the first reply is lost', async ({
  shop,
  visit,
}) => {
  const cheese = await shop.addProduct({ name: 'Cheese', unit: 'kg', salePrice: '100.00', stock: '5' });
  const sale = await shop.sell(await shop.openRegister('200.00'), [[cheese, '1']], {
    payments: CARD_AND_CASH,
  });
  const page = await visit(`/history/${sale.id}`);
  await button(page, 'Return items').click();
  await fill(page, 'Quantity of Cheese to return', '1,250');
  await expect(page.getByText('Only 1 kg can come back')).toBeVisible();
  await fill(page, 'Quantity of Cheese to return', '0,250');
  await expect(page.getByTestId('refund-card')).toHaveText('₺15.00');
  await expect(page.getByTestId('refund-cash')).toHaveText('₺10.00');

  await page.route('**/return', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Return and refund').click();
  await expect(page.getByTestId('form-failure')).toContainText("Can't reach server");
  await button(page, 'Return and refund').click();
  await finish(page, 'Done');
  await expect(page.getByTestId('refund-made')).toHaveCount(1);
  expect([await level(shop, cheese), await expectedCash(shop)]).toEqual(['4.250', '230.00']);
});

test('on a phone, a manager keeps an account and the cash book, online and off', async ({
  page,
  shop,
  visit,
}) => {
  await page.setViewportSize(PHONE);
  const first = await shop.openRegister('200.00');
  await visit('/customers/new');
  const balance = page.getByTestId('customer-balance');

  await test.step('add and edit a customer', async () => {
    await fill(page, 'Name', 'Test Customer');
    await fill(page, 'Credit limit', '50');
    await button(page, 'Save').click();
    await expect(page.getByText('Limit ₺50.00')).toBeVisible();
    await button(page, 'Edit customer').click();
    await fill(page, 'Credit limit', '');
    await button(page, 'Save').click();
    await expect(page.getByText('No credit limit')).toBeVisible();
  });

  await test.step('enter a debt, collect too much, pay the rest out, and reverse that', async () => {
    await button(page, 'Adjust balance').click();
    await fill(page, 'Amount', '40');
    await fill(page, 'Reason', 'Paper book');
    await finish(page, 'Save');
    await expect(balance).toHaveText('₺40.00');
    await button(page, 'Take collection').click();
    await fill(page, 'Amount', '55');
    await finish(page, 'Confirm');
    await expect(page.getByText('Owed to customer')).toBeVisible();
    await button(page, 'Pay out').click();
    await finish(page, 'Confirm');
    await expect(balance).toHaveText('₺0.00');
    await button(page.getByTestId('ledger-entry').filter({ hasText: 'Pay-out' }), 'Reverse').click();
    await finish(page, 'Reverse');
    await expect(balance).toHaveText('−₺15.00');
    expect(await expectedCash(shop)).toBe('255.00');
  });

  await test.step('move cash to the safe, then record an expense offline', async () => {
    await page.goto('/cash');
    await button(page, 'Safe move').click();
    await fill(page, 'Amount', '100');
    await finish(page, 'Save');
    await expect(record(page, 'To the safe')).toContainText('−₺100.00');

    await page.route('**/api/**', (route) => route.abort());
    await button(page, 'Add entry').click();
    await fill(page, 'Amount', '12,50');
    await fill(page, 'Category', 'Cleaning');
    await finish(page, 'Save');
    await expect(record(page, 'Cleaning')).toContainText('Waiting');
    await page.unroute('**/api/**');
    await expect.poll(() => expectedCash(shop), { timeout: 30_000 }).toBe('142.50');
    await expect(record(page, 'Waiting')).toHaveCount(0);
    await expect(record(page, 'Cleaning')).toHaveCount(1);
  });

  await test.step('reverse it from History after its drawer was counted', async () => {
    await shop.admin.post(`/registers/${first.id}/close`, { countedCash: '142.50' });
    await shop.openRegister('100.00');
    await page.goto('/history?period=week');
    await button(page, 'Type: All types').click();
    await choose(page, 'Expenses');
    await expect(page.getByTestId('record')).toHaveCount(1);
    await record(page, 'Cleaning').click();
    await button(page, 'Reverse').click();
    await choose(page, 'No');
    await finish(page, 'Reverse');
    await expect(record(page, 'Reversal')).toContainText('₺12.50');
    expect(await expectedCash(shop)).toBe('100.00');
  });
});
