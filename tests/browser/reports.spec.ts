import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function exportedLines(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'CSV' }).click();
  return readFileSync(await (await download).path(), 'utf8').split('\r\n');
}

test('the owner reads each report, filters it, exports all of it, and keeps it offline', async ({
  page,
  shop,
  visit,
}) => {
  const total = page.getByTestId('report-total');
  const rows = page.getByTestId('report-row');
  const harbour = await shop.addStore('Harbour');
  await visit('/reports');
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await expect(page.getByRole('button', { name: 'CSV' })).toBeDisabled();

  const cashier = await shop.addStaff('cashier');
  const milk = await shop.addProduct({ costPrice: '20.00', stock: '10' });
  const tea = await shop.addProduct({ name: 'Tea', salePrice: '40.00', costPrice: '10.00' });
  const session = await shop.openRegister('200.00');
  await shop.sell(session, [[milk, '3']], { by: cashier });
  const mistake = await shop.sell(session, [[milk]], { by: cashier });
  await shop.admin.post(`/sales/${mistake.id}/void`, { clientRef: randomUUID() });
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '265.00' });
  await shop.sell(await shop.openRegister('0.00', shop.admin, harbour.id), [[tea]]);
  const items = Array.from({ length: 120 }, (_, index) => `Item ${index},2.00,1.00,1`);
  await shop.admin.send(
    'POST',
    `/products/import?storeId=${shop.storeId}`,
    Buffer.from(['Name,Price,Cost,Stock', ...items].join('\n')),
    { 'content-type': 'application/octet-stream' },
  );

  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(total).toHaveText('₺115.00');
  await expect(page.getByRole('slider', { name: 'Net sales by day' })).toHaveAttribute(
    'aria-valuetext',
    /₺115\.00$/,
  );
  await choose(page, 'Top products');
  await expect(rows).toHaveText([/^Milk3₺75\.00₺15\.00$/, /^Tea1₺40\.00₺30\.00$/]);

  await page.getByRole('button', { name: 'Store: All stores' }).click();
  await choose(page, 'Store A');
  await expect(total).toHaveText('₺75.00');
  await choose(page, 'Register sessions');
  await expect(rows).toHaveText([/₺200\.00₺275\.00₺265\.00₺10\.00 short$/]);
  await choose(page, 'Stock value');
  await expect(total).toHaveText('₺260.00');
  await expect(page.getByText('100 of 121 rows. The CSV has them all')).toBeVisible();
  const stock = await exportedLines(page);
  expect([stock.length, stock[1]]).toEqual([122, 'Milk,,,Piece,7,20.00,25.00,140.00,175.00']);

  await choose(page, 'Staff performance');
  await expect(rows).toHaveText(['Test cashier 12₺50.001₺75.00']);
  await page.reload();
  await expect(rows).toHaveText(['Test cashier 12₺50.001₺75.00']);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByTestId('stale')).toBeVisible();
  expect((await exportedLines(page))[1]).toBe('Test cashier 1,2,100.00,0.00,0,0.00,1,25.00,75.00,50.00');
  await choose(page, 'Last month');
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('No sales in this period')).toBeVisible();

  await page.goto('/reports?from=2026-03-10&to=2026-03-01');
  await expect(page.getByText('The period ends before it starts')).toBeVisible();
});
