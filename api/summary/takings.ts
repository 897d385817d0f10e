import { sql, type SelectQueryBuilder } from 'kysely';
import { namesIn } from '@/api/db/lookups';
import type { Db, Tables } from '@/api/db/tables';
import type { Tally } from '@/domain/contract/registers';
import type { DailySummary, Takings } from '@/domain/contract/summary';
import { HALF_HOUR, type Span } from '@/domain/day';
import { sumOf } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { counted, refundsIn, salesIn, summed, type Scope } from './sources';

type SalesSums = Tally & { discounts: Minor };
type RefundSums = Tally & { kind: 'void' | 'return' };
type RefundGroup = RefundSums & { storeId: string; cashierId: string };
type Totals = Omit<Takings, 'id' | 'name'>;

/** Select these from `salesIn`, grouped in any way. They are read from the index alone. */
export const SALES_SUMS = [
  counted.as('count'),
  summed('total').as('total'),
  summed('discountTotal').as('discounts'),
] as const;

export function refundGroupsIn(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'refunds' | 'sales', RefundGroup> {
  return refundsIn(db, scope)
    .select([
      'refunds.storeId',
      'cashierId',
      'kind',
      counted.as('count'),
      summed('refunds.total').as('total'),
    ])
    .groupBy(['refunds.storeId', 'cashierId', 'kind']);
}

export function addUp(groups: Tally[]): Tally {
  return { count: sumOf(groups, (group) => group.count), total: sumOf(groups, (group) => group.total) };
}

export function totalsOf(sales: SalesSums[], refunds: RefundSums[]): Totals {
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

/** The totals of each store or cashier, highest net sales first. */
export async function splitTakings<Key extends 'storeId' | 'cashierId'>(
  db: Db,
  key: Key,
  sales: (SalesSums & Record<Key, string>)[],
  refunds: RefundGroup[],
): Promise<Takings[]> {
  const idOf = (group: Record<Key, string>): string => group[key];
  const ids = [...new Set([...sales.map(idOf), ...refunds.map(idOf)])].sort();
  const nameOf = await namesIn(db, key === 'storeId' ? 'stores' : 'staff', ids);
  return ids
    .map((id) => {
      const isTheirs = (group: Record<Key, string>): boolean => idOf(group) === id;
      return { id, name: nameOf(id) ?? '', ...totalsOf(sales.filter(isTheirs), refunds.filter(isTheirs)) };
    })
    .sort((a, b) => b.netSales - a.netSales);
}

/** The day's sales and refunds: in all, and by hour, cashier and store. */
export async function takingsOf(
  db: Db,
  scope: Scope,
  hours: Span[],
): Promise<Totals & Pick<DailySummary, 'hours' | 'cashiers' | 'stores'>> {
  const { start } = scope.span;
  const halfHour = sql<number>`("createdAt" - cast(${start} as bigint)) / ${sql.lit(HALF_HOUR)}`;
  const sales = await salesIn(db, scope)
    .select(['storeId', 'cashierId', halfHour.as('halfHour'), ...SALES_SUMS])
    .groupBy(['storeId', 'cashierId', 'halfHour'])
    .execute();
  const refunds = await refundGroupsIn(db, scope).execute();

  const soldIn = (hour: Span): Tally[] =>
    sales.filter((group) => {
      const at = start + group.halfHour * HALF_HOUR;
      return at >= hour.start && at < hour.end;
    });
  return {
    ...totalsOf(sales, refunds),
    hours: hours.map((hour) => ({ ...hour, ...addUp(soldIn(hour)) })),
    cashiers: await splitTakings(db, 'cashierId', sales, refunds),
    stores: await splitTakings(db, 'storeId', sales, refunds),
  };
}

export async function netSalesOf(db: Db, scope: Scope): Promise<Minor> {
  const sold = await salesIn(db, scope).select(summed('total').as('total')).executeTakeFirstOrThrow();
  const refunded = await refundsIn(db, scope)
    .select(summed('refunds.total').as('total'))
    .executeTakeFirstOrThrow();
  return sold.total - refunded.total;
}
