import { route } from '@/api/http/route';
import { summaryApi } from '@/domain/contract/summary';
import { dailySummaryOf } from './daily';
import { listFigureRecords } from './records';

export const summaryRoutes = [
  route(summaryApi.daily, ({ database, clock, actor, query }) =>
    database.readAside((db) => dailySummaryOf(db, actor, query, clock())),
  ),

  route(summaryApi.records, ({ database, actor, query }) =>
    database.readAside((db) => listFigureRecords(db, actor, query)),
  ),
];
