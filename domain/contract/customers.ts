import * as z from 'zod';
import { MONEY_METHODS, METHODS } from '@/domain/payments';
import { reversalInput } from './cash';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';
import { payment } from './sales';

export const customer = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  phone: z.string(),
  taxNo: z.string(),
  note: z.string(),
  creditLimit: field.money.nullable(),
  /** Positive when the customer owes, and negative when they are owed. */
  balance: field.money,
});
export type Customer = z.output<typeof customer>;

export const customerInput = z.object({
  name: field.name,
  phone: field.text.max(40).nullish(),
  taxNo: field.text.max(40).nullish(),
  note: field.note.nullish(),
  /** Null means no limit. */
  creditLimit: field.moneyFromZero.nullish(),
});
export type CustomerInput = z.output<typeof customerInput>;

const LEDGER_KINDS = ['creditSale', 'refund', 'collection', 'payout', 'adjustment'] as const;

export const ledgerEntry = z.object({
  id: z.string(),
  customerId: z.string(),
  type: z.enum(['credit_sale', 'collection', 'adjustment']),
  kind: z.enum(LEDGER_KINDS),
  amount: field.money,
  balanceAfter: field.money,
  at: field.instant,
  note: z.string(),
  method: z.enum(METHODS).nullable(),
  isReversal: z.boolean(),
  reversed: z.boolean(),
  /** The sale or payment. This and the next four are null where the reader may not see that record. */
  refId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  storeId: z.string().nullable(),
  userName: z.string().nullable(),
  sessionId: z.string().nullable(),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

export const moneyMoved = z.object({ amount: field.positiveMoney, method: z.enum(MONEY_METHODS) });

export const collectionInput = moneyMoved.extend({
  ...field.queuedFields,
  sessionId: field.id,
  createdAt: field.instant.optional(),
});
export type CollectionInput = z.output<typeof collectionInput>;

export const payoutInput = moneyMoved.extend({ clientRef: field.id, storeId: field.id });
export type PayoutInput = z.output<typeof payoutInput>;

export const adjustmentInput = z.object({
  clientRef: field.id,
  /** Positive adds to what the customer owes. */
  amount: field.signedMoney.refine((amount) => amount !== 0, 'adjustment_zero'),
  note: field.note.min(1),
});
export type AdjustmentInput = z.output<typeof adjustmentInput>;

export const customersApi = {
  list: endpoint({
    method: 'GET',
    path: '/customers',
    summary: 'Customers with their balances, found by name, phone or tax number',
    access: 'viewCustomers',
    query: z.object({ q: field.searchQuery.optional(), ...pageFields }),
    ...pageOf(customer),
  }),
  get: endpoint({
    method: 'GET',
    path: '/customers/:id',
    summary: 'One customer',
    access: 'viewCustomers',
    reply: customer,
  }),
  create: endpoint({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'editCustomers',
    body: customerInput.extend({ clientRef: field.id.optional() }),
    reply: customer,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/customers/:id',
    summary: "Change any of a customer's details",
    access: 'editCustomers',
    body: customerInput.partial(),
    reply: customer,
  }),
  ledger: endpoint({
    method: 'GET',
    path: '/customers/:id/ledger',
    summary: "A customer's account, newest first, with the running balance",
    access: 'viewCustomers',
    query: z.object(pageFields),
    ...pageOf(ledgerEntry),
  }),
  collect: endpoint({
    method: 'POST',
    path: '/customers/:id/collections',
    summary: 'Take a payment on account. A repeated clientRef returns the original',
    access: 'collect',
    body: collectionInput,
    reply: payment,
  }),
  payOut: endpoint({
    method: 'POST',
    path: '/customers/:id/payouts',
    summary: 'Pay out money that is owed to the customer',
    access: 'manageCash',
    body: payoutInput,
    reply: payment,
  }),
  adjust: endpoint({
    method: 'POST',
    path: '/customers/:id/adjustments',
    summary: 'Enter an opening debt, or correct the balance. No money moves',
    access: 'editCustomers',
    body: adjustmentInput,
    reply: customer,
  }),
  reverseCollection: endpoint({
    method: 'POST',
    path: '/collections/:id/reverse',
    summary: 'Reverse a collection or a pay-out, once',
    access: 'manageCash',
    body: reversalInput,
    reply: payment,
  }),
};
