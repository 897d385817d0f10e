import { expect, test } from 'vitest';
import { toCsv } from './csv';

test('Turkish files have semicolons and decimal commas', async () => {
  const rows = [['Şeker; toz', { money: -1250 }, { quantity: 750 }, 1.5, null]];
  expect(await toCsv(rows, 'tr')).toBe('\ufeff"Şeker; toz";-12,50;0,750;1,5;');
  expect(await toCsv(rows, 'en')).toBe('\ufeffŞeker; toz,-12.50,0.750,1.5,');
});

test.each(['=1+1', '+90', '-2', '@home', '\t=1'])('%j stays text', async (text) => {
  expect(await toCsv([[text, { code: text }]], 'en')).toBe(`\ufeff'${text},'${text}`);
});

test('a code keeps its zeros in a spreadsheet', async () => {
  expect(await toCsv([[{ code: '00001036' }]], 'en')).toBe('\ufeff"=""00001036"""');
});
