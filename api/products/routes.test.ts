import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

const names = (products) => products.map((product) => product.name);
const scan = (client, code) => client.get(`/products?barcode=${encodeURIComponent(code)}`);

async function archive(shop, product) {
  await shop.sell(await shop.openRegister(), [[product]]);
  return shop.admin.delete(`/products/${product.id}`);
}

describe('finding products', () => {
  test('search folds Turkish letters, takes words in any order, and pages by name', async () => {
    const shop = await testShop();
    const dairy = await shop.admin.post('/categories', { name: 'Dairy' });
    for (const name of ['PEPSI', 'ISPANAK', '100% Juice']) await shop.addProduct({ name });
    await shop.addProduct({ name: 'İÇİM SÜT', categoryId: dairy.id });

    expect(names(await shop.admin.get('/products?q=sut%20icim'))).toEqual(['İÇİM SÜT']);
    expect(names(await shop.admin.get('/products?q=ıspanak'))).toEqual(['ISPANAK']);
    expect(names(await shop.admin.get('/products?q=%25'))).toEqual(['100% Juice']);
    expect(names(await shop.admin.get(`/products?categoryId=${dairy.id}`))).toEqual(['İÇİM SÜT']);
    const first = await shop.admin.send('GET', '/products?limit=3');
    expect(names(first.data)).toEqual(['100% Juice', 'İÇİM SÜT', 'ISPANAK']);
    expect(names(await shop.admin.get(`/products?cursor=${first.nextCursor}`))).toEqual(['PEPSI']);
  });

  test('a barcode is looked up as a till does it', async () => {
    const shop = await testShop();
    await shop.addProduct({ name: 'Beans', barcodes: ['050000463916', '0123'] });
    await shop.addProduct({ name: 'Milk', barcodes: ['8690000000012'] });
    await shop.addProduct({ name: 'Cheese', barcodes: ['00051'], unit: 'kg' });

    expect(names(await scan(shop.admin, '00050000463916'))).toEqual(['Beans']);
    expect(await scan(shop.admin, '123')).toEqual([]);
    expect(names(await scan(shop.admin, ']d201086900000000121727123110AB1'))).toEqual(['Milk']);
    expect(names(await scan(shop.admin, 'https://example.com/01/08690000000012/10/AB1'))).toEqual(['Milk']);
    expect(await scan(shop.admin, '2800051003504')).toMatchObject([{ name: 'Cheese', weight: '0.350' }]);
  });

  test("a cashier gets no cost, and no other store's level", async () => {
    const shop = await testShop();
    const other = await shop.addStore();
    const openingStock = [
      { storeId: shop.storeId, quantity: '10' },
      { storeId: other.id, quantity: '4' },
    ];
    const { id } = await shop.addProduct({ costPrice: '18.00', openingStock });
    const cashier = await shop.addStaff('cashier');

    expect(await shop.admin.get(`/products/${id}`)).toMatchObject({
      costPrice: '18.00',
      levels: openingStock,
    });
    const seen = await cashier.get(`/products/${id}`);
    expect(seen.levels).toEqual([openingStock[0]]);
    for (const product of [seen, ...(await cashier.get('/products'))])
      expect(product).not.toHaveProperty('costPrice');
    expect((await cashier.send('PUT', `/products/${id}`, { name: 'Mine' })).status).toBe(403);
  });
});

