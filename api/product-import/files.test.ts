import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '@/domain/limits';
import { testShop } from '@/tests/support/api';
import { catalogueOf, importFile, sendImport, workbook } from '@/tests/support/import';

async function imported(file) {
  const shop = await testShop();
  const { errors } = await importFile(shop, file);
  return { errors, products: await catalogueOf(shop) };
}

function savedAs(encoding, text) {
  if (encoding === 'utf-8') return text;
  const letters = new TextDecoder(encoding).decode(Uint8Array.from({ length: 256 }, (_, byte) => byte));
  return [...text].map((letter) => letters.indexOf(letter));
}
const asWindows1254 = (text) => savedAs('windows-1254', text);

const CLEAN = 'Barcode,Name,Price,VAT\n00001036,Şeker,12.50,1\n8690000000012,Yoğurt,1250.00,10\n';
const TURKISH =
  'Barkod;Ürün Adı;Satış Fiyatı;KDV\r\n00001036;Şeker;12,50;1\r\n8690000000012;Yoğurt;1.250,00;10\r\n';
const TITLES = ['Barcode', 'Name', 'Price', 'VAT'];

test.each(
  Object.entries({
    clean: CLEAN,
    'Turkish Excel': asWindows1254(TURKISH),
    'UTF-8 with a BOM': `\ufeff${TURKISH}`,
    'Unicode text': Buffer.from(`\ufeff${TURKISH.replaceAll(';', '\t')}`, 'utf16le'),
    'UTF-16, big end first': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
    'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
    'a separator line': `sep=;\n${TURKISH}`,
    'a heading and blank rows': `Fiyat listesi, Ocak, 2026\n\n;;;\n${TURKISH.replaceAll('\r\n', '\n;;;\n')}`,
    'capitals, units and padding': CLEAN.replace(/.*/, ' BARCODE , PRODUCT_NAME ,Price (TL),VAT %'),
    'currency and percent signs': TURKISH.replace('12,50;1', '₺12,50;%1').replace(',00;10', ',00 TL;10%'),
    'number formats on codes': CLEAN.replace('00001036', "'00001036").replace(
      '8690000000012',
      '"8,690,000,000,012"',
    ),
    'mixed line ends and a trailing separator': TURKISH.replace('\r\n', '\n').replaceAll('\r', ';\r'),
    'no-break spaces': TURKISH.replace('1.250,00', '1\u00a0250,00').replace('Ürün Adı', 'Ürün\u00a0Adı'),
    'titles repeated': TURKISH.replace(/(.*\r\n)(.*\r\n)/, '$1$2$1'),
    'a workbook of text': workbook(
      CLEAN.trim()
        .split('\n')
        .map((row) => row.split(',')),
    ),
    'a workbook of formatted numbers, after a cover sheet': workbook(
      [['Read me']],
      [
        ['Price list'],
        [],
        TITLES,
        [
          { value: 1036, format: '00000000' },
          'Şeker',
          12.499999999999998,
          { value: 0.01, format: '0%' },
          'a note',
        ],
        [8690000000012, 'Yoğurt', { value: 1250, format: '#,##0.00\\ "TRY";[Red]-0' }, 10],
      ],
    ),
  }),
)('the same products come from %s', async (_, file) => {
  expect(await imported(file)).toMatchObject({
    errors: [],
    products: [
      { name: 'Şeker', barcodes: ['00001036'], salePrice: '12.50', vatRate: 1 },
      { name: 'Yoğurt', barcodes: ['8690000000012'], salePrice: '1250.00', vatRate: 10 },
    ],
  });
});

test('one Turkish letter is enough, however late in the file', async () => {
  const file = asWindows1254(`Ad;Fiyat\n${';\n'.repeat(150_000)}Şeker;12,50`);
  expect((await imported(file)).products).toMatchObject([{ name: 'Şeker', salePrice: '12.50' }]);
});

test.each([
  ['utf-8', 'Молоко', 'Γάλα'],
  ['windows-1252', 'Café à la crème', 'Jalapeño'],
  ['windows-1254', 'AY ÇEKİRDEĞİ', 'Üçü bir arada çiğ ışığı'],
])('names saved as %s keep their letters', async (encoding, ...names) => {
  const { products } = await imported(savedAs(encoding, `Name,Price\n${names.join(',1\n')},2`));
  expect(products.map(({ name }) => name).sort()).toEqual(names.sort());
});

test.each([
  ['windows-1251', 'Сыр 45%'],
  ['windows-1253', 'Γάλα 1 L'],
  ['windows-1255', 'חלב טרי'],
  ['windows-1256', 'حليب'],
])('a name that %s has garbled is refused, with the cure', async (encoding, name) => {
  expect(await imported(savedAs(encoding, `Name,Price\n${name},1\nTea,2`))).toMatchObject({
    errors: [{ row: 2, message: expect.stringContaining('CSV UTF-8') }],
    products: [{ name: 'Tea' }],
  });
});

