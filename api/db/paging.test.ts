import { afterAll, beforeAll, expect, test } from 'vitest';
import { ZodObject } from 'zod';
import { ROUTES } from '@/api/routes';
import { setUpShop, startServer } from '@/tests/support/shop';
import { writeCursor } from './paging';

let shop, lists;

beforeAll(async () => {
  shop = await setUpShop(await startServer());
  const product = await shop.admin.post('/products', {
    name: 'Su',
    barcodes: [],
    unit: 'piece',
    salePrice: '1',
  });
  const customer = await shop.admin.post('/customers', { name: 'Customer' });
  const query = `?storeId=${shop.storeId}&date=2026-03-02&figure=sales`;
  lists = ROUTES.map(({ endpoint }) => endpoint)
    .filter(({ query: schema }) => schema instanceof ZodObject && schema.shape.cursor && schema.shape.limit)
    .map(({ path }) => path.replace(':id', customer.id) + query)
    .concat(`/stock/movements${query}&productId=${product.id}`);
});
afterAll(() => shop.close());

const answerTo = (list, key) => shop.admin.send('GET', `${list}&cursor=${writeCursor(key)}`);

test('each list takes a cursor of its own shape, and clearly refuses every other', async () => {
  const values = ['text', Number.MAX_SAFE_INTEGER];
  const longer = (keys) => keys.flatMap((key) => values.map((value) => [...key, value]));
  const shapes = [longer([[]]), longer(longer([[]])), longer(longer(longer([[]])))].flat();
  expect(lists.length).toBeGreaterThan(10);

  for (const list of lists) {
    const taken = [];
    for (const key of shapes) {
      const { status, error } = await answerTo(list, key);
      if (status === 200) taken.push(key);
      else expect([list, status, error.code]).toEqual([list, 422, 'cursor_invalid']);
    }
    expect(taken, list).toHaveLength(1);
    const withNul = taken[0].map((value) => (typeof value === 'string' ? 'a\0' : value));
    expect((await answerTo(list, withNul)).status, list).toBe(422);
  }
}, 30_000);
