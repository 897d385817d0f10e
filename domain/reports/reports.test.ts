import { expect, it } from 'vitest';
import { REPORT_KEYS, reportsApi } from '@/domain/contract/reports';
import { toCsv } from '@/domain/csv';
import { createFormat } from '@/domain/format';
import { testShop } from '@/tests/support/api';
import { reportCsv } from './export';
import { trendOf } from './trend';
import { reportWordingOf } from './wording';

const ROWS = [
  { date: '2026-01-31', netSales: 500 },
  { date: '2026-02-02', netSales: -200 },
  { date: '2026-02-28', netSales: 900 },
];

it('charts quiet days as zero', () => {
  expect(trendOf(ROWS.slice(0, 2), '2026-01-31', '2026-02-03').bars.map((bar) => bar.netSales)).toEqual([
    500, 0, -200, 0,
  ]);
});

it('charts a long period by month', () => {
  const { step, bars } = trendOf(ROWS, '2025-12-31', '2026-04-02');
  expect(step).toBe('month');
  expect(bars.map(({ day, netSales }) => `${day} ${netSales}`)).toEqual([
    '2025-12-01 0',
    '2026-01-01 500',
    '2026-02-01 700',
    '2026-03-01 0',
    '2026-04-01 0',
  ]);
});

it("exports each report for a Turkish Excel, with names as text and times on the shop's clock", async () => {
  const shop = await testShop({ now: '2026-03-09T21:30:00Z' });
  const fields = { name: '=Çay', unit: 'kg', barcodes: ['0123'], salePrice: '40.00', costPrice: '30.00' };
  const tea = await shop.addProduct({ ...fields, stock: '2' });
  const session = await shop.openRegister('100.00');
  await shop.sell(session, [[tea, '0.500', '2.00']]);
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '117.50', note: '-1 coin' });

  const words = reportWordingOf(
    createFormat({ language: 'tr', currency: 'TRY', timeZone: 'Europe/Istanbul' }),
  );
  const lines = {};
  for (const key of REPORT_KEYS) {
    const { path, reply } = reportsApi[key];
    const { data } = reply.parse(await shop.admin.send('GET', `${path}?from=2026-03-10&to=2026-03-10`));
    lines[key] = (await toCsv(reportCsv(key, data, words), 'tr')).split('\r\n').slice(1);
  }
  expect(lines).toEqual({
    salesByDay: ['2026-03-10;1;18,00;2,00;0;0,00;0;0,00;18,00;18,00;15,00;3,00'],
    topProducts: [`'=Çay;"=""0123""";;Kilogram;0,500;18,00;15,00;3,00`],
    stockValue: [`'=Çay;"=""0123""";;Kilogram;1,500;30,00;40,00;45,00;60,00`],
    registers: [
      "Store A;2026-03-10 00:30;Test Admin;2026-03-10 00:30;Test Admin;100,00;18,00;0,00;0,00;0,00;0,00;0,00;0,00;118,00;117,50;-0,50;'-1 coin",
    ],
    staff: ['Test Admin;1;18,00;2,00;0;0,00;0;0,00;18,00;18,00'],
  });
});
