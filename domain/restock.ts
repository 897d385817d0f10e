import { DAY, type Instant } from './day';
import { ONE, type Milli } from './quantity';

/** Whole weeks, so that every weekday weighs the same. */
export const RATE_DAYS = 28;
/** How long an order should last before the product is critical again. */
const COVER_DAYS = 14;

/** What was sold, less what came back, over the last `days`. */
export interface SalesRate {
  sold: Milli;
  days: number;
}

/** A product that is newer than the window is judged by the days that it has been stocked. */
export function salesRate(sold: Milli, stockedSince: Instant | null, now: Instant): SalesRate {
  const age = Math.ceil((now - (stockedSince ?? now)) / DAY);
  return { sold: Math.max(sold, 0), days: Math.min(Math.max(age, 1), RATE_DAYS) };
}

/** Whole days until the level reaches zero, or null when nothing is selling. */
export function daysLeft(level: Milli, { sold, days }: SalesRate): number | null {
  if (level <= 0) return 0;
  return sold === 0 ? null : Math.floor((level * days) / sold);
}

/**
 * Enough to stand above the critical level by two weeks of sales, and always by at least that level again
 * or one unit. A negative level is an empty shelf: nobody is owed those goods.
 */
export function suggestedOrder(level: Milli, criticalLevel: Milli, { sold, days }: SalesRate): Milli {
  const cover = Math.max(Math.ceil((sold * COVER_DAYS) / days), criticalLevel, ONE);
  const shortfall = criticalLevel + cover - Math.max(level, 0);
  return shortfall > 0 ? Math.ceil(shortfall / ONE) * ONE : 0;
}
