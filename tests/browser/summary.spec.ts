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
