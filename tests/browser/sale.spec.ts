import { internalCode } from '@/domain/barcodes';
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

/** Opens Sale with the register open, once it is ready for a scan. */
async function startSelling(shop, visit, options = {}) {
  await shop.openRegister();
  const page = await visit('/sale', options);
  await expect(page.getByTestId('scan-input')).toBeVisible();
}

test('Acceptance 2: a code scanned twice within a second counts once, and says so', async ({
  shop,
  visit,
  page,
}) => {
  await addMilk(shop);
  await startSelling(shop, visit, { as: await shop.addStaff('cashier') });
  await page.keyboard.type(`${MILK}\n${MILK}\n`);
  await expect(page.getByText('Scanned twice, counted once')).toBeVisible();
  await expect(page.getByTestId('cart-line-quantity')).toHaveText('1');
  // The window itself is what this waits for.
  await page.waitForTimeout(1600);
  await scan(page, MILK);
  await expect(page.getByTestId('cart-line-quantity')).toHaveText('2');
});

test('a code read again straight after a refusal is no repeat', async ({ shop, visit, page }) => {
  await addMilk(shop);
  await startSelling(shop, visit);
  await scan(page, `0.5*${MILK}`);
  await scan(page, MILK);
  await expect(page.getByText('Pieces are whole numbers')).toBeVisible();
  await expect(page.getByTestId('cart-line-quantity')).toHaveText('1');
});

test('Acceptance 4: a keyboard sale of 3 leaves 7, and a scan on the receipt starts the next', async ({
  shop,
  visit,
  page,
}) => {
  const milk = await addMilk(shop, { criticalLevel: '8' });
  await startSelling(shop, visit);
  await scan(page, `3*${MILK}`);
  await expect(page.getByTestId('cart-line')).toContainText('7 left');
  await page.keyboard.press('F8');
  await expect(page.getByTestId('stock-alert')).toContainText('Milk is now critical: 7 left');
  await untilStored(shop, 1);
  expect(await shop.admin.get(`/stock?storeId=${shop.storeId}`)).toMatchObject([{ quantity: '7' }]);
  expect(await rowsOf(shop, 'stockMovements')).toContainEqual(
    expect.objectContaining({ productId: milk.id, reason: 'sale', delta: -3000 }),
  );
  await scan(page, MILK);
  await expect(page.getByTestId('cart-line')).toContainText('6 left');
  await page.keyboard.press('F4');
  await expect(page.getByTestId('amount-cash')).toBeFocused();
  await page.keyboard.press('Enter');
  await untilStored(shop, 2);
  await expect(page.getByTestId('new-sale')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('The cart is empty')).toBeVisible();
});

test('Acceptance 6: credit of 20 on a balance of 40 with a limit of 50 is refused', async ({
  shop,
  visit,
  page,
}) => {
  const milk = await addMilk(shop, { salePrice: '20.00' });
  const customer = await shop.admin.post('/customers', { name: 'Test Customer', creditLimit: '50.00' });
  const payments = [{ method: 'credit', amount: '40.00' }];
  await shop.sell(await shop.openRegister(), [[milk, '2']], { customerId: customer.id, payments });
  await visit('/sale');
  await page.getByTestId('quick-key').click();
  await page.getByTestId('pay').click();
  await page.getByTestId('method-credit').click();
  await page.getByRole('radio', { name: /Test Customer/ }).click();
  await page.getByTestId('confirm-payment').click();
  await expect(page.getByText('Credit limit exceeded', { exact: true })).toBeVisible();
  await page.getByTestId('amount-credit').fill('10');
  await page.getByTestId('method-cash').click();
  await page.getByTestId('confirm-payment').click();
  await untilStored(shop, 2);
  expect((await shop.admin.get(`/customers/${customer.id}`)).balance).toBe('50.00');
});

test('Acceptance 11: with the camera denied, a typed barcode adds the product', async ({
  shop,
  visit,
  page,
  context,
}) => {
  await addMilk(shop);
  await context.grantPermissions([]);
  await startSelling(shop, visit);
  await expect(page.getByText('Camera access off')).toBeVisible();
  await page.getByTestId('scan-input').fill(MILK);
  await page.getByTestId('scan-input').press('Enter');
  await expect(page.getByTestId('cart-line')).toContainText('Milk');
});

