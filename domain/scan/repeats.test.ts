import { expect, test } from 'vitest';
import { RepeatWindow } from './repeats';

const A = '8690000000012';
const B = '48512343';

function counted(source, reads, window = new RepeatWindow()) {
  return reads.filter(([code, at]) => window.admit({ code, source, at })).map(([code]) => code);
}
const readsOfA = (...times) => times.map((at) => [A, at]);

test('keyboard reads at 0 and 1.0 s count once, and at 0 and 1.6 s twice', () => {
  expect(counted('scanner', readsOfA(0, 1000))).toHaveLength(1);
  expect(counted('scanner', readsOfA(0, 1600))).toHaveLength(2);
});

test('an ignored keyboard read does not restart the window', () => {
  expect(counted('scanner', readsOfA(0, 1000, 1600))).toHaveLength(2);
});

test('an item held before the camera for 5 s counts once, and again after it has been away', () => {
  const held = Array.from({ length: 51 }, (_, frame) => frame * 100);
  expect(counted('camera', readsOfA(...held))).toHaveLength(1);
  expect(counted('camera', readsOfA(...held, 6600))).toHaveLength(2);
});

test('A, B, A within a second gives one of each', () => {
  expect(
    counted('scanner', [
      [A, 0],
      [B, 400],
      [A, 800],
    ]),
  ).toEqual([A, B]);
});

test('a UPC-A read as 12 or 13 digits is one code, while 0123 and 123 are two', () => {
  const reads = ['050000463916', '0050000463916', '0123', '123'].map((code) => [code, 0]);
  expect(counted('camera', reads)).toEqual(['050000463916', '0123', '123']);
});

test('clearing it lets a code count again at once', () => {
  const window = new RepeatWindow();
  counted('scanner', readsOfA(0), window);
  window.clear();
  expect(counted('scanner', readsOfA(100), window)).toHaveLength(1);
});
