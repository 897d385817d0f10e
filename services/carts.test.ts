import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { addProduct } from '@/domain/cart';
import { memoryStore } from '@/tests/support/device';
import { createCarts } from './carts';

const CHECKOUT = { storeId: 's', sessionId: 'r', createdAt: 0, payments: [{ method: 'cash', amount: 900 }] };
const add = (id) => (cart) =>
  addProduct(cart, { id, name: id, unit: 'piece', salePrice: 100, vatRate: 0 }, 1000);

async function openTab(keyValue, record) {
  let count = 0;
  const nextReceiptNo = async () => `K1-${++count}`;
  const carts = createCarts({ keyValue, record, nextReceiptNo, newId: randomUUID, later: () => () => {} });
  await carts.open('cart');
  return carts;
}

test('a crash after Confirm queues the very same sale again, and empties the cart', async () => {
  const disk = memoryStore();
  const hang = vi.fn(() => new Promise(() => {}));
  const before = await openTab(disk, hang);
  before.edit(add('milk'));
  void before.sell(CHECKOUT);
  await vi.waitFor(() => expect(hang).toHaveBeenCalled());

  const record = vi.fn();
  const after = await openTab(disk, record);
  expect(record.mock.calls).toEqual(hang.mock.calls);
  expect(after.state.getState()).toMatchObject({ cart: { lines: [] }, receipt: { receiptNo: 'K1-1' } });
  expect(disk.entries.size).toBe(0);
});

test('tabs that miss each other share a clientRef only for the same goods', async () => {
  const disk = memoryStore();
  const record = vi.fn();
  const first = await openTab(disk, record);
  first.edit(add('milk'));
  first.flush();
  const [same, changed] = [await openTab(disk, record), await openTab(disk, record)];
  changed.edit(add('bread'));
  for (const tab of [first, same, changed]) await Promise.all([tab.sell(CHECKOUT), tab.sell(CHECKOUT)]);
  const refs = record.mock.calls.map(([sale]) => sale.clientRef);
  expect(refs).toHaveLength(3);
  expect(refs[1]).toBe(refs[0]);
  expect(refs[2]).not.toBe(refs[0]);
});

test('a full disk keeps the cart, says why and uses up no receipt number', async () => {
  const disk = memoryStore();
  const record = vi.fn();
  const carts = await openTab(disk, record);
  carts.edit(add('milk'));
  vi.spyOn(disk, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(carts.sell(CHECKOUT)).rejects.toThrow('disk full');
  expect(record).not.toHaveBeenCalled();
  expect(carts.state.getState()).toMatchObject({ cart: { total: 100 }, receipt: undefined });
  await carts.sell(CHECKOUT);
  expect(carts.state.getState().receipt.receiptNo).toBe('K1-1');
});
