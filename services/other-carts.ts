import type { SavedCarts } from './carts';
import { readCached, type ListableStore } from './storage/types';

const PREFIX = 'cart.';

export const cartsKey = (userId: string, storeId: string): string => `${PREFIX}${userId}.${storeId}`;

async function savedElsewhere(store: ListableStore, ownKey: string): Promise<[string, SavedCarts][]> {
  const found: [string, SavedCarts][] = [];
  for (const key of await store.getAllKeys()) {
    const saved = key.startsWith(PREFIX) && key !== ownKey && (await readCached<SavedCarts>(store, key));
    if (saved) found.push([key, saved]);
  }
  return found;
}

/** The unsold carts, parked ones included, that this device keeps for other users or other stores. */
export async function countOtherCarts(store: ListableStore, ownKey: string): Promise<number> {
  let count = 0;
  for (const [, { cart, parked, checkout }] of await savedElsewhere(store, ownKey)) {
    count += parked.length + Number(cart.lines.length > 0 && !checkout);
  }
  return count;
}

/** A confirmed sale that a crash interrupted is no longer a cart. It stays, and is queued when its maker returns. */
export async function discardOtherCarts(store: ListableStore, ownKey: string): Promise<void> {
  for (const [key, saved] of await savedElsewhere(store, ownKey)) {
    if (saved.checkout) await store.setItem(key, JSON.stringify({ ...saved, parked: [] }));
    else await store.removeItem(key);
  }
}
