import type { Db } from '@/api/db/tables';
import { refundsIn, salesIn, summed } from '@/api/summary/sources';
import { addUp, refundGroupsIn, SALES_SUMS, splitTakings, totalsOf } from '@/api/summary/takings';
import type { DayRow, SalesFigures, StaffRow } from '@/domain/contract/reports';
import type { Day } from '@/domain/day';
import { sumOf } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { averageBasketOf } from '@/domain/summary/basket';
import { dayByDay, daysOfTrade } from './days';
import type { Findings, ReportScope } from './scope';

type Totals = ReturnType<typeof totalsOf>;

const withBasket = <Row extends Totals>(row: Row): Row & { averageBasket: Minor } => ({
  ...row,
  averageBasket: averageBasketOf(row),
});

export async function salesByDay(db: Db, scope: ReportScope): Promise<Findings<DayRow, SalesFigures>> {
  const days = await daysOfTrade(db, scope);
  const sales = await dayByDay(days, (day) =>
    salesIn(db, day).select([...SALES_SUMS, summed('cost').as('cost')]),
  );
  const refunds = await dayByDay(days, (day) => refundGroupsIn(db, day));
  const returnedGoods = await dayByDay(days, (day) =>
    refundsIn(db, day)
      .innerJoin('refundLines', 'refundId', 'refunds.id')
      .select(summed('refundLines.cost').as('cost')),
  );

  function figuresOf(dates: Day[]): SalesFigures {
    const costIn = (goods: (date: Day) => { cost: Minor }[]): Minor =>
      sumOf(dates.flatMap(goods), (one) => one.cost);
    const totals = totalsOf(dates.flatMap(sales), dates.flatMap(refunds));
    const costOfGoods = costIn(sales) - costIn(returnedGoods);
    const returns = addUp([totals.returns, totals.voids]);
    return { ...withBasket(totals), returns, costOfGoods, grossProfit: totals.netSales - costOfGoods };
  }

  const dates = days.map((day) => day.date);
  const rows = dates.map((date) => ({ date, ...figuresOf([date]) }));
  return { rows: rows.filter((row) => row.salesCount + row.returns.count > 0), totals: figuresOf(dates) };
}

export async function staffPerformance(
  db: Db,
  scope: ReportScope,
): Promise<Findings<StaffRow, Omit<StaffRow, 'id' | 'name'>>> {
  // Grouping sorts, and many small sorts are quicker than one of the whole period.
  const days = await daysOfTrade(db, scope);
  const salesOn = await dayByDay(days, (day) =>
    salesIn(db, day)
      .select(['cashierId', ...SALES_SUMS])
      .groupBy('cashierId'),
  );
  const sales = days.flatMap((day) => salesOn(day.date));
  const refunds = await refundGroupsIn(db, scope).execute();
  const cashiers = await splitTakings(db, 'cashierId', sales, refunds);
  return { rows: cashiers.map(withBasket), totals: withBasket(totalsOf(sales, refunds)) };
}
