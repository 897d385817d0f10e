import { requireStore, type Actor } from '@/api/auth/actor';
import { lookUp, namesIn } from '@/api/db/lookups';
import type { Db, Tables } from '@/api/db/tables';
import { presentSales } from '@/api/sales/load';
import type { Page } from '@/domain/contract/endpoint';
import type { RecordFilter, SaleDetail } from '@/domain/contract/history';
import { forbidden, notFound } from '@/domain/refusal';
import { maySeeRecord, newestInScope, scopeOf, type Dated, type Scope } from './scope';

type SaleRow = Tables['sales'];

export async function detailSales(db: Db, rows: SaleRow[]): Promise<SaleDetail[]> {
  const refundsOf = await lookUp(
    rows.map((sale) => sale.id),
    (ids) => db.selectFrom('refunds').selectAll().where('saleId', 'in', ids).orderBy('id').execute(),
    (refund) => refund.saleId,
  );
  const refunds = rows.flatMap((sale) => refundsOf(sale.id));
  const linesOf = await lookUp(
    refunds.map((refund) => refund.id),
    (ids) =>
      db.selectFrom('refundLines').selectAll().where('refundId', 'in', ids).orderBy('position').execute(),
    (line) => line.refundId,
  );
  const paymentsOf = await lookUp(
    refunds.map((refund) => refund.saleId),
    (ids) =>
      db
        .selectFrom('payments')
        .select(['refundId', 'method', 'amount'])
        .where('saleId', 'in', ids)
        .orderBy('id')
        .execute(),
    (payment) => payment.refundId,
  );
  const storeName = await namesIn(
    db,
    'stores',
    rows.map((sale) => sale.storeId),
  );
  const customerName = await namesIn(
    db,
    'customers',
    rows.map((sale) => sale.customerId),
  );
  const userName = await namesIn(db, 'staff', [
    ...rows.map((sale) => sale.cashierId),
    ...refunds.map((refund) => refund.userId),
  ]);

  return (await presentSales(db, rows)).map((sale) => ({
    ...sale,
    storeName: storeName(sale.storeId) ?? '',
    cashierName: userName(sale.cashierId) ?? '',
    customerName: customerName(sale.customerId),
    refunds: refundsOf(sale.id).map((refund) => ({
      ...refund,
      userName: userName(refund.userId) ?? '',
      lines: linesOf(refund.id).map((line) => ({ ...line, lineId: sale.lines[line.position]!.id })),
      payments: paymentsOf(refund.id),
    })),
  }));
}

export async function loadSaleFor(db: Db, actor: Actor, id: string): Promise<SaleDetail> {
  const row = await db.selectFrom('sales').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('sale_not_found');
  requireStore(actor, row.storeId);
  if (!maySeeRecord(actor, { storeId: row.storeId, userId: row.cashierId })) throw forbidden();
  return (await detailSales(db, [row]))[0]!;
}

export function saleRows(db: Db, scope: Scope, receiptNo?: string): Promise<Page<SaleRow & Dated>> {
  const all = db.selectFrom('sales').selectAll().select('createdAt as at');
  return newestInScope(receiptNo ? all.where('receiptNo', '=', receiptNo) : all, scope, {
    time: 'createdAt',
    user: 'cashierId',
    narrow: Boolean(receiptNo),
  });
}

export async function listSales(db: Db, actor: Actor, filter: RecordFilter): Promise<Page<SaleDetail>> {
  const page = await saleRows(db, await scopeOf(db, actor, filter));
  return { ...page, data: await detailSales(db, page.data) };
}
