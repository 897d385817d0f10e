import { readFile } from 'node:fs/promises';
import { catalogueOf } from '@/tests/support/import';
import { expect, test } from './fixtures';

test('a file is previewed, corrected and imported, and the export imports back unchanged', async ({
  page,
  shop,
  visit,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  async function choose(text) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Choose (another )?file/ }).click();
    await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  }
  await visit('/products');
  await button('Import and export').click();
  await choose('Name,Price\n"Tea,1\nSalt,2');
  await expect(page.getByText('Row 2 has a quotation mark that is not closed')).toBeVisible();

  await choose('Barkod;Ürün adı;Etiket;Stok\n00001036;Şeker;12,50;4\n8,69E+12;Tuz;3;1\n;=Ekmek;8;30');
  await expect(page.getByTestId('import-refused')).toHaveText('3');
  await page.getByTestId('import-column').nth(2).click();
  await page.getByRole('radio', { name: 'Sale price' }).click();
  await expect(page.getByTestId('import-problem')).toHaveText([/Row 3.*Excel has damaged this code/]);
  expect(await catalogueOf(shop)).toEqual([]);

  await button('Import 2 products').click();
  await button('Show products').click();
  await expect(page.getByTestId('product-row')).toHaveText([/=Ekmek/, /Şeker.*00001036.*12\.50/]);

  await button('Import and export').click();
  const download = page.waitForEvent('download');
  await button('Export CSV').click();
  await choose(await readFile(await (await download).path()));
  await expect(page.getByTestId('import-unchanged')).toHaveText('2');
  await expect(button('Nothing to import')).toBeDisabled();
});
