import { del, get, set } from 'idb-keyval';
import type { TextStore } from './types';

/** Large copies of server data. IndexedDB has its own quota, so they can never crowd out the queue. */
export const bulkStore: TextStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};
