import type { Page } from '@/domain/contract/endpoint';
import {
  summaryApi,
  type DailySummary,
  type FigureQuery,
  type FigureRecord,
} from '@/domain/contract/summary';
import type { Day } from '@/domain/day';
import { till } from '@/services/device';

/** Without a store, it covers all of the user's. */
export function fetchDailySummary(date: Day, storeId: string | undefined): Promise<DailySummary> {
  return till.client.call(summaryApi.daily, { query: { date, storeId } });
}

export function fetchFigureRecords(
  query: FigureQuery,
  cursor: string | undefined,
): Promise<Page<FigureRecord>> {
  return till.client.call(summaryApi.records, { query: { ...query, cursor } });
}
