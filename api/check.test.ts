import { expect, test } from 'vitest';
import { stockShop } from '@/tests/support/stock';
import { findDifferences } from './check';
import { newId } from './db/ids';

test('finds nothing in sound books, and names each level and balance that was tampered with', async () => {
  const shop = await stockShop();
  const bread = await shop.addProduct({ name: 'Bread', stock: '4' });
  const customer = { id: newId(), name: 'Test Customer', searchText: '', phone: '', taxNo: '', note: '' };
  await shop.database.write(({ db }) =>
    db
      .insertInto('customers')
      .values({ ...customer, balance: 0, version: 0 })
      .execute(),
  );
  const payments = [{ method: 'credit', amount: '75.00' }];
  await shop.sell(shop.session, [[shop.milk, '3']], { customerId: customer.id, payments });
  expect(await findDifferences(shop.database)).toEqual({ levels: [], balances: [] });

  await shop.database.write(async ({ db }) => {
    await db.updateTable('stockLevels').set({ quantity: 9000 }).execute();
    await db.deleteFrom('stockLevels').where('productId', '=', bread.id).execute();
    await db.updateTable('customers').set({ balance: 100 }).execute();
  });
  expect(await findDifferences(shop.database)).toMatchObject({
    levels: [
      { storeName: 'Store A', productName: 'Milk', stored: 9000, recomputed: 7000 },
      { storeName: 'Store A', productName: 'Bread', stored: 0, recomputed: 4000 },
    ],
    balances: [{ customerName: 'Test Customer', stored: 100, recomputed: 7500 }],
  });
});
