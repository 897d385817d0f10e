import { loadBusiness } from '@/api/business/business';
import { route } from '@/api/http/route';
import { findOpenSession } from '@/api/registers/placement';
import { homeApi } from '@/domain/contract/home';
import { dayOf, spanOfDays } from '@/domain/day';
import { can } from '@/domain/permissions';

export const homeRoutes = [
  route(homeApi.takings, ({ database, clock, actor, query: { storeId } }) =>
    database.read(async (db) => {
      const { timeZone } = await loadBusiness(db);
      const today = dayOf(clock(), timeZone);
      const { start } = spanOfDays(today, today, timeZone);
      const visibleFrom = can(actor.role, 'viewOthersRecords')
        ? start
        : (await findOpenSession(db, storeId))?.openedAt;
      if (visibleFrom === undefined) return null;

      const since = Math.max(start, visibleFrom);
      const salesToday = db
        .selectFrom('sales')
        .where('storeId', '=', storeId)
        .where('createdAt', '>=', start);
      const { salesCount, grossSales } = await salesToday
        .where('createdAt', '>=', since)
        .select(({ fn }) => [
          fn.countAll<number>().as('salesCount'),
          fn.sum<number | null>('total').as('grossSales'),
        ])
        .executeTakeFirstOrThrow();
      const earlier = await salesToday
        .where('createdAt', '<', since)
        .select('createdAt')
        .limit(1)
        .executeTakeFirst();
      return { salesCount, grossSales: grossSales ?? 0, wholeDay: !earlier };
    }),
  ),
];
