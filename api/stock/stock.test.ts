import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '@/domain/day';
import { stockShop } from '@/tests/support/stock';

describe('levels', () => {
  test('Acceptance 4: a sale of 3 takes stock 10 to 7, with a sale movement of -3', async () => {
    const shop = await stockShop();
    const sale = await shop.sell(shop.session, [[shop.milk, '3']]);
    expect(await shop.level()).toBe('7');
    expect(await shop.movements()).toMatchObject([
      { reason: 'sale', delta: '-3', refId: sale.id, levelAfter: '7', sale: { receiptNo: sale.receiptNo } },
      {
        reason: 'receipt',
        origin: 'opening',
        delta: '10',
        levelAfter: '10',
        userName: 'Test Admin',
        sale: null,
      },
    ]);
  });

  test('stock 10 and 20 parallel sales of 1 give -10', async () => {
    const shop = await stockShop();
    await Promise.all(Array.from({ length: 20 }, () => shop.sell(shop.session, [[shop.milk]])));
    expect(await shop.level()).toBe('-10');
  });

  test('a product with no level is out at 0, and its first sale gives -1', async () => {
    const shop = await stockShop();
    const bread = await shop.addProduct({ name: 'Bread' });
    expect(await shop.admin.get(`/stock?storeId=${shop.storeId}&productId=${bread.id}`)).toMatchObject([
      { productId: bread.id, quantity: '0', status: 'out' },
    ]);
    await shop.sell(shop.session, [[bread]]);
    expect(await shop.level(bread)).toBe('-1');
  });

  test('0.300 less 0.100 and 0.200 is exactly 0', async () => {
    const shop = await stockShop();
    const cheese = await shop.addProduct({ name: 'Cheese', unit: 'kg', stock: '0.300' });
    await shop.sell(shop.session, [
      [cheese, '0.100'],
      [cheese, '0.200'],
    ]);
    expect(await shop.level(cheese)).toBe('0');
  });

  test('saving a product does not overwrite its level', async () => {
    const shop = await stockShop();
    await shop.sell(shop.session, [[shop.milk, '3']]);
    const openingStock = [{ storeId: shop.storeId, quantity: '10' }];
    await shop.admin.put(`/products/${shop.milk.id}`, { name: 'Whole milk', openingStock });
    expect(await shop.level()).toBe('7');
  });

  test('statuses meet at 0 and at the critical level, and the list pages by name', async () => {
    const shop = await stockShop();
    for (const stock of ['-1', '0', '0.001', '8', '8.001'])
      await shop.addProduct({ name: `Rice ${stock}`, unit: 'kg', criticalLevel: '8', stock });
    const quantities = async (filter) =>
      (await shop.allPages(`/stock?storeId=${shop.storeId}&limit=1${filter}`)).map((row) => row.quantity);
    expect(await quantities('&status=out')).toEqual(['-1', '0']);
    expect(await quantities('&status=critical')).toEqual(['0.001', '8']);
    expect(await quantities('&status=normal')).toEqual(['10', '8.001']);
    expect(await quantities('')).toEqual(['10', '-1', '0', '0.001', '8', '8.001']);
  });

  test("each store has its own level, and a user sees only their stores'", async () => {
    const shop = await stockShop();
    const other = await shop.addStore();
    await shop.adjust({ storeId: other.id, reason: 'receipt', delta: '4' });
    const manager = await shop.addStaff('manager');
    const path = `/stock/by-store?productId=${shop.milk.id}`;
    expect(await shop.admin.get(path)).toMatchObject([
      { storeName: 'Store A', quantity: '10' },
      { storeName: 'Store B', quantity: '4' },
    ]);
    expect(await manager.get(path)).toMatchObject([{ storeName: 'Store A' }]);
    expect(await shop.admin.get(`/stock/movements?storeId=${other.id}`)).toMatchObject([{ delta: '4' }]);
    expect((await manager.send('GET', `/stock?storeId=${other.id}`)).status).toBe(403);
  });

  test('a cashier sees levels, but no movements, rates or costs', async () => {
    const shop = await stockShop();
    const cashier = await shop.addStaff('cashier');
    const query = `?storeId=${shop.storeId}&productId=${shop.milk.id}`;
    expect(JSON.stringify(await cashier.get(`/stock${query}`))).not.toMatch(/cost/i);
    for (const path of ['movements', 'trend', 'to-order'])
      expect((await cashier.send('GET', `/stock/${path}${query}`)).status).toBe(403);
    for (const path of ['standings', 'counts', 'deliveries'])
      expect((await cashier.send('POST', `/stock/${path}`, {})).status).toBe(403);
  });
});

