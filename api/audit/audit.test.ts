import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

test('the log says who changed what, from what to what, newest first', async () => {
  const shop = await testShop();
  const manager = await shop.addStaff('manager');
  const [store, category] = [await shop.addStore(), await shop.admin.post('/categories', { name: 'Dairy' })];
  const milk = await shop.addProduct({ categoryId: category.id });
  await manager.put(`/products/${milk.id}`, { salePrice: '27.50', criticalLevel: '4', categoryId: null });
  await shop.admin.delete(`/categories/${category.id}`);
  await shop.admin.put(`/staff/${manager.user.id}`, { role: 'cashier', storeIds: [store.id] });
  await shop.admin.put('/business', { name: 'Test Market' });

  const [staff, deletion, product] = await shop.admin.get('/audit');
  expect(staff.changes).toEqual([
    { kind: 'plain', field: 'role', from: 'manager', to: 'cashier' },
    { kind: 'plain', field: 'storeIds', from: ['Store A'], to: ['Store B'] },
  ]);
  expect(deletion).toMatchObject({ entity: 'category', action: 'delete', userName: 'Test Admin' });
  expect(product).toMatchObject({ label: 'Milk', action: 'update', userName: 'Test manager 1' });
  expect(product.changes).toEqual([
    { kind: 'money', field: 'salePrice', from: '25.00', to: '27.50' },
    { kind: 'quantity', field: 'criticalLevel', from: '0', to: '4' },
    { kind: 'plain', field: 'categoryId', from: 'Dairy', to: null },
  ]);
});

test('it is paged and filtered by entity, and cannot be edited', async () => {
  const shop = await testShop();
  for (const name of ['One', 'Two', 'Three']) {
    await shop.addProduct({ name });
    await shop.addStore(name);
  }
  const first = await shop.admin.send('GET', '/audit?entity=store&limit=2');
  const second = await shop.admin.send('GET', `/audit?entity=store&limit=2&cursor=${first.nextCursor}`);
  expect([...first.data, ...second.data].map(({ entity, label }) => `${entity} ${label}`)).toEqual([
    'store Three',
    'store Two',
    'store One',
  ]);
  expect(second.nextCursor).toBeNull();
  await expect(shop.database.write(({ db }) => db.deleteFrom('auditLog').execute())).rejects.toThrow(
    /append-only/,
  );
});
