import { storesInScope, type Actor } from '@/api/auth/actor';
import { loadBusiness } from '@/api/business/business';
import type { Db } from '@/api/db/tables';
import { refundsIn, salesIn, type Scope } from '@/api/summary/sources';
import type { ReportQuery } from '@/domain/contract/reports';
import { dayOf, spanOfDays, type Day, type Instant } from '@/domain/day';

export interface ReportScope extends Scope {
  timeZone: string;
}

/** Every row of a report, in order. */
export interface Findings<Row, Totals> {
  rows: Row[];
  totals: Totals;
}

export async function reportScope(db: Db, actor: Actor, query: ReportQuery): Promise<ReportScope> {
  const { timeZone } = await loadBusiness(db);
  return {
    storeIds: storesInScope(actor, query.storeId),
    span: spanOfDays(query.from, query.to, timeZone),
    timeZone,
  };
}

async function firstTradeIn(db: Db, scope: Scope): Promise<Instant | undefined> {
  const firsts = await db
    .selectNoFrom([
      salesIn(db, scope)
        .select((eb) => eb.fn.min('createdAt').as('at'))
        .as('sale'),
      refundsIn(db, scope)
        .select((eb) => eb.fn.min('refunds.at').as('at'))
        .as('refund'),
    ])
    .executeTakeFirstOrThrow();
  const times = Object.values(firsts).filter((at) => at !== null);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** The days that have a sale or a refund, oldest first. Empty years cost nothing. */
export async function* tradingDays(db: Db, scope: ReportScope): AsyncGenerator<{ date: Day; day: Scope }> {
  const { span, timeZone } = scope;
  let at = await firstTradeIn(db, scope);
  while (at !== undefined) {
    const date = dayOf(at, timeZone);
    const day = { ...scope, span: spanOfDays(date, date, timeZone) };
    yield { date, day };
    at = await firstTradeIn(db, { ...scope, span: { start: day.span.end, end: span.end } });
  }
}
