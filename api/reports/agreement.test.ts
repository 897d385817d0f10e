import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { reportsApi } from '@/domain/contract/reports';
import { summaryApi } from '@/domain/contract/summary';
import { dayOf, MINUTE, shiftDay } from '@/domain/day';
import { moneyText } from '@/domain/money';
import { testShop } from '@/tests/support/api';

const add = (items, pick) => items.reduce((total, item) => total + pick(item), 0);
const DAY_FIGURES = ['salesCount', 'grossSales', 'discounts', 'netSales', 'costOfGoods', 'grossProfit'];

/** Trades at random in two stores for about five days, and notes the levels as each day ends. */
async function trade(seed, timeZone, now) {
  const roll = (sides) => (seed = (seed * 48271) % 2147483647) % sides;
  const pick = (items) => items[roll(items.length)];
  const shop = await testShop({ timeZone, now });
  const { admin } = shop;
  const storeIds = [shop.storeId, (await shop.addStore()).id];
  const sellers = [admin, await shop.addStaff('cashier', storeIds), await shop.addStaff('manager', storeIds)];
  const products = [];
  for (const unit of ['piece', 'kg', 'piece', 'litre', 'piece']) {
    const prices = { salePrice: moneyText(900 + roll(5000)), costPrice: moneyText(roll(900)) };
    products.push(await shop.addProduct({ unit, stock: String(roll(40)), ...prices }));
  }
  const [open, sold, closingLevels] = [new Map(), [], new Map()];

  for (let step = 0; step < 130; step++) {
    shop.advance((2 + roll(110)) * MINUTE);
    const [storeId, by, action, clientRef] = [pick(storeIds), pick(sellers), roll(14), randomUUID()];
    const session = open.get(storeId);
    const refundable = sold.filter((sale) => sale.storeId === storeId);
    if (!session) {
      open.set(storeId, await shop.openRegister(moneyText(roll(30000)), by, storeId));
    } else if (action === 0) {
      await by.post(`/registers/${session.id}/close`, { countedCash: moneyText(roll(90000)) });
      open.delete(storeId);
    } else if (action < 4 && refundable.length > 0) {
      const [sale] = sold.splice(sold.indexOf(pick(refundable)), 1);
      const lines = [{ lineId: pick(sale.lines).id, quantity: '1' }];
      await admin.post(`/sales/${sale.id}/${pick(['void', 'return'])}`, { clientRef, lines });
    } else if (action === 4) {
      const [reason, delta] = pick([
        ['receipt', '9'],
        ['damage', '-2'],
        ['count', '3'],
      ]);
      await admin.post('/stock/adjust', { storeId, productId: pick(products).id, reason, delta });
    } else if (action === 5) {
      await admin.put(`/products/${pick(products).id}`, { costPrice: moneyText(roll(900)) });
    } else {
      const lines = Array.from({ length: 1 + roll(3) }, () => pick(products)).map((product) => [
        product,
        product.unit === 'piece' ? String(1 + roll(3)) : `1.${100 + roll(900)}`,
        moneyText(roll(100)),
      ]);
      sold.push(await shop.sell(session, lines, { by, cartDiscount: moneyText(roll(200)) }));
    }
    const levels = await shop.database.read((db) => db.selectFrom('stockLevels').selectAll().execute());
    closingLevels.set(dayOf(shop.clock(), timeZone), levels);
  }
  return { admin, storeIds, closingLevels, roll };
}

/** Adds up the figures of the rows that share a key. */
function merged(rows, key, figuresOf) {
  const sums = {};
  for (const row of rows) {
    sums[row[key]] = figuresOf(row).map((figure, index) => figure + (sums[row[key]]?.[index] ?? 0));
  }
  return sums;
}

it.each([
  [21, 'Europe/Istanbul', '2026-03-09T08:00:00Z'],
  [22, 'America/New_York', '2026-10-30T12:00:00Z'],
  [23, 'Australia/Lord_Howe', '2026-10-01T20:00:00Z'],
])(
  'every report agrees with the Daily summaries (seed %i, %s)',
  { timeout: 120_000 },
  async (seed, zone, now) => {
    const { admin, storeIds, closingLevels, roll } = await trade(seed, zone, now);
    const days = [...closingLevels.keys()];
    const ranges = [
      [0, days.length - 1],
      ...days.map((_, first) => [first, first + roll(days.length - first)]),
    ];

    for (const [first, last] of ranges) {
      const [from, to, storeId] = [
        days[first],
        days[last],
        [undefined, ...storeIds][last === first ? 0 : roll(3)],
      ];
      const store = storeId ? `&storeId=${storeId}` : '';
      const reportOf = async ({ path, reply }) =>
        reply.parse(await admin.send('GET', `${path}?from=${from}&to=${to}${store}`));
      const summaries = [];
      for (let date = from; date <= to; date = shiftDay(date, 1)) {
        summaries.push(summaryApi.daily.reply.parse(await admin.get(`/reports/daily?date=${date}${store}`)));
      }
      const expectTotals = ({ totals }, figures) => {
        for (const figure of figures)
          expect(totals[figure], figure).toBe(add(summaries, (day) => day[figure]));
      };

      const byDay = await reportOf(reportsApi.salesByDay);
      expect(summaries.filter((day) => day.salesCount + day.returns.count > 0)).toMatchObject(byDay.data);
      expectTotals(byDay, DAY_FIGURES);
      expect(byDay.totals.returns.total).toBe(add(summaries, (day) => day.returns.total));

      const staff = await reportOf(reportsApi.staff);
      const takings = (row) => [
        ...[row.salesCount, row.grossSales, row.discounts, row.netSales],
        ...[row.voids.count, row.voids.total, row.returns.count, row.returns.total],
      ];
      const cashiers = summaries.flatMap((day) => day.cashiers);
      expect(merged(staff.data, 'id', takings)).toEqual(merged(cashiers, 'id', takings));
      expectTotals(staff, ['salesCount', 'grossSales', 'netSales']);

      const top = await reportOf(reportsApi.topProducts);
      expectTotals(top, ['netSales', 'costOfGoods', 'grossProfit']);
      if (from === to) {
        const best = top.data.filter((row) => row.netSales > 0);
        expect(best.map((row) => [row.productId, row.quantity, row.netSales])).toEqual(
          summaries[0].topProducts.map((row) => [row.id, row.quantity, row.total]),
        );
      }

      const registers = await reportOf(reportsApi.registers);
      const opened = summaries.flatMap((day) =>
        day.sessions.filter((one) => dayOf(one.openedAt, zone) === day.date),
      );
      expect(opened.reverse()).toMatchObject(registers.data);
      expect(registers.totals.difference).toBe(add(opened, (session) => session.difference ?? 0));

      const stock = await reportOf(reportsApi.stockValue);
      const shelves = closingLevels
        .get(to)
        .filter((one) => one.quantity > 0 && one.storeId === (storeId ?? one.storeId));
      const quantity = (row) => [row.quantity];
      expect(merged(stock.data, 'productId', quantity)).toEqual(merged(shelves, 'productId', quantity));
      expect(stock.totals.costValue).toBe(
        add(stock.data, (row) => Math.round((row.quantity * row.costPrice) / 1000)),
      );
    }
  },
);
