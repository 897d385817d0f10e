import { groupedBy } from '@/api/db/lookups';
import type { Db, Tables } from '@/api/db/tables';
import type { Sale } from '@/domain/contract/sales';
import { notFound } from '@/domain/refusal';

type Returned = Pick<Tables['refundLines'], 'position' | 'quantity'> & Pick<Tables['refunds'], 'kind'>;

/** A sale's row never changes, so its status follows from its refunds. */
export function presentSale(
  sale: Tables['sales'],
  lineRows: Tables['saleLines'][],
  payments: Tables['payments'][],
  returned: Returned[],
): Sale {
  const lines = lineRows.map((line) => ({ returnedQuantity: 0, ...line }));
  for (const { position, quantity } of returned) lines[position]!.returnedQuantity += quantity;

  let status: Sale['status'] = 'returned_partial';
  if (returned.length === 0) status = 'completed';
  else if (returned.some((line) => line.kind === 'void')) status = 'voided';
  else if (lines.every((line) => line.returnedQuantity === line.quantity)) status = 'returned';
  return { status, lines, payments, ...sale, late: sale.late === 1, stalePrice: sale.stalePrice === 1 };
}

const bySale = <Row extends { saleId: string | null }>(rows: Row[]) => groupedBy(rows, (row) => row.saleId);

export async function presentSales(db: Db, sales: Tables['sales'][]): Promise<Sale[]> {
  if (sales.length === 0) return [];
  const ids = sales.map((sale) => sale.id);
  const lines = bySale(
    await db
      .selectFrom('saleLines')
      .selectAll()
      .where('saleId', 'in', ids)
      .orderBy('saleId')
      .orderBy('position')
      .execute(),
  );
  const payments = bySale(
    await db
      .selectFrom('payments')
      .selectAll()
      .where('saleId', 'in', ids)
      .where('kind', '=', 'sale')
      .orderBy('id')
      .execute(),
  );
  const returned = bySale(
    await db
      .selectFrom('refunds')
      .innerJoin('refundLines', 'refundLines.refundId', 'refunds.id')
      .select(['saleId', 'kind', 'position', 'quantity'])
      .where('saleId', 'in', ids)
      .execute(),
  );
  return sales.map((sale) => presentSale(sale, lines(sale.id), payments(sale.id), returned(sale.id)));
}

export async function loadSale(db: Db, id: string): Promise<Sale> {
  const [sale] = await presentSales(
    db,
    await db.selectFrom('sales').selectAll().where('id', '=', id).execute(),
  );
  if (!sale) throw notFound('sale_not_found');
  return sale;
}
