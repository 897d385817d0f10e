import { expect, scan, test } from './fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const row = (page, name) => page.getByTestId('product-row').filter({ hasText: name });

test('Acceptance 1: a new product with stock 10 is listed with a normal badge', async ({
  page,
  shop,
  visit,
}) => {
  await visit('/products');
  await expect(page.getByText('Add your first product')).toBeVisible();
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Milk 1 L');
  await field(page, 'Barcode').fill('8690000000012');
  await field(page, 'Sale price').fill('25.00');
  await field(page, 'Stock in Store A').fill('10');
  await button(page, 'Save').click();

  await expect(row(page, 'Milk 1 L').getByTestId('stock-badge')).toHaveText('Normal');
  const [{ id, ...product }] = await shop.admin.get('/products?barcode=8690000000012');
  expect(product).toMatchObject({ name: 'Milk 1 L', salePrice: '25.00' });
  expect((await shop.admin.get(`/products/${id}`)).levels).toEqual([
    { storeId: shop.storeId, quantity: '10' },
  ]);
});

test("an edit keeps others' sales and edits, and a duplicate barcode names its product", async ({
  page,
  shop,
  visit,
}) => {
  const milk = await shop.addProduct({ barcodes: ['8690000000012'], stock: '10' });
  await shop.addProduct({ name: 'Beans', barcodes: ['0050000463916'] });
  await visit('/products');
  await expect(row(page, 'Milk')).toBeVisible();
  await scan(page, '8690000000012');

  await field(page, 'Name').fill('Whole milk');
  await shop.sell(await shop.openRegister(), [[milk, '3']]);
  await shop.admin.put(`/products/${milk.id}`, { salePrice: '27.00' });
  await expect(page.getByTestId('store-level')).toContainText('7');

  await field(page, 'Name').click();
  await scan(page, '050000463916');
  await expect(page.getByTestId('product-barcode')).toHaveText([/8690000000012/, /050000463916/]);
  await expect(field(page, 'Name')).toHaveValue('Whole milk');
  await button(page, 'Save').click();
  await expect(page.getByText('Barcode 050000463916 already belongs to Beans')).toBeVisible();

  await button(page, 'Remove barcode 050000463916').click();
  await button(page, 'Generate internal code').click();
  await expect(page.getByText('2900000000018')).toBeVisible();
  await button(page, 'Save').click();
  await expect(row(page, 'Whole milk')).toBeVisible();
  expect(await shop.admin.get(`/products/${milk.id}`)).toMatchObject({
    barcodes: ['8690000000012', '2900000000018'],
    salePrice: '27.00',
    levels: [{ quantity: '7' }],
  });
});

test('a sold product is archived, gives up its barcode, and is restored', async ({ page, shop, visit }) => {
  const old = await shop.addProduct({ name: 'Old tea', barcodes: ['8690000000012'] });
  await shop.addProduct({ name: 'Mistake' });
  await shop.sell(await shop.openRegister(), [[old]]);
  await visit('/products');
  for (const [name, outcome] of [
    ['Mistake', 'Mistake deleted'],
    ['Old tea', 'Old tea has sales, so it was archived'],
  ]) {
    await row(page, name).click();
    await button(page, 'Delete product').click();
    await button(page.getByTestId('confirm'), 'Delete').click();
    await expect(page.getByText(outcome)).toBeVisible();
  }

  await field(page, 'Search or scan').fill('8690000000012');
  await button(page, 'Add new product').click();
  await field(page, 'Name').fill('New tea');
  await field(page, 'Sale price').fill('58,99');
  await button(page, 'Save').click();
  await expect(page.getByText('belongs to the archived product Old tea')).toBeVisible();
  await button(page, 'Take the barcode over').click();
  await expect(row(page, 'New tea')).toContainText('8690000000012');

  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await row(page, 'Old tea').click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Delete product')).toBeVisible();
  expect(await shop.admin.get('/products?q=old')).toMatchObject([{ barcodes: [] }]);
});

test('a category is added, used, renamed, and deleted only when empty', async ({ page, shop, visit }) => {
  const milk = await shop.addProduct();
  await shop.addProduct({ name: 'Beans' });
  await visit(`/products/${milk.id}`);
  const nameIt = async (name) => {
    await field(page.getByTestId('category-dialog'), 'Name').fill(name);
    await button(page.getByTestId('category-dialog'), 'Save').click();
    await expect(page.getByTestId('category-dialog')).toBeHidden();
  };
  await button(page, 'New category').click();
  await nameIt('Diary');
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText('Diary');

  await page.goto('/categories');
  await button(page, 'Rename Diary').click();
  await nameIt('Dairy');
  await button(page, 'Delete Dairy').click();
  await expect(page.getByText('Only an empty category can be deleted')).toBeVisible();
  await button(page, 'Add category').click();
  await nameIt('Spare');
  await button(page, 'Delete Spare').click();
  await button(page.getByTestId('confirm'), 'Delete').click();
  await expect(page.getByTestId('category-row')).toHaveText([/Dairy/]);

  await page.getByTestId('category-row').getByText('Dairy').click();
  await expect(page.getByTestId('product-row')).toHaveText([/Milk/]);
});

test('a cashier can search the list but not edit', async ({ page, shop, visit }) => {
  const milk = await shop.addProduct({ name: 'İÇİM SÜT' });
  await shop.addProduct({ name: 'Beans' });
  await visit('/products', { as: await shop.addStaff('cashier') });
  await field(page, 'Search or scan').fill('icim');
  await expect(page.getByTestId('product-row')).toHaveText([/İÇİM SÜT/]);
  await expect(page.getByRole('button', { name: /Add product|İÇİM/ })).toHaveCount(0);
  await page.goto(`/products/${milk.id}`);
  await expect(page).not.toHaveURL(/products/);
});

test('an unknown code at the till becomes a product, and lands in the cart', async ({
  page,
  shop,
  visit,
}) => {
  await shop.addProduct({ barcodes: ['A1'] });
  await shop.openRegister();
  await visit('/sale');
  await expect(page.getByTestId('scan-input')).toBeVisible();
  await scan(page, '8690000000012');
  await button(page, 'Add new product').click();
  await expect(field(page, 'Barcode')).toHaveValue('8690000000012');
  await field(page, 'Name').fill('Tea');
  await field(page, 'Sale price').fill('12.50');
  await button(page, 'Save').click();
  await expect(page.getByTestId('cart-line')).toHaveText([/Tea.*12\.50/]);
});

test('a new search starts at the top of the list', async ({ page, shop, visit }) => {
  await Promise.all(
    Array.from({ length: 80 }, (_, index) => shop.addProduct({ name: `Item ${100 + index}` })),
  );
  await visit('/products');
  await row(page, 'Item 100').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(row(page, 'Item 100')).not.toBeInViewport();
  await field(page, 'Search or scan').fill('item');
  await expect(row(page, 'Item 100')).toBeInViewport();
});
