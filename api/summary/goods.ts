import { sql } from 'kysely';
import type { Db } from '@/api/db/tables';
import type { DailySummary } from '@/domain/contract/summary';
import { sumOf } from '@/domain/fixed-point';
import { vatWithin, type Minor } from '@/domain/money';
import { refundsIn, salesIn, summed, type Scope } from './sources';

const TOP_PRODUCTS = 10;

/** The day's sale lines, and its refund lines as negatives. */
function linesIn(db: Db, scope: Scope) {
  const minus = (column: string) => sql<number>`0 - ${sql.ref(column)}`;
  const refunded = refundsIn(db, scope)
    .innerJoin('refundLines', 'refundId', 'refunds.id')
    .select([
      'productId',
      'vatRate',
      minus('quantity').as('quantity'),
      minus('amount').as('amount'),
      minus('refundLines.cost').as('cost'),
    ]);
  return salesIn(db, scope)
    .innerJoin('saleLines', 'saleLines.saleId', 'sales.id')
    .select(['productId', 'vatRate', 'quantity', 'netTotal as amount', 'saleLines.cost'])
    .unionAll(refunded)
    .as('lines');
}

/** What was sold, net of discounts and refunds. */
export async function goodsFigures(
  db: Db,
  scope: Scope,
): Promise<Pick<DailySummary, 'topProducts' | 'vatRates'> & { costOfGoods: Minor }> {
  const byRate = db
    .selectFrom(linesIn(db, scope))
    .select(['vatRate', summed('amount').as('total'), summed('cost').as('cost')])
    .groupBy('vatRate')
    .orderBy('vatRate');
  const best = db
    .selectFrom(linesIn(db, scope))
    .select(['productId', summed('quantity').as('quantity'), summed('amount').as('total')])
    .groupBy('productId')
    .having(summed('amount'), '>', 0)
    .orderBy('total', 'desc')
    .orderBy('productId')
    .limit(TOP_PRODUCTS);
  const named = db
    .selectFrom(best.as('best'))
    .innerJoin('products', 'products.id', 'best.productId')
    .select(['id', 'name', 'unit', 'quantity', 'total'])
    .orderBy('total', 'desc')
    .orderBy('id');
  const [topProducts, rates] = await Promise.all([named.execute(), byRate.execute()]);
  return {
    topProducts,
    vatRates: rates.map(({ vatRate, total }) => ({ rate: vatRate, total, vat: vatWithin(total, vatRate) })),
    costOfGoods: sumOf(rates, (rate) => rate.cost),
  };
}
