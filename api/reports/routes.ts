import type { Actor } from '@/api/auth/actor';
import type { Database } from '@/api/db/database';
import type { Db } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { reportsApi, type Report, type ReportQuery } from '@/domain/contract/reports';
import { stockValue, topProducts } from './products';
import { registerSessions } from './registers';
import { reportScope, type Findings, type ReportScope } from './scope';
import { salesByDay, staffPerformance } from './takings';

function serve<Row, Totals>(compute: (db: Db, scope: ReportScope) => Promise<Findings<Row, Totals>>) {
  return async (call: {
    database: Database;
    actor: Actor;
    query: ReportQuery;
  }): Promise<Report<Row, Totals>> => {
    const { database, actor, query } = call;
    const { rows, totals } = await database.readInBackground(async (db) =>
      compute(db, await reportScope(db, actor, query)),
    );
    return { data: rows.slice(0, query.limit), nextCursor: null, rowCount: rows.length, totals };
  };
}

export const reportRoutes = [
  route(reportsApi.salesByDay, serve(salesByDay)),
  route(reportsApi.topProducts, serve(topProducts)),
  route(reportsApi.stockValue, serve(stockValue)),
  route(reportsApi.registers, serve(registerSessions)),
  route(reportsApi.staff, serve(staffPerformance)),
];
