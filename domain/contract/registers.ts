import * as z from 'zod';
import { CASH_FLOWS } from '@/domain/drawer';
import { endpoint } from './endpoint';
import * as field from './fields';

export const cashFlows = z.record(z.enum(CASH_FLOWS), field.money);

export const registerSession = z.object({
  id: z.string(),
  storeId: z.string(),
  status: z.enum(['open', 'closed']),
  openedBy: z.string(),
  openedByName: z.string(),
  openedAt: field.instant,
  openingFloat: field.money,
  closedBy: z.string().nullable(),
  closedByName: z.string().nullable(),
  closedAt: field.instant.nullable(),
  flows: cashFlows,
  /** Includes records that arrived after the close. `expectedAtClose` does not. */
  expectedCash: field.money,
  expectedAtClose: field.money.nullable(),
  countedCash: field.money.nullable(),
  difference: field.money.nullable(),
  note: z.string(),
});
export type RegisterSession = z.output<typeof registerSession>;

export const openRegisterInput = z.object({
  storeId: field.id,
  openingFloat: field.moneyFromZero,
  /**
   * A till's own id for the opening, which its records then give as their sessionId. With it, the request can
   * be repeated, and it joins a register session that is already open instead of being refused.
   */
  clientRef: field.id.optional(),
  openedAt: field.instant.optional(),
  madeBy: field.queuedFields.madeBy,
});

export const registersApi = {
  open: endpoint({
    method: 'POST',
    path: '/registers/open',
    summary: 'Open the register',
    access: 'runRegister',
    body: openRegisterInput,
    reply: registerSession.extend({ joined: z.boolean() }),
  }),
  current: endpoint({
    method: 'GET',
    path: '/registers/current',
    summary: 'The open register session with its live expected cash, or null',
    access: 'runRegister',
    query: z.object({ storeId: field.id }),
    reply: registerSession.nullable(),
  }),
  last: endpoint({
    method: 'GET',
    path: '/registers/last',
    summary: 'The count at the last close, which the next opening suggests, or null',
    access: 'runRegister',
    query: z.object({ storeId: field.id }),
    reply: z.object({ countedCash: field.money, closedAt: field.instant }).nullable(),
  }),
  close: endpoint({
    method: 'POST',
    path: '/registers/:id/close',
    summary: 'Close the register with the counted cash',
    access: 'runRegister',
    body: z.object({ countedCash: field.moneyFromZero, note: field.note.optional() }),
    reply: registerSession,
  }),
};
