import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { METHODS } from '@/domain/payments';
import { RECORD_KINDS, RECORD_TYPES } from '@/domain/records';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';
import { sale, SALE_STATUSES } from './sales';

/** `from` and `to` are days in the business's time zone, and both are included. */
export const recordFilter = z.object({
  storeId: field.id.optional(),
  from: field.day.optional(),
  to: field.day.optional(),
  cashierId: field.id.optional(),
  ...pageFields,
});
export type RecordFilter = z.output<typeof recordFilter>;

export const historyFilter = recordFilter.extend({
  type: z.enum(RECORD_TYPES).optional(),
  /** Finds that sale and its refunds. */
  receiptNo: field.searchQuery.optional(),
});
export type HistoryFilter = z.output<typeof historyFilter>;

export const historyItem = z.object({
  id: z.string(),
  kind: z.enum(RECORD_KINDS),
  storeId: z.string(),
  sessionId: z.string().nullable(),
  at: field.instant,
  /** Positive for what the shop takes, and negative for what it gives. */
  amount: field.money,
  methods: z.array(z.enum(METHODS)),
  userId: z.string(),
  userName: z.string(),
  saleId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  status: z.enum(SALE_STATUSES).nullable(),
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  category: z.string().nullable(),
  note: z.string(),
  late: z.boolean(),
  stalePrice: z.boolean(),
  isReversal: z.boolean(),
  reversed: z.boolean(),
});
export type HistoryItem = z.output<typeof historyItem>;

const refundPayments = z.array(z.object({ method: z.enum(METHODS), amount: field.money }));

const refund = z.object({
  id: z.string(),
  kind: z.enum(['void', 'return']),
  total: field.money,
  note: z.string(),
  userName: z.string(),
  at: field.instant,
  lines: z.array(z.object({ lineId: z.string(), quantity: field.quantity, amount: field.money })),
  payments: refundPayments,
});
export type Refund = z.output<typeof refund>;

export const saleDetail = sale.extend({
  storeName: z.string(),
  cashierName: z.string(),
  customerName: z.string().nullable(),
  refunds: z.array(refund),
});
export type SaleDetail = z.output<typeof saleDetail>;

const refundInput = z.object({ clientRef: field.id, note: field.note.optional() });
const refundOutcome = z.object({ sale: saleDetail, refunds: refundPayments });
export type RefundOutcome = z.output<typeof refundOutcome>;

export const historyApi = {
  list: endpoint({
    method: 'GET',
    path: '/history',
    summary: 'Sales, refunds, collections and cash entries, newest first. A cashier gets their own',
    access: 'viewHistory',
    query: historyFilter,
    ...pageOf(historyItem),
  }),
  staff: endpoint({
    method: 'GET',
    path: '/history/staff',
    summary: 'The people whose records the caller may filter by',
    access: 'viewHistory',
    reply: z.array(z.object({ id: z.string(), displayName: z.string() })),
  }),
  sales: endpoint({
    method: 'GET',
    path: '/sales',
    summary: 'Sales, newest first. A cashier gets their own',
    access: 'viewHistory',
    query: recordFilter,
    ...pageOf(saleDetail),
  }),
  sale: endpoint({
    method: 'GET',
    path: '/sales/:id',
    summary: 'One sale, with its refunds',
    access: 'viewHistory',
    reply: saleDetail,
  }),
  voidSale: endpoint({
    method: 'POST',
    path: '/sales/:id/void',
    summary: 'Refund and restock all that is left of a sale',
    access: 'refund',
    body: refundInput,
    reply: refundOutcome,
  }),
  returnLines: endpoint({
    method: 'POST',
    path: '/sales/:id/return',
    summary: 'Refund and restock part of a sale',
    access: 'refund',
    body: refundInput.extend({
      lines: z
        .array(z.object({ lineId: field.id, quantity: field.positiveQuantity }))
        .min(1, 'return_empty')
        .max(LIMITS.saleLines, 'sale_too_long'),
    }),
    reply: refundOutcome,
  }),
};
