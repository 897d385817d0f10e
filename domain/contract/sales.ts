import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { METHODS } from '@/domain/payments';
import { UNITS } from '@/domain/quantity';
import { endpoint } from './endpoint';
import * as field from './fields';

export const SALE_STATUSES = ['completed', 'voided', 'returned_partial', 'returned'] as const;

export const saleLine = z.object({
  id: z.string(),
  saleId: z.string(),
  productId: z.string(),
  nameSnapshot: z.string(),
  unit: z.enum(UNITS),
  quantity: field.quantity,
  unitPrice: field.money,
  lineDiscount: field.money,
  lineTotal: field.money,
  netTotal: field.money,
  vatRate: z.number(),
  returnedQuantity: field.quantity,
});
export type SaleLine = z.output<typeof saleLine>;

export const payment = z.object({
  id: z.string(),
  kind: z.enum(['sale', 'collection', 'refund']),
  saleId: z.string().nullable(),
  customerId: z.string().nullable(),
  sessionId: z.string().nullable(),
  method: z.enum(METHODS),
  amount: field.money,
  at: field.instant,
});
export type Payment = z.output<typeof payment>;

export const sale = z.object({
  id: z.string(),
  clientRef: z.string(),
  receiptNo: z.string(),
  storeId: z.string(),
  /** Null when it was taken after closing, and so belongs to no drawer. */
  sessionId: z.string().nullable(),
  cashierId: z.string(),
  customerId: z.string().nullable(),
  subtotal: field.money,
  cartDiscount: field.money,
  discountTotal: field.money,
  total: field.money,
  change: field.money,
  status: z.enum(SALE_STATUSES),
  createdAt: field.instant,
  late: z.boolean(),
  stalePrice: z.boolean(),
  lines: z.array(saleLine),
  /** What paid for the sale. Refunds are not among these. */
  payments: z.array(payment),
});
export type Sale = z.output<typeof sale>;

const lineInput = z.object({
  productId: field.id,
  quantity: field.positiveQuantity,
  unitPrice: field.moneyFromZero,
  lineDiscount: field.moneyFromZero.optional(),
});

export const saleInput = z.object({
  ...field.queuedFields,
  storeId: field.id,
  sessionId: field.id,
  receiptNo: field.text.min(1).max(40).optional(),
  createdAt: field.instant.optional(),
  customerId: field.id.nullish(),
  cartDiscount: field.moneyFromZero.optional(),
  lines: z.array(lineInput).min(1, 'sale_empty').max(LIMITS.saleLines, 'sale_too_long'),
  payments: z
    .array(z.object({ method: z.enum(METHODS), amount: field.moneyFromZero }))
    .max(LIMITS.paymentLines),
});
export type SaleInput = z.output<typeof saleInput>;

export const salesApi = {
  create: endpoint({
    method: 'POST',
    path: '/sales',
    summary: 'Record a sale. A repeated clientRef returns the original',
    access: 'sell',
    body: saleInput,
    reply: sale,
  }),
  createMany: endpoint({
    method: 'POST',
    path: '/sales/batch',
    summary: "Record a till's backlog of sales in order: all of them, or none if one is refused",
    access: 'sell',
    body: z.object({
      sales: z
        .array(saleInput)
        .min(1)
        .max(LIMITS.salesInBatch)
        .refine((sales) => sales.flatMap(({ lines }) => lines).length <= LIMITS.saleLines, 'sale_too_long'),
    }),
    reply: z.object({ saleIds: z.array(z.string()) }),
  }),
};
