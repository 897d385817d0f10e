import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';
import { batches } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { refundsIn, salesIn, type Scope } from '@/api/summary/sources';
import { dayOf, shiftDay, spanOfDays, type Day } from '@/domain/day';
import type { ReportScope } from './scope';

const DAYS_A_QUERY = 31;

type DayScope = Scope & { date: Day };

/** The period's days from its first sale or refund to its last, so that empty years cost nothing. */
export async function daysOfTrade(db: Db, scope: ReportScope): Promise<DayScope[]> {
  const ends = (['min', 'max'] as const).flatMap((end) => [
    salesIn(db, scope)
      .select((eb) => eb.fn[end]('createdAt').as('at'))
      .as(`${end}Sale`),
    refundsIn(db, scope)
      .select((eb) => eb.fn[end]('refunds.at').as('at'))
      .as(`${end}Refund`),
  ]);
  const times = Object.values(await db.selectNoFrom(ends).executeTakeFirstOrThrow()).filter(
    (at) => at !== null,
  );
  if (times.length === 0) return [];

  const { timeZone } = scope;
  const last = dayOf(Math.max(...times), timeZone);
  const days: DayScope[] = [];
  for (let date = dayOf(Math.min(...times), timeZone); date <= last; date = shiftDay(date, 1)) {
    days.push({ ...scope, date, span: spanOfDays(date, date, timeZone) });
    // Time zone arithmetic is slow enough for years of it to hold up a sale.
    if (days.length % DAYS_A_QUERY === 0) await nextTurn();
  }
  return days;
}

/** Runs a query for each day, a month of them in one trip to the database, and gives each day's rows. */
export async function dayByDay<From extends keyof Tables, Row>(
  days: DayScope[],
  queryFor: (day: Scope) => SelectQueryBuilder<Tables, From, Row>,
): Promise<(date: Day) => Row[]> {
  const rowsByDay = new Map<Day, Row[]>(days.map(({ date }) => [date, []]));
  for (const month of batches(days, DAYS_A_QUERY)) {
    const queries = month.map((day) =>
      queryFor(day).select(sql.lit(day.date).as('date')).$castTo<Row & { date: Day }>(),
    );
    for (const row of await queries.reduce((all, more) => all.unionAll(more)).execute())
      rowsByDay.get(row.date)!.push(row);
  }
  return (date) => rowsByDay.get(date)!;
}
