import { expect, test } from './fixtures';

test('a receipt prints on one page of each paper, with names as text and VAT by rate', async ({
  shop,
  visit,
  page,
  context,
}) => {
  const name = `<b>Tea</b> ${'with a very long name '.repeat(4)}`.trim();
  await shop.addProduct({ name, salePrice: '110.00', vatRate: 10 });
  await shop.openRegister();
  await visit('/sale');
  await page.getByTestId('quick-key').click();
  await page.keyboard.press('F8');
  const sheet = await context.newPage();
  for (const [paper, points] of [
    ['58 mm', 164],
    ['80 mm', 227],
    ['A4', 595],
  ]) {
    await page.getByRole('button', { name: /^Paper/ }).click();
    await page.getByRole('radio', { name: paper }).click();
    await page.getByTestId('print-receipt').click();
    await sheet.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
    await expect(sheet.locator('body')).toContainText(name);
    await expect(sheet.locator('p', { hasText: 'VAT 10%' })).toContainText('₺10.00');
    const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1');
    const widths = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+)/g)].map(([, width]) => Number(width));
    expect(widths).toHaveLength(1);
    expect(Math.abs(widths[0] - points)).toBeLessThan(2);
  }
});

test('work that is scheduled as the print dialog opens still runs', async ({ shop, visit, page }) => {
  await shop.addProduct();
  await shop.openRegister();
  await page.addInitScript(() =>
    window.addEventListener('beforeprint', () => queueMicrotask(() => (window.top.ranAfterPrint = true))),
  );
  await visit('/sale');
  await page.getByTestId('quick-key').click();
  await page.keyboard.press('F8');
  await page.getByTestId('print-receipt').click();
  await expect.poll(() => page.evaluate(() => window.ranAfterPrint)).toBe(true);
});
