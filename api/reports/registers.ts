import { namesIn } from '@/api/db/lookups';
import { batches } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import { presentSessions } from '@/api/registers/sessions';
import { sessionsOpenedIn } from '@/api/summary/sessions';
import type { SessionRow } from '@/domain/contract/reports';
import { sumOf } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import type { Findings, ReportScope } from './scope';

const SESSIONS_A_QUERY = 200;

export async function registerSessions(
  db: Db,
  scope: ReportScope,
): Promise<Findings<SessionRow, Record<'short' | 'over' | 'difference', Minor>>> {
  const storeName = await namesIn(db, 'stores', scope.storeIds);
  const newestFirst = (await sessionsOpenedIn(db, scope)).reverse();
  const rows: SessionRow[] = [];
  for (const batch of batches(newestFirst, SESSIONS_A_QUERY)) {
    for (const session of await presentSessions(db, batch)) {
      rows.push({ ...session, storeName: storeName(session.storeId) ?? '' });
    }
  }
  const short = sumOf(rows, (row) => Math.max(0, -(row.difference ?? 0)));
  const over = sumOf(rows, (row) => Math.max(0, row.difference ?? 0));
  return { rows, totals: { short, over, difference: over - short } };
}
