import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { hasRetailDay, replayRetailDay } from '@/tests/support/retail-day';
import { expect, test } from './fixtures';

async function countAndClose(page, counted) {
  await page.getByTestId('counted-cash').fill(counted);
  await page.getByTestId('close-register').click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Close register' }).click();
}

test('Acceptance 8: a close shows expected 450 and a difference of −10', async ({ page, shop, visit }) => {
  const milk = await shop.addProduct({ salePrice: '100.00' });
  const session = await shop.openRegister('200.00');
  await shop.sell(session, [[milk, '2']]);
  const expense = { type: 'expense', category: 'Cleaning', amount: '50.00', method: 'cash' };
  await shop.admin.post('/cash-entries', { clientRef: randomUUID(), storeId: shop.storeId, ...expense });
  await visit('/register/close');

  await page.getByRole('radio', { name: 'Notes and coins' }).click();
  await page.getByLabel('How many of ₺200.00').fill('2');
  await page.getByLabel('How many of ₺20.00').fill('2');
  await shop.sell(session, [[milk]]);
  await expect(page.getByText('Expected cash changed from ₺350.00 to ₺450.00')).toBeVisible();
  await expect(page.getByTestId('close-difference')).toHaveText('−₺10.00');
  await countAndClose(page, '440');

  await expect(page.getByTestId(`register-${session.id}-expected`)).toHaveText('₺450.00');
  await expect(page.getByTestId(`register-${session.id}-difference`)).toHaveText('−₺10.00');
  await page.getByRole('button', { name: 'Cash sales' }).click();
  await expect(page.getByTestId('figure-record')).toHaveCount(2);
  await page.getByTestId('figure-record').first().click();
  await expect(page).toHaveURL(/\/history\/.+/);
});

test('a till whose reply to a close is lost learns that it closed', async ({ page, shop, visit }) => {
  await shop.openRegister('200.00');
  await visit('/register/close');
  await page.route('**/api/registers/*/close', (route) => route.fetch().then(() => route.abort()));
  await countAndClose(page, '190');
  await expect(page.getByText(/Test Admin closed it on .*₺190\.00 counted/)).toBeVisible();
});

test('the replayed retail day shows on screen, in print and in the CSV', async ({ page, shop, visit }) => {
  test.skip(!hasRetailDay, 'The retail day is not on this machine');
  test.slow();
  // Held still, so that the replay cannot straddle midnight.
  shop.setTime(Date.now());
  await replayRetailDay(shop, await shop.openRegister());
  await visit('/summary');
  await expect(page.getByTestId('sales-count')).toHaveText('127');
  await expect(page.getByTestId('net-sales')).toHaveText('₺58,960.79');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'CSV' }).click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toContain('Number of sales,127');
  expect(csv).toContain('Gross sales,58960.79');

  await page.getByRole('button', { name: 'Print' }).click();
  await page.getByRole('radio', { name: '80 mm' }).click();
  const printed = page.frameLocator('#print-frame').locator('body');
  await expect(printed).toContainText('Number of sales 127');
  await expect(printed).toContainText('Gross sales ₺58,960.79');

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('No sales in this period')).toBeVisible();
});

const dialog = (page) => page.getByRole('dialog');
async function expectRecords(page, amounts, total) {
  await expect(page.getByTestId('figure-record')).toHaveText(amounts.map((amount) => new RegExp(amount)));
  await expect(page.getByTestId('figure-total')).toHaveText(total);
  await dialog(page).getByRole('button', { name: 'Close' }).click();
}

test('the headline cards, the hour bars and the figures worked out from totals open their records', async ({
  page,
  shop,
  visit,
}) => {
  shop.setTime('2026-03-10T06:10:00Z');
  const milk = await shop.addProduct({ salePrice: '60.00', vatRate: 20 });
  const session = await shop.openRegister('200.00');
  const first = await shop.sell(session, [[milk, '2']]);
  shop.setTime('2026-03-10T08:10:00Z');
  const second = await shop.sell(session, [[milk, '3']]);
  await shop.admin.post(`/sales/${first.id}/void`, { clientRef: randomUUID() });
  shop.advance(1000);
  const lines = [{ lineId: second.lines[0].id, quantity: '1' }];
  await shop.admin.post(`/sales/${second.id}/return`, { clientRef: randomUUID(), lines });
  await visit('/summary');

  await page.getByTestId('returns-total').click();
  await expectRecords(page, ['Return.*60.00', 'Void.*120.00'], '₺180.00');

  await page.getByTestId('day-cash').click();
  await expect(page.getByTestId('headlineCash-expected')).toHaveText('₺320.00');
  await dialog(page).getByRole('button', { name: 'Cash sales' }).click();
  await expectRecords(page, ['180.00', '120.00'], '+₺300.00');

  await page.getByRole('slider', { name: 'Sales by hour' }).click({ position: { x: 20, y: 100 } });
  await expect(dialog(page)).toContainText('09:00–10:00');
  await expectRecords(page, ['120.00'], '₺120.00');

  await page.getByTestId('vatRates-20-1').click();
  await expect(dialog(page)).toContainText(/Net sales\s*₺120.00\s*VAT\s*₺20.00/);
});

