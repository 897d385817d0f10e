import type { DayRow } from '@/domain/contract/reports';
import { DAY, shiftDay, type Day } from '@/domain/day';
import type { Minor } from '@/domain/money';
import { firstOfMonth } from '@/domain/periods';

const MOST_DAYS_CHARTED = 92;

export interface Trend {
  step: 'day' | 'month';
  /** Each is named by its first day. */
  bars: { day: Day; netSales: Minor }[];
}

/** Net sales across the whole period, with its quiet days as zero. A long period is shown by month. */
export function trendOf(rows: Pick<DayRow, 'date' | 'netSales'>[], from: Day, to: Day): Trend {
  const step = Date.parse(to) - Date.parse(from) < MOST_DAYS_CHARTED * DAY ? 'day' : 'month';
  const barOf = (day: Day): Day => (step === 'day' ? day : firstOfMonth(day));
  const sums = new Map<Day, Minor>();
  for (let day = barOf(from); day <= to; day = barOf(shiftDay(day, step === 'day' ? 1 : 31)))
    sums.set(day, 0);
  for (const { date, netSales } of rows) sums.set(barOf(date), sums.get(barOf(date))! + netSales);
  return { step, bars: [...sums].map(([day, netSales]) => ({ day, netSales })) };
}
