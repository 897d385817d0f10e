import type { Db } from '@/api/db/tables';
import { refundsIn, salesIn, summed } from '@/api/summary/sources';
import { addUp, refundGroupsIn, SALES_SUMS, splitTakings, totalsOf } from '@/api/summary/takings';
import type { DayRow, SalesFigures, StaffRow } from '@/domain/contract/reports';
import { sumOf } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { averageBasketOf } from '@/domain/summary/basket';
import { tradingDays, type Findings, type ReportScope } from './scope';

type Totals = ReturnType<typeof totalsOf>;

const withBasket = <Row extends Totals>(row: Row): Row & { averageBasket: Minor } => ({
  ...row,
  averageBasket: averageBasketOf(row),
});

function salesFiguresOf(totals: Totals, costOfGoods: Minor): SalesFigures {
  return {
    ...withBasket(totals),
    returns: addUp([totals.returns, totals.voids]),
    costOfGoods,
    grossProfit: totals.netSales - costOfGoods,
  };
}

export async function salesByDay(db: Db, scope: ReportScope): Promise<Findings<DayRow, SalesFigures>> {
  const rows: DayRow[] = [];
  const sales = [];
  for await (const { date, day } of tradingDays(db, scope)) {
    const sold = await salesIn(db, day)
      .select([...SALES_SUMS, summed('cost').as('cost')])
      .executeTakeFirstOrThrow();
    const returned = await refundsIn(db, day)
      .innerJoin('refundLines', 'refundId', 'refunds.id')
      .select(summed('refundLines.cost').as('cost'))
      .executeTakeFirstOrThrow();
    const totals = totalsOf([sold], await refundGroupsIn(db, day));
    rows.push({ date, ...salesFiguresOf(totals, sold.cost - returned.cost) });
    sales.push(sold);
  }
  const costOfGoods = sumOf(rows, (row) => row.costOfGoods);
  return { rows, totals: salesFiguresOf(totalsOf(sales, await refundGroupsIn(db, scope)), costOfGoods) };
}

export async function staffPerformance(
  db: Db,
  scope: ReportScope,
): Promise<Findings<StaffRow, Omit<StaffRow, 'id' | 'name'>>> {
  const sales = [];
  // Grouping sorts, and many small sorts are quicker than one of the whole period.
  for await (const { day } of tradingDays(db, scope)) {
    sales.push(
      ...(await salesIn(db, day)
        .select(['cashierId', ...SALES_SUMS])
        .groupBy('cashierId')
        .execute()),
    );
  }
  const refunds = await refundGroupsIn(db, scope);
  const cashiers = await splitTakings(db, 'cashierId', sales, refunds);
  return { rows: cashiers.map(withBasket), totals: withBasket(totalsOf(sales, refunds)) };
}
