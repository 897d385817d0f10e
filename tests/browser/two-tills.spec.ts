import { expect, PHONE, scan, test } from './fixtures';

const MILK = '8690000000012';

test('a till is told when another opens or closes the register, and a double tap loses no change', async ({
  page,
  shop,
  visit,
}) => {
  await shop.addProduct({ barcodes: [MILK], stock: '10' });
  await page.setViewportSize(PHONE);
  await visit('/register/open', { as: await shop.addStaff('cashier') });
  await page.getByTestId('opening-float').fill('300');
  const session = await shop.openRegister('200.00');
  await expect(page.getByText('The register is already open, with a float of ₺200.00')).toBeVisible();

  await expect(page.getByTestId('scan-input')).toBeVisible();
  await scan(page, MILK);
  await page.getByTestId('pay').click();
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '200.00' });
  await expect(page.getByText('The cart is kept')).toBeVisible();
  await page.getByRole('button', { name: 'Open register' }).click();
  await expect(page.getByTestId('opening-float')).toHaveValue('200.00');
  await expect(page.getByText('already open')).toBeHidden();
  await page.getByTestId('open-register').click();

  await page.getByTestId('pay').click();
  expect(await page.getByText('already open').count()).toBe(0);
  await page.getByTestId('amount-cash').fill('100');
  await page.getByTestId('confirm-payment').click();
  // New sale is where Confirm was.
  await page.getByTestId('new-sale').click();
  await expect(page.getByText('Change from the last sale: ₺75.00')).toBeVisible();
  await expect
    .poll(() => shop.admin.get(`/registers/current?storeId=${shop.storeId}`))
    .toMatchObject({ expectedCash: '225.00' });
});
