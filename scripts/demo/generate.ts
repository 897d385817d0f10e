import { openDatabase } from '@/api/db/open';
import { seededRandom } from '@/bench/shop/random';
import { dayOf, shiftDay, spanOfDays, type Instant } from '@/domain/day';
import { ROLES } from '@/domain/permissions';
import { emailOf, setUpShop } from './set-up';
import { tradeForADay } from './trading-day';

export const DEMO_EMAILS = ROLES.map(emailOf);

const DAYS_OF_HISTORY = 20;
const SEED = 20_260_310;

interface Demo {
  file: string;
  passwordHash: string;
  now: Instant;
  timeZone: string;
}

/** Writes a made-up shop and its last three weeks, through the server's own rules. */
export async function generateShop({ file, passwordHash, now, timeZone }: Demo): Promise<void> {
  const database = await openDatabase({ file }, () => now);
  const random = seededRandom(SEED);
  function midnightOf(daysAgo: number): Instant {
    const day = shiftDay(dayOf(now, timeZone), -daysAgo);
    return spanOfDays(day, day, timeZone).start;
  }

  try {
    const shop = await database.write((tx) =>
      setUpShop({ ...tx, now: midnightOf(DAYS_OF_HISTORY) }, timeZone, passwordHash),
    );
    for (let daysAgo = DAYS_OF_HISTORY; daysAgo >= 0; daysAgo--) {
      const day = { shop, random, midnight: midnightOf(daysAgo), daysAgo };
      for (const branch of shop.branches) await database.write((tx) => tradeForADay(tx, branch, day));
    }
  } finally {
    await database.close();
  }
}
