import * as z from 'zod';
import type { Minor } from '@/domain/money';
import type { Milli, Unit } from '@/domain/quantity';
import { business } from './business';
import { endpoint, pageOf } from './endpoint';
import * as field from './fields';
import { staffUser } from './staff';
import { store } from './stores';

// The feed carries whole catalogues, so its rows are arrays of integers and skip per-field checks.

export type ProductRow = [
  id: string,
  name: string,
  barcodes: string[],
  unit: Unit,
  salePrice: Minor,
  vatRate: number,
  criticalLevel: Milli,
  categoryId: string | null,
  askPrice: 0 | 1,
  /** The level in the store. */
  quantity: Milli,
];
export type LevelRow = [productId: string, quantity: Milli];
export type CustomerRow = [
  id: string,
  name: string,
  phone: string,
  balance: Minor,
  creditLimit: Minor | null,
];

const rows = <Row>(): z.ZodType<Row[], Row[]> => z.array(z.unknown()) as z.ZodType<Row[], Row[]>;

export const openRegister = z.object({
  id: z.string(),
  openedBy: z.string(),
  openedAt: field.instant,
  openingFloat: field.money,
});
export type OpenRegister = z.output<typeof openRegister>;

export const shopSettings = z.object({
  business,
  stores: z.array(store),
  categories: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type ShopSettings = z.output<typeof shopSettings>;

export const changes = z.object({
  cursor: z.string(),
  /** The till's copy cannot be brought up to date: it reloads the catalogue, then asks again from `cursor`. */
  reset: z.boolean(),
  user: staffUser,
  register: openRegister.nullable(),
  /** Null when nothing in it has changed. */
  settings: shopSettings.nullable(),
  products: rows<ProductRow>(),
  removedProductIds: z.array(z.string()),
  levels: rows<LevelRow>(),
  customers: rows<CustomerRow>(),
  /** The calling till's latest writes that these figures include, so that it does not count them again. */
  includedRefs: z.array(z.string()),
});
export type Changes = z.output<typeof changes>;

/** Names the calling device on each request. */
export const TILL_HEADER = 'x-till-id';
/** The server's time in milliseconds, on each reply. It also marks a reply as the API's own. */
export const CLOCK_HEADER = 'x-server-time';
export const LIVE_PATH = '/live';

/** A cursor is `epoch:version:reader`. The reader is the user who fetched it, as the stores listed differ by user. */
export const readerOf = (cursor: string | undefined): string | undefined => cursor?.split(':')[2];

export const syncApi = {
  changes: endpoint({
    method: 'GET',
    path: '/sync/changes',
    summary: "What changed in a store's till data after a cursor",
    access: 'sell',
    query: z.object({ storeId: field.id, cursor: z.string().max(100).optional() }),
    reply: changes,
  }),
  catalogue: endpoint({
    method: 'GET',
    path: '/sync/catalogue',
    summary: 'Every product on sale with its level in a store, in large pages',
    access: 'sell',
    query: z.object({ storeId: field.id, cursor: field.id.optional() }),
    ...pageOf(z.unknown() as z.ZodType<ProductRow, ProductRow>),
  }),
  registerTill: endpoint({
    method: 'PUT',
    path: '/tills/:id',
    summary: 'Give a device the number that starts its receipt numbers',
    access: 'sell',
    reply: z.object({ number: z.number() }),
  }),
};