describe('counts', () => {
  test('level 10, counted 9, then 2 sold before the count is saved: 7', async () => {
    const shop = await stockShop();
    const countedAt = shop.tick();
    shop.tick();
    await shop.sell(shop.session, [[shop.milk, '2']]);
    const movement = await shop.adjust({ reason: 'count', counted: '9', countedAt });
    expect(movement).toMatchObject({ reason: 'adjust_count', delta: '-1', counted: '9', at: countedAt });
    expect(await shop.level()).toBe('7');
  });

  test.each([
    ['before', { counted: '7' }, 3],
    ['after', { counted: '7' }, 4],
    ['after', { delta: '-3' }, 4],
  ])('an offline sale of 3 that arrives %s the count %j leaves 7', async (arrival, count, movements) => {
    const shop = await stockShop();
    const createdAt = shop.tick();
    shop.tick();
    const send = () => shop.sell(shop.session, [[shop.milk, '3']], { createdAt });
    if (arrival === 'before') await send();
    await shop.adjust({ reason: 'count', ...count });
    shop.tick();
    if (arrival === 'after') await send();
    expect(await shop.level()).toBe('7');
    expect(await shop.movements()).toHaveLength(movements);
  });

  test.each([{ counted: '10' }, { delta: '0' }])(
    'a count with no difference is recorded: %j',
    async (count) => {
      const shop = await stockShop();
      const createdAt = shop.tick();
      shop.tick();
      expect(await shop.adjust({ reason: 'count', ...count })).toMatchObject({ delta: '0', counted: '10' });
      await shop.sell(shop.session, [[shop.milk]], { createdAt });
      expect(await shop.level()).toBe('10');
    },
  );

  test('an earlier count that is saved later does not undo a newer one', async () => {
    const shop = await stockShop();
    const countedAt = shop.tick();
    shop.tick();
    await shop.adjust({ reason: 'count', counted: '6' });
    await shop.adjust({ reason: 'count', counted: '9', countedAt });
    expect(await shop.level()).toBe('6');
  });

  test.each([-MINUTE, MINUTE])(
    "a clock that is %i ms out cannot date a count outside the product's life",
    async (skew) => {
      const shop = await stockShop();
      await shop.adjust({ reason: 'count', counted: '9', countedAt: new Date(shop.clock() + skew) });
      shop.advance(1000);
      await shop.sell(shop.session, [[shop.milk]]);
      expect(await shop.level()).toBe('8');
    },
  );
});

describe('adjustments', () => {
  test.each([
    ['damage', '-2', 'adjust_damage', '8'],
    ['damage', '2', 'adjust_damage', '12'],
    ['receipt', '5', 'receipt', '15'],
    ['receipt', '-5', 'receipt', '5'],
  ])('%s of %s is taken with its sign, once', async (reason, delta, stored, level) => {
    const shop = await stockShop();
    const body = { clientRef: randomUUID(), reason, delta, note: 'Crate 4' };
    const [first, second] = await Promise.all([shop.adjust(body), shop.adjust(body)]);
    expect(first).toMatchObject({ reason: stored, delta, note: 'Crate 4', userId: shop.admin.user.id });
    expect(second).toEqual(first);
    expect(await shop.level()).toBe(level);
  });

  test('a bad one is refused by name and changes nothing', async () => {
    const shop = await stockShop();
    const elsewhere = await shop.addStaff('manager', [(await shop.addStore()).id]);
    const cashier = await shop.addStaff('cashier');
    const good = { reason: 'receipt', delta: '1' };
    for (const [body, status, code, by] of [
      [{ reason: 'receipt', delta: '0' }, 422, 'adjustment_zero'],
      [{ reason: 'damage', delta: '-0.000' }, 422, 'adjustment_zero'],
      [{ reason: 'damage', delta: '-0.5' }, 422, 'sold_by_piece'],
      [{ reason: 'count', counted: '1.5' }, 422, 'sold_by_piece'],
      [{ reason: 'count', counted: '-1' }, 422, 'not_negative'],
      [{ reason: 'count' }, 422, 'adjustment_needs_quantity'],
      [{ reason: 'count', counted: '1', delta: '1' }, 422, 'adjustment_ambiguous'],
      [{ reason: 'receipt', counted: '1' }, 422, 'counted_needs_count'],
      [{ reason: 'receipt', delta: '1000001' }, 422, 'quantity_too_large'],
      [{ reason: 'sale', delta: '1' }, 422, 'not_an_option'],
      [{ ...good, productId: randomUUID() }, 404, 'product_not_found'],
      [good, 403, 'store_forbidden', elsewhere],
      [good, 403, 'forbidden', cashier],
    ]) {
      await expect(shop.adjust(body, by)).rejects.toMatchObject({ status, code });
    }
    expect(await shop.movements()).toHaveLength(1);
    expect(await shop.level()).toBe('10');
  });
});
