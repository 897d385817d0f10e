import { expect, test } from 'vitest';
import { DEFAULT_SCALE_PREFIXES } from './barcodes';
import { BLANK_PRODUCT, changedFields, lastingCode, productForm, readVatRate } from './product-form';

const milk = { ...BLANK_PRODUCT, name: 'Milk', salePrice: 2500, costPrice: 1800, barcodes: ['A1'] };
const faultsOf = (values) =>
  productForm.safeParse({ ...milk, ...values }).error?.issues.map(({ path }) => path.join('.'));

test('only what was changed is sent, a typed code and a cleared cost included', () => {
  expect(changedFields(milk, { ...milk })).toEqual({});
  expect(changedFields(milk, { ...milk, typedCode: 'A2', costPrice: undefined })).toEqual({
    barcodes: ['A1', 'A2'],
    costPrice: 0,
  });
});

test('a price is needed unless it is asked at the till, and pieces are whole', () => {
  expect(faultsOf({ salePrice: undefined })).toEqual(['salePrice']);
  expect(faultsOf({ salePrice: undefined, askPrice: true })).toBeUndefined();
  expect(faultsOf({ openingStock: { a: 1500 } })).toEqual(['openingStock.a']);
});

test.each([
  ['050000463916', '050000463916', false],
  [']d201086900000000121727123110AB1', '8690000000012', false],
  ['2800051003504', '00051', true],
])('a scan of %s is kept as %s', (scan, code, weighed) => {
  expect(lastingCode(scan, DEFAULT_SCALE_PREFIXES)).toEqual({ code, weighed });
});

test('a VAT rate is a whole percentage', () => {
  expect(['20', '%20', '20,00 %'].map(readVatRate)).toEqual([20, 20, 20]);
  for (const text of ['0.2', '101', '-1'])
    expect(() => readVatRate(text)).toThrow('A VAT rate is a whole number');
});
