import type { Actor } from '@/api/auth/actor';
import { loadBusiness } from '@/api/business/business';
import type { Db, Tables } from '@/api/db/tables';
import type { DailySummary } from '@/domain/contract/summary';
import { dayOf, hoursOfDay, shiftDay, spanOfDays, weekBefore, type Day, type Instant } from '@/domain/day';
import { sum } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { METHODS, paidBy, type Method } from '@/domain/payments';
import { can } from '@/domain/permissions';
import { averageBasketOf } from '@/domain/summary/basket';
import { entryFigures } from './entries';
import { goodsFigures } from './goods';
import { tallyOf } from './parts';
import { drawerFigures } from './sessions';
import { dayScope, paymentsIn, summed, type Scope } from './sources';
import { addUp, netSalesOf, takingsOf } from './takings';

type ByMethod = Record<Method, Minor>;

async function byMethod(db: Db, scope: Scope, kind: Tables['payments']['kind']): Promise<ByMethod> {
  const rows = await paymentsIn(db, scope, kind)
    .select(['method', summed('amount').as('amount')])
    .groupBy('method')
    .execute();
  return Object.fromEntries(METHODS.map((method) => [method, paidBy(method, rows)])) as ByMethod;
}

async function methodFigures(
  db: Db,
  scope: Scope,
): Promise<Record<'sold' | 'refunded' | 'collected', ByMethod>> {
  const [sold, refunded, collected] = await Promise.all([
    byMethod(db, scope, 'sale'),
    byMethod(db, scope, 'refund'),
    byMethod(db, scope, 'collection'),
  ]);
  return { sold, refunded, collected };
}

/** What reached the server late, or has not been stored yet. */
async function arrivalFigures(
  db: Db,
  scope: Scope,
): Promise<Pick<DailySummary, 'late' | 'takenAfterClosing' | 'unsettled'>> {
  const [late, unsettled] = await Promise.all([
    tallyOf(db, scope, { figure: 'late' }),
    tallyOf(db, scope, { figure: 'unsettled' }),
  ]);
  const takenAfterClosing =
    late.count === 0 ? late : await tallyOf(db, scope, { figure: 'takenAfterClosing' });
  return { late, takenAfterClosing, unsettled };
}

/** A morning beside a whole day would always look like a fall, so today is compared only as far as it has got. */
async function weekBeforeOf(
  db: Db,
  scope: Scope,
  { day, now, timeZone }: { day: Day; now: Instant; timeZone: string },
): Promise<DailySummary['weekBefore']> {
  const date = shiftDay(day, -7);
  const span = spanOfDays(date, date, timeZone);
  const soFar = dayOf(now, timeZone) === day;
  if (soFar) span.end = Math.min(span.end, weekBefore(now, timeZone) + 1);
  return { date, soFar, netSales: await netSalesOf(db, { ...scope, span }) };
}

/** Give it one snapshot, so that its figures agree with each other. */
export async function dailySummaryOf(
  db: Db,
  actor: Actor,
  query: { storeId?: string; date: Day },
  now: Instant,
): Promise<DailySummary> {
  const { timeZone } = await loadBusiness(db);
  const { date } = query;
  const scope = dayScope(actor, query, timeZone);
  // The slowest goes first, and the other queries are built while the database works on it.
  const [
    { costOfGoods, ...goods },
    { returns, ...takings },
    methods,
    weekEarlier,
    entries,
    drawers,
    arrivals,
  ] = await Promise.all([
    goodsFigures(db, scope),
    takingsOf(db, scope, hoursOfDay(date, timeZone)),
    methodFigures(db, scope),
    weekBeforeOf(db, scope, { day: date, now, timeZone }),
    entryFigures(db, scope),
    drawerFigures(db, scope),
    arrivalFigures(db, scope),
  ]);
  const { cash, card, transfer } = methods.collected;

  return {
    date,
    storeId: query.storeId ?? null,
    ownOnly: scope.ownerId !== undefined,
    computedAt: now,
    ...takings,
    ...goods,
    ...(can(actor.role, 'viewCosts') && { costOfGoods, grossProfit: takings.netSales - costOfGoods }),
    averageBasket: averageBasketOf(takings),
    salesByMethod: methods.sold,
    returns: { ...addUp([returns, takings.voids]), byMethod: methods.refunded },
    weekBefore: weekEarlier,
    collections: sum([cash, card, transfer]),
    collectionsByMethod: { cash, card, transfer },
    ...entries,
    ...drawers,
    ...arrivals,
  };
}
