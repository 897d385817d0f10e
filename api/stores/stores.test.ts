import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

test('a store is deactivated only with its register closed, and never the last', async () => {
  const shop = await testShop();
  const second = await shop.addStore();
  const deactivate = (id) => shop.admin.send('PUT', `/stores/${id}`, { active: false });
  const session = await shop.openRegister();
  expect(await deactivate(shop.storeId)).toMatchObject({
    status: 409,
    error: { code: 'store_register_open' },
  });
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '0.00' });
  expect((await deactivate(shop.storeId)).data).toMatchObject({ name: 'Store A', active: false });
  expect(await deactivate(second.id)).toMatchObject({ status: 409, error: { code: 'last_store' } });
});

test('tills learn of a new name, and leave a deactivated store', async () => {
  const shop = await testShop();
  await shop.addStore();
  const cashier = await shop.addStaff('cashier');
  const feed = `/sync/changes?storeId=${shop.storeId}`;
  const { cursor } = await cashier.get(feed);
  const changes = () => cashier.send('GET', `${feed}&cursor=${cursor}`);
  const change = (fields) => shop.admin.put(`/stores/${shop.storeId}`, fields);

  await change({ name: 'Harbour' });
  expect((await changes()).data.settings.stores).toMatchObject([{ name: 'Harbour' }]);
  await change({ active: false });
  expect((await changes()).error.code).toBe('store_inactive');
  expect(await cashier.get('/stores')).toEqual([]);
  expect(await shop.admin.get('/stores')).toHaveLength(2);
  await change({ active: true });
  expect((await changes()).status).toBe(200);
});
