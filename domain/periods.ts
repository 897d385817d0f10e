import { shiftDay, type Day } from './day';

export const PERIOD_PRESETS = ['today', 'yesterday', 'week', 'month', 'lastMonth', 'year'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Days from `from` to `to`, both included, and the chip that chose them. */
export interface Period {
  preset: PeriodPreset | 'custom';
  from: Day;
  to: Day;
}

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export function periodOf(preset: PeriodPreset, today: Day): Period {
  const yesterday = shiftDay(today, -1);
  const endOfLastMonth = shiftDay(firstOfMonth(today), -1);
  const days: Record<PeriodPreset, [Day, Day]> = {
    today: [today, today],
    yesterday: [yesterday, yesterday],
    week: [shiftDay(today, -6), today],
    month: [firstOfMonth(today), today],
    lastMonth: [firstOfMonth(endOfLastMonth), endOfLastMonth],
    year: [`${today.slice(0, 4)}-01-01`, today],
  };
  const [from, to] = days[preset];
  return { preset, from, to };
}