describe('saving', () => {
  test('a duplicate barcode names the other product, in any padding', async () => {
    const shop = await testShop();
    await shop.addProduct({ name: 'Beans', barcodes: ['050000463916'] });
    await expect(shop.addProduct({ barcodes: ['0050000463916'] })).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('already belongs to Beans'),
    });
  });

  test('a new name leaves the stock alone, and a repeated create makes one product', async () => {
    const shop = await testShop();
    const fields = { stock: '10', clientRef: randomUUID() };
    const product = await shop.addProduct(fields);
    expect((await shop.addProduct(fields)).id).toBe(product.id);
    await shop.sell(await shop.openRegister(), [[product, '3']]);
    await shop.admin.put(`/products/${product.id}`, { name: 'Whole milk' });
    expect(await shop.admin.get(`/products/${product.id}`)).toMatchObject({
      name: 'Whole milk',
      levels: [{ quantity: '7' }],
    });
  });

  test('a create sent again with its opening stock corrected keeps the correction and the sales since', async () => {
    const shop = await testShop();
    const clientRef = randomUUID();
    const product = await shop.addProduct({ stock: '100', clientRef });
    await shop.sell(await shop.openRegister(), [[product, '3']]);
    await shop.addProduct({ stock: '10', clientRef });
    await shop.addProduct({ stock: '10', clientRef });
    expect(await shop.admin.get(`/products/${product.id}`)).toMatchObject({ levels: [{ quantity: '7' }] });
  });

  test('the unit cannot become piece while a store holds a fraction', async () => {
    const shop = await testShop();
    const cheese = await shop.addProduct({ unit: 'kg', stock: '2.500' });
    const toPieces = () => shop.admin.put(`/products/${cheese.id}`, { unit: 'piece' });
    await expect(toPieces()).rejects.toMatchObject({ code: 'unit_has_fraction' });
    await shop.sell(await shop.openRegister(), [[cheese, '0.500']]);
    expect((await toPieces()).unit).toBe('piece');
  });

  test('internal codes count up and skip those in use', async () => {
    const shop = await testShop();
    const next = async () => (await shop.admin.post('/products/internal-code')).barcode;
    await shop.addProduct({ barcodes: ['2900000000025'] });
    expect([await next(), await next()]).toEqual(['2900000000018', '2900000000032']);
  });
});

describe('deleting', () => {
  test('an unsold product goes, and frees its barcode', async () => {
    const shop = await testShop();
    const { id } = await shop.addProduct({ barcodes: ['A1'], stock: '5' });
    expect(await shop.admin.delete(`/products/${id}`)).toEqual({ id, deleted: true, archived: false });
    expect((await shop.admin.send('GET', `/products/${id}`)).status).toBe(404);
    expect((await shop.addProduct({ barcodes: ['A1'] })).barcodes).toEqual(['A1']);
  });

  test('a sold product is archived, leaves the tills, and can be restored', async () => {
    const shop = await testShop();
    const milk = await shop.addProduct({ barcodes: ['A1'] });
    const changes = (cursor = '') => shop.admin.get(`/sync/changes?storeId=${shop.storeId}&cursor=${cursor}`);
    const start = await changes();

    expect(await archive(shop, milk)).toMatchObject({ deleted: false, archived: true });
    expect(await scan(shop.admin, 'A1')).toEqual([]);
    expect(names(await shop.admin.get('/products?archived=true'))).toEqual(['Milk']);
    const gone = await changes(start.cursor);
    expect(gone.removedProductIds).toEqual([milk.id]);

    await shop.admin.post(`/products/${milk.id}/restore`);
    expect(names(await scan(shop.admin, 'A1'))).toEqual(['Milk']);
    expect((await changes(gone.cursor)).products).toHaveLength(1);
    const log = await shop.database.read((db) =>
      db.selectFrom('auditLog').select('action').where('entity', '=', 'product').orderBy('id').execute(),
    );
    expect(log.map((entry) => entry.action)).toEqual(['create', 'archive', 'restore']);
  });

  test("only an archived product's code can be taken over", async () => {
    const shop = await testShop();
    const old = await shop.addProduct({ name: 'Old milk', barcodes: ['A1', 'A2'] });
    const fields = { barcodes: ['A1'], takeOverFrom: [old.id] };
    await expect(shop.addProduct(fields)).rejects.toMatchObject({ code: 'barcode_taken' });

    await archive(shop, old);
    await expect(shop.addProduct({ barcodes: ['A1'] })).rejects.toThrow('archived product Old milk');
    await shop.addProduct(fields);
    expect((await shop.admin.post(`/products/${old.id}/restore`)).barcodes).toEqual(['A2']);
    expect(names(await scan(shop.admin, 'A1'))).toEqual(['Milk']);
  });
});
