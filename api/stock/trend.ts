import { expressionBuilder, sql, type AliasableExpression, type Expression } from 'kysely';
import { loadBusiness } from '@/api/business/business';
import type { Db, Tables } from '@/api/db/tables';
import { requireProduct } from '@/api/products/record';
import type { StockTrend } from '@/domain/contract/stock';
import { DAY, dayOf, shiftDay, spanOfDays, type Instant } from '@/domain/day';
import type { Milli } from '@/domain/quantity';
import { RATE_DAYS, salesRate } from '@/domain/restock';
import { SALE_REASONS } from '@/domain/stock';
import { currentLevel, movementsOf, type Shelf } from './timeline';

const movementsFor = (storeId: string, productId: Expression<string>) =>
  expressionBuilder<Tables>()
    .selectFrom('stockMovements')
    .where('stockMovements.storeId', '=', storeId)
    .where('stockMovements.productId', '=', productId);

export function recentSales(
  storeId: string,
  productId: Expression<string>,
  now: Instant,
): AliasableExpression<Milli> {
  const moved = movementsFor(storeId, productId)
    .select((eb) => eb.fn.sum('delta').as('moved'))
    .where('at', '>', now - RATE_DAYS * DAY)
    .where('reason', 'in', SALE_REASONS);
  return sql<Milli>`0 - coalesce(${moved}, 0)`;
}

export function stockedSince(
  storeId: string,
  productId: Expression<string>,
): AliasableExpression<Instant | null> {
  return movementsFor(storeId, productId).select('at').orderBy('at').limit(1).$asScalar();
}

export async function trendOf(db: Db, shelf: Shelf, now: Instant): Promise<StockTrend> {
  const product = sql.val((await requireProduct(db, shelf.productId)).id);
  const { timeZone } = await loadBusiness(db);
  const { quantity, lastCountAt } = await currentLevel(db, shelf);
  const { sold, since } = await db
    .selectNoFrom([
      recentSales(shelf.storeId, product, now).as('sold'),
      stockedSince(shelf.storeId, product).as('since'),
    ])
    .executeTakeFirstOrThrow();

  // Walks back from today, and stops at the empty day before the first movement.
  const levels = [{ day: dayOf(now, timeZone), quantity }];
  while (levels.length < RATE_DAYS) {
    const { day, quantity: closing } = levels[0]!;
    const { start, end } = spanOfDays(day, day, timeZone);
    if (since === null || end <= since) break;
    const { moved } = await movementsOf(db, shelf)
      .select((eb) => eb.fn.sum<Milli | null>('delta').as('moved'))
      .where('at', '>=', start)
      .where('at', '<', end)
      .executeTakeFirstOrThrow();
    levels.unshift({ day: shiftDay(day, -1), quantity: closing - (moved ?? 0) });
  }
  return { ...salesRate(sold, since, now), levels, lastCountAt };
}
