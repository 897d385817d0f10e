import { sql } from 'kysely';
import type { Db } from '@/api/db/tables';
import { namesIn } from '@/api/history/lookups';
import type { Tally } from '@/domain/contract/registers';
import type { DailySummary, Takings } from '@/domain/contract/summary';
import { HALF_HOUR, type Span } from '@/domain/day';
import { sumOf } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { counted, refundsIn, salesIn, summed, type Scope } from './sources';

type Group = Tally & { storeId: string; cashierId: string };
type SalesGroup = Group & { halfHour: number; discounts: Minor };
type RefundGroup = Group & { kind: 'void' | 'return' };
type Totals = Omit<Takings, 'id' | 'name'>;

function addUp(groups: Tally[]): Tally {
  return { count: sumOf(groups, (group) => group.count), total: sumOf(groups, (group) => group.total) };
}

function totalsOf(sales: SalesGroup[], refunds: RefundGroup[]): Totals {
  const sold = addUp(sales);
  return {
    salesCount: sold.count,
    grossSales: sold.total,
    discounts: sumOf(sales, (group) => group.discounts),
    voids: addUp(refunds.filter((group) => group.kind === 'void')),
    returns: addUp(refunds.filter((group) => group.kind === 'return')),
    netSales: sold.total - addUp(refunds).total,
  };
}

/** The day's sales and refunds: in all, and by hour, cashier and store. The sales are read from their index alone. */
export async function takingsOf(
  db: Db,
  scope: Scope,
  hours: Span[],
): Promise<Totals & Pick<DailySummary, 'hours' | 'cashiers' | 'stores'>> {
  const { start } = scope.span;
  const halfHour = sql<number>`("createdAt" - cast(${start} as bigint)) / ${sql.lit(HALF_HOUR)}`;
  const sales = await salesIn(db, scope)
    .select(['storeId', 'cashierId', halfHour.as('halfHour'), counted.as('count')])
    .select([summed('total').as('total'), summed('discountTotal').as('discounts')])
    .groupBy(['storeId', 'cashierId', 'halfHour'])
    .execute();
  const refunds = await refundsIn(db, scope)
    .select([
      'refunds.storeId',
      'cashierId',
      'kind',
      counted.as('count'),
      summed('refunds.total').as('total'),
    ])
    .groupBy(['refunds.storeId', 'cashierId', 'kind'])
    .execute();

  async function splitBy(key: 'storeId' | 'cashierId', table: 'stores' | 'staff'): Promise<Takings[]> {
    const ids = [...new Set([...sales, ...refunds].map((group) => group[key]))].sort();
    const nameOf = await namesIn(db, table, ids);
    return ids
      .map((id) => {
        const isTheirs = (group: Group): boolean => group[key] === id;
        return { id, name: nameOf(id) ?? '', ...totalsOf(sales.filter(isTheirs), refunds.filter(isTheirs)) };
      })
      .sort((a, b) => b.netSales - a.netSales);
  }

  const soldIn = (hour: Span): SalesGroup[] =>
    sales.filter((group) => {
      const at = start + group.halfHour * HALF_HOUR;
      return at >= hour.start && at < hour.end;
    });
  return {
    ...totalsOf(sales, refunds),
    hours: hours.map((hour) => ({ ...hour, ...addUp(soldIn(hour)) })),
    cashiers: await splitBy('cashierId', 'staff'),
    stores: await splitBy('storeId', 'stores'),
  };
}

export async function netSalesOf(db: Db, scope: Scope): Promise<Minor> {
  const sold = await salesIn(db, scope).select(summed('total').as('total')).executeTakeFirstOrThrow();
  const refunded = await refundsIn(db, scope)
    .select(summed('refunds.total').as('total'))
    .executeTakeFirstOrThrow();
  return sold.total - refunded.total;
}
