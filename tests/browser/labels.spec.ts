import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { barcodeKey } from '@/domain/barcodes';
import { LABEL_PAPERS, slotOn } from '@/domain/labels/papers';
import { decodePicture } from '@/tests/support/barcodes';
import { expect, scan, test } from './fixtures';

const LONG_NAME = 'Wide Words '.repeat(11).slice(0, 119) + '!';
const HTML_NAME = '<b>Çay</b> & <img src=x onerror=alert(1)>';
const PRODUCTS = [
  { name: LONG_NAME, code: '8690000000012', format: 'EAN-13' },
  { name: HTML_NAME, code: '48512343', format: 'EAN-8' },
  { name: 'Cola', code: '050000463916', format: 'UPC-A' },
  { name: 'Mini', code: 'Mini-12.5', format: 'Code128' },
  { name: 'W'.repeat(120), code: 'https://example.com/shelf/çay?lot=12', format: 'QR' },
];

async function pickAll(page, shop, visit, copies) {
  for (const { name, code } of PRODUCTS) await shop.addProduct({ name, barcodes: [code] });
  await visit('/labels');
  const field = page.getByLabel('Scan or search for a product');
  for (const { code, format } of PRODUCTS) {
    await field.fill(`${copies}*${code}`);
    await field.press('Enter');
    await expect(page.getByTestId('label-pick').last()).toContainText(format);
  }
}

/** Prints, makes a PDF of the page that the print dialog was given, and gives the codes read from each of its pages. */
async function printAndDecode(page, paperId, dotsPerInch) {
  await page.getByTestId('print-labels').click();
  await expect(page.getByText('The print dialog was opened')).toBeVisible();
  const printer = await page.context().newPage();
  await printer.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await expect(printer.getByText(HTML_NAME).first()).toBeVisible();
  const pdf = test.info().outputPath(String(dotsPerInch), 'labels.pdf');
  await printer.pdf({ path: pdf, preferCSSPageSize: true });
  await printer.close();

  // Row by row, because the decoder reports equal barcodes that lie one under another as one.
  const paper = LABEL_PAPERS[paperId];
  const dots = (millimetres) => String(Math.round((millimetres / 25.4) * dotsPerInch));
  const pages = [];
  for (let row = 0; row < paper.rows; row++) {
    const folder = path.join(path.dirname(pdf), `row-${row}`);
    mkdirSync(folder);
    const band = ['-y', dots(slotOn(paper, row * paper.columns).y), '-H', dots(paper.label.height)];
    execFileSync('pdftoppm', [
      '-png',
      '-gray',
      '-r',
      String(dotsPerInch),
      ...band,
      pdf,
      path.join(folder, 'page'),
    ]);
    for (const [index, file] of readdirSync(folder).sort().entries()) {
      const found = await decodePicture(readFileSync(path.join(folder, file)));
      (pages[index] ??= []).push(...found.map(({ text }) => barcodeKey(text)));
    }
  }
  return pages;
}

const keysOf = (copies) => PRODUCTS.flatMap(({ code }) => Array(copies).fill(barcodeKey(code))).sort();

async function choosePaper(page, name) {
  await page.getByRole('button', { name: /^Paper/ }).click();
  await page.getByRole('dialog').getByText(name).click();
}

test.describe('printed labels', () => {
  test.skip(Boolean(spawnSync('pdftoppm', ['-v']).error), 'pdftoppm is not installed');

  test('80 labels in five formats make 4 pages, and all 80 decode', async ({ page, shop, visit }) => {
    await pickAll(page, shop, visit, 16);
    await expect(page.getByText('Page 1 of 4')).toBeVisible();
    const pages = await printAndDecode(page, 'a4-24', 200);
    expect(pages.map((codes) => codes.length)).toEqual([24, 24, 24, 8]);
    expect(pages.flat().sort()).toEqual(keysOf(16));
  });

  test('the smallest sheet and roll decode too', async ({ page, shop, visit }) => {
    await pickAll(page, shop, visit, 1);
    await choosePaper(page, 'A4, 65 a sheet');
    expect((await printAndDecode(page, 'a4-65', 300)).map((codes) => codes.sort())).toEqual([keysOf(1)]);
    await choosePaper(page, 'Roll (40 × 20 mm)');
    expect(await printAndDecode(page, 'roll-40x20', 203)).toEqual(
      PRODUCTS.map(({ code }) => [barcodeKey(code)]),
    );
  });
});

test('a job is put together, refused past the limit, and kept when printing fails', async ({
  page,
  shop,
  visit,
}) => {
  const bread = await shop.addProduct({ name: 'Bread' });
  await shop.addProduct({ name: 'İçim Süt', barcodes: ['8690000000012'] });
  await page.addInitScript(() => {
    window.print = () => {
      throw new Error('No printer');
    };
  });
  await visit(`/labels?productId=${bread.id}`);
  const print = page.getByTestId('print-labels');
  const picks = page.getByTestId('label-pick');

  await expect(print).toBeDisabled();
  await page.getByRole('button', { name: 'Create a barcode' }).click();
  await expect(picks).toContainText('EAN-13 · 2900000000018');

  await page.keyboard.type('icim');
  await page.getByTestId('label-result').click();
  const copies = page.getByLabel('Copies of Bread');
  await copies.fill('5000');
  await expect(page.getByText('up to 5,000 labels. This one has 5,001.')).toBeVisible();
  await expect(print).toBeDisabled();

  await copies.fill('10');
  await scan(page, '8690000000012');
  await expect(print).toHaveText(/Print 12 labels/);
  await print.click();
  await expect(page.getByTestId('toast')).toContainText('Printing failed');
  await expect(picks).toHaveCount(2);
  await expect(copies).toHaveValue('10');
});
