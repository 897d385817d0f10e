import * as z from 'zod';
import { CASH_FLOWS } from '@/domain/drawer';
import { endpoint } from './endpoint';
import * as field from './fields';

export const cashFlows = z.record(z.enum(CASH_FLOWS), field.money);

export const tally = z.object({ count: z.number(), total: field.money });
export type Tally = z.output<typeof tally>;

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

export const closeRegisterInput = z.object({
  countedCash: field.moneyFromZero,
  note: field.note.optional(),
  /** With it, the request can be repeated after a lost reply. */
  clientRef: field.id.optional(),
  /** The figure that the user counted against. The close is refused if it has moved since. */
  expectedCash: field.money.optional(),
});
export type CloseRegisterInput = z.output<typeof closeRegisterInput>;

export const countForm = z.object({ countedCash: field.moneyFromZero.out, note: field.note });

/** `unsettled` is the store's refused queue items, which are in none of the sums. */
const currentSession = registerSession.extend({ unsettled: tally });
export type CurrentSession = z.output<typeof currentSession>;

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
    reply: currentSession.nullable(),
  }),
  last: endpoint({
    method: 'GET',
    path: '/registers/last',
    summary: 'The count at the last close, which the next opening suggests, or null',
    access: 'runRegister',
    query: z.object({ storeId: field.id }),
    reply: z
      .object({ id: z.string(), countedCash: field.money, closedAt: field.instant, closedByName: z.string() })
      .nullable(),
  }),
  close: endpoint({
    method: 'POST',
    path: '/registers/:id/close',
    summary: 'Close the register with the counted cash',
    access: 'runRegister',
    body: closeRegisterInput,
    reply: registerSession,
  }),
};
