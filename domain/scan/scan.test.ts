import { expect, test } from 'vitest';
import { insertedText } from './inserted';
import { fromTurkishQ, usCharacter } from './layouts';
import { keyboardScan, splitTimes } from './scan';

test('a US scanner on a Turkish-Q computer is repaired from its characters alone', () => {
  expect(keyboardScan({ text: 'Mını*12ç5' }, 'scanner', 0).code).toBe('Mini-12.5');
  expect(fromTurkishQ('httpsŞ..exampleçcom.01.A?b:c-1')).toBe('https://example.com/01/A_b?c=1');
});

test('other layouts are repaired from the physical keys', () => {
  const usText = [
    ['KeyY', true],
    ['Minus', false],
    ['Digit7', false],
    ['Digit3', true],
  ]
    .map(([key, shifted]) => usCharacter(key, shifted))
    .join('');
  expect(keyboardScan({ text: 'Zß7§', usText }, 'scanner', 0).code).toBe('Y-7#');
});

test('the text as it came is looked up first, and what a person typed is kept', () => {
  expect(keyboardScan({ text: '12*34' }, 'scanner', 0)).toMatchObject({
    code: '12*34',
    spellings: ['12*34', '12-34'],
  });
  expect(keyboardScan({ text: ' süt ' }, 'typed', 0).code).toBe('süt');
});

test.each([
  ['3*', { times: '3', rest: '' }],
  ['0,750 * domates', { times: '0,750', rest: 'domates' }],
  ['3*8690000000012', { times: '3', rest: '8690000000012' }],
  ['Mını*12ç5', { rest: 'Mını*12ç5' }],
])('%s is split at its multiplier', (text, parts) => {
  expect(splitTimes(text)).toEqual(parts);
});

test.each([
  ['', '8', undefined, '8'],
  ['100', '1008', undefined, '8'],
  ['100', '18600', undefined, '86'],
  ['100.00', '8', undefined, '8'],
  ['86.00', '8', { start: 0, end: 5 }, '8'],
  ['100', '10', undefined, ''],
])('from "%s" to "%s"', (before, after, selected, inserted) => {
  expect(insertedText(before, after, selected)).toBe(inserted);
});
