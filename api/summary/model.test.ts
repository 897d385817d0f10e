import { expect, it } from 'vitest';
import { summaryApi } from '@/domain/contract/summary';
import { createFormat } from '@/domain/format';
import { headlineSections } from '@/domain/summary/headline';
import { wordingOf } from '@/domain/summary/section';
import { sectionsOf } from '@/domain/summary/sections';
import { add, cents, halfUp, METHODS, trade } from '@/tests/support/random-trade';
import { recordsBehind } from '@/tests/support/summary';

const moneyIn = ({ kind, amount }) => (['refund', 'expense', 'toSafe'].includes(kind) ? -amount : amount);

function modelOf(entries) {
  const of = (kind, method?) =>
    add(entries.filter((one) => one.kind === kind && (!method || one.method === method)));
  const byMethod = (kind) => Object.fromEntries(METHODS.map((method) => [method, of(kind, method)]));
  return {
    salesCount: add(entries, (one) => one.sales ?? 0),
    grossSales: of('sale'),
    discounts: add(entries, (one) => one.discount ?? 0),
    salesByMethod: byMethod('sale'),
    returns: { total: of('refund'), byMethod: byMethod('refund') },
    netSales: of('sale') - of('refund'),
    collections: of('collection'),
    income: of('income'),
    expenses: of('expense'),
    toSafe: of('toSafe'),
    fromSafe: of('fromSafe'),
    late: {
      total: add(
        entries.filter((one) => one.late),
        moneyIn,
      ),
    },
    takenAfterClosing: {
      total: add(
        entries.filter((one) => !one.drawer),
        moneyIn,
      ),
    },
  };
}

function goodsModelOf(entries) {
  const goods = entries.flatMap((one) => one.goods ?? []);
  const sumsBy = (key) =>
    [...new Set(goods.map((line) => line[key]))].map((value) => {
      const lines = goods.filter((line) => line[key] === value);
      return {
        [key]: value,
        total: add(lines, (line) => line.net),
        quantity: add(lines, (line) => line.milli),
      };
    });
  return {
    costOfGoods: add(goods, (line) => line.cost),
    grossProfit: add(goods, (line) => line.net - line.cost),
    vatRates: sumsBy('rate')
      .sort((a, b) => a.rate - b.rate)
      .map(({ rate, total }) => ({
        rate,
        total,
        vat: total < 0 ? 0 - halfUp(-total * rate, 100 + rate) : halfUp(total * rate, 100 + rate),
      })),
    topProducts: sumsBy('id')
      .filter(({ total }) => total > 0)
      .sort((a, b) => b.total - a.total || (a.id < b.id ? -1 : 1)),
  };
}

function cashModelOf(drawers, journal) {
  const expected = (drawer) =>
    drawer.float +
    add(
      journal.filter((one) => one.drawer === drawer && one.method === 'cash'),
      moneyIn,
    );
  const isFirst = (drawer) => drawer === drawers.find((one) => one.storeId === drawer.storeId);
  const isLast = (drawer) => drawer === drawers.findLast((one) => one.storeId === drawer.storeId);
  const counted = drawers.length > 0 && drawers.every((drawer) => drawer.counted !== undefined);
  return {
    openingCash: add(drawers.filter(isFirst), (drawer) => drawer.float),
    expectedCash: add(drawers, (drawer) => expected(drawer) - (isLast(drawer) ? 0 : drawer.counted)),
    countedCash: counted ? add(drawers.filter(isLast), (drawer) => drawer.counted) : null,
    difference: counted ? add(drawers, (drawer) => drawer.counted - expected(drawer)) : null,
  };
}

it.each([
  [11, 'Europe/Istanbul', '2026-03-09T08:00:00Z'],
  [12, 'America/New_York', '2026-10-31T12:00:00Z'],
  [13, 'Australia/Lord_Howe', '2026-10-02T20:00:00Z'],
])(
  'equals an independent model, and every total adds up (seed %i, %s)',
  { timeout: 120_000 },
  async (seed, timeZone, now) => {
    const { admin, cashier, storeIds, journal, drawers } = await trade(seed, timeZone, now);
    const words = wordingOf(createFormat({ language: 'en', currency: 'TRY', timeZone }));
    for (const date of new Set(journal.map((one) => one.day))) {
      for (const [by, storeId] of [
        [admin, undefined],
        [admin, storeIds[1]],
        [cashier, storeIds[0]],
      ]) {
        const reply = await by.get(`/reports/daily?date=${date}${storeId ? `&storeId=${storeId}` : ''}`);
        const summary = summaryApi.daily.reply.parse(reply);
        const inView = (one) => one.day === date && (!storeId || one.storeId === storeId);
        const seen = journal.filter((one) => inView(one) && (by === admin || one.owner === by));
        expect(summary).toMatchObject(modelOf(seen));
        const { costOfGoods, grossProfit, ...goods } = goodsModelOf(seen);
        expect(summary).toMatchObject(goods);
        expect([summary.costOfGoods, summary.grossProfit]).toEqual(
          by === admin ? [costOfGoods, grossProfit] : [undefined, undefined],
        );
        if (by === admin) expect(summary).toMatchObject(cashModelOf(drawers.filter(inView), journal));
        expect(add(summary.hours, (hour) => hour.total)).toBe(summary.grossSales);
        expect(add(summary.vatRates, (rate) => rate.total)).toBe(summary.netSales);
        expect(add(summary.cashiers, (one) => one.netSales)).toBe(summary.netSales);

        const sections = [...sectionsOf(summary, words), ...headlineSections(summary, words)];
        const cells = sections.flatMap(({ lines }) => lines.flatMap((line) => line.cells));
        for (const { records, value, negated } of cells.filter((cell) => cell.records)) {
          const listed = await recordsBehind(by, summaryApi.records.query.encode(records), 15);
          const total = add(listed, (record) => cents(record.amount));
          expect({ money: negated ? 0 - total : total }, JSON.stringify(records)).toEqual(value);
        }
      }
    }
  },
);
