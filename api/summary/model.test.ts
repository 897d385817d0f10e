import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { summaryApi } from '@/domain/contract/summary';
import { MINUTE } from '@/domain/day';
import { createFormat } from '@/domain/format';
import { wordingOf } from '@/domain/summary/section';
import { sectionsOf } from '@/domain/summary/sections';
import { testShop } from '@/tests/support/api';
import { recordsBehind } from '@/tests/support/summary';

const cents = (text) => Math.round(Number(text) * 100);
const text = (amount) => (amount / 100).toFixed(2);
const add = (items, pick = (item) => item.amount) => items.reduce((total, item) => total + pick(item), 0);
const METHODS = ['cash', 'card', 'transfer', 'credit'];

/** Trades at random for about three days, and notes each movement of money in a plain journal. */
async function trade(seed, timeZone, now) {
  const roll = (sides) => (seed = (seed * 48271) % 2147483647) % sides;
  const pick = (items) => items[roll(items.length)];
  const shop = await testShop({ timeZone, now });
  const { admin } = shop;
  const storeIds = [shop.storeId, (await shop.addStore()).id];
  const cashier = await shop.addStaff('cashier', storeIds);
  const customer = await admin.post('/customers', { name: 'Test Customer' });
  const products = [];
  for (const vatRate of [1, 10, 20])
    products.push(
      await shop.addProduct({ vatRate, salePrice: text(300 + roll(5000)), costPrice: text(roll(300)) }),
    );
  const dayAt = (at) => new Intl.DateTimeFormat('sv', { timeZone }).format(at);
  const [journal, drawers, refundable] = [[], [], []];

  for (let step = 0; step < 170; step++) {
    shop.advance((2 + roll(45)) * MINUTE);
    const storeId = pick(storeIds);
    const by = pick([admin, cashier]);
    const drawer = drawers.findLast((one) => one.storeId === storeId);
    const isOpen = drawer && drawer.counted === undefined;
    if (!drawer || (!isOpen && roll(3) === 0)) {
      const float = roll(30000);
      const { id } = await shop.openRegister(text(float), by, storeId);
      drawers.push({ id, storeId, float, day: dayAt(shop.clock()) });
      continue;
    }
    // Once the register is closed, a record was either made just before that or taken after it.
    const inDrawer = isOpen || roll(2) === 0;
    const at = !isOpen && inDrawer ? drawer.closedAt - MINUTE : shop.clock();
    const [clientRef, createdAt] = [randomUUID(), new Date(at).toISOString()];
    const note = (kind, method, amount, more = {}) =>
      journal.push({
        kind,
        method,
        amount,
        storeId,
        day: dayAt(at),
        drawer: inDrawer && drawer,
        late: !isOpen,
        owner: by,
        ...more,
      });
    const [action, amount, method] = [roll(12), 1 + roll(9000), pick(['cash', 'cash', 'card', 'transfer'])];

    if (action === 0 && isOpen) {
      Object.assign(drawer, { counted: roll(90000), closedAt: shop.clock() });
      await by.post(`/registers/${drawer.id}/close`, { countedCash: text(drawer.counted) });
    } else if (action < 3 && isOpen && refundable.some((one) => one.sale.storeId === storeId)) {
      const [{ sale, owner }] = refundable.splice(
        refundable.findIndex((one) => one.sale.storeId === storeId),
        1,
      );
      const lines = [{ lineId: sale.lines[0].id, quantity: '1' }];
      const { refunds } = await admin.post(`/sales/${sale.id}/${pick(['void', 'return'])}`, {
        clientRef,
        lines,
      });
      for (const paid of refunds) note('refund', paid.method, cents(paid.amount), { owner });
    } else if (action === 3) {
      await by.post(`/customers/${customer.id}/collections`, {
        clientRef,
        sessionId: drawer.id,
        amount: text(amount),
        method,
        createdAt,
      });
      note('collection', method, amount);
    } else if (action < 6) {
      const [type, category] = [
        pick(['income', 'expense']),
        pick(['Rent', 'Tea', method === 'cash' ? 'safe' : 'Tea']),
      ];
      const entry = {
        clientRef,
        storeId,
        sessionId: drawer.id,
        type,
        category,
        amount: text(amount),
        method,
        at: createdAt,
      };
      const { id } = await admin.post('/cash-entries', entry);
      const kind = category === 'safe' ? { income: 'fromSafe', expense: 'toSafe' }[type] : type;
      note(kind, method, amount, { owner: admin });
      if (!isOpen || roll(3) > 0) continue;
      await admin.post(`/cash-entries/${id}/reverse`, { clientRef: randomUUID() });
      note(kind, method, -amount, { owner: admin });
    } else {
      const lines = [0, 1].map(() => [pick(products), 1 + roll(3), roll(100)]);
      const cartDiscount = roll(100);
      const total =
        add(lines, ([product, quantity, off]) => cents(product.salePrice) * quantity - off) - cartDiscount;
      const [other, share] = [pick(METHODS.slice(1)), 1 + roll(total - 1)];
      const sale = await shop.sell(
        drawer,
        lines.map(([product, quantity, off]) => [product, String(quantity), text(off)]),
        {
          by,
          createdAt,
          customerId: customer.id,
          cartDiscount: text(cartDiscount),
          payments: [
            { method: other, amount: text(share) },
            { method: 'cash', amount: text(total - share + roll(500)) },
          ],
        },
      );
      note('sale', other, share, { sales: 1, discount: cartDiscount + add(lines, (line) => line[2]) });
      note('sale', 'cash', total - share);
      refundable.push({ sale, owner: by });
    }
  }
  return { admin, cashier, storeIds, journal, drawers };
}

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
        expect(summary).toMatchObject(
          modelOf(journal.filter((one) => inView(one) && (by === admin || one.owner === by))),
        );
        if (by === admin) expect(summary).toMatchObject(cashModelOf(drawers.filter(inView), journal));
        expect(add(summary.hours, (hour) => hour.total)).toBe(summary.grossSales);
        expect(add(summary.vatRates, (rate) => rate.total)).toBe(summary.netSales);
        expect(add(summary.cashiers, (one) => one.netSales)).toBe(summary.netSales);

        const cells = sectionsOf(summary, words).flatMap(({ lines }) => lines.flatMap((line) => line.cells));
        for (const { records, value, negated } of cells.filter((cell) => cell.records)) {
          const listed = await recordsBehind(by, summaryApi.records.query.encode(records), 15);
          const total = add(listed, (record) => cents(record.amount));
          expect({ money: negated ? 0 - total : total }, JSON.stringify(records)).toEqual(value);
        }
      }
    }
  },
);
