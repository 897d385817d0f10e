import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { UNITS } from '@/domain/quantity';
import { endpoint, pageFields, type ReplyOf } from './endpoint';
import * as field from './fields';
import { registerSession, tally } from './registers';
import { dailySummary, takings } from './summary';

const yearsAfter = (day: string, years: number): string =>
  `${Number(day.slice(0, 4)) + years}${day.slice(4)}`;

/** `from` and `to` are days in the business's time zone, and both are included. */
export const reportQuery = z
  .object({
    from: field.day,
    to: field.day,
    storeId: field.id.optional(),
    /** Gives only the first rows. `rowCount` and `totals` still cover them all. */
    limit: pageFields.limit,
  })
  .refine(({ from, to }) => from <= to, { error: 'period_reversed', path: ['to'] })
  .refine(({ from, to }) => to < yearsAfter(from, LIMITS.reportYears), {
    error: 'period_too_long',
    path: ['from'],
  });
export type ReportQuery = z.output<typeof reportQuery>;

const profit = { costOfGoods: field.money, grossProfit: field.money };

/** As in the Daily summary, `returns` includes the voids. */
const salesFigures = dailySummary
  .pick({
    salesCount: true,
    grossSales: true,
    discounts: true,
    voids: true,
    netSales: true,
    averageBasket: true,
  })
  .extend({ returns: tally, ...profit });
export type SalesFigures = z.output<typeof salesFigures>;

const dayRow = salesFigures.extend({ date: z.string() });
export type DayRow = z.output<typeof dayRow>;

const product = z.object({
  productId: z.string(),
  name: z.string(),
  barcode: z.string().nullable(),
  category: z.string().nullable(),
  unit: z.enum(UNITS),
  archived: z.boolean(),
  quantity: field.quantity,
});
export type ReportedProduct = z.output<typeof product>;

const productTotals = z.object({ netSales: field.money, ...profit });
const productRow = product.extend(productTotals.shape);
export type ProductRow = z.output<typeof productRow>;

const stockTotals = z.object({ costValue: field.money, saleValue: field.money });
const stockRow = product.extend({ costPrice: field.money, salePrice: field.money, ...stockTotals.shape });
export type StockRow = z.output<typeof stockRow>;

const sessionRow = registerSession.extend({ storeName: z.string() });
export type SessionRow = z.output<typeof sessionRow>;

/** `short` and `over` are both positive, and `difference` is over less short. */
const sessionTotals = z.object({ short: field.money, over: field.money, difference: field.money });

/** As in the Daily summary's cashiers, `returns` leaves the voids out. */
const staffRow = takings.extend({ averageBasket: field.money });
export type StaffRow = z.output<typeof staffRow>;

export interface Report<Row, Totals> {
  data: Row[];
  nextCursor: null;
  rowCount: number;
  totals: Totals;
}

function report<const Path extends string, Row extends z.ZodType, Totals extends z.ZodType>(
  path: Path,
  summary: string,
  row: Row,
  totals: Totals,
) {
  const reply = z.object({ data: z.array(row), nextCursor: z.null(), rowCount: z.number(), totals });
  return endpoint({
    method: 'GET',
    path,
    summary,
    access: 'viewReports',
    query: reportQuery,
    paged: true,
    reply,
  });
}

export const reportsApi = {
  salesByDay: report(
    '/reports/sales-by-day',
    'Each day that has a sale or a refund, oldest first',
    dayRow,
    salesFigures,
  ),
  topProducts: report(
    '/reports/top-products',
    'Each product sold or returned, highest net sales first',
    productRow,
    productTotals,
  ),
  stockValue: report(
    '/reports/stock-value',
    "Each product in stock when the period ends, at today's prices, highest cost value first",
    stockRow,
    stockTotals,
  ),
  registers: report(
    '/reports/registers',
    'The register sessions opened in the period, newest first',
    sessionRow,
    sessionTotals,
  ),
  staff: report(
    '/reports/staff',
    "Each cashier's sales, and the voids and returns of their sales, highest net sales first",
    staffRow,
    staffRow.omit({ id: true, name: true }),
  ),
};

export type ReportKey = keyof typeof reportsApi;
export const REPORT_KEYS = Object.keys(reportsApi) as ReportKey[];
export type ReportOf<Key extends ReportKey> = ReplyOf<(typeof reportsApi)[Key]>;
export type RowOf<Key extends ReportKey> = ReportOf<Key>['data'][number];
