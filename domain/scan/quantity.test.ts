import { expect, test } from 'vitest';
import { quantityScanned } from './quantity';

test.each([
  ['piece', undefined, undefined, 1000],
  ['piece', undefined, '12', 12_000],
  ['kg', undefined, undefined, undefined],
  ['kg', undefined, '0,5', 500],
  ['kg', 350, undefined, 350],
  ['kg', 350, '3', 1050],
  ['kg', 0, undefined, undefined],
])(
  'a product by the %s, with label weight %s and %s typed first, gives %s',
  (unit, weight, times, quantity) => {
    expect(quantityScanned({ product: { unit }, weight }, times)).toBe(quantity);
  },
);
