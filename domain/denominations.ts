import type { Minor } from './money';

const COMMON = [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];
const BY_CURRENCY: Record<string, Minor[]> = {
  TRY: [20000, 10000, 5000, 2000, 1000, 500, 100, 50, 25, 10, 5, 1],
  USD: [10000, 5000, 2000, 1000, 500, 200, 100, 50, 25, 10, 5, 1],
  EUR: [50000, ...COMMON],
  GBP: COMMON.slice(2),
  AZN: [20000, 10000, 5000, 2000, 1000, 500, 100, 50, 20, 10, 5, 3, 1],
  INR: [50000, ...COMMON.slice(0, 9)],
};

/** A currency's notes and coins, largest first. Any other currency gets the usual 1, 2, 5 series. */
export function denominationsOf(currency: string): Minor[] {
  return BY_CURRENCY[currency] ?? [100000, 50000, ...COMMON];
}
