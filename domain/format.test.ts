import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormat } from './format';
import { periodOf } from './periods';
import { readMoney } from './typed-number';

const en = createFormat({ language: 'en', currency: 'TRY', timeZone: 'Europe/Istanbul' });
const tr = createFormat({ language: 'tr', currency: 'TRY', timeZone: 'Europe/Istanbul' });

test('money and quantities follow the language', () => {
  expect([en.money(123450), tr.money(123450)]).toEqual(['₺1,234.50', '₺1.234,50']);
  expect([-1000, 0, 5].map(en.signedMoney)).toEqual(['−₺10.00', '₺0.00', '+₺0.05']);
  expect(createFormat({ ...en, currency: 'CHF' }).money(100)).toBe('CHF\u00a01.00');
  expect([en.quantity(-1000, 'piece'), tr.quantity(1250750, 'kg')]).toEqual(['−1', '1.250,750\u00a0kg']);
  expect([en.percent(12.5), tr.percent(12.5)]).toEqual(['12.5%', '%12,5']);
});

test('any shown amount reads back as itself', () => {
  const amounts = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });
  fc.assert(
    fc.property(amounts, fc.constantFrom(en, tr), (amount, format) => {
      expect(readMoney(format.money(amount).replace('₺', ''))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test("times are in the business's zone, and a day never shifts", () => {
  expect(en.dateTime('2026-03-10T20:59:59Z')).toBe('10 Mar 2026 23:59');
  expect(en.dateTime('2026-03-10T21:00:00Z')).toBe('11 Mar 2026 00:00');
  expect(createFormat({ ...tr, timeZone: 'Pacific/Honolulu' }).day('2026-02-01', 'long')).toBe(
    '1 Şubat 2026 Pazar',
  );
});

test('periods cross the ends of months and years', () => {
  expect(periodOf('lastMonth', '2028-03-31')).toMatchObject({ from: '2028-02-01', to: '2028-02-29' });
  expect(periodOf('week', '2027-01-02')).toMatchObject({ from: '2026-12-27', to: '2027-01-02' });
});
