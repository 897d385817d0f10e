import { expect, PHONE, scan, test } from './fixtures';

const MILK = '8690000000012';

const addMilk = (shop, fields = {}) => shop.addProduct({ barcodes: [MILK], stock: '10', ...fields });
const rowsOf = (shop, table) => shop.database.read((db) => db.selectFrom(table).selectAll().execute());
const untilStored = (shop, count) => expect.poll(() => rowsOf(shop, 'sales')).toHaveLength(count);

test('Acceptance 3: the register opens, and 60 card with 50 cash on 100.00 stores 40.00 cash', async ({
  shop,
  visit,
  page,
}) => {
  await addMilk(shop, { salePrice: '100.00' });
  await page.setViewportSize(PHONE);
  await visit('/sale', { as: await shop.addStaff('cashier') });
  await expect(page.getByText('The register is closed')).toBeVisible();
  await expect(page.getByTestId('scan-input')).toHaveCount(0);
  await page.getByRole('button', { name: 'Open register' }).click();
  await page.getByLabel('Opening float').fill('200');
  await page.getByTestId('open-register').click();

  await expect(page.getByTestId('scan-input')).toBeVisible();
  await scan(page, MILK);
  await expect(page.getByTestId('cart-total')).toHaveText('₺100.00');
  await page.getByTestId('pay').click();
  await expect(page.getByTestId('amount-cash')).toHaveValue('100.00');
  await page.getByTestId('method-card').click();
  await page.getByTestId('amount-card').fill('110');
  await page.getByTestId('confirm-payment').click();
  await expect(page.getByText('Only cash may exceed the amount due')).toBeVisible();
  await page.getByTestId('amount-card').fill('60');
  await expect(page.getByTestId('remaining')).toHaveText('₺40.00');
  await page.getByTestId('method-cash').click();
  await page.getByRole('radio', { name: '₺50' }).click();
  await expect(page.getByTestId('change')).toHaveText('₺10.00');
  await page.getByTestId('confirm-payment').click();

  await expect(page.getByTestId('new-sale')).toBeVisible();
  await expect(page.getByTestId('change')).toHaveText('₺10.00');
  await untilStored(shop, 1);
  const payments = await rowsOf(shop, 'payments');
  expect(Object.fromEntries(payments.map(({ method, amount }) => [method, amount]))).toEqual({
    card: 6000,
    cash: 4000,
  });
  expect((await shop.admin.get(`/registers/current?storeId=${shop.storeId}`)).expectedCash).toBe('240.00');
});
