import * as z from 'zod';
import type { CashFlow } from '@/domain/drawer';
import { METHODS, MONEY_METHODS } from '@/domain/payments';
import { UNITS } from '@/domain/quantity';
import { RECORD_KINDS } from '@/domain/records';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';
import { cashFlows, registerSession, tally } from './registers';

const byMethod = z.record(z.enum(METHODS), field.money);
const byCategory = z.array(z.object({ category: z.string(), total: field.money }));

/** A refund counts against whoever made the sale, and in the store where it was made. */
export const takings = z.object({
  id: z.string(),
  name: z.string(),
  salesCount: z.number(),
  grossSales: field.money,
  discounts: field.money,
  voids: tally,
  returns: tally,
  netSales: field.money,
});
export type Takings = z.output<typeof takings>;

export const dailySummary = z.object({
  date: z.string(),
  /** Null for all of the user's stores together. */
  storeId: z.string().nullable(),
  /** A cashier's version: their own records, and the register sessions that they opened or closed. */
  ownOnly: z.boolean(),
  computedAt: field.instant,

  salesCount: z.number(),
  /** The sum of the sales' totals, so discounts are already off. */
  grossSales: field.money,
  discounts: field.money,
  salesByMethod: byMethod,
  /** Includes the voids. */
  returns: tally.extend({ byMethod }),
  voids: tally,
  netSales: field.money,
  averageBasket: field.money,
  /** While the day is under way, `soFar` is true and the earlier day stops at the same time. */
  weekBefore: z.object({ date: z.string(), netSales: field.money, soFar: z.boolean() }),
  /** Both are absent from a cashier's version. */
  costOfGoods: field.money.optional(),
  grossProfit: field.money.optional(),

  hours: z.array(z.object({ start: field.instant, end: field.instant, ...tally.shape })),
  topProducts: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      unit: z.enum(UNITS),
      quantity: field.quantity,
      total: field.money,
    }),
  ),
  vatRates: z.array(z.object({ rate: z.number(), total: field.money, vat: field.money })),
  cashiers: z.array(takings),
  stores: z.array(takings),

  collections: field.money,
  collectionsByMethod: z.record(z.enum(MONEY_METHODS), field.money),
  income: field.money,
  incomeByCategory: byCategory,
  expenses: field.money,
  expensesByCategory: byCategory,
  toSafe: field.money,
  fromSafe: field.money,

  /** These follow the drawer through the register sessions opened on the day. */
  openingCash: field.money,
  cashFlows,
  addedBetweenSessions: field.money,
  removedBetweenSessions: field.money,
  expectedCash: field.money,
  countedCash: field.money.nullable(),
  difference: field.money.nullable(),
  /** Every register session that overlaps the day, each with its whole cash sum. */
  sessions: z.array(registerSession.extend({ storeName: z.string(), late: tally })),

  /** Money in less money out, of records that arrived after their register session had closed. */
  late: tally,
  /** The late records that are in no drawer. */
  takenAfterClosing: tally,
  /** Queue items that the server refused, made by the day's end. They are in none of the sums. */
  unsettled: tally,
});
export type DailySummary = z.output<typeof dailySummary>;

export const FIGURES = [
  'sales',
  'discounts',
  'refunds',
  'voids',
  'returns',
  'netSales',
  'costOfGoods',
  'grossProfit',
  'collections',
  'income',
  'expenses',
  'toSafe',
  'fromSafe',
  'late',
  'takenAfterClosing',
  'unsettled',
] as const;
export type Figure = (typeof FIGURES)[number];

/** With the method `cash`, these are the lines of a drawer's sum. */
export const FIGURE_OF_FLOW: Record<CashFlow, Figure> = {
  cashSales: 'sales',
  cashRefunds: 'refunds',
  cashCollections: 'collections',
  cashIncome: 'income',
  cashExpenses: 'expenses',
  fromSafe: 'fromSafe',
  toSafe: 'toSafe',
};

const percentage = z.codec(z.string(), z.number().int().min(0).max(100), { decode: Number, encode: String });

/** Names one total. A filter that does not apply to the figure is ignored. */
const figureQuery = z.object({
  figure: z.enum(FIGURES),
  date: field.day,
  storeId: field.id.optional(),
  /** A register session's whole length, in place of the day. It applies to the figures of a drawer's sum. */
  sessionId: field.id.optional(),
  /** Only the register sessions opened on the day, in place of the day. */
  drawers: field.flag.optional(),
  /** The start of one of the day's hours. */
  hour: field.instant.optional(),
  /** Only the day up to this moment. */
  until: field.instant.optional(),
  cashierId: field.id.optional(),
  method: z.enum(METHODS).optional(),
  category: field.name.optional(),
  productId: field.id.optional(),
  vatRate: percentage.optional(),
});
export type FigureQuery = z.output<typeof figureQuery>;

const figureRecord = z.object({
  id: z.string(),
  /** `others` stands for all the records in a drawer that a cashier may not see, and comes last. */
  kind: z.enum([...RECORD_KINDS, 'register', 'cashEntry', 'others']),
  at: field.instant,
  /** What the record adds to the total, which may be only a part of it. */
  amount: field.money,
  saleId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  userName: z.string().nullable(),
  customerName: z.string().nullable(),
  category: z.string().nullable(),
  note: z.string().nullable(),
  late: z.boolean(),
});
export type FigureRecord = z.output<typeof figureRecord>;

export const summaryApi = {
  daily: endpoint({
    method: 'GET',
    path: '/reports/daily',
    summary: "The Daily summary of one store, or of all the user's stores",
    access: 'viewSummary',
    query: z.object({ storeId: field.id.optional(), date: field.day }),
    reply: dailySummary,
  }),
  records: endpoint({
    method: 'GET',
    path: '/reports/daily/records',
    summary: 'The records behind one total of the Daily summary, newest first. Their amounts add up to it',
    access: 'viewSummary',
    query: figureQuery.extend(pageFields),
    ...pageOf(figureRecord),
  }),
};
