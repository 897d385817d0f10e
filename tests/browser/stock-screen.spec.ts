import { expect, PHONE, scan, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name });
/** Rows are recycled, so their order is that on the screen and not that in the page. */
const rowsShown = (page) =>
  page
    .getByTestId('stock-row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
const expectRows = (page, rows) =>
  expect.poll(() => rowsShown(page)).toEqual(rows.map((row) => expect.stringMatching(row)));

async function stockShelves(shop) {
  const dairy = await shop.admin.post('/categories', { name: 'Dairy' });
  const add = (name, barcode, stock, fields = {}) =>
    shop.addProduct({ name, barcodes: [barcode], stock, costPrice: '17.43', ...fields });
  return {
    ayran: await add('Ayran', '8690000000012', '9', { categoryId: dairy.id, criticalLevel: '8' }),
    bread: await add('Bread', '8690000000029', '1'),
    cheese: await add('Cheese', '8690000000036', '2.5', {
      categoryId: dairy.id,
      unit: 'kg',
      criticalLevel: '3',
    }),
    dates: await add('Dates', '8690000000043', '10'),
  };
}

test('Stock sorts, filters and finds, and keeps its order as levels change', async ({
  page,
  shop,
  visit,
}) => {
  const { dates } = await stockShelves(shop);
  const session = await shop.openRegister();
  await visit('/stock');
  await expectRows(page, ['Ayran', 'Bread', 'Cheese', 'Dates']);
  await button(page, /^Product, /).click();
  await expectRows(page, ['Dates', 'Cheese', 'Bread', 'Ayran']);
  await button(page, 'Sort by In stock').click();
  await expectRows(page, ['Bread', 'Cheese', 'Ayran', 'Dates']);

  await shop.sell(session, [[dates, '12']]);
  await expectRows(page, ['Dates.*−2.*Out', 'Bread', 'Cheese.*2.500.kg.*Critical', 'Ayran']);
  const colour = await page.getByText('−2', { exact: true }).evaluate((text) => getComputedStyle(text).color);
  const [red, green, blue] = colour.match(/\d+/g).map(Number);
  expect(red).toBeGreaterThan(2 * Math.max(green, blue));

  await button(page, /^Category: /).click();
  await page.getByRole('radio', { name: 'Dairy' }).click();
  await expectRows(page, ['Cheese', 'Ayran']);
  await expect(page.getByRole('radio')).toContainText(['All 2', 'Critical 1', 'Out 0']);

  await page.setViewportSize(PHONE);
  await page.reload();
  await button(page, /^Sort by: /).click();
  await page.getByRole('radio', { name: 'Highest first' }).click();
  await expectRows(page, ['Ayran', 'Cheese']);
  await button(page, /^Category: /).click();
  await page.getByRole('radio', { name: 'No category' }).click();
  await expectRows(page, ['Bread', 'Dates']);

  await scan(page, '8690000000012');
  await expectRows(page, ['Ayran']);
});

test('a cashier sees levels, and no cost, sheet or movement', async ({ page, shop, visit }) => {
  const { ayran } = await stockShelves(shop);
  await visit('/stock', { as: await shop.addStaff('cashier') });
  await expectRows(page, ['Ayran.*9', 'Bread.*1', 'Cheese.*2.500', 'Dates.*10']);
  await expect(button(page, /To order|Count|Receive|Ayran/)).toHaveCount(0);
  await expect(page.locator('body')).not.toContainText('17.43');
  for (const route of [`/stock/${ayran.id}`, '/stock/count', '/stock/receive']) {
    await page.goto(route);
    await expect(page).toHaveURL(`${shop.url}/`);
  }
});

test('offline, a line warns below zero, the receipt names what turned, and Stock has the level at once', async ({
  page,
  context,
  shop,
  visit,
}) => {
  const { bread } = await stockShelves(shop);
  await shop.openRegister();
  await visit('/stock');
  await expect(page.getByTestId('live')).toBeVisible();
  const open = (section) => page.getByTestId(`nav-${section}`).click();
  await open('sale');
  await expect(page.getByTestId('scan-input')).toBeVisible();
  await context.setOffline(true);

  for (const entry of ['2*8690000000012', '3*8690000000029', '1*8690000000036', '8690000000043'])
    await scan(page, entry);
  const lines = page.getByTestId('cart-line');
  await expect(lines).toHaveCount(4);
  await expect(lines.filter({ hasText: 'Stock will be' })).toHaveText([/Bread.*Stock will be −2/]);
  await page.getByTestId('pay').click();
  await page.getByTestId('confirm-payment').click();
  // Cheese was critical already, and Dates still has plenty.
  await expect(page.getByTestId('stock-alert')).toHaveText([
    /Bread has run out: stock is −2/,
    /Ayran is now critical: 7 left/,
  ]);

  await open('stock');
  await expectRows(page, [
    'Ayran.*2 waiting.*7',
    'Bread.*3 waiting.*−2',
    'Cheese.*1.500.kg',
    'Dates.*1 waiting.*9',
  ]);
  await expect(page.getByRole('radio')).toContainText(['All 4', 'Critical 2', 'Out 1']);
  await expect(page.getByTestId('stale')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('waiting to sync')).toHaveCount(0);
  await expectRows(page, ['Ayran.*7', 'Bread.*−2', 'Cheese.*1.500.kg', 'Dates.*9']);
  expect(await shop.admin.get(`/stock?storeId=${shop.storeId}&productId=${bread.id}`)).toMatchObject([
    { quantity: '-2' },
  ]);
});
