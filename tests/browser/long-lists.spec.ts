import { internalCode } from '@/domain/barcodes';
import { expect, scan, test } from './fixtures';

const nameOf = (number) => `Item ${String(number).padStart(3, '0')}`;

const addItems = (shop, count) =>
  Promise.all(
    Array.from({ length: count }, (_, at) =>
      shop.addProduct({ name: nameOf(at + 1), barcodes: [internalCode(at + 1)], salePrice: '1.00' }),
    ),
  );

async function wheelTo(page, row, name) {
  await page.mouse.move(1100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(row.filter({ hasText: name })).toBeInViewport({ timeout: 300 });
  }).toPass();
}

test('a long cart scrolls to its first line, and a scan returns to the top', async ({ shop, visit }) => {
  await addItems(shop, 46);
  await shop.openRegister();
  const page = await visit('/sale');
  await expect(page.getByTestId('scan-input')).toBeVisible();
  for (let number = 1; number <= 45; number++) await scan(page, internalCode(number));
  await expect(page.getByTestId('cart-total')).toHaveText('₺45.00');

  const line = page.getByTestId('cart-line');
  await wheelTo(page, line, nameOf(1));
  await expect(line).toHaveCount(45);
  await scan(page, internalCode(46));
  await expect(line.filter({ hasText: nameOf(46) })).toBeInViewport();
});

test('Stock scrolls to its last product, and a search starts from the top', async ({ shop, visit }) => {
  await addItems(shop, 260);
  const page = await visit('/stock');
  const row = page.getByTestId('stock-row');
  for (const key of 'it') {
    await wheelTo(page, row, nameOf(260));
    await page.getByRole('textbox').press(key);
    await expect(row.filter({ hasText: nameOf(1) })).toBeInViewport();
  }
});
