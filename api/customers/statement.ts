import { sql, type SqlBool } from 'kysely';
import type { Actor } from '@/api/auth/actor';
import { lookUp, namesIn, reversedIn } from '@/api/db/lookups';
import { fetchPage, mapPage, type PageRequest } from '@/api/db/paging';
import type { Db, Tables } from '@/api/db/tables';
import { maySeeRecord } from '@/api/history/scope';
import type { LedgerEntry } from '@/domain/contract/customers';
import type { Page } from '@/domain/contract/endpoint';
import type { Minor } from '@/domain/money';
import { kindOfCollection } from '@/domain/records';
import { requireCustomer } from './ledger';

type EntryRow = Tables['ledgerEntries'];

async function postedSince(db: Db, { customerId, at, id }: EntryRow): Promise<Minor> {
  const { total } = await db
    .selectFrom('ledgerEntries')
    .select((eb) => eb.fn.sum<number | null>('amount').as('total'))
    .where('customerId', '=', customerId)
    .where(sql<SqlBool>`("at", "id") > (${at}, ${id})`)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

function kindOf(entry: EntryRow, payment: Tables['payments'] | undefined): LedgerEntry['kind'] {
  if (payment) return kindOfCollection(payment);
  if (entry.type === 'adjustment') return 'adjustment';
  return entry.amount > 0 ? 'creditSale' : 'refund';
}

/** Every line shows, so that the balance adds up. Which sale it was, and whose, shows only to those who may see it. */
export async function ledgerPage(
  db: Db,
  actor: Actor,
  customerId: string,
  request: PageRequest,
): Promise<Page<LedgerEntry>> {
  const customer = await requireCustomer(db, customerId);
  const entries = db.selectFrom('ledgerEntries').selectAll().where('customerId', '=', customerId);
  const page = await fetchPage(entries, request, ['at', 'id'], 'desc');

  const refIds = page.data.map((entry) => entry.refId);
  const saleOf = await lookUp(
    refIds,
    (ids) =>
      db
        .selectFrom('sales')
        .select(['id', 'receiptNo', 'storeId', 'cashierId as userId'])
        .where('id', 'in', ids)
        .execute(),
    (sale) => sale.id,
  );
  const paymentOf = await lookUp(
    refIds,
    (ids) => db.selectFrom('payments').selectAll().where('id', 'in', ids).execute(),
    (payment) => payment.id,
  );
  const isReversed = await reversedIn(db, 'payments', refIds);
  const userName = await namesIn(
    db,
    'staff',
    page.data.map((entry) => entry.userId),
  );

  let balance = customer.balance - (page.data[0] ? await postedSince(db, page.data[0]) : 0);
  return mapPage(page, (entry) => {
    const [sale] = saleOf(entry.refId);
    const [payment] = paymentOf(entry.refId);
    const record = sale ?? payment;
    const visible = !record || maySeeRecord(actor, record);
    const balanceAfter = balance;
    balance -= entry.amount;
    return {
      ...entry,
      kind: kindOf(entry, payment),
      balanceAfter,
      method: payment?.method ?? null,
      isReversal: Boolean(payment?.reversesId),
      reversed: isReversed(entry.refId),
      refId: visible ? entry.refId : null,
      receiptNo: (visible && sale?.receiptNo) || null,
      storeId: (visible && record?.storeId) || null,
      sessionId: (visible && payment?.sessionId) || null,
      userName: visible ? userName(entry.userId) : null,
    };
  });
}
