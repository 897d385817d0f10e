import { randomUUID } from 'node:crypto';
import { MINUTE } from '@/domain/day';
import { testShop } from './api';

export const cents = (text) => Math.round(Number(text) * 100);
const text = (amount) => (amount / 100).toFixed(2);
export const add = (items, pick = (item) => item.amount) =>
  items.reduce((total, item) => total + pick(item), 0);
export const METHODS = ['cash', 'card', 'transfer', 'credit'];

export const halfUp = (numerator, denominator) =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

/** What each of two lines earned and cost. With two, the largest remainder is the nearer kuruş, and a tie goes to the first. */
function goodsOf(lines, cartDiscount) {
  const totals = lines.map(([product, milli, off]) => halfUp(cents(product.salePrice) * milli, 1000) - off);
  const first = halfUp(cartDiscount * totals[0], totals[0] + totals[1]);
  return lines.map(([product, milli], index) => ({
    id: product.id,
    rate: product.vatRate,
    milli,
    net: totals[index] - (index === 0 ? first : cartDiscount - first),
    cost: halfUp(cents(product.costPrice) * milli, 1000),
  }));
}

const returnedPart = (line, milli) => ({
  ...line,
  milli: -milli,
  net: -halfUp(line.net * milli, line.milli),
  cost: -halfUp(line.cost * milli, line.milli),
});

/** Trades at random for about three days, and notes each movement of money in a plain journal. */
export async function trade(seed, timeZone, now) {
  const roll = (sides) => (seed = (seed * 48271) % 2147483647) % sides;
  const pick = (items) => items[roll(items.length)];
  const shop = await testShop({ timeZone, now });
  const { admin } = shop;
  const storeIds = [shop.storeId, (await shop.addStore()).id];
  const cashier = await shop.addStaff('cashier', storeIds);
  const customer = await admin.post('/customers', { name: 'Test Customer' });
  const products = [];
  for (const [vatRate, unit] of [
    [0, 'piece'],
    [1, 'kg'],
    [10, 'piece'],
    [20, 'kg'],
    [20, 'piece'],
  ])
    products.push(
      await shop.addProduct({ vatRate, unit, salePrice: text(300 + roll(5000)), costPrice: text(roll(300)) }),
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
    // Earlier sales, and their refunds, must keep the cost and the rate of their own moment.
    if (roll(15) === 0 && isOpen) {
      const product = pick(products);
      const change = { costPrice: text(roll(300)), vatRate: pick([0, 1, 10, 20]) };
      Object.assign(product, await admin.put(`/products/${product.id}`, change));
    }
    const [action, amount, method] = [roll(12), 1 + roll(9000), pick(['cash', 'cash', 'card', 'transfer'])];

    if (action === 0 && isOpen) {
      Object.assign(drawer, { counted: roll(90000), closedAt: shop.clock() });
      await by.post(`/registers/${drawer.id}/close`, { countedCash: text(drawer.counted) });
    } else if (action < 3 && isOpen && refundable.some((one) => one.sale.storeId === storeId)) {
      const [{ sale, owner, goods }] = refundable.splice(
        refundable.findIndex((one) => one.sale.storeId === storeId),
        1,
      );
      const lines = [{ lineId: sale.lines[0].id, quantity: '1' }];
      const way = pick(['void', 'return']);
      const back =
        way === 'void' ? goods.map((line) => returnedPart(line, line.milli)) : [returnedPart(goods[0], 1000)];
      note('goods', undefined, 0, { owner, goods: back });
      const { refunds } = await admin.post(`/sales/${sale.id}/${way}`, {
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
      const lines = [pick(products), pick(products)].map((product) => [
        product,
        product.unit === 'kg' ? 1000 + roll(2000) : 1000 * (1 + roll(3)),
        roll(100),
      ]);
      const cartDiscount = roll(100);
      const goods = goodsOf(lines, cartDiscount);
      const total = add(goods, (line) => line.net);
      const [other, share] = [pick(METHODS.slice(1)), 1 + roll(total - 1)];
      const sale = await shop.sell(
        drawer,
        lines.map(([product, milli, off]) => [product, (milli / 1000).toFixed(3), text(off)]),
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
      note('sale', other, share, { sales: 1, goods, discount: cartDiscount + add(lines, (line) => line[2]) });
      note('sale', 'cash', total - share);
      refundable.push({ sale, owner: by, goods });
    }
  }
  return { admin, cashier, storeIds, journal, drawers };
}