test("a workbook's dates, errors and rounded codes are refused by row", async () => {
  const { errors, products } = await imported(
    workbook([
      TITLES,
      [],
      [null, 'Date', { value: 46154, format: 'd\\.mmm' }],
      [null, { error: '#N/A' }, 1],
      [1.08690000000012e19, 'Long', 1],
      [50000463916, 'UPC', 1],
    ]),
  );
  expect(errors).toEqual([
    { row: 3, message: 'Price: "2026-05-12" is not a number' },
    { row: 4, message: 'Name: The cell shows the error #N/A' },
    { row: 5, message: expect.stringContaining('Excel has damaged this code') },
  ]);
  expect(products).toMatchObject([{ barcodes: ['050000463916'] }]);
});

describe('other tills', () => {
  test('Loyverse: variants, components, weighed goods, taxes and the columns of this store', async () => {
    const { errors, products } = await imported(
      [
        'Handle,SKU,Name,Category,Description,Sold by weight,Option 1 name,Option 1 value,Default price,Cost,Barcode,SKU of included item,Track stock,Price [Depot],In stock [Depot],Price [Store A],In stock [Store A],Low stock [Store A],"Tax - ""Food"" (1%)","Tax - ""Standard"" (20%)"',
        'sock,10001,Sock,Wear,Wool,N,Size,S,30.00,11.00,,,Y,1.00,99,35.00,24.000,5.000,N,Y',
        'sock,10002,,,,,,L,32.00,12.00,8690000000012,,Y,1.00,99,,3.000,,,',
        'olives,10003,Olives,Food,,Y,,,variable,0.00,,,Y,,,variable,2.750,,Y,N',
        'basket,10004,Basket,,,N,,,90.00,0.00,,10001,N,,,90.00,,,N,N',
        'basket,,,,,,,,,,,10003,,,,,,,,',
      ].join('\n'),
    );
    expect(errors).toEqual([]);
    expect(products).toMatchObject([
      { name: 'Basket', salePrice: '90.00', vatRate: 0 },
      { name: 'Olives', unit: 'kg', askPrice: true, stock: '2.750', vatRate: 1 },
      {
        name: 'Sock (L)',
        category: 'Wear',
        salePrice: '32.00',
        barcodes: ['8690000000012'],
        stock: '3',
        vatRate: 20,
      },
      {
        name: 'Sock (S)',
        salePrice: '35.00',
        costPrice: '11.00',
        barcodes: [],
        stock: '24',
        criticalLevel: '5',
      },
    ]);
  });

  test('opensourcepos', async () => {
    const { errors, products } = await imported(
      '\ufeffId,Barcode,"Item Name",Category,"Supplier ID","Cost Price","Unit Price","Tax 1 Name","Tax 1 Percent","Tax 2 Name","Tax 2 Percent","Reorder Level",Description,"Allow Alt Description","Item has Serial Number",Image,HSN,"location_stock"\n' +
        '7,00001036,Tea,Drinks,3,10.00,15.00,VAT,10.000,,,2.000,Black,0,0,,,40.000',
    );
    expect(errors).toEqual([]);
    expect(products).toMatchObject([
      { name: 'Tea', barcodes: ['00001036'], category: 'Drinks', costPrice: '10.00', salePrice: '15.00' },
    ]);
    expect(products).toMatchObject([{ vatRate: 10, criticalLevel: '2', stock: '40' }]);
  });
});

describe('files that are refused whole', () => {
  const SHEET = 'xl/worksheets/sheet0.xml';
  const withSheet = (xml) => zipSync({ ...unzipSync(workbook([TITLES])), [SHEET]: strToU8(xml) });
  /** Rewrites the size that the zip's directory states for the sheet. */
  function stating(size, file) {
    const bytes = Buffer.from(file);
    bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET) - 22);
    return bytes;
  }

  test.each([
    ['no bytes', 'file_empty', () => ''],
    ['only titles', 'file_empty', () => 'Name,Price\n'],
    [
      'an old .xls',
      'file_unreadable',
      () => [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, ...Array(500).fill(0)],
    ],
    ['half a workbook', 'file_unreadable', () => workbook([TITLES]).slice(0, 300)],
    ['an open quotation mark', 'file_row_broken', () => 'Name,Price\nTea,1\n"Milk,2\nSalt,3'],
    ['one endless row', 'file_row_broken', () => `Name,Price\n${','.repeat(1_000_000)}`],
    ['200,001 rows', 'file_too_many_rows', () => `Name,Price\n${'a,1\n'.repeat(LIMITS.importRows + 1)}`],
    ['over 25 MB', 'request_too_large', () => Buffer.alloc(LIMITS.importBytes + 1)],
    ['a sheet of a gigabyte', 'file_unpacks_too_large', () => stating(2 ** 30, workbook([TITLES]))],
    ['a sheet larger than it states', 'file_unreadable', () => stating(10, workbook([TITLES]))],
    [
      'one endless cell',
      'file_unpacks_too_large',
      () => withSheet(`<worksheet><v>${'1'.repeat(3_000_000)}</v></worksheet>`),
    ],
  ])('%s', async (_, code, make) => {
    const shop = await testShop();
    expect((await sendImport(shop, make())).error.code).toBe(code);
    expect(await catalogueOf(shop)).toEqual([]);
  });
});
