import { expect, test } from 'vitest';
import { nodePlatform } from '@/tests/support/device';
import { cartsKey, countOtherCarts, discardOtherCarts } from './other-carts';

test("others' carts are counted and discarded, but not one's own, nor a confirmed sale", async () => {
  const { keyValue } = nodePlatform('');
  const cart = { lines: [{}] };
  const saved = {
    [cartsKey('me', 'here')]: { cart, parked: [{ cart }] },
    [cartsKey('me', 'there')]: { cart, parked: [] },
    [cartsKey('parker', 'here')]: { cart: { lines: [] }, parked: [{ cart }, { cart }] },
    [cartsKey('crashed', 'here')]: { cart, parked: [{ cart }], checkout: { receiptNo: '1-7' } },
    account: {},
  };
  for (const [key, value] of Object.entries(saved)) await keyValue.setItem(key, JSON.stringify(value));
  const own = cartsKey('me', 'here');
  expect(await countOtherCarts(keyValue, own)).toBe(4);

  await discardOtherCarts(keyValue, own);
  expect(await countOtherCarts(keyValue, own)).toBe(0);
  const left = await keyValue.multiGet([...(await keyValue.getAllKeys())]);
  expect(Object.fromEntries(left.map(([key, value]) => [key, JSON.parse(value)]))).toEqual({
    [own]: saved[own],
    [cartsKey('crashed', 'here')]: { cart, parked: [], checkout: { receiptNo: '1-7' } },
    account: {},
  });
});
