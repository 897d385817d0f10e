import type { Actor } from '@/api/auth/actor';
import { lookUp, namesIn, reversedIn } from '@/api/db/lookups';
import { mapPage } from '@/api/db/paging';
import type { Db, Tables } from '@/api/db/tables';
import type { Page } from '@/domain/contract/endpoint';
import type { HistoryFilter, HistoryItem } from '@/domain/contract/history';
import { SAFE_CATEGORY } from '@/domain/drawer';
import { BLANK_RECORD, entryAsRecord, kindOfCollection, type RecordType } from '@/domain/records';
import { detailSales, saleRows } from './sales';
import { mergePages, newestInScope, scopeOf, type Scope } from './scope';

/** What a record's own row says. The rest is looked up once the page is known. */
type Listed = Pick<HistoryItem, 'id' | 'kind' | 'storeId' | 'sessionId' | 'at' | 'amount' | 'userId'> &
  Partial<HistoryItem>;

const flagsOf = (row: Tables['payments' | 'cashEntries']): Partial<HistoryItem> => ({
  methods: [row.method],
  late: row.late === 1,
  isReversal: row.reversesId !== null,
});

async function sales(db: Db, scope: Scope, receiptNo?: string): Promise<Page<Listed>> {
  return mapPage(await saleRows(db, scope, receiptNo), (sale) => ({
    ...sale,
    kind: 'sale',
    saleId: sale.id,
    userId: sale.cashierId,
    amount: sale.total,
    late: sale.late === 1,
    stalePrice: sale.stalePrice === 1,
  }));
}

async function refunds(db: Db, scope: Scope, receiptNo?: string): Promise<Page<Listed>> {
  let query = db.selectFrom('refunds').selectAll();
  if (receiptNo) {
    query = query.where(
      'saleId',
      'in',
      db.selectFrom('sales').select('id').where('receiptNo', '=', receiptNo),
    );
  }
  const page = await newestInScope(query, scope, { time: 'at', user: 'userId', narrow: Boolean(receiptNo) });
  return mapPage(page, (refund) => ({ ...refund, amount: 0 - refund.total }));
}

async function collections(db: Db, scope: Scope): Promise<Page<Listed>> {
  const page = await newestInScope(
    db.selectFrom('payments').selectAll().where('kind', '=', 'collection'),
    scope,
  );
  return mapPage(page, ({ late, ...row }) => ({
    ...row,
    ...flagsOf({ ...row, late }),
    kind: kindOfCollection(row),
  }));
}

async function cashEntries(db: Db, scope: Scope, type: RecordType | undefined): Promise<Page<Listed>> {
  let query = db.selectFrom('cashEntries').selectAll();
  if (type) query = query.where('category', type === 'safe' ? '=' : '<>', SAFE_CATEGORY);
  if (type === 'income' || type === 'expense') query = query.where('type', '=', type);
  return mapPage(await newestInScope(query, scope), ({ late, ...row }) => ({
    ...row,
    ...flagsOf({ ...row, late }),
    ...entryAsRecord(row),
  }));
}

async function complete(db: Db, records: Listed[]): Promise<HistoryItem[]> {
  const saleOf = await lookUp(
    records.map((record) => record.saleId ?? null),
    async (ids) => detailSales(db, await db.selectFrom('sales').selectAll().where('id', 'in', ids).execute()),
    (sale) => sale.id,
  );
  const reversible = records.filter((record) => !record.saleId).map((record) => record.id);
  const reversedPayment = await reversedIn(db, 'payments', reversible);
  const reversedEntry = await reversedIn(db, 'cashEntries', reversible);
  const userName = await namesIn(
    db,
    'staff',
    records.map((record) => record.userId),
  );
  const customerName = await namesIn(
    db,
    'customers',
    records.map((record) => record.customerId ?? null),
  );

  return records.map((record) => {
    const [sale] = saleOf(record.saleId ?? null);
    const paid = record.kind === 'sale' ? sale : sale?.refunds.find((refund) => refund.id === record.id);
    return {
      ...BLANK_RECORD,
      methods: [...new Set(paid?.payments.map((payment) => payment.method))],
      customerId: sale?.customerId ?? null,
      ...record,
      receiptNo: sale?.receiptNo ?? null,
      status: record.kind === 'sale' ? sale!.status : null,
      userName: userName(record.userId) ?? '',
      customerName: sale?.customerName ?? customerName(record.customerId ?? null),
      reversed: reversedPayment(record.id) || reversedEntry(record.id),
    };
  });
}

export async function listHistory(db: Db, actor: Actor, filter: HistoryFilter): Promise<Page<HistoryItem>> {
  const scope = await scopeOf(db, actor, filter);
  const receiptNo = filter.receiptNo?.toUpperCase();
  const wants = (...types: RecordType[]): boolean => !filter.type || types.includes(filter.type);

  const pages: Page<Listed>[] = [];
  if (wants('sale')) pages.push(await sales(db, scope, receiptNo));
  if (wants('refund')) pages.push(await refunds(db, scope, receiptNo));
  if (!receiptNo && wants('collection')) pages.push(await collections(db, scope));
  if (!receiptNo && wants('income', 'expense', 'safe')) pages.push(await cashEntries(db, scope, filter.type));
  const page = mergePages(pages, filter);
  return { ...page, data: await complete(db, page.data) };
}
