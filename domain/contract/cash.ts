import * as z from 'zod';
import { MONEY_METHODS } from '@/domain/payments';
import { ENTRY_TYPES } from '@/domain/records';
import { endpoint, pageOf } from './endpoint';
import * as field from './fields';
import { recordFilter } from './history';

export const cashEntry = z.object({
  id: z.string(),
  storeId: z.string(),
  sessionId: z.string().nullable(),
  type: z.enum(ENTRY_TYPES),
  category: z.string(),
  /** Negative only in a reversal. */
  amount: field.money,
  method: z.enum(MONEY_METHODS),
  note: z.string(),
  userId: z.string(),
  userName: z.string(),
  at: field.instant,
  late: z.boolean(),
  reversesId: z.string().nullable(),
  reversed: z.boolean(),
});
export type CashEntry = z.output<typeof cashEntry>;

export const cashEntryInput = z.object({
  ...field.queuedFields,
  storeId: field.id,
  sessionId: field.id.nullish(),
  type: z.enum(ENTRY_TYPES),
  category: field.name,
  amount: field.positiveMoney,
  method: z.enum(MONEY_METHODS),
  note: field.note.nullish(),
  at: field.instant.optional(),
  /** A manager's word that the money did not go through the drawer. */
  outsideDrawer: z.boolean().optional(),
});
export type CashEntryInput = z.output<typeof cashEntryInput>;

export const reversalInput = z.object({
  clientRef: field.id,
  note: field.note.optional(),
  /** For a record of a closed register session: no cash enters or leaves the drawer that is open now. */
  outsideDrawer: z.boolean().optional(),
});
export type ReversalInput = z.output<typeof reversalInput>;

export const cashApi = {
  list: endpoint({
    method: 'GET',
    path: '/cash-entries',
    summary: 'Income, expenses and safe moves, newest first. A cashier gets those of their own sessions',
    access: 'recordCash',
    query: recordFilter.omit({ cashierId: true }),
    ...pageOf(cashEntry),
  }),
  create: endpoint({
    method: 'POST',
    path: '/cash-entries',
    summary: 'Record income, an expense or a safe move. A repeated clientRef returns the original',
    access: 'recordCash',
    body: cashEntryInput,
    reply: cashEntry,
  }),
  reverse: endpoint({
    method: 'POST',
    path: '/cash-entries/:id/reverse',
    summary: 'Reverse a cash entry, once',
    access: 'manageCash',
    body: reversalInput,
    reply: cashEntry,
  }),
};
