import { Catalogue } from '@/domain/catalogue';
import type { CustomerRow, OpenRegister, ShopSettings } from '@/domain/contract/sync';
import type { Instant } from '@/domain/day';
import type { Minor } from '@/domain/money';

export interface TillCustomer {
  id: string;
  name: string;
  phone: string;
  /** As the server has it, without this till's waiting records. */
  balance: Minor;
  creditLimit: Minor | null;
}

/** A till's copy of one store's data. The maps change in place, and the revisions count their changes. */
export interface ReplicaState {
  storeId: string | undefined;
  /** There is a copy to sell from, whether or not it is fresh. */
  ready: boolean;
  /** The first fetch is over, whether or not it worked. Until then the copy may be of any age. */
  checked: boolean;
  /** Why the last fetch failed, until one succeeds. */
  failure: unknown;
  cursor: string | undefined;
  syncedAt: Instant | undefined;
  settings: ShopSettings | undefined;
  register: OpenRegister | null;
  catalogue: Catalogue;
  customers: Map<string, TillCustomer>;
  productsRevision: number;
  /** Also moves with the products, and with this till's waiting records. */
  levelsRevision: number;
  customersRevision: number;
}

export function emptyReplica(storeId?: string): ReplicaState {
  return {
    storeId,
    ready: false,
    checked: false,
    failure: undefined,
    cursor: undefined,
    syncedAt: undefined,
    settings: undefined,
    register: null,
    catalogue: new Catalogue(),
    customers: new Map(),
    productsRevision: 0,
    levelsRevision: 0,
    customersRevision: 0,
  };
}

export function putCustomers(customers: Map<string, TillCustomer>, rows: readonly CustomerRow[]): void {
  for (const [id, name, phone, balance, creditLimit] of rows)
    customers.set(id, { id, name, phone, balance, creditLimit });
}

export function customerRow({ id, name, phone, balance, creditLimit }: TillCustomer): CustomerRow {
  return [id, name, phone, balance, creditLimit];
}