test('a burst of scans loses none to a miss, survives a reload, and never fills a number field', async ({
  shop,
  visit,
  page,
}) => {
  const codes = Array.from({ length: 10 }, (_, index) => internalCode(index + 1));
  for (const code of codes)
    await shop.addProduct({ name: `Item ${code}`, barcodes: [code], salePrice: '1.00' });
  await addMilk(shop);
  await startSelling(shop, visit);
  for (const code of ['4006381333931', ...codes]) await scan(page, code, { delay: 5 });
  await expect(page.getByTestId('cart-line')).toHaveCount(10);
  await expect(page.getByTestId('unknown-code')).toContainText('4006381333931');
  await page.reload();
  await expect(page.getByTestId('cart-line')).toHaveCount(10);

  await page.keyboard.press('F6');
  const discount = page.getByRole('textbox', { name: 'Discount' });
  await discount.fill('2');
  await scan(page, MILK, { delay: 150, ending: 'Tab' });
  await expect(discount).toHaveValue('2');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByTestId('cart-total')).toHaveText('₺33.00');

  await page.keyboard.press('F4');
  await expect(page.getByTestId('amount-cash')).toBeFocused();
  await scan(page, codes[0]);
  await expect(page.getByText('Scanned, but not in this sale')).toBeVisible();
  await expect(page.getByTestId('amount-cash')).toHaveValue('33.00');
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByTestId('cart-total')).toHaveText('₺34.00');
  expect(await rowsOf(shop, 'sales')).toEqual([]);
});

test('weights, asked prices, search, undo, parking and a new product', async ({ shop, visit, page }) => {
  await shop.addProduct({ name: 'İÇİM PEYNİR', unit: 'kg', barcodes: ['00051'], salePrice: '700.00' });
  await shop.addProduct({ name: 'Flowers', salePrice: '0.00', askPrice: true });
  await startSelling(shop, visit);
  const total = page.getByTestId('cart-total');
  await scan(page, '2800051003504');
  await scan(page, '2700051012509');
  await expect(total).toHaveText('₺1,120.00');
  await page.getByTestId('scan-input').fill('peynir icim');
  await page.getByTestId('search-result').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('0,4');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('cart-line')).toContainText('Stock will be −2');
  await page.getByTestId('quick-key').filter({ hasText: 'Flowers' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('58,99');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Remove Flowers' }).click();
  await expect(total).toHaveText('₺1,400.00');
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.keyboard.press('F7');
  await expect(total).toHaveText('₺0.00');
  await page.getByRole('button', { name: '1 parked' }).click();
  await page.getByTestId('parked-cart').click();
  await expect(total).toHaveText('₺1,458.99');

  await scan(page, MILK);
  await page.getByRole('button', { name: 'Add new product' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Milk');
  await page.getByRole('textbox', { name: 'Sale price' }).fill('1');
  await page.getByRole('button', { name: /^Save/ }).first().click();
  await expect(total).toHaveText('₺1,459.99');
  await expect(page.getByTestId('unknown-code')).toHaveCount(0);

  for (const name of ['Stock', 'Sale']) {
    await page.getByRole('navigation').getByText(name, { exact: true }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  await page.getByTestId('pay').click();
  await expect(page.getByTestId('confirm-payment')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(total).toBeVisible();
});

test('two tabs share one cart, and each sale is stored once', async ({ shop, visit, page, context }) => {
  await addMilk(shop);
  await startSelling(shop, visit);
  await scan(page, MILK);
  const other = await context.newPage();
  await other.goto('/sale');
  await expect(other.getByTestId('cart-total')).toHaveText('₺25.00');
  await page.keyboard.press('F8');
  await expect(other.getByTestId('cart-total')).toHaveText('₺0.00');
  await scan(other, `2*${MILK}`);
  await other.keyboard.press('F9');
  await untilStored(shop, 2);
  expect((await rowsOf(shop, 'sales')).map((sale) => sale.total).sort()).toEqual([2500, 5000]);
});
