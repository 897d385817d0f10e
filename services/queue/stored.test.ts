import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { standInTill } from '@/tests/support/stand-in-till';
import { packItem, unpackItem } from './stored';

it('reads back each kind of item as it was', async () => {
  const { items, milkLine, customer } = await standInTill();
  const lines = [...milkLine(), { ...milkLine(2)[0], lineDiscount: 100 }];
  for (const made of [
    items.register(100),
    items.sale(lines, 'credit', customer.id),
    items.collection(customer.id, 100),
    items.cashEntry('expense', 100),
  ]) {
    for (const refusal of [undefined, { code: 'forbidden', message: 'Ayşe "no"' }]) {
      const item = { ...made, order: 7, refusal };
      expect(unpackItem(item.ref, packItem(item))).toEqual(item);
    }
  }
});

it("fits 5,000 five-line sales in three quarters of a browser's storage, and of Android's", async () => {
  const { items } = await standInTill();
  const lines = Array.from({ length: 5 }, () => ({
    productId: randomUUID(),
    quantity: 2000,
    unitPrice: 12_550,
  }));
  const sale = items.sale(lines);
  const text = packItem({
    ...sale,
    order: sale.at,
    body: { ...sale.body, receiptNo: 'K1-10000', cartDiscount: '0.00' },
  });
  const keys = Array.from({ length: 5000 }, () => `queue.${randomUUID()}`);
  expect(keys.join('').length + keys.length * text.length).toBeLessThan(0.75 * 5 * 2 ** 20);

  // On Android, async-storage is an SQLite table like this one, in a file of at most 6 MB.
  const android = new Sqlite(':memory:').exec(
    'create table entries (key text primary key, value text not null)',
  );
  const insert = android.prepare('insert into entries values (?, ?)');
  for (const key of keys) insert.run(key, text);
  expect(android.serialize().length).toBeLessThan(0.75 * 6 * 2 ** 20);
  android.close();
});
