import { TZDate, tzOffset } from '@date-fns/tz';

/** A calendar day in the business's time zone, as YYYY-MM-DD. */
export type Day = string;
/** Milliseconds since 1970 in UTC. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const ALL_TIME: Span = { start: 0, end: Number.MAX_SAFE_INTEGER };

/** A date whose UTC fields show the wall clock in the zone. */
export function wallClock(at: Instant, timeZone: string): Date {
  return new Date(at + tzOffset(timeZone, new Date(at)) * MINUTE);
}

export function dayOf(at: Instant, timeZone: string): Day {
  return wallClock(at, timeZone).toISOString().slice(0, 10);
}

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

function startOf(day: Day, timeZone: string): Instant {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const midnight = new TZDate(year, month - 1, date, timeZone).getTime();
  // Where clocks go back at 01:00, midnight comes twice, and the day starts at the first.
  return dayOf(midnight - HOUR, timeZone) === day ? midnight - HOUR : midnight;
}

/** The days from `from` to `to`, both included. A day may last 23 or 25 hours. */
export function spanOfDays(from: Day, to: Day, timeZone: string): Span {
  return { start: startOf(from, timeZone), end: startOf(shiftDay(to, 1), timeZone) };
}

/** Every zone's clock changes by whole half hours, so the hours of any day are made of these. */
export const HALF_HOUR = 30 * MINUTE;

/** The hours that the wall clock shows in a day. One that comes twice is listed twice. */
export function hoursOfDay(day: Day, timeZone: string): Span[] {
  const { start, end } = spanOfDays(day, day, timeZone);
  const hours: Span[] = [];
  let shown: number | undefined;
  for (let at = start; at < end; at += HALF_HOUR) {
    const clock = wallClock(at, timeZone);
    if (clock.getUTCHours() === shown && clock.getUTCMinutes() > 0) hours.at(-1)!.end += HALF_HOUR;
    else hours.push({ start: at, end: at + HALF_HOUR });
    shown = clock.getUTCHours();
  }
  return hours;
}

/** When the wall clock showed the same time a week earlier. */
export function weekBefore(at: Instant, timeZone: string): Instant {
  const earlier = at - 7 * DAY;
  return earlier + (tzOffset(timeZone, new Date(at)) - tzOffset(timeZone, new Date(earlier))) * MINUTE;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export function clampTime(at: Instant, earliest: Instant, latest: Instant): Instant {
  return Math.min(Math.max(at, earliest), latest);
}
