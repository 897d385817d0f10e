import { expect, test } from 'vitest';
import { createFormat } from '@/domain/format';
import { wordChange } from './word-change';

const worded = (language, kind, field, from, to) =>
  Object.values(
    wordChange({ kind, field, from, to }, createFormat({ language, currency: 'TRY', timeZone: 'UTC' })),
  );

test('fields and values are worded for the reader', () => {
  expect(worded('tr', 'money', 'salePrice', 0, 125050)).toEqual(['Satış fiyatı', '₺0,00', '₺1.250,50']);
  expect(worded('en', 'quantity', 'criticalLevel', 750, 4000)).toEqual(['Critical level', '0.750', '4']);
  expect(worded('en', 'plain', 'vatRate', 0, 20)).toEqual(['VAT rate', '0%', '20%']);
  expect(worded('tr', 'plain', 'role', 'cashier', 'admin')).toEqual(['Rol', 'Kasiyer', 'Yönetici']);
  expect(worded('en', 'plain', 'storeIds', [], ['A', 'B'])).toEqual(['Stores', undefined, 'A, B']);
  expect(worded('en', 'plain', 'active', true, false)).toEqual(['Active', 'Yes', 'No']);
  expect(worded('en', 'plain', 'note', '', 'cashier')).toEqual(['Note', undefined, 'cashier']);
});
