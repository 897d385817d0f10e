import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

test('names are unique whatever their case, accents or spacing', async () => {
  const { admin } = await testShop();
  const drinks = await admin.post('/categories', { name: 'Soğuk İçecek' });
  const snacks = await admin.post('/categories', { name: 'Snacks' });
  const taken = { status: 409, code: 'category_name_taken' };

  await expect(admin.post('/categories', { name: 'soguk  icecek' })).rejects.toMatchObject(taken);
  await expect(admin.put(`/categories/${snacks.id}`, { name: 'SOĞUK İÇECEK' })).rejects.toMatchObject(taken);
  expect((await admin.put(`/categories/${drinks.id}`, { name: 'SOĞUK İÇECEK' })).name).toBe('SOĞUK İÇECEK');
});

test('only an empty category is deleted, and tills hear of it', async () => {
  const { admin, addProduct, storeId } = await testShop();
  const { id } = await admin.post('/categories', { name: 'Dairy' });
  const milk = await addProduct({ categoryId: id });
  const { cursor } = await admin.get(`/sync/changes?storeId=${storeId}`);

  expect(await admin.get('/categories')).toMatchObject([{ name: 'Dairy', productCount: 1 }]);
  await expect(admin.delete(`/categories/${id}`)).rejects.toMatchObject({
    status: 409,
    code: 'category_not_empty',
  });
  await admin.delete(`/products/${milk.id}`);
  await admin.delete(`/categories/${id}`);
  expect((await admin.get(`/sync/changes?storeId=${storeId}&cursor=${cursor}`)).settings.categories).toEqual(
    [],
  );
  await expect(addProduct({ categoryId: id })).rejects.toMatchObject({ code: 'category_not_found' });
});
