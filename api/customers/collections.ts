import { makerOf, requireStore, type Actor } from '@/api/auth/actor';
import { requireOpenSession, requireReversible, sessionForReversal } from '@/api/cash/drawer';
import type { Tx } from '@/api/db/database';
import { insertRows } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { placeRecord, requireOpening } from '@/api/registers/placement';
import { once } from '@/api/sync/once';
import type { ReversalInput } from '@/domain/contract/cash';
import type { CollectionInput, PayoutInput } from '@/domain/contract/customers';
import { moneyText } from '@/domain/money';
import { notFound, Refusal } from '@/domain/refusal';
import { postToLedger, requireCustomer } from './ledger';

type PaymentRow = Tables['payments'];
type Collection = Omit<PaymentRow, 'kind' | 'saleId' | 'refundId' | 'customerId'> & { customerId: string };

async function requireCollection(db: Db, id: string): Promise<PaymentRow> {
  const row = await db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.kind !== 'collection') throw notFound('collection_not_found');
  return row;
}

/** Money from the customer lowers their balance, and a negative amount raises it. */
async function storeCollection(tx: Tx, collection: Collection, note = ''): Promise<PaymentRow> {
  const { id, customerId, amount, userId, at } = collection;
  const row: PaymentRow = { ...collection, kind: 'collection', saleId: null, refundId: null };
  await insertRows(tx.db, 'payments', [row]);
  await postToLedger(tx, { customerId, type: 'collection', amount: -amount, refId: id, note, userId, at });
  return row;
}

/** More than the balance is accepted, because the money has changed hands. The rest is owed to the customer. */
export async function collect(
  tx: Tx,
  actor: Actor,
  customerId: string,
  input: CollectionInput,
): Promise<PaymentRow> {
  const { clientRef, sessionId, amount, method } = input;
  const { storeId } = await requireOpening(tx.db, sessionId);
  requireStore(actor, storeId);
  const makerId = await makerOf(tx.db, actor, input.madeBy);
  return once(tx, actor, {
    clientRef,
    kind: `collection:${customerId}`,
    storeId,
    makerId,
    async create(id) {
      await requireCustomer(tx.db, customerId);
      const placed = await placeRecord(tx, { storeId, sessionId, at: input.createdAt });
      return storeCollection(tx, {
        id,
        storeId,
        customerId,
        method,
        amount,
        reversesId: null,
        userId: makerId,
        ...placed,
      });
    },
    load: (id) => requireCollection(tx.db, id),
  });
}

export function payOut(tx: Tx, actor: Actor, customerId: string, input: PayoutInput): Promise<PaymentRow> {
  const { clientRef, storeId, amount, method } = input;
  return once(tx, actor, {
    clientRef,
    kind: `payout:${customerId}`,
    storeId,
    async create(id) {
      const owed = Math.max(0, -(await requireCustomer(tx.db, customerId)).balance);
      if (amount > owed)
        throw new Refusal('payout_too_large', { amount: moneyText(owed) }, { field: 'amount' });
      const session = await requireOpenSession(tx.db, storeId);
      const placed = { sessionId: session.id, at: tx.now, late: 0 } as const;
      return storeCollection(tx, {
        id,
        storeId,
        customerId,
        method,
        amount: -amount,
        reversesId: null,
        userId: actor.id,
        ...placed,
      });
    },
    load: (id) => requireCollection(tx.db, id),
  });
}

export async function reverseCollection(
  tx: Tx,
  actor: Actor,
  paymentId: string,
  input: ReversalInput,
): Promise<PaymentRow> {
  const original = await requireCollection(tx.db, paymentId);
  requireStore(actor, original.storeId);
  return once(tx, actor, {
    clientRef: input.clientRef,
    kind: `reversal:${paymentId}`,
    storeId: original.storeId,
    async create(id) {
      await requireReversible(tx.db, 'payments', original);
      const reversal: Collection = {
        ...original,
        id,
        customerId: original.customerId!,
        sessionId: await sessionForReversal(tx.db, original, input),
        amount: -original.amount,
        reversesId: paymentId,
        userId: actor.id,
        at: tx.now,
        late: 0,
      };
      return storeCollection(tx, reversal, input.note);
    },
    load: (id) => requireCollection(tx.db, id),
  });
}
