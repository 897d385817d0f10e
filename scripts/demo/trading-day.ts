import type { Tx } from '@/api/db/database';
import { closeRegister } from '@/api/registers/close';
import { openRegister } from '@/api/registers/open';
import { loadSession } from '@/api/registers/sessions';
import type { Random } from '@/bench/shop/random';
import { HOUR, MINUTE, type Instant } from '@/domain/day';
import { errandsOf } from './errands';
import { serveCustomer } from './selling';
import type { Branch, Shop } from './set-up';

const OPENS_AT = 8 * HOUR;
/** How busy each trading hour is, with a rush at lunch and another after work. */
const RUSH = [3, 3, 2, 3, 6, 5, 3, 3, 4, 7, 8, 5, 2];
const HOURS_BY_RUSH = RUSH.flatMap((weight, hour) => Array.from({ length: weight }, () => hour));
const TRADING_TIME = RUSH.length * HOUR;
const FLOAT = 50_000;
const MISCOUNTS = [0, 0, 0, 0, 0, -50, -250, -500, -1000, 100, 500];
/** Today has had this long to sell, whenever the demo is started. */
const SHORTEST_DAY = 4 * HOUR;

interface TradingDay {
  shop: Shop;
  random: Random;
  midnight: Instant;
  daysAgo: number;
}

/** One store's day, from opening the register to counting it. Today's register stays open. */
export async function tradeForADay(
  tx: Tx,
  branch: Branch,
  { shop, random, midnight, daysAgo }: TradingDay,
): Promise<void> {
  const { storeId, cashier, salesADay } = branch;
  const at = (now: Instant): Tx => ({ ...tx, now });
  const usualOpening = midnight + OPENS_AT - random.below(10) * MINUTE;
  const opening =
    daysAgo > 0 ? usualOpening : Math.max(midnight, Math.min(usualOpening, tx.now - SHORTEST_DAY));
  const length = Math.min(TRADING_TIME, tx.now - opening);
  const session = await openRegister(at(opening), cashier, { storeId, openingFloat: FLOAT });

  const customers = Math.round(
    ((salesADay * (70 + random.below(60))) / 100) * (Math.max(length, SHORTEST_DAY) / TRADING_TIME),
  );
  const times = Array.from({ length: customers }, () => {
    const intoDay = random.pick(HOURS_BY_RUSH) * HOUR + random.below(HOUR);
    return opening + Math.floor((intoDay / TRADING_TIME) * length);
  }).sort((a, b) => a - b);

  const shift = { ...branch, shop, random, sessionId: session.id };
  const errands = errandsOf(daysAgo);
  const gap = Math.max(1, Math.floor(customers / (errands.length + 1)));
  for (const [index, time] of times.entries()) {
    const sale = await serveCustomer(at(time), shift);
    if (sale && (index + 1) % gap === 0) await errands.shift()?.(at(times[index + 1] ?? time), shift, sale);
  }

  if (daysAgo === 0) return;
  const { expectedCash } = await loadSession(tx.db, session.id);
  await closeRegister(at(opening + length + random.below(20) * MINUTE), cashier, session.id, {
    countedCash: expectedCash + random.pick(MISCOUNTS),
  });
}
