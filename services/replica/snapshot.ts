import { Catalogue } from '@/domain/catalogue';
import type { CustomerRow, ProductRow } from '@/domain/contract/sync';
import type { Platform } from '@/services/platform';
import { readCached } from '@/services/storage/types';
import { customerRow, putCustomers, type ReplicaState, type TillCustomer } from './state';

/** A copy in any other format is dropped, and fetched again. */
const FORMAT = 1;
const SAVE_DELAY_MS = 100;
const LARGEST_HEAD = 2000;

type Scalars = Pick<ReplicaState, 'cursor' | 'syncedAt' | 'settings' | 'register'>;
export type Restored = Scalars & Pick<ReplicaState, 'catalogue' | 'customers'> & { includedRefs: string[] };

interface Part extends Scalars {
  format: number;
  baseId: string;
  products: ProductRow[];
  removedIds: string[];
  customers: CustomerRow[];
  includedRefs: string[];
}

export interface Snapshots {
  restore(): Promise<Restored | undefined>;
  /** Saves soon. Without ids, everything has changed. */
  changed(ids?: { products: string[]; customers: string[] }): void;
  stop(): void;
}

/** Keeps a replica on the device as a large base that is rarely written, and a small head of changes to it. */
export function createSnapshots(
  platform: Platform,
  storeId: string,
  current: () => ReplicaState & { includedRefs: string[] },
): Snapshots {
  const [baseKey, headKey] = [`replica.${storeId}`, `replica.${storeId}.head`];
  const touched = { products: new Set<string>(), customers: new Set<string>() };
  let baseId: string | undefined;
  let cancelSave: (() => void) | undefined;

  function partOf(id: string, productIds: Iterable<string>, customerIds: Iterable<string>): string {
    const { cursor, syncedAt, settings, register, catalogue, customers, includedRefs } = current();
    const part: Part = {
      format: FORMAT,
      baseId: id,
      cursor,
      syncedAt,
      settings,
      register,
      includedRefs,
      products: [],
      removedIds: [],
      customers: [],
    };
    for (const productId of productIds) {
      const product = catalogue.products.get(productId);
      if (product) part.products.push(catalogue.rowOf(product));
      else part.removedIds.push(productId);
    }
    for (const customerId of customerIds) part.customers.push(customerRow(customers.get(customerId)!));
    return JSON.stringify(part);
  }

  async function save(): Promise<void> {
    cancelSave = undefined;
    if (baseId && touched.products.size + touched.customers.size <= LARGEST_HEAD) {
      return platform.bulk.setItem(headKey, partOf(baseId, touched.products, touched.customers));
    }
    baseId = platform.newId();
    touched.products.clear();
    touched.customers.clear();
    const { catalogue, customers } = current();
    return platform.bulk.setItem(baseKey, partOf(baseId, catalogue.products.keys(), customers.keys()));
  }

  function touch(ids: { products: string[]; customers: string[] }): void {
    for (const id of ids.products) touched.products.add(id);
    for (const id of ids.customers) touched.customers.add(id);
  }

  return {
    async restore() {
      const [base, stored] = await Promise.all(
        [baseKey, headKey].map((key) => readCached<Part>(platform.bulk, key)),
      );
      if (base?.format !== FORMAT) return undefined;
      const head = stored?.baseId === base.baseId ? stored : undefined;
      const [catalogue, customers] = [new Catalogue(), new Map<string, TillCustomer>()];
      for (const part of head ? [base, head] : [base]) {
        catalogue.apply(part.products, part.removedIds);
        putCustomers(customers, part.customers);
      }
      baseId = base.baseId;
      if (head) {
        touch({
          products: [...head.products.map(([id]) => id), ...head.removedIds],
          customers: head.customers.map(([id]) => id),
        });
      }
      const { cursor, syncedAt, settings, register, includedRefs } = head ?? base;
      return { cursor, syncedAt, settings, register, includedRefs, catalogue, customers };
    },

    changed(ids) {
      if (ids) touch(ids);
      else baseId = undefined;
      // A copy that fails to save only makes the next start fetch more, once a whole new base is written.
      cancelSave ??= platform.later(() => void save().catch(() => (baseId = undefined)), SAVE_DELAY_MS);
    },

    stop: () => cancelSave?.(),
  };
}
