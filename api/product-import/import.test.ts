import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { productsApi } from '@/domain/contract/products';
import { toCsv } from '@/domain/csv';
import { productExportRows } from '@/domain/product-export';
import { readQuantity } from '@/domain/typed-number';
import { testShop } from '@/tests/support/api';
import { catalogueOf, importFile } from '@/tests/support/import';

describe('rows', () => {
  test('bad rows are listed by number and cause, the rest are imported, and a preview agrees', async () => {
    const shop = await testShop();
    const file = [
      'Barcode;Name;Price;Cost;Stock;Unit',
      '00001036;"Two-line\nname";12,50;0;4;',
      '',
      '8,69E+12;Damaged;1;;;',
      '00001036;Again;1;;;',
      'A1;Thousands;1.250;;;',
      'A2;No price;;;;',
      'A3;Negative;-1;;;',
      'A4;Half;1;;0,5;adet',
      'A5;Rice;12,50;;1.250;kg',
      'A6;Shifted;1;;;;5',
      ';TOPLAM;99;;;',
      'A7;Cheese;12,50;;1,250;kg',
    ].join('\n');
    const preview = await importFile(shop, file, { dryRun: true });
    expect(await catalogueOf(shop)).toEqual([]);
    expect(await importFile(shop, file)).toEqual(preview);

    expect(preview).toMatchObject({ created: 2, updated: 0, refused: 9 });
    expect(preview.errors.map(({ row, message }) => `${row} ${message}`)).toEqual(
      [
        '4 Barcode: Excel has damaged this code (8,69E+12)',
        '5 Barcode 00001036 is already on row 2',
        '6 Price: "1.250" could mean thousands or decimals',
        '7 A new product needs a sale price',
        '8 Price: Enter 0 or more',
        '9 Stock: Pieces are whole numbers',
        '10 Stock: "1.250" could mean thousands or decimals',
        '11 The row has more cells than the header',
        '12 "TOPLAM" looks like a total',
      ].map((start) => expect.stringContaining(start)),
    );
    expect(await catalogueOf(shop)).toMatchObject([
      { name: 'Cheese', stock: '1.250' },
      { barcodes: ['00001036'], salePrice: '12.50', costPrice: '0.00', stock: '4' },
    ]);
  });

  test('a repeat doubles nothing, with or without barcodes, also after sales and at the same moment', async () => {
    const shop = await testShop();
    const file = 'Name,Barcode,Price,Stock,Category\nMilk,,20,5,Dairy\nMilk,A1,25,10,DAIRY\nBread,,8,30,';
    await Promise.all([importFile(shop, file), importFile(shop, file)]);
    const [bread] = await shop.admin.get('/products?q=bread');
    await shop.sell(await shop.openRegister(), [[bread, '3']]);
    await shop.admin.put(`/products/${bread.id}`, { barcodes: ['2900000000018'] });

    expect(await importFile(shop, file)).toMatchObject({
      created: 0,
      updated: 3,
      unchanged: 3,
      stockKept: 1,
    });
    expect((await catalogueOf(shop)).map(({ name, stock, category }) => [name, stock, category])).toEqual([
      ['Bread', '27', undefined],
      ['Milk', '5', 'Dairy'],
      ['Milk', '10', 'Dairy'],
    ]);

    const other = await shop.addStore();
    await importFile(shop, file, { storeId: other.id });
    expect((await shop.admin.get(`/products/${bread.id}`)).levels).toMatchObject([
      { quantity: '27' },
      { quantity: '30' },
    ]);
  });

  test('a price list changes only prices, and a till may still sell at the former one', async () => {
    const shop = await testShop();
    const milk = await shop.addProduct({ barcodes: ['050000463916', 'A1'], costPrice: '18.00', vatRate: 10 });
    const { cursor } = await shop.admin.get(`/sync/changes?storeId=${shop.storeId}`);
    await importFile(shop, 'Barcode,Price,Cost\n0050000463916,27.50,');

    expect(await catalogueOf(shop)).toMatchObject([
      { name: 'Milk', barcodes: ['050000463916', 'A1'], salePrice: '27.50', costPrice: '18.00', vatRate: 10 },
    ]);
    expect(
      (await shop.admin.get(`/sync/changes?storeId=${shop.storeId}&cursor=${cursor}`)).products,
    ).toHaveLength(1);
    expect((await shop.sell(await shop.openRegister(), [[milk]])).total).toBe('25.00');
  });

  test('a row that could mean the wrong product is refused', async () => {
    const shop = await testShop();
    for (const code of ['A1', 'A2']) await shop.addProduct({ barcodes: [code] });
    const old = await shop.addProduct({ name: 'Old' });
    await shop.sell(await shop.openRegister(), [[old]]);
    await shop.admin.delete(`/products/${old.id}`);

    const first = await importFile(shop, 'Name,Price\nMilk,1\nOld,1\nNew,1\nnew,2');
    const second = await importFile(shop, 'Barcode,Price\nA1|A2,1');
    expect([...first.errors, ...second.errors].map(({ message }) => message)).toEqual(
      [
        'Several products are named Milk',
        'Old is archived',
        'Row 4 has the same name',
        'A2 already belongs to Milk',
      ].map((cause) => expect.stringContaining(cause)),
    );
  });

  test('columns that were not recognised can be chosen by hand', async () => {
    const shop = await testShop();
    const file = 'Şeker;x;12,50\nTuz;y;4,25';
    await expect(importFile(shop, file)).rejects.toMatchObject({ code: 'columns_missing' });
    expect(await importFile(shop, file, { dryRun: true })).toMatchObject({ headerFound: false, refused: 1 });
    await importFile(shop, file, { columns: 'name,,salePrice', noHeader: true });
    expect(await catalogueOf(shop)).toMatchObject([{ name: 'Şeker', salePrice: '12.50' }, { name: 'Tuz' }]);
  });

  test('progress can be read while a file is imported', async () => {
    const shop = await testShop();
    const importId = randomUUID();
    const rows = Array.from({ length: 4000 }, (_, index) => `Item ${index},1`);
    const progress = () => shop.admin.get(`/products/import/${importId}`);
    let finished = false;
    const importing = importFile(shop, ['Name,Price', ...rows].join('\n'), { importId }).finally(
      () => (finished = true),
    );
    let seen = null;
    while (!seen && !finished) seen = await progress();

    expect(seen.total).toBe(4000);
    expect((await importing).created).toBe(4000);
    expect(await progress()).toBeNull();
  });
});

