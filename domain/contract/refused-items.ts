import * as z from 'zod';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';

/** The writes that a till may queue. A manager sends a refused one again, so no other path may pose as one. */
const QUEUED_PATHS = {
  register: /^\/registers\/open$/,
  sale: /^\/sales$/,
  collection: /^\/customers\/[\da-f-]{36}\/collections$/,
  cashEntry: /^\/cash-entries$/,
};
export type QueueKind = keyof typeof QUEUED_PATHS;

const refusedItem = z.object({
  clientRef: field.id,
  kind: z.enum(Object.keys(QUEUED_PATHS) as QueueKind[]),
  storeId: field.id,
  madeBy: field.id,
  at: field.instant,
  amount: field.moneyFromZero,
  path: z.string().max(100),
  body: z.record(z.string(), z.unknown()),
  errorCode: field.text.max(100),
  errorMessage: field.text.max(1000),
});

export const refusedItemsApi = {
  report: endpoint({
    method: 'POST',
    path: '/refused-items',
    summary: 'Tell the server of a queued write that it refused, and learn whether that is settled',
    access: 'sell',
    body: refusedItem.refine((item) => QUEUED_PATHS[item.kind].test(item.path), { path: ['path'] }),
    reply: z.object({ settled: z.boolean() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/refused-items',
    summary: "A store's refused writes that are not settled. Storing one's clientRef settles it",
    access: 'settleQueue',
    query: z.object({ storeId: field.id, ...pageFields }),
    ...pageOf(refusedItem.extend({ makerName: z.string() })),
  }),
  discard: endpoint({
    method: 'POST',
    path: '/refused-items/:id/discard',
    summary: 'Give up on a refused write, with a reason',
    access: 'settleQueue',
    body: z.object({ reason: field.note.min(1) }),
    reply: z.null(),
  }),
};
