import type { Kysely } from 'kysely';
import type { Instant } from '@/domain/day';
import type { Minor } from '@/domain/money';
import type { Method, MoneyMethod } from '@/domain/payments';
import type { Role } from '@/domain/permissions';
import type { Milli, Unit } from '@/domain/quantity';
import type { MovementOrigin, MovementReason } from '@/domain/stock';

/** SQLite binds no booleans, so both databases store 0 or 1. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** The write that last touched a row. Tills fetch the rows above their cursor. */
type Version = number;
type Json = string;

export type Db = Kysely<Tables>;

/** A database holds one business, so no row names its business. */
export interface Tables {
  serverState: {
    id: number;
    version: Version;
    settingsVersion: Version;
    /** Changes on a restore, which makes every till's cursor void. */
    epoch: string;
    tokenSecret: string;
    setupCode: string;
    internalCodeCounter: number;
  };
  business: {
    id: string;
    name: string;
    currency: string;
    timeZone: string;
    scalePrefixes: Json;
    receiptHeader: string;
    receiptFooter: string;
    createdAt: Instant;
  };
  stores: { id: string; name: string; active: Bit };
  staff: {
    id: string;
    displayName: string;
    email: string;
    role: Role;
    storeIds: Json;
    active: Bit;
    passwordHash: string | null;
  };
  invitations: { codeHash: string; userId: string; expiresAt: Instant };
  refreshTokens: {
    tokenHash: string;
    userId: string;
    /** Shared by every token that descends from one sign-in. */
    familyId: string;
    parentHash: string | null;
    expiresAt: Instant;
  };
  tills: { id: string; number: number };
  clientRefs: {
    clientRef: string;
    kind: string;
    recordId: string;
    userId: string;
    storeId: string | null;
    tillId: string | null;
    version: Version;
  };
  categories: { id: string; name: string; nameKey: string };
  products: {
    id: string;
    categoryId: string | null;
    name: string;
    searchText: string;
    barcodes: Json;
    unit: Unit;
    salePrice: Minor;
    costPrice: Minor;
    vatRate: number;
    criticalLevel: Milli;
    askPrice: Bit;
    /** A deleted product keeps its row, hidden, because an offline till may have sold it. */
    state: 'active' | 'archived' | 'deleted';
    updatedAt: Instant;
    version: Version;
  };
  barcodes: { key: string; productId: string };
  /** A null price means that the price was asked at the till. */
  formerPrices: { productId: string; price: Minor | null; replacedAt: Instant };
  /** What a sale line copies from a product, as it was until `replacedAt`. */
  formerProducts: Pick<Tables['products'], 'name' | 'unit' | 'costPrice' | 'vatRate'> & {
    productId: string;
    replacedAt: Instant;
    version: Version;
  };
  stockLevels: {
    storeId: string;
    productId: string;
    quantity: Milli;
    lastCountAt: Instant | null;
    updatedAt: Instant;
    version: Version;
  };
  /** Only the latest are kept: see api/stock/changes.ts. */
  levelChanges: { version: Version; storeId: string; productId: string };
  stockMovements: {
    id: string;
    storeId: string;
    productId: string;
    delta: Milli;
    reason: MovementReason;
    origin: MovementOrigin | null;
    /** What was on the shelf. Only a count has it. */
    counted: Milli | null;
    /** The sale, for a sale, return or void; otherwise whatever caused the movement. */
    refId: string | null;
    /** Net takings and cost of the goods, negative when they come back, so that reports read one index. */
    revenue: Minor;
    cost: Minor;
    note: string | null;
    userId: string;
    at: Instant;
  };
  registerSessions: {
    id: string;
    storeId: string;
    status: 'open' | 'closed';
    openedBy: string;
    openedAt: Instant;
    openingFloat: Minor;
    closedBy: string | null;
    closedAt: Instant | null;
    countedCash: Minor | null;
    expectedAtClose: Minor | null;
    note: string;
  };
  /** Each id by which tills know a register session: its own, and those of offline openings that joined it. */
  registerOpenings: { id: string; sessionId: string; openedAt: Instant };
  sales: {
    id: string;
    clientRef: string;
    receiptNo: string;
    storeId: string;
    sessionId: string | null;
    cashierId: string;
    customerId: string | null;
    subtotal: Minor;
    cartDiscount: Minor;
    discountTotal: Minor;
    total: Minor;
    /** The sum of its lines' costs, so that profit by day reads no lines. */
    cost: Minor;
    change: Minor;
    createdAt: Instant;
    receivedAt: Instant;
    late: Bit;
    stalePrice: Bit;
  };
  saleLines: {
    saleId: string;
    position: number;
    id: string;
    productId: string;
    nameSnapshot: string;
    unit: Unit;
    quantity: Milli;
    unitPrice: Minor;
    lineDiscount: Minor;
    lineTotal: Minor;
    netTotal: Minor;
    /** Of the whole line. */
    cost: Minor;
    vatRate: number;
  };
  refunds: {
    id: string;
    saleId: string;
    kind: 'void' | 'return';
    storeId: string;
    sessionId: string;
    userId: string;
    total: Minor;
    note: string;
    at: Instant;
  };
  refundLines: {
    refundId: string;
    /** The sale line's position. */
    position: number;
    productId: string;
    quantity: Milli;
    amount: Minor;
    cost: Minor;
    vatRate: number;
  };
  /** Amounts are positive, except a collection that is reversed or paid out. */
  payments: {
    id: string;
    kind: 'sale' | 'collection' | 'refund';
    storeId: string;
    sessionId: string | null;
    saleId: string | null;
    refundId: string | null;
    customerId: string | null;
    method: Method;
    amount: Minor;
    reversesId: string | null;
    userId: string;
    at: Instant;
    late: Bit;
  };
  customers: {
    id: string;
    name: string;
    searchText: string;
    phone: string;
    taxNo: string;
    note: string;
    creditLimit: Minor | null;
    balance: Minor;
    version: Version;
  };
  ledgerEntries: {
    id: string;
    customerId: string;
    type: 'credit_sale' | 'collection' | 'adjustment';
    amount: Minor;
    refId: string | null;
    note: string;
    userId: string;
    at: Instant;
  };
  /** A reversal repeats its entry's type and category with a negative amount, so that plain sums net it. */
  cashEntries: {
    id: string;
    storeId: string;
    sessionId: string | null;
    type: 'income' | 'expense';
    category: string;
    amount: Minor;
    method: MoneyMethod;
    note: string;
    reversesId: string | null;
    userId: string;
    at: Instant;
    late: Bit;
  };
  /** Queued writes that the server refused. One is unsettled while `settledAt` is null. */
  refusedItems: {
    clientRef: string;
    kind: string;
    storeId: string;
    userId: string;
    amount: Minor;
    body: Json;
    errorCode: string;
    errorMessage: string;
    at: Instant;
    settledAt: Instant | null;
    settledBy: string | null;
    outcome: 'stored' | 'discarded' | null;
    reason: string | null;
  };
  auditLog: {
    id: string;
    userId: string;
    entity: string;
    entityId: string;
    label: string;
    action: string;
    changes: Json;
    at: Instant;
  };
}
