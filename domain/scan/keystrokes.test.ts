import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkDigit } from '@/domain/barcodes';
import { findScanStart, joinKeys } from './keystrokes';

const MILK = '8690000000012';
const KNOWN = new Set([MILK, 'Mini-12.5', '168901', '00051', '100', '4011', 'Code 128']);
const FAST = [5];
const SLOW = [150];
const HAND = [130, 210, 90, 170, 260, 110];

/** Each part is [text, gaps between its keys, pause before it]. Gives the scan that is found, if any. */
function scanIn(target, ...parts) {
  let at = 0;
  const keys = parts.flatMap(([text, gaps, pause = 0]) => {
    at += pause;
    return [...text].map((character, index) => ({ text: character, at: (at += gaps[index % gaps.length]) }));
  });
  const start = findScanStart(keys, target, (code) => KNOWN.has(code));
  return start === undefined ? undefined : joinKeys(keys.slice(start)).text;
}

describe.each(['number', 'text', 'none'])('into %s', (target) => {
  test.each([MILK, '48512343', 'Mını*12ç5', '168901', '00051', '4011', 'Code 128', 'NEW-77812', '7712345'])(
    '%s is a scan, fast or slow',
    (code) => {
      expect(scanIn(target, [code, FAST])).toBe(code);
      expect(scanIn(target, [code, SLOW])).toBe(code);
    },
  );

  test('typing just before a scan is not part of it', () => {
    expect(scanIn(target, ['50', HAND], [MILK, FAST, 60])).toBe(MILK);
    expect(scanIn(target, ['50', HAND], [MILK, SLOW, 400])).toBe(MILK);
    expect(scanIn(target, ['50', HAND], ['NEW-77812', FAST, 400])).toBe('NEW-77812');
  });

  test('a scanner that stalls in mid-code is read whole', () => {
    expect(scanIn(target, ['86900', FAST], ['00000012', FAST, 600])).toBe(MILK);
    expect(scanIn(target, ['48512', FAST], ['343', FAST, 600])).toBe('48512343');
  });
});

test.each([
  '100',
  '4011',
  '20',
  '1250',
  '1.250,50',
  '58,99',
  '0.750',
  '15000',
  '250000',
  '15000000',
  '10%',
  '-3',
  '50 TL',
])('a person typing %s into an amount is left alone', (text) =>
  expect(scanIn('number', [text, HAND])).toBeUndefined(),
);

test('a short sum typed in even time is no scan, even if it is also a code', () => {
  expect(scanIn('number', ['100', SLOW])).toBeUndefined();
  expect(scanIn('number', ['2000', SLOW])).toBeUndefined();
});

test.each(['Süt 1 L', '05321234567', '905321234569', 'a.b1@example.com'])(
  'a person typing %s as text is left alone',
  (text) => expect(scanIn('text', [text, HAND])).toBeUndefined(),
);

test('a slow scan straight after a sum leaves the sum', () => {
  expect(scanIn('number', ['50', SLOW], [MILK, SLOW])).toBe(MILK);
});

test("a product's long code is a scan in any field, however uneven its keys", () => {
  expect(scanIn('text', [MILK, HAND])).toBe(MILK);
  expect(scanIn('number', ['Mini-12.5', HAND])).toBe('Mini-12.5');
});

test('one stray key does not stop Enter from pressing a button', () => {
  expect(scanIn('none', ['x', HAND])).toBeUndefined();
  expect(scanIn('none')).toBeUndefined();
});

test('no GTIN gets into an amount, however uneven the scanner', () => {
  const gtin = fc.stringMatching(/^[1-9](\d{6}|\d{10,12})$/).map((digits) => digits + checkDigit(digits));
  const gaps = fc.array(fc.integer({ min: 0, max: 900 }), { minLength: 1, maxLength: 14 });
  fc.assert(
    fc.property(gtin, gaps, (code, pace) => scanIn('number', [code, pace]) === code),
    { seed: 1, numRuns: 500 },
  );
});
