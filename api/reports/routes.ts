import type { Actor } from '@/api/auth/actor';
import type { Database } from '@/api/db/database';
import type { Readers } from '@/api/db/engine';
import type { Db } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { reportsApi, type Report, type ReportQuery } from '@/domain/contract/reports';
import { stockValue, topProducts } from './products';
import { registerSessions } from './registers';
import { reportScope, type Findings, type ReportScope } from './scope';
import { salesByDay, staffPerformance } from './takings';

type Compute<Reader, Row, Totals> = (reader: Reader, scope: ReportScope) => Promise<Findings<Row, Totals>>;
type Call = { database: Database; actor: Actor; query: ReportQuery };

function present<Row, Totals>(
  { rows, totals }: Findings<Row, Totals>,
  { limit }: ReportQuery,
): Report<Row, Totals> {
  return { data: rows.slice(0, limit), nextCursor: null, rowCount: rows.length, totals };
}

const inBackground =
  <Row, Totals>(compute: Compute<Db, Row, Totals>) =>
  ({ database, actor, query }: Call) =>
    database.readInBackground(async (db) =>
      present(await compute(db, await reportScope(db, actor, query)), query),
    );

const inParallel =
  <Row, Totals>(compute: Compute<Readers, Row, Totals>) =>
  ({ database, actor, query }: Call) =>
    database.readInParallel(async (readers) =>
      present(await compute(readers, await reportScope(readers[0], actor, query)), query),
    );

export const reportRoutes = [
  route(reportsApi.salesByDay, inBackground(salesByDay)),
  route(reportsApi.topProducts, inParallel(topProducts)),
  route(reportsApi.stockValue, inParallel(stockValue)),
  route(reportsApi.registers, inBackground(registerSessions)),
  route(reportsApi.staff, inBackground(staffPerformance)),
];