describe.each(['en', 'tr'])('our own export in %s', (language) => {
  async function exportOf(shop) {
    const products = productsApi.list.reply.parse(await shop.admin.send('GET', '/products?limit=1000')).data;
    const stock = await shop.admin.get(`/stock?storeId=${shop.storeId}&limit=1000`);
    const levelOf = (id) => readQuantity(stock.find(({ productId }) => productId === id).quantity, 'kg');
    return toCsv(
      productExportRows(products, { categories: await shop.admin.get('/categories'), levelOf }, language),
      language,
    );
  }

  test('imports back unchanged, and into another shop', async () => {
    const shop = await testShop();
    const { id: categoryId } = await shop.admin.post('/categories', { name: '-İndirim; "özel"' });
    const odd = fc
      .string({ unit: fc.constantFrom(...'=+-@\'";,| şİ1\n'), minLength: 1, maxLength: 6 })
      .filter((text) => text.trim());
    const names = fc.sample(odd, { seed: 6, numRuns: 60 });
    for (const [index, name] of names.entries())
      await shop.addProduct({ name, barcodes: [`${name}#${index}`] });
    for (const fields of [
      {
        name: '=1+1',
        barcodes: ['00001036', '8690000000012', '01086900000000121727123110', '12345,67890'],
        categoryId,
      },
      {
        name: 'Peynir',
        unit: 'kg',
        salePrice: '1250.00',
        costPrice: '0.05',
        stock: '1.250',
        criticalLevel: '0.500',
        vatRate: 1,
      },
      { name: 'Total', askPrice: true, stock: '-2' },
      { name: 'Bread', salePrice: '8.00', stock: '1250' },
      { name: 'Bread', salePrice: '9.00' },
    ]) {
      await shop.addProduct(fields);
    }
    const [before, file] = [await catalogueOf(shop), await exportOf(shop)];

    expect(file).toContain('=""8690000000012""');
    expect(await importFile(shop, file)).toMatchObject({
      created: 0,
      unchanged: 65,
      stockKept: 0,
      errors: [],
    });
    const other = await testShop();
    expect(await importFile(other, file)).toMatchObject({ created: 65, errors: [] });
    expect(await importFile(other, file)).toMatchObject({ created: 0, unchanged: 65 });
    expect(await catalogueOf(other)).toEqual(before);
  });
});

describe.skipIf(!existsSync('../shared/data/products-world.csv'))('real product lists', () => {
  const tooLong = 'name: A name has 1 to 120 characters';
  test.each([
    ['products-turkey.csv', []],
    // One GTIN is there twice, with different padding.
    ['products-world.csv', [expect.stringContaining('is already on row 9'), tooLong, tooLong]],
  ])('%s loses only its bad rows', { timeout: 120_000 }, async (name, causes) => {
    const [header, ...rows] = readFileSync(`../shared/data/${name}`, 'utf8').trimEnd().split('\n');
    const file = [`price,${header}`, ...rows.map((row) => `9.90,${row}`)].join('\n');
    const report = await importFile(await testShop(), file);
    expect(report.errors.map(({ message }) => message)).toEqual(causes);
    expect(report.created).toBe(rows.length - causes.length);
  });
});
