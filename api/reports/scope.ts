import { storesInScope, type Actor } from '@/api/auth/actor';
import { loadBusiness } from '@/api/business/business';
import type { Db } from '@/api/db/tables';
import type { Scope } from '@/api/summary/sources';
import type { ReportQuery } from '@/domain/contract/reports';
import { spanOfDays } from '@/domain/day';

export interface ReportScope extends Scope {
  timeZone: string;
}

/** Every row of a report, in order. */
export interface Findings<Row, Totals> {
  rows: Row[];
  totals: Totals;
}

export async function reportScope(db: Db, actor: Actor, query: ReportQuery): Promise<ReportScope> {
  const { timeZone } = await loadBusiness(db);
  return {
    storeIds: storesInScope(actor, query.storeId),
    span: spanOfDays(query.from, query.to, timeZone),
    timeZone,
  };
}