test('another store, and all stores together, follow sales at once', async ({ page, shop, visit }) => {
  shop.setTime('2026-03-10T12:00:00Z');
  const milk = await shop.addProduct();
  const there = await shop.openRegister('0.00', shop.admin, (await shop.addStore()).id);
  await shop.sell(await shop.openRegister(), [[milk]]);
  await visit('/summary');
  const net = page.getByTestId('net-sales');
  await expect(net).toHaveText('₺25.00');
  const show = async (place) => {
    await page.getByRole('button', { name: /^Store: / }).click();
    await page.getByRole('radio', { name: place }).click();
  };

  // The poll comes only every 30 s, which is longer than these wait.
  await show('All stores');
  for (const total of ['₺50.00', '₺75.00']) {
    await shop.sell(there, [[milk]]);
    await expect(net).toHaveText(total);
  }
  await show('Store B');
  await expect(net).toHaveText('₺50.00');
  await shop.sell(there, [[milk, '4']]);
  await expect(net).toHaveText('₺150.00');
});

test('a close after midnight leads back to the evening before', async ({ page, shop, visit }) => {
  shop.setTime('2026-03-10T20:50:00Z');
  await shop.sell(await shop.openRegister('200.00'), [[await shop.addProduct()]]);
  shop.setTime('2026-03-10T21:10:00Z');
  await visit('/register/close');
  await countAndClose(page, '225');
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await page.getByRole('button', { name: /The register was open from/ }).click();
  await expect(page.getByTestId('net-sales')).toHaveText('₺25.00');
});

test("a close waits for every cart on the device, and shows nothing of another user's", async ({
  page,
  shop,
  visit,
}) => {
  await shop.addProduct({ barcodes: ['8690000000012'] });
  await shop.openRegister();
  await visit('/sale', { as: await shop.addStaff('cashier') });
  for (const parkAfter of [true, false]) {
    await page.getByTestId('scan-input').fill('8690000000012');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('cart-line')).toHaveCount(1);
    if (parkAfter) await page.keyboard.press('F7');
  }
  await page.goto('/register/close');
  await expect(page.getByText('Finish or clear the cart')).toBeVisible();
  await expect(page.getByText('Finish or discard the parked carts')).toBeVisible();

  await visit('/register/close', { as: await shop.addStaff('cashier') });
  await expect(page.getByText('This device holds 2 unfinished carts')).toBeVisible();
  await expect(page.getByTestId('close-register')).toBeDisabled();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.locator('body')).not.toContainText(/Milk|25\.00/);
  await page.getByTestId('confirm').getByRole('button', { name: 'Discard' }).click();
  await countAndClose(page, '0');
  await expect(page).toHaveURL(/\/summary/);
});

test('a till that opens offline suggests the last count, not the one that it saw before', async ({
  page,
  context,
  shop,
  visit,
}) => {
  const close = (session, countedCash) => shop.admin.post(`/registers/${session.id}/close`, { countedCash });
  await close(await shop.openRegister(), '150.00');
  await visit('/sale');
  const openRegister = page.getByRole('button', { name: 'Open register' });
  await openRegister.click();
  await expect(page.getByTestId('opening-float')).toHaveValue('150.00');
  const session = await shop.openRegister('150.00');
  await expect(page.getByTestId('scan-input')).toBeVisible();

  const heard = page.waitForResponse(
    async (reply) => reply.url().includes('/registers/last') && (await reply.text()).includes('440.00'),
  );
  await close(session, '440.00');
  await heard;
  await context.setOffline(true);
  await openRegister.click();
  await expect(page.getByTestId('opening-float')).toHaveValue('440.00');
});
